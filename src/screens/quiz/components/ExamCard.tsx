import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../../app/core/hooks';
import { useServices } from '../../../app/core/services';
import type { Document } from '../../../app/documents/records';
import { examDateChoice, setExamDay, timeUntilExam } from '../../../app/review/exam';
import { useNow } from '../../../app/review/useNow';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import { useAction } from '../../../components/common/hooks/useAction';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import SettingsRow from '../../../components/common/SettingsRow';
import Sheet from '../../../components/common/Sheet';
import { dayOf, startOfDay } from '../../../lib/calendarDays';
import { formatDay } from '../../../lib/formatDates';
import { spacing } from '../../../styles/theme';

type ExamCardProps = { document: Document };

export default function ExamCard({ document: { id, exam } }: ExamCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const { datePicker } = useServices();
  const now = useNow();
  const choice = examDateChoice(exam, now);
  const [dateInSheet, setDateInSheet] = useState<Date | null>(null);

  const save = useAction(async (date: Date | null) => {
    await dispatch(setExamDay(id, date && dayOf(date)));
    setDateInSheet(null);
  });

  const pick = useAction(async () => {
    if (datePicker.kind === 'view') return setDateInSheet(choice.value);
    const date = await datePicker.ask(choice);
    if (date) await save.run(date);
  });

  const row = { icon: CalendarDays, label: 'Exam date', onPress: pick.run };
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {exam ? (
          <Row {...row} description={`${timeUntilExam(exam, now)} · ${formatDay(startOfDay(exam.day))}`} />
        ) : (
          <SettingsRow {...row} description="Review it all before the day" />
        )}
      </View>
      {exam && (
        <IconButton icon={X} label="Remove exam date" tone="supporting" onPress={() => save.run(null)} />
      )}
      {dateInSheet && datePicker.kind === 'view' && (
        <Sheet
          title="Exam date"
          onClose={() => setDateInSheet(null)}
          footer={<Button label="Save" isBusy={save.isBusy} onPress={() => save.run(dateInSheet)} />}
        >
          <View style={styles.calendar}>
            <datePicker.Calendar {...choice} value={dateInSheet} onChange={setDateInSheet} />
          </View>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs, paddingEnd: spacing.sm },
  row: { flex: 1 },
  calendar: { alignItems: 'center' },
});
