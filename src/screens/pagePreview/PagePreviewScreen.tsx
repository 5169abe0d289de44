import type { ReactElement } from 'react';

import DocumentGate from '../../components/documents/DocumentGate';
import type { RouteProps } from '../../navigation/routes';
import PagePreview from './components/PagePreview';

export default function PagePreviewScreen({ route }: RouteProps<'PagePreview'>): ReactElement {
  return (
    <DocumentGate documentId={route.params.documentId}>
      {(document) => <PagePreview document={document} firstPageId={route.params.pageId} />}
    </DocumentGate>
  );
}
