import { LOW_OCR_CONFIDENCE } from '@dogear/contract';

import { showsSamePaper } from '../../imaging/edits';
import { toRotation, type Rotation } from '../../lib/geometry';
import type { Document, Page } from '../documents/records';
import { hasOwnWork, hasWords, type PageText } from './textRecords';

/** Whether the page has been read, even if it proved blank, or has had its text typed in. */
export function isRead(text: PageText | undefined): boolean {
  return Boolean(text?.reading) || hasWords(text);
}

/** Whether the page has been cropped or straightened since it was read. */
export function isTextOutdated(page: Page, text: PageText | undefined): boolean {
  const geometry = text?.reading?.geometry;
  return page.kind === 'image' && geometry ? !showsSamePaper(geometry, page.edits) : false;
}

/** The pages that "Extract text" reads. It never replaces the user's work; Re-extract does, after asking. */
export function unreadPages({ pages, texts }: Document): Page[] {
  return pages.filter((page) => {
    const text = texts[page.id];
    return !isRead(text) || (isTextOutdated(page, text) && !hasOwnWork(text));
  });
}

/** Whether the reading is not to be trusted, and the user has not corrected it. */
export function isDoubtful(text: PageText | undefined): boolean {
  return text?.reading ? text.reading.confidence < LOW_OCR_CONFIDENCE && !text.isEdited : false;
}

/** The clockwise turn still needed by a photo that was found sideways or upside down. */
export function turnToUpright(page: Page, text: PageText | undefined): Rotation {
  const reading = text?.reading;
  if (page.kind === 'pdf' || !reading?.geometry || reading.turn === 0) return 0;
  return toRotation(reading.geometry.rotation + reading.turn - page.edits.rotation);
}
