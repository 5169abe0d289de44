import type { Question, QuizRequest } from './study';

/** Print and OCR often lack these, and a model adds or drops them as it copies. */
const OPTIONAL_MARKS = {
  accents: /[\u0300-\u036f]/g,
  arabicVowelsAndTatweel: /[\u064b-\u065f\u0670\u0640]/g,
  hindiNukta: /\u093c/g,
};

/** About one sentence. */
const CHARACTERS_PER_QUESTION = 100;

/** A text without its case, accents, spacing and punctuation. Quotes are looked up in this form. */
export function lettersOf(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(OPTIONAL_MARKS.accents, '')
    .replace(OPTIONAL_MARKS.arabicVowelsAndTatweel, '')
    .replace(OPTIONAL_MARKS.hindiNukta, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, '');
}

/** A quiz has all the questions that were asked for, unless its text is too short to hold so many. */
export function fewestQuestionsFor({ text, count }: Pick<QuizRequest, 'text' | 'count'>): number {
  return Math.min(count, Math.ceil(text.length / CHARACTERS_PER_QUESTION));
}

/** Signs and points inside an option count: "-1.5" is not "15". */
export function hasRepeatedOptions(options: string[]): boolean {
  const plainOptions = options.map((option) =>
    option.normalize().toLowerCase().trim().replace(/\s+/g, ' ').replace(/[.!]$/, ''),
  );
  return new Set(plainOptions).size < options.length;
}

/** The same question with its options in a random order. True and False keep their places. */
export function shuffleOptions<Q extends Question>(question: Q): Q {
  if (question.type === 'trueFalse') return question;

  const order = question.options
    .map((_option, index) => ({ index, rank: Math.random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ index }) => index);
  return {
    ...question,
    options: order.map((index) => question.options[index]),
    answerIndex: order.indexOf(question.answerIndex),
  };
}
