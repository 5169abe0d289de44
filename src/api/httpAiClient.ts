import {
  errorReplySchema,
  ocrReplySchema,
  quizReplySchema,
  summaryReplySchema,
  textReplySchema,
} from '@dogear/contract';
import axios from 'axios';
import type { AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

import type { AiClient } from './aiClient';
import { AiFailure } from './aiFailure';

/**
 * The AI server at `baseUrl`. A call fails with an `AiFailure`. It sets no time limit, because Android
 * reports one as a network error: the job that makes the call keeps the time and aborts the signal.
 */
export function createHttpAiClient(baseUrl: string): AiClient {
  const http = axios.create({ baseURL: baseUrl });

  async function post<Reply>(
    route: string,
    request: object,
    replySchema: ZodType<Reply>,
    signal: AbortSignal,
  ): Promise<Reply> {
    const response = await http.post<unknown>(route, request, { signal }).catch((error: unknown) => {
      throw toFailure(error);
    });
    const reply = replySchema.safeParse(response.data);
    if (!reply.success) throw new AiFailure('malformed', 'The AI service’s answer could not be read.');
    return reply.data;
  }

  return {
    ocr: (request, signal) => post('/ocr', request, ocrReplySchema, signal),
    improve: (request, signal) => post('/improve', request, textReplySchema, signal),
    summary: (request, signal) => post('/summary', request, summaryReplySchema, signal),
    translate: (request, signal) => post('/translate', request, textReplySchema, signal),
    quiz: (request, signal) => post('/quiz', request, quizReplySchema, signal),
  };
}

function toFailure(error: unknown): AiFailure {
  const response = axios.isAxiosError(error) ? error.response : undefined;
  if (!response) return new AiFailure('unreachable', 'Couldn’t reach the AI service. Check your connection.');

  // A reverse proxy in front of the server answers in its own words, so there may be no reason.
  const reply = errorReplySchema.safeParse(response.data).data;
  const kind = reply?.code ?? (response.status < 500 ? 'refused' : 'unavailable');
  return new AiFailure(kind, reply?.reason ?? reasonForStatus(response.status), readRetryAfterMs(response));
}

function reasonForStatus(status: number): string {
  if (status === 413) return 'This page is too large for the AI service.';
  if (status === 429) return 'The AI service is busy. Try again in a minute.';
  return status < 500 ? 'The AI service refused the request.' : 'The AI service is not available right now.';
}

function readRetryAfterMs(response: AxiosResponse): number | null {
  const seconds = Number.parseInt(response.headers['retry-after'], 10);
  return Number.isNaN(seconds) ? null : seconds * 1000;
}
