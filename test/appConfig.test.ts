import { execa } from 'execa';
import { fileURLToPath } from 'node:url';
import { beforeAll, expect, test } from 'vitest';

let config, infoPlist, entitlements, manifest, application;

beforeAll(async () => {
  const { stdout } = await execa('expo', ['config', '--type', 'introspect', '--json'], {
    cwd: fileURLToPath(new URL('../app', import.meta.url)),
    preferLocal: true,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      GOOGLE_MAPS_API_KEY: 'maps-key',
    },
  });
  config = JSON.parse(stdout);
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
  [application] = manifest.application;
});

test('iOS asks for the camera, photos and position alone, in English and Spanish', () => {
  const purposes = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(purposes.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const purpose of purposes) {
    expect(infoPlist[purpose]).toMatch(/^Stockbed (uses|adds) /);
    expect(config.locales.es.ios[purpose]).toMatch(/^Stockbed (usa|agrega) /);
  }
  expect(entitlements).toEqual({});
});

test('Android asks for no microphone, overlay or background location', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the Maps key reaches both platforms', () => {
  expect(infoPlist.GMSApiKey).toBe('maps-key');
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
  expect(config.extra.hasMapsKey).toBe(true);
});

test('iOS may run the background task', () => {
  expect(infoPlist.UIBackgroundModes).toContain('processing');
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
});

test('tokens never cross the internet in the clear', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
});

test('Android copies the database neither to a backup nor to a new phone', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('the app is upright, makes room for the keyboard and hears the back button', () => {
  expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  expect(application.activity[0].$).toMatchObject({
    'android:screenOrientation': 'portrait',
    'android:windowSoftInputMode': 'adjustResize',
  });
  expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
});

test('stockbed:// links open the app', () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('stockbed');
  expect(application.activity[0]['intent-filter'].flatMap(({ data }) => data)).toContainEqual({
    $: { 'android:scheme': 'stockbed' },
  });
});
