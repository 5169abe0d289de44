import { useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import type { ReactNode } from 'react';
import { BackHandler, Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { colors, durations } from '../../styles/theme';
import { useProvided } from './hooks/useProvided';
import { LayersContext } from './OverlayHost';

type OverlayProps = {
  /** Called for a tap outside, Android's back button and VoiceOver's escape. Without it they do nothing. */
  onDismiss?: () => void;
  children: ReactNode;
};

/** Shows its children in the OverlayHost, over a dimmed app, for as long as it is mounted. */
export default function Overlay({ onDismiss, children }: OverlayProps): null {
  const layers = useProvided(LayersContext);
  const id = useId();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => layers.hide(id);
  }, [layers, id]);

  useLayoutEffect(() => {
    // While typing, a tap outside means "put the keyboard away", and must not cost the text.
    const handleTapOutside = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onDismiss?.());
    layers.show(
      id,
      <Animated.View
        entering={FadeIn.duration(durations.fade)}
        exiting={FadeOut.duration(durations.fade)}
        onAccessibilityEscape={onDismiss}
        style={styles.backdrop}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable aria-hidden onPress={handleTapOutside} style={StyleSheet.absoluteFill} />
          {children}
        </KeyboardAvoidingView>
      </Animated.View>,
    );
  }, [layers, id, onDismiss, children]);

  const handleBack = useEffectEvent(() => {
    onDismiss?.();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);

  return null;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
});
