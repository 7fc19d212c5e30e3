import { getCityKey } from '../../places/nameIndex';
import { normalizeText } from '../../places/normalizeText';
import type { PlaceRecord } from '../../places/placeRecord';
import { getDistanceKm } from '../../src/utils/geo';

export interface IndexedPlace {
  record: PlaceRecord;
  /** The file and row that `record` came from. */
  label: string;
}

/** Distances are rounded to 0.1 km, so this covers 150 m. */
const MAX_DUPLICATE_DISTANCE_KM = 0.1;
/** At least 170 m anywhere in India, so a duplicate is in the same or an adjacent cell. */
const CELL_SIZE_DEGREES = 0.002;
const CELL_OFFSETS = [-1, 0, 1];
const NO_NAME = '';
const ANY_NAME = '*';

function getNameKey(record: PlaceRecord): string {
  return normalizeText(record.name ?? NO_NAME);
}

function getCellKey(record: PlaceRecord, nameKey: string, latOffset = 0, lonOffset = 0): string {
  const latIndex = Math.floor(record.lat / CELL_SIZE_DEGREES) + latOffset;
  const lonIndex = Math.floor(record.lon / CELL_SIZE_DEGREES) + lonOffset;
  return [record.kind, record.brandId, nameKey, latIndex, lonIndex].join('|');
}

function getNeighborCellKeys(record: PlaceRecord, nameKey: string): string[] {
  return CELL_OFFSETS.flatMap((latOffset) =>
    CELL_OFFSETS.map((lonOffset) => getCellKey(record, nameKey, latOffset, lonOffset)),
  );
}

function getAddressKey(record: PlaceRecord): string {
  const segments = record.address
    .replace(/\b\d{6}\b/, '')
    .split(',')
    .map(getCityKey);
  return [record.kind, record.brandId, getNameKey(record), record.pin, segments.join(' ')].join(
    '|',
  );
}

/**
 * Finds repeated places without comparing every pair. Two records are duplicates if they have the
 * same id, or the same kind and brand and either:
 * - exact points within 150 m, and the same name or a missing one; or
 * - at least one approximate point, and the same name, address and PIN.
 */
export class DuplicateIndex {
  private readonly placesById = new Map<string, IndexedPlace>();
  private readonly placesByAddress = new Map<string, IndexedPlace>();
  private readonly placesByCell = new Map<string, IndexedPlace[]>();

  addPlace(place: IndexedPlace): void {
    const { record } = place;
    this.placesById.set(record.id, place);
    this.placesByAddress.set(getAddressKey(record), place);
    if (record.isApproximate) return;

    for (const nameKey of [getNameKey(record), ANY_NAME]) {
      const cellKey = getCellKey(record, nameKey);
      const cell = this.placesByCell.get(cellKey) ?? [];
      cell.push(place);
      this.placesByCell.set(cellKey, cell);
    }
  }

  findOriginal(record: PlaceRecord): IndexedPlace | undefined {
    return this.placesById.get(record.id) ?? this.findByAddress(record) ?? this.findByPoint(record);
  }

  private findByAddress(record: PlaceRecord): IndexedPlace | undefined {
    const place = this.placesByAddress.get(getAddressKey(record));
    return record.isApproximate || place?.record.isApproximate ? place : undefined;
  }

  private findByPoint(record: PlaceRecord): IndexedPlace | undefined {
    if (record.isApproximate) return undefined;

    const nameKeys = record.name === null ? [ANY_NAME] : [getNameKey(record), NO_NAME];
    for (const cellKey of nameKeys.flatMap((nameKey) => getNeighborCellKeys(record, nameKey))) {
      const original = this.placesByCell
        .get(cellKey)
        ?.find((place) => getDistanceKm(place.record, record) <= MAX_DUPLICATE_DISTANCE_KM);
      if (original) return original;
    }
    return undefined;
  }
}
