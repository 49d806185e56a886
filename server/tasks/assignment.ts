import { noted } from '@fieldops/domain/changes/task-rules';
import { nameOf, type User } from '@fieldops/domain/people';
import { refusal } from '@fieldops/domain/refusals';
import {
  checkAcceptable,
  checkAssignable,
  checkTransition,
  HELD_STATUSES,
  isHeld,
} from '@fieldops/domain/tasks/states';
import type { Task } from '@fieldops/domain/tasks/task';
import { siteById } from '../catalog/sites';
import type { Tx } from '../db/transaction';
import { lockUser, requireSite } from '../people/users';
import { SiteStock } from '../stock/site-stock';
import { taskById } from './queries';
import { saveProgress } from './save';

/** Locks the task's site, and reads the task as it then stands. */
export async function holdTask(tx: Tx, user: User, id: string): Promise<Task> {
  const { siteId } = await taskById(tx.db, id);
  requireSite(user, siteId);
  await tx.holdSite(siteId);
  return taskById(tx.db, id);
}

/** The limit on held tasks crosses sites, so it is counted under a lock on the worker. */
async function holdWorker(tx: Tx, id: string): Promise<{ worker: User; held: number }> {
  const worker = await lockUser(tx.db, id);
  const held = await tx.db
    .selectFrom('tasks')
    .select('id')
    .where('assigneeId', '=', id)
    .where('status', 'in', HELD_STATUSES)
    .execute();
  return { worker, held: held.length };
}

function giveTo(tx: Tx, actor: User, task: Task, worker: User | null, note: string): Promise<Task> {
  const given = { ...task, assigneeId: worker?.id ?? null, assigneeName: worker && nameOf(worker), arrivedAt: null };
  return saveProgress(tx, task, noted({ task: given, steps: [] }, note, worker ? 'assigned' : 'open'), {
    actorId: actor.id,
  });
}

export async function acceptTask(tx: Tx, user: User, id: string, version: number): Promise<Task> {
  const task = await holdTask(tx, user, id);
  const { worker, held } = await holdWorker(tx, user.id);
  checkAcceptable(worker, task, version, held);
  return giveTo(tx, worker, task, worker, 'Accepted from the pool');
}

/** A failed task does not keep its site, bins and items from being deleted, and without them it cannot be done. */
async function checkStillDoable(tx: Tx, { siteId, lines }: Task): Promise<void> {
  await siteById(tx.db, siteId);
  const stock = new SiteStock(tx, siteId);
  await stock.loadRecords(
    lines.flatMap(({ fromLocationId, toLocationId }) => [fromLocationId, toLocationId]).filter((id) => id !== null),
    lines.flatMap(({ itemId }) => itemId ?? []),
  );
  for (const [index, line] of lines.entries()) {
    const deleted =
      (line.itemId && !stock.item(line.itemId) && line.itemName) ||
      (line.fromLocationId && !stock.location(line.fromLocationId) && line.fromCode) ||
      (line.toLocationId && !stock.location(line.toLocationId) && line.toCode);
    if (deleted && line.state === 'pending') throw refusal('line_outdated', index + 1, deleted);
  }
}

/** Gives a task, whose site is held, to a worker or back to the pool. Done lines stay done. */
export async function handOver(tx: Tx, supervisor: User, task: Task, assigneeId: string | null): Promise<Task> {
  const unchanged = task.assigneeId === assigneeId && (isHeld(task.status) || task.status === 'open');
  if (unchanged) return task;
  checkTransition(task.status, assigneeId ? 'assigned' : 'open');
  if (assigneeId === null) return giveTo(tx, supervisor, task, null, 'Returned to the open pool');
  if (task.status === 'failed') await checkStillDoable(tx, task);
  const { worker, held } = await holdWorker(tx, assigneeId);
  checkAssignable(worker, task, held);
  return giveTo(tx, supervisor, task, worker, `Assigned to ${nameOf(worker)}`);
}

export async function cancelTask(tx: Tx, supervisor: User, id: string): Promise<Task> {
  const task = await holdTask(tx, supervisor, id);
  if (task.status === 'cancelled') return task;
  return saveProgress(tx, task, noted({ task, steps: [] }, null, 'cancelled'), { actorId: supervisor.id });
}
