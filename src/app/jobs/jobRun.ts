import type { AiClient } from '../../api/aiClient';
import type { Job } from './jobsSlice';
import { runSteps } from './runSteps';
import { sendRequest } from './sendRequest';

type Route<Request, Reply> = (request: Request, signal: AbortSignal) => Promise<Reply>;

/** The AI service under the job rules: the time limit, `Retry-After` and Cancel. */
export type JobAi = {
  [Name in keyof AiClient]: (request: Parameters<AiClient[Name]>[0]) => ReturnType<AiClient[Name]>;
};

/** What the work of a job is handed. */
export interface JobRun {
  documentId: string;
  /** Aborted once the job has been cancelled or has lost its connection. */
  signal: AbortSignal;
  ai: JobAi;
  /** Runs a step for each item, a few at once, and counts them as the job's progress. */
  runSteps<Item, Result>(items: readonly Item[], step: (item: Item) => Promise<Result>): Promise<Result[]>;
}

/** Replies by request. A job hands them on to its Retry, which then only sends what is missing. */
export type KeptReplies = Map<string, unknown>;

type JobRunParts = Pick<JobRun, 'documentId' | 'signal'> & {
  client: AiClient;
  keptReplies: KeptReplies;
  onChange: (change: Partial<Job>) => void;
};

export function createJobRun(parts: JobRunParts): JobRun {
  const { documentId, signal, onChange } = parts;
  let finishedSteps = 0;
  let totalSteps = 0;
  return {
    documentId,
    signal,
    ai: createJobAi(parts),
    runSteps(items, step) {
      totalSteps += items.length;
      onChange({ totalSteps });
      const countedStep: typeof step = async (item) => {
        const result = await step(item);
        finishedSteps += 1;
        onChange({ finishedSteps });
        return result;
      };
      return runSteps(items, countedStep, signal);
    },
  };
}

function createJobAi({ client, signal, keptReplies, onChange }: JobRunParts): JobAi {
  const handleWaitingChange = (isWaiting: boolean): void =>
    onChange({ status: isWaiting ? 'queued' : 'running' });

  function send<Request, Reply>(route: Route<Request, Reply>, request: Request): Promise<Reply> {
    return sendRequest((requestSignal) => route(request, requestSignal), signal, handleWaitingChange);
  }

  async function sendUnlessKept<Request, Reply>(
    route: Route<Request, Reply>,
    request: Request,
  ): Promise<Reply> {
    const key = JSON.stringify(request);
    if (!keptReplies.has(key)) keptReplies.set(key, await send(route, request));
    return keptReplies.get(key) as Reply;
  }

  return {
    // A page's reading is saved as it arrives, and a quiz is one request, so neither needs keeping.
    ocr: (request) => send(client.ocr, request),
    quiz: (request) => send(client.quiz, request),
    improve: (request) => sendUnlessKept(client.improve, request),
    summary: (request) => sendUnlessKept(client.summary, request),
    translate: (request) => sendUnlessKept(client.translate, request),
  };
}
