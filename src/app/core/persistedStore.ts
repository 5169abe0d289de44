import type { Reducer } from '@reduxjs/toolkit';
import { createTransform, persistReducer, persistStore, type Storage } from 'redux-persist';

import type { KeyValueStorage } from '../../device/keyValueStorage';
import { explain } from '../../lib/errors';
import type { DocumentCard } from '../documents/cards';
import { settingsNotSaved, type SettingsState } from '../settings/settingsSlice';
import type { Services } from './services';
import { createStore, rootReducer, type AppStore, type RootState } from './store';
import { FORMAT_VERSION } from './storedRecord';

export type PersistedStore = {
  store: AppStore;
  /** Nothing is written until this is called. */
  allowWrites: () => void;
  /** Writes what is waiting, and nothing after it. */
  stop: () => Promise<void>;
};

const STORAGE_KEY = 'persisted';

/** Keeps the stored value small. Every card is rebuilt from its own document at launch. */
const MAX_PERSISTED_CARDS = 200;

const transforms = [
  createTransform(
    (cards: DocumentCard[]) =>
      cards.slice(0, MAX_PERSISTED_CARDS).map((card) => ({ ...card, reviewTimes: [] })),
    null,
    { whitelist: ['library'] },
  ),
  createTransform((settings: SettingsState) => ({ ...settings, saveError: null }), null, {
    whitelist: ['settings'],
  }),
];

/** A store whose settings and cards redux-persist has restored. Rejects when they cannot be read. */
export async function createPersistedStore(services: Services): Promise<PersistedStore> {
  const { storage, allowWrites } = await guardStorage(services.storage);
  const reducer = persistReducer<RootState>(
    {
      key: STORAGE_KEY,
      keyPrefix: '',
      version: FORMAT_VERSION,
      storage,
      whitelist: ['library', 'settings'],
      transforms,
      timeout: 0,
      writeFailHandler: (error) =>
        store.dispatch(settingsNotSaved(explain(error, 'Your settings couldn’t be saved.'))),
    },
    rootReducer,
  );
  const store: AppStore = createStore(services, reducer as Reducer);
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve({ store, allowWrites, stop }));
    async function stop(): Promise<void> {
      persistor.pause();
      await persistor.flush();
    }
  });
}

/** After a failed read, redux-persist would write an empty state over the saved one. So we read for it. */
async function guardStorage(real: KeyValueStorage): Promise<{ storage: Storage; allowWrites: () => void }> {
  const saved = await real.getItem(STORAGE_KEY);
  let canWrite = false;
  return {
    storage: {
      getItem: async () => saved,
      setItem: async (key: string, value: string) => canWrite && real.setItem(key, value),
      removeItem: (key: string) => real.removeItem(key),
    },
    allowWrites: () => (canWrite = true),
  };
}
