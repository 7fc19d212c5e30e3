import type { LitColor } from '../../types/guidance';
import type { SearchDocument } from '../../types/search';
import { memoize } from '../../utils/memoize';
import type { ParsedQuery } from './analyzer';
import { PREVALENCE_WEIGHTS, scoreDocuments, type ScoredDocument } from './scoring';
import type { SearchIndex } from './searchIndex';

/** Loose matches scoring below this share of the best score are dropped. */
const MIN_RELATIVE_SCORE = 0.25;
const MAX_LOOSE_MATCH_COUNT = 6;
/** A lamp of another color is kept only if it matches this many times better. */
const OTHER_COLOR_SCORE_RATIO = 1.5;

/** Returns every name and keyword of a document, separated by "|". */
const getPhraseText = memoize(({ names, keywords }: SearchDocument) =>
  [...names, ...keywords].join('|'),
);

/** Returns every name of a document, with a space before each word. */
const getNameText = memoize(({ names }: SearchDocument) => ` ${names.join(' ')}`);

function getBestScore(matches: ScoredDocument[]): number {
  return Math.max(0, ...matches.map(({ score }) => score));
}

/** Returns the documents containing `words`, if they are a whole word or phrase of any of them. */
function matchPhrase(
  index: SearchIndex,
  documents: SearchDocument[],
  words: string[],
): ScoredDocument[] {
  // Words hold letters and digits only, so they need no escaping. Spaces are optional, so that
  // "hand brake" and "handbrake" both resolve to the catalog's first spelling.
  const phrasePattern = `(?:^|[ |])(${[...words.join('')].join(' ?')})`;
  const atWordStart = new RegExp(phrasePattern);
  const asWholeWords = new RegExp(`${phrasePattern}(?:$|[ |])`);
  const containingDocuments = documents.filter((document) =>
    atWordStart.test(getPhraseText(document)),
  );
  const catalogSpelling = containingDocuments
    .map((document) => asWholeWords.exec(getPhraseText(document))?.[1])
    .find(Boolean);
  if (!catalogSpelling) {
    return [];
  }
  return scoreDocuments(index, containingDocuments, catalogSpelling.split(' '));
}

/** A short prefix starts some keyword of nearly every lamp, so it is matched against names only. */
function matchNamePrefix(documents: SearchDocument[], prefix: string): ScoredDocument[] {
  const wordStart = ` ${prefix}`;
  return documents
    .filter((document) => getNameText(document).includes(wordStart))
    .map((document) => ({ document, score: PREVALENCE_WEIGHTS[document.prevalenceRank] }));
}

function matchWords(
  index: SearchIndex,
  documents: SearchDocument[],
  words: string[],
): ScoredDocument[] {
  const matches = scoreDocuments(index, documents, words);
  const minScore = getBestScore(matches) * MIN_RELATIVE_SCORE;
  return matches.filter(({ score }) => score > minScore);
}

/** Drivers misname colors, and "white smoke" names no lamp's, so a far better match survives. */
function filterByColor(matches: ScoredDocument[], colors: LitColor[]): ScoredDocument[] {
  const sameColorMatches = matches.filter(({ document }) =>
    document.colors.some((color) => colors.includes(color)),
  );
  const minOtherColorScore = getBestScore(sameColorMatches) * OTHER_COLOR_SCORE_RATIO;
  return matches.filter(
    (match) =>
      match.score >= minOtherColorScore ||
      match.document.colors.length === 0 ||
      sameColorMatches.includes(match),
  );
}

function selectBestMatches(matches: ScoredDocument[], colors: LitColor[]): ScoredDocument[] {
  return filterByColor(matches, colors)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_LOOSE_MATCH_COUNT);
}

/** Returns the documents matching `query`, in any order. */
export function matchDocuments(
  index: SearchIndex,
  documents: SearchDocument[],
  { words, colors, prefix }: ParsedQuery,
): ScoredDocument[] {
  const nameMatches = prefix === null ? [] : matchNamePrefix(documents, prefix);
  if (nameMatches.length > 0 || words.length === 0) {
    return selectBestMatches(nameMatches, colors);
  }
  const phraseMatches = prefix === null ? matchPhrase(index, documents, words) : [];
  if (phraseMatches.length > 0) {
    return filterByColor(phraseMatches, colors);
  }
  return selectBestMatches(matchWords(index, documents, words), colors);
}
