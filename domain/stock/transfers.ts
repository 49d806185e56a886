import type { Item, Location } from '../catalog';
import { refusal } from '../refusals';
import { goods, plural, route } from '../words';

/** Units of one item changing place. No source: they enter the warehouse. No destination: they leave it. */
export interface Transfer {
  itemId: string;
  fromLocationId: string | null;
  toLocationId: string | null;
  qty: number;
}

/** What the rules need to know of a site. The phone answers from its copy, the server from locked rows. */
export interface StockView {
  readonly siteId: string;
  item(id: string): Item | undefined;
  location(id: string): Location | undefined;
  onHand(locationId: string, itemId: string): number;
  unitsIn(locationId: string): number;
}

export interface LevelChange {
  locationId: string;
  itemId: string;
  delta: number;
}

export function levelKey(locationId: string, itemId: string): string {
  return `${locationId} ${itemId}`;
}

/** The net effect of some transfers on each bin and item. */
export function levelChanges(transfers: readonly Transfer[]): LevelChange[] {
  const changes = new Map<string, LevelChange>();
  const add = (locationId: string | null, itemId: string, delta: number): void => {
    if (locationId === null) return;
    const key = levelKey(locationId, itemId);
    changes.set(key, { locationId, itemId, delta: delta + (changes.get(key)?.delta ?? 0) });
  };
  for (const { fromLocationId, toLocationId, itemId, qty } of transfers) {
    add(fromLocationId, itemId, -qty);
    add(toLocationId, itemId, qty);
  }
  return [...changes.values()];
}

export function reversed(transfers: readonly Transfer[]): Transfer[] {
  return transfers.map(({ itemId, qty, fromLocationId, toLocationId }) => ({
    itemId,
    qty,
    fromLocationId: toLocationId,
    toLocationId: fromLocationId,
  }));
}

export function binAtSite(stock: StockView, locationId: string): Location {
  const location = stock.location(locationId);
  if (!location) throw refusal('not_found', 'That bin');
  if (location.siteId !== stock.siteId) throw refusal('other_site');
  return location;
}

export function knownItem(stock: StockView, itemId: string): Item {
  const item = stock.item(itemId);
  if (!item) throw refusal('not_found', 'That item');
  return item;
}

export function roomIn(stock: StockView, location: Location): number {
  return location.capacity === null ? Infinity : Math.max(0, location.capacity - stock.unitsIn(location.id));
}

function checkDestination(stock: StockView, location: Location, units: number): void {
  if (location.blocked) throw refusal('location_blocked', location.code);
  const room = roomIn(stock, location);
  if (units > room) throw refusal('location_full', location.code, room);
}

/** What must hold for the ledger to stay true: real bins of this site, and no level below zero. */
export function checkRecordable(stock: StockView, transfers: readonly Transfer[]): void {
  for (const { fromLocationId, toLocationId } of transfers) {
    if (fromLocationId !== null && fromLocationId === toLocationId) {
      throw refusal('same_location', binAtSite(stock, fromLocationId).code);
    }
  }
  const changes = levelChanges(transfers).map((change) => ({
    ...change,
    bin: binAtSite(stock, change.locationId),
    item: knownItem(stock, change.itemId),
  }));
  for (const { bin, item, delta } of changes) {
    const onHand = stock.onHand(bin.id, item.id);
    if (onHand + delta < 0) throw refusal('not_enough_stock', bin.code, item.name, onHand);
  }
}

/** The source and destination checks of every move, putaway, pick and undo. */
export function checkTransfers(stock: StockView, transfers: readonly Transfer[]): void {
  checkRecordable(stock, transfers);
  const arriving = new Map<string, number>();
  for (const { toLocationId, qty } of transfers) {
    if (toLocationId !== null) arriving.set(toLocationId, qty + (arriving.get(toLocationId) ?? 0));
  }
  for (const [locationId, units] of arriving) checkDestination(stock, binAtSite(stock, locationId), units);
}

export function totalUnits(loads: readonly { qty: number }[]): number {
  return loads.reduce((sum, { qty }) => sum + qty, 0);
}

export function describeLoad(stock: StockView, loads: readonly { itemId: string; qty: number }[]): string {
  const itemIds = new Set(loads.map(({ itemId }) => itemId));
  const [itemId = ''] = itemIds;
  return itemIds.size === 1
    ? goods(totalUnits(loads), stock.item(itemId)?.name ?? 'unknown item')
    : `${plural(totalUnits(loads), 'unit')} of ${itemIds.size} items`;
}

/** The code of one of this site's bins. Another site's codes are not ours to tell. */
export function binCode(stock: StockView, locationId: string | null | undefined): string | null {
  if (!locationId) return null;
  const location = stock.location(locationId);
  return location?.siteId === stock.siteId ? location.code : 'unknown bin';
}

/** For example "4 × Packing tape, A-01-02 → B-04-01". The transfers of one change share their bins. */
export function describeTransfers(stock: StockView, transfers: readonly Transfer[]): string {
  const [first] = transfers;
  const way = route(binCode(stock, first?.fromLocationId), binCode(stock, first?.toLocationId));
  return [describeLoad(stock, transfers), way.replace(/^(From|To) /, (word) => word.toLowerCase())]
    .filter(Boolean)
    .join(', ');
}
