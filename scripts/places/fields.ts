import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { normalizeText } from '../../places/normalizeText';

/** Removes a spreadsheet's text prefix (`'0123`) and zero fraction (`411001.0`). */
function removeNumberFormat(text: string): string {
  return text.replace(/^'/, '').replace(/^([\d,.' ]+)[.,]00?$/, '$1');
}

/** Returns the six digits of the PIN in `text`, or null if it is not a PIN. */
export function parsePin(text: string): string | null {
  const digits = normalizeText(removeNumberFormat(text)).replaceAll(' ', '');
  return /^[1-9]\d{5}$/.test(digits) ? digits : null;
}

/** Returns the four-digit year of a year or date, or null if `text` has none. */
export function parseYear(text: string): number | null {
  const ungroupedText = removeNumberFormat(text).replace(/^(\d)\D(\d{3})$/, '$1$2');
  const match = /\b(19|20)\d{2}\b/.exec(ungroupedText);
  return match ? Number(match[0]) : null;
}

/** Returns the first valid Indian number in `text`, formatted for a `tel:` link, or null. */
export function parsePhone(text: string): string | null {
  const phone = removeNumberFormat(text)
    .split(/[;,/|\n]|\bor\b/)
    .map((candidate) => parsePhoneNumberFromString(candidate, 'IN'))
    .find((candidate) => candidate?.country === 'IN' && candidate.isValid());
  if (!phone) return null;
  // 1800 and 1860 numbers are domestic only, and are dialled without the country code.
  return /^18[06]0/.test(phone.nationalNumber) ? phone.nationalNumber : phone.number;
}
