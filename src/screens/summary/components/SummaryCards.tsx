import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Summary } from '../../../app/study/studyRecords';
import { summaryAsText } from '../../../app/study/summarise';
import Card from '../../../components/common/Card';
import ReadingText from '../../../components/common/ReadingText';
import Text from '../../../components/common/Text';
import CardHeading from '../../../components/study/CardHeading';
import CopyButton from '../../../components/study/CopyButton';
import { SUMMARY_LENGTH_NAMES } from '../../../data/summaryLengths';
import { formatDay } from '../../../lib/formatDates';
import { textDirection } from '../../../lib/textDirection';
import { colors, radii, sizes, spacing } from '../../../styles/theme';

type SummaryCardsProps = { summary: Summary };

export default function SummaryCards({ summary }: SummaryCardsProps): ReactElement {
  const { text, keyPoints, length, createdAt } = summary;
  return (
    <>
      <Card>
        <CardHeading title={`${SUMMARY_LENGTH_NAMES[length]} summary`} caption={formatDay(createdAt)}>
          <CopyButton label="Copy summary" text={summaryAsText(text, keyPoints)} />
        </CardHeading>
        <ReadingText text={text} />
      </Card>
      <Card title="Key points">
        {keyPoints.map((point, index) => (
          <View key={index} style={[styles.point, { direction: textDirection(point) }]}>
            <View style={styles.number}>
              <Text variant="caption" tone="badge">
                {index + 1}
              </Text>
            </View>
            <ReadingText text={point} style={styles.pointText} />
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  pointText: { flex: 1 },
});
