import pLimit from 'p-limit';

import { AiFailure } from '../../api/aiFailure';

const STEPS_AT_ONCE = 3;
const MAX_FAILURES_IN_A_ROW = 3;

/**
 * Runs a step for each item, a few at once, and gives their results in order. One bad page or chunk does not
 * hold up the others: its failure is thrown at the end. When it looks as if all will fail, no more are started.
 */
export async function runSteps<Item, Result>(
  items: readonly Item[],
  step: (item: Item) => Promise<Result>,
  signal: AbortSignal,
): Promise<Result[]> {
  const results: Result[] = [];
  const failures: unknown[] = [];
  let failuresInARow = 0;
  let hasGivenUp = false;

  await pLimit(STEPS_AT_ONCE).map(items, async (item, index) => {
    if (hasGivenUp || signal.aborted) return;
    try {
      results[index] = await step(item);
      failuresInARow = 0;
    } catch (error) {
      failures.push(error);
      failuresInARow += 1;
      hasGivenUp ||= failuresInARow >= MAX_FAILURES_IN_A_ROW || isUnreachable(error);
    }
  });

  if (signal.aborted) throw new Error('Aborted');
  if (failures.length > 0) throw failures[failures.length - 1];
  return results;
}

function isUnreachable(error: unknown): boolean {
  return error instanceof AiFailure && error.kind === 'unreachable';
}
