import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ink } from '../../data/inks';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import Touchable from '../common/Touchable';

type InkPickerProps = { inks: Ink[]; color: string; onChange: (color: string) => void };

export default function InkPicker({ inks, color, onChange }: InkPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {inks.map((ink) => (
        <Touchable
          key={ink.name}
          role="radio"
          aria-label={ink.name}
          aria-checked={ink.color === color}
          onPress={() => onChange(ink.color)}
          style={[styles.ring, ink.color === color && styles.chosenRing]}
        >
          <View style={[styles.swatch, { backgroundColor: ink.color }]} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row' },
  ring: {
    width: sizes.target,
    height: sizes.target,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  chosenRing: { borderColor: colors.primary },
  swatch: { flex: 1, borderRadius: radii.pill, borderWidth: 1, borderColor: colors.cropShade },
});
