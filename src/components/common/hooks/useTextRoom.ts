import { useWindowDimensions, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE } from '../Text';

/**
 * A style for the words in a row that wraps. They keep `minWidth`, which grows with the system's text size,
 * so what stands beside them moves below before a word has to break.
 */
export function useTextRoom(minWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  // Not `flexShrink`: Yoga ignores the basis of a row's only child that can both grow and shrink.
  return { flexGrow: 1, flexBasis: minWidth * Math.min(fontScale, MAX_FONT_SCALE), maxWidth: '100%' };
}
