import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import TextField from '../../../components/common/TextField';
import Touchable from '../../../components/common/Touchable';
import { optionLetter } from '../../../lib/optionLetter';
import { colors, radii, sizes, spacing } from '../../../styles/theme';

type OptionFieldProps = {
  index: number;
  text: string;
  isCorrect: boolean;
  isMultiline: boolean;
  onChangeText: (text: string) => void;
  onMarkCorrect: () => void;
};

export default function OptionField({
  index,
  text,
  isCorrect,
  isMultiline,
  onChangeText,
  onMarkCorrect,
}: OptionFieldProps): ReactElement {
  const label = `Answer ${optionLetter(index)}`;
  const Icon = isCorrect ? CircleCheck : Circle;
  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-label={`${label} is correct`}
        aria-checked={isCorrect}
        onPress={onMarkCorrect}
        style={[styles.tick, isCorrect && styles.ticked]}
      >
        <Icon size={sizes.icon} color={isCorrect ? colors.success : colors.muted} />
      </Touchable>
      <TextField
        label={label}
        isLabelHidden
        multiline={isMultiline}
        value={text}
        onChangeText={onChangeText}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tick: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  ticked: { backgroundColor: colors.right },
  field: { flex: 1 },
});
