import { z } from 'zod';

import { TestPhone } from '../../../test/helpers/testPhone';
import { AiFailure } from '../../api/aiFailure';
import { ExplainedError } from '../../lib/errors';
import { defineJob } from './defineJob';
import { endJob } from './endJob';
import { forgetJobs } from './forgetJobs';
import { selectJob } from './jobsSlice';

const TEN_PARTS = [...'abcdefghij'];

let phone;
let store;
let saved;

const sampleJob = (kind) =>
  defineJob({
    kind,
    inputSchema: z.array(z.string()),
    work: (run, parts) => async () => {
      const replies = await run.runSteps(parts, (text) => run.ai.improve({ text }));
      saved.push(replies.map(({ text }) => text).join(''));
    },
  });
const summaryJob = sampleJob('summary');

const start = (parts = ['a']) => store.dispatch(summaryJob.start('biology', parts));
const retry = () => store.dispatch(summaryJob.retry('biology'));
const job = () => selectJob(store.getState(), 'biology', 'summary');
const cancel = () => store.dispatch(endJob(job().id, 'cancelled'));
const sent = () => phone.ai.requests.improve.map(({ text }) => text);
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(async () => {
  phone = new TestPhone();
  store = await phone.launch();
  saved = [];
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('a job runs, and then is done', async () => {
  const finished = start();
  expect(job().status).toBe('running');

  await finished;

  expect(job()).toMatchObject({ status: 'done', error: null });
});

test('a document has only one job of a kind at a time', async () => {
  await Promise.all([start(['first']), start(['second'])]);

  expect(sent()).toEqual(['first']);
});

test('jobs of other kinds and of other documents run alongside', async () => {
  await Promise.all([
    start(['a']),
    store.dispatch(sampleJob('quiz').start('biology', ['b'])),
    store.dispatch(summaryJob.start('history', ['c'])),
  ]);

  expect(sent()).toEqual(['a', 'b', 'c']);
});

test('offline, nothing is sent', async () => {
  phone.setOnline(false);

  await start();

  expect([job().error, sent()]).toEqual(['Needs connection', []]);
});

test('a running job fails when the connection is lost', async () => {
  phone.ai.hold();
  const finished = start();
  await pass(0);

  phone.setOnline(false);
  await finished;

  expect(job()).toMatchObject({ status: 'failed', error: 'The connection was lost.' });
});

test('a request times out after 60 seconds', async () => {
  phone.ai.delayMs = 61_000;
  start(TEN_PARTS);

  await pass(59_999);
  expect(job().status).toBe('running');
  await pass(1);
  expect(job()).toMatchObject({ status: 'failed', error: 'The AI service took too long to answer.' });
});

test('the time limit is for each request, not for the whole job', async () => {
  phone.ai.delayMs = 50_000;
  start(TEN_PARTS);

  await pass(200_000);

  expect(saved).toEqual(['abcdefghij']);
});

test('a refusal shows the service’s reason', async () => {
  phone.ai.refuseNext('The daily limit has been reached.');

  await start();

  expect(job()).toMatchObject({ status: 'failed', error: 'The daily limit has been reached.' });
});

test('three requests run at once', async () => {
  phone.ai.hold();
  start(TEN_PARTS);

  await pass(0);

  expect(sent()).toEqual(['a', 'b', 'c']);
});

test('progress counts the finished requests', async () => {
  phone.ai.delayMs = 1000;
  start(TEN_PARTS);

  await pass(1000);

  expect(job()).toMatchObject({ finishedSteps: 3, totalSteps: 10 });
});

test('Retry sends only what failed', async () => {
  phone.ai.failNext(new AiFailure('unavailable', 'The model is down.'));
  await start(TEN_PARTS);

  await retry();

  expect([sent(), saved]).toEqual([[...TEN_PARTS, 'a'], ['abcdefghij']]);
});

test('after a job is done, the next one asks afresh', async () => {
  await start();
  await start();

  expect(sent()).toEqual(['a', 'a']);
});

test('Retry asks afresh when the job found fault with the replies', async () => {
  const fussyJob = defineJob({
    kind: 'summary',
    inputSchema: z.string(),
    work: (run, text) => async () => {
      await run.ai.improve({ text });
      throw new ExplainedError('That is no shorter.');
    },
  });
  await store.dispatch(fussyJob.start('biology', 'a'));

  await store.dispatch(fussyJob.retry('biology'));

  expect(sent()).toEqual(['a', 'a']);
});

test('a service that fails every request is not sent all the rest', async () => {
  TEN_PARTS.forEach(() => phone.ai.refuseNext('The daily limit has been reached.'));

  await start(TEN_PARTS);

  expect(sent().length).toBeLessThanOrEqual(5);
});

test('a short Retry-After is waited out', async () => {
  phone.ai.failNext(new AiFailure('refused', 'Busy.', 5000));
  start();

  await pass(4999);
  expect(job().status).toBe('queued');
  await pass(1);
  expect(job().status).toBe('done');
});

test('after Cancel, nothing more is sent or saved', async () => {
  const release = phone.ai.hold();
  start(TEN_PARTS);
  await pass(0);

  await cancel();
  release();
  await pass(0);

  expect([job().status, sent(), saved]).toEqual(['cancelled', ['a', 'b', 'c'], []]);
});

test('a deleted document’s job is stopped and forgotten', async () => {
  const release = phone.ai.hold();
  start();
  await pass(0);

  await store.dispatch(forgetJobs('biology'));
  release();
  await pass(0);

  expect([job(), saved]).toEqual([undefined, []]);
});

describe('after a restart', () => {
  async function restart() {
    await pass(0);
    jest.useRealTimers();
    store = await phone.launch();
  }

  test('a job that was cut off shows as failed', async () => {
    phone.ai.hold();
    start();

    await restart();

    expect(job()).toMatchObject({ status: 'failed', error: 'Dogear was closed before this finished.' });
  });

  test('Retry still knows what was asked for', async () => {
    phone.ai.delayMs = 1000;
    start(['a', 'b']);
    await restart();
    phone.ai.delayMs = 0;

    await retry();

    expect(saved).toEqual(['ab']);
  });

  test('a job that had finished is gone', async () => {
    await start();

    await restart();

    expect(job()).toBeUndefined();
  });
});
