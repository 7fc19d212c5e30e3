import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

import { normalizeText } from '../../places/normalizeText';
import { brandSchema } from '../catalog/schema';

/** Maps each normalized brand id, name, alias and service search term to the brand id. */
export type BrandIndex = ReadonlyMap<string, string>;

const brandNamesSchema = brandSchema
  .pick({ name: true, aliases: true, serviceSearchTerm: true })
  .loose();

/** Terms that are also initials, given names or common nouns, as in "Maruti Auto Works". */
const AMBIGUOUS_TERMS = new Set(['force', 'hm', 'jeep', 'maruti', 'merc', 'mg', 'mini', 'मारुति']);
const WORKSHOP_WORDS = /^(service|workshop|authori[sz]ed|सर्विस) /;
const ADDRESS_WORDS = /^(road|rd|marg|nagar|colony|circle|chowk) /;

export function loadBrandIndex(directory: string): BrandIndex {
  const brandIndex = new Map<string, string>();
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.yaml'))) {
    const id = path.basename(fileName, '.yaml');
    const brand = brandNamesSchema.parse(
      parse(readFileSync(path.join(directory, fileName), 'utf8')),
    );
    for (const term of [id, brand.name, brand.serviceSearchTerm, ...brand.aliases]) {
      brandIndex.set(normalizeText(term), id);
    }
  }
  return brandIndex;
}

export function findBrandId(brandIndex: BrandIndex, brandName: string): string | null {
  return brandIndex.get(normalizeText(brandName)) ?? null;
}

function hasBrandTerm(normalizedName: string, term: string): boolean {
  const [, followingText] = ` ${normalizedName} `.split(` ${term} `);
  if (followingText === undefined || ADDRESS_WORDS.test(followingText)) return false;
  return !AMBIGUOUS_TERMS.has(term) || WORKSHOP_WORDS.test(followingText);
}

/** Returns the one brand in `workshopName`, or null if it names none or several. */
export function findBrandIdInName(brandIndex: BrandIndex, workshopName: string): string | null {
  const normalizedName = normalizeText(workshopName);
  const brandIds = [...brandIndex]
    .filter(([term]) => hasBrandTerm(normalizedName, term))
    .map(([, brandId]) => brandId);
  return new Set(brandIds).size === 1 ? brandIds[0] : null;
}
