import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { rotationSchema } from '../../lib/geometry';
import { allDataDeleted } from '../core/allDataDeleted';
import { imagePageSchema } from '../documents/records';

const shotSchema = z.object({
  /** Also the id of its page. */
  id: z.string(),
  /** The photo as it was taken. Its file goes once the page is ready. */
  photoUri: z.string(),
  /** The turn that the user has asked for, which the page follows a moment later. Null leaves it to the app. */
  rotation: rotationSchema.nullable(),
  /** Null until the page has been found and drawn. */
  page: imagePageSchema.nullable(),
});
export type Shot = z.infer<typeof shotSchema>;

export const scanSchema = z.object({
  /** The document that the shots are for. It may not exist yet. */
  documentId: z.string(),
  /** In the order in which they were taken. */
  shots: z.array(shotSchema),
});
export type Scan = z.infer<typeof scanSchema>;

const NO_SHOTS: Shot[] = [];

/** The scan that is under way, or that was interrupted. */
export const scanSlice = createSlice({
  name: 'scan',
  initialState: null as Scan | null,
  reducers: { scanStored: (_scan, { payload }: PayloadAction<Scan | null>) => payload },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => null),
  selectors: { selectShots: (scan) => scan?.shots ?? NO_SHOTS },
});

export const { scanStored } = scanSlice.actions;
export const { selectShots } = scanSlice.selectors;
