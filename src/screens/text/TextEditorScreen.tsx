import type { ReactElement } from 'react';

import DocumentGate from '../../components/documents/DocumentGate';
import type { RouteProps } from '../../navigation/routes';
import TextEditor from './components/TextEditor';

export default function TextEditorScreen({ route }: RouteProps<'TextEditor'>): ReactElement {
  const { documentId, pageId } = route.params;
  return (
    <DocumentGate documentId={documentId}>
      {(document) => <TextEditor document={document} pageId={pageId} />}
    </DocumentGate>
  );
}
