import type { TaskDetail } from '@fieldops/domain/api/tasks';
import { isSupervisor, type User } from '@fieldops/domain/people';
import { refusal } from '@fieldops/domain/refusals';
import { typesFor } from '@fieldops/domain/tasks/states';
import type { Task } from '@fieldops/domain/tasks/task';
import type { Db } from '../db/tables';
import { nameOfUserId, requireSite } from '../people/users';
import { listCounts } from '../stock/counts';
import { asSeenBy, taskById } from './queries';

/** A worker sees their own tasks, and those in their pool. */
export async function visibleTask(db: Db, user: User, id: string): Promise<Task> {
  const task = await taskById(db, id);
  requireSite(user, task.siteId);
  const inPool = task.status === 'open' && typesFor(user).includes(task.type);
  if (!isSupervisor(user) && task.assigneeId !== user.id && !inPool)
    throw refusal('not_allowed', 'This task is not assigned to you.');
  return asSeenBy(user, task);
}

/** The code proves that the customer was met, so a supervisor who makes the delivery does not see it either. */
export async function withCodeFor<Shown extends Task>(db: Db, user: User, task: Shown): Promise<Shown> {
  if (task.type !== 'delivery' || !isSupervisor(user) || task.assigneeId === user.id) return task;
  const { otp } = await db.selectFrom('tasks').select('otp').where('id', '=', task.id).executeTakeFirstOrThrow();
  return { ...task, otp: otp ?? undefined };
}

export async function taskDetail(db: Db, user: User, id: string): Promise<TaskDetail> {
  const task = await withCodeFor(db, user, await visibleTask(db, user, id));
  const events = await db
    .selectFrom('taskEvents')
    .select(['id', 'taskId', 'actorId', 'fromStatus', 'toStatus', 'note', 'flag', 'overrideNote', 'at'])
    .select((eb) => nameOfUserId(eb.ref('actorId')).as('actorName'))
    .where('taskId', '=', id)
    .orderBy('id')
    .execute();
  // What a driver writes at the door, such as why the delivery failed, can name the customer.
  const hidesCustomer = task.type === 'delivery' && task.customerName === null;
  // A proof names the recipient.
  const proofs = isSupervisor(user)
    ? await db
        .selectFrom('proofs')
        .selectAll()
        .where('taskId', '=', id)
        .orderBy('capturedAt')
        .orderBy('kind', 'desc')
        .execute()
    : [];
  return {
    ...task,
    events: events.map((event) => ({
      ...event,
      id: String(event.id),
      ...(hidesCustomer && event.actorId !== user.id && { note: null, overrideNote: null }),
    })),
    counts: await listCounts(db, { taskId: id }),
    proofs: proofs.map((proof) => ({
      ...proof,
      photoPath: proof.kind === 'photo' ? `/api/photos/${proof.value}` : null,
    })),
  };
}
