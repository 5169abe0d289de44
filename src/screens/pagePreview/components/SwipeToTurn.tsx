import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '../../../styles/theme';

export type Turning = { hasPrevious: boolean; hasNext: boolean; onTurn: (step: -1 | 1) => void };

type SwipeToTurnProps = Turning & { isEnabled: boolean; children: ReactNode };

const START_DISTANCE = 10;
/** A swipe turns the page if, coasting on for this long, it would cross this much of the screen. */
const COAST_SECONDS = 0.2;
const TURN_SHARE = 0.3;
/** How much of the finger's movement the first and last page follow where there is no page to turn to. */
const RESISTANCE = 0.25;

export default function SwipeToTurn({
  hasPrevious,
  hasNext,
  onTurn,
  isEnabled,
  children,
}: SwipeToTurnProps): ReactElement {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .withTestId('turn-page')
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .onUpdate(({ translationX }) => {
      const canTurn = translationX < 0 ? hasNext : hasPrevious;
      offset.set(canTurn ? translationX : translationX * RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const reach = translationX + velocityX * COAST_SECONDS;
      const step = reach < 0 ? 1 : -1;
      const canTurn = reach < 0 ? hasNext : hasPrevious;
      if (isCompleted && canTurn && Math.abs(reach) > width * TURN_SHARE) {
        // The new page comes in from the other side.
        offset.set(step * width);
        scheduleOnRN(onTurn, step);
      }
      offset.set(withTiming(0, { duration: durations.slide }));
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.fill, slide]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
