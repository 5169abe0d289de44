import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../app/core/hooks';
import { saveSignature } from '../../app/signatures/saveSignature';
import type { Signature } from '../../app/signatures/signaturesSlice';
import { PEN_INKS } from '../../data/inks';
import type { Stroke } from '../../imaging/signatureImage';
import Button from '../common/Button';
import { useAction } from '../common/hooks/useAction';
import { useConfirm } from '../common/hooks/useConfirm';
import Sheet from '../common/Sheet';
import InkPicker from './InkPicker';
import SignaturePad from './SignaturePad';

type SignatureSheetProps = { onSaved?: (signature: Signature) => void; onClose: () => void };

const DISCARD_QUESTION = {
  title: 'Discard signature?',
  message: 'What you have drawn hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep',
  isDestructive: true,
};

/** Takes a new signature and saves it. */
export default function SignatureSheet({ onSaved, onClose }: SignatureSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [color, setColor] = useState(PEN_INKS[0].color);
  const isBlank = strokes.length === 0;

  const save = useAction(async () => {
    const signature = await dispatch(saveSignature({ strokes, color }));
    onSaved?.(signature);
    onClose();
  }, 'The signature couldn’t be saved.');

  async function handleClose(): Promise<void> {
    if (isBlank || (await confirm(DISCARD_QUESTION))) onClose();
  }

  return (
    <Sheet
      title="New signature"
      isScrollable={false}
      onClose={handleClose}
      footer={<Button label="Save signature" isDisabled={isBlank} isBusy={save.isBusy} onPress={save.run} />}
    >
      <SignaturePad
        strokes={strokes}
        color={color}
        onStroke={(stroke) => setStrokes((drawn) => [...drawn, stroke])}
      />
      <View style={styles.tools}>
        <InkPicker inks={PEN_INKS} color={color} onChange={setColor} />
        <Button
          label="Clear"
          icon={Eraser}
          variant="plain"
          isCompact
          isDisabled={isBlank}
          onPress={() => setStrokes([])}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center' },
});
