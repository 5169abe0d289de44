import Maximize from 'lucide-react-native/icons/maximize';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';

import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import type { Editor } from '../hooks/useEditor';
import { useStraightenTool } from '../hooks/useStraightenTool';
import Hint from './Hint';

type StraightenOptionsProps = { editor: Editor };

export default function StraightenOptions({ editor }: StraightenOptionsProps): ReactElement {
  const { isWholePhoto, keepWholePhoto, findCorners } = useStraightenTool(editor);
  return (
    <>
      <Hint>Drag each handle to a corner of the paper.</Hint>
      <ButtonRow>
        <Button
          label="Auto"
          icon={WandSparkles}
          variant="secondary"
          isCompact
          isBusy={findCorners.isBusy}
          onPress={findCorners.run}
        />
        <Button
          label="Whole photo"
          icon={Maximize}
          variant="secondary"
          isCompact
          isDisabled={isWholePhoto}
          onPress={keepWholePhoto}
        />
      </ButtonRow>
    </>
  );
}
