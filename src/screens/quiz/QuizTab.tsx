import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';

import { useAppDispatch } from '../../app/core/hooks';
import type { Document } from '../../app/documents/records';
import { quizJob, type QuizOrder } from '../../app/study/quizJob';
import { useIsOutdated } from '../../app/study/useIsOutdated';
import ScreenBody from '../../components/common/ScreenBody';
import Text from '../../components/common/Text';
import GenerateAgain from '../../components/study/GenerateAgain';
import Introduction from '../../components/study/Introduction';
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
  const isOutdated = useIsOutdated(documentId);
  const [order, setOrder] = useState(FIRST_ORDER);

  function handleGenerate(): boolean {
    void dispatch(quizJob.start(documentId, order));
    return true;
  }

  const fields = (
    <QuizFields document={document} order={order} onChange={(change) => setOrder({ ...order, ...change })} />
  );

  if (quizzes.length === 0) {
    return (
      <Introduction
        document={document}
        material="quiz"
        icon={ListChecks}
        title="Test yourself"
        message="Every answer is backed by a quote from your notes."
        onGenerate={handleGenerate}
      >
        {fields}
      </Introduction>
    );
  }

  const footer = (
    <GenerateAgain document={document} material="quiz" label="New quiz" onGenerate={handleGenerate}>
      {fields}
    </GenerateAgain>
  );
  const [newestCard, ...earlierCards] = quizzes
    .map((quiz) => (
      <QuizCard key={quiz.id} documentId={documentId} quiz={quiz} isOutdated={isOutdated(quiz)} />
    ))
    .reverse();

  return (
    // The key brings a new quiz, which is at the top, into view.
    <ScreenBody key={newestCard.key} footer={footer}>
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
