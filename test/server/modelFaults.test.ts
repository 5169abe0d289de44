import { LESSON, SUMMARY_ANSWER } from '../helpers/modelAnswers';
import { completion, MODEL_KEY, modelError } from '../helpers/scriptedModel';
import { connectToModel, NEVER_ABORTED } from '../helpers/studyServer';

describe('a refusal', () => {
  test.each([
    ['a refusal message', completion(null, { refusal: 'I cannot help with that.' })],
    ['the finish reason content_filter', completion(SUMMARY_ANSWER, { finishReason: 'content_filter' })],
    ['a filtered prompt', modelError(400, { code: 'content_filter' })],
  ])('%s reaches the user as declined content', async (_name, reply) => {
    const { summarise } = await connectToModel(() => reply);

    await expect(summarise()).rejects.toMatchObject({
      kind: 'refused',
      message: 'The AI service declined to work on this content.',
    });
  });

  test.each([
    'I’m sorry, but I can’t assist with that.',
    "Unfortunately I'm unable to translate this document.\n\nIs there anything else?",
    'I cannot provide a translation of this text.',
    'I can’t fulfill your request.',
    'Désolé, je ne peux pas vous aider.',
    'Lo siento, no puedo ayudarte con eso.',
    'Dabei kann ich leider nicht helfen.',
    'عذرًا، لا يمكنني المساعدة في ذلك.',
    'क्षमा करें, मैं इसमें मदद नहीं कर सकता।',
  ])('%j is not taken for the translation', async (prose) => {
    const { client } = await connectToModel(() => completion(prose));

    await expect(client.translate({ text: LESSON, language: 'fr' }, NEVER_ABORTED)).rejects.toThrow(
      'The AI service declined to work on this content.',
    );
  });

  test.each([
    ['Désolé, je ne peux pas vous aider pour cela.', 'Sorry, I cannot help you with that.'],
    ['Je ne peux pas m’empêcher de rire de cette idée.', 'I can’t help laughing at that idea.'],
    ['Die Unterlagen fehlen mir diese Woche noch.', 'I cannot provide the papers this week.'],
    ['I can’t help on Saturday.', 'Je ne peux pas aider samedi.'],
    ['El sábado no te puedo echar una mano.', 'I can’t help you on Saturday.'],
  ])('the translation of %j is not taken for one', async (text, translation) => {
    const { client } = await connectToModel(() => completion(translation));

    expect(await client.translate({ text, language: 'en' }, NEVER_ABORTED)).toEqual({ text: translation });
  });

  test('a 429 for quota offers no time to wait', async () => {
    const { summarise } = await connectToModel(() => modelError(429, { code: 'insufficient_quota' }));

    await expect(summarise()).rejects.toMatchObject({
      kind: 'refused',
      message: 'The AI service has used up its quota.',
      retryAfterMs: null,
    });
  });

  test('a 429 for rate passes on the model’s Retry-After', async () => {
    const tooFast = modelError(429, { code: 'rate_limit_exceeded' }, { 'retry-after': '7' });
    const { summarise } = await connectToModel(() => tooFast);

    await expect(summarise()).rejects.toMatchObject({ kind: 'refused', retryAfterMs: 7000 });
  });

  test('a 429 for rate gets a Retry-After when the model gave none', async () => {
    const { summarise } = await connectToModel(() => modelError(429));

    await expect(summarise()).rejects.toMatchObject({ retryAfterMs: 5000 });
  });

  test('a text past the model’s context is called too long', async () => {
    const { summarise } = await connectToModel(() =>
      modelError(400, { code: 400, type: 'exceed_context_size_error' }),
    );

    await expect(summarise()).rejects.toThrow('This text is too long for the AI service.');
  });
});

describe('a failure that can be retried', () => {
  test.each([401, 403, 404])('the model’s %i is our fault, so it is a 5xx', async (status) => {
    const { summarise } = await connectToModel(() => modelError(status));

    await expect(summarise()).rejects.toMatchObject({
      kind: 'unavailable',
      message: 'The AI service is not set up correctly.',
    });
  });

  test('a gateway’s error page is a 5xx', async () => {
    const { summarise } = await connectToModel(() => ({ status: 503, body: '<html>Down</html>' }));

    await expect(summarise()).rejects.toMatchObject({ kind: 'unavailable' });
  });

  test('a model that is not running cannot be reached', async () => {
    const { summarise, model } = await connectToModel(() => completion(SUMMARY_ANSWER));
    await model.stop();

    await expect(summarise()).rejects.toThrow('The AI service could not be reached.');
  });

  test('a redirect is not followed', async () => {
    const { summarise, model } = await connectToModel(() => modelError(307, {}, { location: '/elsewhere' }));

    await expect(summarise()).rejects.toMatchObject({ kind: 'unavailable' });
    expect(model.calls).toHaveLength(1);
  });

  test.each([
    ['cut off', completion('Le phare numéro', { finishReason: 'length' })],
    ['cut off', completion('Le phare', { finishReason: 'abort' })],
    ['empty', completion(' \n')],
    ['empty', completion('<think>French, then')],
    ['unreadable', { status: 200, body: { choices: [] } }],
  ])('a translation that is %s is not passed on', async (fault, reply) => {
    const { client } = await connectToModel(() => reply);

    await expect(client.translate({ text: LESSON, language: 'fr' }, NEVER_ABORTED)).rejects.toMatchObject({
      kind: 'unavailable',
      message: `The AI service’s answer was ${fault}.`,
    });
  });

  test.each([
    ['prose in place of JSON', 'Lighthouses stand on reefs.'],
    ['no paragraph', { ...SUMMARY_ANSWER, summary: ' ' }],
    ['no key points', { ...SUMMARY_ANSWER, keyPoints: [''] }],
  ])('a summary with %s is not passed on', async (_name, answer) => {
    const { summarise } = await connectToModel(() => completion(answer));

    await expect(summarise()).rejects.toMatchObject({ kind: 'unavailable' });
  });
});

test('a closed connection cancels the model call', async () => {
  const cancel = new AbortController();
  const { summarise, model } = await connectToModel(() => {
    cancel.abort();
    return new Promise(() => {});
  });

  await expect(summarise(cancel.signal)).rejects.toThrow();

  // This model never answers, so only the server can close the call.
  await expect(model.calls[0].closed).resolves.toBeDefined();
});

describe('secrets', () => {
  const SECRETS = new RegExp(`${MODEL_KEY}|Lighthouse`);

  test.each([
    ['an error that quotes them', modelError(401, { message: `Bad key ${MODEL_KEY} for ${LESSON}` })],
    ['a refusal that quotes the text', completion(null, { refusal: `I will not read ${LESSON}` })],
    ['an answer that is not JSON', completion(`{Lighthouse}`)],
  ])('neither key nor text reaches the reply or the log after %s', async (_name, reply) => {
    const { post, log } = await connectToModel(() => reply);

    const response = await post('/summary', { text: LESSON, length: 'short' });

    expect(await response.text()).not.toMatch(SECRETS);
    expect(log.join('')).not.toMatch(SECRETS);
  });

  test.each(['/summary?text=Lighthouse', '/Lighthouse'])(
    'a broken request to %s is not quoted',
    async (route) => {
      const { post, log } = await connectToModel(() => completion(SUMMARY_ANSWER));

      const response = await post(route, '{"text": Lighthouse');

      expect(await response.text()).not.toMatch(SECRETS);
      expect(log.join('')).not.toMatch(SECRETS);
    },
  );

  test('the log still tells the operator what to check', async () => {
    const { summarise, log } = await connectToModel(() => modelError(401));

    await expect(summarise()).rejects.toThrow();

    expect(log.join('')).toMatch(/401.*MODEL_API_KEY/);
  });
});
