import { createPlace, createPlaceSearchStub, FIXED_POSITION } from '../../test/stubs';
import { findNearbyPlaces, isValidCityOrPin } from './nearbyPlaces';

const query = { origin: FIXED_POSITION, radiusKm: 5, brand: null, fuelType: 'petrol' };

async function findDistances(distances) {
  const source = createPlaceSearchStub(distances.map((distanceKm) => createPlace({ distanceKm })));
  const { places } = await findNearbyPlaces(source, query);
  return places.map(({ distanceKm }) => distanceKm);
}

test('sorts by distance', async () => {
  expect(await findDistances([3, 0.4, 2])).toEqual([0.4, 2, 3]);
});

test('drops places beyond the radius', async () => {
  expect(await findDistances([5, 5.1])).toEqual([5]);
});

test('keeps at most 30 places', async () => {
  expect(await findDistances(Array(31).fill(1))).toHaveLength(30);
});

test('widens to 25 km and no further', async () => {
  expect(await findDistances([25, 25.1])).toEqual([25]);
});

test.each([
  ['ev', 1],
  ['petrol', 0],
])('a %s car gets %i of one charger', async (fuelType, expectedCount) => {
  const source = createPlaceSearchStub([createPlace({ kind: 'charger' })]);
  const { places } = await findNearbyPlaces(source, { ...query, fuelType });
  expect(places).toHaveLength(expectedCount);
});

test.each([
  ['560 001', true],
  ['पुणे', true],
  ['5600', false],
  ['  ', false],
])('isValidCityOrPin("%s") is %s', (text, expected) => {
  expect(isValidCityOrPin(text)).toBe(expected);
});
