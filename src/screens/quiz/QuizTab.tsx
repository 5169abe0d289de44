import ListChecks from 'lucide-react-native/icons/list-checks';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { useAppDispatch } from '../../app/core/hooks';
import type { Document } from '../../app/documents/records';
import { quizJob } from '../../app/study/quizJob';
import type { QuizOrder } from '../../app/study/quizJob';
import { useStudyText } from '../../app/study/useStudyText';
import ScreenBody from '../../components/common/ScreenBody';
import Text from '../../components/common/Text';
import JobButton from '../../components/jobs/JobButton';
import JobStatus from '../../components/jobs/JobStatus';
import ExtractTextButton from '../../components/study/ExtractTextButton';
import ExtractTextFirst from '../../components/study/ExtractTextFirst';
import Introduction from '../../components/study/Introduction';
import NewMaterialButton from '../../components/study/NewMaterialButton';
import ExamCard from './components/ExamCard';
import KnownCard from './components/KnownCard';
import QuizCard from './components/QuizCard';
import QuizFields from './components/QuizFields';

type QuizTabProps = { document: Document };

const FIRST_ORDER: QuizOrder = {
  sourceKind: 'text',
  language: null,
  firstPageId: null,
  count: 5,
  type: 'multipleChoice',
};

export default function QuizTab({ document }: QuizTabProps): ReactElement {
  const { id: documentId, quizzes } = document;
  const dispatch = useAppDispatch();
  const { fullText, hasEnoughText, isOutdated } = useStudyText(documentId);
  const [order, setOrder] = useState(FIRST_ORDER);
  const scroll = useRef<ScrollView>(null);

  const job = { job: quizJob, documentId };
  const status = <JobStatus {...job} activity="Building the quiz" />;
  const fields = (
    <QuizFields
      document={document}
      fullText={fullText}
      order={order}
      onChange={(change) => setOrder({ ...order, ...change })}
    />
  );

  function handleGenerate(): boolean {
    void dispatch(quizJob.start(documentId, order));
    scroll.current?.scrollTo({ y: 0, animated: false });
    return true;
  }

  if (quizzes.length === 0 && !hasEnoughText) {
    return <ExtractTextFirst documentId={documentId} product="quiz" />;
  }

  if (quizzes.length === 0) {
    return (
      <ScreenBody
        scrollRef={scroll}
        footer={<JobButton {...job} label="Generate" onPress={handleGenerate} />}
      >
        {status}
        <Introduction
          icon={ListChecks}
          title="Test yourself"
          message="Every answer is backed by a quote from your notes."
        >
          {fields}
        </Introduction>
      </ScreenBody>
    );
  }

  const footer = hasEnoughText ? (
    <NewMaterialButton {...job} label="New quiz" onGenerate={handleGenerate}>
      {fields}
    </NewMaterialButton>
  ) : (
    <ExtractTextButton documentId={documentId} />
  );
  const [newestCard, ...earlierCards] = quizzes
    .map((quiz) => (
      <QuizCard key={quiz.id} documentId={documentId} quiz={quiz} isOutdated={isOutdated(quiz)} />
    ))
    .reverse();

  return (
    <ScreenBody scrollRef={scroll} footer={footer}>
      {status}
      {newestCard}
      <KnownCard document={document} />
      <ExamCard document={document} />
      {earlierCards.length > 0 && (
        <Text role="heading" variant="section">
          Earlier quizzes
        </Text>
      )}
      {earlierCards}
    </ScreenBody>
  );
}
