import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { textDirection } from '../../lib/textDirection';
import { colors, durations, radii, spacing } from '../../styles/theme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Text from './Text';

type SheetProps = {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Turn it off for content that takes vertical drags itself. */
  isScrollable?: boolean;
  children: ReactNode;
};

// A transform rather than a layout animation, which would end where the sheet was before the keyboard rose.
const RISE = {
  animationName: { from: { transform: [{ translateY: '100%' }] }, to: { transform: [{ translateY: '0%' }] } },
  animationDuration: durations.slide,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

/** A panel that rises from the bottom edge. It is open for as long as it is mounted. */
export default function Sheet({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Overlay title={title} onDismiss={onClose}>
      <View style={[styles.space, { minHeight: insets.top + spacing.lg }]} />
      <Animated.View
        role="dialog"
        style={[styles.sheet, !isMotionReduced && RISE, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View style={styles.header}>
          <Text
            role="heading"
            variant="sheetTitle"
            numberOfLines={2}
            style={[styles.title, { textAlign: textDirection(title) === 'rtl' ? 'right' : 'left' }]}
          >
            {title}
          </Text>
          <IconButton icon={X} label="Close" tone="supporting" onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.content}>{children}</View>
        )}
        {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.xxl, paddingEnd: spacing.md },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xxl },
  footer: { paddingTop: spacing.sm },
});
