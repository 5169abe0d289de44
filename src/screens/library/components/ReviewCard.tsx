import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';

import { useDueCount } from '../../../app/review/useDueCount';
import { countOf } from '../../../lib/amounts';
import { useAppNavigation } from '../../../navigation/routes';
import ReminderCard from './ReminderCard';

export default function ReviewCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const dueCount = useDueCount();
  if (dueCount === 0) return null;

  return (
    <ReminderCard
      icon={GraduationCap}
      title={`${countOf(dueCount, 'question')} to review`}
      message="From your quizzes"
      onPress={() => navigation.navigate('Review')}
    />
  );
}
