import { syncApi } from '@fieldops/domain/api/sync';
import type { Store } from '../db/store';
import type { Route } from '../http/router';
import { pull } from './pull';

export function syncRoutes(route: Route, store: Store): void {
  // Only a first sync is large enough to repay compressing.
  route(syncApi.pull, ({ user, body }) => store.read((db) => pull(db, user, body)), {
    compress: { threshold: 100_000, encodings: ['gzip'], zlibOptions: { level: 1 } },
  });
}
