import { syncApi } from '@fieldops/domain/api/sync';
import { gathered, READS } from '../db/gathered';
import type { Store } from '../db/store';
import type { Route } from '../http/router';
import { type Asking, pullAll } from './pull';

export function syncRoutes(route: Route, store: Store): void {
  const pull = gathered((askings: Asking[]) => store.read((db) => pullAll(db, askings)), {
    ...READS,
    mostGatheringMs: 3,
  });
  // Only a first sync is large enough to repay compressing.
  route(syncApi.pull, ({ user, body }) => pull({ user, request: body }), {
    compress: { threshold: 100_000, encodings: ['gzip'], zlibOptions: { level: 1 } },
  });
}
