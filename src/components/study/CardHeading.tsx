import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import Text from '../common/Text';

type CardHeadingProps = {
  title: string;
  caption?: string;
  /** Icon buttons, at the far end. */
  children?: ReactNode;
};

export default function CardHeading({ title, caption, children }: CardHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  // The buttons' empty rims reach into the card's padding, so that their icons line up with its content.
  actions: { flexDirection: 'row', margin: -spacing.sm },
});
