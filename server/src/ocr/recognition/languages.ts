import type { OcrLanguage } from '@dogear/contract';
import { franc } from 'franc-min';

const LANGUAGE_OF_CODE: Record<string, OcrLanguage | undefined> = {
  eng: 'en',
  fra: 'fr',
  spa: 'es',
  deu: 'de',
  arb: 'ar',
  hin: 'hi',
};

export function isLatin(language: OcrLanguage): boolean {
  return language !== 'ar' && language !== 'hi';
}

/** `first`, and then a language of each other script. */
export function oneLanguagePerScript(first: OcrLanguage): OcrLanguage[] {
  return [...new Set<OcrLanguage>([first, isLatin(first) ? first : 'en', 'ar', 'hi'])];
}

/** The nearest of our languages, or null for a text that is too short or in another script. */
export function guessLanguage(text: string): OcrLanguage | null {
  return LANGUAGE_OF_CODE[franc(text, { only: Object.keys(LANGUAGE_OF_CODE) })] ?? null;
}
