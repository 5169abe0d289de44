import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ErrorText from '../../../components/common/ErrorText';
import IconButton from '../../../components/common/IconButton';
import InkPicker from '../../../components/signatures/InkPicker';
import { TEXT_INKS } from '../../../data/inks';
import type { Editor } from '../hooks/useEditor';
import { useTextTool } from '../hooks/useTextTool';
import { withoutOverlay } from '../logic/overlays';
import Hint from './Hint';
import SliderRow from './SliderRow';
import TypingBar from './TypingBar';

type TextOptionsProps = { editor: Editor };

const POINT_SIZES = { min: 10, max: 48 };

export default function TextOptions({ editor }: TextOptionsProps): ReactElement {
  const { previewText, setText } = useTextTool(editor);
  const overlay = editor.selected;
  if (overlay?.type !== 'text') return <Hint>Tap Add text to write on this page.</Hint>;
  if (editor.tool === 'typing') return <TypingBar editor={editor} overlay={overlay} />;

  return (
    <>
      <View style={styles.row}>
        <InkPicker
          inks={TEXT_INKS}
          color={overlay.color}
          onChange={(color) => setText({ ...overlay, color })}
        />
        <IconButton icon={Pencil} label="Edit text" onPress={() => editor.chooseTool('typing', overlay.id)} />
        <IconButton
          icon={Trash}
          label="Remove text"
          tone="danger"
          onPress={() => editor.commit((edits) => withoutOverlay(edits, overlay))}
        />
      </View>
      <SliderRow
        label="Size"
        range={POINT_SIZES}
        value={overlay.fontSize}
        valueText={`${overlay.fontSize} pt`}
        onSlide={(fontSize) => previewText({ ...overlay, fontSize })}
        onRelease={(fontSize) => setText({ ...overlay, fontSize })}
      />
      {overlay.h > 1 && <ErrorText>This text runs off the page. Make it smaller or shorter.</ErrorText>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
