import type { Coordinates, PlaceKind } from '../../src/types/place';

/** A place as its source states it. Missing text is an empty string. */
export interface SourcePlace {
  /** For example `node/123`; null if the place is not from OpenStreetMap. */
  osmId: string | null;
  name: string;
  kind: PlaceKind;
  brandId: string | null;
  coordinates: Coordinates | null;
  street: string;
  city: string;
  state: string;
  pin: string;
  /** An estimated PIN is searchable, but is left out of the displayed address. */
  isPinEstimated: boolean;
  phone: string;
  /** A year or a date. */
  asOf: string;
}

/** A CSV row or an Overpass element. */
export interface SourceRow {
  /** For example `line 4` or `node/123`. */
  label: string;
  /** Throws `RowError` if the row is invalid or excluded. */
  parse(): SourcePlace;
}
