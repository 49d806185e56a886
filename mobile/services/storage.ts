import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { ListedShelf, Shelf } from './storage-ports';

/** Small values, each written whole or not at all. */
export const records: ListedShelf = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
};

const fileOf = (name: string): File => new File(Paths.document, name);

/** Android cannot read back a record of over 2 MB, so the site's copy goes in files. */
export const files: Shelf = {
  read: async (name) => (fileOf(name).exists ? fileOf(name).text() : null),
  write: async (name, text) => fileOf(name).write(text),
  remove: async (name) => (fileOf(name).exists ? fileOf(name).delete() : undefined),
};

export const secrets: Shelf = {
  read: (key) => SecureStore.getItemAsync(key),
  write: (key, text) => SecureStore.setItemAsync(key, text, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }),
  remove: (key) => SecureStore.deleteItemAsync(key),
};
