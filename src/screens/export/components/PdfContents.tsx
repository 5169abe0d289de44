import Files from 'lucide-react-native/icons/files';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../../app/documents/records';
import { textLayerOf } from '../../../app/exports/pageSources';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import PageThumbnail from '../../../components/documents/PageThumbnail';
import { countOf } from '../../../lib/amounts';
import { spacing } from '../../../styles/theme';

type PdfContentsProps = { document: Document };

const THUMBNAIL_COUNT = 3;
const THUMBNAIL_BOUNDS = { width: 40, height: 52 };

export default function PdfContents({ document: { pages, texts } }: PdfContentsProps): ReactElement {
  const scans = pages.filter((page) => page.kind === 'image');
  const searchable = scans.filter((page) => textLayerOf(page, texts[page.id])?.lines.length);

  return (
    <RowGroup title="In this PDF">
      <Row label={countOf(pages.length, 'page')} icon={Files}>
        <View style={styles.thumbnails}>
          {pages.slice(0, THUMBNAIL_COUNT).map((page) => (
            <PageThumbnail key={page.id} page={page} bounds={THUMBNAIL_BOUNDS} />
          ))}
        </View>
      </Row>
      {scans.length > 0 && (
        <Row
          label={searchable.length > 0 ? 'Searchable text' : 'Scans are not searchable yet'}
          description={
            searchable.length > 0
              ? `On ${searchable.length} of ${countOf(scans.length, 'scanned page')}`
              : 'Extract text first, to search and copy it in the PDF.'
          }
          icon={TextSearch}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: spacing.xs },
});
