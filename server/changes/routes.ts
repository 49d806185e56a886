import { syncApi } from '@fieldops/domain/api/sync';
import type { Store } from '../db/store';
import type { Route } from '../http/router';
import { Intake } from './intake';

export function changeRoutes(route: Route, store: Store): void {
  const intake = new Intake(store);
  route(syncApi.push, async ({ user, body }) => ({ results: await intake.apply(user, body.sentAt, body.changes) }));
}
