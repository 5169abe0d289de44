import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { pathOfStrokes, PEN_WIDTH, type Handwriting, type Stroke } from '../../imaging/signatureImage';
import { clamp } from '../../lib/clamp';
import { colors, radii, spacing } from '../../styles/theme';
import Text from '../common/Text';

type SignaturePadProps = Handwriting & { onStroke: (stroke: Stroke) => void };

const AnimatedPath = Animated.createAnimatedComponent(Path);
const HEIGHT = 200;

export default function SignaturePad({ strokes, color, onStroke }: SignaturePadProps): ReactElement {
  const width = useSharedValue(Infinity);
  // Drawn on the UI thread. It stays after the finger lifts, so that it does not blink before React has it.
  const latest = useSharedValue<Stroke>([]);
  const latestPath = useAnimatedProps(() => ({ d: pathOfStrokes([latest.get()]) }));

  const isBlank = strokes.length === 0;
  useEffect(() => {
    if (isBlank) latest.set([]);
  }, [isBlank, latest]);

  const pen = Gesture.Pan()
    .withTestId('Signature pad')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => latest.set([{ x, y }]))
    .onUpdate(({ x, y }) =>
      latest.set([...latest.get(), { x: clamp(x, 0, width.get()), y: clamp(y, 0, HEIGHT) }]),
    )
    .onFinalize(() => scheduleOnRN(onStroke, latest.get()));

  return (
    <GestureDetector gesture={pen}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        accessibilityHint="Double-tap and hold, then draw."
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
        style={styles.pad}
      >
        <View style={styles.line}>
          <Text variant="caption" tone="supporting" selectable={false}>
            Sign here
          </Text>
        </View>
        <View style={styles.ink}>
          <Svg width="100%" height="100%">
            <G
              fill="none"
              stroke={color}
              strokeWidth={PEN_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              <Path d={pathOfStrokes(strokes)} />
              <AnimatedPath animatedProps={latestPath} />
            </G>
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { height: HEIGHT, justifyContent: 'flex-end', borderRadius: radii.lg, backgroundColor: colors.field },
  line: { margin: spacing.xl, paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.muted },
  ink: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
