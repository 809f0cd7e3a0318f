import { openServices, type Services } from '../../app/src/services';
import { createConnectivity } from '../../app/src/services/device/connectivity';
import { openSqlConnection } from '../../app/src/services/device/sqlConnection';
import type { Platform } from '../../app/src/services/platform';
import type { DeviceServices } from '../../app/src/types/device';
import { openPermissions } from './frame/Controls';
import { fetchOverRadio, startAirplaneMode, withAirplaneMode } from './standIns/airplaneMode';
import { CodeScanner } from './standIns/CodeScanner';
import { deniablePicker } from './standIns/deniablePicker';
import { documents } from './standIns/documents';
import { notificationCenter } from './standIns/notificationCenter';
import { openPhotoFiles, openThumbnails } from './standIns/photos';
import { PinMap } from './standIns/PinMap';
import { secureStore } from './standIns/secureStore';

/** The phone's own SQLite and connectivity, with stand-ins for what a browser lacks. */
export async function openBrowserDevice(): Promise<DeviceServices> {
  const [photoFiles, thumbnails] = await Promise.all([
    openPhotoFiles(),
    openThumbnails(),
    startAirplaneMode(),
  ]);
  const platform: Platform = {
    apiUrl: process.env.EXPO_PUBLIC_API_URL || location.origin,
    fetch: fetchOverRadio,
    openDatabase: openSqlConnection,
    secureStore,
    photoFiles,
    thumbnails,
    newId: () => crypto.randomUUID(),
  };
  let services: Promise<Services> | undefined;
  return {
    openServices: () =>
      (services ??= openServices(platform).catch((error: unknown) => {
        services = undefined;
        throw error;
      })),
    onConnectivity: withAirplaneMode(createConnectivity(platform.apiUrl)),
    photoFiles,
    thumbnails,
    notificationCenter,
    documents,
    photoPicker: deniablePicker,
    openSettings: openPermissions,
    PinMap,
    CodeScanner,
  };
}
