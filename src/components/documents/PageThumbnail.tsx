import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../app/core/services';
import type { PagePicture } from '../../app/documents/cards';
import { fitInside, type Size } from '../../lib/geometry';
import { colors, radii } from '../../styles/theme';
import StoredImage from './StoredImage';

type PageThumbnailProps = { page: PagePicture; bounds: Size };

/** A whole page in its own proportions, centred in `bounds`. */
export default function PageThumbnail({ page, bounds }: PageThumbnailProps): ReactElement {
  const { files, pdfViews } = useServices();

  return (
    <View aria-hidden style={[styles.bounds, bounds]}>
      <View style={[styles.paper, fitInside(page, bounds)]}>
        {page.kind === 'image' ? (
          <StoredImage uri={page.thumbnailUri} recyclingKey={page.id} contentFit="cover" />
        ) : (
          <pdfViews.Thumbnail
            key={page.id}
            uri={files.libraryUri(page.sourceUri)}
            pageNumber={page.pdfPageNumber}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.field,
    pointerEvents: 'none',
  },
  paper: {
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
});
