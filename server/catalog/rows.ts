import { barcodeKey, nameKey } from '@fieldops/domain/barcode/keys';
import type { Item, Location } from '@fieldops/domain/catalog';
import { bit, type Tables } from '../db/tables';

export const SITE_COLUMNS = ['id', 'name', 'kind', 'lat', 'lng', 'addressText'] as const;
export const ITEM_COLUMNS = ['id', 'sku', 'name', 'barcode', 'unit'] as const;
export const LOCATION_COLUMNS = ['id', 'siteId', 'code', 'barcode', 'pathOrder', 'capacity', 'blocked'] as const;

export function toLocation(row: Pick<Tables['locations'], (typeof LOCATION_COLUMNS)[number]>): Location {
  const { id, siteId, code, barcode, pathOrder, capacity } = row;
  return { id, siteId, code, barcode, pathOrder, capacity, blocked: row.blocked === 1 };
}

export function locationRow(location: Location, revision: number): Tables['locations'] {
  return {
    ...location,
    codeKey: nameKey(location.code),
    barcodeKey: barcodeKey(location.barcode),
    blocked: bit(location.blocked),
    archived: 0,
    revision,
  };
}

export function itemRow(item: Item, revision: number): Tables['items'] {
  const searchKey = nameKey(`${item.sku} ${item.name} ${item.barcode}`);
  return { ...item, skuKey: nameKey(item.sku), barcodeKey: barcodeKey(item.barcode), searchKey, archived: 0, revision };
}
