import { AiFailure } from '../../api/aiFailure';
import { sendRequest } from './sendRequest';

const busyFor = (ms) => new AiFailure('refused', 'Busy.', ms);
const request = (send) => sendRequest(send, new AbortController().signal, () => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a long Retry-After fails at once', async () => {
  const send = jest.fn().mockRejectedValue(busyFor(3_600_000));

  await expect(request(send)).rejects.toThrow('Busy.');
});

test('a service that keeps asking us to wait is given up on after a minute', async () => {
  const send = jest.fn().mockRejectedValue(busyFor(20_000));
  const reason = request(send).catch(({ message }) => message);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await reason).toBe('Busy.');
});

test('Cancel aborts the request that is under way', async () => {
  const cancelling = new AbortController();
  const send = jest.fn(() => new Promise(() => {}));
  const sending = sendRequest(send, cancelling.signal, () => {});

  cancelling.abort();

  await expect(sending).rejects.toThrow('Aborted');
  expect(send.mock.lastCall[0].aborted).toBe(true);
});
