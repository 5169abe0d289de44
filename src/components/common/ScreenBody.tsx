import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../styles/theme';

export type ScreenBodyProps = {
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** Turn it off for a list or a canvas, which then gets the whole space without padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

/** Fills a screen, or a tab of one, down to its bottom edge. */
export default function ScreenBody({
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: ScreenBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const contentInset = footer ? 0 : insets.bottom;

  return (
    <View style={styles.fill}>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: spacing.gutter + contentInset }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.cardGap, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
