import { stockApi } from '@fieldops/domain/api/stock';
import { PAGE_SIZE } from '@fieldops/domain/limits';
import type { Store } from '../db/store';
import type { Route } from '../http/router';
import { requireNamedSite } from '../people/users';
import { toCase, unsettledCases } from './cases';
import { decideCount, listCounts } from './counts';
import { listLevels } from './levels';
import { listMovements } from './queries';
import { settleCase } from './settlement';

export function stockRoutes(route: Route, store: Store): void {
  route(stockApi.levels, async ({ user, query }) => {
    const { rows, nextCursor } = await listLevels(store.db, user, query);
    return { levels: rows, nextCursor };
  });

  route(stockApi.movements, async ({ user, query }) => {
    const { rows, nextCursor } = await listMovements(store.db, user, query);
    return { movements: rows, nextCursor };
  });

  route(stockApi.attention, async ({ user, query }) => {
    await requireNamedSite(store.db, user, query.siteId);
    return {
      cases: (await unsettledCases(store.db, query)).rows.map(toCase),
      counts: await listCounts(store.db, { siteId: query.siteId, state: 'pending' }, PAGE_SIZE),
    };
  });

  route(stockApi.refusals, async ({ user, query }) => {
    await requireNamedSite(store.db, user, query.siteId);
    const { rows, nextCursor } = await unsettledCases(store.db, { ...query, kind: 'refusal' });
    return { refusals: rows.map((row) => ({ ...toCase(row), change: JSON.parse(row.change) })), nextCursor };
  });

  route(stockApi.settle, ({ user, params, body }) => store.write((tx) => settleCase(tx, user, params.id, body)));
  route(stockApi.approveCount, ({ user, params }) => store.write((tx) => decideCount(tx, user, params.id, 'approved')));
  route(stockApi.recount, ({ user, params }) => store.write((tx) => decideCount(tx, user, params.id, 'recount')));
}
