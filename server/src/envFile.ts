import { existsSync } from 'node:fs';
import path from 'node:path';

const ENV_FILE = path.join(__dirname, '../../.env');

/** Adds the settings of the repository's `.env`, if it has one. Those already in the environment win. */
export function loadEnvFile(): void {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
}
