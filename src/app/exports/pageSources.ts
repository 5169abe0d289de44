import { UNREADABLE_MARK } from '@dogear/contract';

import type { Files } from '../../device/files';
import { ExplainedError } from '../../lib/errors';
import { toRotation } from '../../lib/geometry';
import type { PageSource } from '../../pdf/buildPagesPdf';
import type { TextLayer } from '../../pdf/textLayer/addTextLayer';
import type { Document, ImagePage } from '../documents/records';
import { isTextOutdated } from '../text/pageStates';
import type { PageText } from '../text/textRecords';

export function pageSourcesOf(files: Files, { pages, texts }: Document): Promise<PageSource[]> {
  const sources = pages.map(async (page, index): Promise<PageSource> => {
    const uri = files.libraryUri(page.kind === 'image' ? page.renderedUri : page.sourceUri);
    const byteCount = await files.sizeOf(uri);
    if (!byteCount) throw new ExplainedError(`The file of page ${index + 1} is missing. Add the page again.`);

    if (page.kind === 'pdf') return { kind: 'pdf', uri, pageNumber: page.pdfPageNumber };
    const { width, height } = page;
    return { kind: 'image', uri, width, height, byteCount, textLayer: textLayerOf(page, texts[page.id]) };
  });
  return Promise.all(sources);
}

/** An outdated reading has no layer: it may hold lines that have since been cropped away. */
export function textLayerOf(page: ImagePage, text: PageText | undefined): TextLayer | null {
  const reading = text?.reading;
  if (!reading?.geometry || isTextOutdated(page, text)) return null;
  return {
    lines: reading.lines.filter((line) => line.text !== UNREADABLE_MARK),
    rotation: toRotation(page.edits.rotation - reading.geometry.rotation - reading.turn),
  };
}
