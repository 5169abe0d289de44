import type { Services } from '../core/services';
import { DamagedDataError } from '../core/storedRecord';
import { filesOf } from '../documents/documentFiles';
import type { Document } from '../documents/records';
import { readDocument } from '../documents/storage/readDocument';

/** Null for a document with damaged records or a missing file. For tasks of the write queue. */
export async function readIntactDocument({ files, storage }: Services, id: string): Promise<Document | null> {
  try {
    const document = await readDocument(storage, id);
    const sizes = await Promise.all(
      [...filesOf(document)].map((path) => files.sizeOf(files.libraryUri(path))),
    );
    return sizes.includes(null) ? null : document;
  } catch (error) {
    if (error instanceof DamagedDataError) return null;
    throw error;
  }
}
