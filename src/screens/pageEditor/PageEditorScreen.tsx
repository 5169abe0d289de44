import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Document, ImagePage } from '../../app/documents/records';
import ErrorState from '../../components/common/ErrorState';
import Screen from '../../components/common/Screen';
import DocumentGate from '../../components/documents/DocumentGate';
import type { RouteProps } from '../../navigation/routes';
import { colors } from '../../styles/theme';
import Workbench from './components/Workbench';
import { useMaterials } from './hooks/useMaterials';

type PageEditorProps = { document: Document; page: ImagePage };

export default function PageEditorScreen({ route }: RouteProps<'PageEditor'>): ReactElement {
  return (
    <DocumentGate documentId={route.params.documentId}>
      {(document) => {
        const page = document.pages.find(({ id }) => id === route.params.pageId);
        return page?.kind === 'image' && <PageEditor document={document} page={page} />;
      }}
    </DocumentGate>
  );
}

function PageEditor({ document, page }: PageEditorProps): ReactElement {
  const { materials, failure, retry } = useMaterials(page.sourceUri);
  if (materials) return <Workbench document={document} page={page} materials={materials} />;

  return (
    <Screen title="Edit page" isDark={failure === null}>
      {failure === null ? (
        <ActivityIndicator
          aria-label="Opening the page"
          size="large"
          color={colors.inverse}
          style={styles.spinner}
        />
      ) : (
        <ErrorState title="Couldn’t open this page" message={failure} onRetry={retry} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
