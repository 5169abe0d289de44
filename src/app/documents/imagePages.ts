import type { FileUri } from '../../device/files';
import { NO_EDITS, type PageEdits } from '../../imaging/edits';
import { findPage } from '../../imaging/findPage/findPage';
import { renderPage } from '../../imaging/renderPage';
import { storePhoto } from '../../imaging/storePhoto';
import { ExplainedError, STORAGE_FULL_MESSAGE } from '../../lib/errors';
import type { Services } from '../core/services';
import { newFileUri, removeFiles } from './documentFiles';
import type { ImagePage } from './records';

type PageSource = Pick<ImagePage, 'id' | 'sourceUri' | 'sourceSize'>;

/**
 * Makes a page of a photo, with its files in `folder`. The photo is left where it is, and a rejection leaves
 * no file behind.
 */
export async function createImagePage(
  services: Services,
  photoUri: FileUri,
  folder: string,
  { shouldFindPage = true } = {},
): Promise<ImagePage> {
  const { files, system } = services;
  const sourceUri = newFileUri(system, folder, 'source', 'jpg');
  try {
    const sourceFile = files.libraryUri(sourceUri);
    const sourceSize = await storePhoto(services, photoUri, sourceFile);
    // On Android, expo-image-manipulator writes what fits on the disk and reports success.
    if (!isWholeJpeg(await files.read(sourceFile))) throw new ExplainedError(STORAGE_FULL_MESSAGE);
    const corners = shouldFindPage ? await findPage(services, sourceFile) : null;
    return await renderImagePage(
      services,
      { id: system.newId(), sourceUri, sourceSize },
      { ...NO_EDITS, corners },
    );
  } catch (error) {
    await removeFiles(files, [sourceUri]);
    throw error;
  }
}

/** Whether the file has the marker that ends a JPEG. */
export function isWholeJpeg(bytes: Uint8Array): boolean {
  return bytes.findLastIndex((byte, index) => byte === 0xff && bytes[index + 1] === 0xd9) !== -1;
}

/** The page with these edits, its image and thumbnail written under new names beside its source. */
export async function renderImagePage(
  services: Services,
  { id, sourceUri, sourceSize }: PageSource,
  edits: PageEdits,
  signatureUris: Record<string, FileUri> = {},
): Promise<ImagePage> {
  const { files, system } = services;
  const rendered = await renderPage(services, {
    sourceUri: files.libraryUri(sourceUri),
    edits,
    signatureUris,
  });

  const folder = sourceUri.slice(0, sourceUri.lastIndexOf('/'));
  const renderedUri = newFileUri(system, folder, 'page', rendered.image.extension);
  const thumbnailUri = newFileUri(system, folder, 'thumbnail', rendered.thumbnail.extension);
  try {
    await files.write(files.libraryUri(renderedUri), rendered.image.bytes);
    await files.write(files.libraryUri(thumbnailUri), rendered.thumbnail.bytes);
  } catch (error) {
    await removeFiles(files, [renderedUri, thumbnailUri]);
    throw error;
  }
  return { id, kind: 'image', sourceUri, sourceSize, renderedUri, thumbnailUri, edits, ...rendered.size };
}
