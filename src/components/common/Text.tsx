import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mainScript } from '../../lib/textDirection';
import { scriptStyle } from '../../styles/scriptStyle';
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
  const { children } = textProps;
  // Titles, file names and typed languages can be in any script.
  const face = typeof children === 'string' && scriptStyle(mainScript(children), variant);

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        face,
        { color: colors[tone] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
