// The interface is in English, and a date in another script would break up the line around it.
const LOCALE = 'en-GB';

/** Such as "7 Jan 2027". */
export function formatDay(date: Date | string): string {
  return new Date(date).toLocaleDateString(LOCALE, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** Such as "7 Jan 2027, 14:05". */
export function formatMoment(date: Date | string): string {
  const time = new Date(date).toLocaleTimeString(LOCALE, { hour: '2-digit', minute: '2-digit' });
  return `${formatDay(date)}, ${time}`;
}
