import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../styles/theme';
import Overlay from './Overlay';
import Text from './Text';

type DialogProps = {
  title: string;
  subject?: string;
  message?: string;
  onDismiss?: () => void;
  children: ReactNode;
};

const DIALOG_WIDTH = 320;

/** A card in the middle of the screen. It is open for as long as it is mounted. */
export default function Dialog({ title, subject, message, onDismiss, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Overlay title={title} onDismiss={onDismiss}>
      <View style={[styles.centre, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View role="dialog" style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.texts}>
              <Text role="heading" variant="dialogTitle" isCentered>
                {title}
              </Text>
              {subject !== undefined && (
                <Text variant="cardTitle" isCentered numberOfLines={3}>
                  {subject}
                </Text>
              )}
              {message !== undefined && (
                <Text tone="supporting" isCentered>
                  {message}
                </Text>
              )}
            </View>
            {children}
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: DIALOG_WIDTH,
    maxWidth: '100%',
    borderRadius: radii.xl,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.xl, padding: spacing.xxl },
  texts: { gap: spacing.sm },
});
