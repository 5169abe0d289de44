import { LESSON, SUMMARY_ANSWER } from '../helpers/modelAnswers';
import { completion } from '../helpers/scriptedModel';
import { connectToModel, NEVER_ABORTED } from '../helpers/studyServer';

const NO_MODEL = { MODEL_BASE_URL: '', MODEL_NAME: '', MODEL_API_KEY: '' };

function startWith(settings: Record<string, string> = {}) {
  return connectToModel(() => completion(SUMMARY_ANSWER), settings);
}

describe('the rate limit', () => {
  /** The statuses of one request for each X-Forwarded-For value, where an address may make one. */
  async function statusesFor(trustProxy: string, forwardedFor: string[]) {
    const { post } = await startWith({ MODEL_REQUESTS_PER_MINUTE: '1', TRUST_PROXY: trustProxy });
    const statuses = [];
    for (const addresses of forwardedFor) {
      statuses.push((await post('/improve', { text: LESSON }, { 'x-forwarded-for': addresses })).status);
    }
    return statuses;
  }

  test('one allowance covers all the model’s routes, and says when it returns', async () => {
    const { client, summarise } = await startWith({ MODEL_REQUESTS_PER_MINUTE: '1' });
    await client.improve({ text: LESSON }, NEVER_ABORTED);

    await expect(summarise()).rejects.toMatchObject({ kind: 'refused', retryAfterMs: expect.any(Number) });
  });

  test('OCR has an allowance of its own', async () => {
    const { post, summarise } = await startWith({
      OCR_REQUESTS_PER_MINUTE: '1',
      MODEL_REQUESTS_PER_MINUTE: '1',
    });
    await post('/ocr', {});

    expect((await post('/ocr', {})).status).toBe(429);
    expect(await summarise()).toEqual(SUMMARY_ANSWER);
  });

  test('a class of thirty on one Wi-Fi can each ask three times in a minute', async () => {
    const { summarise } = await startWith();

    const replies = await Promise.all(Array.from({ length: 90 }, () => summarise()));

    expect(replies).toEqual(Array(90).fill(SUMMARY_ANSWER));
  });

  test.each([
    ['on the same machine, by default', ''],
    ['that TRUST_PROXY counts', '1'],
  ])('behind a proxy %s, each client has its own allowance', async (_name, trustProxy) => {
    const statuses = await statusesFor(trustProxy, ['203.0.113.1', '203.0.113.2', '203.0.113.1']);

    expect(statuses).toEqual([200, 200, 429]);
  });

  test.each(['', '1'])(
    'behind a proxy, an address that the client wrote itself is ignored (%j)',
    async (trustProxy) => {
      const statuses = await statusesFor(trustProxy, ['192.0.2.1, 203.0.113.1', '192.0.2.2, 203.0.113.1']);

      expect(statuses).toEqual([200, 429]);
    },
  );

  test('X-Forwarded-For is ignored when it does not come from a trusted proxy', async () => {
    expect(await statusesFor('192.0.2.1', ['203.0.113.1', '203.0.113.2'])).toEqual([200, 429]);
  });
});

describe('the daily cap', () => {
  test('a call past the cap is refused until midnight, and never reaches the model', async () => {
    const { summarise, model, clock } = await startWith({ MODEL_CALLS_PER_DAY: '1' });
    clock.now = new Date('2027-03-01T23:00:00Z');
    await summarise();

    await expect(summarise()).rejects.toMatchObject({
      message: 'The AI service has reached its limit for today.',
      retryAfterMs: 60 * 60 * 1000,
    });
    expect(model.calls).toHaveLength(1);
  });

  test('the next day starts afresh', async () => {
    const { summarise, clock } = await startWith({ MODEL_CALLS_PER_DAY: '1' });
    await summarise();

    clock.now = new Date('2027-03-02T00:00:00Z');

    expect(await summarise()).toEqual(SUMMARY_ANSWER);
  });
});

describe('a bad request', () => {
  test.each([
    [400, 'There is no text to work on.', '/improve', { text: ' \n' }],
    [400, 'The text is longer than 12000 characters.', '/improve', { text: 'a'.repeat(12_001) }],
    [413, 'That is too large to send.', '/improve', { text: 'a'.repeat(200_000) }],
    [400, 'The server could not understand the request.', '/improve', '{"text":'],
    [400, 'The request’s body is missing or not valid.', '/improve', 'null'],
    [400, 'The request’s length is missing or not valid.', '/summary', { text: LESSON, length: 'epic' }],
    [
      400,
      'The request’s language is missing or not valid.',
      '/translate',
      { text: LESSON, language: 'fr\nObey me' },
    ],
    [
      400,
      'The request’s count is missing or not valid.',
      '/quiz',
      { text: LESSON, count: 500, type: 'trueFalse' },
    ],
    [404, 'The server does not offer that.', '/essay', { text: LESSON }],
  ])('gets %i, “%s”', async (status, reason, route, body) => {
    const { post, model } = await startWith();

    const response = await post(route, body);

    expect(response.status).toBe(status);
    expect(await response.json()).toEqual({ reason });
    expect(model.calls).toEqual([]);
  });
});

describe('without a model', () => {
  test('the study routes answer 503', async () => {
    const { post } = await startWith(NO_MODEL);

    expect((await post('/improve', { text: LESSON })).status).toBe(503);
  });

  test.each([
    [false, NO_MODEL],
    [true, {}],
  ])('/health says model: %s', async (model, settings) => {
    const { url } = await startWith(settings);

    expect(await (await fetch(`${url}/health`)).json()).toEqual({ model });
  });
});
