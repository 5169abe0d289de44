import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/core/hooks';
import { deleteSignature, selectSignedDocuments } from '../../../app/signatures/deleteSignature';
import type { Signature } from '../../../app/signatures/signaturesSlice';
import { useAction } from '../../../components/common/hooks/useAction';
import { useConfirm } from '../../../components/common/hooks/useConfirm';
import IconButton from '../../../components/common/IconButton';
import ProgressDialog from '../../../components/common/ProgressDialog';
import SignatureTile from '../../../components/signatures/SignatureTile';
import { countOf } from '../../../lib/amounts';
import { spacing } from '../../../styles/theme';

type SignatureRowProps = { signature: Signature; number: number };

export default function SignatureRow({ signature, number }: SignatureRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const signedCount = useAppSelector((state) => selectSignedDocuments(state, signature.id).length);
  const deletion = useAction(
    () => dispatch(deleteSignature(signature)),
    'The signature couldn’t be deleted.',
  );

  async function handleDelete(): Promise<void> {
    const message =
      signedCount === 0
        ? 'It isn’t on any page. This can’t be undone.'
        : `It will also be taken off the pages of ${countOf(signedCount, 'document')}. This can’t be undone.`;
    if (await confirm({ title: 'Delete signature?', message, confirmLabel: 'Delete', isDestructive: true })) {
      await deletion.run();
    }
  }

  return (
    <View style={styles.row}>
      <SignatureTile signature={signature} style={styles.tile} />
      <IconButton
        icon={Trash}
        label={`Delete signature ${number}`}
        tone="danger"
        onPress={() => void handleDelete()}
      />
      {deletion.isBusy && <ProgressDialog title="Deleting signature" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  tile: { flex: 1, height: 88 },
});
