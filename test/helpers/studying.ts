import { changeDocument } from '../../src/app/documents/changeDocument';
import { openDocument } from '../../src/app/documents/openDocument';
import { selectJob } from '../../src/app/jobs/jobsSlice';
import type { JobKind } from '../../src/app/jobs/jobsSlice';
import { questionsToAsk } from '../../src/app/study/askedQuestions';
import type { AskedQuestion } from '../../src/app/study/askedQuestions';
import { quizJob } from '../../src/app/study/quizJob';
import type { QuizOrder } from '../../src/app/study/quizJob';
import type { AppStore } from '../../src/app/core/store';
import { addDocument, pageText } from './testDocuments';
import { TestPhone } from './testPhone';

/** Two pages, of five sentences and over 400 characters in all. */
export const NOTES = [
  'Plants turn sunlight into chemical energy inside their chloroplasts, which fill the leaves. ' +
    'Chlorophyll absorbs red and blue light, and reflects the green that reaches our eyes. ' +
    'The light reactions split water and release oxygen through tiny openings in the leaf.',
  'The Calvin cycle uses carbon dioxide to build glucose, one carbon atom at each turn. ' +
    'Temperature and brightness both limit the speed of the whole process on a summer day.',
];

/** A page of about 2,400 characters, whose every sentence is found on no other page. */
export function longPage(pageNumber: number) {
  const sentence = (line: number) =>
    `Chapter ${pageNumber} teaches lesson ${line} about the migration of birds.`;
  return Array.from({ length: 40 }, (_, line) => sentence(line)).join(' ');
}

export function longPages(count: number) {
  return Array.from({ length: count }, (_, index) => longPage(index + 1));
}

export function rightAnswer(question: AskedQuestion) {
  return { question, chosenIndex: question.answerIndex };
}

export function wrongAnswer(question: AskedQuestion) {
  return { question, chosenIndex: (question.answerIndex + 1) % question.options.length };
}

/** A new phone whose library has one document with these page texts. */
export async function startStudying(texts = NOTES) {
  const phone = new TestPhone();
  const store = await phone.launch();
  return { phone, store, ...(await addNotes(store, texts)) };
}

export async function addNotes(store: AppStore, texts = NOTES, title = 'Biology') {
  const { id: documentId, pages } = await addDocument(store, { title, texts });
  const saved = () => store.dispatch(openDocument(documentId));

  function orderQuiz(order: Partial<QuizOrder> = {}) {
    const usual = {
      sourceKind: 'text',
      language: null,
      firstPageId: null,
      count: 5,
      type: 'multipleChoice',
    } as const;
    return store.dispatch(quizJob.start(documentId, { ...usual, ...order }));
  }

  return {
    documentId,
    pages,
    saved,
    orderQuiz,
    jobError: (kind: JobKind) => selectJob(store.getState(), documentId, kind)?.error,
    rewriteFirstPage: (text: string) =>
      store.dispatch(changeDocument(documentId, ({ texts }) => (texts[pages[0].id] = pageText(text)))),
    /** Makes a quiz, and gives its questions. */
    async addQuiz(order: Partial<QuizOrder> = {}) {
      await orderQuiz(order);
      const document = await saved();
      return questionsToAsk(document, document.quizzes[document.quizzes.length - 1]);
    },
  };
}
