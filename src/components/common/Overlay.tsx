import { useEffect, useEffectEvent, useId, useLayoutEffect, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { useProvided } from './hooks/useProvided';
import { LayersContext } from './OverlayHost';

type OverlayProps = {
  /** What a screen reader announces when it opens. */
  title: string;
  /** Called for a tap outside, Android's back button and VoiceOver's escape. Without it they do nothing. */
  onDismiss?: () => void;
  children: ReactNode;
};

/** Shows its children in the OverlayHost for as long as it is mounted. */
export default function Overlay({ title, onDismiss, children }: OverlayProps): null {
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
      <View collapsable={false} onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={handleTapOutside}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>,
    );
  }, [layers, id, onDismiss, children]);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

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
