import type { SkImage } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { useServices } from '../../../app/core/services';
import { withGeometry } from '../../../imaging/changeGeometry';
import { NO_EDITS, type PageEdits, type PageGeometry } from '../../../imaging/edits';
import { needsLighting } from '../../../imaging/filters/drawFiltered';
import { measureLighting, type Lighting } from '../../../imaging/filters/lighting';
import { cutOutForPreview } from '../../../imaging/preview';
import { WHOLE_RECT } from '../../../lib/geometry';
import { wholePhoto } from '../logic/paperCorners';
import { useDisposal } from './useDisposal';
import type { Editor } from './useEditor';

/** The page as the chosen tool shows it, ready to be drawn with any filter. */
export type Preview = { edits: PageEdits; photo: SkImage; lighting: Lighting | null };

export function usePreview(editor: Editor, source: SkImage): Preview {
  const { skia } = useServices();
  const edits = editsToShow(editor);
  const photo = useCutOut(source, edits);

  const isLit = editor.tool === 'filters' || needsLighting(edits.filter);
  const lighting = useMemo(() => (isLit ? measureLighting(skia, photo) : null), [skia, photo, isLit]);
  useDisposal(lighting);

  return { edits, photo, lighting };
}

/** Cut out again only when the geometry changes. */
function useCutOut(source: SkImage, { corners, rotation, crop }: PageGeometry): SkImage {
  const { skia } = useServices();
  const photo = useMemo(
    () => cutOutForPreview(skia, source, { corners, rotation, crop }),
    [skia, source, corners, rotation, crop],
  );
  useDisposal(photo);
  return photo;
}

/** A tool that cuts something away shows the page with that part still there. */
function editsToShow({ tool, edits, measures }: Editor): PageEdits {
  if (tool === 'straighten') return { ...NO_EDITS, ...wholePhoto(edits.rotation) };
  return tool === 'crop' ? withGeometry(edits, { ...edits, crop: WHOLE_RECT }, measures) : edits;
}
