import type { Question } from '@dogear/contract';

import { optionLetter } from '../../lib/optionLetter';
import { markup, type Markup } from '../print/markup';
import { item, paragraphs } from './blocks';

/** All that a student may see of a question. */
type AskedQuestion = Pick<Question, 'prompt' | 'options'>;

export function questionBlocks(questions: AskedQuestion[]): Markup[] {
  return questions.map(({ prompt, options }, index) => {
    const choices = options.map((option, place) => item(optionLetter(place), prompt, paragraphs(option)));
    const content = markup`<b>${paragraphs(prompt)}</b><div class="options">${choices}</div>`;
    return markup`<div class="question">${item(index + 1, prompt, content)}</div>`;
  });
}

export function answerBlocks(questions: Question[]): Markup[] {
  return questions.map(({ prompt, options, answerIndex, explanation }, index) => {
    const answer = markup`<p><b><bdi>${optionLetter(answerIndex)}</bdi> · <bdi>${options[answerIndex]}</bdi></b></p>`;
    const content = markup`${paragraphs(prompt)}${answer}<div class="quiet">${paragraphs(explanation)}</div>`;
    return markup`<div class="question">${item(index + 1, prompt, content)}</div>`;
  });
}
