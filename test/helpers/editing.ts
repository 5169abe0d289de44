import type { AppStore } from '../../src/app/core/store';
import { openDocument } from '../../src/app/documents/openDocument';
import type { ImagePage } from '../../src/app/documents/records';
import { addSignature } from '../../src/app/signatures/saveSignature';
import { plainPhoto } from './testPhotos';

export async function savedPages(store: AppStore, documentId: string) {
  return (await store.dispatch(openDocument(documentId))).pages as ImagePage[];
}

/** A solid block, so that its edges show exactly where it has been put. */
export async function addBlueSignature(store: AppStore) {
  const size = { width: 300, height: 100 };
  const { bytes } = await plainPhoto({ ...size, color: 'blue' });
  return store.dispatch(addSignature({ id: 'blue', createdAt: '2027-01-07T10:00:00.000Z', ...size }, bytes));
}
