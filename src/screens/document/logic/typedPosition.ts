import { ExplainedError } from '../../../lib/errors';
import { foldText } from '../../../lib/foldText';

/** The index, from 0, of a page number as it was typed. Arabic and Hindi keypads type their own digits. */
export function indexOfTypedPosition(typed: string, pageCount: number): number {
  const position = Number(foldText(typed));
  if (!Number.isInteger(position) || position < 1 || position > pageCount) {
    throw new ExplainedError(`Enter a number from 1 to ${pageCount}.`);
  }
  return position - 1;
}
