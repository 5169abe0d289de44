import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ReadingText from '../../../components/common/ReadingText';
import type { TextRange } from '../../../lib/readingLayout';
import { colors, radii, spacing } from '../../../styles/theme';

type WholeTextPartProps = { text: string; marks?: TextRange[]; isFirst: boolean; isLast: boolean };

/** One page's share of what looks like a single long sheet. */
export default function WholeTextPart({ text, marks, isFirst, isLast }: WholeTextPartProps): ReactElement {
  return (
    <View style={[styles.part, isFirst && styles.first, isLast && styles.last]}>
      <ReadingText text={text} marks={marks} />
    </View>
  );
}

const styles = StyleSheet.create({
  part: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: {
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  last: {
    marginBottom: spacing.cardGap,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
