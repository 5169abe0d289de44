import type { Files } from '../../device/files';
import type { System } from '../../device/system';
import { ignoreFailure } from '../../lib/errors';
import type { Document, Page } from './records';

export const DOCUMENTS_FOLDER = 'documents';

/** All that Dogear itself puts in the cache is under this folder. */
export const OWN_CACHE_FOLDER = 'dogear';

const KEPT_PDF_FOLDER_NAME = 'export';

export type FileRole = 'photo' | 'source' | 'page' | 'thumbnail' | 'original';

export function folderOf(documentId: string): string {
  return `${DOCUMENTS_FOLDER}/${documentId}`;
}

/** Holds the document's exported PDF. Emptied whenever its pages change. */
export function keptPdfFolderOf(documentId: string): string {
  return `${folderOf(documentId)}/${KEPT_PDF_FOLDER_NAME}`;
}

/** A folder in the cache for packs and handouts. Emptied whenever the document's pages change. */
export function cacheFolderOf(documentId: string): string {
  return `${OWN_CACHE_FOLDER}/${documentId}`;
}

/** A name that no file has had. Its role and time let pages be recovered from their files alone. */
export function newFileUri(system: System, folder: string, role: FileRole, extension: string): string {
  return `${folder}/${system.now().getTime()}-${system.newId().slice(0, 8)}.${role}.${extension}`;
}

/** Oldest first. */
export async function filesEndingIn(files: Files, folder: string, ending: string): Promise<string[]> {
  const names = await files.list(files.libraryUri(folder));
  return names
    .filter((name) => name.endsWith(ending))
    .sort()
    .map((name) => `${folder}/${name}`);
}

export function filesOfPage(page: Page): string[] {
  return page.kind === 'image' ? [page.sourceUri, page.renderedUri, page.thumbnailUri] : [page.sourceUri];
}

/** Every file that the document's records name. */
export function filesOf({ pages, pdfs }: Pick<Document, 'pages' | 'pdfs'>): Set<string> {
  return new Set([
    ...pages.flatMap(filesOfPage),
    ...pdfs.flatMap((pdf) => [pdf.originalUri, pdf.workingUri]),
  ]);
}

/** A file that is missing counts as empty. */
export async function totalBytes(files: Files, uris: string[]): Promise<number> {
  const sizes = await Promise.all(uris.map((uri) => files.sizeOf(files.libraryUri(uri))));
  return sizes.reduce<number>((sum, size) => sum + (size ?? 0), 0);
}

/** Never rejects: a file that stays behind goes when its document is next opened. */
export async function removeFiles(files: Files, uris: string[]): Promise<void> {
  for (const uri of uris) await files.remove(files.libraryUri(uri)).catch(ignoreFailure);
}

/** Removes those of `uris` that the saved document does not name. */
export async function removeUnusedFiles(files: Files, saved: Document | null, uris: string[]): Promise<void> {
  const used = saved ? filesOf(saved) : new Set<string>();
  await removeFiles(
    files,
    uris.filter((uri) => !used.has(uri)),
  );
}

/** Removes what a save that was cut short left in the document's folder. */
export async function sweepFolder(files: Files, saved: Document): Promise<void> {
  const folder = folderOf(saved.id);
  const names = (await files.list(files.libraryUri(folder))).filter((name) => name !== KEPT_PDF_FOLDER_NAME);
  await removeUnusedFiles(
    files,
    saved,
    names.map((name) => `${folder}/${name}`),
  );
}

export async function removeExports(files: Files, documentId: string): Promise<void> {
  await files.remove(files.libraryUri(keptPdfFolderOf(documentId)));
  await files.remove(files.cacheUri(cacheFolderOf(documentId)));
}
