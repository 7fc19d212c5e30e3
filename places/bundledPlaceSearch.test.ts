import type { NearbyPlace } from '../src/types/place';
import type { Brand } from '../src/types/vehicle';
import { createBundledPlaceSearch } from './bundledPlaceSearch';
import type { PlaceRecord } from './placeRecord';

const KIA: Brand = {
  id: 'kia',
  name: 'Kia',
  aliases: [],
  logoAsset: null,
  roadsideHelpline: null,
  serviceSearchTerm: 'Kia',
  serviceLocatorUrl: null,
  manualPortalUrl: null,
  evManualPortalUrl: null,
};
const PUNE = { city: 'Pune', state: 'Maharashtra', pin: '411005', lat: 18.52, lon: 73.85 };
const MUMBAI = { city: 'Mumbai', state: 'Maharashtra', pin: '400051', lat: 19.06, lon: 72.86 };
const THANE = { city: 'Thane', state: 'Maharashtra', pin: '400601', lat: 19.2, lon: 72.98 };
const BENGALURU = { city: 'Bengaluru', state: 'Karnataka', pin: '560001', lat: 12.97, lon: 77.59 };
const DELHI = { city: 'New Delhi', state: 'Delhi', pin: '110001', lat: 28.63, lon: 77.22 };
const MEERUT = { city: 'Meerut', state: 'Uttar Pradesh', pin: '250002', lat: 28.98, lon: 77.7 };

/** Creates a garage in Pune, unless `overrides` says otherwise. */
function createPlace(id: string, overrides: Partial<PlaceRecord> = {}): PlaceRecord {
  return {
    id,
    name: 'Test Garage',
    kind: 'garage',
    brandId: null,
    isApproximate: false,
    address: '',
    phone: null,
    sourceYear: null,
    ...PUNE,
    ...overrides,
  };
}

function searchFromPune(places: PlaceRecord[], brand: Brand | null = null): Promise<NearbyPlace[]> {
  return createBundledPlaceSearch(() => places).searchByCoords(PUNE.lat, PUNE.lon, 5, brand);
}

function searchText(places: PlaceRecord[], text: string): Promise<NearbyPlace[]> {
  return createBundledPlaceSearch(() => places).searchByText(text, 5, null);
}

function getIds(places: NearbyPlace[]): string[] {
  return places.map((place) => place.id);
}

describe('loading', () => {
  it('loads nothing before the first search', () => {
    const loadPlaces = jest.fn(() => []);
    createBundledPlaceSearch(loadPlaces);
    expect(loadPlaces).not.toHaveBeenCalled();
  });

  it('loads once for several searches', async () => {
    const loadPlaces = jest.fn(() => []);
    const search = createBundledPlaceSearch(loadPlaces);
    await search.searchByCoords(18, 73, 5, null);
    await search.searchByText('Pune', 5, null);
    expect(loadPlaces).toHaveBeenCalledTimes(1);
  });

  it('rejects when loading fails', async () => {
    const search = createBundledPlaceSearch(() => {
      throw new Error('load failed');
    });
    await expect(search.searchByText('Pune', 5, null)).rejects.toThrow('load failed');
  });
});

describe('searchByCoords', () => {
  const places = [
    createPlace('garage'),
    createPlace('charger', { kind: 'charger' }),
    createPlace('kia', { kind: 'service', brandId: 'kia' }),
    createPlace('honda', { kind: 'service', brandId: 'honda' }),
  ];

  it("returns garages, chargers and the brand's service centres", async () => {
    expect(getIds(await searchFromPune(places, KIA))).toEqual(['garage', 'charger', 'kia']);
  });

  it('returns no service centre for a null brand', async () => {
    expect(getIds(await searchFromPune(places, null))).toEqual(['garage', 'charger']);
  });

  it('treats the radius as inclusive', async () => {
    const edgePlaces = [
      createPlace('5.0 km', { lat: 18.565 }),
      createPlace('5.1 km', { lat: 18.566 }),
    ];
    expect(getIds(await searchFromPune(edgePlaces))).toEqual(['5.0 km']);
  });

  it('maps a record to a NearbyPlace', async () => {
    const fields = {
      lat: 18.53,
      phone: '+912020000000',
      address: 'Baner, Pune',
      isApproximate: true,
      sourceYear: 2020,
    };
    expect(await searchFromPune([createPlace('a', fields)])).toEqual([
      {
        ...fields,
        id: 'a',
        name: 'Test Garage',
        kind: 'garage',
        lon: 73.85,
        distanceKm: 1.1,
        distanceOrigin: 'position',
      },
    ]);
  });
});

describe('searchByText', () => {
  const places = [
    createPlace('pune', { address: '180 MG Road, Camp, Pune' }),
    createPlace('mumbai', { ...MUMBAI, address: 'Plot 15, Sector 2, Bandra East, Mumbai' }),
    createPlace('thane', { ...THANE, address: 'Sector 15, Mumbai-Nashik Highway, Thane' }),
    createPlace('bengaluru', {
      ...BENGALURU,
      address: 'Mysore Bank Circle, Old Madras Road, Bengaluru',
    }),
    createPlace('delhi', { ...DELHI, address: 'MG Road, Najafgarh Road, New Delhi' }),
    createPlace('meerut', { ...MEERUT, address: 'Delhi Road, Meerut' }),
  ];

  it.each([
    ['Bangalore', 'bengaluru'],
    ['bengaluru ', 'bengaluru'],
    ['560 001', 'bengaluru'],
    ['560-001', 'bengaluru'],
    ['५६०००१', 'bengaluru'],
    ['पुणे', 'pune'],
    ['Pune, Maharashtra', 'pune'],
    ['पुणे महाराष्ट्र भारत', 'pune'],
    ['Pune 411001', 'pune'],
    ['Kothrud Pune', 'pune'],
    ['MG Road, Pune', 'pune'],
    ['Bombay', 'mumbai'],
    ['मुम्बई', 'mumbai'],
    ['bandra', 'mumbai'],
    ['Thane, Mumbai', 'thane'],
    ['Sector 15', 'thane'],
    ['Delhi NCR', 'delhi'],
    ['नई दिल्ली', 'delhi'],
    ['Delhi Road', 'meerut'],
    ['Delhi Rd Meerut', 'meerut'],
    ['Delhi Public School, Pune', 'pune'],
    ['Old Madras Road', 'bengaluru'],
    ['Mysore Bank Circle', 'bengaluru'],
  ])('resolves "%s" to %s', async (text, id) => {
    expect(await searchText(places, text)).toMatchObject([
      { id, distanceKm: 0, distanceOrigin: 'text-match' },
    ]);
  });

  it.each([
    ['empty text', ''],
    ['punctuation', ' ,.*( '],
    ['part of a word', 'Pun'],
    ['a house number', '180'],
    ['an incomplete PIN', '41100'],
    ['a seven-digit number', '4110055'],
    ['a PIN whose prefix has no entry', '799001'],
    ['a state', 'Maharashtra'],
    ['a road in several cities', 'MG Road'],
    ['a city in another state', 'Pune, Bihar'],
    ['a city in another postal zone', 'Pune 824101'],
    ['a city that only names a road', 'Madras'],
    ['an unlisted town that only names a road', 'Najafgarh'],
    ['a city that only names a landmark', 'Mysore'],
    ['a locality named after a city', 'Mumbai Naka'],
  ])('returns nothing for %s', async (_description, text) => {
    expect(await searchText(places, text)).toEqual([]);
  });

  it('falls back to the first three digits of a PIN with no entry', async () => {
    expect(await searchText(places, '411099')).toMatchObject([
      { id: 'pune', distanceOrigin: 'pin-prefix' },
    ]);
  });

  it('matches a city that is not in CITY_NAMES', async () => {
    const town = createPlace('town', { city: 'Talegaon Dabhade' });
    expect(getIds(await searchText([town], 'talegaon dabhade, MH'))).toEqual(['town']);
  });

  it('matches a city at the end of an address', async () => {
    const place = createPlace('a', { city: null, address: '4 Tilak Road Poona 411002' });
    expect(getIds(await searchText([place], 'पुणे'))).toEqual(['a']);
  });

  it('distinguishes Navi Mumbai from Mumbai', async () => {
    const cityPlaces = [
      createPlace('mumbai', MUMBAI),
      createPlace('navi-mumbai', { ...MUMBAI, city: 'Navi Mumbai', lon: 73.01 }),
    ];
    expect(getIds(await searchText(cityPlaces, 'Navi Mumbai'))).toEqual(['navi-mumbai']);
  });

  it('computes the center from the entries of every brand', async () => {
    const cityPlaces = [
      createPlace('garage'),
      createPlace('honda', { kind: 'service', brandId: 'honda', lat: 18.56 }),
    ];
    expect(await searchText(cityPlaces, 'Pune')).toMatchObject([{ id: 'garage', distanceKm: 2.2 }]);
  });

  it('centers on the locality typed with a city', async () => {
    const cityPlaces = [
      createPlace('camp'),
      createPlace('wagholi', { address: 'Wagholi, Pune', lon: 73.98 }),
    ];
    expect(getIds(await searchText(cityPlaces, 'Wagholi, Pune'))).toEqual(['wagholi']);
  });

  it('moves the center to an entry when none is near the mean', async () => {
    const cityPlaces = [createPlace('west'), createPlace('east', { lon: 74.1 })];
    expect(await searchText(cityPlaces, 'Pune')).toMatchObject([{ id: 'west', distanceKm: 0 }]);
  });

  describe('with two cities of the same name', () => {
    const cityPlaces = [
      createPlace('bihar', { city: 'Aurangabad', state: 'Bihar', lat: 24.75, lon: 84.37 }),
      createPlace('mh-1', { city: 'Aurangabad', lat: 19.88, lon: 75.34 }),
      createPlace('mh-2', { city: 'Aurangabad', lat: 19.89, lon: 75.34 }),
    ];

    it('selects the city with more entries', async () => {
      expect(getIds(await searchText(cityPlaces, 'Aurangabad'))).toEqual(['mh-1', 'mh-2']);
    });

    it('selects the city in the typed state', async () => {
      expect(getIds(await searchText(cityPlaces, 'Aurangabad, Bihar'))).toEqual(['bihar']);
    });
  });
});
