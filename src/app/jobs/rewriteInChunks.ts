import { MAX_REQUEST_CHARACTERS, type TextReply } from '@dogear/contract';

import { chunkText } from '../../lib/chunkText';
import type { JobRun } from './jobRun';

type Rewrite = (chunk: string) => Promise<TextReply>;

/** The model has to write out as much as it is sent, within a request's 60 seconds. */
const CHUNK_CHARACTERS = MAX_REQUEST_CHARACTERS / 2;

/** Improves or translates a text of any length, with each chunk as a step. */
export async function rewriteInChunks(
  { runSteps }: Pick<JobRun, 'runSteps'>,
  text: string,
  rewrite: Rewrite,
): Promise<string> {
  const rewritten = await runSteps(chunkText(text, CHUNK_CHARACTERS), async (chunk) => {
    if (chunk.trim() === '') return chunk;
    // A model drops the break at the end of a chunk, which would run two paragraphs together.
    const closingBreak = chunk.slice(chunk.trimEnd().length);
    const reply = await rewrite(chunk.trim());
    return reply.text.trim() + closingBreak;
  });
  return rewritten.join('');
}
