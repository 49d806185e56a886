import { deliveryApi } from '@fieldops/domain/api/delivery';
import { targetOf } from '@fieldops/domain/changes/plan';
import { estimateMinutes, metresBetween } from '@fieldops/domain/geo';
import { siteById } from '../catalog/sites';
import type { Store } from '../db/store';
import type { Route } from '../http/router';
import { requireNamedSite } from '../people/users';
import { visibleTask } from '../tasks/detail';
import { searchAddresses } from './addresses';
import { photoBytes, storePhoto } from './photos';
import { driversAt, recordPing } from './pings';

export function deliveryRoutes(route: Route, store: Store): void {
  route(deliveryApi.uploadPhoto, ({ user, params, query, body }) =>
    storePhoto(store.db, user, params.id, query.taskId, body),
  );
  route(deliveryApi.photo, ({ user, params }) => photoBytes(store.db, user, params.id));

  route(deliveryApi.route, async ({ user, params, body }) => {
    const task = await visibleTask(store.db, user, params.id);
    const site = await siteById(store.db, task.siteId);
    const metres = Math.round(metresBetween(body.from ?? site, targetOf(task, site)));
    return { metres, minutes: estimateMinutes(metres) };
  });

  route(deliveryApi.ping, ({ user, body }) => recordPing(store, user, body));
  route(deliveryApi.drivers, async ({ user, query }) => {
    await requireNamedSite(store.db, user, query.siteId);
    return { drivers: await driversAt(store.db, query.siteId) };
  });
  route(deliveryApi.addresses, async ({ user, query }) => ({
    addresses: await searchAddresses(store.db, user, query.search ?? ''),
  }));
}
