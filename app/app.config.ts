import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = 'com.stockbed.supplier';
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

const english = {
  NSCameraUsageDescription:
    'Stockbed uses the camera to photograph your plants and scan their labels.',
  NSPhotoLibraryUsageDescription: 'Stockbed adds the photos you choose to your listings.',
  NSLocationWhenInUseUsageDescription:
    'Stockbed uses your position to put your nursery site on the map.',
};
const spanish: typeof english = {
  NSCameraUsageDescription:
    'Stockbed usa la cámara para fotografiar sus plantas y escanear sus etiquetas.',
  NSPhotoLibraryUsageDescription: 'Stockbed agrega a sus anuncios las fotos que usted elija.',
  NSLocationWhenInUseUsageDescription: 'Stockbed usa su posición para situar su vivero en el mapa.',
};

const config: ExpoConfig = {
  name: 'Stockbed',
  slug: 'stockbed',
  scheme: 'stockbed',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: { ios: english }, es: { ios: spanish } },
  extra: { hasMapsKey: Boolean(mapsKey) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // An iPad app that can share the screen has to take every orientation.
    requireFullScreen: true,
    infoPlist: {
      ...english,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup would bring back an old outbox, and no tokens: their key never leaves the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptiveForeground.png',
      monochromeImage: './assets/adaptiveForeground.png',
      backgroundImage: './assets/adaptiveBackground.png',
    },
    // React Navigation's stack hears the back button through BackHandler.
    predictiveBackGestureEnabled: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  // Each `false` drops a permission that the plugin would otherwise ask for.
  plugins: [
    'expo-background-task',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notificationIcon.png', color: '#1B5FD6' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 112, backgroundColor: '#FFFFFF' },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey: mapsKey, androidGoogleMapsApiKey: mapsKey }],
  ],
};

// Notifications are raised on the phone, so the app needs no entitlement to Apple's push service.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});
