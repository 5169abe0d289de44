import { useCallback, type ReactElement } from 'react';

import { useServices } from '../../../app/core/services';
import type { PageLook } from '../../../imaging/edits';
import { drawFiltered } from '../../../imaging/filters/drawFiltered';
import type { Draw } from '../../../imaging/images';
import type { Size } from '../../../lib/geometry';
import type { Preview } from '../hooks/usePreview';
import Drawing from './Drawing';

/** With a `viewport`, only that much of the page shows, from its top left. */
type FilteredPageProps = { preview: Preview; size: Size; viewport?: Size; look?: PageLook };

export default function FilteredPage({
  preview,
  size,
  viewport = size,
  look = preview.edits,
}: FilteredPageProps): ReactElement {
  const { skia } = useServices();
  const { photo, lighting } = preview;
  const { width, height } = size;
  const { filter, brightness } = look;

  const draw = useCallback<Draw>(
    (canvas) =>
      drawFiltered(skia, canvas, { photo, lighting, size: { width, height } }, { filter, brightness }),
    [skia, photo, lighting, width, height, filter, brightness],
  );
  return <Drawing draw={draw} width={viewport.width} height={viewport.height} />;
}
