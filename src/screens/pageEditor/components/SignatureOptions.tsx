import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import Touchable from '../../../components/common/Touchable';
import SignatureSheet from '../../../components/signatures/SignatureSheet';
import SignatureTile from '../../../components/signatures/SignatureTile';
import { spacing } from '../../../styles/theme';
import type { Editor } from '../hooks/useEditor';
import { useSignatureTool } from '../hooks/useSignatureTool';
import { withoutOverlay } from '../logic/overlays';
import Hint from './Hint';

type SignatureOptionsProps = { editor: Editor };

export default function SignatureOptions({ editor }: SignatureOptionsProps): ReactElement {
  const { signatures, isPadOpen, setIsPadOpen, place } = useSignatureTool(editor);
  const { selected } = editor;
  const hint =
    signatures.length > 0 ? 'Tap a signature to place it.' : 'Draw it once, and use it on any page.';

  return (
    <>
      <Hint>{selected ? 'Drag it into place. Pull its corner to resize.' : hint}</Hint>
      <View style={styles.row}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.choices}>
          {signatures.map((signature, index) => (
            <Touchable
              key={signature.id}
              aria-label={`Place signature ${index + 1}`}
              onPress={() => place(signature)}
            >
              <SignatureTile signature={signature} style={styles.tile} />
            </Touchable>
          ))}
          <Button
            label="New signature"
            icon={Plus}
            variant="secondary"
            isCompact
            onPress={() => setIsPadOpen(true)}
          />
        </ScrollView>
        {selected && (
          <IconButton
            icon={Trash}
            label="Remove signature"
            tone="danger"
            onPress={() => editor.commit((edits) => withoutOverlay(edits, selected))}
          />
        )}
      </View>
      {isPadOpen && <SignatureSheet onSaved={place} onClose={() => setIsPadOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  choices: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  tile: { width: 112, height: 56 },
});
