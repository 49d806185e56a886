import type { Delta } from '@fieldops/domain/api/sync';
import { barcodeKey, nameKey } from '@fieldops/domain/barcode/keys';
import type { Item, Location } from '@fieldops/domain/catalog';
import { byPath, type Claim, type Floor } from '@fieldops/domain/stock/floor';
import { levelChanges, totalUnits, type Transfer } from '@fieldops/domain/stock/transfers';
import { PackedTable, type Packing } from './packed-table';

/** Quantities by item. */
type Levels = Map<string, number>;
type OpenTable = <Value>(name: string, packing?: Packing<Value>) => PackedTable<Value>;

const LEVELS: Packing<Levels> = { store: (levels) => [...levels], revive: (stored) => new Map(stored) };
const IDS: Packing<Set<string>> = { store: (ids) => [...ids], revive: (stored) => new Set(stored) };
const ITEM: Packing<Item> = {
  store: ({ sku, name, barcode, unit }) => [sku, name, barcode, unit],
  revive: ([sku, name, barcode, unit]: [string, string, string, string], id) => ({ id, sku, name, barcode, unit }),
};

/** Items or bins by id, by barcode and by the name that people type. */
class Labelled<Row extends { id: string; barcode: string }> {
  readonly rows: PackedTable<Row>;
  private readonly idsByBarcode: PackedTable<string>;
  private readonly idsByName: PackedTable<string>;

  constructor(
    open: OpenTable,
    name: string,
    private readonly nameOf: (row: Row) => string,
    packing?: Packing<Row>,
  ) {
    this.rows = open(name, packing);
    [this.idsByBarcode, this.idsByName] = [open(`${name}/barcodes`), open(`${name}/names`)];
  }

  put(row: Row): void {
    this.rows.set(row.id, row);
    this.idsByBarcode.set(barcodeKey(row.barcode), row.id);
    this.idsByName.set(nameKey(this.nameOf(row)), row.id);
  }

  // A key stays behind when its row is relabelled or removed, so the row has the last word.
  byBarcode(key: string): Row | undefined {
    const row = this.rows.get(this.idsByBarcode.get(key) ?? '');
    return row && barcodeKey(row.barcode) === key ? row : undefined;
  }

  byName(key: string): Row | undefined {
    const row = this.rows.get(this.idsByName.get(key) ?? '');
    return row && nameKey(this.nameOf(row)) === key ? row : undefined;
  }
}

interface SiteTables {
  bins: Labelled<Location>;
  /** By bin. */
  levels: PackedTable<Levels>;
  /** By line. */
  claims: PackedTable<Claim>;
  /** The lines that claim each item. */
  claimants: PackedTable<Set<string>>;
  path?: Location[];
}

/** A site as the server last told it, which waiting changes can be laid on without touching it. */
export interface Overlay extends Floor {
  add(transfers: readonly Transfer[]): void;
  /** Starts as this one stands, and leaves it so. */
  branch(stillClaimed: (claim: Claim) => number): Overlay;
}

/** The phone's own copy of the catalog and of its sites' stock, so that no scan waits for the network. */
export class SiteCopy {
  private readonly tables = new Map<string, PackedTable<unknown>>();
  private readonly sites = new Map<string, SiteTables>();
  private readonly items: Labelled<Item>;

  /** Takes the texts of the tables, by name. */
  constructor(readonly texts: Readonly<Record<string, string>> = {}) {
    this.items = new Labelled(this.open, 'items', (item) => item.sku, ITEM);
    for (const name of Object.keys(texts)) if (name.endsWith('/bins')) this.site(name.slice(0, -'/bins'.length));
  }

  private readonly open: OpenTable = (name, packing) => {
    const table = new PackedTable(this.texts[name], packing);
    this.tables.set(name, table);
    return table;
  };

  private site(siteId: string): SiteTables {
    const open: OpenTable = (name, packing) => this.open(`${siteId}/${name}`, packing);
    const site: SiteTables = this.sites.get(siteId) ?? {
      bins: new Labelled(open, 'bins', (bin) => bin.code),
      levels: open('levels', LEVELS),
      claims: open('claims'),
      claimants: open('claimants', IDS),
    };
    this.sites.set(siteId, site);
    return site;
  }

  apply(delta: Delta): void {
    for (const id of delta.removedItemIds) this.items.rows.set(id, undefined);
    for (const item of delta.items) this.items.put(item);
    for (const { siteId, locations, removedLocationIds, levels, claims } of delta.sites) {
      const site = this.site(siteId);
      for (const id of removedLocationIds) site.bins.rows.set(id, undefined);
      for (const bin of locations) site.bins.put(bin);
      if (locations.length + removedLocationIds.length > 0) site.path = undefined;
      for (const [binId, itemId, qty] of levels) {
        const held = site.levels.edit(binId, () => new Map());
        if (qty > 0) held.set(itemId, qty);
        else held.delete(itemId);
      }
      const claimantsOf = ({ itemId }: Claim): Set<string> => site.claimants.edit(itemId, () => new Set());
      for (const claim of claims) {
        const old = site.claims.get(claim.lineId);
        if (old) claimantsOf(old).delete(claim.lineId);
        site.claims.set(claim.lineId, claim.qty > 0 ? claim : undefined);
        if (claim.qty > 0) claimantsOf(claim).add(claim.lineId);
      }
    }
  }

  /** The name and text of each table, made one at a time. */
  *pack(): Generator<[string, string]> {
    for (const [name, table] of this.tables) yield [name, table.pack()];
  }

  /** `stillClaimed` gives a claim's quantity after the waiting changes. */
  overlay(siteId: string, stillClaimed: (claim: Claim) => number): Overlay | undefined {
    return this.sites.has(siteId) ? this.layOver(siteId, stillClaimed, new Map()) : undefined;
  }

  /** `changed` holds, by bin, only the levels that waiting changes have touched. */
  private layOver(siteId: string, stillClaimed: (claim: Claim) => number, changed: Map<string, Levels>): Overlay {
    const [{ items }, site] = [this, this.site(siteId)];
    const floor: Overlay = {
      siteId,
      index: {
        itemByBarcode: (key) => items.byBarcode(key),
        itemBySku: (key) => items.byName(key),
        locationByBarcode: (key) => site.bins.byBarcode(key),
        locationByCode: (key) => site.bins.byName(key),
      },
      item: (id) => items.rows.get(id),
      location: (id) => site.bins.rows.get(id),
      locations: () => (site.path ??= site.bins.rows.values().sort(byPath)),
      onHand: (binId, itemId) => changed.get(binId)?.get(itemId) ?? site.levels.get(binId)?.get(itemId) ?? 0,
      contents: (binId) =>
        [...new Map([...(site.levels.get(binId) ?? []), ...(changed.get(binId) ?? [])])]
          .filter(([, qty]) => qty > 0)
          .map(([itemId, qty]) => ({ itemId, qty })),
      unitsIn: (binId) => totalUnits(floor.contents(binId)),
      whereabouts: (itemId) =>
        [...new Set([...site.levels.keysThatMayHold(itemId), ...changed.keys()])]
          .filter((binId) => floor.onHand(binId, itemId) > 0)
          .flatMap((binId) => floor.location(binId) ?? [])
          .sort(byPath)
          .map((location) => ({ location, qty: floor.onHand(location.id, itemId) })),
      claimsOn: (binId, itemId) =>
        [...(site.claimants.get(itemId) ?? [])]
          .flatMap((lineId) => site.claims.get(lineId) ?? [])
          .filter((claim) => claim.locationId === binId)
          .map((claim) => ({ ...claim, qty: stillClaimed(claim) }))
          .filter(({ qty }) => qty > 0),
      add(transfers) {
        for (const { locationId, itemId, delta } of levelChanges(transfers)) {
          // A new map, since another branch may share the old one.
          const levels = new Map(changed.get(locationId));
          changed.set(locationId, levels.set(itemId, floor.onHand(locationId, itemId) + delta));
        }
      },
      branch: (claimed) => this.layOver(siteId, claimed, new Map(changed)),
    };
    return floor;
  }
}
