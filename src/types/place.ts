export const PLACE_KINDS = ['service', 'garage', 'charger'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface Coordinates {
  lat: number;
  lon: number;
}

/** A search result. It is held in memory only. */
export interface NearbyPlace extends Coordinates {
  id: string;
  /** Null when the source gives no name; the screen then shows the kind. */
  name: string | null;
  kind: PlaceKind;
  /** Haversine distance from `distanceOrigin`, rounded to 0.1 km. */
  distanceKm: number;
  /**
   * `position`: the given coordinates. `text-match`: the centre of the entries matching the city
   * or PIN. `pin-prefix`: the centre of the entries sharing the PIN's first three digits.
   */
  distanceOrigin: 'position' | 'text-match' | 'pin-prefix';
  phone: string | null;
  /** Empty when the source gives no address. */
  address: string;
  /** True when the coordinates are derived from the PIN code alone. */
  isApproximate: boolean;
  sourceYear: number | null;
}
