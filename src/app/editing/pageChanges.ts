import { straightened, turned, withGeometry } from '../../imaging/changeGeometry';
import type { PageEdits, PageGeometry, PageLook } from '../../imaging/edits';
import { loadTypesetter } from '../../imaging/overlays/typesetter';
import type { Rotation } from '../../lib/geometry';
import type { Services } from '../core/services';
import type { AppThunk } from '../core/store';
import type { Document, ImagePage } from '../documents/records';
import { turnToUpright } from '../text/pageStates';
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
    const change = await geometryChange(services, ({ edits }) => turned(edits, turn));
    await dispatch(editPage(documentId, pageId, change));
  };
}

/** Turns every page that reading found sideways or upside down. */
export function turnPagesUpright({ id, texts }: Document, options?: BatchOptions): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const change = await geometryChange(services, (page) =>
      turned(page.edits, turnToUpright(page, texts[page.id])),
    );
    await dispatch(editPages(id, change, options));
  };
}

/** Gives every straightened page its whole photo back. */
export function undoStraightening(documentId: string, options?: BatchOptions): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const change = await geometryChange(services, ({ edits }) => straightened(edits, null));
    await dispatch(editPages(documentId, change, options));
  };
}

async function geometryChange(
  services: Services,
  change: (page: ImagePage) => PageGeometry,
): Promise<PageChange> {
  const typesetter = await loadTypesetter(services);
  return (page) => withGeometry(page.edits, change(page), { sourceSize: page.sourceSize, typesetter });
}
