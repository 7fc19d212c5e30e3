import { impactAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import {
  pickModel,
  pressButton,
  pressElement,
  pressTestId,
  readStoredRecords,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { createNumberedCars, createStoredSettings } from '../../../test/storedData';

async function openNewCarForm(storage) {
  await renderApp('/cars/new', { storage });
  await pickModel('hyundai-creta');
}

test('a double tap on Save makes one car', async () => {
  await openNewCarForm();
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  await pressElement(saveButton);
  expect(await readStoredRecords('car')).toHaveLength(1);
});

test('an invalid year is explained and not saved', async () => {
  await openNewCarForm();
  await typeText('Year (optional)', '1985');
  await pressButton('Save');
  expect(screen.getByText(/Enter a year from 1990/)).toBeOnTheScreen();
  expect(await readStoredRecords('car')).toEqual([]);
});

test('a 201st car is refused', async () => {
  await openNewCarForm(createNumberedCars(200));
  await pressButton('Save');
  expect(screen.getByText(/up to 200 cars/)).toBeOnTheScreen();
});

test('editing updates the stored car in place', async () => {
  await renderApp('/', { storage: createNumberedCars(1) });
  await pressButton('Edit Car 0');
  await pressElement(screen.getByRole('radio', { name: 'Diesel' }));
  await pressButton('Save');
  expect(await readStoredRecords('car')).toMatchObject([{ nickname: 'Car 0', fuelType: 'diesel' }]);
});

test('going back with typed text asks first', async () => {
  await openNewCarForm();
  await typeText('Nickname (optional)', 'Office car');
  await pressButton('Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('changing the model keeps the typed nickname', async () => {
  await openNewCarForm();
  await typeText('Nickname (optional)', 'Office car');
  await pressButton(/Change/);
  await pickModel('kia-seltos');
  expect(screen.getByDisplayValue('Office car')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the hardware back button goes from models to brands', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp('/cars/new');
    await pressTestId('brand-tata');
    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => handleBackPress());
    expect(screen.getByTestId('brand-hyundai')).toBeOnTheScreen();
  });
}

describe('deleting the last used car', () => {
  async function deleteFirstCar(carCount) {
    const storage = {
      ...createNumberedCars(carCount),
      ...createStoredSettings({ lastCarId: 'car-0' }),
    };
    await renderApp('/cars/car-0', { storage });
    await pressButton('Delete');
    await pressButton('Delete');
  }

  test.each([
    [3, 'car-1'],
    [1, null],
  ])('of %i sets lastCarId to %s', async (carCount, lastCarId) => {
    await deleteFirstCar(carCount);
    expect(await readStoredRecords('settings')).toMatchObject([{ lastCarId }]);
  });

  test('gives one haptic pulse', async () => {
    await deleteFirstCar(1);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });
});
