import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useProvided } from '../../../components/common/hooks/useProvided';
import type { Point, Rect } from '../../../lib/geometry';
import { sizes } from '../../../styles/theme';
import type { Draggable } from '../hooks/useDraggable';
import { onStage } from '../logic/frame';
import { ZoomContext } from './Zoomable';

/** `area`, `move` and `onHold` are worklets. Places and shifts are in fractions of the page. */
type DragTargetProps<Shape> = {
  label: string;
  draggable: Draggable<Shape>;
  /** The part of the shape that takes the finger. A small one gets a full-size target around it. */
  area: (shape: Shape) => Rect;
  move: (start: Shape, shift: Point) => Shape;
  onHold?: (isHeld: boolean) => void;
  onTap?: () => void;
  children?: ReactNode;
};

const DRAG_THRESHOLD = 4;
/** A screen reader cannot drag, so it moves the target in steps. */
const NUDGES = [
  { name: 'left', label: 'Move left', shift: { x: -0.02, y: 0 } },
  { name: 'right', label: 'Move right', shift: { x: 0.02, y: 0 } },
  { name: 'up', label: 'Move up', shift: { x: 0, y: -0.02 } },
  { name: 'down', label: 'Move down', shift: { x: 0, y: 0.02 } },
];

export default function DragTarget<Shape>({
  label,
  draggable,
  area,
  move,
  onHold,
  onTap,
  children,
}: DragTargetProps<Shape>): ReactElement {
  const { live, frame, onDrop } = draggable;
  const { zoom, pan: stagePan } = useProvided(ZoomContext);
  const grab = useSharedValue<{ shape: Shape; finger: Point } | null>(null);

  const pan = Gesture.Pan()
    .withTestId(label)
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .blocksExternalGesture(stagePan)
    .onBegin(({ absoluteX, absoluteY }) => {
      grab.set({ shape: live.get(), finger: { x: absoluteX, y: absoluteY } });
      onHold?.(true);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const start = grab.get();
      if (!start) return;
      const { scale } = zoom.get();
      const shift = {
        x: (absoluteX - start.finger.x) / (frame.width * scale),
        y: (absoluteY - start.finger.y) / (frame.height * scale),
      };
      live.set(move(start.shape, shift));
    })
    .onEnd(() => scheduleOnRN(onDrop, live.get()))
    .onFinalize(() => onHold?.(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onTap?.());

  const placement = useAnimatedStyle(() => {
    const { x, y, w, h } = area(live.get());
    const centre = onStage({ x: x + w / 2, y: y + h / 2 }, frame);
    const width = Math.max(w * frame.width, sizes.target);
    const height = Math.max(h * frame.height, sizes.target);
    return {
      width,
      height,
      transform: [{ translateX: centre.x - width / 2 }, { translateY: centre.y - height / 2 }],
    };
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nudge = NUDGES.find(({ name }) => name === nativeEvent.actionName);
    if (nudge) onDrop(move(live.get(), nudge.shift));
    else onTap?.();
  }

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={onTap ? [{ name: 'activate', label: 'Select' }, ...NUDGES] : NUDGES}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.target, placement]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
