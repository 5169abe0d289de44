import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/theme';
import Card from './Card';
import Text from './Text';

type RowGroupProps = { title?: string; children: ReactNode };

/** A titled card of rows, with a line between each two. */
export default function RowGroup({ title, children }: RowGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="strongLabel" tone="supporting" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={[styles.row, index > 0 && styles.divided]}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  card: { gap: 0, paddingVertical: 0 },
  row: { paddingVertical: spacing.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.field },
});
