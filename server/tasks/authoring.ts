import { nameKey } from '@fieldops/domain/barcode/keys';
import { completedIfDone, noted } from '@fieldops/domain/changes/task-rules';
import { describeIssues } from '@fieldops/domain/fields';
import { MINUTE_MS } from '@fieldops/domain/limits';
import type { User } from '@fieldops/domain/people';
import { refusal } from '@fieldops/domain/refusals';
import { checkLive } from '@fieldops/domain/tasks/states';
import type { Task } from '@fieldops/domain/tasks/task';
import { headline, type TaskInput, taskInputSchema } from '@fieldops/domain/tasks/task-input';
import { siteById } from '../catalog/sites';
import { newId, randomDigits } from '../db/ids';
import { iso } from '../db/time';
import type { Tx } from '../db/transaction';
import { requireSite } from '../people/users';
import { SiteStock } from '../stock/site-stock';
import { handOver, holdTask } from './assignment';
import { replaceLines } from './lines';
import { taskById } from './queries';
import { saveProgress } from './save';

/** Writes what a supervisor decides about a task: its lines, its due time and its customer. */
async function writePlan(tx: Tx, task: Task, input: TaskInput): Promise<Task> {
  await replaceLines(tx, task, input.lines ?? []);
  // Read back, so that the headline names the bins in the order of the walk.
  const { lines } = await taskById(tx.db, task.id);
  const delivery: Partial<TaskInput> = task.type === 'delivery' ? input : {};
  const {
    customerName = null,
    customerPhone = null,
    destAddress = null,
    destLat = null,
    destLng = null,
    otp,
  } = delivery;
  await tx.db
    .updateTable('tasks')
    .set({
      ...headline(task.type, lines, destAddress),
      dueAt: iso(input.dueAt),
      lineCount: lines.length,
      linesFinished: lines.filter(({ state }) => state !== 'pending').length,
      ...{ customerName, customerPhone, destAddress, destLat, destLng, destKey: destAddress && nameKey(destAddress) },
    })
    .where('id', '=', task.id)
    .execute();
  // Only another code earns fresh tries.
  if (otp)
    await tx.db
      .updateTable('tasks')
      .set({ otp, otpTries: 0 })
      .where('id', '=', task.id)
      .where('otp', '!=', otp)
      .execute();
  return taskById(tx.db, task.id);
}

export async function createTask(tx: Tx, supervisor: User, input: TaskInput): Promise<Task> {
  const { siteId, type } = input;
  requireSite(supervisor, siteId);
  await tx.holdSite(siteId);
  await siteById(tx.db, siteId);
  const { last } = await tx.db
    .selectFrom('tasks')
    .select((eb) => eb.fn.max('number').as('last'))
    .where('siteId', '=', siteId)
    .executeTakeFirstOrThrow();
  const [id, now] = [newId(), iso()];
  await tx.db
    .insertInto('tasks')
    .values({
      ...{
        id,
        number: (last ?? 0) + 1,
        siteId,
        type,
        status: 'open',
        createdBy: supervisor.id,
        createdAt: now,
        updatedAt: now,
      },
      ...{ title: '', where: '', dueAt: now, version: 0, lineCount: 0, linesFinished: 0 },
      ...{ otp: type === 'delivery' ? randomDigits(4) : null, otpTries: 0 },
    })
    .execute();
  const task = await writePlan(tx, await taskById(tx.db, id), input);
  const steps = [{ fromStatus: null, toStatus: task.status, note: 'Created' }];
  const created = await saveProgress(tx, task, { task, steps }, { actorId: supervisor.id });
  return handOver(tx, supervisor, created, input.assigneeId ?? null);
}

export async function editTask(
  tx: Tx,
  supervisor: User,
  id: string,
  { version, ...changes }: Partial<TaskInput> & { version?: number },
): Promise<Task> {
  const before = await holdTask(tx, supervisor, id);
  checkLive(before.status);
  if (version !== undefined && version !== before.version) throw refusal('task_changed');
  const input = taskInputSchema.safeParse({ ...before, ...changes });
  if (!input.success) throw refusal('invalid', describeIssues(input.error));
  const task = await writePlan(tx, before, input.data);
  const sameDoor = task.destLat === before.destLat && task.destLng === before.destLng;
  const edited = noted({ task: sameDoor ? task : { ...task, arrivedAt: null }, steps: [] }, 'Edited');
  const author = { actorId: supervisor.id };
  const { assigneeId = null } = input.data;
  // The edit may have removed the last line that was still to do.
  if (assigneeId === task.assigneeId) return saveProgress(tx, task, completedIfDone(edited), author);
  return handOver(tx, supervisor, await saveProgress(tx, task, edited, author), assigneeId);
}

const COUNT_DUE_MS = 60 * MINUTE_MS;

/** Posts a count of these bins to the pool, leaving out any that is deleted or that an open count already covers. */
export async function raiseCount(tx: Tx, supervisor: User, siteId: string, binIds: readonly string[]): Promise<void> {
  const stock = new SiteStock(tx, siteId);
  await stock.loadRecords([...binIds], []);
  const standing = binIds.filter((id) => stock.location(id));
  if (standing.length === 0) throw refusal('not_found', 'That bin');
  const covered = await tx.db
    .selectFrom('tasks')
    .innerJoin('taskLines', 'taskLines.taskId', 'tasks.id')
    .select('fromLocationId')
    .where((eb) => eb.and({ 'tasks.siteId': siteId, status: 'open', type: 'reconcile', state: 'pending', removed: 0 }))
    .execute();
  const lines = standing
    .filter((id) => !covered.some(({ fromLocationId }) => fromLocationId === id))
    .map((fromLocationId) => ({ fromLocationId }));
  if (lines.length > 0)
    await createTask(tx, supervisor, { siteId, type: 'reconcile', dueAt: iso(Date.now() + COUNT_DUE_MS), lines });
}
