import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, radii, shadows, sizes, spacing } from '../../styles/theme';
import Text from './Text';

type ToastKind = 'success' | 'error';

export type ShowToast = (message: string, kind?: ToastKind) => void;

type ToastHostProps = { children: ReactNode };

const SHOWN_MS: Record<ToastKind, number> = { success: 3000, error: 7000 };

export const ToastContext = createContext<ShowToast | null>(null);

/** Shows one passing message at a time, just below the header, where no keyboard or sheet can hide it. */
export default function ToastHost({ children }: ToastHostProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const showToast = useCallback<ShowToast>((message, kind = 'success') => setToast({ message, kind }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          role="alert"
          entering={FadeIn.duration(durations.fade)}
          exiting={FadeOut.duration(durations.fade)}
          style={[styles.toast, { top: insets.top + sizes.target + spacing.lg }]}
        >
          {toast.kind === 'error' ? (
            <CircleAlert size={sizes.smallIcon} color={colors.wrong} />
          ) : (
            <CircleCheck size={sizes.smallIcon} color={colors.right} />
          )}
          <Text variant="label" tone="inverse" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.raised,
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.nightControl,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
