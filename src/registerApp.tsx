import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import type { Services } from './contexts/ServicesContext';
import { enableOfflineCache } from './services/offlineCache';

const routes = require.context('../app', true, /\.tsx$/);

/** Starts the app with the given service implementations. */
export function registerApp(services: Services): void {
  // RootNavigator hides the splash screen once there is a screen to show.
  preventAutoHideAsync();
  enableOfflineCache();
  registerRootComponent(function App(): ReactNode {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  });
}
