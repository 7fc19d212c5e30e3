import { symbolArtwork } from '../../catalog/artwork';
import { readCatalog } from './readCatalog';
import { validateCatalog } from './validateCatalog';

const validSource = readCatalog('catalog');
const artworkIds = Object.keys(symbolArtwork);
let source;

beforeEach(() => {
  source = structuredClone(validSource);
});

const getState = (iconId) =>
  source.lamps.flatMap(({ states }) => states).find(({ id }) => id === iconId);
const getNexonRow = (iconId) =>
  source.manuals.find(({ id }) => id === 'tata-nexon').rows.find(({ icon }) => icon === iconId);
const getErrors = () => validateCatalog(source, artworkIds);

test('accepts the bundled catalog', () => {
  expect(getErrors()).toEqual([]);
});

test('rejects an unknown look-alike', () => {
  source.lamps.find(({ id }) => id === 'abs').lookAlikes.push('missing');
  expect(getErrors()).toEqual(['lamps/abs.yaml: unknown look-alike lamp "missing"']);
});

test('rejects an unknown override', () => {
  getNexonRow('dpf').override = 'missing';
  expect(getErrors()).toEqual(['manuals/tata-nexon.yaml: dpf: unknown override "missing"']);
});

test('rejects missing artwork', () => {
  const errors = validateCatalog(
    source,
    artworkIds.filter((id) => id !== 'dpf'),
  );
  expect(errors).toEqual(['lamps/dpf.yaml: unknown artwork "dpf"']);
});

test.each(['airbag', 'brake-system-handbrake'])('rejects %s without stopIf', (iconId) => {
  delete getState(iconId).stopIf;
  expect(getErrors()).toEqual([expect.stringContaining(`${iconId}: stopIf is required`)]);
});

test('rejects a Stop whose six steps leave no room for the fixed step', () => {
  const state = getState('oil-pressure');
  state.steps = Array(6).fill(state.steps[0]);
  expect(getErrors()).toEqual([expect.stringContaining('oil-pressure: has more than 6 steps')]);
});

test('rejects a state milder than its manual row', () => {
  getNexonRow('dpf').action = 'stop';
  expect(getErrors()).toEqual([expect.stringContaining('dpf: severity "caution" is milder')]);
});
