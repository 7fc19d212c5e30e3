import { convertToLatinDigits } from '../src/utils/text';

const NON_ASCII = /[^ -~]/;
/** Latin accents, the nukta, and the zero-width non-joiner and joiner. */
const IGNORED_MARKS = /[\u0300-\u036f]|\u093c|\u200c|\u200d/g;
/** A half nasal consonant or a chandrabindu: Hindi writes either as an anusvara too. */
const NASAL_VARIANTS = /[ङञणनम]\u094d|\u0901/g;
const ANUSVARA = '\u0902';
/** ASCII and Latin-1 symbols, Devanagari punctuation and the General Punctuation block. */
const SEPARATORS = /(?:[^a-z0-9\u00c0-\uffff]|[।॥॰\u2000-\u206f\ufeff])+/g;

function foldUnicode(text: string): string {
  return convertToLatinDigits(text)
    .normalize('NFKD')
    .replace(IGNORED_MARKS, '')
    .replace(NASAL_VARIANTS, ANUSVARA);
}

/** Returns the lower-case words of `text`, separated by single spaces, with ASCII digits. */
export function normalizeText(text: string): string {
  // `normalize` is a native call on Hermes, so ASCII text skips it.
  const foldedText = NON_ASCII.test(text) ? foldUnicode(text) : text;
  return foldedText.toLowerCase().replace(SEPARATORS, ' ').trim();
}

/** A fast pre-filter. False means that the normalized `text` cannot contain `word`. */
export function mayContainWord(text: string, word: string): boolean {
  return text.toLowerCase().includes(word) || NON_ASCII.test(text);
}
