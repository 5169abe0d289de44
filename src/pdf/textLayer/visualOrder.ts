import { isRightToLeft } from '../../lib/textDirection';

/** Hebrew and Arabic, without the Arabic digits: numbers run from left to right in every script. */
const RTL = '\\u0590-\\u065F\\u066D-\\u06EF\\u06FA-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC';
const LTR = '0-9A-Za-z\\u00C0-\\u058F\\u0660-\\u0669\\u06F0-\\u06F9\\u0900-\\u1FFF';

/** A run reaches from a letter of one direction to the last such letter before one of the other. */
const RTL_RUN = new RegExp(`[${RTL}](?:[^${LTR}]*[${RTL}])?`, 'g');
const LTR_RUN = new RegExp(`[${LTR}](?:[^${RTL}]*[${LTR}])?`, 'g');

/** A line's characters from left to right, which is how a PDF holds them. Readers turn them back. */
export function toVisualOrder(line: string): string {
  return isRightToLeft(line) ? reverse(line).replace(LTR_RUN, reverse) : line.replace(RTL_RUN, reverse);
}

function reverse(text: string): string {
  return Array.from(text).reverse().join('');
}
