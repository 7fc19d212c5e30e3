import type { Coordinates, NearbyPlace } from '../src/types/place';
import { getDistanceKm } from '../src/utils/geo';
import { findMainCluster } from './cluster';
import {
  matchAddress,
  matchCity,
  matchCityInAddress,
  matchPinPrefix,
  matchPostalZone,
  matchState,
} from './matchPlaces';
import { parseQuery, type Query } from './parseQuery';
import type { PlaceRecord } from './placeRecord';

/** The point that distances are measured from. */
export interface SearchOrigin {
  coordinates: Coordinates;
  distanceOrigin: NearbyPlace['distanceOrigin'];
}

const PIN_PREFIX_LENGTH = 3;
const REGION_RADIUS_KM = 60;
/** Address matches are ambiguous if their main cluster holds less than this share of them. */
const MIN_CLUSTER_SHARE = 0.8;

function findCenter(matches: PlaceRecord[]): Coordinates | null {
  return findMainCluster(matches)?.center ?? null;
}

function findUnambiguousCenter(matches: PlaceRecord[]): Coordinates | null {
  const cluster = findMainCluster(matches);
  return cluster && cluster.pointCount / matches.length >= MIN_CLUSTER_SHARE
    ? cluster.center
    : null;
}

function findCityCenter(places: PlaceRecord[], query: Query): Coordinates | null {
  // A town that is not in CITY_NAMES is compared with each whole segment.
  const cityKeys =
    query.cityKeys.length > 0 ? query.cityKeys : query.segments.map((words) => words.join(' '));
  const centers = cityKeys.flatMap((cityKey) => {
    const matches = matchCity(places, cityKey);
    const localityCenter = findUnambiguousCenter(matchAddress(matches, query.localityWords));
    return localityCenter ?? findCenter(matches) ?? [];
  });
  // The last city is the region: "Thane, Mumbai" is Thane, but "Gandhinagar, Pune" is Pune.
  const regionCenter = centers[centers.length - 1];
  return centers.find((center) => getDistanceKm(center, regionCenter) <= REGION_RADIUS_KM) ?? null;
}

function findTextCenter(places: PlaceRecord[], query: Query): Coordinates | null {
  const statePlaces = query.stateKey ? matchState(places, query.stateKey) : places;
  if (query.pin) {
    return (
      findCenter(matchPinPrefix(places, query.pin)) ??
      findCityCenter(matchPostalZone(statePlaces, query.pin), query)
    );
  }

  const cityCenter = findCityCenter(statePlaces, query);
  if (cityCenter) return cityCenter;
  if (query.cityKeys.length > 0 && query.localityWords.length === 0) {
    return findUnambiguousCenter(matchCityInAddress(statePlaces, query.cityKeys[0]));
  }
  return findUnambiguousCenter(matchAddress(statePlaces, query.segments.flat()));
}

/** Resolves `cityOrPin` against `places`. Returns null if it is unmatched or ambiguous. */
export function findOrigin(places: PlaceRecord[], cityOrPin: string): SearchOrigin | null {
  const query = parseQuery(cityOrPin);

  const textCenter = findTextCenter(places, query);
  if (textCenter) return { coordinates: textCenter, distanceOrigin: 'text-match' };
  if (!query.pin) return null;

  const prefixCenter = findCenter(matchPinPrefix(places, query.pin.slice(0, PIN_PREFIX_LENGTH)));
  return prefixCenter && { coordinates: prefixCenter, distanceOrigin: 'pin-prefix' };
}
