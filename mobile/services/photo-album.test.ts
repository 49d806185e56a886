import { expect, test } from 'vitest';
import { oneByOne } from '../testing/shelves';
import { PhotoAlbum } from './photo-album';

test('a photo that a full disk cannot record leaves no bytes, and the last one stands', async () => {
  const [jpegs, texts] = [new Map<string, ArrayBuffer>(), new Map<string, string>()];
  const album = new PhotoAlbum(
    'photo/',
    oneByOne({
      read: async (key) => texts.get(key) ?? null,
      write: (key, text) =>
        texts.size > 0 ? Promise.reject(new Error('Full')) : Promise.resolve(void texts.set(key, text)),
      remove: async (key) => void texts.delete(key),
      keys: async () => [...texts.keys()],
    }),
    {
      read: async (id) => jpegs.get(id) ?? null,
      write: async (id, bytes) => void jpegs.set(id, bytes),
      remove: async (id) => void jpegs.delete(id),
    },
  );
  await album.add('first', 'task', new ArrayBuffer(4));
  await expect(album.add('retake', 'task', new ArrayBuffer(4))).rejects.toThrow('Full');
  expect([[...jpegs.keys()], album.byTask().task?.id]).toEqual([['first'], 'first']);
});
