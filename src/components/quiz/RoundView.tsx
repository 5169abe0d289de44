import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { isRight, outcomesOf } from '../../app/study/round';
import { radii, spacing } from '../../styles/theme';
import Button from '../common/Button';
import Card from '../common/Card';
import ReadingText from '../common/ReadingText';
import ScreenBody from '../common/ScreenBody';
import ScreenFrame from '../common/ScreenFrame';
import ScreenHeader from '../common/ScreenHeader';
import Text from '../common/Text';
import AnswerOption from './AnswerOption';
import Explanation from './Explanation';
import Segments from './Segments';
import type { LiveRound } from './useRound';

type RoundViewProps = LiveRound & {
  title: string;
  /** Takes the place of Next once the last question is answered. */
  finishButton: ReactElement;
};

/** The screen for a round's current question: its answers, then the feedback. */
export default function RoundView({
  title,
  round,
  onChoose,
  onNext,
  finishButton,
}: RoundViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const optionsTop = useRef(0);
  const { turns, answers, position, repeatsMissed } = round;
  const question = turns[position];
  const answer = answers.at(position);
  const turnsLeft = turns.length - answers.length;

  // No further than the options, so that the correct one stays in view on a small phone.
  function handleFeedbackShown(): void {
    scroll.current?.scrollTo({ y: optionsTop.current - spacing.sm });
  }

  const counter = (
    <Text variant="strongLabel" tone="supporting" style={styles.counter}>
      {repeatsMissed ? `${turnsLeft} left` : `${position + 1} of ${turns.length}`}
    </Text>
  );
  const nextButton = <Button label="Next" isDisabled={!answer} onPress={onNext} />;

  return (
    <ScreenFrame>
      <ScreenHeader title={title} subtitle={question.documentTitle} actions={counter} />
      <View style={styles.segments}>
        <Segments outcomes={outcomesOf(round)} />
      </View>
      {/* The key starts each question at the top. */}
      <ScreenBody key={position} scrollRef={scroll} footer={turnsLeft === 0 ? finishButton : nextButton}>
        <Card isRaised style={styles.question}>
          <ReadingText text={question.prompt} variant="section" />
        </Card>
        <View
          style={styles.options}
          onLayout={({ nativeEvent }) => (optionsTop.current = nativeEvent.layout.y)}
        >
          {question.options.map((option, index) => (
            <AnswerOption
              key={option}
              question={question}
              index={index}
              chosenIndex={answer?.chosenIndex}
              onChoose={answer ? undefined : onChoose}
            />
          ))}
        </View>
        {answer && (
          <Card title={isRight(answer) ? 'That’s right' : 'Not quite'} onLayout={handleFeedbackShown}>
            <Explanation question={question} />
          </Card>
        )}
      </ScreenBody>
    </ScreenFrame>
  );
}

const MIN_QUESTION_HEIGHT = 140;

const styles = StyleSheet.create({
  counter: { paddingHorizontal: spacing.sm, fontVariant: ['tabular-nums'] },
  segments: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  question: {
    minHeight: MIN_QUESTION_HEIGHT,
    justifyContent: 'center',
    padding: spacing.xxl,
    borderRadius: radii.xxl,
  },
  options: { gap: spacing.sm },
});
