import type { Change } from '@fieldops/domain/changes/change';
import type { PastMove } from '@fieldops/domain/changes/facts';
import type { MovementKind } from '@fieldops/domain/stock/ledger';
import type { Task } from '@fieldops/domain/tasks/task';
import type { Db } from '../db/tables';
import type { Origin } from '../stock/ledger';

/** What a change put in the ledger, whether it was applied at once or recorded later by a supervisor. */
export async function findPastMove(
  db: Db,
  siteId: string,
  changeId: string,
): Promise<(PastMove & { taskId: string | null }) | undefined> {
  const change = await db.selectFrom('changes').selectAll().where('id', '=', changeId).executeTakeFirst();
  if (change?.siteId !== siteId) return undefined;
  const transfers = await db
    .selectFrom('movements')
    .select(['itemId', 'fromLocationId', 'toLocationId', 'qty'])
    .where((eb) => eb.and({ actorId: change.userId, at: change.at, changeId }))
    .where('kind', '!=', 'undo')
    .orderBy('id')
    .execute();
  const { userId: actorId, taskId, lineId } = change;
  return { actorId, at: Date.parse(change.at), transfers, taskId, lineId, undone: change.undoneBy !== null };
}

export async function markUndone(db: Db, change: Change): Promise<void> {
  if (change.kind === 'undo')
    await db.updateTable('changes').set({ undoneBy: change.id }).where('id', '=', change.changeId).execute();
}

export function originOf(change: Change, actorId: string, at: string, task: Task | undefined): Origin {
  const ofTask = task?.type === 'pick' || task?.type === 'putaway' ? task.type : 'move';
  const kind: MovementKind = change.kind === 'undo' ? 'undo' : ofTask;
  return { kind, actorId, at, changeId: change.id, taskId: task?.id, typed: change.typed };
}
