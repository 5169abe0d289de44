import type { Services } from '../core/services';
import { DamagedDataError } from '../core/storedRecord';
import { filesOf } from '../documents/documentFiles';
import type { Document } from '../documents/records';
import { readDocument } from '../documents/storage/readDocument';
import type { DocumentHeading } from './format';

type Inspection = { document: Document; heading: DocumentHeading };

/** A document as it is on the disk. Null when its records are damaged. For tasks of the write queue. */
export async function inspectDocument({ files, storage }: Services, id: string): Promise<Inspection | null> {
  try {
    const document = await readDocument(storage, id);
    const paths = [...filesOf(document)];
    const sizes = await Promise.all(paths.map((path) => files.sizeOf(files.libraryUri(path))));
    const lostFiles = paths.filter((_path, index) => sizes[index] === null);
    const { title, updatedAt, pages } = document;
    return { document, heading: { id, title, updatedAt, pageIds: pages.map((page) => page.id), lostFiles } };
  } catch (error) {
    if (error instanceof DamagedDataError) return null;
    throw error;
  }
}
