import type { LocationSource } from '../src/services/location';
import type { PlaceSearch } from '../src/services/placeSearch';
import type { NearbyPlace } from '../src/types/place';

export const FIXED_POSITION = { lat: 18.520431, lon: 73.856744 };

export function createPlace(overrides: Partial<NearbyPlace> = {}): NearbyPlace {
  return {
    id: 'stub-workshop',
    name: 'Stub workshop',
    kind: 'service',
    lat: 18.6283,
    lon: 73.8567,
    distanceKm: 12,
    distanceOrigin: 'position',
    phone: null,
    address: 'Stub address',
    isApproximate: false,
    sourceYear: 2026,
    ...overrides,
  };
}

/** All are 12 km from `FIXED_POSITION`. */
const FIXED_PLACES = [
  createPlace(),
  createPlace({ id: 'stub-garage', name: 'Stub garage', kind: 'garage', lat: 18.4125 }),
  createPlace({
    id: 'stub-charger',
    name: 'Stub charger',
    kind: 'charger',
    lat: 18.5204,
    lon: 73.9705,
  }),
];

/** Resolves every search to `response`, or rejects with it when it is an Error. */
export function createPlaceSearchStub(response: NearbyPlace[] | Error = FIXED_PLACES): PlaceSearch {
  const searchPlaces = () =>
    response instanceof Error ? Promise.reject(response) : Promise.resolve(response);
  return { searchByCoords: searchPlaces, searchByText: searchPlaces };
}

export function createLocationStub(overrides: Partial<LocationSource> = {}): LocationSource {
  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getPosition: async () => FIXED_POSITION,
    ...overrides,
  };
}
