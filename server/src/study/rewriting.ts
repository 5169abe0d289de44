import { UNREADABLE_MARK } from '@dogear/contract';
import type { ImproveRequest, TextReply, TranslateRequest } from '@dogear/contract';

import { withoutCodeFence } from '../model/answers';
import type { ChatModel } from '../model/chatModel';
import { instructionsFor } from './instructions';

const IMPROVE_INSTRUCTIONS = instructionsFor('Improve a document that was read by OCR.', [
  'Mend misread letters, split or joined words, and lines that break inside a sentence.',
  'Keep its language, wording, order, headings, lists and paragraph breaks.',
  'Add nothing and leave nothing out. Do not reword, explain or answer anything.',
  `Leave numbers, names, formulas and every ${UNREADABLE_MARK} mark as they are.`,
  'Reply with the mended text alone, without a preface or Markdown.',
]);

const TRANSLATE_INSTRUCTIONS = instructionsFor('Translate a document.', [
  'The first line of the user message only names the target language. The document follows it.',
  'Translate all of it faithfully. Add nothing and leave nothing out.',
  `Keep headings, lists, paragraph breaks, numbers, formulas and every ${UNREADABLE_MARK} mark.`,
  'Reply with the translation alone, without a preface or Markdown.',
]);

const LANGUAGE_CODE = /^[a-z]{2,3}(-[A-Z][a-z]{3})?(-[A-Z]{2})?$/;
const languageNames = new Intl.DisplayNames('en', { type: 'language' });

export async function improve(
  model: ChatModel,
  { text }: ImproveRequest,
  signal: AbortSignal,
): Promise<TextReply> {
  const answer = await model.complete({ instructions: IMPROVE_INSTRUCTIONS, content: text }, signal);
  return textReply(answer, text);
}

export async function translate(
  model: ChatModel,
  { text, language }: TranslateRequest,
  signal: AbortSignal,
): Promise<TextReply> {
  const content = `Target language: ${describeLanguage(language)}\n\n${text}`;
  const answer = await model.complete({ instructions: TRANSLATE_INSTRUCTIONS, content }, signal);
  return textReply(answer, text);
}

/** A fence around the answer is the model's habit, unless the document itself opens with one. */
function textReply(answer: string, source: string): TextReply {
  return { text: source.trimStart().startsWith('```') ? answer : withoutCodeFence(answer) };
}

/** Models follow a language's name more surely than its code. */
function describeLanguage(language: string): string {
  if (language === 'ary') return 'Moroccan Arabic (Darija), in Arabic script';
  return LANGUAGE_CODE.test(language) ? (languageNames.of(language) ?? language) : language;
}
