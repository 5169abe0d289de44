import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Point, Quad, Rotation, Size } from '../../../lib/geometry';
import { colors } from '../../../styles/theme';
import type { Draggable } from '../hooks/useDraggable';
import DragTarget from './DragTarget';

/** `cornersOf` and `moveCorner` are worklets. */
type CornerHandlesProps<Shape> = {
  draggable: Draggable<Shape>;
  cornersOf: (shape: Shape) => Quad;
  moveCorner: (start: Shape, corner: number, shift: Point, page: Size) => Shape;
  /** How far the first corner has been turned away from the top left. */
  rotation?: Rotation;
  /** Is told which corner is under the finger. */
  heldCorner?: SharedValue<number | null>;
};

const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];

export default function CornerHandles<Shape>({
  draggable,
  cornersOf,
  moveCorner,
  rotation = 0,
  heldCorner,
}: CornerHandlesProps<Shape>): ReactElement[] {
  const { frame } = draggable;
  return [0, 1, 2, 3].map((corner) => (
    <DragTarget
      key={corner}
      label={`${CORNER_NAMES[(corner + rotation / 90) % 4]} corner`}
      draggable={draggable}
      area={(shape) => {
        'worklet';
        return { ...cornersOf(shape)[corner], w: 0, h: 0 };
      }}
      move={(start, shift) => {
        'worklet';
        return moveCorner(start, corner, shift, frame);
      }}
      onHold={(isHeld) => {
        'worklet';
        heldCorner?.set(isHeld ? corner : null);
      }}
    >
      <View style={styles.handle} />
    </DragTarget>
  ));
}

const HANDLE_SIZE = 14;

const styles = StyleSheet.create({
  // The dark rim shows it against white paper.
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 1,
    borderColor: colors.night,
    backgroundColor: colors.inverse,
  },
});
