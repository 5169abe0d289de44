import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { scorePercent } from '../../../app/study/score';
import type { QuizAttempt } from '../../../app/study/studyRecords';
import Button from '../../../components/common/Button';
import SettingsRow from '../../../components/common/SettingsRow';
import Text from '../../../components/common/Text';
import { formatMoment } from '../../../lib/formatDates';

type AttemptHistoryProps = { attempts: QuizAttempt[]; onOpen: (attemptId: string) => void };

const LATEST_COUNT = 3;

export default function AttemptHistory({ attempts, onOpen }: AttemptHistoryProps): ReactElement {
  const [isWhole, setIsWhole] = useState(false);
  const shown = attempts.slice(isWhole ? 0 : -LATEST_COUNT).reverse();

  return (
    <View>
      <Text role="heading" variant="label" tone="supporting">
        History
      </Text>
      {shown.map((attempt) => (
        <SettingsRow
          key={attempt.id}
          label={`${attempt.score} out of ${attempt.total}`}
          description={formatMoment(attempt.finishedAt)}
          value={`${scorePercent(attempt)}%`}
          onPress={() => onOpen(attempt.id)}
        />
      ))}
      {shown.length < attempts.length && (
        <Button
          label={`Show all ${attempts.length} attempts`}
          variant="plain"
          isCompact
          onPress={() => setIsWhole(true)}
        />
      )}
    </View>
  );
}
