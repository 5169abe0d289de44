import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import IconButton from './IconButton';
import Text from './Text';

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** Takes the place of the Back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  isDark?: boolean;
};

export default function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
  isDark = false,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const tone = isDark ? 'inverse' : 'text';

  return (
    <View style={styles.header}>
      {leading ?? <IconButton icon={ChevronLeft} label="Back" tone={tone} onPress={navigation.goBack} />}
      <View style={[styles.titles, !actions && styles.lastTitles]}>
        <Text role="heading" variant="section" tone={tone} numberOfLines={1} style={styles.line}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            tone={isDark ? 'inverse' : 'supporting'}
            numberOfLines={1}
            style={styles.line}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  titles: { flex: 1 },
  lastTitles: { paddingEnd: spacing.sm },
  // An Arabic title stays beside the Back button too.
  line: { textAlign: 'left' },
});
