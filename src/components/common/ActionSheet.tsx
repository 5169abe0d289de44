import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Row from './Row';
import Sheet from './Sheet';

export type SheetAction = {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type ActionSheetProps = {
  title: string;
  /** `false` stands for an action that does not apply, as in `canEdit && { … }`. */
  actions: readonly (SheetAction | false)[];
  onClose: () => void;
};

/** A menu. Choosing an action closes it. */
export default function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  function handleChoose(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(
          (action) => action && <Row key={action.label} {...action} onPress={() => handleChoose(action)} />,
        )}
      </View>
    </Sheet>
  );
}
