import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

const ENV_FILE = path.join(__dirname, '../../.env');

/** Adds the settings of the repository's `.env`, if it has one. Those already in the environment win. */
export function loadEnvFile(file = ENV_FILE, environment = process.env): void {
  if (!existsSync(file)) return;
  // Unlike `process.loadEnvFile`, the decoder drops a byte order mark, which would hide the first setting.
  const settings = parseEnv(new TextDecoder().decode(readFileSync(file)));
  Object.assign(environment, { ...settings, ...environment });
}
