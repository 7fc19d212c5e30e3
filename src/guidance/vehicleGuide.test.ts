import { createGuide, getIconIds } from '../../test/guides';

test.each([
  ['tata-nexon', 'diesel', 'dpf', true],
  ['tata-nexon', 'petrol', 'dpf', false],
  ['tata-nexon', 'petrol', 'cng-leak', true],
  ['tata-nexon', 'diesel', 'cng-leak', false],
  ['hyundai-verna', 'petrol', 'cng-leak', false],
  ['honda-city', 'petrol', 'ev-battery-fault', true],
  ['hyundai-verna', 'petrol', 'ev-battery-fault', false],
  ['skoda-slavia', 'petrol', 'epc', true],
  ['tata-nexon', 'petrol', 'epc', false],
  ['maruti-suzuki-invicto', 'petrol', 'pedal-misuse', true],
  [null, 'petrol', 'cng-leak', false],
  [null, 'ev', 'ev-battery-fault', true],
])('%s on %s has %s: %s', (modelId, fuelType, iconId, expected) => {
  expect(getIconIds(createGuide(modelId, fuelType)).includes(iconId)).toBe(expected);
});

test.each([
  ['petrol', 2024, true],
  ['petrol', null, true],
  ['petrol', 2017, false],
  ['diesel', null, false],
])('the Baleno manual covers a %s car from %s: %s', (fuelType, year, expected) => {
  expect(createGuide('maruti-suzuki-baleno', fuelType, { year }).manual !== null).toBe(expected);
});

test.each([
  ['petrol', ['fire', 'gas-smell', 'fuel-smell', 'flood']],
  ['diesel', ['fire', 'fuel-smell', 'flood']],
  ['ev', ['fire', 'flood']],
])('any %s car has the emergencies %j', (fuelType, expected) => {
  expect(createGuide(null, fuelType).emergencies.map(({ id }) => id)).toEqual(expected);
});
