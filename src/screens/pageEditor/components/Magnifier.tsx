import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Point } from '../../../lib/geometry';
import { colors, radii, spacing } from '../../../styles/theme';
import type { Preview } from '../hooks/usePreview';
import type { Frame } from '../logic/frame';
import FilteredPage from './FilteredPage';

/** `spot` is in fractions of the page, and null hides the magnifier. */
type MagnifierProps = { spot: DerivedValue<Point | null>; preview: Preview; frame: Frame };

const DIAMETER = 112;
const ZOOM = 2.5;

/** Shows what is under the finger, on the side that the finger is not. */
export default function Magnifier({ spot, preview, frame }: MagnifierProps): ReactElement {
  const { width, height } = frame;

  const side = useAnimatedStyle(() => {
    const held = spot.get();
    return { opacity: held ? 1 : 0, alignItems: held && held.x < 0.5 ? 'flex-end' : 'flex-start' };
  });
  const zoom = useAnimatedStyle(() => {
    const { x, y } = spot.get() ?? { x: 0.5, y: 0.5 };
    return {
      transform: [{ scale: ZOOM }, { translateX: (0.5 - x) * width }, { translateY: (0.5 - y) * height }],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.layer, side]}>
      <View style={styles.lens}>
        <Animated.View style={[{ width, height }, zoom]}>
          <FilteredPage preview={preview} size={frame} />
        </Animated.View>
        <View style={styles.rim}>
          <Plus size={DIAMETER / 2} strokeWidth={0.75} color={colors.primary} />
        </View>
      </View>
    </Animated.View>
  );
}

const circle = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill } as const;

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, padding: spacing.md, pointerEvents: 'none' },
  lens: { ...circle, width: DIAMETER, height: DIAMETER, overflow: 'hidden', backgroundColor: colors.night },
  rim: { ...circle, ...StyleSheet.absoluteFill, borderWidth: 3, borderColor: colors.inverse },
});
