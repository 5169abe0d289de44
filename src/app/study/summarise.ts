import type { SummaryLength, SummaryReply } from '@dogear/contract';

import { chunkText } from '../../lib/chunkText';
import { ExplainedError } from '../../lib/errors';
import type { JobRun } from '../jobs/jobRun';

export function summaryAsText(paragraph: string, keyPoints: string[]): string {
  return [paragraph, keyPoints.map((point) => `• ${point}`).join('\n')].join('\n\n');
}

/** Summarises a text of any length: each chunk, then the chunks' summaries, until one is left. */
export async function summarise(run: JobRun, text: string, length: SummaryLength): Promise<SummaryReply> {
  const chunks = chunkText(text).filter((chunk) => chunk.trim() !== '');
  const parts = await run.runSteps(chunks, (chunk) => run.ai.summary({ text: chunk, length }));
  if (parts.length === 1) return parts[0];

  const merged = parts.map(({ summary, keyPoints }) => summaryAsText(summary, keyPoints)).join('\n\n');
  // A model that only repeats its input would keep the rounds going for ever.
  if (merged.length >= text.length) throw new ExplainedError('The AI service couldn’t shorten this text.');
  return summarise(run, merged, length);
}
