import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../../app/documents/records';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import PageThumbnail from '../../../components/documents/PageThumbnail';
import { countOf } from '../../../lib/amounts';
import { spacing } from '../../../styles/theme';
import SearchableTextRow from './SearchableTextRow';

type PdfContentsProps = { document: Document };

const THUMBNAIL_COUNT = 3;
const THUMBNAIL_BOUNDS = { width: 40, height: 52 };

export default function PdfContents({ document }: PdfContentsProps): ReactElement {
  const { pages } = document;

  return (
    <RowGroup title="In this PDF">
      <Row label={countOf(pages.length, 'page')} icon={Files}>
        <View style={styles.thumbnails}>
          {pages.slice(0, THUMBNAIL_COUNT).map((page) => (
            <PageThumbnail key={page.id} page={page} bounds={THUMBNAIL_BOUNDS} />
          ))}
        </View>
      </Row>
      {pages.some((page) => page.kind === 'image') && <SearchableTextRow document={document} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: spacing.xs },
});
