import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../app/core/services';
import type { ExportedFile } from '../../../app/exports/drafts';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import Text from '../../../components/common/Text';
import { countOf, formatBytes } from '../../../lib/amounts';
import { colors, radii, spacing } from '../../../styles/theme';

type PdfPreviewProps = { file: ExportedFile };

const MIN_PREVIEW_HEIGHT = 240;

export default function PdfPreview({
  file: { name, uri, byteCount, pageCount },
}: PdfPreviewProps): ReactElement {
  const { pdfViews } = useServices();
  const [wantedPage, setWantedPage] = useState(1);
  const [failedUri, setFailedUri] = useState<string>();
  const pageNumber = Math.min(wantedPage, pageCount);
  const hasFailed = failedUri === uri;

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text tone="muted">{`${countOf(pageCount, 'page')} · ${formatBytes(byteCount)}`}</Text>
      </View>
      <View style={styles.stage}>
        {hasFailed ? (
          <Text tone="supporting" isCentered>
            The preview couldn’t be shown. You can still share or save the PDF.
          </Text>
        ) : (
          <View style={styles.sheet}>
            <pdfViews.Viewer uri={uri} pageNumber={pageNumber} onFailure={() => setFailedUri(uri)} />
          </View>
        )}
      </View>
      {pageCount > 1 && !hasFailed && (
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label="Previous page"
            isDisabled={pageNumber === 1}
            onPress={() => setWantedPage(pageNumber - 1)}
          />
          <Text
            variant="strongLabel"
            accessibilityLiveRegion="polite"
          >{`Page ${pageNumber} of ${pageCount}`}</Text>
          <IconButton
            icon={ChevronRight}
            label="Next page"
            isDisabled={pageNumber === pageCount}
            onPress={() => setWantedPage(pageNumber + 1)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  stage: {
    flexGrow: 1,
    minHeight: MIN_PREVIEW_HEIGHT,
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  sheet: { ...StyleSheet.absoluteFill, margin: spacing.md },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
  },
});
