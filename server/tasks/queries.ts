import { POOL_SIZE } from '@fieldops/domain/limits';
import { isSupervisor, type User } from '@fieldops/domain/people';
import { refusal } from '@fieldops/domain/refusals';
import { HELD_STATUSES, isHeld, isLive, LIVE_STATUSES, typesFor } from '@fieldops/domain/tasks/states';
import {
  type Task,
  type TaskLine,
  type TaskStatus,
  taskStatusSchema,
  type TaskSummary,
} from '@fieldops/domain/tasks/task';
import type { SelectQueryBuilder } from 'kysely';
import { orNone, type Page, pageOf } from '../db/paging';
import { prepared, readerById } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import type { Lookup } from '../db/transaction';
import { nameOfUserId, siteIdsFor } from '../people/users';

// The delivery code is not among these, so no list or pull can leak it.
const SUMMARY_COLUMNS = [
  'id',
  'number',
  'siteId',
  'type',
  'status',
  'title',
  'where',
  'assigneeId',
  'createdBy',
  'dueAt',
  'version',
  'lineCount',
  'linesFinished',
  'customerName',
  'customerPhone',
  'destAddress',
  'destLat',
  'destLng',
  'arrivedAt',
  'createdAt',
  'updatedAt',
] as const;

export function selectTasks(db: Db): SelectQueryBuilder<Tables, 'tasks', TaskSummary> {
  return db
    .selectFrom('tasks')
    .select(SUMMARY_COLUMNS)
    .select((eb) => nameOfUserId(eb.ref('assigneeId')).as('assigneeName'));
}

function withoutCustomer<Shown extends TaskSummary>(task: Shown): Shown {
  return { ...task, customerName: null, customerPhone: null };
}

/** A customer's name and phone are for supervisors, and for the assignee while the task is live. */
export function asSeenBy<Shown extends TaskSummary>(user: User, task: Shown): Shown {
  return isSupervisor(user) || (task.assigneeId === user.id && isHeld(task.status)) ? task : withoutCustomer(task);
}

const selectSummaries = readerById((db, ids) => selectTasks(db).where('id', 'in', ids));

const selectLines = readerById((db, taskIds) =>
  db
    .selectFrom('taskLines')
    .leftJoin('items', 'items.id', 'taskLines.itemId')
    .leftJoin('locations as source', 'source.id', 'taskLines.fromLocationId')
    .leftJoin('locations as destination', 'destination.id', 'taskLines.toLocationId')
    .select([
      'taskLines.id',
      'taskId',
      'itemId',
      'name as itemName',
      'sku',
      'packageBarcode',
      'fromLocationId',
      'source.code as fromCode',
    ])
    .select([
      'toLocationId',
      'destination.code as toCode',
      'expectedQty',
      'doneQty',
      'shortReason',
      'state',
      'source.pathOrder',
    ])
    .where('taskId', 'in', taskIds)
    .where('removed', '=', 0)
    .orderBy('position'),
);

/** Picks and counts follow the path. Other lines keep their order, since one may feed the next. */
export async function withAllLines(db: Db, summaries: TaskSummary[]): Promise<Task[]> {
  const allRows = await selectLines(
    db,
    summaries.map(({ id }) => id),
  );
  return summaries.map((task) => {
    const rows = allRows.filter(({ taskId }) => taskId === task.id);
    if (task.type === 'pick' || task.type === 'reconcile') rows.sort((a, b) => (a.pathOrder ?? 0) - (b.pathOrder ?? 0));
    return { ...task, lines: rows.map(({ pathOrder: _, ...line }): TaskLine => line) };
  });
}

async function findTasks(db: Db, ids: string[]): Promise<Task[]> {
  return withAllLines(db, await selectSummaries(db, ids));
}

export const tasksById: Lookup<Task> = async (db, ids) => (await findTasks(db, ids)).map((task) => [task.id, task]);

export async function taskById(db: Db, id: string): Promise<Task> {
  const [task] = await findTasks(db, [id]);
  if (!task) throw refusal('not_found', 'That task');
  return task;
}

const selectHeld = prepared((db, { userId }: { userId: string }) =>
  selectTasks(db).where('assigneeId', '=', userId).where('status', 'in', HELD_STATUSES),
);

export async function heldTasks(db: Db, userId: string): Promise<Task[]> {
  return withAllLines(
    db,
    (await selectHeld(db, { userId })).sort((a, b) => a.dueAt.localeCompare(b.dueAt) || a.number - b.number),
  );
}

export async function heldBefore(db: Db, taskId: string, userId: string): Promise<boolean> {
  return (
    (
      await db
        .selectFrom('taskEvents')
        .select('id')
        .where('taskId', '=', taskId)
        .where('releasedId', '=', userId)
        .limit(1)
        .execute()
    ).length > 0
  );
}

export async function poolFor(db: Db, worker: User): Promise<TaskSummary[]> {
  const types = typesFor(worker);
  if (!worker.available || types.length === 0) return [];
  const open = await selectTasks(db)
    .where('siteId', 'in', orNone(await siteIdsFor(db, worker)))
    .where('status', '=', 'open')
    .where('type', 'in', types)
    .orderBy('dueAt')
    .orderBy('number')
    .limit(POOL_SIZE)
    .execute();
  return open.map(withoutCustomer);
}

export async function listTasks(
  db: Db,
  user: User,
  query: { siteId?: string; status?: TaskStatus; cursor?: string },
): Promise<Page<TaskSummary>> {
  const { status } = query;
  const tasks = selectTasks(db)
    .where('siteId', 'in', orNone(await siteIdsFor(db, user, query.siteId)))
    .where('status', 'in', status ? [status] : LIVE_STATUSES)
    .orderBy('dueAt', !status || isLive(status) ? 'asc' : 'desc')
    .orderBy('number');
  const page = await pageOf(isSupervisor(user) ? tasks : tasks.where('assigneeId', '=', user.id), query.cursor);
  return { ...page, rows: page.rows.map((task) => asSeenBy(user, task)) };
}

export async function countByStatus(db: Db, siteId: string): Promise<Record<TaskStatus, number>> {
  const rows = await db
    .selectFrom('tasks')
    .select(['status', db.fn.countAll<number>().as('count')])
    .where('siteId', '=', siteId)
    .groupBy('status')
    .execute();
  const counts = taskStatusSchema.options.map((status) => [
    status,
    rows.find((row) => row.status === status)?.count ?? 0,
  ]);
  return Object.fromEntries(counts);
}
