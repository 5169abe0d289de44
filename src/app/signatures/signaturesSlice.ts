import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { allDataDeleted } from '../core/allDataDeleted';

export const signatureSchema = z.object({
  id: z.string(),
  /** A transparent PNG, relative to the app's folder. */
  imageUri: z.string(),
  width: z.number(),
  height: z.number(),
  createdAt: z.string(),
});
export type Signature = z.infer<typeof signatureSchema>;

/** The saved signatures, the oldest first. */
export const signaturesSlice = createSlice({
  name: 'signatures',
  initialState: [] as Signature[],
  reducers: {
    /** The signatures have just been read from storage, or written to it. */
    signaturesLoaded: (_signatures, { payload }: PayloadAction<Signature[]>) => payload,
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => []),
  selectors: { selectSignatures: (signatures) => signatures },
});

export const { signaturesLoaded } = signaturesSlice.actions;
export const { selectSignatures } = signaturesSlice.selectors;
