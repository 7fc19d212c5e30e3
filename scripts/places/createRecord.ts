import { createHash } from 'node:crypto';
import { stripVTControlCharacters } from 'node:util';

import { normalizeText } from '../../places/normalizeText';
import type { PlaceRecord } from '../../places/placeRecord';
import { RowError } from './errors';
import { parsePhone, parsePin, parseYear } from './fields';
import { resolveCoordinates } from './resolveCoordinates';
import type { SourcePlace } from './sourceRow';

export interface RecordResult {
  record: PlaceRecord;
  /** One message for each invalid optional value that was stored as null. */
  warnings: string[];
}

const MAX_TEXT_LENGTH = 300;
/** About one metre. */
const COORDINATE_DECIMALS = 5;
const ID_LENGTH = 12;

function cleanText(field: string, text: string): string | null {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new RowError(`${field} exceeds ${MAX_TEXT_LENGTH} characters`);
  }
  const plainText = stripVTControlCharacters(text).normalize('NFC');
  return plainText.replace(/[\s\p{Cc}\u200b]+/gu, ' ').trim() || null;
}

/** Appends `city` and `pin` to `street`, unless it already has them. */
function formatAddress(street: string | null, city: string | null, pin: string | null): string {
  const segments = (street ?? '')
    .split(',')
    .map((segment) => normalizeText(segment.replace(/\d/g, '')));
  const hasCity = city !== null && segments.includes(normalizeText(city));
  const address = [street, hasCity ? null : city].filter(Boolean).join(', ');
  return pin && !address.includes(pin) ? `${address} ${pin}`.trim() : address;
}

/** The id is independent of row order, phone, year and the PIN table. */
function createId(osmId: string | null, place: Omit<PlaceRecord, 'id'>): string {
  if (osmId) return `osm-${osmId.replace('/', '-')}`;
  const identity = [
    place.kind,
    place.brandId,
    normalizeText(place.name ?? ''),
    normalizeText(place.address),
    place.isApproximate ? place.pin : [place.lat, place.lon],
  ];
  return createHash('sha256').update(JSON.stringify(identity)).digest('hex').slice(0, ID_LENGTH);
}

function getWarnings(source: SourcePlace, record: PlaceRecord): string[] {
  const warnings: string[] = [];
  if (source.pin && !record.pin) warnings.push(`PIN "${source.pin}" is not a six-digit PIN`);
  if (source.phone && !record.phone) warnings.push(`phone "${source.phone}" is not dialable`);
  if (source.asOf && !record.sourceYear)
    warnings.push(`date "${source.asOf}" has no four-digit year`);
  return warnings.map((warning) => `${warning}; stored as null`);
}

/** Converts `source` to an entry of places.json. Throws `RowError` if it is invalid. */
export function createRecord(source: SourcePlace): RecordResult {
  const street = cleanText('address', source.street);
  const city = cleanText('city', source.city);
  const pin = parsePin(source.pin);
  const { lat, lon } = resolveCoordinates(source.coordinates, city, pin);
  const place: Omit<PlaceRecord, 'id'> = {
    name: cleanText('name', source.name),
    kind: source.kind,
    brandId: source.brandId,
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lon: Number(lon.toFixed(COORDINATE_DECIMALS)),
    isApproximate: source.coordinates === null,
    address: formatAddress(street, city, source.isPinEstimated ? null : pin),
    city,
    state: cleanText('state', source.state),
    pin,
    phone: parsePhone(source.phone),
    sourceYear: parseYear(source.asOf),
  };
  const record = { id: createId(source.osmId, place), ...place };
  return { record, warnings: getWarnings(source, record) };
}
