import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { Reducer, Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import pLimit, { type LimitFunction } from 'p-limit';

import { librarySlice } from '../documents/librarySlice';
import { openDocumentsSlice } from '../documents/openDocumentsSlice';
import { jobsSlice } from '../jobs/jobsSlice';
import { scanSlice } from '../scan/scanSlice';
import { settingsSlice } from '../settings/settingsSlice';
import { signaturesSlice } from '../signatures/signaturesSlice';
import { connectionSlice } from './connectionSlice';
import type { Services } from './services';

export const rootReducer = combineSlices(
  connectionSlice,
  jobsSlice,
  librarySlice,
  openDocumentsSlice,
  scanSlice,
  settingsSlice,
  signaturesSlice,
);

/** A thunk's third argument. */
export type ThunkContext = Services & {
  /** Records change one task at a time, so that none starts from stale data. A task cannot wait for another. */
  writeQueue: LimitFunction;
  /** Shots become pages one at a time, since a decoded photo takes 50 MB. */
  shotQueue: LimitFunction;
  /** The documents that have been cleared of stray files since launch. */
  sweptDocumentIds: Set<string>;
};

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export function createStore(services: Services, reducer: Reducer<RootState>): AppStore {
  const context: ThunkContext = {
    ...services,
    writeQueue: pLimit(1),
    shotQueue: pLimit(1),
    sweptDocumentIds: new Set(),
  };
  return configureStore({
    reducer,
    // The two checks walk the whole state on every action, which an open 200-page document makes too slow.
    middleware: (getDefaults) =>
      getDefaults({ thunk: { extraArgument: context }, immutableCheck: false, serializableCheck: false }),
  });
}
