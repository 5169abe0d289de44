import { ignoreFailure } from '../../lib/errors';
import { withDeadline } from '../../lib/withDeadline';
import { discardBackup } from '../backup/discardBackup';
import { cardsRebuilt } from '../documents/librarySlice';
import { tidyLibrary } from '../documents/storage/leftovers';
import { readLibrary } from '../documents/storage/readLibrary';
import { restoreJobs } from '../jobs/restoreJobs';
import { loadScan } from '../scan/loadScan';
import { removeScanFolder } from '../scan/storedScan';
import { loadSignatures } from '../signatures/loadSignatures';
import { HANDOVER_FOLDERS } from './cacheFolders';
import { connectionChanged } from './connectionSlice';
import { createPersistedStore, type PersistedStore } from './persistedStore';
import type { Services } from './services';
import type { AppStore, AppThunk } from './store';
import { READ_DEADLINE } from './storedRecord';

/** Launches the app's state. When a read fails or hangs, it rejects without having written anything. */
export async function openStore(services: Services): Promise<AppStore> {
  const reading = Promise.all([restoreStore(services), readLibrary(services)]);
  const [{ store, allowWrites }, library] = await withDeadline(reading, READ_DEADLINE);

  allowWrites();
  store.dispatch(
    cardsRebuilt({ cards: library.heads.map(({ card }) => card), damagedIds: library.damagedIds }),
  );
  store.dispatch((_dispatch, _getState, { writeQueue }) => {
    writeQueue(() => tidyLibrary(services, library)).catch(ignoreFailure);
  });
  store.dispatch(discardBackup()).catch(ignoreFailure);
  await store.dispatch(removeAbandonedFiles());

  services.system.watchConnection((isOnline) => store.dispatch(connectionChanged(isOnline)));
  return store;
}

/** Work that was cut short leaves copies of pages, which would outlive their document. */
function removeAbandonedFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { files }) => {
    if (!getState().scan) await removeScanFolder(files);
    for (const name of HANDOVER_FOLDERS) await files.remove(files.cacheUri(name)).catch(ignoreFailure);
  };
}

async function restoreStore(services: Services): Promise<PersistedStore> {
  const persisted = await createPersistedStore(services);
  const { dispatch } = persisted.store;
  await Promise.all([dispatch(loadScan()), dispatch(loadSignatures()), dispatch(restoreJobs())]);
  return persisted;
}
