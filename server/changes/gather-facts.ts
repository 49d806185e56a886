import { binIdsOf, type Change, taskIdOf } from '@fieldops/domain/changes/change';
import { transfersOf } from '@fieldops/domain/changes/describe';
import type { Facts } from '@fieldops/domain/changes/facts';
import { type Override, overrideScope, standingOverride } from '@fieldops/domain/changes/overrides';
import type { User } from '@fieldops/domain/people';
import { SITE_COLUMNS } from '../catalog/rows';
import { listed, prepared, reader } from '../db/prepared';
import type { Lookup, Tx } from '../db/transaction';
import type { Moment } from '../stock/late-movements';
import { SiteStock } from '../stock/site-stock';
import { heldBefore, tasksById } from '../tasks/queries';
import { findPastMove } from './past-moves';

export type ServerFacts = Facts & { stock: SiteStock };

const selectSite = prepared((db, { id }: { id: string }) =>
  db.selectFrom('sites').select(SITE_COLUMNS).where('id', '=', id),
);

const selectOverrides = reader((db, keys: { userId: string; scope: string }[]) =>
  db
    .selectFrom(listed(keys))
    .crossJoin('overrides')
    .selectAll('overrides')
    .whereRef('overrides.userId', '=', 'listed.userId')
    .whereRef('overrides.scope', '=', 'listed.scope'),
);

const overridesByKey: Lookup<Override> = async (db, keys) => {
  const pairs = keys.map((key) => key.split(' ')).map(([userId = '', scope = '']) => ({ userId, scope }));
  const rows = await selectOverrides(db, pairs);
  return rows.map(({ userId, scope, note, at }) => [`${userId} ${scope}`, { note, at: Date.parse(at) }]);
};

/** Only a change with a place, and no note of its own, can need an earlier override. */
function overrideKeys(actor: User, siteId: string, change: Change): string[] {
  return change.place && !change.overrideNote ? [`${actor.id} ${overrideScope(change, siteId)}`] : [];
}

function itemIdsOf(change: Change): string[] {
  if (change.kind === 'counts') return change.entries.map(({ itemId }) => itemId);
  return change.kind === 'shortfall' ? [change.itemId] : [];
}

/** Reads, under the site's lock, all that the rules will ask about a change. */
export async function gatherFacts(
  tx: Tx,
  actor: User,
  siteId: string,
  change: Change,
  moment: Moment,
): Promise<ServerFacts> {
  const [site] = await tx.memo(`site ${siteId}`, () => selectSite(tx.db, { id: siteId }));
  if (!site) throw new Error('A change was routed to a site that does not exist');
  const pastMove = change.kind === 'undo' ? await findPastMove(tx.db, siteId, change.changeId) : undefined;
  const taskId = pastMove?.taskId ?? taskIdOf(change);
  const task = taskId ? (await tx.load(tasksById, [taskId])).get(taskId) : undefined;

  const stock = new SiteStock(tx, siteId);
  await stock.loadRecords(binIdsOf(change), itemIdsOf(change));
  await stock.loadFor(transfersOf(change, pastMove && { ...pastMove, undone: false }), moment);
  if (change.kind === 'counts') await stock.loadUnits(task?.lines.flatMap((line) => line.fromLocationId ?? []) ?? []);

  const at = Date.parse(moment.at);
  const facts: ServerFacts = { actor, site, stock, at, task, pastMove };
  if (task && task.assigneeId !== actor.id) facts.heldBefore = await heldBefore(tx.db, task.id, actor.id);
  for (const key of overrideKeys(actor, siteId, change))
    facts.standingOverride = standingOverride(change, (await tx.load(overridesByKey, [key])).get(key), at);
  return facts;
}

/** Reads in a few statements what `gatherFacts` would read for each of these changes. It saves time, no more. */
export async function readAhead(tx: Tx, siteId: string, changes: { actor: User; change: Change }[]): Promise<void> {
  await tx.load(
    tasksById,
    changes.flatMap(({ change }) => taskIdOf(change) ?? []),
  );
  await new SiteStock(tx, siteId).loadChecked(changes.flatMap(({ change }) => transfersOf(change)));
  await tx.load(
    overridesByKey,
    changes.flatMap(({ actor, change }) => overrideKeys(actor, siteId, change)),
  );
}
