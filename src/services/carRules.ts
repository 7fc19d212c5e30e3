import type { CarDetails, SavedCar } from '../types/car';
import { collapseWhitespace, convertToLatinDigits } from '../utils/text';

export const MAX_CAR_COUNT = 200;
export const MAX_NICKNAME_LENGTH = 30;
export const MIN_YEAR = 1990;

export type ParseResult<T> = { isValid: true; value: T } | { isValid: false };

export function getMaxYear(): number {
  return new Date().getFullYear() + 1;
}

/** Blank text parses to null. Length is counted in code points. */
export function parseNickname(text: string): ParseResult<string | null> {
  const nickname = collapseWhitespace(text);
  return [...nickname].length <= MAX_NICKNAME_LENGTH
    ? { isValid: true, value: nickname || null }
    : { isValid: false };
}

/** Blank text parses to null. */
export function parseYear(text: string): ParseResult<number | null> {
  const digits = convertToLatinDigits(text).trim();
  if (digits === '') {
    return { isValid: true, value: null };
  }
  const year = Number(digits);
  return /^\d{4}$/.test(digits) && year >= MIN_YEAR && year <= getMaxYear()
    ? { isValid: true, value: year }
    : { isValid: false };
}

function getNicknameKey({ nickname }: CarDetails): string {
  return collapseWhitespace(nickname ?? '')
    .normalize('NFC')
    .toLowerCase();
}

/** Returns the rule that saving `details` beside `otherCars` would break, or null. */
export function findCarConflict(
  details: CarDetails,
  otherCars: CarDetails[],
): 'duplicate' | 'limit-reached' | null {
  const isDuplicate = otherCars.some(
    (car) =>
      car.model.id === details.model.id &&
      car.fuelType === details.fuelType &&
      getNicknameKey(car) === getNicknameKey(details),
  );
  if (isDuplicate) {
    return 'duplicate';
  }
  return otherCars.length >= MAX_CAR_COUNT ? 'limit-reached' : null;
}

/** Returns the car `lastCarId` first, then the others by most recent use. */
export function sortCars(cars: SavedCar[], lastCarId: string | null): SavedCar[] {
  return [...cars].sort(
    (a, b) =>
      Number(b.id === lastCarId) - Number(a.id === lastCarId) ||
      Date.parse(b.lastUsedAt) - Date.parse(a.lastUsedAt),
  );
}
