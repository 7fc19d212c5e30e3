import { createRecord } from './createRecord';
import type { SourcePlace } from './sourceRow';

const SOURCE: SourcePlace = {
  osmId: null,
  name: 'Test Garage',
  kind: 'garage',
  brandId: null,
  coordinates: { lat: 28.63, lon: 77.22 },
  street: '4 Janpath',
  city: 'New Delhi',
  state: 'Delhi',
  pin: '110001',
  isPinEstimated: false,
  phone: '',
  asOf: '',
};
const MUMBAI = { lat: 19.07, lon: 72.88 };

describe('createRecord', () => {
  it('keeps stated coordinates', () => {
    expect(createRecord(SOURCE).record).toMatchObject({
      lat: 28.63,
      lon: 77.22,
      isApproximate: false,
    });
  });

  it('locates a place without coordinates by its PIN', () => {
    const { record } = createRecord({ ...SOURCE, coordinates: null });
    expect(record).toMatchObject({ lat: 28.63274, lon: 77.2196, isApproximate: true });
  });

  it('stores missing values as null', () => {
    const { record } = createRecord({ ...SOURCE, name: '', city: '', pin: '' });
    expect(record).toMatchObject({
      name: null,
      city: null,
      pin: null,
      phone: null,
      sourceYear: null,
    });
  });

  it('warns about a phone number that is not dialable', () => {
    const { warnings } = createRecord({ ...SOURCE, phone: '12345' });
    expect(warnings).toEqual(['phone "12345" is not dialable; stored as null']);
  });

  it.each<[Partial<SourcePlace>, string]>([
    [{}, '4 Janpath, New Delhi 110001'],
    [{ isPinEstimated: true }, '4 Janpath, New Delhi'],
    [{ street: '4  Janpath,\nNew Delhi 110001' }, '4 Janpath, New Delhi 110001'],
    [{ street: '', city: '', pin: '' }, ''],
  ])('formats the address for %j', (overrides, expected) => {
    expect(createRecord({ ...SOURCE, ...overrides }).record.address).toBe(expected);
  });

  it('keeps the id when the phone and year change', () => {
    const { record } = createRecord({ ...SOURCE, phone: '9876543210', asOf: '2026' });
    expect(record.id).toBe(createRecord(SOURCE).record.id);
  });

  it.each<[Partial<SourcePlace>, RegExp]>([
    [{ coordinates: { lat: 27.71, lon: 85.32 } }, /outside India$/],
    [{ coordinates: { lat: 77.22, lon: 28.63 } }, /lat and lon may be swapped/],
    [{ coordinates: MUMBAI }, /km from city "New Delhi"/],
    [{ coordinates: MUMBAI, city: '' }, /km from PIN 110001/],
    [{ coordinates: null, city: 'Bombay' }, /PIN 110001 is \d+ km from city "Bombay"/],
    [{ coordinates: null, pin: '' }, /no coordinates and no six-digit PIN/],
    [{ coordinates: null, pin: '119999' }, /not in the PIN table/],
  ])('refuses %j', (overrides, expected) => {
    expect(() => createRecord({ ...SOURCE, ...overrides })).toThrow(expected);
  });
});
