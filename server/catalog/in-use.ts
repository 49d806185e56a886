import { refusal } from '@fieldops/domain/refusals';
import { LIVE_STATUSES } from '@fieldops/domain/tasks/states';
import { taskLabel } from '@fieldops/domain/tasks/task';
import { plural } from '@fieldops/domain/words';
import { sql } from 'kysely';
import type { Db } from '../db/tables';

/** A sum over no rows is 0 units. */
export const UNITS = sql<number>`coalesce(sum(qty), 0)`.as('units');

const LINE_COLUMNS = {
  locationId: ['fromLocationId', 'toLocationId'],
  itemId: ['itemId'],
} as const;

/** Deleting is blocked while stock exists, or a live task or an unapproved count refers to the record. */
export async function checkUnused(
  db: Db,
  column: 'siteId' | keyof typeof LINE_COLUMNS,
  id: string,
  name: string,
): Promise<void> {
  const { units } = await db.selectFrom('stockLevels').select(UNITS).where(column, '=', id).executeTakeFirstOrThrow();
  if (units > 0) throw refusal('in_use', name, `it has ${plural(units, 'unit')} in stock`);

  const task = await db
    .selectFrom('tasks')
    .leftJoin('taskLines', (join) =>
      join.onRef('taskLines.taskId', '=', 'tasks.id').on('removed', '=', 0).on('state', '=', 'pending'),
    )
    .select(['type', 'number'])
    .where('status', 'in', LIVE_STATUSES)
    .where((eb) =>
      column === 'siteId' ? eb('tasks.siteId', '=', id) : eb.or(LINE_COLUMNS[column].map((each) => eb(each, '=', id))),
    )
    .limit(1)
    .executeTakeFirst();
  if (task) throw refusal('in_use', name, `${taskLabel(task.type, task.number)} is still open and needs it`);

  const count = await db
    .selectFrom('countEntries')
    .select('id')
    .where(column, '=', id)
    .where('state', '=', 'pending')
    .limit(1)
    .executeTakeFirst();
  if (count) throw refusal('in_use', name, 'a count of it waits for approval');
}
