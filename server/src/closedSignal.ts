import type { FastifyReply } from 'fastify';

/**
 * Fires when the client hangs up before its reply is sent. Fastify's `request.signal` cannot serve:
 * it follows the request's stream, which closes as soon as the body has been read.
 */
export function closedSignal(reply: FastifyReply): AbortSignal {
  if (reply.raw.destroyed) return AbortSignal.abort();

  const controller = new AbortController();
  reply.raw.once('close', () => {
    if (!reply.raw.writableEnded) controller.abort();
  });
  return controller.signal;
}
