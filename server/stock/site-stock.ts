import type { Item, Location } from '@fieldops/domain/catalog';
import { levelChanges, levelKey, type StockView, type Transfer } from '@fieldops/domain/stock/transfers';
import type { Lookup, Tx } from '../db/transaction';
import { absorbInto, type CoveringCount, countsAfter, type Moment } from './late-movements';
import { type Origin, postEntries } from './ledger';
import { binsById, itemsById, levelsByKey, unitsByBin } from './lookups';

/** The part of a locked site that one change touches: read once, shown to the rules, then written. */
export class SiteStock implements StockView {
  private readonly bins = new Map<string, Location | undefined>();
  private readonly items = new Map<string, Item | undefined>();
  private readonly levels = new Map<string, number | undefined>();
  private readonly units = new Map<string, number | undefined>();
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

  private async copy<Value>(
    lookup: Lookup<Value>,
    keys: string[],
    into: Map<string, Value | undefined>,
  ): Promise<void> {
    const values = await this.tx.load(lookup, keys);
    for (const key of keys) into.set(key, values.get(key));
  }

  async loadRecords(binIds: string[], itemIds: string[]): Promise<void> {
    await this.copy(binsById, binIds, this.bins);
    await this.copy(itemsById, itemIds, this.items);
  }

  loadUnits(binIds: string[]): Promise<void> {
    return this.copy(unitsByBin, binIds, this.units);
  }

  /** Their bins and items, what their sources hold, and how full their destinations are. */
  async loadChecked(transfers: readonly Transfer[]): Promise<void> {
    const [sources, sourceLevels, destinations]: [string[], string[], string[]] = [[], [], []];
    for (const { itemId, fromLocationId, toLocationId } of transfers) {
      if (toLocationId !== null) destinations.push(toLocationId);
      if (fromLocationId === null) continue;
      sources.push(fromLocationId);
      sourceLevels.push(levelKey(fromLocationId, itemId));
    }
    await this.loadRecords(
      [...sources, ...destinations],
      transfers.map(({ itemId }) => itemId),
    );
    await this.copy(levelsByKey, sourceLevels, this.levels);
    await this.loadUnits(destinations.filter((id) => typeof this.location(id)?.capacity === 'number'));
  }

  /** Where an approved count has since replaced a level, the transfers are judged on the record that it replaced. */
  async loadFor(transfers: readonly Transfer[], moment: Moment): Promise<void> {
    await this.loadChecked(transfers);
    const changes = levelChanges(transfers);
    this.counts = await countsAfter(this.tx, this.siteId, new Set(changes.map(({ locationId }) => locationId)), moment);
    for (const { locationId, itemId } of changes) {
      const key = levelKey(locationId, itemId);
      const count = this.counts.get(key);
      if (count?.state !== 'approved') continue;
      this.levels.set(key, Math.max(0, count.systemQty));
      this.units.set(locationId, this.unitsIn(locationId) - count.countedQty + count.systemQty);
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
