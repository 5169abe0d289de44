import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import fs from 'node:fs/promises';

import type { FontName } from '../../src/device/fontFiles';
import { nodeFontFiles } from '../node/fontFiles';
import { profileRoutes } from './profileRoutes';
import { serverRelay } from './serverRelay';

const MAX_BODY_BYTES = 1024 ** 3;

export type HelperOptions = { dataFolder: string; previewOrigin: string; serverUrl: string };

/** Lends the browser preview what a phone has: files, fonts, image decoders, PDF views and a printer. */
export function buildHelper({ dataFolder, previewOrigin, serverUrl }: HelperOptions): FastifyInstance {
  const helper = Fastify({ bodyLimit: MAX_BODY_BYTES });

  // Any site that is open in the same browser can send requests to this port.
  helper.addHook('onRequest', async (request, reply) => {
    if (!comesFrom(previewOrigin, request)) {
      return reply.code(403).send({ message: `Only ${previewOrigin} may use this helper.` });
    }
  });
  helper.register(cors, { origin: previewOrigin, methods: '*', exposedHeaders: 'Retry-After', maxAge: 600 });

  helper.register(profileRoutes, { prefix: '/profiles/:profileId', dataFolder });
  helper.register(serverRelay, { prefix: '/server', serverUrl });
  helper.get<{ Params: { name: FontName } }>('/fonts/:name(^\\w+$)', async ({ params }) =>
    fs.readFile(new URL(await nodeFontFiles.locate(params.name))),
  );
  return helper;
}

/** The request of an `<img>` has no Origin, only a Referer. */
function comesFrom(origin: string, { headers }: FastifyRequest): boolean {
  return headers.origin ? headers.origin === origin : Boolean(headers.referer?.startsWith(`${origin}/`));
}
