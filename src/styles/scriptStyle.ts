import type { TextStyle } from 'react-native';

import type { Script } from '../lib/textDirection';
import { scriptFaces, textStyles, type TextVariant } from './theme';

const BOLD_FACES: string[] = [textStyles.button.fontFamily, textStyles.title.fontFamily];

/** The face and line height that a text variant takes in Arabic or Devanagari. */
export function scriptStyle(script: Script, variant: TextVariant): TextStyle | null {
  if (script === 'other') return null;
  const { regular, bold, lineHeightRatio } = scriptFaces[script];
  const { fontFamily, fontSize } = textStyles[variant];
  return {
    fontFamily: BOLD_FACES.includes(fontFamily) ? bold : regular,
    lineHeight: Math.round(fontSize * lineHeightRatio),
  };
}
