import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { ListedShelf, PhotoShelf, ScratchFiles, Shelf } from './storage-ports';

// IndexedDB says when a write has committed; localStorage keeps it in memory for seconds.
export const records: ListedShelf = {
  read: async (key) => (await get<string>(key)) ?? null,
  write: (key, text) => set(key, text),
  remove: (key) => del(key),
  keys: () => keys<string>(),
  readMany: async (wanted) => (await getMany<string | undefined>(wanted)).map((text) => text ?? null),
  writeMany: (texts) => setMany(texts),
  removeMany: (unwanted) => delMany(unwanted),
};
export const files: Shelf = records;
export const secrets: Shelf = records;

export const photos: PhotoShelf = {
  read: async (id) => (await get<ArrayBuffer>(`jpeg/${id}`)) ?? null,
  write: (id, bytes) => set(`jpeg/${id}`, bytes),
  remove: (id) => del(`jpeg/${id}`),
};

export async function photoUri(id: string): Promise<string | null> {
  const bytes = await photos.read(id);
  return bytes && URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
}

export const scratchFiles: ScratchFiles = {
  read: async (uri) => (await fetch(uri)).arrayBuffer(),
  discard: (uri) => URL.revokeObjectURL(uri),
};
