import type { Document } from '../documents/records';
import type { Quiz, QuizQuestion } from './studyRecords';

/** A question with where it comes from, so that it can be asked while its document is closed. */
export type AskedQuestion = QuizQuestion & {
  documentId: string;
  documentTitle: string;
  quizId: string;
  sourceKind: Quiz['sourceKind'];
  /** Null when it has no page, or the page has been deleted. */
  page: NumberedPage | null;
};

export type NumberedPage = { id: string; number: number };

export function numberedPages({ pages }: Document): NumberedPage[] {
  return pages.map(({ id }, index) => ({ id, number: index + 1 }));
}

export function questionsToAsk(document: Document, quiz: Quiz): AskedQuestion[] {
  const pages = numberedPages(document);
  return quiz.questions.map((question) => ({
    ...question,
    documentId: document.id,
    documentTitle: document.title,
    quizId: quiz.id,
    sourceKind: quiz.sourceKind,
    page: pages.find(({ id }) => id === question.pageId) ?? null,
  }));
}
