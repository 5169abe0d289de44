import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SERVER_FOLDER = path.join(__dirname, '../../server');

// Every setting has a value, so that none comes from the developer's .env. An empty one means its default.
const SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  MODEL_BASE_URL: '',
  MODEL_API_KEY: '',
  MODEL_NAME: '',
  MODEL_VISION_NAME: '',
  TRUST_PROXY: '',
  OCR_REQUESTS_PER_MINUTE: '',
  MODEL_REQUESTS_PER_MINUTE: '',
  MODEL_CALLS_PER_DAY: '',
};

export type RunningServer = {
  url: string;
  pid: number | undefined;
  /** Waits until the server's log holds these words. */
  printed(words: string): Promise<void>;
  /** Sends SIGTERM, and gives the exit code. */
  stop(): Promise<number | null>;
};

/** Runs the real server in a process of its own, on a free loopback port. Works under every Jest preset. */
export async function startServer(settings: Record<string, string> = {}): Promise<RunningServer> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_FOLDER,
    env: { ...process.env, ...SETTINGS, ...settings },
  });
  const closed = once(child, 'close');

  let log = '';
  child.stdout.on('data', (data) => (log += data));
  child.stderr.on('data', (data) => (log += data));

  async function printed(words: string) {
    while (!log.includes(words)) await once(child.stdout, 'data');
  }

  await Promise.race([printed('listening at'), closed]);
  const url = /listening at (http:[^"]+)/.exec(log)?.[1];
  if (!url) throw new Error(log);

  return {
    url,
    pid: child.pid,
    printed,
    async stop() {
      child.kill('SIGTERM');
      await closed;
      return child.exitCode;
    },
  };
}
