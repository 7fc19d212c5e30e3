import type { NearbyPlace } from '../src/types/place';

/** An entry of places.json. */
export interface PlaceRecord extends Omit<NearbyPlace, 'distanceKm' | 'distanceOrigin'> {
  /** The catalog brand of a service centre; null for a garage or charger. */
  brandId: string | null;
  city: string | null;
  state: string | null;
  pin: string | null;
}
