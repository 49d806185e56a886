import { binIdsOf, type Change, taskIdOf } from '@fieldops/domain/changes/change';
import { transfersOf } from '@fieldops/domain/changes/describe';
import type { Facts } from '@fieldops/domain/changes/facts';
import { overrideScope, standingOverride } from '@fieldops/domain/changes/overrides';
import type { User } from '@fieldops/domain/people';
import { SITE_COLUMNS } from '../catalog/rows';
import { prepared } from '../db/prepared';
import type { Tx } from '../db/transaction';
import type { Moment } from '../stock/late-movements';
import { SiteStock } from '../stock/site-stock';
import { findTask, heldBefore } from '../tasks/queries';
import { findPastMove } from './past-moves';

export type ServerFacts = Facts & { stock: SiteStock };

const selectSite = prepared((db, { id }: { id: string }) =>
  db.selectFrom('sites').select(SITE_COLUMNS).where('id', '=', id),
);

const selectOverride = prepared((db, key: { userId: string; scope: string }) =>
  db.selectFrom('overrides').select(['note', 'at']).where('userId', '=', key.userId).where('scope', '=', key.scope),
);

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
  const task = taskId ? await findTask(tx.db, taskId) : undefined;

  const stock = new SiteStock(tx, siteId);
  await stock.loadRecords(binIdsOf(change), itemIdsOf(change));
  await stock.loadFor(transfersOf(change, pastMove && { ...pastMove, undone: false }), moment);
  if (change.kind === 'counts') await stock.loadUnits(task?.lines.flatMap((line) => line.fromLocationId ?? []) ?? []);

  const at = Date.parse(moment.at);
  const facts: ServerFacts = { actor, site, stock, at, task, pastMove };
  if (task && task.assigneeId !== actor.id) facts.heldBefore = await heldBefore(tx.db, task.id, actor.id);
  if (change.place && !change.overrideNote) {
    const [given] = await selectOverride(tx.db, { userId: actor.id, scope: overrideScope(change, siteId) });
    facts.standingOverride = standingOverride(change, given && { note: given.note, at: Date.parse(given.at) }, at);
  }
  return facts;
}
