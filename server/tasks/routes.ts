import { tasksApi } from '@fieldops/domain/api/tasks';
import type { User } from '@fieldops/domain/people';
import type { Task } from '@fieldops/domain/tasks/task';
import type { Store } from '../db/store';
import type { Tx } from '../db/transaction';
import type { Route } from '../http/router';
import { requireNamedSite } from '../people/users';
import { countAttention } from '../stock/cases';
import { acceptTask, cancelTask, handOver, holdTask } from './assignment';
import { createTask, editTask } from './authoring';
import { taskDetail, withCodeFor } from './detail';
import { countByStatus, listTasks, poolFor } from './queries';

export function taskRoutes(route: Route, store: Store): void {
  const change = (user: User, write: (tx: Tx) => Promise<Task>): Promise<Task> =>
    store.write(async (tx) => withCodeFor(tx.db, user, await write(tx)));

  route(tasksApi.list, async ({ user, query }) => {
    const { rows, nextCursor } = await listTasks(store.db, user, query);
    return { tasks: rows, nextCursor };
  });
  route(tasksApi.dashboard, async ({ user, query }) => {
    await requireNamedSite(store.db, user, query.siteId);
    return {
      counts: await countByStatus(store.db, query.siteId),
      attention: await countAttention(store.db, query.siteId),
    };
  });
  route(tasksApi.pool, async ({ user }) => ({ tasks: await poolFor(store.db, user) }));
  route(tasksApi.detail, ({ user, params }) => store.read((db) => taskDetail(db, user, params.id)));

  route(tasksApi.create, ({ user, body }) => change(user, (tx) => createTask(tx, user, body)));
  route(tasksApi.update, ({ user, params, body }) => change(user, (tx) => editTask(tx, user, params.id, body)));
  route(tasksApi.accept, ({ user, params, body }) =>
    change(user, (tx) => acceptTask(tx, user, params.id, body.version)),
  );
  route(tasksApi.cancel, ({ user, params }) => change(user, (tx) => cancelTask(tx, user, params.id)));
  route(tasksApi.reassign, ({ user, params, body }) =>
    change(user, async (tx) => handOver(tx, user, await holdTask(tx, user, params.id), body.assigneeId)),
  );
}
