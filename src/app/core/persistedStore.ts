import type { Reducer } from '@reduxjs/toolkit';
import { createTransform, persistReducer, persistStore, type Storage } from 'redux-persist';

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
};

const STORAGE_KEY = 'persisted';

/** Keeps the stored value small. Every card is rebuilt from its own document at launch. */
const MAX_PERSISTED_CARDS = 100;

const keepLatestCards = createTransform(
  (cards: DocumentCard[]) =>
    cards.slice(0, MAX_PERSISTED_CARDS).map((card) => ({ ...card, reviewTimes: [] })),
  null,
  { whitelist: ['library'] },
);

const dropSaveError = createTransform((settings: SettingsState) => ({ ...settings, saveError: null }), null, {
  whitelist: ['settings'],
});

const CONFIG = {
  key: STORAGE_KEY,
  keyPrefix: '',
  version: FORMAT_VERSION,
  whitelist: ['library', 'settings'],
  transforms: [keepLatestCards, dropSaveError],
  timeout: 0,
};

/** A store whose settings and cards redux-persist has restored. Rejects when they cannot be read. */
export async function createPersistedStore(services: Services): Promise<PersistedStore> {
  // redux-persist would answer a failed read by writing an empty state over the saved one, so we read for it.
  const saved = await services.storage.getItem(STORAGE_KEY);
  let canWrite = false;

  const storage: Storage = {
    getItem: async () => saved,
    removeItem: (key: string) => services.storage.removeItem(key),
    async setItem(key: string, value: string) {
      try {
        if (canWrite) await services.storage.setItem(key, value);
      } catch (error) {
        store.dispatch(settingsNotSaved(explain(error, 'Your settings couldn’t be saved.')));
      }
    },
  };
  const reducer = persistReducer<RootState>({ ...CONFIG, storage }, rootReducer);
  const store: AppStore = createStore(services, reducer as Reducer);
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  return { store, allowWrites: () => (canWrite = true) };
}
