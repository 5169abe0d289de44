import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, textStyles, type TextVariant } from '../../styles/theme';

/** The colours that are dark enough, or on a dark ground light enough, to be read. */
export type Tone =
  'text' | 'supporting' | 'muted' | 'inverse' | 'primary' | 'badge' | 'danger' | 'success' | 'warning';

type TextProps = NativeTextProps & { variant?: TextVariant; tone?: Tone; isCentered?: boolean };

/** The 200% that WCAG asks for. Beyond it, single words no longer fit a small phone. */
export const MAX_FONT_SCALE = 2;

export default function Text({
  variant = 'body',
  tone = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[tone] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
