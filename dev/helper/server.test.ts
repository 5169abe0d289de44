import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { buildHelper } from './server';

const PREVIEW = 'http://localhost:8081';
const NOTE = '/profiles/ada/files/library/note.txt';

const dataFolder = fs.mkdtempSync(path.join(os.tmpdir(), 'dogear-helper-'));
const helper = buildHelper({ dataFolder, previewOrigin: PREVIEW, serverUrl: '' });

function sizeOf(url: string, profileId: string) {
  return helper.inject({
    method: 'POST',
    url: `/profiles/${profileId}/calls/sizeOf`,
    headers: { origin: PREVIEW, host: 'helper' },
    body: { input: url },
  });
}

beforeAll(() =>
  helper.inject({
    method: 'PUT',
    url: NOTE,
    headers: { origin: PREVIEW, 'content-type': 'application/octet-stream' },
    body: 'hello',
  }),
);

afterAll(() => fs.rmSync(dataFolder, { recursive: true }));

test('an image in the preview can load a file', async () => {
  const response = await helper.inject({ url: NOTE, headers: { referer: `${PREVIEW}/` } });

  expect(response.body).toBe('hello');
});

test.each([{ origin: 'https://example.com' }, { referer: `${PREVIEW}0/` }, {}])(
  'a request with the headers %j is refused',
  async (headers) => {
    const response = await helper.inject({ url: NOTE, headers });

    expect(response.statusCode).toBe(403);
  },
);

test('a call reaches the profile’s own file', async () => {
  const response = await sizeOf(`http://helper${NOTE}`, 'ada');

  expect(response.json()).toEqual({ result: 5 });
});

test.each([
  `http://helper${NOTE}`,
  'http://helper/profiles/bob/files/../ada/library/note.txt',
  'http://helper/profiles/bob/files/%2e%2e/ada/library/note.txt',
])('a call cannot leave its profile through %s', async (url) => {
  const response = await sizeOf(url, 'bob');

  expect(response.json().message).toContain('Outside the profile’s folder');
});
