import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { useCopy } from '../common/hooks/useCopy';
import IconButton from '../common/IconButton';

type CopyButtonProps = { label: string; text: string };

export default function CopyButton({ label, text }: CopyButtonProps): ReactElement {
  const copy = useCopy();
  return <IconButton icon={Copy} label={label} tone="supporting" onPress={() => copy(text)} />;
}
