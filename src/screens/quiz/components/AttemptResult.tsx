import type { ReactElement } from 'react';

import type { AskedQuestion } from '../../../app/study/askedQuestions';
import { isRight } from '../../../app/study/round';
import { answersOf } from '../../../app/study/score';
import type { QuizAttempt } from '../../../app/study/studyRecords';
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';
import { useAppNavigation } from '../../../navigation/routes';
import QuestionCard from './QuestionCard';
import ScoreCard from './ScoreCard';

type AttemptResultProps = { documentId: string; attempt: QuizAttempt; questions: AskedQuestion[] };

export default function AttemptResult({ documentId, attempt, questions }: AttemptResultProps): ReactElement {
  const navigation = useAppNavigation();
  const answers = answersOf(attempt, questions);
  const missedIds = answers.filter((answer) => !isRight(answer)).map(({ question }) => question.id);
  const hasMissed = missedIds.length > 0;
  const hasQuizChanged = answers.length !== attempt.total || answers.filter(isRight).length !== attempt.score;

  function handlePractise(questionIds?: string[]): void {
    navigation.replace('QuizPractice', { documentId, quizId: attempt.quizId, questionIds });
  }

  const footer = answers.length > 0 && (
    <>
      {hasMissed && <Button label="Practise missed questions" onPress={() => handlePractise(missedIds)} />}
      <Button
        label="Retake quiz"
        variant={hasMissed ? 'secondary' : 'primary'}
        onPress={() => handlePractise()}
      />
    </>
  );

  return (
    <Screen title="Score" footer={footer}>
      <ScoreCard attempt={attempt} />
      {hasQuizChanged && (
        <Notice kind="info" message="The quiz has been edited since this attempt. The score stands." />
      )}
      {answers.length > 0 && (
        <Text role="heading" variant="section">
          Review your answers
        </Text>
      )}
      {answers.map((answer, index) => (
        <QuestionCard key={answer.question.id} number={index + 1} {...answer} />
      ))}
    </Screen>
  );
}
