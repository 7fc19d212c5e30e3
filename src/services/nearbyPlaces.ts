import type { Coordinates, NearbyPlace } from '../types/place';
import type { Brand, FuelType } from '../types/vehicle';
import { convertToLatinDigits } from '../utils/text';
import type { PlaceSearch } from './placeSearch';

const WIDEST_RADIUS_KM = 25;
const MAX_PLACE_COUNT = 30;

export interface NearbyQuery {
  /** A position, or a city or PIN as typed. */
  origin: Coordinates | string;
  radiusKm: number;
  brand: Brand | null;
  fuelType: FuelType | null;
}

export interface NearbyResult {
  places: NearbyPlace[];
  /** The radius that was finally searched. */
  radiusKm: number;
}

/** Returns false for blank text and for a number that does not have a PIN's six digits. */
export function isValidCityOrPin(text: string): boolean {
  const compactText = convertToLatinDigits(text).replace(/[\s.,-]/g, '');
  return /\D/.test(compactText) || compactText.length === 6;
}

async function searchWithinRadius(source: PlaceSearch, query: NearbyQuery): Promise<NearbyResult> {
  const { origin, radiusKm, brand, fuelType } = query;
  const candidates =
    typeof origin === 'string'
      ? await source.searchByText(origin, radiusKm, brand)
      : await source.searchByCoords(origin.lat, origin.lon, radiusKm, brand);
  const places = candidates
    .filter((place) => place.distanceKm <= radiusKm)
    .filter((place) => place.kind !== 'charger' || fuelType === 'ev')
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, MAX_PLACE_COUNT);
  return { places, radiusKm };
}

/** Returns the nearest places, widening the radius once when there are none. */
export async function findNearbyPlaces(
  source: PlaceSearch,
  query: NearbyQuery,
): Promise<NearbyResult> {
  const result = await searchWithinRadius(source, query);
  if (result.places.length > 0 || query.radiusKm >= WIDEST_RADIUS_KM) {
    return result;
  }
  return searchWithinRadius(source, { ...query, radiusKm: WIDEST_RADIUS_KM });
}
