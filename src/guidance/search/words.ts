import { collapseWhitespace, convertToLatinDigits } from '../../utils/text';

type Rewrite = [pattern: RegExp, replacement: string];

/** Typed imitations of a symbol become words; any other punctuation is a separator. */
const SYMBOL_REWRITES: Rewrite[] = [
  // "A.B.S" is one word.
  [/\b([a-z])[. ]([a-z])[. ]([a-z])\b/g, '$1$2$3'],
  // In order: (_!_), (!), (P), +/-, /!\, and a "!" that does not end a sentence.
  [/[(\\|]\s*_+\s*!\s*_+\s*[)/|]/g, ' exclamation horseshoe '],
  [/[([{]\s*!+\s*[)\]}]/g, ' exclamation brackets '],
  [/[([{]\s*([apih])\s*[)\]}]/g, ' letter$1 brackets '],
  [/\+\s*(?:and |\/)?-|-\s*(?:and |\/)?\+/g, ' plus minus '],
  [/\/\s*!\s*\\|⚠/g, ' triangle exclamation '],
  [/^\s*!+\s*$|(?:^|\s)!(?=\s+\S)/g, ' exclamation '],
  [/\b(with|and|aur|red|yellow|amber|orange|circle|triangle)\s+!/g, '$1 exclamation '],
  // "A" is a letter on the symbol only in these phrases; elsewhere it is the article.
  [/\b(?:letter|capital|alphabet)\s+([apih])\b/g, 'letter$1'],
  [/^([acih])(?= light$|$)/g, 'letter$1'],
  [/\b(red|green|yellow|amber|orange|white) ([acih])\b/g, '$1 letter$2'],
  [
    /\b([aih])(?=\s+(?:in|inside|with|off|symbol|sign|likha|wal[aie])\b|\s+(?:लिखा|वाल))/g,
    'letter$1',
  ],
  [/\bp\b/g, 'letterp'],
];

const ENGLISH_REWRITES: Rewrite[] = [
  // "Headlight" must equal "head light", whose second word is a stop word.
  [/([a-z]{3})(light|lamp)s?\b/g, '$1 $2'],
  // Keeps "blue" from being read as a color.
  [/\badd?[ -]?blue?\b/g, 'adblue'],
  [/\b(?:won|can|don|doesn|didn|isn)['’]?t\b|\bcannot\b/g, 'not'],
  [/['’]s\b/g, ''],
];

/** "On the meter" says where the lamp is; "meter" alone may describe its shape. */
const LOCATION_REWRITES: Rewrite[] = [
  [/\b(?:in|on) (?:the |my )?(?:speedo)?(?:meter|display|screen|panel)\b/g, ' '],
  [/\b(?:speedo)?(?:meter|mitar|display|screen) (?:me|mein|mai|pe|par)\b/g, ' '],
  [/(?:स्पीडो)?(?:मीटर|डिस्प्ले|स्क्रीन) (?:में|मे|पर|पे)(?= |$)/g, ' '],
];

/** Merges the spellings of one Hindi word: nukta, nasal signs, vowel length and the English "o". */
const DEVANAGARI_REWRITES: Rewrite[] = [
  [/[\u093c\u200c\u200d]/g, ''],
  [/ँ|[ङञणनम]्(?=[क-धप-भस])/g, 'ं'],
  [/ी/g, 'ि'],
  [/ू/g, 'ु'],
  [/ई|यि/g, 'इ'],
  [/ऊ/g, 'उ'],
  [/ये|ऐ/g, 'ए'],
  [/ै/g, 'े'],
  [/ॉ/g, 'ा'],
  [/ऑ/g, 'आ'],
  [/[शष]/g, 'स'],
];

/** Strips English and Hindi inflections, then merges the Latin spellings of one sound. */
const STEM_REWRITES: Rewrite[] = [
  [/^(.{3,})ies$/, '$1y'],
  [/^(.{2,}[^s])s$/, '$1'],
  [/^(.{4,})(?:ing|ed)$/, '$1'],
  [/^(.{4,})[ae]$/, '$1'],
  [/^(.{2,}?)(?:ाना|ाने|ाएं|ियों|ियां|ों|ें|या|[ाेिए])$/, '$1'],
  [/ck|q/g, 'k'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/([^eo\d])\1/g, '$1'],
  [/y$/, 'i'],
];
/** Short Latin words are not stemmed: most are abbreviations, such as ABS and EPS. */
const ABBREVIATION_PATTERN = /^[a-z\d]{1,3}$/;

const WORD_REWRITES = [
  ...LOCATION_REWRITES,
  ...SYMBOL_REWRITES,
  ...ENGLISH_REWRITES,
  ...DEVANAGARI_REWRITES,
];

function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Splits `text` into words that are independent of case, punctuation and Devanagari spelling. */
export function splitIntoWords(text: string): string[] {
  const lowerCaseText = convertToLatinDigits(
    collapseWhitespace(text).normalize('NFKC'),
  ).toLowerCase();
  return applyRewrites(lowerCaseText, WORD_REWRITES)
    .split(/[^a-z0-9\u0900-\u0963]+/)
    .filter(Boolean);
}

export function stemWord(word: string): string {
  return ABBREVIATION_PATTERN.test(word) ? word : applyRewrites(word, STEM_REWRITES);
}
