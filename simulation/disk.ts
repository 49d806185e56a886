import type { ListedShelf, PhotoShelf, Shelf } from '../mobile/services/storage-ports';
import { oneByOne } from '../mobile/testing/shelves';
import type { Happening } from './journal';
import type { Host } from './scheduler';
import type { World } from './world';

interface Shelves {
  records: ListedShelf;
  files: Shelf;
  photos: PhotoShelf;
}

/** A phone's storage. Each call takes time, and the app can die before or after it takes effect. */
export class Disk {
  fullUntil = 0;
  readonly records = new Map<string, string>();
  readonly files = new Map<string, string>();
  readonly photos = new Map<string, ArrayBuffer>();
  private busyUntil = 0;

  constructor(
    private readonly world: World,
    private readonly name: string,
    private readonly restart: (cause: Happening) => void,
  ) {}

  /** Records are written whole or not at all; a file can be left cut off. */
  shelvesFor(host: Host): Shelves {
    const keys = (): Promise<string[]> => this.inTurn(host, 'read', () => [...this.records.keys()]);
    return {
      records: oneByOne({ ...this.shelf(host, this.records), keys }),
      files: this.shelf(host, this.files, (text) => text.slice(0, text.length / 2)),
      photos: this.shelf(host, this.photos, (bytes) => bytes.slice(0, bytes.byteLength / 2)),
    };
  }

  private shelf<Value>(
    host: Host,
    values: Map<string, Value>,
    cutOff?: (value: Value) => Value,
  ): {
    read(key: string): Promise<Value | null>;
    write(key: string, value: Value): Promise<void>;
    remove(key: string): Promise<void>;
  } {
    const { scheduler, journal, dice } = this.world;
    return {
      read: (key) => this.inTurn(host, 'read', () => values.get(key) ?? null),
      remove: (key) => this.inTurn(host, 'write', () => void values.delete(key)),
      write: (key, value) =>
        this.inTurn(host, 'write', () => {
          if (scheduler.now < this.fullUntil) {
            if (cutOff) values.set(key, cutOff(value));
            journal.count('write refused by full storage', this.name);
            throw new Error('No space left on the device');
          }
          const torn = cutOff && dice.chance(this.world.weather.restart);
          values.set(key, torn ? cutOff(value) : value);
          if (torn) this.restart('restart in mid-file');
        }),
    };
  }

  /** Calls finish in the order in which they were made, as on a phone. */
  private inTurn<Result>(host: Host, kind: 'read' | 'write', effect: () => Result): Promise<Result> {
    const { scheduler, dice } = this.world;
    const dies = (): boolean => dice.chance(this.world.weather.restart / 2);
    this.busyUntil = Math.max(this.busyUntil, scheduler.now + dice.between(1, dice.chance(0.02) ? 900 : 20));
    return new Promise((resolve, reject) => {
      scheduler.onPhone(host, this.busyUntil - scheduler.now, () => {
        if (dies()) return this.restart(`restart before a ${kind}`);
        try {
          const result = effect();
          if (host.alive && kind === 'write' && dies()) this.restart('restart after a write');
          if (host.alive) resolve(result);
        } catch (error) {
          reject(error);
        }
      });
    });
  }
}
