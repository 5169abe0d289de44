import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, opacities, radii, sizes } from '../../styles/theme';
import type { Tone } from './Text';
import Touchable from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  fill?: string;
  /** A smaller icon, in a target of the same size. */
  isSmall?: boolean;
  isDisabled?: boolean;
};

export default function IconButton({
  icon: Icon,
  label,
  onPress,
  tone = 'text',
  fill = colors.transparent,
  isSmall = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill }, isDisabled && styles.disabled]}
    >
      <Icon size={isSmall ? sizes.smallIcon : sizes.icon} color={colors[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: opacities.disabled },
});
