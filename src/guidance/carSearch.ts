import MiniSearch from 'minisearch';

import type { Brand, Model } from '../types/vehicle';
import { memoize } from '../utils/memoize';
import { convertToLatinDigits } from '../utils/text';

const MAX_TYPO_SHARE = 0.25;

/** Splits into lower-case words without accents, Devanagari nuktas or punctuation. */
function splitCarName(text: string): string[] {
  return convertToLatinDigits(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u093c]/g, '')
    .toLowerCase()
    .split(/[^a-z0-9\u0900-\u097f]+/)
    .filter(Boolean);
}

/** Returns the record's name and aliases without separators, so "wagonr" matches "Wagon R". */
const getNameKeys = memoize(({ name, aliases }: Brand | Model): string[] =>
  [name, ...aliases].map((text) => splitCarName(text).join('')),
);

function searchBrands(brands: Brand[], query: string): Brand[] {
  const queryKey = splitCarName(query).join('');
  return brands.filter(
    (brand) => queryKey !== '' && getNameKeys(brand).some((key) => key.includes(queryKey)),
  );
}

/** Lower is better; null when the model does not match. */
function getMatchRank(model: Model, brandKeys: string[], words: string[]): number | null {
  const modelKeys = getNameKeys(model);
  const nonBrandWords = words.filter(
    (word) => word.length < 2 || !brandKeys.some((key) => key.includes(word)),
  );
  const fullKey = words.join('');
  const brandPrefix = brandKeys.find((key) => fullKey.startsWith(key)) ?? '';
  const queryKeys = [fullKey, fullKey.slice(brandPrefix.length), nonBrandWords.join('')].filter(
    Boolean,
  );
  const matchers = [
    (queryKey: string) => modelKeys.includes(queryKey),
    (queryKey: string) => modelKeys.some((key) => key.startsWith(queryKey)),
    (queryKey: string) => modelKeys.some((key) => key.includes(queryKey)),
    // A model name followed by other words, as in "swift vxi 2019".
    () => nonBrandWords.some((_, i) => modelKeys.includes(nonBrandWords.slice(0, i).join(''))),
  ];
  const rank = matchers.findIndex((isMatch) => queryKeys.some(isMatch));
  return rank === -1 ? null : rank;
}

/** Returns the models matching `query`, best first. The query may also name the brand. */
function searchModels(models: Model[], brands: Brand[], query: string): Model[] {
  const words = splitCarName(query);
  const keysByBrandId = new Map(brands.map((brand) => [brand.id, getNameKeys(brand)]));
  return models
    .flatMap((model) => {
      const rank = getMatchRank(model, keysByBrandId.get(model.brandId) ?? [], words);
      return rank === null ? [] : [{ model, rank }];
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ model }) => model);
}

function searchWithTypos(records: (Brand | Model)[], query: string): (Brand | Model)[] {
  const queryKey = splitCarName(query).join('');
  const candidates = records.filter((record) => getNameKeys(record)[0][0] === queryKey[0]);
  const miniSearch = new MiniSearch({ fields: ['name'] });
  miniSearch.addAll(candidates.map(({ name }, id) => ({ id, name })));
  return miniSearch.search(queryKey, { fuzzy: MAX_TYPO_SHARE }).map(({ id }) => candidates[id]);
}

/** Returns the picker's rows: the models of `brand`, or with no brand, brands and then models. */
export function searchCars(
  { brands, models }: { brands: Brand[]; models: Model[] },
  brand: Brand | null,
  query: string,
): (Brand | Model)[] {
  const candidates = brand ? models.filter(({ brandId }) => brandId === brand.id) : models;
  if (query.trim() === '') {
    return brand ? candidates : brands;
  }
  const brandCandidates = brand ? [] : brands;
  const matches = [
    ...searchBrands(brandCandidates, query),
    ...searchModels(candidates, brands, query),
  ];
  return matches.length > 0 ? matches : searchWithTypos([...brandCandidates, ...candidates], query);
}
