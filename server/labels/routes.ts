import { labelsApi, PAPERS } from '@fieldops/domain/api/labels';
import type { Store } from '../db/store';
import { noteLabelsMade } from '../files/setup';
import type { Route } from '../http/router';
import { requireNamedSite } from '../people/users';
import { selectLabels } from './selection';
import { labelSheet } from './sheet';

export function labelRoutes(route: Route, store: Store): void {
  route(labelsApi.sheet, async ({ user, query }) => {
    await requireNamedSite(store.db, user, query.siteId);
    const labels = await selectLabels(store.db, query);
    if (query.kind === 'locations') await noteLabelsMade(store.db);
    return labelSheet(labels, PAPERS[query.paper]);
  });
}
