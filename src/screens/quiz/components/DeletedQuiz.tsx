import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import EmptyState from '../../../components/common/EmptyState';
import Screen from '../../../components/common/Screen';

export default function DeletedQuiz(): ReactElement {
  return (
    <Screen title="Quiz">
      <EmptyState
        icon={ListChecks}
        title="These questions have been deleted"
        message="Go back to make a new quiz."
      />
    </Screen>
  );
}
