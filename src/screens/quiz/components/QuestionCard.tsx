import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AskedQuestion } from '../../../app/study/askedQuestions';
import Card from '../../../components/common/Card';
import ReadingText from '../../../components/common/ReadingText';
import AnswerOption from '../../../components/quiz/AnswerOption';
import Explanation from '../../../components/quiz/Explanation';
import CardHeading from '../../../components/study/CardHeading';
import { spacing } from '../../../styles/theme';

type QuestionCardProps = {
  number: number;
  question: AskedQuestion;
  /** With it, only the chosen option and the correct one are shown. */
  chosenIndex?: number;
  actions?: ReactNode;
};

/** A question with its answer in view. */
export default function QuestionCard({
  number,
  question,
  chosenIndex,
  actions,
}: QuestionCardProps): ReactElement {
  const shownIndexes =
    chosenIndex === undefined ? question.options.keys() : new Set([chosenIndex, question.answerIndex]);
  return (
    <Card>
      <CardHeading title={`Question ${number}`}>{actions}</CardHeading>
      <ReadingText text={question.prompt} />
      <View style={styles.options}>
        {Array.from(shownIndexes, (index) => (
          <AnswerOption key={index} question={question} index={index} chosenIndex={chosenIndex} />
        ))}
      </View>
      <Explanation question={question} />
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
