import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ReadingText from '../../../components/common/ReadingText';
import Text from '../../../components/common/Text';
import { markChanges } from '../../../lib/markChanges';
import { colors, radii, spacing } from '../../../styles/theme';

type ComparisonProps = { original: string; improved: string };

/** With less room than this for each, the two versions stand one above the other. */
const MIN_VERSION_WIDTH = 260;

/** Each changed passage next to its original, with the changed words marked. */
function Comparison({ original, improved }: ComparisonProps): ReactElement {
  const changed = markChanges(original, improved).filter(
    (passage) => passage.original.text !== passage.improved.text,
  );

  return (
    <>
      {changed.map((passage, index) => (
        <View key={index} style={styles.passage}>
          <View style={[styles.version, styles.original]}>
            <Text variant="caption" tone="supporting">
              Original
            </Text>
            <ReadingText {...passage.original} variant="body" tone="supporting" markColor={colors.wrong} />
          </View>
          <View style={styles.version}>
            <Text variant="caption" tone="success">
              Improved
            </Text>
            <ReadingText {...passage.improved} markColor={colors.right} />
          </View>
        </View>
      ))}
      <Text tone="muted">
        {changed.length > 0 ? 'Nothing else on this page changes.' : 'Only the line breaks change.'}
      </Text>
    </>
  );
}

// The list renders again as each page of a job arrives, and comparing is the costly part of a card.
export default memo(Comparison);

const styles = StyleSheet.create({
  passage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  version: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_VERSION_WIDTH, gap: spacing.xs, padding: spacing.md },
  original: { backgroundColor: colors.field },
});
