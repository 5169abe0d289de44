const LATIN_ACCENTS = '\\u0300-\\u036f';
const ARABIC_VOWEL_MARKS_AND_TATWEEL = '\\u0610-\\u061a\\u0640\\u064b-\\u065f\\u0670\\u06d6-\\u06ed';
// Hindi's vowel signs are part of the spelling and stay. Its nukta, a dot, is often left out when typing.
const HINDI_NUKTA = '\\u093c';
const INVISIBLES = '\\u00ad\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufe0f\\ufeff';
const IGNORED = new RegExp(
  `[${LATIN_ACCENTS}${ARABIC_VOWEL_MARKS_AND_TATWEEL}${HINDI_NUKTA}${INVISIBLES}]`,
  'g',
);

/** What people type, and the characters that it stands for although Unicode does not decompose them. */
const VARIANTS_OF_PLAIN: Record<string, string> = {
  "'": '‘’‚ʼ',
  '"': '“”„«»',
  '-': '‐–—−',
  ae: 'æ',
  oe: 'œ',
  ss: 'ß',
  d: 'đ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  σ: 'ς',
  ا: 'ٱ',
  ك: 'ک',
  ه: 'ة',
  ي: 'ىی',
  '\u0902': '\u0901',
  0: '٠۰०',
  1: '١۱१',
  2: '٢۲२',
  3: '٣۳३',
  4: '٤۴४',
  5: '٥۵५',
  6: '٦۶६',
  7: '٧۷७',
  8: '٨۸८',
  9: '٩۹९',
};
const PLAIN_OF_VARIANT = Object.fromEntries(
  Object.entries(VARIANTS_OF_PLAIN).flatMap(([plain, variants]) => [...variants].map((one) => [one, plain])),
);
const VARIANT = new RegExp(`[${Object.keys(PLAIN_OF_VARIANT).join('')}]`, 'g');

/** Also one that breaks a word at the end of a line, but not a minus or the dash between two numbers. */
const HYPHEN = /-(?!\d)\s*/g;
/** Any white space but a single plain space, which would be slow to replace with itself. */
const ODD_SPACING = /\s\s+|[^\S ]/g;

/** The form in which texts are compared by search: without case, accents, vowel marks, hyphens or layout. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(VARIANT, (variant) => PLAIN_OF_VARIANT[variant])
    .replace(HYPHEN, '')
    .replace(ODD_SPACING, ' ');
}
