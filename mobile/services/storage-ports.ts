export interface Shelf {
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** The calls for many keys take at least one. They save trips to the disk, and may fail part of the way. */
export interface ListedShelf extends Shelf {
  keys(): Promise<readonly string[]>;
  readMany(keys: string[]): Promise<(string | null)[]>;
  writeMany(texts: [key: string, text: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** JPEG bytes by the photo's id. */
export interface PhotoShelf {
  read(id: string): Promise<ArrayBuffer | null>;
  write(id: string, bytes: ArrayBuffer): Promise<void>;
  remove(id: string): Promise<void>;
}

/** What the camera and the image tools leave behind, by its address. */
export interface ScratchFiles {
  read(uri: string): Promise<ArrayBuffer>;
  discard(uri: string): void;
}

export async function readJson<Value>(shelf: Shelf, key: string): Promise<Value | undefined> {
  const text = await shelf.read(key);
  return text === null ? undefined : JSON.parse(text);
}

export async function readAll<Value>(shelf: ListedShelf, prefix: string): Promise<Value[]> {
  const keys = (await shelf.keys()).filter((key) => key.startsWith(prefix));
  const texts = keys.length > 0 ? await shelf.readMany(keys) : [];
  return texts.filter((text) => text !== null).map((text) => JSON.parse(text));
}
