import { buildServer } from './buildServer';
import { readConfig } from './config';
import { loadEnvFile } from './envFile';

async function main(): Promise<void> {
  loadEnvFile();
  const config = readConfig(process.env);
  const server = await buildServer(config, { log: process.stdout, ocr: { startsWarm: true } });

  function drain(): void {
    server.log.info('Stopping once the running requests are answered');
    void server.close();
  }
  process.on('SIGTERM', drain);
  // Only once, so that a second Ctrl-C stops at once.
  process.once('SIGINT', drain);

  await server.listen({ host: config.host, port: config.port });
  if (!config.model) server.log.warn('No model is set, so only /ocr works');
}

main().catch((error: unknown) => {
  console.error(`The server could not start.\n${error instanceof Error ? error.message : error}`);
  process.exit(1);
});
