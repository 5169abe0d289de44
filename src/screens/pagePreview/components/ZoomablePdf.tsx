import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../app/core/services';
import type { PdfPage } from '../../../app/documents/records';
import Card from '../../../components/common/Card';
import ErrorState from '../../../components/common/ErrorState';
import { spacing } from '../../../styles/theme';

type ZoomablePdfProps = { page: PdfPage; isHidden: boolean; onZoomChange: (isZoomed: boolean) => void };

export default function ZoomablePdf({ page, isHidden, onZoomChange }: ZoomablePdfProps): ReactElement {
  const { files, pdfViews } = useServices();
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View collapsable={false} aria-hidden={isHidden} style={[styles.pane, isHidden && styles.hidden]}>
      {failedUri === page.sourceUri ? (
        <Card isRaised style={styles.failure}>
          <ErrorState
            title="Couldn’t show this page"
            message="The PDF is still saved with the document."
            onRetry={() => setFailedUri(null)}
          />
        </Card>
      ) : (
        <pdfViews.Viewer
          uri={files.libraryUri(page.sourceUri)}
          pageNumber={page.pdfPageNumber}
          onZoomChange={onZoomChange}
          onFailure={() => setFailedUri(page.sourceUri)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  failure: { margin: spacing.gutter },
});
