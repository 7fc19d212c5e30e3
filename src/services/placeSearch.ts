import type { NearbyPlace } from '../types/place';
import type { Brand } from '../types/vehicle';

/**
 * A source of places. Both methods return, in any order, every garage, charger and service centre
 * of `brand` within `radiusKm`, and reject when the source is unavailable. The caller filters by
 * fuel type, sorts and limits the results.
 */
export interface PlaceSearch {
  searchByCoords(
    lat: number,
    lon: number,
    radiusKm: number,
    brand: Brand | null,
  ): Promise<NearbyPlace[]>;
  searchByText(cityOrPin: string, radiusKm: number, brand: Brand | null): Promise<NearbyPlace[]>;
}
