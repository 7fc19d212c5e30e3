import { expect } from '@playwright/test';

import { createStoredCars, createStoredSettings } from '../storedData';
import { NEXON, openWithStorage } from './helpers';

const SAVED_CARS = createStoredCars(
  { nickname: 'The long-named family road car', year: 2022 },
  { brandId: 'maruti-suzuki', modelId: 'maruti-suzuki-grand-vitara' },
);

function clickButton(getName) {
  return (page, strings) => page.getByRole('button', { name: getName(strings) }).click();
}

/** Every screen and dialog. `prepareScreen` leads from `url` to a state that has no URL. */
export const SCREENS = [
  { name: 'empty Home', url: '/', cars: {} },
  { name: 'Home', url: '/' },
  { name: 'brand list', url: '/cars/new' },
  {
    name: 'model list',
    url: '/browse',
    prepareScreen: (page) => page.getByTestId('brand-hyundai').click(),
  },
  { name: 'Edit Car', url: '/cars/car-0' },
  {
    name: 'delete dialog',
    url: '/cars/car-0',
    prepareScreen: clickButton(({ carForm }) => carForm.delete),
  },
  { name: 'fuel question', url: '/lights?fuel=steam' },
  { name: 'Icon Grid', url: '/lights?model=hyundai-creta&fuel=diesel' },
  {
    name: 'search results',
    url: `/lights?${NEXON}`,
    prepareScreen: (page) => page.getByTestId('search').fill('smoke'),
  },
  {
    name: 'no results',
    url: `/lights?${NEXON}`,
    prepareScreen: (page) => page.getByTestId('search').fill('asdfgh'),
  },
  {
    name: 'car switcher',
    url: `/lights?${NEXON}&car=car-0`,
    prepareScreen: clickButton(({ grid }) => grid.switchCar),
  },
  { name: 'Stop', url: '/lights/brake-system?model=maruti-suzuki-grand-vitara&fuel=petrol' },
  { name: 'Caution', url: '/lights/def-low-empty?model=volkswagen-vento&fuel=diesel' },
  { name: 'Info', url: `/lights/high-beam?${NEXON}` },
  {
    name: 'call dialog',
    url: '/lights/abs?model=jeep-compass&fuel=diesel',
    prepareScreen: clickButton(({ call }) => call.callForHelp),
  },
  {
    name: 'Several lights',
    url: `/several-lights?${NEXON}`,
    prepareScreen: (page) => page.getByTestId('tile-oil-pressure').click(),
  },
  { name: 'combined answer', url: `/several-lights/answer?${NEXON}&icons=abs,airbag,door-open` },
  { name: 'emergency list', url: `/emergencies?${NEXON}` },
  { name: 'emergency', url: `/emergencies/gas-smell?${NEXON}` },
  {
    name: 'Nearby Help',
    url: '/help?model=tata-nexon-ev&fuel=ev',
    prepareScreen: clickButton(({ nearby }) => nearby.typeInstead),
  },
  { name: 'Manuals', url: '/manuals' },
  { name: 'Manual Viewer', url: '/manuals/view?model=hyundai-creta' },
  { name: 'Settings', url: '/settings' },
  { name: 'About', url: '/about' },
  { name: 'Privacy', url: '/about/privacy' },
  { name: 'licenses', url: '/about/licenses' },
  { name: 'not found', url: '/no/such/page' },
];

export async function openScreen(
  page,
  { url, prepareScreen, cars = SAVED_CARS },
  settings,
  strings,
) {
  await openWithStorage(page, url, { ...cars, ...createStoredSettings(settings) });
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await prepareScreen?.(page, strings);
  await page.waitForLoadState('networkidle');
}
