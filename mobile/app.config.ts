import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.fieldops.mobile';
const PAGE_COLOR = '#050208';

// Release builds refuse plain HTTP. Lift that only for a build made for an `http` server.
const cleartext = process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('http://') ?? false;

const config: ExpoConfig = {
  name: 'Field Ops',
  slug: 'field-ops',
  scheme: 'fieldops',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE_COLOR,
  android: { package: APP_ID },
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
        cameraPermission: 'Field Ops uses the camera to scan bins and items.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-font',
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 160, backgroundColor: PAGE_COLOR }],
    ['expo-build-properties', { android: { usesCleartextTraffic: cleartext } }],
  ],
};

export default config;
