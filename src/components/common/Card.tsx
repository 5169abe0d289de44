import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing } from '../../styles/theme';
import Text from './Text';

type CardProps = ViewProps & { title?: string; isRaised?: boolean };

export default function Card({
  title,
  isRaised = false,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  return (
    <View style={[styles.card, isRaised ? styles.raised : styles.flat, style]} {...viewProps}>
      {title !== undefined && (
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.card },
  flat: { ...shadows.faint, borderRadius: radii.lg, borderWidth: 1, borderColor: colors.divider },
  raised: { ...shadows.raised, borderRadius: radii.xl },
});
