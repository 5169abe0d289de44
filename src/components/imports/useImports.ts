import { useState } from 'react';

import { useAppDispatch } from '../../app/core/hooks';
import { importPdf, pickPdf } from '../../app/imports/importPdf';
import { importPhotos } from '../../app/imports/importPhotos';
import { pickPhotos, type PickedPhotos } from '../../app/imports/pickPhotos';
import { explain } from '../../lib/errors';
import { useAction } from '../common/hooks/useAction';
import { useConfirm } from '../common/hooks/useConfirm';
import type { ImportStep } from './ImportDialog';
import { reportOfImport, type Report } from './importReport';

export type Imports = {
  /** For `ImportDialog`. */
  step: ImportStep | null;
  fromGallery: () => Promise<void>;
  fromPdf: () => Promise<void>;
  fromPickedPhotos: (picked: PickedPhotos) => Promise<void>;
};

/** Resolves to the document that gained pages, or to null if none did. */
type Import = Promise<string | null>;

/** Takes the user through an import into a document. Null stands for a new one. */
export function useImports(documentId: string | null, onImported: (documentId: string) => void): Imports {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [step, setStep] = useState<ImportStep | null>(null);

  async function tell(report: Report): Promise<void> {
    setStep(null);
    await confirm({ ...report, confirmLabel: 'OK', cancelLabel: null });
  }

  async function addPhotos(picked: PickedPhotos): Import {
    if (picked.photos.length === 0) return null;
    const controller = new AbortController();
    const onProgress = (done: number, total: number): void =>
      setStep({ name: 'addingPhotos', progress: { done, total }, onCancel: () => controller.abort() });

    const result = await dispatch(importPhotos(picked, { signal: controller.signal, onProgress }));
    const report = reportOfImport(result);
    if (report) await tell(report);
    return result.addedCount > 0 ? result.documentId : null;
  }

  async function pickAndAddPhotos(): Import {
    setStep({ name: 'waiting', title: 'Getting your photos' });
    return addPhotos(await dispatch(pickPhotos(documentId)));
  }

  async function askPassword(wasWrong: boolean): Promise<string | null> {
    const password = await new Promise<string | null>((onAnswer) =>
      setStep({ name: 'askingPassword', wasWrong, onAnswer }),
    );
    setStep({ name: 'waiting', title: 'Unlocking the PDF' });
    // Decrypting holds the thread, so the dialog has to be drawn first.
    await new Promise(requestAnimationFrame);
    return password;
  }

  async function pickAndAddPdf(): Import {
    setStep({ name: 'waiting', title: 'Opening the PDF' });
    const file = await dispatch(pickPdf(documentId));
    return file && dispatch(importPdf({ documentId, file, askPassword }));
  }

  const { run } = useAction(async (failureTitle: string, startImport: () => Import) => {
    try {
      const importedId = await startImport();
      setStep(null);
      if (importedId !== null) onImported(importedId);
    } catch (error) {
      await tell({ title: failureTitle, message: explain(error) });
    }
  });

  return {
    step,
    fromGallery: () => run('Couldn’t add photos', pickAndAddPhotos),
    fromPdf: () => run('Couldn’t add the PDF', pickAndAddPdf),
    fromPickedPhotos: (picked) => run('Couldn’t add photos', () => addPhotos(picked)),
  };
}
