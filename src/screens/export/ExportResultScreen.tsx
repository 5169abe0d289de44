import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';

import type { Document } from '../../app/documents/records';
import type { ExportRequest } from '../../app/exports/exportRequest';
import { TooLargeError } from '../../app/exports/sizeLimit';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ErrorState from '../../components/common/ErrorState';
import Loading from '../../components/common/Loading';
import Screen from '../../components/common/Screen';
import DocumentGate from '../../components/documents/DocumentGate';
import { explain } from '../../lib/errors';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import FinishedExport from './components/FinishedExport';
import { useExport } from './hooks/useExport';

type ExportResultProps = { document: Document; request: ExportRequest };

const TITLES: Record<ExportRequest['kind'], string> = {
  pdf: 'PDF',
  pack: 'Study pack',
  handout: 'Quiz handout',
};

export default function ExportResultScreen({ route }: RouteProps<'ExportResult'>): ReactElement {
  return (
    <DocumentGate documentId={route.params.documentId}>
      {(document) => <ExportResult document={document} request={route.params.request} />}
    </DocumentGate>
  );
}

function ExportResult({ document, request }: ExportResultProps): ReactElement {
  const navigation = useAppNavigation();
  const [state, retry] = useExport(document.id, request);
  const title = TITLES[request.kind];

  if (state.status === 'done') {
    return <FinishedExport title={title} document={document} request={request} files={state.files} />;
  }
  const footer = state.status === 'building' && (
    <Button label="Cancel" variant="neutral" onPress={navigation.goBack} />
  );

  return (
    <Screen title={title} subtitle={document.title} footer={footer}>
      {state.status === 'building' ? (
        <Loading label="Making the PDF…" progress={state.progress} />
      ) : (
        <Failure error={state.error} onRetry={retry} />
      )}
    </Screen>
  );
}

function Failure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const navigation = useAppNavigation();
  if (error instanceof TooLargeError) {
    return (
      <EmptyState icon={Weight} title="Too large" message={error.message} isFailure>
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  return <ErrorState title="Couldn’t make the PDF" message={explain(error)} onRetry={onRetry} />;
}
