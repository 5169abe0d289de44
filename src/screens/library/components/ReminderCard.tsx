import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { colors, radii, sizes, spacing } from '../../../styles/theme';

type ReminderCardProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  isWarning?: boolean;
  onPress: () => void;
};

/** Something that is waiting for the user, above the documents. */
export default function ReminderCard({
  icon: Icon,
  title,
  message,
  isWarning = false,
  onPress,
}: ReminderCardProps): ReactElement {
  const tone = isWarning ? 'warning' : 'inverse';

  return (
    <Touchable
      aria-label={title}
      aria-valuetext={message}
      onPress={onPress}
      style={[styles.card, isWarning && styles.warning]}
    >
      <Icon size={sizes.icon} color={colors[tone]} />
      <View style={styles.texts}>
        <Text variant="cardTitle" tone={tone}>
          {title}
        </Text>
        <Text tone={tone}>{message}</Text>
      </View>
      <ChevronRight size={sizes.icon} color={colors[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.primary,
  },
  warning: { backgroundColor: colors.warningTint },
  texts: { flex: 1 },
});
