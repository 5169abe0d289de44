import { ignoreFailure } from '../../lib/errors';
import { withDeadline } from '../../lib/withDeadline';
import { discardBackup } from '../backup/discardBackup';
import { cardsRebuilt } from '../documents/librarySlice';
import { tidyLibrary } from '../documents/storage/leftovers';
import { readLibrary } from '../documents/storage/readLibrary';
import { restoreJobs } from '../jobs/restoreJobs';
import { loadScan } from '../scan/storedScan';
import { loadSignatures } from '../signatures/loadSignatures';
import { connectionChanged } from './connectionSlice';
import { createPersistedStore, type PersistedStore } from './persistedStore';
import type { Services } from './services';
import type { AppStore } from './store';
import { READ_DEADLINE } from './storedRecord';

export type OpenedStore = { store: AppStore; close: () => Promise<void> };

/** Launches the app's state. When a read fails or hangs, it rejects without having written anything. */
export async function openStore(services: Services): Promise<OpenedStore> {
  const reading = Promise.all([restoreStore(services), readLibrary(services)]);
  const [{ store, allowWrites, stop }, library] = await withDeadline(reading, READ_DEADLINE);

  allowWrites();
  store.dispatch(
    cardsRebuilt({ cards: library.heads.map(({ card }) => card), damagedIds: library.damagedIds }),
  );
  store.dispatch((_dispatch, _getState, { writeQueue }) => {
    writeQueue(() => tidyLibrary(services, library)).catch(ignoreFailure);
  });
  store.dispatch(discardBackup()).catch(ignoreFailure);

  const stopWatching = services.system.watchConnection((isOnline) => {
    store.dispatch(connectionChanged(isOnline));
  });
  async function close(): Promise<void> {
    stopWatching();
    await stop();
  }
  return { store, close };
}

async function restoreStore(services: Services): Promise<PersistedStore> {
  const persisted = await createPersistedStore(services);
  const { dispatch } = persisted.store;
  await Promise.all([dispatch(loadScan()), dispatch(loadSignatures()), dispatch(restoreJobs())]);
  return persisted;
}
