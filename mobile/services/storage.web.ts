import { del, get, keys, set } from 'idb-keyval';
import type { ListedShelf, Shelf } from './storage-ports';

// IndexedDB says when a write has committed; localStorage keeps it in memory for seconds.
export const records: ListedShelf = {
  read: async (key) => (await get<string>(key)) ?? null,
  write: (key, text) => set(key, text),
  remove: (key) => del(key),
  keys: () => keys<string>(),
};
export const files: Shelf = records;
export const secrets: Shelf = records;
