export interface Shelf {
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface ListedShelf extends Shelf {
  keys(): Promise<readonly string[]>;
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
  return (await Promise.all(keys.map((key) => readJson<Value>(shelf, key)))).filter((value) => value !== undefined);
}
