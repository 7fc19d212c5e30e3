import { Platform } from 'react-native';

import { createPlace } from '../../test/stubs';
import { getCallUrl, getDirectionsUrl } from './externalLinks';

test('a call link keeps only dialable characters', () => {
  expect(getCallUrl('1800 209-8282')).toBe('tel:18002098282');
});

test("directions open the platform's maps app at the point", () => {
  const expected = {
    android: 'geo:0,0?q=18.5%2C73.8',
    ios: 'https://maps.apple.com/?daddr=18.5%2C73.8',
  };
  expect(getDirectionsUrl(createPlace({ lat: 18.5, lon: 73.8 }))).toBe(expected[Platform.OS]);
});

test('directions to an approximate place use its encoded address', () => {
  const place = createPlace({ isApproximate: true, name: 'A&B', address: '#1 Road' });
  expect(getDirectionsUrl(place)).toMatch(/=A%26B%2C%20%231%20Road$/);
});
