import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import { deleteQuiz } from '../../../app/study/quizzes';
import type { Quiz } from '../../../app/study/studyRecords';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import CardHeading from '../../../components/study/CardHeading';
import DeleteButton from '../../../components/study/DeleteButton';
import OutdatedNotice from '../../../components/study/OutdatedNotice';
import { formatDay } from '../../../lib/formatDates';
import { useAppNavigation } from '../../../navigation/routes';
import { quizSource, quizTitle } from '../logic/quizLabels';
import AttemptHistory from './AttemptHistory';

type QuizCardProps = { documentId: string; quiz: Quiz; isOutdated: boolean };

export default function QuizCard({ documentId, quiz, isOutdated }: QuizCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const address = { documentId, quizId: quiz.id };
  const hasAttempts = quiz.attempts.length > 0;

  function handleHandout(): void {
    navigation.navigate('ExportResult', { documentId, request: { kind: 'handout', quizId: quiz.id } });
  }

  return (
    <Card>
      <CardHeading title={quizTitle(quiz)} caption={`${quizSource(quiz)} · ${formatDay(quiz.createdAt)}`}>
        <DeleteButton
          label="Delete quiz"
          consequence="Its history goes too, and its questions leave your review."
          onDelete={() => dispatch(deleteQuiz(address))}
        />
      </CardHeading>
      {isOutdated && <OutdatedNotice material="quiz" />}
      {quiz.questions.length > 0 && (
        <>
          <Button
            label={hasAttempts ? 'Retake quiz' : 'Start quiz'}
            onPress={() => navigation.navigate('QuizPractice', address)}
          />
          <ButtonRow>
            <Button
              label="Questions"
              icon={Pencil}
              variant="neutral"
              isCompact
              onPress={() => navigation.navigate('QuizQuestions', address)}
            />
            <Button label="Handout" icon={Printer} variant="neutral" isCompact onPress={handleHandout} />
          </ButtonRow>
        </>
      )}
      {hasAttempts && (
        <AttemptHistory
          attempts={quiz.attempts}
          onOpen={(attemptId) => navigation.navigate('QuizResult', { ...address, attemptId })}
        />
      )}
    </Card>
  );
}
