import { findModel } from '../services/catalog';
import { findManualLink, getManualPageUrl } from './manuals';

test.each([
  [2015, 'Sep 2020 to Jan 2024'],
  [2021, 'Sep 2020 to Jan 2024'],
  [2025, 'Jan 2024 onwards'],
  [null, 'Jan 2024 onwards'],
])('a Creta from %s links to the "%s" manual', (year, expected) => {
  expect(findManualLink(findModel('hyundai-creta'), year).note.en).toBe(expected);
});

describe('getManualPageUrl', () => {
  const manuals = [
    { url: 'https://maker.test/2025.pdf', rows: [{ iconId: 'abs', manualPage: 7 }] },
  ];

  test('adds the page for the edition that was read', () => {
    const link = { url: 'https://maker.test/2025.pdf' };
    expect(getManualPageUrl(link, manuals, 'abs')).toBe('https://maker.test/2025.pdf#page=7');
  });

  test('adds no page for another edition', () => {
    const link = { url: 'https://maker.test/2026.pdf' };
    expect(getManualPageUrl(link, manuals, 'abs')).toBe(link.url);
  });
});
