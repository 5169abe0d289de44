import type { FastifyServerOptions } from 'fastify';

export type LogStream = { write(line: string): void };

/**
 * Logs say what happened, never to whom or with what. Fastify's own serialisers would record
 * addresses, query strings and error messages, and a parser's message can quote a user's text.
 */
export function privateLogger(stream: LogStream): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error) => ({ type: error.name, message: error.code ?? '', stack: stackFrames(error) }),
    },
  };
}

function stackFrames({ stack = '' }: Error): string {
  return stack
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .join('\n');
}
