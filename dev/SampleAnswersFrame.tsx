import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '../src/styles/theme';

type SampleAnswersFrameProps = { children: ReactNode };

/** Puts a strip above the app, so that nobody takes a canned answer for a model's. */
export default function SampleAnswersFrame({ children }: SampleAnswersFrameProps): ReactElement {
  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={styles.strip}>
        <Text style={styles.label}>Sample AI answers</Text>
      </SafeAreaView>
      {children}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.warningTint },
  label: { color: colors.warning, fontSize: 11, fontWeight: '600', lineHeight: 20, textAlign: 'center' },
});
