import path from 'node:path';

import type { OcrLanguage } from '@dogear/contract';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';

const MODELS: Record<OcrLanguage, string> = {
  en: 'eng',
  fr: 'fra',
  es: 'spa',
  de: 'deu',
  ar: 'ara',
  hi: 'hin',
};

const engines = new Map<OcrLanguage, Promise<Worker>>();
let spare: { language: OcrLanguage; engine: Promise<Worker> } | undefined;

/** Left to its defaults, tesseract.js downloads the model and keeps a copy on disk. */
export function startTesseract(language: OcrLanguage): Promise<Worker> {
  const dataPackage = path.dirname(require.resolve(`@tesseract.js-data/${MODELS[language]}/package.json`));
  return createWorker(MODELS[language], OEM.LSTM_ONLY, {
    langPath: path.join(dataPackage, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
}

async function startLineReader(language: OcrLanguage): Promise<Worker> {
  const engine = await startTesseract(language);
  // Every strip is one line, dark on white, so Tesseract need not look for lines or try the negative.
  await engine.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return engine;
}

/** An engine is a thread. It starts when its language is first met, and lasts as long as the process. */
export function engineFor(language: OcrLanguage): Promise<Worker> {
  const engine = engines.get(language) ?? startLineReader(language);
  engines.set(language, engine);
  return engine;
}

/** A second engine, to share a long page. Only the latest language keeps one, which bounds the memory. */
export function spareEngineFor(language: OcrLanguage): Promise<Worker> {
  if (spare?.language !== language) {
    void spare?.engine.then((engine) => engine.terminate());
    spare = { language, engine: startLineReader(language) };
  }
  return spare.engine;
}
