import { useState, type ReactElement } from 'react';

import type { Document } from '../../app/documents/records';
import type { ExportRequest } from '../../app/exports/exportRequest';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import SegmentedTabs from '../../components/common/SegmentedTabs';
import Text from '../../components/common/Text';
import DocumentGate from '../../components/documents/DocumentGate';
import ExtractionStatus from '../../components/text/ExtractionStatus';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import OutdatedTextNotice from './components/OutdatedTextNotice';
import PackPartRows from './components/PackPartRows';
import PaperRow from './components/PaperRow';
import PdfContents from './components/PdfContents';
import { usePackParts } from './hooks/usePackParts';

type Mode = 'pdf' | 'pack';

const MODES: { value: Mode; label: string }[] = [
  { value: 'pdf', label: 'PDF' },
  { value: 'pack', label: 'Study pack' },
];

const WORDING: Record<Mode, { about: string; action: string }> = {
  pdf: { about: 'Every page in order, with its edits.', action: 'Create PDF' },
  pack: { about: 'One PDF, with a section for each part.', action: 'Create study pack' },
};

export default function ExportScreen({ route }: RouteProps<'Export'>): ReactElement {
  return (
    <DocumentGate documentId={route.params.documentId}>
      {(document) => <ExportChoices document={document} />}
    </DocumentGate>
  );
}

function ExportChoices({ document }: { document: Document }): ReactElement {
  const navigation = useAppNavigation();
  const [mode, setMode] = useState<Mode>('pdf');
  const parts = usePackParts(document);
  const request: ExportRequest = mode === 'pdf' ? { kind: 'pdf' } : { kind: 'pack', parts: parts.ticked };
  const contents = mode === 'pdf' ? document.pages : parts.ticked;
  // Imported pages keep their own size.
  const usesPaper = mode === 'pack' || document.pages.some((page) => page.kind === 'image');

  return (
    <Screen
      title="Export"
      subtitle={document.title}
      footer={
        <>
          <ExtractionStatus documentId={document.id} />
          <Button
            label={WORDING[mode].action}
            isDisabled={contents.length === 0}
            onPress={() => navigation.navigate('ExportResult', { documentId: document.id, request })}
          />
        </>
      }
    >
      <SegmentedTabs options={MODES} value={mode} onChange={setMode} />
      <Text tone="supporting" isCentered>
        {WORDING[mode].about}
      </Text>
      <OutdatedTextNotice document={document} />
      {mode === 'pdf' ? <PdfContents document={document} /> : <PackPartRows {...parts} />}
      {usesPaper && <PaperRow />}
    </Screen>
  );
}
