import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Frame } from '../logic/frame';

/** A shape on the page. `live` follows the finger on the UI thread, and React only hears of the drop. */
export type Draggable<Shape> = { live: SharedValue<Shape>; frame: Frame; onDrop: (shape: Shape) => void };

export function useDraggable<Shape>(
  shape: Shape,
  frame: Frame,
  onDrop: (shape: Shape) => void,
): Draggable<Shape> {
  const live = useSharedValue(shape);
  useLayoutEffect(() => live.set(shape), [live, shape]);
  return { live, frame, onDrop };
}
