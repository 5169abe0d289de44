import type { FileUri } from '../../device/files';
import { NO_EDITS, type PageEdits } from '../../imaging/edits';
import { findPage } from '../../imaging/findPage/findPage';
import { renderPage } from '../../imaging/renderPage';
import { storePhoto } from '../../imaging/storePhoto';
import { findUprightTurn } from '../../imaging/upright/findUprightTurn';
import { ExplainedError, STORAGE_FULL_MESSAGE } from '../../lib/errors';
import type { Rotation } from '../../lib/geometry';
import type { Services } from '../core/services';
import { newFileUri, removeFiles } from './documentFiles';
import type { ImagePage } from './records';

type PageSource = Pick<ImagePage, 'id' | 'sourceUri' | 'sourceSize'>;
type RenderedPage = Awaited<ReturnType<typeof renderPage>>;

type NewPageOptions = {
  /** Whether to straighten the page and set it upright. */
  shouldFindPage?: boolean;
  /** A turn that the user has chosen. With one, none is looked for. */
  rotation?: Rotation | null;
};

/**
 * Makes a page of a photo, with its files in `folder`. The photo is left where it is, and a rejection leaves
 * no file behind.
 */
export async function createImagePage(
  services: Services,
  photoUri: FileUri,
  folder: string,
  { shouldFindPage = true, rotation = null }: NewPageOptions = {},
): Promise<ImagePage> {
  const { files, system } = services;
  const sourceUri = newFileUri(system, folder, 'source', 'jpg');
  try {
    const sourceFile = files.libraryUri(sourceUri);
    const sourceSize = await storePhoto(services, photoUri, sourceFile);
    // On Android, expo-image-manipulator writes what fits on the disk and reports success.
    if (!isWholeJpeg(await files.read(sourceFile))) throw new ExplainedError(STORAGE_FULL_MESSAGE);
    const corners = shouldFindPage ? await findPage(services, sourceFile) : null;
    const source = { id: system.newId(), sourceUri, sourceSize };
    const edits = { ...NO_EDITS, corners, rotation: rotation ?? 0 };
    if (shouldFindPage && rotation === null) return await renderUpright(services, source, edits);
    return await renderImagePage(services, source, edits);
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
  source: PageSource,
  edits: PageEdits,
  signatureUris: Record<string, FileUri> = {},
): Promise<ImagePage> {
  const sourceUri = services.files.libraryUri(source.sourceUri);
  const rendered = await renderPage(services, { sourceUri, edits, signatureUris });
  return writeImages(services, source, edits, rendered);
}

/** The turn is judged on the finished image, so only a page that needs one has its source decoded again. */
async function renderUpright(services: Services, source: PageSource, edits: PageEdits): Promise<ImagePage> {
  const sourceUri = services.files.libraryUri(source.sourceUri);
  const asItLies = await renderPage(services, { sourceUri, edits, signatureUris: {} });
  const rotation = findUprightTurn(services.skia, asItLies.image.bytes);
  if (rotation === 0) return writeImages(services, source, edits, asItLies);
  return renderImagePage(services, source, { ...edits, rotation });
}

async function writeImages(
  { files, system }: Services,
  { id, sourceUri, sourceSize }: PageSource,
  edits: PageEdits,
  rendered: RenderedPage,
): Promise<ImagePage> {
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
