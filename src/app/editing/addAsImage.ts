import type { FileUri } from '../../device/files';
import { pageGeometrySchema } from '../../imaging/edits';
import { isBlank } from '../../imaging/isBlank';
import { ExplainedError, ignoreFailure } from '../../lib/errors';
import { openForCutting } from '../../pdf/cutPage';
import type { Services } from '../core/services';
import type { AppThunk } from '../core/store';
import { changeDocument } from '../documents/changeDocument';
import { cacheFolderOf, filesOfPage, folderOf } from '../documents/documentFiles';
import { createImagePage } from '../documents/imagePages';
import { openDocument } from '../documents/openDocument';
import type { Document, ImagePage, PdfPage } from '../documents/records';
import { requirePageIndex } from '../documents/requirePageIndex';
import type { PageText } from '../text/textRecords';

type PictureOfPage = {
  pdfPageId: string;
  /** A file in the cache, which is used up. */
  uri: FileUri;
  /** A screenshot is flat already, and has everything exactly where the PDF page has it. */
  isScreenshot: boolean;
  shouldKeepBoth: boolean;
};

/** Writes the page alone to the cache, with its form values and notes drawn in, ready for a screenshot. */
export async function cutOutPdfPage(
  { files, system }: Services,
  documentId: string,
  page: PdfPage,
): Promise<FileUri> {
  const cutPage = await openForCutting(await files.read(files.libraryUri(page.sourceUri)));
  const uri = files.cacheUri(`${cacheFolderOf(documentId)}/${system.newId()}.pdf`);
  await files.write(uri, await cutPage(page.pdfPageNumber));
  return uri;
}

/** Puts an image page in a PDF page's place, or after it. The imported file is kept whole either way. */
export function addAsImage(documentId: string, picture: PictureOfPage): AppThunk<Promise<ImagePage>> {
  return async (dispatch, _getState, services) => {
    try {
      if (picture.isScreenshot && !picture.shouldKeepBoth) await refuseIfBlank(services, picture.uri);
      await dispatch(openDocument(documentId));
      const page = await createImagePage(services, picture.uri, folderOf(documentId), {
        shouldFindPage: !picture.isScreenshot,
      });
      await dispatch(
        changeDocument(documentId, (document) => insert(document, page, picture), {
          newFiles: filesOfPage(page),
        }),
      );
      return page;
    } finally {
      await services.files.remove(picture.uri).catch(ignoreFailure);
    }
  };
}

/** A phone can report a screenshot as taken when it has drawn nothing. */
async function refuseIfBlank({ files, skia }: Services, screenshotUri: FileUri): Promise<void> {
  if (isBlank(skia, await files.read(screenshotUri))) {
    throw new ExplainedError(
      'The screenshot came out blank. Use Camera or Gallery, or tick Keep both pages.',
    );
  }
}

function insert({ pages, texts }: Document, page: ImagePage, picture: PictureOfPage): void {
  const index = requirePageIndex(pages, picture.pdfPageId);
  if (picture.shouldKeepBoth) {
    pages.splice(index + 1, 0, page);
    return;
  }

  pages[index] = page;
  const text = texts[picture.pdfPageId];
  if (text) texts[page.id] = carryText(text, page, picture);
  delete texts[picture.pdfPageId];
}

/** The words are the same, and may have been edited. On a photo, the lines are no longer where they were. */
function carryText(text: PageText, page: ImagePage, { isScreenshot }: PictureOfPage): PageText {
  if (!text.reading) return text;
  const lines = isScreenshot ? text.reading.lines : [];
  return { ...text, reading: { ...text.reading, lines, geometry: pageGeometrySchema.parse(page.edits) } };
}
