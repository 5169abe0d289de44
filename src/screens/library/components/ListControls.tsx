import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ChipRow from '../../../components/common/ChipRow';
import Text from '../../../components/common/Text';
import { colors, sizes, spacing } from '../../../styles/theme';
import type { SortOrder } from '../logic/sortCards';

type ListControlsProps = {
  order: SortOrder;
  /** How much the list holds, such as "3 documents". */
  status: string;
  onOrderChange: (order: SortOrder) => void;
};

const ORDERS = [
  { value: 'date', label: 'Date' },
  { value: 'title', label: 'Title' },
] as const;

export default function ListControls({ order, status, onOrderChange }: ListControlsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="label" tone="supporting" style={styles.status}>
        {status}
      </Text>
      <View style={styles.row}>
        <ArrowUpDown size={sizes.smallIcon} color={colors.muted} />
        <ChipRow label="Sort by" options={ORDERS} value={order} onChange={onOrderChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  status: { flexGrow: 1, paddingStart: spacing.xs },
});
