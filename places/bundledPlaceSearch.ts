import type { PlaceSearch } from '../src/services/placeSearch';
import type { NearbyPlace } from '../src/types/place';
import type { Brand } from '../src/types/vehicle';
import { getDistanceKm } from '../src/utils/geo';
import { findOrigin, type SearchOrigin } from './findOrigin';
import type { PlaceRecord } from './placeRecord';

function listPlacesInRadius(
  places: PlaceRecord[],
  { coordinates, distanceOrigin }: SearchOrigin,
  radiusKm: number,
  brand: Brand | null,
): NearbyPlace[] {
  return places
    .filter((place) => place.kind !== 'service' || place.brandId === brand?.id)
    .filter((place) => getDistanceKm(coordinates, place) <= radiusKm)
    .map((place) => ({
      id: place.id,
      name: place.name,
      kind: place.kind,
      lat: place.lat,
      lon: place.lon,
      distanceKm: getDistanceKm(coordinates, place),
      distanceOrigin,
      phone: place.phone,
      address: place.address,
      isApproximate: place.isApproximate,
      sourceYear: place.sourceYear,
    }));
}

/** Creates an offline `PlaceSearch`. `loadPlaces` is called by the first search. */
export function createBundledPlaceSearch(loadPlaces: () => PlaceRecord[]): PlaceSearch {
  let loadedPlaces: PlaceRecord[] | undefined;

  function getPlaces(): PlaceRecord[] {
    loadedPlaces ??= loadPlaces();
    return loadedPlaces;
  }

  return {
    async searchByCoords(lat, lon, radiusKm, brand) {
      const origin: SearchOrigin = { coordinates: { lat, lon }, distanceOrigin: 'position' };
      return listPlacesInRadius(getPlaces(), origin, radiusKm, brand);
    },

    async searchByText(cityOrPin, radiusKm, brand) {
      const origin = findOrigin(getPlaces(), cityOrPin);
      return origin ? listPlacesInRadius(getPlaces(), origin, radiusKm, brand) : [];
    },
  };
}
