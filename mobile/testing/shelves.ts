import type { ListedShelf, Shelf } from '../services/storage-ports';

/** Does many keys one at a time, so that a fault can strike between any two. */
export function oneByOne(single: Shelf & Pick<ListedShelf, 'keys'>): ListedShelf {
  const shelf: ListedShelf = {
    ...single,
    readMany: (keys) => Promise.all(keys.map((key) => shelf.read(key))),
    async writeMany(texts) {
      for (const [key, text] of texts) await shelf.write(key, text);
    },
    async removeMany(keys) {
      for (const key of keys) await shelf.remove(key);
    },
  };
  return shelf;
}

export function memoryShelf(texts: Map<string, string> = new Map()): ListedShelf {
  return oneByOne({
    read: async (key) => texts.get(key) ?? null,
    write: async (key, text) => void texts.set(key, text),
    remove: async (key) => void texts.delete(key),
    keys: async () => [...texts.keys()],
  });
}
