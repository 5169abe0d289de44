import type { FastifyInstance, FastifyServerOptions } from 'fastify';

import type { Config } from './config';
import { Refusal } from './refusal';

/** Gives each address one allowance, which all the routes of `scope` share. */
export function limitEachAddress(scope: FastifyInstance, requestsPerMinute: number): void {
  const checkLimit = scope.rateLimit({
    max: requestsPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new Refusal(429, 'Too many requests from your network, so wait a minute.'),
  });
  scope.addHook('onRequest', checkLimit);
}

/** A client can write its own X-Forwarded-For, so only the entries that our proxies added are believed. */
export function proxyTrust(proxies: Config['trustedProxies']): FastifyServerOptions['trustProxy'] {
  return Array.isArray(proxies) ? proxies : (_address, hop) => hop < proxies;
}
