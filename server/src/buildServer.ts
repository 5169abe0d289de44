import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import type { FastifyInstance } from 'fastify';

import type { Config } from './config';
import { privateLogger } from './logging';
import type { LogStream } from './logging';
import { connectModels } from './model/connectModels';
import { transcribe } from './model/transcribe';
import { ocrRoutes } from './ocr/ocrRoutes';
import type { OcrOptions } from './ocr/ocrRoutes';
import { limitEachAddress, proxyTrust } from './rateLimits';
import { Refusal } from './refusal';
import { replyWithReason } from './replyWithReason';
import { studyRoutes } from './study/studyRoutes';

/** Room for the longest text with every character escaped. /ocr sets a limit of its own. */
const MAX_BODY_BYTES = 128 * 1024;
const MAX_UPLOAD_MS = 120_000;

type ServerOptions = { log?: LogStream; now?: () => Date; ocr?: Omit<OcrOptions, 'transcribe'> };

export async function buildServer(
  config: Config,
  { log, now = () => new Date(), ocr }: ServerOptions = {},
): Promise<FastifyInstance> {
  const server = Fastify({
    logger: log && privateLogger(log),
    trustProxy: proxyTrust(config.trustedProxies),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MAX_UPLOAD_MS,
    frameworkErrors: replyWithReason,
    return503OnClosing: false,
  });
  server.setErrorHandler(replyWithReason);
  server.setNotFoundHandler(() => {
    throw new Refusal(404, 'The server does not offer that.');
  });
  hangUpWhileDraining(server);
  await server.register(rateLimit, { global: false });

  const { model, vision } = connectModels(config, now);
  server.get('/health', { logLevel: 'warn' }, () => ({ model: model !== null }));
  server.register(async (scope) => {
    limitEachAddress(scope, config.ocrRequestsPerMinute);
    await scope.register(ocrRoutes, {
      ...ocr,
      transcribe: vision ? (jpeg, signal) => transcribe(vision, jpeg, signal) : undefined,
    });
  });
  server.register(async (scope) => {
    limitEachAddress(scope, config.modelRequestsPerMinute);
    await scope.register(studyRoutes, { model });
  });
  return server;
}

/** `close()` waits for every connection, and a client would keep its own open after the last reply. */
function hangUpWhileDraining(server: FastifyInstance): void {
  let isDraining = false;
  server.addHook('preClose', async () => {
    isDraining = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isDraining) reply.header('connection', 'close');
  });
}
