import type { AiClient } from '../../src/api/aiClient';
import { AiFailure } from '../../src/api/aiFailure';
import { wait } from '../../src/lib/wait';
import { sampleImprovement, sampleReading, sampleSummary, sampleTranslation } from './sampleAnswers';
import { sampleQuiz } from './sampleQuiz';

type Route = keyof AiClient;
type RequestOf<Name extends Route> = Parameters<AiClient[Name]>[0];
type ReplyOf<Name extends Route> = Awaited<ReturnType<AiClient[Name]>>;

/** Stands in for the AI service, with sample answers made from the text that it is given. */
export class FakeAiClient implements AiClient {
  /** Every request so far, in order, by route. */
  readonly requests: { [Name in Route]: RequestOf<Name>[] } = {
    ocr: [],
    improve: [],
    summary: [],
    translate: [],
    quiz: [],
  };

  /** What each route answers. Replace one to script it; it may throw an `AiFailure`. */
  readonly answers: { [Name in Route]: (request: RequestOf<Name>) => ReplyOf<Name> } = {
    ocr: () => sampleReading(),
    improve: sampleImprovement,
    summary: sampleSummary,
    translate: sampleTranslation,
    quiz: sampleQuiz,
  };

  /** How long each answer takes. */
  delayMs: number;

  private readonly nextFailures: AiFailure[] = [];
  private released = Promise.resolve();

  constructor({ delayMs = 0 } = {}) {
    this.delayMs = delayMs;
  }

  /** Holds back the answers to all later requests, until the returned function is called. */
  hold(): () => void {
    let release: () => void;
    this.released = new Promise((resolve) => (release = resolve));
    return () => release();
  }

  /** Fails the next request. Each call fails one more. */
  failNext(failure: AiFailure): void {
    this.nextFailures.push(failure);
  }

  refuseNext(reason: string): void {
    this.failNext(new AiFailure('refused', reason));
  }

  // Arrow functions, so that the dev entry can mix them with the real client's routes.
  ocr: AiClient['ocr'] = (request, signal) => this.answer('ocr', request, signal);
  improve: AiClient['improve'] = (request, signal) => this.answer('improve', request, signal);
  summary: AiClient['summary'] = (request, signal) => this.answer('summary', request, signal);
  translate: AiClient['translate'] = (request, signal) => this.answer('translate', request, signal);
  quiz: AiClient['quiz'] = (request, signal) => this.answer('quiz', request, signal);

  private async answer<Name extends Route>(
    route: Name,
    request: RequestOf<Name>,
    signal: AbortSignal,
  ): Promise<ReplyOf<Name>> {
    this.requests[route].push(request);
    const failure = this.nextFailures.shift();
    await this.released;
    if (this.delayMs > 0) await wait(this.delayMs, signal);
    if (failure) throw failure;
    return this.answers[route](request);
  }
}
