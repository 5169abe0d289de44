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

const SAMPLE_OF_LANGUAGE: Partial<Record<string, string>> = {
  ar: 'هذه ترجمة تجريبية. تحوّل النباتات ضوء الشمس إلى طاقة في عملية التركيب الضوئي (photosynthèse)، وتطلق الأكسجين.',
  ary: 'هادي غير ترجمة للتجربة. النباتات كتحوّل الضو ديال الشمس لطاقة، وكتطلق الأوكسيجين.',
  de: 'Dies ist eine Beispielübersetzung. Pflanzen wandeln Sonnenlicht in Energie um und geben Sauerstoff ab.',
  es: 'Esta es una traducción de muestra. Las plantas convierten la luz del sol en energía y liberan oxígeno.',
  fr: 'Ceci est un exemple de traduction. Les plantes transforment la lumière en énergie et libèrent de l’oxygène.',
  hi: 'यह एक नमूना अनुवाद है। पौधे सूर्य के प्रकाश को ऊर्जा में बदलते हैं और ऑक्सीजन छोड़ते हैं।',
};

const MAX_SENTENCE_LENGTH = 240;
const MIN_SENTENCE_WORDS = 4;

export function sampleReading(text = SAMPLE_PAGE_TEXT): OcrReply {
  const lines = text.split('\n').map((line, row, rows) => ({
    text: line,
    box: { x: 0.1, y: 0.1 + (0.8 * row) / rows.length, w: 0.8, h: Math.min(0.03, 0.8 / rows.length) },
  }));
  return { text, language: 'en', confidence: 0.95, turn: 0, lines: lines.filter((line) => line.text !== '') };
}

/** Joins broken words and lines, and mends a zero that stands for the letter o. */
export function sampleImprovement({ text }: ImproveRequest): TextReply {
  const mended = text
    .replace(/-\n(?=\p{Ll})/gu, '')
    .replace(/(\S)\n(?=\p{Ll})/gu, '$1 ')
    .replace(/(^|\D)0(?=[a-z]{2})/g, '$1o');
  return { text: mended };
}

/** The first sentences as the paragraph, and sentences from all over the text as the key points. */
export function sampleSummary({ text, length }: SummaryRequest): SummaryReply {
  const sentences = sentencesOf(text);
  const count = SENTENCES_OF_LENGTH[length];
  const step = Math.max(1, Math.floor(sentences.length / (count + 1)));
  const spread = sentences.filter((_, index) => index % step === step - 1);
  return { summary: sentences.slice(0, count).join(' '), keyPoints: spread.slice(0, count + 1) };
}

/** A fixed sample in the language for each paragraph. A language without a sample gets the text back. */
export function sampleTranslation({ text, language }: TranslateRequest): TextReply {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return { text: paragraphs.map((paragraph) => SAMPLE_OF_LANGUAGE[language] ?? paragraph).join('\n\n') };
}

/** The text's different sentences, without its headings where it has anything else. Never none. */
export function sentencesOf(text: string): string[] {
  const pieces = text
    .trim()
    .replace(/([.!?؟।])\s+/g, '$1\n\n')
    .split(/\n\s*\n/)
    .map((piece) => piece.replace(/\s+/g, ' ').trim().slice(0, MAX_SENTENCE_LENGTH));
  const sentences = pieces.filter((piece) => piece.split(' ').length >= MIN_SENTENCE_WORDS);
  return [...new Set(sentences.length > 0 ? sentences : pieces)];
}
