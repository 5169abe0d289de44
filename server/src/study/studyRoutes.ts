import {
  improveRequestSchema,
  quizRequestSchema,
  summaryRequestSchema,
  translateRequestSchema,
} from '@dogear/contract';
import type { FastifyInstance, RouteHandler } from 'fastify';
import type { z } from 'zod';

import { closedSignal } from '../closedSignal';
import type { ChatModel } from '../model/chatModel';
import { Refusal } from '../refusal';
import { buildQuiz } from './quiz';
import { improve, translate } from './rewriting';
import { summarise } from './summary';

type Task<Request> = (model: ChatModel, request: Request, signal: AbortSignal) => Promise<object>;

export async function studyRoutes(
  server: FastifyInstance,
  { model }: { model: ChatModel | null },
): Promise<void> {
  function handle<Request>(schema: z.ZodType<Request>, task: Task<Request>): RouteHandler {
    return async ({ body }, reply) => {
      const request = parseRequest(schema, body);
      if (!model) throw new Refusal(503, 'This server has no AI model set up.');
      return task(model, request, closedSignal(reply));
    };
  }

  server.post('/improve', handle(improveRequestSchema, improve));
  server.post('/summary', handle(summaryRequestSchema, summarise));
  server.post('/translate', handle(translateRequestSchema, translate));
  server.post('/quiz', handle(quizRequestSchema, buildQuiz));
}

function parseRequest<Request>(schema: z.ZodType<Request>, body: unknown): Request {
  const result = schema.safeParse(body, {
    error: ({ path }) => `The request’s ${path?.join('.') || 'body'} is missing or not valid.`,
  });
  if (!result.success) throw new Refusal(400, result.error.issues[0].message);
  return result.data;
}
