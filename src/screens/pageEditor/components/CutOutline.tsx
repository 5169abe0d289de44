import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { WHOLE_QUAD } from '../../../imaging/perspective';
import type { Quad } from '../../../lib/geometry';
import { colors } from '../../../styles/theme';
import type { Draggable } from '../hooks/useDraggable';
import { onStage } from '../logic/frame';
import { bracketsPath, outlinePath } from '../logic/outline';

/** `cornersOf` is a worklet. */
type CutOutlineProps<Shape> = { draggable: Draggable<Shape>; cornersOf: (shape: Shape) => Quad };

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Frames the part that is kept, and dims the rest. */
export default function CutOutline<Shape>({ draggable, cornersOf }: CutOutlineProps<Shape>): ReactElement {
  const { live, frame } = draggable;
  const page = outlinePath(WHOLE_QUAD.map((corner) => onStage(corner, frame)));
  const corners = useDerivedValue(() => cornersOf(live.get()).map((corner) => onStage(corner, frame)));

  const shade = useAnimatedProps(() => ({ d: page + outlinePath(corners.get()) }));
  const rim = useAnimatedProps(() => ({ d: outlinePath(corners.get()) + bracketsPath(corners.get()) }));
  const outline = useAnimatedProps(() => ({ d: outlinePath(corners.get()) }));
  const brackets = useAnimatedProps(() => ({ d: bracketsPath(corners.get()) }));

  return (
    <View style={styles.layer}>
      <Svg width="100%" height="100%" fill="none">
        <AnimatedPath animatedProps={shade} fill={colors.cropShade} fillRule="evenodd" />
        <AnimatedPath animatedProps={rim} stroke={colors.cropShade} strokeWidth={3.5} />
        <AnimatedPath animatedProps={outline} stroke={colors.inverse} strokeWidth={1} />
        <AnimatedPath animatedProps={brackets} stroke={colors.inverse} strokeWidth={2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
