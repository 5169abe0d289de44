import type {
  ImproveRequest,
  OcrReply,
  OcrRequest,
  QuizReply,
  QuizRequest,
  SummaryReply,
  SummaryRequest,
  TextReply,
  TranslateRequest,
} from '@dogear/contract';

/** The AI service. Each call is one request, which its signal cancels. */
export interface AiClient {
  ocr: (request: OcrRequest, signal: AbortSignal) => Promise<OcrReply>;
  improve: (request: ImproveRequest, signal: AbortSignal) => Promise<TextReply>;
  summary: (request: SummaryRequest, signal: AbortSignal) => Promise<SummaryReply>;
  translate: (request: TranslateRequest, signal: AbortSignal) => Promise<TextReply>;
  quiz: (request: QuizRequest, signal: AbortSignal) => Promise<QuizReply>;
}
