import type { Item, Location } from '../catalog';
import { barcodeKey, nameKey } from './keys';
import type { CatalogIndex } from './reader';

/** Records found by id, by barcode and by the name that people type. */
export class Directory<Entry extends { id: string; barcode: string }> {
  readonly byId = new Map<string, Entry>();
  readonly byBarcode = new Map<string, Entry>();
  readonly byName = new Map<string, Entry>();

  constructor(private readonly nameOf: (entry: Entry) => string) {}

  put(entry: Entry): void {
    this.remove(entry.id);
    this.byId.set(entry.id, entry);
    this.byBarcode.set(barcodeKey(entry.barcode), entry);
    this.byName.set(nameKey(this.nameOf(entry)), entry);
  }

  remove(id: string): void {
    const old = this.byId.get(id);
    if (!old) return;
    this.byId.delete(id);
    // Another record may have taken over the barcode or the name by now.
    const [barcode, name] = [barcodeKey(old.barcode), nameKey(this.nameOf(old))];
    if (this.byBarcode.get(barcode) === old) this.byBarcode.delete(barcode);
    if (this.byName.get(name) === old) this.byName.delete(name);
  }
}

export function itemDirectory(items: Iterable<Item> = []): Directory<Item> {
  const directory = new Directory<Item>((item) => item.sku);
  for (const item of items) directory.put(item);
  return directory;
}

export function locationDirectory(locations: Iterable<Location> = []): Directory<Location> {
  const directory = new Directory<Location>((location) => location.code);
  for (const location of locations) directory.put(location);
  return directory;
}

export function catalogIndex(items: Directory<Item>, locations: Directory<Location>): CatalogIndex {
  return {
    itemByBarcode: (key) => items.byBarcode.get(key),
    itemBySku: (key) => items.byName.get(key),
    locationByBarcode: (key) => locations.byBarcode.get(key),
    locationByCode: (key) => locations.byName.get(key),
  };
}
