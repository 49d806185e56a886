// Stand-ins for the native modules that jest-expo leaves empty. Everything above them is the app's own code.
// expo-file-system brings its own, a disk in memory.
import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual<Crypto>('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-audio', () => ({ createAudioPlayer: () => ({ seekTo: jest.fn(), play: jest.fn() }) }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual<object>('expo-haptics'), notificationAsync: jest.fn() }));

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true, status: 'granted' }, jest.fn(), jest.fn()],
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, text: string) => void secrets.set(key, text),
    deleteItemAsync: async (key: string) => void secrets.delete(key),
  };
});

const mockPhone = jest.requireActual<typeof import('./device')>('./device');

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual<{ LocationAccuracy: object }>('expo-location/build/Location.types').LocationAccuracy,
  getForegroundPermissionsAsync: () => mockPhone.permission('location'),
  requestForegroundPermissionsAsync: () => mockPhone.askPermission('location'),
  getCurrentPositionAsync: async () => mockPhone.locationNow(),
  watchPositionAsync: async (_: object, watcher: (location: object) => void) => {
    mockPhone.device.watchers.add(watcher);
    watcher(mockPhone.locationNow());
    return { remove: () => mockPhone.device.watchers.delete(watcher) };
  },
  startLocationUpdatesAsync: async (name: string, options: object) => {
    const { granted } = await mockPhone.permission('location');
    if (!granted || mockPhone.device.refusesUpdates) throw new Error('Not authorized to use background location');
    mockPhone.device.updates.set(name, options);
  },
  hasStartedLocationUpdatesAsync: async (name: string) => mockPhone.device.updates.has(name),
  stopLocationUpdatesAsync: async (name: string) => {
    if (!mockPhone.device.updates.delete(name)) throw new Error(`Task '${name}' not found`);
  },
}));

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, run: () => Promise<void>) => mockPhone.backgroundTasks.set(name, run),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async (id: string) => void mockPhone.device.channels.push(id)),
  getPermissionsAsync: () => mockPhone.permission('notices'),
  requestPermissionsAsync: jest.fn(() => mockPhone.askPermission('notices')),
  scheduleNotificationAsync: jest.fn(async ({ content }: { content: { title: string; body: string } }) => {
    mockPhone.device.notices.push(content);
  }),
  dismissAllNotificationsAsync: async () => void mockPhone.device.notices.splice(0),
}));

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true), openSettings: jest.fn(async () => undefined) }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: async () => true, shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

// It changes no pixel: the "saved" picture is the file that it was given.
jest.mock('expo-image-manipulator', () => {
  const manipulate = (uri: string) => {
    const size = { width: 640, height: 480 };
    const image = { ...size, saveAsync: async () => ({ uri, ...size }), release: jest.fn() };
    const context = { resize: jest.fn((): object => context), renderAsync: async () => image, release: jest.fn() };
    return context;
  };
  return { ImageManipulator: { manipulate: jest.fn(manipulate) }, SaveFormat: { JPEG: 'jpeg' } };
});
