import { getBrand, getVehicleCatalog } from '../services/catalog';
import { searchCars } from './carSearch';

const catalog = getVehicleCatalog();

test.each([
  ['creta', 'hyundai-creta'],
  ['wagonr', 'maruti-suzuki-wagon-r'],
  [' WAGON-R ', 'maruti-suzuki-wagon-r'],
  ['maruti swift vxi 2019', 'maruti-suzuki-swift'],
  ['xuv 700', 'mahindra-xuv700'],
  ['i 20', 'hyundai-i20'],
  ['nexon ev', 'tata-nexon-ev'],
  ['breza', 'maruti-suzuki-brezza'],
  ['स्विफ्ट', 'maruti-suzuki-swift'],
  ['citroen', 'citroen'],
  ['टाटा', 'tata'],
])('"%s" finds %s first', (query, expectedId) => {
  expect(searchCars(catalog, null, query)[0].id).toBe(expectedId);
});

test('every model is found by its brand and name', () => {
  const missingModels = catalog.models.filter(
    (model) => !searchCars(catalog, null, `${getBrand(model).name} ${model.name}`).includes(model),
  );
  expect(missingModels.map(({ id }) => id)).toEqual([]);
});

test.each(['zzzz', '???'])('"%s" finds nothing', (query) => {
  expect(searchCars(catalog, null, query)).toEqual([]);
});
