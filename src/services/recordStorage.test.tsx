import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import storageFormat1 from '../../test/fixtures/storageFormat1.json';
import {
  advanceTime,
  pickModel,
  pressButton,
  readStorage,
  renderApp,
  typeText,
} from '../../test/renderApp';
import { createStoredCars, createStoredSettings } from '../../test/storedData';
import { readCars, writeCar } from './carStorage';
import { openSettingsStore } from './settingsStorage';

function failNextReads(count) {
  for (let index = 0; index < count; index += 1) {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('I/O error'));
  }
}

describe('format 1', () => {
  beforeEach(() => AsyncStorage.multiSet(Object.entries(storageFormat1)));

  test('cars are read whole', async () => {
    expect((await readCars()).cars).toMatchObject([
      { nickname: 'घर की गाड़ी', modelId: 'tata-nexon', fuelType: 'diesel', year: 2022 },
      { nickname: null, modelId: 'maruti-suzuki-baleno', fuelType: 'petrol', year: null },
    ]);
  });

  test('settings are read whole', async () => {
    expect((await openSettingsStore()).initialSettings).toEqual({
      textSize: 'large',
      radiusKm: 25,
      lastCarId: '7b0e2c1a-5d3f-4a86-9c41-2f6e8a1b3d57',
      language: 'hi',
      theme: 'dark',
    });
  });

  test('writing the cars back changes nothing', async () => {
    await Promise.all((await readCars()).cars.map(writeCar));
    expect(await readStorage()).toEqual(storageFormat1);
  });
});

describe.each([
  ['corrupt JSON', '{"version":1,"da'],
  ['an invalid field', '{"version":1,"data":{"nickname":7}}'],
  ['a newer format', '{"version":2,"data":{}}'],
  ['an unknown model', createStoredCars({ modelId: 'tata-unreleased' })['batti.car.car-0']],
])('a record with %s', (_, json) => {
  const storage = { 'batti.car.unreadable': json, 'batti.settings.unreadable': json };

  beforeEach(async () => {
    await renderApp('/cars/new', { storage });
    await pickModel('hyundai-creta');
    await pressButton('Save');
  });

  test('is untouched after another car is saved', async () => {
    expect(await readStorage()).toMatchObject(storage);
  });

  test('is reported beside the readable cars', () => {
    expect(screen.getByText(/One saved car cannot be opened/)).toBeOnTheScreen();
    expect(screen.getAllByTestId('car-card')).toHaveLength(1);
  });
});

describe('after a failed read', () => {
  const storage = { ...createStoredCars({}), ...createStoredSettings({ radiusKm: 25 }) };

  test('changing a setting writes nothing', async () => {
    failNextReads(2);
    await renderApp('/', { storage });
    await pressButton('हिंदी');
    expect(await readStorage()).toEqual(storage);
  });

  test('saving a car writes nothing', async () => {
    failNextReads(3);
    await renderApp('/cars/new', { storage });
    await pickModel('hyundai-creta');
    await pressButton('Save');
    expect(await readStorage()).toEqual(storage);
  });

  test('Retry shows the stored cars', async () => {
    failNextReads(2);
    await renderApp('/', { storage });
    await pressButton('Retry');
    expect(screen.getByTestId('car-card')).toHaveTextContent(/Tata Nexon/);
  });
});

test('a verdict opens when storage times out', async () => {
  AsyncStorage.getAllKeys.mockReturnValueOnce(new Promise(() => {}));
  await renderApp('/lights/abs?fuel=petrol');
  await advanceTime(3000);
  expect(screen.getByTestId('verdict')).toBeOnTheScreen();
});

test('a failed write shows an error and keeps the form', async () => {
  await renderApp('/cars/new');
  await pickModel('hyundai-creta');
  await typeText('Nickname (optional)', 'Office car');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await pressButton('Save');
  expect(screen.getByText(/The car could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Office car')).toBeOnTheScreen();
});
