import { splitIntoWords } from '../../src/guidance/search/words';
import type { LocalizedText } from '../../src/types/language';
import type { SearchData, SearchDocument } from '../../src/types/search';
import { PREVALENCES, type CatalogSource, type LampSource, type StateSource } from './schema';

/** Car names in a query ("nexon dpf") are ignored, unless a keyword uses the same word. */
function getCarNameWords({ brands, lamps, emergencies }: CatalogSource): string[] {
  const keywordWords = new Set(
    [...lamps, ...emergencies]
      .flatMap(({ keywords }) => Object.values(keywords).flat())
      .flatMap(splitIntoWords),
  );
  return brands
    .flatMap((brand) => [brand.name, ...brand.aliases, ...brand.models.map(({ name }) => name)])
    .flatMap(splitIntoWords)
    .filter((word) => word.length > 2 && !keywordWords.has(word));
}

function getStateKeywords(state: StateSource): string[] {
  return state.flashing ? ['flashing', ...state.stateKeywords] : state.stateKeywords;
}

export function compileSearchData(source: CatalogSource): SearchData {
  const stopWords = new Set([
    ...source.search.stopWords.flatMap(splitIntoWords),
    ...getCarNameWords(source),
  ]);

  function normalizePhrases(phrases: string[]): string[] {
    const normalized = phrases.map((phrase) =>
      splitIntoWords(phrase)
        .filter((word) => !stopWords.has(word))
        .join(' '),
    );
    return [...new Set(normalized)].filter(Boolean);
  }

  function compileText(
    names: LocalizedText[],
    keywords: LampSource['keywords'],
  ): Pick<SearchDocument, 'names' | 'keywords'> {
    return {
      names: normalizePhrases(names.flatMap((name) => Object.values(name))),
      keywords: normalizePhrases(Object.values(keywords).flat()),
    };
  }

  const lampDocuments = source.lamps.map(({ id, colors, prevalence, states, keywords }) => ({
    id,
    colors,
    prevalenceRank: PREVALENCES.indexOf(prevalence),
    ...compileText(
      states.map(({ name }) => name),
      keywords,
    ),
    stateKeywords: Object.fromEntries(
      states.map((state) => [state.id, normalizePhrases(getStateKeywords(state))]),
    ),
  }));
  const emergencyDocuments = source.emergencies.map(({ id, name, keywords }) => ({
    id,
    colors: [],
    prevalenceRank: 0,
    ...compileText([name], keywords),
    stateKeywords: {},
  }));

  return {
    stopWords: [...stopWords],
    synonyms: source.search.synonyms.map(splitIntoWords),
    documents: [...lampDocuments, ...emergencyDocuments],
  };
}
