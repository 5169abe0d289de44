import { LANGUAGES, NAMED_LANGUAGES } from '../data/languages';
import type { Language } from '../data/languages';
import { foldText } from './foldText';

// A "language" is a BCP-47 code or, for one that we do not know, the name that the user typed.

/** By folded spelling. Built on first use, so that launch does not wait for it. */
let languageOfSpelling: Map<string, Language> | undefined;

/** The one spelling that a language is stored under: "french", "Français" and "fr-CA" all give `fr`. */
export function toLanguage(typed: string): string {
  const name = typed.trim().replace(/\s+/g, ' ');
  return findLanguage(name)?.code ?? name;
}

export function isSameLanguage(a: string, b: string): boolean {
  return foldText(toLanguage(a)) === foldText(toLanguage(b));
}

export function languageName(language: string): string {
  const known = LANGUAGES.find(({ code }) => code === language);
  return known?.name ?? language.charAt(0).toUpperCase() + language.slice(1);
}

/** What a language picker lists: the named languages, then any of `others` that is not among them. */
export function languageChoices(...others: string[]): { value: string; label: string }[] {
  const languages = new Set([...NAMED_LANGUAGES.map(({ code }) => code), ...others.map(toLanguage)]);
  return [...languages].map((value) => ({ value, label: languageName(value) }));
}

function findLanguage(typed: string): Language | undefined {
  languageOfSpelling ??= foldSpellings();
  const known = languageOfSpelling.get(foldText(typed));
  // A tag such as zh-Hant-TW is tried again without its last part.
  const shorterTag = /^([a-z]{2,3}(?:-\w+)*)-\w+$/i.exec(typed)?.[1];
  return known ?? (shorterTag ? findLanguage(shorterTag) : undefined);
}

function foldSpellings(): Map<string, Language> {
  const folded = new Map<string, Language>();
  for (const language of LANGUAGES) {
    const { code, name, otherNames } = language;
    for (const spelling of [code, name, ...otherNames]) folded.set(foldText(spelling), language);
  }
  return folded;
}
