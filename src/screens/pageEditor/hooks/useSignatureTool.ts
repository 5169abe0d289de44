import { useState } from 'react';

import { useAppSelector } from '../../../app/core/hooks';
import { useServices } from '../../../app/core/services';
import { selectSignatures, type Signature } from '../../../app/signatures/signaturesSlice';
import { newSignature, withOverlay } from '../logic/overlays';
import type { Editor } from './useEditor';

type SignatureTool = {
  signatures: Signature[];
  isPadOpen: boolean;
  setIsPadOpen: (isOpen: boolean) => void;
  place: (signature: Signature) => void;
};

export function useSignatureTool(editor: Editor): SignatureTool {
  const { system } = useServices();
  const signatures = useAppSelector(selectSignatures);
  // With nothing to choose from, the tool starts on the pad.
  const [isPadOpen, setIsPadOpen] = useState(signatures.length === 0);

  function place(signature: Signature): void {
    const overlay = newSignature(system.newId(), signature, editor.edits.overlays, editor.size);
    editor.commit((edits) => withOverlay(edits, overlay));
    editor.chooseTool('signature', overlay.id);
  }

  return { signatures, isPadOpen, setIsPadOpen, place };
}
