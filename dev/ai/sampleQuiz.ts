import type { Question, QuizReply, QuizRequest } from '@dogear/contract';

import { pickEvenly, sentencesOf } from './sampleAnswers';

type Wording = Pick<Question, 'prompt' | 'options' | 'answerIndex'>;
/** A sentence, the word in it that is asked for, and words of the text that do not belong there. */
type Gap = { sentence: string; answer: string; decoys: string[] };

const DECOY_COUNT = 3;
const SPARE_DECOYS = ['margin', 'chapter', 'footnote'];

let questionsMade = 0;

/** Questions that each hide one long word of one sentence. The right answers go A, B, C, D or True, False. */
export function sampleQuiz({ text, count, type }: QuizRequest): QuizReply {
  const sentences = pickEvenly(sentencesOf(text), count);
  const questions = Array.from({ length: count }, (_, index) => {
    const gap = chooseGap(sentences, index);
    questionsMade += 1;
    return {
      ...(type === 'trueFalse' ? wordAsStatement(gap, index) : wordAsChoice(gap, index)),
      id: `sample-${Date.now()}-${questionsMade}`,
      type,
      explanation: `The word that belongs in this sentence is “${gap.answer}”.`,
      quote: gap.sentence,
    };
  });
  return { questions };
}

function chooseGap(sentences: string[], index: number): Gap {
  const sentence = sentences[index % sentences.length];
  const words = wordsByLength(sentence);
  const answer = words[Math.floor(index / sentences.length) % words.length] ?? sentence;
  const others = wordsByLength(sentences.join(' ')).filter((word) => !words.includes(word));
  const decoys = new Set([...others.slice(index * DECOY_COUNT), ...others, ...SPARE_DECOYS]);
  return { sentence, answer, decoys: [...decoys].slice(0, DECOY_COUNT) };
}

function wordAsChoice({ sentence, answer, decoys }: Gap, index: number): Wording {
  const answerIndex = index % (decoys.length + 1);
  const options = [...decoys.slice(0, answerIndex), answer, ...decoys.slice(answerIndex)];
  return { prompt: sentence.replace(answer, '_____'), options, answerIndex };
}

function wordAsStatement({ sentence, answer, decoys }: Gap, index: number): Wording {
  const answerIndex = index % 2;
  const prompt = answerIndex === 0 ? sentence : sentence.replace(answer, decoys[0]);
  return { prompt, options: ['True', 'False'], answerIndex };
}

function wordsByLength(text: string): string[] {
  const words = new Set(text.match(/[\p{L}\p{M}]+/gu));
  return [...words].sort((first, second) => second.length - first.length);
}
