import type { Question } from '@dogear/contract';

import { countOf } from '../../lib/amounts';
import { textDirection } from '../../lib/textDirection';
import { markup, type Markup } from '../print/markup';
import { heading, item, notice, paragraphs } from './blocks';
import { answerBlocks, questionBlocks } from './quizBlocks';

/** `text` is null for a page that was cropped or straightened after it was read. */
export type PackPageText = { pageNumber: number; text: string | null };
type PackSummary = { text: string; keyPoints: string[]; isOutdated: boolean };
type PackTranslation = {
  languageName: string;
  sourceKind: 'text' | 'summary';
  text: string;
  isOutdated: boolean;
};
type PackQuiz = { questions: Question[]; isOutdated: boolean };

/** The written parts of a pack. One that is empty gets no section. */
export type PackWriting = {
  title: string;
  pageTexts: PackPageText[];
  summary: PackSummary | null;
  translations: PackTranslation[];
  quizzes: PackQuiz[];
};

/** Starts on a sheet of its own, and has a bookmark and a line on the cover. */
type Section = { name: string; blocks: Markup[] };

type SectionDraft = Section & { detail: string; isOutdated?: boolean };

export function packSections({ title, pageTexts, summary, translations, quizzes }: PackWriting): Section[] {
  const drafts = [
    ...(pageTexts.length > 0 ? [textSection(pageTexts)] : []),
    ...(summary ? [summarySection(summary)] : []),
    ...translations.map(translationSection),
    ...quizzes.flatMap((quiz, index) =>
      quizSections(quiz, quizzes.length > 1 ? `Quiz ${index + 1}` : 'Quiz'),
    ),
  ];
  return drafts.map(({ name, detail, isOutdated, blocks }) => {
    const warning = isOutdated ? [notice('Outdated: the text has changed since this was made.')] : [];
    return { name, blocks: [heading(title, name, detail), ...warning, ...blocks] };
  });
}

function textSection(pageTexts: PackPageText[]): SectionDraft {
  const blocks = pageTexts.map(({ pageNumber, text }) => {
    const content =
      text === null ? notice('Left out: this page has changed since it was read.') : paragraphs(text);
    return markup`<h2>Page ${pageNumber}</h2>${content}`;
  });
  return { name: 'Text', detail: `Extracted from ${countOf(pageTexts.length, 'page')}`, blocks };
}

function summarySection({ text, keyPoints, isOutdated }: PackSummary): SectionDraft {
  const points = keyPoints.map((point, index) => item(index + 1, text, paragraphs(point)));
  const blocks = [
    markup`<div class="lead" dir="${textDirection(text)}">${paragraphs(text)}</div>`,
    markup`${points.length > 0 && markup`<h2>Key points</h2>`}${points}`,
  ];
  return { name: 'Summary', detail: 'Written by AI from the text', blocks, isOutdated };
}

function translationSection({ languageName, sourceKind, text, isOutdated }: PackTranslation): SectionDraft {
  const name = `${languageName} ${sourceKind === 'summary' ? 'summary' : 'translation'}`;
  return { name, detail: `Translated by AI from the ${sourceKind}`, blocks: paragraphs(text), isOutdated };
}

function quizSections({ questions, isOutdated }: PackQuiz, name: string): SectionDraft[] {
  const count = countOf(questions.length, 'question');
  return [
    {
      name,
      detail: `${count}. The answers follow on their own page.`,
      blocks: questionBlocks(questions),
      isOutdated,
    },
    { name: `${name} answers`, detail: count, blocks: answerBlocks(questions) },
  ];
}
