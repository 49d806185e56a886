import { levelChanges, levelKey, type Transfer } from '@fieldops/domain/stock/transfers';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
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

const selectLastCount = prepared((db, { siteId }: { siteId: string }) =>
  db
    .selectFrom('countEntries')
    .select((eb) => eb.fn.max('countedAt').as('countedAt'))
    .where('siteId', '=', siteId),
);

export const lastCountMemo = (siteId: string): string => `last count ${siteId}`;

/** For each item in these bins, the first standing count that was made after the moment. */
export async function countsAfter(
  tx: Tx,
  siteId: string,
  binIds: Set<string>,
  moment: Moment,
): Promise<Map<string, CoveringCount>> {
  if (binIds.size === 0) return new Map();
  const [last] = await tx.memo(lastCountMemo(siteId), () => selectLastCount(tx.db, { siteId }));
  if (!last?.countedAt || last.countedAt <= moment.at) return new Map();
  const counts = await tx.db
    .selectFrom('countEntries')
    .selectAll()
    .where('locationId', 'in', [...binIds])
    .where('countedAt', '>', moment.at)
    .orderBy('countedAt', 'desc')
    .execute();
  return new Map(
    counts
      .filter(({ state }) => state === 'pending' || state === 'approved')
      // A slow request shifts corrected times by seconds; a phone knows the order of its own work better.
      .filter((count) => count.countedBy !== moment.actorId || count.phoneAt > moment.phoneAt)
      .map((count) => [levelKey(count.locationId, count.itemId), count]),
  );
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
