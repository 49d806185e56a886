import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = process.env.APP_ID || 'app.fieldops.mobile';
const PAGE_COLOR = '#050208';
const ACCENT_COLOR = '#9D4EDD';

// Release builds refuse plain HTTP. Lift that only for a build made for an `http` server.
const cleartext = process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('http://') ?? false;
const mapsKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

/** Expo's template and the libraries ask for these, and the app has no use for them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.RECORD_AUDIO',
  // expo-notifications brings Firebase's push and the launchers' badges. Our notices are local, with no badge.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The libraries' plugins always add remote push and background fetch. The plugin applied first has the last word. */
const withoutUnusedIosAbilities: ConfigPlugin = (base) =>
  withInfoPlist(
    withEntitlementsPlist(base, (mod) => {
      delete mod.modResults['aps-environment'];
      return mod;
    }),
    (mod) => {
      mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
      return mod;
    },
  );

const config: ExpoConfig = {
  name: 'Field Ops',
  slug: 'field-ops',
  scheme: 'fieldops',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE_COLOR,
  extra: { hasMapsKey: mapsKey !== undefined },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: PAGE_COLOR,
    },
    // Waiting changes and customers' details stay out of the phone's cloud backup.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: cleartext } },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: PAGE_COLOR },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: 'Field Ops uses the camera to scan labels and to take photos as proof of delivery.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Field Ops checks that you are at the site or the address when you confirm work, and shows your supervisor where you are while a delivery is in progress.',
        // A delivery's updates start on screen and go on under the system's indicator, which needs no "always".
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification.png',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: ACCENT_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-font',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: PAGE_COLOR }],
    ['expo-build-properties', { android: { usesCleartextTraffic: cleartext } }],
  ],
};

export default withoutUnusedIosAbilities(config);
