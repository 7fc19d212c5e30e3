import { CITY_NAMES } from './cityNames';
import { cityIndex, getCityKey } from './nameIndex';
import places from './places.json';

describe('CITY_NAMES', () => {
  it('lists the city of every bundled place', () => {
    const cities = places.flatMap((place) => place.city ?? []);
    expect(cities.filter((city) => !cityIndex.findKey(city))).toEqual([]);
  });

  it('has a Hindi name for every city', () => {
    expect(CITY_NAMES.filter((names) => !/\p{Script=Devanagari}/u.test(names.join()))).toEqual([]);
  });

  it('gives no name to two cities', () => {
    const conflicts = CITY_NAMES.filter((names) => new Set(names.map(getCityKey)).size > 1);
    expect(conflicts).toEqual([]);
  });

  it.each([
    ['Gurgaon', 'gurugram'],
    ['Trivandrum', 'thiruvananthapuram'],
    ['Vizag', 'visakhapatnam'],
    ['Thāne', 'thane'],
    ['गुडगांव', 'gurugram'],
    ['इन्दौर', 'indore'],
    ['गाजियाबाद', 'ghaziabad'],
  ])('maps "%s" to %s', (name, expected) => {
    expect(getCityKey(name)).toBe(expected);
  });
});
