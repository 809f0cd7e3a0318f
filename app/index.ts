import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { createElement } from 'react';
import { App } from './App';
import { NoMap } from './src/components/locations/NoMap';
import { runInBackground } from './src/services/device/backgroundTask';
import { CodeScanner } from './src/services/device/CodeScanner';
import { createConnectivity } from './src/services/device/connectivity';
import { documents } from './src/services/device/documents';
import { notificationCenter } from './src/services/device/notificationCenter';
import { createServicesOpener } from './src/services/device/phoneServices';
import { photoFiles } from './src/services/device/photoFiles';
import { photoPicker } from './src/services/device/photoPicker';
import { PinMap } from './src/services/device/PinMap';
import { thumbnails } from './src/services/device/thumbnails';
import { announceNews } from './src/services/push/announce';
import { usePreferences } from './src/stores/preferences';
import type { DeviceServices } from './src/types/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address and build again.");

const device: DeviceServices = {
  openServices: createServicesOpener(apiUrl),
  onConnectivity: createConnectivity(apiUrl),
  openSettings: () => void openSettings(),
  notificationCenter,
  documents,
  photoFiles,
  photoPicker,
  thumbnails,
  PinMap: Constants.expoConfig?.extra?.hasMapsKey ? PinMap : NoMap,
  CodeScanner,
};

runInBackground(async () => {
  const services = await device.openServices();
  if (!services.session.state.getState().profile) return true;
  const synced = await services.sync.syncNow();
  await usePreferences.persist.rehydrate();
  await announceNews(services, notificationCenter, usePreferences.getState().language);
  return synced;
});

registerRootComponent(() => createElement(App, { device }));
