import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/theme';
import Text from './Text';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  isFailure?: boolean;
  /** What to do next: usually one button. */
  children?: ReactNode;
};

const ICON_SIZE = 40;
const MAX_MESSAGE_WIDTH = 300;
const MIN_ACTION_WIDTH = 180;

export default function EmptyState({
  icon: Icon,
  title,
  message,
  isFailure = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <View style={[styles.icon, isFailure && styles.failureIcon]}>
        <Icon size={ICON_SIZE} strokeWidth={1.75} color={isFailure ? colors.danger : colors.primary} />
      </View>
      <Text role="heading" variant="section" isCentered>
        {title}
      </Text>
      <Text tone="supporting" isCentered style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  icon: {
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.xxl,
    backgroundColor: colors.tint,
  },
  failureIcon: { backgroundColor: colors.dangerTint },
  message: { maxWidth: MAX_MESSAGE_WIDTH },
  actions: { minWidth: MIN_ACTION_WIDTH, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
});
