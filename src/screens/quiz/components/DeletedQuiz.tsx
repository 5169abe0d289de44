import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Screen from '../../../components/common/Screen';
import { useAppNavigation } from '../../../navigation/routes';

export default function DeletedQuiz(): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Screen title="Quiz">
      <EmptyState
        icon={ListChecks}
        title="These questions have been deleted"
        message="You can make a new quiz on the Quiz tab."
      >
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
