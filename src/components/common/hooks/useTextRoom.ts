import { useWindowDimensions, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE } from '../Text';

/**
 * A style for the words in a row that wraps. They keep `minWidth`, which grows with the system's text size,
 * so what stands beside them moves below before a word has to break.
 */
export function useTextRoom(minWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  // Not `flexBasis`: Yoga keeps the first one that it lays out, and would miss a change of the text size.
  return { flexGrow: 1, width: minWidth * Math.min(fontScale, MAX_FONT_SCALE), maxWidth: '100%' };
}
