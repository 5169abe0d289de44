// Models are told that options get shuffled, and some still write as if they were not.

/** "All of the above" and its kin, in the languages that the app names. */
const POINTS_AT_OTHER_OPTIONS = [
  /\b(all|none|both|neither|any) (of )?the (above|below|previous|options|answers)\W*$/i,
  /\b(all|none|both|neither) of (the above|these\W*$|these (options|answers))/i,
  /\b(toutes|aucune) (les |des |de ces |ces )?(réponses?|propositions|options)( (ci-dessus|précédentes|sont)|\W*$)/i,
  /\b(todas|todos|ninguna|ninguno) (de )?l[ao]s (respuestas |opciones )?anteriores/i,
  /\b(alle|keine) (der )?(oben genannten|genannten|obigen|antworten)/i,
  /(كل|جميع) ما (سبق|ذكر)|لا شيء مما (سبق|ذكر)|(كل|جميع) الإجابات/,
  /(उपरोक्त|उपर्युक्त) (सभी|में से)|इनमें से कोई नहीं/,
  /^(Both|Neither) [A-D] (and|nor) [A-D]\.?$/,
];

const NAMES_AN_OPTION = [
  /\b([Oo]ption|[Aa]nswer|[Cc]hoice|[Rr]éponse|[Oo]pción|[Rr]espuesta|Antwort)( correct[ae])?( is| est| es| ist|:)? \(?[A-D](?![\p{L}\p{N}'’+#-])/u,
  /^\(?[A-D](\)| is (correct|right)\b)/,
  /\b(option|choice) [1-4]\b|\b(first|second|third|fourth|last) (option|answer)\b/i,
  /(الخيار|विकल्प) \(?[A-Dأبجد](?![\p{L}\p{M}])/u,
];

const LABEL = /^\(?([a-e1-5])[).:]\s+/i;

/** Whether the question would read wrongly once its options are shuffled. */
export function dependsOnOrder(options: string[], explanation: string): boolean {
  return (
    options.some((option) => POINTS_AT_OTHER_OPTIONS.some((pattern) => pattern.test(option))) ||
    NAMES_AN_OPTION.some((pattern) => pattern.test(explanation))
  );
}

/** Takes "A) ", "B) " and so on off the options. Only a full run counts, so "E. coli" keeps its initial. */
export function withoutLabels(options: string[]): string[] {
  const isLabelled = options.every((option, index) => {
    const label = LABEL.exec(option)?.[1].toLowerCase();
    return label === 'abcde'.charAt(index) || label === String(index + 1);
  });
  return isLabelled ? options.map((option) => option.replace(LABEL, '')) : options;
}
