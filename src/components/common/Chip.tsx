import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, opacities, radii, sizes, spacing } from '../../styles/theme';
import Text from './Text';
import Touchable from './Touchable';

type ChipProps = { label: string; isSelected: boolean; onPress: () => void; isDisabled?: boolean };

export default function Chip({ label, isSelected, onPress, isDisabled = false }: ChipProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <Text variant={isSelected ? 'strongLabel' : 'label'} tone={isSelected ? 'primary' : 'supporting'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    minWidth: sizes.button,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  disabled: { opacity: opacities.disabled },
});
