import { impactAsync } from 'expo-haptics';
import { screen } from 'expo-router/testing-library';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { AccessibilityInfo, Linking, Share } from 'react-native';

import {
  advanceTime,
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
} from '../../test/renderApp';
import { createStoredCars, createStoredSettings } from '../../test/storedData';
import { getStrings } from '../i18n/languages';

const OIL_URL = '/lights/oil-pressure?model=tata-nexon&fuel=petrol';

test("answering the lamp's question changes the verdict", async () => {
  await renderApp('/lights/check-engine?fuel=petrol');
  await pressElement(screen.getByRole('radio', { name: 'Flashing · Stop' }));
  expect(screen.getByTestId('verdict')).toHaveTextContent(/Stop safely now/);
});

test('a look-alike opens its own verdict', async () => {
  await renderApp('/lights/coolant-hot?fuel=petrol');
  await pressTestId('look-alike-coolant-cold');
  expect(screen.getByTestId('verdict')).toHaveTextContent(/Safe to continue/);
});

test.each([
  ['oil-pressure', 1],
  ['abs', 0],
])('%s gives %i haptic pulses', async (iconId, expectedCount) => {
  await renderApp(`/lights/${iconId}?fuel=petrol`);
  expect(impactAsync).toHaveBeenCalledTimes(expectedCount);
});

test('screen reader focus moves to the verdict', async () => {
  await renderApp(OIL_URL);
  await advanceTime(500);
  const [target, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect(eventType).toBe('focus');
  expect(target.props.testID).toBe('verdict');
});

test('an Info lamp offers no nearby help', async () => {
  await renderApp('/lights/high-beam?fuel=petrol');
  expect(screen.queryByText('Find help nearby')).toBeNull();
});

test.each([
  ['fuel=petrol', /Baleno owner's manual, June 2025, page 4-47.*cars from 2022 onwards/],
  ['fuel=diesel&year=2017', /General guidance/],
])('the Manual section of a Baleno with %s matches %s', async (params, expected) => {
  await renderApp(`/lights/battery-charge?model=maruti-suzuki-baleno&${params}`);
  expect(screen.getByTestId('manual')).toHaveTextContent(expected);
});

describe('the call button', () => {
  test("dials the brand's helpline", async () => {
    Linking.openURL.mockResolvedValueOnce();
    await renderApp(OIL_URL);
    await pressElement(screen.getByRole('link', { name: 'Call Tata' }));
    expect(Linking.openURL).toHaveBeenCalledWith('tel:18002098282');
  });

  test('shows the number when the device cannot dial', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
    await renderApp(OIL_URL);
    await pressElement(screen.getByRole('link', { name: 'Call Tata' }));
    expect(screen.getByText(/could not open tel:18002098282/)).toBeOnTheScreen();
  });

  test('labels a customer care number as such', async () => {
    await renderApp('/lights/abs?model=honda-city&fuel=petrol');
    expect(screen.getByRole('link', { name: 'Customer care' })).toBeOnTheScreen();
  });

  test('offers 1033 and 112 for a brand with no helpline', async () => {
    await renderApp('/lights/abs?model=jeep-compass&fuel=diesel');
    await pressButton('Call help');
    expect(screen.getAllByRole('link', { name: /^Call (1033|112),/ })).toHaveLength(2);
  });
});

describe('reading aloud', () => {
  const voices = [
    { identifier: 'en-us-local', language: 'en-US' },
    { identifier: 'hi-in-network', language: 'hi-IN' },
    { identifier: 'hi-in-local', language: 'hi-IN' },
  ];

  beforeEach(() => getAvailableVoicesAsync.mockResolvedValue(voices));

  test('uses an on-device voice of the chosen language', async () => {
    await renderApp(OIL_URL, { storage: createStoredSettings({ language: 'hi' }) });
    await pressButton('पढ़कर सुनाएँ');
    expect(speak).toHaveBeenCalledWith(
      expect.stringContaining('अभी सुरक्षित जगह रुकें'),
      expect.objectContaining({ voice: 'hi-in-local' }),
    );
  });

  test('stops when another screen opens', async () => {
    await renderApp(OIL_URL);
    await pressButton('Read aloud');
    await pressButton('Find help nearby');
    expect(stop).toHaveBeenCalledTimes(1);
  });

  test('says so when the phone has no voice', async () => {
    getAvailableVoicesAsync.mockResolvedValue([]);
    await renderApp(OIL_URL);
    await pressButton('Read aloud');
    expect(screen.getByText(/no English voice/)).toBeOnTheScreen();
  });
});

test('shared text has the car, lamp, verdict and steps but no nickname', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderApp('/', { storage: createStoredCars({ nickname: 'Private name' }) });
  await pressTestId('car-card');
  await pressTestId('tile-oil-pressure');
  await pressButton('Share');
  const [{ message }] = share.mock.lastCall;
  expect(message).toMatch(
    /^Tata Nexon · Petrol\nLow oil pressure\nStop safely now.*\n1\. Pull over/s,
  );
  expect(message).not.toContain('Private name');
});

test.each([
  ['/lights/unknown?fuel=petrol', /don’t have that light/],
  ['/lights/dpf?model=tata-nexon&fuel=petrol', /don’t have that light/],
  ['/lights/abs?model=constructor&fuel=petrol', /don’t know that car model/],
  ['/lights/abs?model=tata-nexon&fuel=ev', /don’t know that fuel/],
  ['/lights/abs?fuel=petrol&fuel=ev', /don’t know that fuel/],
  ['/lights/abs', /What does the car run on/],
])('%s gives a message and no verdict', async (url, message) => {
  await renderApp(url);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByTestId('verdict')).toBeNull();
});

test('a detail opened by a tap gets its later steps and the disclaimer', async () => {
  await renderApp('/lights?fuel=petrol');
  await pressTestId('tile-oil-pressure');
  expect(screen.getAllByTestId(/^step-/)).toHaveLength(6);
  expect(screen.getByText(getStrings('en').detail.disclaimer)).toBeOnTheScreen();
});
