import type { Coordinates } from '../../src/types/place';
import { getDistanceKm } from '../../src/utils/geo';
import { RowError } from './errors';
import { findCityCoordinates, findPinCoordinates, isInIndia } from './gazetteer';

const MAX_OFFSET_KM = 60;

function getPinCoordinates(pin: string | null): Coordinates {
  if (!pin) throw new RowError('no coordinates and no six-digit PIN');
  const coordinates = findPinCoordinates(pin);
  if (!coordinates) throw new RowError(`PIN ${pin} is not in the PIN table; add lat and lon`);
  return coordinates;
}

/** Returns why `point` contradicts `city`, or `pin` if the gazetteer lacks `city`. */
function findMismatch(point: Coordinates, city: string | null, pin: string | null): string | null {
  const cityPoints = city ? findCityCoordinates(city) : [];
  if (cityPoints.length > 0) {
    const offsetKm = Math.min(...cityPoints.map((cityPoint) => getDistanceKm(point, cityPoint)));
    return offsetKm > MAX_OFFSET_KM ? `${Math.round(offsetKm)} km from city "${city}"` : null;
  }

  const pinPoint = pin ? findPinCoordinates(pin) : null;
  // The PIN table has some erroneous points abroad.
  if (!pinPoint || !isInIndia(pinPoint)) return null;
  const offsetKm = getDistanceKm(point, pinPoint);
  return offsetKm > MAX_OFFSET_KM ? `${Math.round(offsetKm)} km from PIN ${pin}` : null;
}

/**
 * Returns `coordinates`, or those of `pin` if they are null. Throws `RowError` if the result is
 * outside India or more than `MAX_OFFSET_KM` from the stated location.
 */
export function resolveCoordinates(
  coordinates: Coordinates | null,
  city: string | null,
  pin: string | null,
): Coordinates {
  const point = coordinates ?? getPinCoordinates(pin);
  const subject = coordinates ? `point ${point.lat}, ${point.lon}` : `the point of PIN ${pin}`;

  if (!isInIndia(point)) {
    const isSwapped = isInIndia({ lat: point.lon, lon: point.lat });
    throw new RowError(
      `${subject} is outside India${isSwapped ? '; lat and lon may be swapped' : ''}`,
    );
  }
  const mismatch = findMismatch(point, city, pin);
  if (mismatch) throw new RowError(`${subject} is ${mismatch}`);
  return point;
}
