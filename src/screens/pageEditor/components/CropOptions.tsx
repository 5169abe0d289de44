import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactElement } from 'react';

import Button from '../../../components/common/Button';
import { useCropTool } from '../hooks/useCropTool';
import type { Editor } from '../hooks/useEditor';
import Hint from './Hint';

type CropOptionsProps = { editor: Editor };

export default function CropOptions({ editor }: CropOptionsProps): ReactElement {
  const { canReset, reset } = useCropTool(editor);
  return (
    <>
      <Hint>Drag the corners around the part to keep.</Hint>
      <Button
        label="Reset crop"
        icon={Maximize}
        variant="secondary"
        isCompact
        isDisabled={!canReset}
        onPress={reset}
      />
    </>
  );
}
