import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { ListedShelf, PhotoShelf, ScratchFiles, Shelf } from './storage-ports';

/** Small values, each written whole or not at all. */
export const records: ListedShelf = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
  readMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, text]) => text),
  writeMany: (texts) => AsyncStorage.multiSet(texts),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};

const fileOf = (name: string): File => new File(Paths.document, name);

/** Android cannot read back a record of over 2 MB, so the site's copy goes in files. */
export const files: Shelf = {
  read: async (name) => (fileOf(name).exists ? fileOf(name).text() : null),
  write: async (name, text) => fileOf(name).write(text),
  remove: async (name) => (fileOf(name).exists ? fileOf(name).delete() : undefined),
};

// Only the name is ever kept: iOS moves the documents folder at each update.
const photoName = (id: string): string => `photo-${id}.jpg`;

export const photos: PhotoShelf = {
  read: async (id) => (fileOf(photoName(id)).exists ? fileOf(photoName(id)).arrayBuffer() : null),
  write: async (id, bytes) => fileOf(photoName(id)).write(new Uint8Array(bytes)),
  remove: (id) => files.remove(photoName(id)),
};

/** What an image view takes to show a kept photo. */
export async function photoUri(id: string): Promise<string | null> {
  const file = fileOf(photoName(id));
  return file.exists ? file.uri : null;
}

export const scratchFiles: ScratchFiles = {
  read: (uri) => new File(uri).arrayBuffer(),
  discard: (uri) => new File(uri).delete(),
};

export const secrets: Shelf = {
  read: (key) => SecureStore.getItemAsync(key),
  write: (key, text) => SecureStore.setItemAsync(key, text, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }),
  remove: (key) => SecureStore.deleteItemAsync(key),
};
