import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';

import { useAppSelector } from '../../app/core/hooks';
import { selectShots } from '../../app/scan/scanSlice';
import { selectScannedDocumentId } from '../../app/scan/shots';
import { countOf } from '../../lib/amounts';
import { useAppNavigation } from '../../navigation/routes';
import type { SheetAction } from '../common/ActionSheet';
import { useConfirm } from '../common/hooks/useConfirm';
import type { Imports } from './useImports';

/** The three ways to get pages into a document. Null stands for a new one. */
export function usePageSources(documentId: string | null, imports: Imports): SheetAction[] {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const waitingCount = useAppSelector((state) => selectShots(state).length);
  const scannedDocumentId = useAppSelector(selectScannedDocumentId);

  async function handleScan(): Promise<void> {
    if (waitingCount === 0 || scannedDocumentId === documentId) {
      navigation.navigate('Capture', { documentId: documentId ?? undefined });
      return;
    }
    // There is one tray, and the pages in it must not end up in the wrong document.
    const shouldContinue = await confirm({
      title: 'Finish your last scan first',
      message: `The tray still holds ${countOf(waitingCount, 'page')} for another document.`,
      confirmLabel: 'Continue scan',
    });
    if (shouldContinue) navigation.navigate('Capture', { documentId: scannedDocumentId ?? undefined });
  }

  return [
    { label: 'Scan', description: 'Photograph paper pages', icon: ScanLine, onPress: handleScan },
    {
      label: 'Gallery',
      description: 'Choose photos or screenshots',
      icon: Images,
      onPress: imports.fromGallery,
    },
    { label: 'PDF', description: 'Open a file from your phone', icon: FileText, onPress: imports.fromPdf },
  ];
}
