import type {
  ImproveRequest,
  OcrReply,
  SummaryLength,
  SummaryReply,
  SummaryRequest,
  TextReply,
  TranslateRequest,
} from '@dogear/contract';

/** A page as OCR might give it, with a broken word and two slips for Improve to mend. */
export const SAMPLE_PAGE_TEXT = `Photosynthesis

Plants turn sunlight into chemical energy inside their chloro-
plasts. Chlorophyll absorbs red and blue light, and reflects green.
The light reactions split water and release 0xygen.

The Calvin cycle uses carbon dioxide to build gluc0se. It takes
6 turns of the cycle to make one molecule of sugar. Temperature
and brightness both limit the speed of the process.`;

const SENTENCES_OF_LENGTH: Record<SummaryLength, number> = { short: 2, medium: 4, detailed: 6 };

const ENGLISH_NOTE = 'This is a sample. With an AI model, the text below would be translated.';

const NOTE_OF_LANGUAGE: Partial<Record<string, string>> = {
  ar: 'هذا مثال فقط. عند ربط نموذج ذكاء اصطناعي، سيُترجَم النص التالي إلى العربية.',
  ary: 'هادا غير مثال. ملي يتربط موديل ديال الذكاء الاصطناعي، النص اللي لتحت غادي يتترجم للدارجة.',
  de: 'Dies ist ein Beispiel. Mit einem KI-Modell würde der folgende Text ins Deutsche übersetzt.',
  es: 'Esto es una muestra. Con un modelo de IA, el texto siguiente se traduciría al español.',
  fr: 'Ceci est un exemple. Avec un modèle d’IA, le texte ci-dessous serait traduit en français.',
  hi: 'यह एक नमूना है। एआई मॉडल जुड़ने पर नीचे दिए गए पाठ का हिंदी में अनुवाद होगा।',
};

const MAX_SENTENCE_LENGTH = 300;
/** At least five words and a closing mark, which leaves out headings and page numbers. */
const WHOLE_SENTENCE = /^(\S+ ){4,}\S*[.!?؟।]$/;

export function sampleReading(text = SAMPLE_PAGE_TEXT): OcrReply {
  const lines = text.split('\n').map((line, row, rows) => ({
    text: line,
    box: { x: 0.1, y: 0.1 + (0.8 * row) / rows.length, w: 0.8, h: Math.min(0.03, 0.8 / rows.length) },
  }));
  return { text, language: 'en', confidence: 0.95, turn: 0, lines: lines.filter((line) => line.text !== '') };
}

/** Mends broken lines, stray spaces and a zero that stands for the letter o, and drops a page number. */
export function sampleImprovement({ text }: ImproveRequest): TextReply {
  const mended = text
    .replace(/-\n(?=\p{Ll})/gu, '')
    .replace(/(\S)\n(?=\p{Ll})/gu, '$1 ')
    .replace(/ +(?=[ ,.])/g, '')
    .replace(/(^|\D)0(?=\p{Ll}{2})/gu, '$1o')
    .replace(/\n\n\d{1,3}$/, '');
  return { text: mended };
}

/** The first sentences as the paragraph, and others from all over the text as the key points. */
export function sampleSummary({ text, length }: SummaryRequest): SummaryReply {
  const sentences = sentencesOf(text);
  const count = SENTENCES_OF_LENGTH[length];
  const others = sentences.length > count ? sentences.slice(count) : sentences;
  return { summary: sentences.slice(0, count).join(' '), keyPoints: pickEvenly(others, count + 1) };
}

/** The text as it is, under a note in the language. */
export function sampleTranslation({ text, language }: TranslateRequest): TextReply {
  return { text: `${NOTE_OF_LANGUAGE[language] ?? ENGLISH_NOTE}\n\n${text}` };
}

/** The text's different sentences or, where it has none, the beginnings of its paragraphs. */
export function sentencesOf(text: string): string[] {
  const pieces = text
    .trim()
    .split(/(?<=[.!?؟।])\s+|\n\s*\n/)
    .map((piece) => piece.replace(/\s+/g, ' ').trim().replace(/^• /, '').slice(0, MAX_SENTENCE_LENGTH));
  const sentences = pieces.filter((piece) => WHOLE_SENTENCE.test(piece));
  return [...new Set(sentences.length > 0 ? sentences : pieces)];
}

/** At most `count` sentences, evenly spaced. */
export function pickEvenly(sentences: string[], count: number): string[] {
  const length = Math.min(count, sentences.length);
  return Array.from({ length }, (_, index) => sentences[Math.floor((index * sentences.length) / length)]);
}
