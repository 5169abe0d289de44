import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, opacities, radii, spacing } from '../../styles/theme';
import Touchable from '../common/Touchable';

type ShutterButtonProps = { isDisabled: boolean; onPress: () => void };

const DIAMETER = 70;

export default function ShutterButton({ isDisabled, onPress }: ShutterButtonProps): ReactElement {
  return (
    <Touchable aria-label="Take photo" disabled={isDisabled} onPress={() => onPress()} style={styles.ring}>
      <View style={[styles.disc, isDisabled && styles.disabled]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.inverse,
  },
  disc: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.inverse },
  disabled: { opacity: opacities.disabled },
});
