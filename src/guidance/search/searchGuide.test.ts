import { createGuide, getSearchableText } from '../../../test/guides';
import { getSearchData } from '../../services/catalog';
import { searchGuide } from './searchGuide';
import { createSearchIndex } from './searchIndex';

const index = createSearchIndex(getSearchData());

function findIds(query, fuelType = 'petrol') {
  return searchGuide(index, createGuide(null, fuelType), query)?.map(({ id }) => id) ?? null;
}

test.each([
  ['genie lamp', 'petrol', 'oil-pressure'],
  ['yellow helicopter', 'petrol', 'check-engine'],
  ['(!)', 'petrol', 'brake-system'],
  ['(_!_)', 'petrol', 'tyre-pressure'],
  ['blue C', 'petrol', 'coolant-cold'],
  ['C', 'petrol', 'coolant-cold'],
  ['green A', 'petrol', 'idle-stop'],
  ['chek engin', 'petrol', 'check-engine'],
  ['dor opn', 'petrol', 'door-open'],
  ['checkengine problem', 'petrol', 'check-engine'],
  ['लाल दीये जैसा निशान', 'petrol', 'oil-pressure'],
  ['check eng', 'petrol', 'check-engine'],
  ['[- +]', 'petrol', 'battery-charge'],
  ['dfp', 'diesel', 'dpf'],
  ['transm', 'petrol', 'transmission-fault'],
  ['HV critical error', 'ev', 'ev-battery-fault'],
  ['steering became hard', 'petrol', 'power-steering-heavy'],
  ['chirag wali batti', 'petrol', 'oil-pressure'],
  ['कछुआ', 'ev', 'ev-limited-power'],
  ['smoke from bonnet', 'ev', 'fire'],
  ['gas ki badbu', 'petrol', 'gas-smell'],
  ['car stopped in flood water', 'diesel', 'flood'],
  // The examples in the search box's placeholders.
  ['red battery', 'petrol', 'battery-charge'],
  ['लाल बैटरी', 'petrol', 'battery-charge'],
  ['engine', 'petrol', 'check-engine'],
  ['इंजन', 'petrol', 'check-engine'],
  ['chabi', 'petrol', 'key-not-detected'],
])('"%s" on %s has %s in the first four', (query, fuelType, expectedId) => {
  expect(findIds(query, fuelType).slice(0, 4)).toContain(expectedId);
});

test.each([
  ['  CHECK   Engine!! ', 'check engine'],
  ['check engine light aa raha hai', 'check engine'],
  ['creta check engine on the meter', 'check engine'],
  ['hand brake', 'handbrake'],
  ['seat-belt', 'seatbelt'],
  ['head light', 'headlight'],
  ['a.b.s', 'abs'],
  ['चिराग़', 'चिराग'],
  ['इन्जन', 'इंजन'],
  ['धुआँ', 'धुआं'],
])('"%s" gives the same result as "%s"', (variant, query) => {
  expect(findIds(variant)).toEqual(findIds(query));
});

test.each([
  ['b', 'battery-charge'],
  ['o', 'oil-pressure'],
  ['ट', 'tyre-pressure'],
  ['ke', 'key-not-detected'],
  ['se', 'seat-belt'],
])('the unfinished word "%s" finds %s by its name', (query, expectedId) => {
  expect(findIds(query).slice(0, 4)).toContain(expectedId);
});

test('a letter that starts no name is matched against keywords', () => {
  expect(findIds('x')).toContain('diff-lock');
});

test.each(['b', 'red', 'brake', 'chek engin'])(
  '"%s" gives the same result before indexing has run',
  (query) => {
    const guide = createGuide(null, 'petrol');
    const emptyIndex = createSearchIndex(getSearchData());
    index.indexDocumentsUntil(Infinity);
    expect(searchGuide(emptyIndex, guide, query)).toEqual(searchGuide(index, guide, query));
  },
);

test('one letter does not wait for indexing', () => {
  const emptyIndex = createSearchIndex(getSearchData());
  searchGuide(emptyIndex, createGuide(null, 'petrol'), 'b');
  expect(emptyIndex.miniSearch.documentCount).toBe(0);
});

test('a whole keyword lists only icons that contain it', () => {
  const containsKeyword = findIds('brake').map((id) => getSearchableText(id).includes('brake'));
  expect(new Set(containsKeyword)).toEqual(new Set([true]));
});

test.each([
  ['skid blinking', 'stability-control-flashing'],
  ['check engine steady', 'check-engine'],
])('the state word in "%s" puts %s first', (query, expectedId) => {
  expect(findIds(query)[0]).toBe(expectedId);
});

test('between equal matches the more urgent state is first', () => {
  expect(findIds('check engine').slice(0, 2)).toEqual(['check-engine-flashing', 'check-engine']);
});

test.each([
  ['temperature', 'coolant-hot'],
  ['yellow', 'check-engine-flashing'],
])('"%s" puts the Stop %s first', (query, expectedId) => {
  expect(findIds(query)[0]).toBe(expectedId);
});

test('a mild state is listed with its worse state', () => {
  expect(findIds('handbrake on')).toEqual(
    expect.arrayContaining(['brake-system-handbrake', 'brake-system']),
  );
});

test.each([
  ['blue thermometer', 'coolant-hot'],
  ['red thermometer', 'coolant-cold'],
])('"%s" excludes %s by its color', (query, excludedId) => {
  expect(findIds(query)).not.toContain(excludedId);
});

test.each(['en', 'hi'])('every icon is found by its %s name', (language) => {
  const guides = [
    createGuide('maruti-suzuki-grand-vitara', 'petrol', { language }),
    createGuide(null, 'diesel', { language }),
    createGuide(null, 'ev', { language }),
  ];
  const missingIcons = guides.flatMap((guide) =>
    guide.icons.filter((icon) => !searchGuide(index, guide, icon.name)?.includes(icon)),
  );
  expect(missingIcons.map(({ name }) => name)).toEqual([]);
});

test.each(['asdfgh', 'zzzz qqqq', 'biryani recipe', '.*', '__proto__', '😀'])(
  '"%s" finds nothing',
  (query) => {
    expect(findIds(query)).toEqual([]);
  },
);

test.each(['', '   ', 'warning light', 'i20'])('"%s" is not a search', (query) => {
  expect(findIds(query)).toBeNull();
});

test('text after 200 characters is ignored', () => {
  expect(findIds(`${'z'.repeat(200)} brake`)).toEqual([]);
});
