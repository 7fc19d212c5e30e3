/** The longest text that any input field accepts. */
export const MAX_INPUT_LENGTH = 200;

const DEVANAGARI_DIGITS = '०१२३४५६७८९';

export function convertToLatinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
