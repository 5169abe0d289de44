import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useAction } from '../common/hooks/useAction';
import { useConfirm } from '../common/hooks/useConfirm';
import IconButton from '../common/IconButton';

type DeleteButtonProps = {
  /** Such as "Delete quiz". It is also the question that is asked first. */
  label: string;
  consequence: string;
  onDelete: () => Promise<unknown>;
};

export default function DeleteButton({ label, consequence, onDelete }: DeleteButtonProps): ReactElement {
  const confirm = useConfirm();
  const remove = useAction(async () => {
    const question = {
      title: `${label}?`,
      message: consequence,
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if (await confirm(question)) await onDelete();
  });
  return <IconButton icon={Trash} label={label} tone="supporting" onPress={remove.run} />;
}
