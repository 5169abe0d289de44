import type { AppStore } from '../../src/app/core/store';
import { putDocument } from '../../src/app/documents/changeDocument';
import { folderOf } from '../../src/app/documents/documentFiles';
import { createImagePage } from '../../src/app/documents/imagePages';
import { emptyDocument, type Document } from '../../src/app/documents/records';
import type { PageText } from '../../src/app/text/textRecords';
import { NO_EDITS, pageGeometrySchema } from '../../src/imaging/edits';
import { plainPhoto, type TestFile } from './testPhotos';

type DocumentOptions = Partial<Omit<Document, 'pages' | 'texts'>> & {
  /** The extracted text of the first pages. */
  texts?: string[];
  /** The photos of the first pages. The others are plain. */
  photos?: TestFile[];
  pageCount?: number;
};

/** Stores a document of real image pages. */
export function addDocument(store: AppStore, options: DocumentOptions = {}): Promise<Document> {
  const {
    texts = [],
    photos = [],
    pageCount = Math.max(1, texts.length, photos.length),
    ...fields
  } = options;

  return store.dispatch(async (dispatch, _getState, services) => {
    const { files, system } = services;
    const document = { ...emptyDocument(system.newId(), 'Biology', system.now()), ...fields };
    for (let index = 0; index < pageCount; index++) {
      const photoUri = files.cacheUri(system.newId());
      await files.write(photoUri, (photos[index] ?? (await plainPhoto())).bytes);
      const page = await createImagePage(services, photoUri, folderOf(document.id), {
        shouldFindPage: false,
      });
      await files.remove(photoUri);

      document.pages.push(page);
      if (index < texts.length) document.texts[page.id] = pageText(texts[index]);
    }
    await dispatch(putDocument(document));
    return document;
  });
}

export function pageText(rawText: string, fields: Partial<PageText> = {}): PageText {
  const geometry = pageGeometrySchema.parse(NO_EDITS);
  return {
    rawText,
    improvedText: null,
    proposal: null,
    isEdited: false,
    revision: 1,
    error: null,
    updatedAt: '2027-01-07T10:00:00.000Z',
    reading: { geometry, language: 'en', confidence: 0.95, turn: 0, lines: [] },
    ...fields,
  };
}
