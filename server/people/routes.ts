import { peopleApi } from '@fieldops/domain/api/people';
import type { Store } from '../db/store';
import type { Route } from '../http/router';
import { userTopic } from '../live/topics';
import { listPeople, updatePerson } from './administration';
import { saveUser } from './users';

export function peopleRoutes(route: Route, store: Store): void {
  route(peopleApi.me, async ({ user }) => user);

  route(peopleApi.updateMe, ({ user, body }) =>
    store.write((tx) => {
      tx.topics.add(userTopic(user.id));
      return saveUser(tx.db, user.id, body);
    }),
  );

  route(peopleApi.list, async ({ user, query }) => {
    const { rows, nextCursor } = await listPeople(store.db, user, query);
    return { users: rows, nextCursor };
  });

  route(peopleApi.update, ({ user, params, body }) => updatePerson(store, user, params.id, body));
}
