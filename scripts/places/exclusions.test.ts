import { assertOpenToCars, type Tags } from './exclusions';

describe('assertOpenToCars', () => {
  it.each<[Tags, string]>([
    [{ access: 'private' }, 'private'],
    [{ disused: 'yes' }, 'disused'],
    [{ motorcar: 'no' }, 'motorcar=no'],
    [{ scooter: 'yes' }, 'scooter=yes'],
    [{ operator: 'Ather Energy', motorcar: 'yes' }, 'named "ather"'],
    [{ name: 'Honda e:swap' }, 'named "swap"'],
    [{ name: 'Test Two-Wheeler Repairs' }, 'named "two wheeler"'],
  ])('refuses %j', (tags, expected) => {
    expect(() => assertOpenToCars(tags)).toThrow(expected);
  });

  it.each<Tags>([
    {},
    { access: 'customers' },
    { scooter: 'yes', motorcar: 'yes' },
    { scooter: 'yes', 'socket:type2_combo': '2' },
    { name: 'Solar Charger, Weather Office' },
    { name: 'Test Bike and Car Repairs' },
  ])('accepts %j', (tags) => {
    expect(() => assertOpenToCars(tags)).not.toThrow();
  });
});
