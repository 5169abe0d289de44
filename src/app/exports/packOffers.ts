import { countOf } from '../../lib/amounts';
import type { Document } from '../documents/records';
import { PACK_PARTS, type PackPart } from './exportRequest';
import { keptPageCount } from './originals';
import { packWritingOf } from './packWriting';

export type PartOffer = {
  /** A `stale` part may hold what the user has since removed, so it only goes in when they tick it. */
  state: 'missing' | 'stale' | 'ready';
  description: string;
};

const OUTDATED: PartOffer = { state: 'stale', description: 'Outdated: made from earlier text' };

/** What the document has for each part of a study pack. */
export function packOffersOf(document: Document, textHash: string | null): Record<PackPart, PartOffer> {
  const { pages, pdfs } = document;
  const { pageTexts, summary, translations, quizzes } = packWritingOf(document, PACK_PARTS, textHash);
  const currentTexts = pageTexts.filter(({ text }) => text !== null);
  const languages = new Set(translations.map(({ languageName }) => languageName));
  const questionCount = quizzes.flatMap(({ questions }) => questions).length;
  const hasDeletedPages = pdfs.some((pdf) => keptPageCount(document, pdf) < pdf.pageCount);

  return {
    pages: offer(pages, countOf(pages.length, 'page'), 'No pages'),
    text: offer(
      currentTexts,
      `From ${countOf(currentTexts.length, 'page')}`,
      pageTexts.length > 0 ? 'Outdated' : 'Not extracted yet',
    ),
    summary: studyOffer(summary ? [summary] : [], 'With its key points', 'No summary yet'),
    translations: studyOffer(translations, [...languages].join(', '), 'No translations yet'),
    quiz: studyOffer(quizzes, `${countOf(questionCount, 'question')}, with answers`, 'No quiz yet'),
    originals: hasDeletedPages
      ? { state: 'stale', description: 'With pages you deleted or replaced' }
      : offer(pdfs, `${countOf(pdfs.length, 'file')}, attached`, 'None imported'),
  };
}

function offer(items: unknown[], description: string, absence: string): PartOffer {
  return items.length > 0 ? { state: 'ready', description } : { state: 'missing', description: absence };
}

function studyOffer(items: { isOutdated: boolean }[], description: string, absence: string): PartOffer {
  return items.some(({ isOutdated }) => isOutdated) ? OUTDATED : offer(items, description, absence);
}
