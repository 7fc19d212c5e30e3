import { getDistanceKm } from './geo';

const MUMBAI = { lat: 19.076, lon: 72.8777 };
const PUNE = { lat: 18.5204, lon: 73.8567 };

describe('getDistanceKm', () => {
  it('returns 0 for identical points', () => {
    expect(getDistanceKm(PUNE, PUNE)).toBe(0);
  });

  it('returns the great-circle distance between two cities', () => {
    expect(getDistanceKm(MUMBAI, PUNE)).toBe(120.2);
  });

  it.each([
    [0.0013, 0.1],
    [0.0014, 0.2],
    [1, 111.2],
  ])('rounds %f degrees of latitude to %f km', (lat, expected) => {
    expect(getDistanceKm({ lat: 0, lon: 0 }, { lat, lon: 0 })).toBe(expected);
  });

  it('returns half the circumference for antipodal points', () => {
    expect(getDistanceKm({ lat: 12, lon: 77 }, { lat: -12, lon: -103 })).toBe(20015.1);
  });
});
