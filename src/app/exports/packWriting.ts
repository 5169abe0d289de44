import { languageName } from '../../lib/languageNames';
import type { PackPageText, PackWriting } from '../../pdf/study/packSections';
import type { Document } from '../documents/records';
import { isTextOutdated } from '../text/pageStates';
import { hasWords, shownText } from '../text/textRecords';
import type { PackPart } from './exportRequest';

/** The written parts of a document that are among `parts`. `textHash` is null while it is not known. */
export function packWritingOf(
  document: Document,
  parts: readonly PackPart[],
  textHash: string | null,
): PackWriting {
  const { title, summary, translations } = document;
  const quizzes = document.quizzes.filter(({ questions }) => questions.length > 0);
  const pageTexts = pageTextsOf(document);
  const hasOutdatedPage = pageTexts.some(({ text }) => text === null);

  function dated<Material extends { sourceHash: string }>(
    material: Material,
  ): Material & { isOutdated: boolean } {
    const isFromOtherText = textHash !== null && material.sourceHash !== textHash;
    return { ...material, isOutdated: isFromOtherText || hasOutdatedPage };
  }
  const named = translations.map((translation) => ({
    ...translation,
    languageName: languageName(translation.language),
  }));

  return {
    title,
    pageTexts: parts.includes('text') ? pageTexts : [],
    summary: parts.includes('summary') && summary ? dated(summary) : null,
    translations: parts.includes('translations') ? named.map(dated) : [],
    quizzes: parts.includes('quiz') ? quizzes.map(dated) : [],
  };
}

function pageTextsOf({ pages, texts }: Document): PackPageText[] {
  return pages.flatMap((page, index) => {
    const text = texts[page.id];
    if (!hasWords(text)) return [];
    return [{ pageNumber: index + 1, text: isTextOutdated(page, text) ? null : shownText(text) }];
  });
}
