import { findCarConflict, parseNickname, parseYear } from './carRules';

const nextYear = new Date().getFullYear() + 1;

test.each([
  ['', null],
  [' 1990 ', 1990],
  ['२०२०', 2020],
  [`${nextYear}`, nextYear],
])('parseYear("%s") is %s', (text, value) => {
  expect(parseYear(text)).toEqual({ isValid: true, value });
});

test.each(['1989', `${nextYear + 1}`, '20', '2e3', '2020.5', 'abcd'])(
  'parseYear rejects "%s"',
  (text) => {
    expect(parseYear(text).isValid).toBe(false);
  },
);

test.each([
  ['   ', null],
  [' घर की  गाड़ी ', 'घर की गाड़ी'],
  ['🚗'.repeat(30), '🚗'.repeat(30)],
])('parseNickname("%s") is %s', (text, value) => {
  expect(parseNickname(text)).toEqual({ isValid: true, value });
});

test('parseNickname rejects 31 characters', () => {
  expect(parseNickname('x'.repeat(31)).isValid).toBe(false);
});

test.each([
  [{ nickname: ' FAMILY car ' }, 'duplicate'],
  [{ year: 2020 }, 'duplicate'],
  [{ nickname: 'Office car' }, null],
  [{ nickname: null }, null],
  [{ fuelType: 'diesel' }, null],
])('a copy of a saved car with %j has the conflict %s', (changes, expected) => {
  const car = { model: { id: 'tata-nexon' }, fuelType: 'petrol', nickname: 'Family car' };
  expect(findCarConflict({ ...car, ...changes }, [car])).toBe(expected);
});
