import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { allDataDeleted } from '../core/allDataDeleted';
import type { Document } from './records';

type OpenDocuments = {
  /** The latest used first, each exactly as it is stored. */
  documents: Document[];
  /** A document's id, once for each screen that shows it. */
  shownIds: string[];
};

/** How many documents stay in memory although no screen shows them. */
const MAX_RECENT_DOCUMENTS = 4;

const initialState: OpenDocuments = { documents: [], shownIds: [] };

export const openDocumentsSlice = createSlice({
  name: 'openDocuments',
  initialState,
  reducers: {
    /** The document has just been read from storage, or written to it. */
    documentLoaded(open, { payload: loaded }: PayloadAction<Document>) {
      open.documents = [loaded, ...open.documents.filter(({ id }) => id !== loaded.id)].filter(
        ({ id }, index) => index < MAX_RECENT_DOCUMENTS || open.shownIds.includes(id),
      );
    },
    documentDeleted(open, { payload: deletedId }: PayloadAction<string>) {
      open.documents = open.documents.filter(({ id }) => id !== deletedId);
    },
    documentShown(open, { payload: id }: PayloadAction<string>) {
      open.shownIds.push(id);
    },
    documentHidden(open, { payload: id }: PayloadAction<string>) {
      open.shownIds.splice(open.shownIds.indexOf(id), 1);
    },
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, (open) => ({ ...open, documents: [] })),
  selectors: {
    /** Undefined unless the document is open. */
    selectDocument: ({ documents }, id: string) => documents.find((document) => document.id === id),
  },
});

export const { documentDeleted, documentHidden, documentLoaded, documentShown } = openDocumentsSlice.actions;
export const { selectDocument } = openDocumentsSlice.selectors;
