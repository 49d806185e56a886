import { MINUTE_MS } from '@fieldops/domain/limits';
import { levelChanges, levelKey, type Transfer } from '@fieldops/domain/stock/transfers';
import { prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { iso } from '../db/time';
import type { Tx } from '../db/transaction';
import { adjustment, type Entry, type Origin } from './ledger';

// A movement that happened before a count, but arrives after it, is already in that count.

export type CoveringCount = Tables['countEntries'];

/** When something happened: by the server's clock, and by that of the phone that did it. */
export interface Moment {
  actorId: string;
  at: string;
  phoneAt: string;
}

/**
 * A slow request makes its changes seem later than they were, by up to this. Within it, a phone knows the order of
 * its own work better than the corrected times do. Beyond it, the same person may have used another phone's clock.
 */
const SLOW_REQUEST_MS = 2 * MINUTE_MS;

/** When a count was made: never before the work on that stock which the same person handed in ahead of it. */
export async function timeOfCount(
  db: Db,
  { actorId, at }: Moment,
  locationId: string,
  itemId: string,
): Promise<number> {
  const until = iso(Date.parse(at) + SLOW_REQUEST_MS);
  const moves = db
    .selectFrom('movements')
    .select('at')
    .where((eb) => eb.and({ actorId, itemId }).and(eb.between('at', at, until)))
    .where((eb) => eb.or({ fromLocationId: locationId, toLocationId: locationId }))
    .where('changeId', 'is not', null);
  // A supervisor may yet record these.
  const refusals = db
    .selectFrom('cases')
    .select('at')
    .where((eb) => eb('workerId', '=', actorId).and(eb.between('at', at, until)))
    .where('binIds', 'like', `%"${locationId}"%`);
  const counts = db
    .selectFrom('countEntries')
    .select('countedAt as at')
    .where((eb) => eb.and({ countedBy: actorId, locationId, itemId }).and(eb.between('countedAt', at, until)));
  const ahead = await moves.unionAll(refusals).unionAll(counts).execute();
  return ahead.reduce((latest, work) => Math.max(latest, Date.parse(work.at) + 1), Date.parse(at));
}

function wasMadeBefore(count: CoveringCount, { actorId, at, phoneAt }: Moment): boolean {
  const seemsLaterByMs = Date.parse(count.countedAt) - Date.parse(at);
  return count.countedBy === actorId && seemsLaterByMs <= SLOW_REQUEST_MS && count.phoneAt <= phoneAt;
}

const selectLastCount = prepared((db, { siteId }: { siteId: string }) =>
  db
    .selectFrom('countEntries')
    .select((eb) => eb.fn.max('countedAt').as('countedAt'))
    .where('siteId', '=', siteId),
);

/** For each item in these bins, the first standing count that was made after the moment. */
export async function countsAfter(
  tx: Tx,
  siteId: string,
  binIds: Set<string>,
  moment: Moment,
): Promise<Map<string, CoveringCount>> {
  if (binIds.size === 0) return new Map();
  const [last] = await tx.memo(`last count ${siteId}`, () => selectLastCount(tx.db, { siteId }));
  if (!last?.countedAt || last.countedAt <= moment.at) return new Map();
  const counts = await tx.db
    .selectFrom('countEntries')
    .selectAll()
    .where('locationId', 'in', [...binIds])
    .where('countedAt', '>', moment.at)
    .orderBy('countedAt', 'desc')
    .execute();
  const covering = new Map<string, CoveringCount>();
  // Newest first: what follows one's own count also follows every count older than that.
  const passed = new Set<string>();
  for (const count of counts) {
    const key = levelKey(count.locationId, count.itemId);
    if (wasMadeBefore(count, moment)) passed.add(key);
    if (!passed.has(key) && (count.state === 'pending' || count.state === 'approved')) covering.set(key, count);
  }
  return covering;
}

/** Works out the counts' system quantities again, and returns the entries that keep approved levels as counted. */
export async function absorbInto(
  tx: Tx,
  counts: Map<string, CoveringCount>,
  transfers: readonly Transfer[],
  origin: Origin,
): Promise<Entry[]> {
  if (counts.size === 0) return [];
  const offsets: Entry[] = [];
  for (const { locationId, itemId, delta } of levelChanges(transfers)) {
    const count = counts.get(levelKey(locationId, itemId));
    if (!count) continue;
    const systemQty = count.systemQty + delta;
    const state = systemQty === count.countedQty ? 'approved' : count.state;
    await tx.db.updateTable('countEntries').set({ systemQty, state }).where('id', '=', count.id).execute();
    if (count.state !== 'approved') continue;
    offsets.push({
      ...adjustment(locationId, itemId, -delta),
      kind: 'offset',
      actorId: origin.actorId,
      at: count.countedAt,
      taskId: count.taskId,
      note: 'This move happened before a count that had already been approved',
    });
  }
  return offsets;
}
