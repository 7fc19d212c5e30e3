import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { pressButton, renderApp } from '../../test/renderApp';
import { findModel } from '../services/catalog';

const HTML_MANUAL_URL = '/manuals/view?model=mahindra-xuv700';

test("loads the catalog's link and ignores a url parameter", async () => {
  await renderApp(`${HTML_MANUAL_URL}&url=https://other.test`);
  const [{ url }] = findModel('mahindra-xuv700').manualLinks;
  expect(screen.getByTestId('manual-web-view')).toHaveProp('source', { uri: url });
});

test.each(['error', 'httpError'])('the %s event shows "Manual page unavailable"', async (event) => {
  await renderApp(HTML_MANUAL_URL);
  fireEvent(screen.getByTestId('manual-web-view'), event);
  expect(screen.getByText('Manual page unavailable')).toBeOnTheScreen();
});

test('Retry loads the manual again', async () => {
  await renderApp(HTML_MANUAL_URL);
  fireEvent(screen.getByTestId('manual-web-view'), 'error');
  await pressButton('Retry');
  expect(screen.getByTestId('manual-web-view')).toBeOnTheScreen();
});

test('a PDF is left to the browser on Android only', async () => {
  await renderApp('/manuals/view?model=hyundai-creta');
  const expectedCount = { android: 1, ios: 0 }[Platform.OS];
  expect(screen.queryAllByText('This manual opens in your browser')).toHaveLength(expectedCount);
});

test.each(['https://other.test/', 'intent://scan'])(
  'a redirect to %s is left to the browser',
  async (url) => {
    await renderApp(HTML_MANUAL_URL);
    const { onShouldStartLoadWithRequest } = screen.getByTestId('manual-web-view').props;
    const isAllowed = await act(async () => onShouldStartLoadWithRequest({ url }));
    expect(isAllowed).toBe(false);
    expect(screen.getByText('This manual opens in your browser')).toBeOnTheScreen();
  },
);
