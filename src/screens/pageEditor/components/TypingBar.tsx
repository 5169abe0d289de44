import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/common/Button';
import TextField from '../../../components/common/TextField';
import type { TextOverlay } from '../../../imaging/edits';
import { sizes, spacing } from '../../../styles/theme';
import type { Editor } from '../hooks/useEditor';
import { useTextTool } from '../hooks/useTextTool';

type TypingBarProps = { editor: Editor; overlay: TextOverlay };

const MAX_CHARACTERS = 1000;

/** Sits on the keyboard. The page shrinks into the room above, and shows the text as it is typed. */
export default function TypingBar({ editor, overlay }: TypingBarProps): ReactElement {
  const { previewText, finishTyping } = useTextTool(editor);
  return (
    <View style={styles.bar}>
      <TextField
        label="Text on the page"
        isLabelHidden
        placeholder="Type your text"
        value={overlay.text}
        onChangeText={(text) => previewText({ ...overlay, text })}
        maxLength={MAX_CHARACTERS}
        autoFocus
        multiline
        style={styles.field}
      />
      <Button label="Done" variant="secondary" onPress={() => finishTyping(overlay)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingVertical: spacing.xs },
  field: { flex: 1, height: sizes.twoLineField },
});
