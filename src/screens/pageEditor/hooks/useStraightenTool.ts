import { useMemo } from 'react';

import { useServices } from '../../../app/core/services';
import { useAction, type Action } from '../../../components/common/hooks/useAction';
import { straightened } from '../../../imaging/changeGeometry';
import { findPage } from '../../../imaging/findPage/findPage';
import { ExplainedError } from '../../../lib/errors';
import type { Quad } from '../../../lib/geometry';
import { shownCorners, sourceCorners } from '../logic/paperCorners';
import type { Editor } from './useEditor';

type StraightenTool = {
  /** In fractions of the photo as it is shown. */
  corners: Quad;
  isWholePhoto: boolean;
  setCorners: (corners: Quad) => void;
  keepWholePhoto: () => void;
  findCorners: Action;
};

export function useStraightenTool({ page, edits, commitGeometry }: Editor): StraightenTool {
  const services = useServices();
  const { corners, rotation } = edits;

  const findCorners = useAction(async () => {
    const found = await findPage(services, services.files.libraryUri(page.sourceUri));
    if (!found) throw new ExplainedError('No page edges found. Drag the corners into place.');
    // A corner that the user has moved in the meantime wins.
    commitGeometry((latest) => (latest.corners === corners ? straightened(latest, found) : latest));
  });

  return {
    corners: useMemo(() => shownCorners({ corners, rotation }), [corners, rotation]),
    isWholePhoto: corners === null,
    setCorners: (shown) => commitGeometry((latest) => straightened(latest, sourceCorners(shown, rotation))),
    keepWholePhoto: () => commitGeometry((latest) => straightened(latest, null)),
    findCorners,
  };
}
