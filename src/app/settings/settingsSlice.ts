import { summaryLengthSchema } from '@dogear/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { PAPERS } from '../../lib/sheet';
import { allDataDeleted } from '../core/allDataDeleted';

export const settingsSchema = z.object({
  /** Null follows the phone's language. */
  defaultLanguage: z.string().nullable(),
  defaultSummaryLength: summaryLengthSchema,
  /** Null follows the phone's region. */
  paper: z.enum(PAPERS).nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export type SettingsState = Settings & {
  /** Why the latest write failed, if it did. */
  saveError: string | null;
};

export const DEFAULT_SETTINGS: Settings = {
  defaultLanguage: null,
  defaultSummaryLength: 'medium',
  paper: null,
};

const initialState: SettingsState = { ...DEFAULT_SETTINGS, saveError: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (settings, { payload: change }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...change,
      saveError: null,
    }),
    // Changes the draft, so that the same failure twice is no change and sets off no further write.
    settingsNotSaved(settings, { payload: reason }: PayloadAction<string>) {
      settings.saveError = reason;
    },
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => initialState),
  selectors: { selectSettings: (settings) => settings },
});

export const { settingsChanged, settingsNotSaved } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
