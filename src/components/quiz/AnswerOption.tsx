import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AskedQuestion } from '../../app/study/askedQuestions';
import { optionLetter } from '../../lib/optionLetter';
import { textDirection } from '../../lib/textDirection';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import ReadingText from '../common/ReadingText';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

type AnswerOptionProps = {
  question: AskedQuestion;
  index: number;
  chosenIndex?: number;
  /** Without it, the option cannot be chosen and shows whether it is right. */
  onChoose?: (index: number) => void;
};

const RIGHT = { word: 'Correct', icon: Check, fill: colors.right, ink: colors.success };
const WRONG = { word: 'Incorrect', icon: X, fill: colors.wrong, ink: colors.danger };

function markOf({
  question,
  index,
  chosenIndex,
  onChoose,
}: AnswerOptionProps): typeof RIGHT | typeof WRONG | null {
  if (onChoose) return null;
  if (index !== question.answerIndex) return index === chosenIndex ? WRONG : null;
  return index === chosenIndex ? RIGHT : { ...RIGHT, word: 'Correct answer' };
}

export default function AnswerOption(props: AnswerOptionProps): ReactElement {
  const { question, index, onChoose } = props;
  const text = question.options[index];
  const mark = markOf(props);

  return (
    <Touchable
      aria-label={mark ? `${mark.word}: ${text}` : text}
      disabled={!onChoose}
      onPress={() => onChoose?.(index)}
      style={[
        styles.option,
        // The question's direction, so that a number or a French term lines up with its Arabic neighbours.
        { direction: textDirection(question.prompt) },
        mark && { backgroundColor: mark.fill, borderColor: mark.fill },
      ]}
    >
      <View style={[styles.marker, mark && { backgroundColor: mark.ink }]}>
        {mark ? (
          <mark.icon size={sizes.smallIcon} strokeWidth={3} color={colors.inverse} />
        ) : (
          <Text variant="strongLabel" tone="supporting">
            {optionLetter(index)}
          </Text>
        )}
      </View>
      <View style={styles.texts}>
        <ReadingText text={text} isSelectable={false} />
        {mark && <Text variant="caption">{mark.word}</Text>}
      </View>
    </Touchable>
  );
}

const MARKER_SIZE = 32;

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
});
