import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { scorePercent } from '../../../app/study/score';
import type { QuizAttempt } from '../../../app/study/studyRecords';
import Card from '../../../components/common/Card';
import Text from '../../../components/common/Text';
import { formatMoment } from '../../../lib/formatDates';
import { colors, spacing } from '../../../styles/theme';

type ScoreCardProps = { attempt: QuizAttempt };

const RING_SIZE = 136;
const RING_WIDTH = 12;
const RING = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: (RING_SIZE - RING_WIDTH) / 2,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const RING_LENGTH = 2 * Math.PI * RING.r;
/** Any larger, and "100%" would not fit inside the ring. */
const MAX_FIGURE_SCALE = 1.3;

export default function ScoreCard({ attempt }: ScoreCardProps): ReactElement {
  const percent = scorePercent(attempt);
  return (
    <Card isRaised style={styles.card}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arcs}>
          <Circle {...RING} stroke={colors.tint} />
          {percent > 0 && (
            <Circle
              {...RING}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[(RING_LENGTH * percent) / 100, RING_LENGTH]}
            />
          )}
        </Svg>
        <Text variant="title" maxFontSizeMultiplier={MAX_FIGURE_SCALE}>{`${percent}%`}</Text>
      </View>
      <Text role="heading" variant="section" isCentered>
        {`${attempt.score} out of ${attempt.total} correct`}
      </Text>
      <Text tone="muted" isCentered>
        {formatMoment(attempt.finishedAt)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 0, padding: spacing.xxl },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
  },
  // A circle's stroke begins at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
