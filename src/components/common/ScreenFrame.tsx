import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../styles/theme';

type ScreenFrameProps = { isDark?: boolean; children: ReactNode };

/** A screen's ground, clear of the status bar and the keyboard. Its last child keeps clear of the home bar. */
export default function ScreenFrame({ isDark = false, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <KeyboardAvoidingView
      // An edge-to-edge Android window no longer shrinks for the keyboard, so both platforms need padding.
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for that is given back.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.frame,
        isDark && styles.dark,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {isDark && isFocused && <StatusBar style="light" />}
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  dark: { backgroundColor: colors.night },
});
