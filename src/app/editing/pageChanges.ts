import { straightened, turned, withGeometry } from '../../imaging/changeGeometry';
import type { PageEdits, PageGeometry, PageLook } from '../../imaging/edits';
import { loadTypesetter } from '../../imaging/overlays/typesetter';
import type { Rotation } from '../../lib/geometry';
import type { Services } from '../core/services';
import type { AppThunk } from '../core/store';
import { editPage, editPages, type BatchOptions, type PageChange } from './editPages';

export function savePageEdits(documentId: string, pageId: string, edits: PageEdits): AppThunk<Promise<void>> {
  return editPage(documentId, pageId, () => edits);
}

export function applyLookToAllPages(
  documentId: string,
  { filter, brightness }: PageLook,
  options?: BatchOptions,
): AppThunk<Promise<void>> {
  return editPages(documentId, ({ edits }) => ({ ...edits, filter, brightness }), options);
}

/** Turns a page clockwise from where it stands now. */
export function turnPage(documentId: string, pageId: string, turn: Rotation): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const change = await geometryChange(services, (geometry) => turned(geometry, turn));
    await dispatch(editPage(documentId, pageId, change));
  };
}

/** Gives every straightened page its whole photo back. */
export function undoStraightening(documentId: string, options?: BatchOptions): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const change = await geometryChange(services, (geometry) => straightened(geometry, null));
    await dispatch(editPages(documentId, change, options));
  };
}

async function geometryChange(
  services: Services,
  change: (geometry: PageGeometry) => PageGeometry,
): Promise<PageChange> {
  const typesetter = await loadTypesetter(services);
  return ({ edits, sourceSize }) => withGeometry(edits, change(edits), { sourceSize, typesetter });
}
