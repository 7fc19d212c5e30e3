import { normalizeText } from '../../places/normalizeText';
import { RowError } from './errors';

/** OpenStreetMap tags. A CSV row supplies `name`, `brand` and `access`. */
export type Tags = Partial<Record<string, string>>;

const PRIVATE_VALUES = new Set(['private', 'no', 'permit', 'employees', 'residents']);
const ALLOWED_VALUES = new Set(['yes', 'designated']);
const CAR_SOCKET_KEYS = ['type2', 'type2_cable', 'type2_combo', 'ccs', 'chademo', 'gb_dc'].map(
  (socket) => `socket:${socket}`,
);
const OTHER_VEHICLE_KEYS = [
  'scooter',
  'motorcycle',
  'bicycle',
  'bus',
  'hgv',
  'battery_swapping',
  'charging_station:battery_swapping',
];
const SCOOTER_NETWORKS =
  /\b(ather|ola|vida|hero|yulu|yuma|baaz|indofast|battery smart|sun mobility|royal enfield)\b/;
const OTHER_VEHICLE_WORDS =
  /\b(scooters?|bikes?|(motor|bi)?cycles?|(two|2) ?wheelers?|swap(ping)?|(city |fresh)bus)\b/;
const CAR_WORDS = /\b(cars?|(four|4) ?wheelers?)\b/;

function isAllowed(tags: Tags, key: string): boolean {
  return ALLOWED_VALUES.has(tags[key] ?? '');
}

function hasCarEquipment(tags: Tags): boolean {
  return [...CAR_SOCKET_KEYS, 'capacity:motorcar'].some(
    (key) => ![undefined, 'no', '0'].includes(tags[key]),
  );
}

/** Returns the tag or word showing that the place does not serve cars, if there is one. */
function findOtherVehicleEvidence(tags: Tags): string | null {
  if (tags.motorcar === 'no') return 'motorcar=no';
  if (hasCarEquipment(tags)) return null;

  const names = normalizeText([tags.name, tags['name:en'], tags.brand, tags.operator].join(' '));
  if (CAR_WORDS.test(names)) return null;
  // Names outrank motorcar=yes, which mappers also put on a scooter point's household socket.
  const nameMatch = SCOOTER_NETWORKS.exec(names) ?? OTHER_VEHICLE_WORDS.exec(names);
  if (nameMatch) return `named "${nameMatch[0]}"`;

  if (isAllowed(tags, 'motorcar')) return null;
  const key = OTHER_VEHICLE_KEYS.find((vehicleKey) => isAllowed(tags, vehicleKey));
  return key ? `${key}=${tags[key]}` : null;
}

/** Throws `RowError` if the place is private, disused or only for other vehicles. */
export function assertOpenToCars(tags: Tags): void {
  if (PRIVATE_VALUES.has(normalizeText(tags.access ?? ''))) {
    throw new RowError(`private (access=${tags.access})`);
  }
  if (tags.disused === 'yes' || tags['disused:amenity'] || tags['disused:shop']) {
    throw new RowError('disused');
  }
  const evidence = findOtherVehicleEvidence(tags);
  if (evidence) throw new RowError(`for scooters or other vehicles, not cars (${evidence})`);
}
