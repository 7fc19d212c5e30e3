import { execFileSync } from 'node:child_process';

function introspectConfig(environment = {}) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', ANDROID_MAPS_API_KEY: '', ...environment },
  });
  const { extra, _internal: internal } = JSON.parse(output);
  const { android, ios } = internal.modResults;
  return { extra, manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

const { extra, manifest, infoPlist } = introspectConfig();

test('Android requests only the permissions in use', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android allows no cleartext traffic', () => {
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
});

test('iOS asks only for location while in use', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
});

test('iOS has no background modes', () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test('iOS allows no arbitrary http loads', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('hasAndroidMapsKey follows ANDROID_MAPS_API_KEY', () => {
  const withKey = introspectConfig({ ANDROID_MAPS_API_KEY: 'test-key' });
  expect(extra.hasAndroidMapsKey).toBe(false);
  expect(withKey.extra.hasAndroidMapsKey).toBe(true);
});
