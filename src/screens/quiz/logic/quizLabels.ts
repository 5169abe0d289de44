import type { QuestionType } from '@dogear/contract';

import type { Quiz } from '../../../app/study/studyRecords';
import { countOf } from '../../../lib/amounts';
import { languageName } from '../../../lib/languageNames';

export const TYPE_NAMES: Record<QuestionType, string> = {
  multipleChoice: 'Multiple choice',
  trueFalse: 'True/false',
};

export function quizTitle({ questions }: Quiz): string {
  if (questions.length === 0) return 'No questions left';
  return `${countOf(questions.length, 'question')} · ${TYPE_NAMES[questions[0].type]}`;
}

export function quizSource({ sourceKind, language, pageRange }: Quiz): string {
  if (pageRange) return `From ${describePages(pageRange)}`;
  return language === null ? `From the ${sourceKind}` : `From the ${languageName(language)} translation`;
}

export function describePages({ first, last }: NonNullable<Quiz['pageRange']>): string {
  return first === last ? `page ${first}` : `pages ${first}–${last}`;
}
