import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Text from '../../../components/common/Text';
import { spacing } from '../../../styles/theme';

type HintProps = { children: string };

export default function Hint({ children }: HintProps): ReactElement {
  return (
    <Text tone="supporting" isCentered style={styles.hint}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.md },
});
