import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../styles/theme';
import Row from './Row';
import type { RowProps } from './Row';
import Text from './Text';

type SettingsRowProps = RowProps & { value?: string };

export default function SettingsRow({ value, ...row }: SettingsRowProps): ReactElement {
  return (
    <Row {...row} aria-valuetext={value}>
      <View style={styles.end}>
        {value !== undefined && (
          <Text variant="label" tone="supporting" style={styles.value}>
            {value}
          </Text>
        )}
        {row.onPress && !row.isDestructive && <ChevronRight size={sizes.smallIcon} color={colors.muted} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  end: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flexShrink: 1 },
});
