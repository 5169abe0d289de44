import { createContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Size } from '../../../lib/geometry';
import { NO_ZOOM, panZoom, pinchZoom, type Zoom } from '../logic/zoom';

/** It zooms out when it is disabled, and when `itemCount` changes, so that a new item is in view. */
type ZoomableProps = { size: Size; isEnabled: boolean; itemCount: number; children: ReactNode };

export const ZoomContext = createContext<{ zoom: SharedValue<Zoom>; pan: PanGesture } | null>(null);

/** Pinch and pan, for putting small text exactly on a form's line. */
export default function Zoomable({ size, isEnabled, itemCount, children }: ZoomableProps): ReactElement {
  const zoom = useSharedValue(NO_ZOOM);
  useEffect(() => zoom.set(NO_ZOOM), [zoom, isEnabled, itemCount]);

  const pinch = Gesture.Pinch()
    .withTestId('Zoom')
    .enabled(isEnabled)
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoom.set(pinchZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, size)),
    );
  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, size)));

  const zoomed = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View style={styles.fill}>
        <Animated.View style={[styles.fill, zoomed]}>
          <ZoomContext value={{ zoom, pan }}>{children}</ZoomContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
