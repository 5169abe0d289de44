import type { AiClient } from '../src/api/aiClient';
import { createHttpAiClient } from '../src/api/httpAiClient';
import { FakeAiClient } from './ai/FakeAiClient';

type Choice = { ai: AiClient; hasSampleAnswers: boolean };

/** OCR is always the server's. The rest is too, when the server has a model. */
export async function chooseAiClient(serverUrl: string): Promise<Choice> {
  const server = createHttpAiClient(serverUrl);
  if (await hasModel(serverUrl)) return { ai: server, hasSampleAnswers: false };

  const samples: AiClient = new FakeAiClient();
  const ai: AiClient = {
    ocr: (request, signal) => server.ocr(request, signal),
    improve: (request, signal) => samples.improve(request, signal),
    summary: (request, signal) => samples.summary(request, signal),
    translate: (request, signal) => samples.translate(request, signal),
    quiz: (request, signal) => samples.quiz(request, signal),
  };
  return { ai, hasSampleAnswers: true };
}

async function hasModel(serverUrl: string): Promise<boolean> {
  try {
    const response = await fetch(`${serverUrl}/health`);
    const health: { model?: boolean } = await response.json();
    return health.model === true;
  } catch {
    // The app works without its server, so it starts without it too.
    return false;
  }
}
