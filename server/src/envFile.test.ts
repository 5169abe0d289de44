import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { loadEnvFile } from './envFile';

const folder = mkdtempSync(path.join(tmpdir(), 'dogear-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

function environmentAfter(contents: string, environment = {}) {
  const file = path.join(folder, '.env');
  writeFileSync(file, contents);
  loadEnvFile(file, environment);
  return environment;
}

test('a file saved on Windows keeps its first setting', () => {
  expect(environmentAfter('\ufeffMODEL_CALLS_PER_DAY=10\r\n')).toEqual({ MODEL_CALLS_PER_DAY: '10' });
});

test('a setting in the environment wins over the file', () => {
  expect(environmentAfter('PORT=1', { PORT: '2' })).toEqual({ PORT: '2' });
});
