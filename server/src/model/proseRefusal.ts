/** A refusal is a sentence or two. A longer answer is the work itself, however it opens. */
const MAX_REFUSAL_LENGTH = 400;

const I_CANNOT = /\bI(['’]m| am)? (can['’]t|cannot|won['’]t|unable to|not able to)/i;
const HELP = /(help|assist|comply|fulfill?|process|translate|transcribe|provide( an? \w+ of)?)( you)?/;
/** Without this, "I can't help laughing" and "I can't help on Saturday" would count. */
const WITH_THAT = /(with|that|this|these|your request|the (text|content|document|image))\b/;

/** "I can't help", in the languages that Dogear reads. A model refuses in English or in the document's. */
const REFUSALS = [
  new RegExp(`${I_CANNOT.source} ${HELP.source}( ${WITH_THAT.source}|[.!])`, 'i'),
  /\bje ne (peux|suis) pas (en mesure d(e |['’]))?(vous |t['’])?(aider|traduire|transcrire)/i,
  /\bno puedo (ayudar|traducir|transcribir)/i,
  /\b(ich kann|kann ich) [^.]{0,60}\bnicht (weiter)?(helfen|übersetzen|transkribieren)/i,
  /لا (يمكنني|أستطيع) (المساعدة|مساعدتك|ترجمة)/,
  /(मदद|सहायता|अनुवाद) नहीं कर सकत/,
];

/** Many models decline in an ordinary answer, and set neither `refusal` nor a finish reason. */
export function isProseRefusal(answer: string, sentText: string): boolean {
  const isJson = answer.includes('{');
  if (isJson || answer.length > MAX_REFUSAL_LENGTH) return false;
  // A text that says as much itself, such as a phrase book's page, does so in its translation too.
  return declinesToHelp(answer) && !declinesToHelp(sentText) && !I_CANNOT.test(sentText);
}

function declinesToHelp(text: string): boolean {
  return REFUSALS.some((refusal) => refusal.test(text));
}
