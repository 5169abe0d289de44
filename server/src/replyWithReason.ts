import type { ErrorReply } from '@dogear/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { Refusal } from './refusal';

/** Answers any failure with `{reason}`. Only a Refusal's own words reach the user. */
export function replyWithReason(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, message, details } = toRefusal(error);

  if (reply.raw.destroyed) request.log.info('The client hung up');
  else if (details.note) request.log.warn(details.note);
  else if (status === 500) request.log.error({ err: error }, 'Unexpected failure');

  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.status(status).send({ reason: message, code: details.code } satisfies ErrorReply);
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;

  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal(413, 'That is too large to send.');
  if (statusCode < 500) return new Refusal(statusCode, 'The server could not understand the request.');
  return new Refusal(500, 'Something went wrong on the server.');
}
