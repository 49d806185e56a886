import { type Change, changeSchema } from '@fieldops/domain/changes/change';
import { creditLine, noted, type Progress } from '@fieldops/domain/changes/task-rules';
import { reopenLine } from '@fieldops/domain/changes/undo-rules';
import type { User } from '@fieldops/domain/people';
import { refusal } from '@fieldops/domain/refusals';
import type { Case, SettleAction } from '@fieldops/domain/stock/cases';
import { checkRecordable, type Transfer } from '@fieldops/domain/stock/transfers';
import { isLive } from '@fieldops/domain/tasks/states';
import { pendingLines, remainingQty, type Task } from '@fieldops/domain/tasks/task';
import { findPastMove, markUndone, originOf } from '../changes/past-moves';
import { iso } from '../db/time';
import type { Tx } from '../db/transaction';
import { requireSite } from '../people/users';
import { raiseCount } from '../tasks/authoring';
import { taskById } from '../tasks/queries';
import { saveProgress } from '../tasks/save';
import { type CaseRow, selectCases, toCase } from './cases';
import { SiteStock } from './site-stock';

/** A live task is credited with the recorded goods, so that nobody is sent to move them again. */
async function credit(tx: Tx, task: Task, change: Change, note: string): Promise<Progress> {
  const untouched = { task, steps: [] };
  if (change.kind !== 'line' || !isLive(task.status)) return noted(untouched, note);
  const line = pendingLines(task).find(
    ({ id, itemId, fromLocationId }) =>
      id === change.lineId && itemId === change.itemId && fromLocationId === (change.fromLocationId ?? null),
  );
  if (!line) return noted(untouched, note);
  await tx.db.updateTable('changes').set({ lineId: line.id }).where('id', '=', change.id).execute();
  return creditLine(untouched, line, Math.min(change.qty, remainingQty(line)), change.shortReason, note);
}

/** Offline, a worker can undo a move before they hear that it was refused. The undo is then refused as well. */
async function wasCarriedBack(tx: Tx, { id, workerId }: CaseRow): Promise<boolean> {
  const undo = await tx.db
    .selectFrom('cases')
    .select('id')
    .where('workerId', '=', workerId)
    .where('code', '=', 'nothing_to_undo')
    .where('change', 'like', `%"changeId":"${id}"%`)
    .executeTakeFirst();
  return undo !== undefined;
}

/** The goods are where the worker put them, so a blocked or full bin is no bar; a level below zero still is. */
async function recordNow(tx: Tx, supervisor: User, row: CaseRow): Promise<void> {
  const change = changeSchema.parse(JSON.parse(row.change));
  const transfers: Transfer[] = JSON.parse(row.transfers);
  const pastMove = change.kind === 'undo' ? await findPastMove(tx.db, row.siteId, change.changeId) : undefined;
  if (pastMove?.undone || (await wasCarriedBack(tx, row))) throw refusal('already_undone');

  const stock = new SiteStock(tx, row.siteId);
  await stock.loadFor(transfers, { actorId: row.workerId, at: row.at, phoneAt: iso(change.at) });
  stock.trustCountedLevels();
  checkRecordable(stock, transfers);
  const task = row.taskId === null ? undefined : await taskById(tx.db, row.taskId);
  await stock.record(transfers, {
    ...originOf(change, row.workerId, row.at, task),
    note: `Recorded by a supervisor. ${row.why}`,
  });
  await markUndone(tx.db, change);
  if (!task) return;

  const note = `Recorded after a refusal: ${row.what}`;
  const progress = pastMove
    ? noted({ task: reopenLine(task, pastMove), steps: [] }, note)
    : await credit(tx, task, change, note);
  await saveProgress(tx, task, progress, { actorId: supervisor.id });
}

export async function settleCase(
  tx: Tx,
  supervisor: User,
  id: string,
  { action, note }: { action: SettleAction; note?: string },
): Promise<Case> {
  const read = (): Promise<CaseRow> =>
    selectCases(tx.db)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => refusal('not_found', 'That case'));
  const { siteId, workerId } = await read();
  requireSite(supervisor, siteId);
  await tx.mark(siteId, `worker:${workerId}`);
  const row = await read();
  if (row.settledAt !== null) throw refusal('already_settled');
  if (!toCase(row).actions.includes(action))
    throw refusal('invalid', `This case has nothing to ${action}. Dismiss it with a note.`);

  if (action === 'record') await recordNow(tx, supervisor, row);
  if (action === 'count') await raiseCount(tx, supervisor, siteId, JSON.parse(row.binIds));
  const settled = { settleAction: action, settleNote: note ?? null, settledBy: supervisor.id, settledAt: iso() };
  await tx.db.updateTable('cases').set(settled).where('id', '=', id).execute();
  return toCase({ ...row, ...settled });
}
