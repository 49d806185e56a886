import type { Item, Location } from '@fieldops/domain/catalog';
import { levelChanges, levelKey, type StockView, type Transfer } from '@fieldops/domain/stock/transfers';
import { UNITS } from '../catalog/in-use';
import { findItem } from '../catalog/items';
import { findLocation } from '../catalog/locations';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Tx } from '../db/transaction';
import { absorbInto, type CoveringCount, countsAfter, type Moment } from './late-movements';
import { type Origin, postEntries } from './ledger';

const selectLevel = prepared((db, level: { locationId: string; itemId: string }) =>
  db
    .selectFrom('stockLevels')
    .select('qty')
    .where('locationId', '=', level.locationId)
    .where('itemId', '=', level.itemId),
);
const selectUnits = prepared((db, { locationId }: { locationId: string }) =>
  db.selectFrom('stockLevels').select(UNITS).where('locationId', '=', locationId),
);

export async function levelOf(db: Db, locationId: string, itemId: string): Promise<number> {
  return (await selectLevel(db, { locationId, itemId }))[0]?.qty ?? 0;
}

/** The part of a locked site that one change touches: read once, shown to the rules, then written. */
export class SiteStock implements StockView {
  private readonly bins = new Map<string, Location | undefined>();
  private readonly items = new Map<string, Item | undefined>();
  private readonly levels = new Map<string, number>();
  private readonly units = new Map<string, number>();
  private counts = new Map<string, CoveringCount>();

  constructor(
    private readonly tx: Tx,
    readonly siteId: string,
  ) {}

  location(id: string): Location | undefined {
    return this.bins.get(id);
  }

  item(id: string): Item | undefined {
    return this.items.get(id);
  }

  onHand(locationId: string, itemId: string): number {
    return this.levels.get(levelKey(locationId, itemId)) ?? 0;
  }

  unitsIn(locationId: string): number {
    return this.units.get(locationId) ?? 0;
  }

  async loadRecords(binIds: Iterable<string>, itemIds: Iterable<string>): Promise<void> {
    const { tx } = this;
    for (const id of binIds) this.bins.set(id, await tx.memo(`bin ${id}`, () => findLocation(tx.db, id)));
    for (const id of itemIds) this.items.set(id, await tx.memo(`item ${id}`, () => findItem(tx.db, id)));
  }

  async loadUnits(binIds: Iterable<string>): Promise<void> {
    for (const locationId of binIds)
      this.units.set(locationId, (await selectUnits(this.tx.db, { locationId }))[0]?.units ?? 0);
  }

  /** Where an approved count has since replaced a level, the transfers are judged on the record that it replaced. */
  async loadFor(transfers: readonly Transfer[], moment: Moment): Promise<void> {
    const changes = levelChanges(transfers);
    const binIds = new Set(changes.map(({ locationId }) => locationId));
    await this.loadRecords(binIds, new Set(transfers.map(({ itemId }) => itemId)));
    await this.loadUnits([...binIds].filter((id) => typeof this.location(id)?.capacity === 'number'));
    this.counts = await countsAfter(this.tx, this.siteId, binIds, moment);
    for (const { locationId, itemId, delta } of changes) {
      const key = levelKey(locationId, itemId);
      const count = this.counts.get(key);
      if (count?.state === 'approved') {
        this.levels.set(key, Math.max(0, count.systemQty));
        this.units.set(locationId, this.unitsIn(locationId) - count.countedQty + count.systemQty);
      } else if (delta < 0) {
        this.levels.set(key, await levelOf(this.tx.db, locationId, itemId));
      }
    }
  }

  /** A supervisor vouches for the move: a level that a later count has already settled cannot be short. */
  trustCountedLevels(): void {
    for (const [key, count] of this.counts) if (count.state === 'approved') this.levels.set(key, Infinity);
  }

  /** Records the transfers that were given to `loadFor`. */
  async record(transfers: readonly Transfer[], origin: Origin): Promise<void> {
    if (transfers.length === 0) return;
    const offsets = await absorbInto(this.tx, this.counts, transfers, origin);
    await postEntries(this.tx, this.siteId, [...transfers.map((transfer) => ({ ...transfer, ...origin })), ...offsets]);
  }
}
