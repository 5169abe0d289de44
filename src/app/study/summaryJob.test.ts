import { sampleSummary } from '../../../dev/ai/sampleAnswers';
import { longPages, startStudying } from '../../../test/helpers/studying';
import { AiFailure } from '../../api/aiFailure';
import { readFullText } from '../text/fullText';
import { summaryJob } from './summaryJob';

async function studyOf(texts?: string[]) {
  const study = await startStudying(texts);
  return {
    ...study,
    summarise: () => study.store.dispatch(summaryJob.start(study.documentId, { length: 'short' })),
    sentTexts: () => study.phone.ai.requests.summary.map(({ text }) => text),
  };
}

test('49 characters are too few, and are never sent', async () => {
  const { summarise, jobError, sentTexts } = await studyOf(['a'.repeat(49)]);

  await summarise();

  expect(jobError('summary')).toBe('This needs at least 50 characters. Extract text first.');
  expect(sentTexts()).toEqual([]);
});

test('50 characters are enough', async () => {
  const { summarise, saved } = await studyOf(['a'.repeat(50)]);

  await summarise();

  expect((await saved()).summary).toMatchObject({ length: 'short' });
});

test('a failed regeneration keeps the earlier summary', async () => {
  const { phone, summarise, saved } = await studyOf();
  await summarise();
  const { summary } = await saved();

  phone.ai.refuseNext('No quota left.');
  await summarise();

  expect((await saved()).summary).toEqual(summary);
});

test('a summary of text that was edited meanwhile arrives outdated', async () => {
  const { phone, store, documentId, summarise, saved, rewriteFirstPage } = await studyOf();
  const { hash: hashBefore } = await store.dispatch(readFullText(documentId));
  phone.ai.answers.summary = (request) => {
    void rewriteFirstPage('Something else entirely.');
    return sampleSummary(request);
  };

  await summarise();

  expect((await saved()).summary?.sourceHash).toBe(hashBefore);
  expect((await store.dispatch(readFullText(documentId))).hash).not.toBe(hashBefore);
});

describe('a long text', () => {
  const BOOK = longPages(200).join('\n\n');

  test('every part of 200 pages is sent, in no request over the limit', async () => {
    const { summarise, sentTexts } = await studyOf([BOOK]);

    await summarise();

    expect(sentTexts().join('').startsWith(BOOK)).toBe(true);
    expect(Math.max(...sentTexts().map((text) => text.length))).toBeLessThanOrEqual(12_000);
  });

  test('summaries merge, in as many rounds as they need, into one that covers every part', async () => {
    const { phone, summarise, saved } = await studyOf([BOOK]);
    phone.ai.answers.summary = ({ text }) => ({
      summary: 'A wordy paragraph. '.repeat(100),
      keyPoints: [...new Set(text.match(/Chapter \d+/g))],
    });

    await summarise();

    expect((await saved()).summary?.keyPoints).toHaveLength(200);
  });

  test('Retry sends only the part that failed, then the merge', async () => {
    const { phone, store, documentId, summarise, sentTexts } = await studyOf([longPages(12).join('\n\n')]);
    phone.ai.failNext(new AiFailure('unavailable', 'Down.'));
    await summarise();
    const [failed] = phone.ai.requests.summary.splice(0);

    await store.dispatch(summaryJob.retry(documentId));

    expect(sentTexts()).toEqual([failed.text, expect.stringContaining('•')]);
  });

  test('a model that does not shorten the text is given up on', async () => {
    const { phone, summarise, jobError } = await studyOf([longPages(12).join('\n\n')]);
    phone.ai.answers.summary = ({ text }) => ({ summary: text, keyPoints: [] });

    await summarise();

    expect(jobError('summary')).toBe('The AI service couldn’t shorten this text.');
  });
});
