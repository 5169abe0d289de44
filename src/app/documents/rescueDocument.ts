import { withTemporaries } from '../../imaging/disposal';
import { NO_EDITS } from '../../imaging/edits';
import { decodeImage, sizeOfImage } from '../../imaging/images';
import { inspectPdf } from '../../pdf/inspectPdf';
import type { Services } from '../core/services';
import type { AppThunk } from '../core/store';
import { parseStored } from '../core/storedRecord';
import type { DocumentCard } from './cards';
import { folderOf, removeExports } from './documentFiles';
import { renderImagePage } from './imagePages';
import { selectCard } from './librarySlice';
import { documentLoaded } from './openDocumentsSlice';
import { pdfRecords, workingUriOf } from './pdfPages';
import type { Document } from './records';
import { readParts } from './storage/head';
import { addressesOf, headKey } from './storage/keys';
import { partKeysOfDocument } from './storage/leftovers';
import { joinParts } from './storage/readDocument';
import { writeDocument } from './storage/writeDocument';

type Contents = Pick<Document, 'pages' | 'pdfs'>;

/** Makes a damaged document whole again, from those of its records that can be read and from its files. */
export function rescueDocument(id: string): AppThunk<Promise<void>> {
  return (dispatch, getState, services) =>
    services.writeQueue(async () => {
      const card = selectCard(getState(), id);
      if (!card) return;

      const readable = await readUndamagedParts(services, card);
      const hasLostPages = readable.pages.length === 0;
      const pdfs = await findPdfs(services, id);
      const rescued = {
        ...readable,
        updatedAt: services.system.now().toISOString(),
        pages: hasLostPages ? [...pdfs.pages, ...(await findPhotos(services, id))] : readable.pages,
        pdfs: readable.pdfs.length === 0 ? pdfs.pdfs : readable.pdfs,
      };
      await removeExports(services.files, id);
      // Parts without any head would pass for a deletion, if the app were killed before the head is written.
      await services.storage.setItem(headKey(id), 'rescuing');
      await writeDocument(services.storage, null, rescued);
      dispatch(documentLoaded(rescued));
    });
}

/** Goes by the keys, since the head may be what is damaged. */
async function readUndamagedParts(services: Services, card: DocumentCard): Promise<Document> {
  const addresses = addressesOf(await partKeysOfDocument(services, card.id));
  const jsonOfPart = await readParts(services.storage, card.id, addresses);
  return joinParts(card, (name, schema) => {
    try {
      return parseStored(jsonOfPart.get(name) ?? null, schema);
    } catch {
      return undefined;
    }
  });
}

async function findPhotos(services: Services, id: string): Promise<Document['pages']> {
  const { files, skia, system } = services;
  const pages: Document['pages'] = [];
  for (const sourceUri of await filesEndingIn(services, id, '.source.jpg')) {
    const bytes = await files.read(files.libraryUri(sourceUri));
    const sourceSize = withTemporaries((temporary) => sizeOfImage(temporary(decodeImage(skia, bytes))));
    pages.push(await renderImagePage(services, { id: system.newId(), sourceUri, sourceSize }, NO_EDITS));
  }
  return pages;
}

async function findPdfs(services: Services, id: string): Promise<Contents> {
  const { files, system } = services;
  const found: Contents[] = [];
  for (const originalUri of await filesEndingIn(services, id, '.original.pdf')) {
    const hasCopy = (await files.sizeOf(files.libraryUri(workingUriOf(originalUri)))) !== null;
    const workingUri = hasCopy ? workingUriOf(originalUri) : originalUri;
    const { pageSizes } = await inspectPdf(await files.read(files.libraryUri(workingUri)));
    found.push(pdfRecords(system, { name: 'Recovered.pdf', originalUri, workingUri }, pageSizes));
  }
  return { pages: found.flatMap(({ pages }) => pages), pdfs: found.flatMap(({ pdfs }) => pdfs) };
}

/** Oldest first. */
async function filesEndingIn({ files }: Services, id: string, ending: string): Promise<string[]> {
  const names = await files.list(files.libraryUri(folderOf(id)));
  return names
    .filter((name) => name.endsWith(ending))
    .sort()
    .map((name) => `${folderOf(id)}/${name}`);
}
