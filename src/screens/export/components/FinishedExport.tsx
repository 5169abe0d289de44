import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import { useServices } from '../../../app/core/services';
import type { Document, ImportedPdf } from '../../../app/documents/records';
import type { ExportedFile } from '../../../app/exports/drafts';
import type { ExportRequest } from '../../../app/exports/exportRequest';
import { shareOriginal } from '../../../app/exports/originals';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import { useAction } from '../../../components/common/hooks/useAction';
import { useToast } from '../../../components/common/hooks/useToast';
import Screen from '../../../components/common/Screen';
import SegmentedTabs from '../../../components/common/SegmentedTabs';
import OriginalRows from './OriginalRows';
import PdfPreview from './PdfPreview';

type FinishedExportProps = {
  title: string;
  document: Document;
  request: ExportRequest;
  files: ExportedFile[];
};

export default function FinishedExport({
  title,
  document,
  request,
  files,
}: FinishedExportProps): ReactElement {
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const showToast = useToast();
  const [shownUri, setShownUri] = useState<string>();
  const file = files.find(({ uri }) => uri === shownUri) ?? files[0];
  const tabs = files.map(({ uri, label }) => ({ value: uri, label }));
  // So that nobody sends the class the answers by mistake.
  const shareLabel = files.length > 1 ? `Share ${file.label.toLowerCase()}` : 'Share';
  const listsOriginals =
    request.kind === 'pack' ? request.parts.includes('originals') : request.kind === 'pdf';

  // One action for every file, because Android refuses a second share sheet.
  const share = useAction(
    (original?: ImportedPdf) =>
      original ? dispatch(shareOriginal(document.id, original)) : sharing.share(file.uri, 'pdf'),
    'The PDF couldn’t be shared.',
  );
  const save = useAction(async () => {
    if (await sharing.saveToFolder(file.uri, 'pdf')) showToast('Saved');
  }, 'The PDF couldn’t be saved there. Try another folder.');

  const handleFinished = useEffectEvent(() => {
    if (request.kind === 'pack') void share.run();
  });
  useEffect(() => handleFinished(), []);

  return (
    <Screen
      title={title}
      subtitle={document.title}
      footer={
        <ButtonRow>
          <Button label="Save" variant="secondary" icon={Download} isBusy={save.isBusy} onPress={save.run} />
          <Button label={shareLabel} icon={Share} onPress={share.run} />
        </ButtonRow>
      }
    >
      {tabs.length > 1 && <SegmentedTabs options={tabs} value={file.uri} onChange={setShownUri} />}
      <PdfPreview file={file} />
      {listsOriginals && document.pdfs.length > 0 && (
        <OriginalRows pdfs={document.pdfs} isSharing={share.isBusy} onShare={share.run} />
      )}
    </Screen>
  );
}
