import { z } from 'zod';

import { findBrandId, findBrandIdInName, type BrandIndex } from './brands';
import { getErrorMessage, InputError, RowError } from './errors';
import { assertOpenToCars, type Tags } from './exclusions';
import { assertRowCount } from './limits';
import type { SourcePlace, SourceRow } from './sourceRow';

const exportSchema = z.object({
  elements: z.array(z.unknown()),
  osm3s: z.object({ timestamp_osm_base: z.string().optional() }).optional(),
  remark: z.string().optional(),
});
const coordinatesSchema = z.object({ lat: z.number(), lon: z.number() });
const identitySchema = z.object({ type: z.enum(['node', 'way', 'relation']), id: z.int() });
const elementSchema = identitySchema.extend({
  ...coordinatesSchema.partial().shape,
  center: coordinatesSchema.optional(),
  timestamp: z.string().optional(),
  tags: z.record(z.string(), z.string()).default({}),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(`invalid JSON: ${getErrorMessage(error)}`);
  }
}

function getKindAndBrand(
  tags: Tags,
  brandIndex: BrandIndex,
): Pick<SourcePlace, 'kind' | 'brandId'> {
  if (tags.amenity === 'charging_station') return { kind: 'charger', brandId: null };
  if (tags.shop !== 'car_repair') {
    throw new RowError('neither shop=car_repair nor amenity=charging_station');
  }
  const brandId = tags.brand
    ? (findBrandId(brandIndex, tags.brand) ?? findBrandIdInName(brandIndex, tags.brand))
    : findBrandIdInName(brandIndex, tags['name:en'] ?? tags.name ?? '');
  return { kind: brandId ? 'service' : 'garage', brandId };
}

function getStreet(tags: Tags): string {
  const streetLine = [tags['addr:housenumber'], tags['addr:street']].filter(Boolean).join(' ');
  const segments = [streetLine, tags['addr:place'], tags['addr:suburb']].filter(Boolean);
  return tags['addr:full'] ?? tags.address ?? segments.join(', ');
}

function parseElement(value: unknown, exportDate: string, brandIndex: BrandIndex): SourcePlace {
  const { data: element, error } = elementSchema.safeParse(value);
  if (error) {
    const [issue] = error.issues;
    throw new RowError(`${issue.path.join('.') || 'element'}: ${issue.message}`);
  }

  const tags: Tags = element.tags;
  const kindAndBrand = getKindAndBrand(tags, brandIndex);
  assertOpenToCars(tags);
  const { lat, lon } = element.center ?? element;
  if (lat === undefined || lon === undefined) {
    throw new RowError('no coordinates; export with "out center"');
  }

  return {
    osmId: `${element.type}/${element.id}`,
    name: tags['name:en'] ?? tags.name ?? tags.brand ?? tags.operator ?? '',
    ...kindAndBrand,
    coordinates: { lat, lon },
    street: getStreet(tags),
    city: tags['addr:city'] ?? '',
    state: tags['addr:state'] ?? '',
    pin: tags['addr:postcode'] ?? '',
    isPinEstimated: false,
    phone: tags.phone ?? tags['contact:phone'] ?? tags['contact:mobile'] ?? '',
    asOf: tags.check_date ?? tags['survey:date'] ?? element.timestamp ?? exportDate,
  };
}

function getLabel(element: unknown, index: number): string {
  const { data: identity } = identitySchema.safeParse(element);
  return identity ? `${identity.type}/${identity.id}` : `elements[${index}]`;
}

export function getOverpassRows(text: string, brandIndex: BrandIndex): SourceRow[] {
  const { data } = exportSchema.safeParse(parseJson(text));
  if (!data) {
    throw new InputError('not Overpass JSON: expected an object with an "elements" array');
  }
  // Overpass reports a timeout in `remark`, beside the partial results.
  if (data.remark?.includes('error')) {
    throw new InputError(`incomplete Overpass export: ${data.remark}`);
  }
  assertRowCount(data.elements.length);

  const exportDate = data.osm3s?.timestamp_osm_base ?? '';
  return data.elements.map((element, index) => ({
    label: getLabel(element, index),
    parse: () => parseElement(element, exportDate, brandIndex),
  }));
}
