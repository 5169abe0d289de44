import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';

type ButtonRowProps = { children: ReactNode };

/** Buttons that share a line, and wrap onto the next when their labels no longer fit. */
export default function ButtonRow({ children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
