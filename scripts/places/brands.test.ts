import path from 'node:path';

import { findBrandId, findBrandIdInName, loadBrandIndex } from './brands';

const brandIndex = loadBrandIndex(path.join(__dirname, '../../catalog/brands'));

describe('findBrandId', () => {
  it.each(['maruti-suzuki', 'MARUTI SUZUKI', 'Nexa', 'मारुति'])('resolves "%s"', (brandName) => {
    expect(findBrandId(brandIndex, brandName)).toBe('maruti-suzuki');
  });
});

describe('findBrandIdInName', () => {
  it.each([
    ['Test Honda', 'honda'],
    ['Test Maruti Service', 'maruti-suzuki'],
    ['Škoda Workshop', 'skoda'],
  ])('finds the brand in "%s"', (name, expected) => {
    expect(findBrandIdInName(brandIndex, name)).toBe(expected);
  });

  it.each([
    'MG Road Garage',
    'Tata Nagar Motors',
    'Maruti Auto Works',
    'Oxford Motors',
    'Honda and Hyundai Repairs',
  ])('finds no brand in "%s"', (name) => {
    expect(findBrandIdInName(brandIndex, name)).toBeNull();
  });
});
