import { longPages, startStudying } from '../../../test/helpers/studying';
import { summaryJob } from './summaryJob';
import { isOfOlderSummary, translationJob } from './translations';

async function studyOf(texts?: string[]) {
  const study = await startStudying(texts);
  const { store, documentId } = study;
  return {
    ...study,
    summarise: () => store.dispatch(summaryJob.start(documentId, { length: 'short' })),
    translate: (language: string, sourceKind: 'text' | 'summary' = 'text') =>
      store.dispatch(translationJob.start(documentId, { language, sourceKind })),
    savedLanguages: async () => (await study.saved()).translations.map(({ language }) => language),
  };
}

test('"french", "French" and "fr" are one language', async () => {
  const { translate, savedLanguages } = await studyOf();

  for (const language of ['french', 'French', 'fr']) await translate(language);

  expect(await savedLanguages()).toEqual(['fr']);
});

test('a language that we do not know is saved once, under its typed name', async () => {
  const { translate, savedLanguages } = await studyOf();

  for (const language of ['old norse', ' Old  Norse ']) await translate(language);

  expect(await savedLanguages()).toEqual(['Old Norse']);
});

test('the summary is translated with its key points', async () => {
  const { phone, summarise, translate } = await studyOf();
  phone.ai.answers.summary = () => ({ summary: 'Plants make sugar.', keyPoints: ['Light', 'Water'] });
  await summarise();

  await translate('fr', 'summary');

  expect(phone.ai.requests.translate).toEqual([
    { text: 'Plants make sugar.\n\n• Light\n• Water', language: 'fr' },
  ]);
});

test('a new summary outdates the translation of the old one', async () => {
  const { summarise, translate, saved } = await studyOf();
  await summarise();
  await translate('fr', 'summary');

  await summarise();

  const { translations, summary } = await saved();
  expect(isOfOlderSummary(translations[0], summary)).toBe(true);
});

test('200 pages are translated whole and in order, in no request over the limit', async () => {
  const book = longPages(200).join('\n\n');
  const { phone, translate, saved } = await studyOf([book]);
  phone.ai.answers.translate = ({ text }) => ({ text: text.toUpperCase() });

  await translate('fr');

  expect((await saved()).translations[0].text).toBe(book.toUpperCase());
  expect(Math.max(...phone.ai.requests.translate.map(({ text }) => text.length))).toBeLessThanOrEqual(12_000);
});
