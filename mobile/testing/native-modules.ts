// Stand-ins for the native modules that jest-expo leaves empty. Everything above them is the app's own code.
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
  useCameraPermissions: () => [{ granted: true, status: 'granted' }, jest.fn()],
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, text: string) => void secrets.set(key, text),
    deleteItemAsync: async (key: string) => void secrets.delete(key),
  };
});

jest.mock('expo-file-system', () => {
  const disk = new Map<string, string>();
  function File(folder: string, name: string) {
    const path = `${folder}/${name}`;
    return {
      exists: disk.has(path),
      text: async () => disk.get(path),
      write: (text: string) => disk.set(path, text),
      delete: () => disk.delete(path),
    };
  }
  return { File, Paths: { document: 'documents' } };
});
