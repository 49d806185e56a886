import type { ChangeOf } from '@fieldops/domain/changes/change';
import { noted } from '@fieldops/domain/changes/task-rules';
import type { User } from '@fieldops/domain/people';
import { refusal } from '@fieldops/domain/refusals';
import type { CountEntry } from '@fieldops/domain/stock/ledger';
import { levelChanges } from '@fieldops/domain/stock/transfers';
import { newId } from '../db/ids';
import { inserter } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { iso } from '../db/time';
import type { Tx } from '../db/transaction';
import { nameOfUserId, requireSite } from '../people/users';
import { raiseCount } from '../tasks/authoring';
import { taskById } from '../tasks/queries';
import { saveProgress } from '../tasks/save';
import { type Moment, timeOfCount } from './late-movements';
import { adjustment, postEntries } from './ledger';
import { levelOf } from './lookups';

type CountRow = Tables['countEntries'];

export async function listCounts(
  db: Db,
  filter: Partial<Pick<CountRow, 'id' | 'taskId' | 'siteId' | 'state'>>,
  limit?: number,
): Promise<CountEntry[]> {
  const rows = await db
    .selectFrom((eb) =>
      eb
        .selectFrom('countEntries')
        .selectAll()
        .where((each) => each.and(filter))
        .as('counts'),
    )
    .innerJoin('locations', 'locations.id', 'counts.locationId')
    .innerJoin('items', 'items.id', 'counts.itemId')
    .leftJoin('stockLevels', (join) =>
      join.onRef('stockLevels.locationId', '=', 'counts.locationId').onRef('stockLevels.itemId', '=', 'counts.itemId'),
    )
    .select([
      'counts.id',
      'taskId',
      'counts.locationId',
      'code as locationCode',
      'counts.itemId',
      'name as itemName',
      'countedQty',
      'systemQty',
      'state',
      'countedAt',
      'qty',
    ])
    .select((eb) => nameOfUserId(eb.ref('countedBy')).as('countedByName'))
    .orderBy('countedAt')
    .orderBy('pathOrder')
    .orderBy('skuKey')
    .$call((query) => (limit ? query.limit(limit) : query))
    .execute();
  return rows.map(({ qty, ...count }) => {
    const [currentQty, approved] = [qty ?? 0, count.state === 'approved'];
    const movedSince = currentQty - (approved ? count.countedQty : count.systemQty);
    return { ...count, variance: count.countedQty - count.systemQty, approved, currentQty, movedSince };
  });
}

/** The level less whatever happened after the given time. Opening stock was there all along, whenever it was entered. */
async function levelAsOf(db: Db, locationId: string, itemId: string, at: string): Promise<number> {
  const later = await db
    .selectFrom('movements')
    .select(['itemId', 'fromLocationId', 'toLocationId', 'qty'])
    .where('itemId', '=', itemId)
    .where('at', '>', at)
    .where('kind', '!=', 'opening')
    .execute();
  const since = levelChanges(later).find((change) => change.locationId === locationId)?.delta ?? 0;
  return (await levelOf(db, locationId, itemId)) - since;
}

const insertCounts = inserter('countEntries');

export async function recordCounts(tx: Tx, siteId: string, change: ChangeOf<'counts'>, moment: Moment): Promise<void> {
  for (const { locationId, itemId, countedQty, at = change.at } of change.entries) {
    const earlierMs = Math.max(0, Date.parse(change.at) - Date.parse(at));
    const countedAt = iso(Math.max(0, (await timeOfCount(tx.db, moment, locationId, itemId)) - earlierMs));
    const others = tx.db
      .selectFrom('countEntries')
      .select('id')
      .where('locationId', '=', locationId)
      .where('itemId', '=', itemId);
    const newer = await others.where('countedAt', '>', countedAt).limit(1).executeTakeFirst();
    if (!newer)
      await tx.db
        .updateTable('countEntries')
        .set({ state: 'replaced' })
        .where('id', 'in', others.where('state', '=', 'pending'))
        .execute();
    const systemQty = await levelAsOf(tx.db, locationId, itemId, countedAt);
    const state = newer ? 'replaced' : systemQty === countedQty ? 'approved' : 'pending';
    await insertCounts(tx.db, [
      {
        id: newId(),
        siteId,
        taskId: change.taskId,
        locationId,
        itemId,
        countedQty,
        systemQty,
        state,
        countedBy: moment.actorId,
        countedAt,
        phoneAt: iso(at),
      },
    ]);
  }
}

async function countById(db: Db, id: string): Promise<CountEntry> {
  const [count] = await listCounts(db, { id });
  if (!count) throw refusal('not_found', 'That count');
  return count;
}

/** Approves a variance, or sets it aside for a new count. Repeating the same decision changes nothing. */
export async function decideCount(
  tx: Tx,
  supervisor: User,
  id: string,
  state: 'approved' | 'recount',
): Promise<CountEntry> {
  const { siteId } = await taskById(tx.db, (await countById(tx.db, id)).taskId);
  requireSite(supervisor, siteId);
  await tx.holdSite(siteId);
  const count = await countById(tx.db, id);
  if (count.state === state) return count;
  if (count.state === 'replaced') throw refusal('count_replaced', count.locationCode);
  if (count.state !== 'pending') throw refusal('already_settled');

  const what = `${count.itemName} in ${count.locationCode}: ${count.systemQty} on record, ${count.countedQty} counted`;
  if (state === 'approved') {
    if (count.currentQty + count.variance < 0) throw refusal('recount_needed', count.locationCode);
    // Dated when the count was made, so that later movements stay on top of it.
    const origin = {
      kind: 'count',
      actorId: supervisor.id,
      at: count.countedAt,
      taskId: count.taskId,
      note: what,
    } as const;
    await postEntries(tx, siteId, [{ ...adjustment(count.locationId, count.itemId, count.variance), ...origin }]);
  } else {
    await raiseCount(tx, supervisor, siteId, [count.locationId]);
  }
  await tx.db.updateTable('countEntries').set({ state }).where('id', '=', id).execute();
  const task = await taskById(tx.db, count.taskId);
  const note = `${state === 'approved' ? 'Approved' : 'Recount of'} ${what}`;
  await saveProgress(tx, task, noted({ task, steps: [] }, note), { actorId: supervisor.id });
  return countById(tx.db, id);
}
