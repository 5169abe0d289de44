import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../styles/theme';
import AboveKeyboard from './AboveKeyboard';

type ScreenFrameProps = { isDark?: boolean; children: ReactNode };

/** A screen's ground, clear of the status bar and the keyboard. Its last child keeps clear of the home bar. */
export default function ScreenFrame({ isDark = false, children }: ScreenFrameProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <AboveKeyboard
      style={[
        styles.frame,
        isDark && styles.dark,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {isDark && isFocused && <StatusBar style="light" />}
      {children}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  dark: { backgroundColor: colors.night },
});
