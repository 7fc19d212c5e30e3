import { getOverpassRows } from './overpassRows';
import type { SourceRow } from './sourceRow';

const BRAND_INDEX = new Map([['kia', 'kia']]);
const CHARGER_TAGS = { amenity: 'charging_station' };

function getRow(overrides: object = {}): SourceRow {
  const element = { type: 'node', id: 7, lat: 18.5, lon: 73.8, tags: CHARGER_TAGS, ...overrides };
  const osm3s = { timestamp_osm_base: '2026-01-02T00:00:00Z' };
  return getOverpassRows(JSON.stringify({ osm3s, elements: [element] }), BRAND_INDEX)[0];
}

describe('Overpass rows', () => {
  it('labels a row with its element id', () => {
    expect(getRow().label).toBe('node/7');
  });

  it('reads the coordinates of a way from its center', () => {
    const row = getRow({
      type: 'way',
      lat: undefined,
      lon: undefined,
      center: { lat: 19, lon: 73 },
    });
    expect(row.parse().coordinates).toEqual({ lat: 19, lon: 73 });
  });

  it.each([
    [{}, { kind: 'charger', name: '', street: '', phone: '', asOf: '2026-01-02T00:00:00Z' }],
    [{ operator: 'Test Power' }, { name: 'Test Power' }],
    [{ check_date: '2024-05-06' }, { asOf: '2024-05-06' }],
    [{ 'contact:phone': '9876543210' }, { phone: '9876543210' }],
    [{ 'addr:housenumber': '4', 'addr:street': 'Tilak Road' }, { street: '4 Tilak Road' }],
  ])('maps the charger tags %j', (tags, expected) => {
    expect(getRow({ tags: { ...CHARGER_TAGS, ...tags } }).parse()).toMatchObject(expected);
  });

  it.each([
    [{ name: 'Test Motors' }, { kind: 'garage', brandId: null }],
    [{ name: 'Test Kia' }, { kind: 'service', brandId: 'kia' }],
    [
      { name: 'Test Motors', brand: 'KIA' },
      { kind: 'service', brandId: 'kia' },
    ],
  ])('classifies the repair shop %j', (tags, expected) => {
    expect(getRow({ tags: { shop: 'car_repair', ...tags } }).parse()).toMatchObject(expected);
  });

  it.each([
    [{ tags: { amenity: 'fuel' } }, 'neither shop=car_repair nor amenity=charging_station'],
    [{ tags: { ...CHARGER_TAGS, access: 'private' } }, 'private'],
    [{ type: 'way', lat: undefined }, 'export with "out center"'],
    [{ lat: 'north' }, 'lat: Invalid input'],
  ])('refuses an element with %j', (overrides, expected) => {
    expect(() => getRow(overrides).parse()).toThrow(expected);
  });

  it.each([
    ['{"elements": [', 'invalid JSON'],
    ['{"type": "FeatureCollection"}', 'not Overpass JSON'],
    ['{"elements": [], "remark": "runtime error: Query timed out"}', 'incomplete Overpass export'],
  ])('rejects the file %s', (text, expected) => {
    expect(() => getOverpassRows(text, BRAND_INDEX)).toThrow(expected);
  });
});
