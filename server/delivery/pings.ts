import type { Driver } from '@fieldops/domain/api/delivery';
import type { Point } from '@fieldops/domain/geo';
import type { User } from '@fieldops/domain/people';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import { iso } from '../db/time';
import { officeTopic } from '../live/topics';
import { nameOfUserId } from '../people/users';

const UNDER_WAY = { type: 'delivery', status: 'in_progress' } as const;

/** Only the latest place is kept, and it goes when the delivery ends. */
export function recordPing(store: Store, user: User, { lat, lng }: Point): Promise<void> {
  return store.write(async (tx) => {
    // The update waits for a delivery that is just ending, so that no ping outlives it.
    const tasks = await tx.db
      .updateTable('tasks')
      .set(UNDER_WAY)
      .where((eb) => eb.and({ ...UNDER_WAY, assigneeId: user.id }))
      .returning(['id', 'siteId'])
      .execute();
    const ping = { userId: user.id, lat, lng, at: iso() };
    for (const { id, siteId } of tasks) {
      await tx.db
        .insertInto('pings')
        .values({ taskId: id, ...ping })
        .onConflict((conflict) => conflict.column('taskId').doUpdateSet(ping))
        .execute();
      tx.topics.add(officeTopic(siteId));
    }
  });
}

export async function driversAt(db: Db, siteId: string): Promise<Driver[]> {
  const rows = await db
    .selectFrom('tasks')
    .leftJoin('pings', 'pings.taskId', 'tasks.id')
    .select(['tasks.id as taskId', 'assigneeId', 'destAddress', 'lat', 'lng', 'at'])
    .select((eb) => nameOfUserId(eb.ref('assigneeId')).as('displayName'))
    .where((eb) => eb.and({ ...UNDER_WAY, siteId }))
    .orderBy('dueAt')
    .execute();
  return rows.map(({ taskId, assigneeId, displayName, destAddress, lat, lng, at }) => ({
    taskId,
    userId: assigneeId ?? '',
    displayName,
    destAddress: destAddress ?? '',
    ping: at !== null && lat !== null && lng !== null ? { lat, lng, at } : null,
  }));
}
