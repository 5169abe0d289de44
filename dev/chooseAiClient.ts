import type { AiClient } from '../src/api/aiClient';
import { createHttpAiClient } from '../src/api/httpAiClient';
import { FakeAiClient } from './ai/FakeAiClient';

type Choice = { ai: AiClient; hasSampleAnswers: boolean };

/** OCR is always the server's. The rest is too, when the server has a model. */
export async function chooseAiClient(serverUrl: string): Promise<Choice> {
  const server = createHttpAiClient(serverUrl);
  if (await hasModel(serverUrl)) return { ai: server, hasSampleAnswers: false };

  const { improve, summary, translate, quiz } = new FakeAiClient();
  return { ai: { ocr: server.ocr, improve, summary, translate, quiz }, hasSampleAnswers: true };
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
