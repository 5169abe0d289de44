import type { FastifyPluginAsync } from 'fastify';

/** Passes requests on to Dogear's server, which is made for phones and so sends no CORS headers. */
export const serverRelay: FastifyPluginAsync<{ serverUrl: string }> = async (helper, { serverUrl }) => {
  helper.route<{ Params: { route: string } }>({
    method: ['GET', 'POST'],
    url: '/:route(^\\w+$)',
    handler({ method, params, body }, reply) {
      const closed = new AbortController();
      reply.raw.on('close', () => closed.abort());
      return fetch(`${serverUrl}/${params.route}`, {
        method,
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
        signal: closed.signal,
      });
    },
  });
};
