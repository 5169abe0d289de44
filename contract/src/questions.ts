import type { Question } from './study';

/** A text without its case, spacing and punctuation. Quotes are looked up in this form. */
export function lettersOf(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, '');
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
