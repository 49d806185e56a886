import { catalogApi } from '@fieldops/domain/api/catalog';
import type { Store } from '../db/store';
import type { Route } from '../http/router';
import { requireNamedSite } from '../people/users';
import { createItem, deleteItem, listItems, updateItem } from './items';
import { createLocation, deleteLocation, listLocations, updateLocation } from './locations';
import { readScan } from './scans';
import { createSite, deleteSite, listSites, updateSite } from './sites';

export function catalogRoutes(route: Route, store: Store): void {
  route(catalogApi.sites, async ({ user }) => ({ sites: await listSites(store.db, user) }));
  route(catalogApi.createSite, ({ body }) => store.write((tx) => createSite(tx, body)));
  route(catalogApi.updateSite, ({ params, body }) => store.write((tx) => updateSite(tx, params.id, body)));
  route(catalogApi.deleteSite, ({ params }) => store.write((tx) => deleteSite(tx, params.id)));

  route(catalogApi.locations, async ({ user, query }) => {
    await requireNamedSite(store.db, user, query.siteId);
    const { rows, nextCursor } = await listLocations(store.db, query);
    return { locations: rows, nextCursor };
  });
  route(catalogApi.createLocation, ({ body }) => store.write((tx) => createLocation(tx, body)));
  route(catalogApi.updateLocation, ({ params, body }) => store.write((tx) => updateLocation(tx, params.id, body)));
  route(catalogApi.deleteLocation, ({ params }) => store.write((tx) => deleteLocation(tx, params.id)));

  route(catalogApi.items, async ({ user, query }) => {
    const { rows, nextCursor } = await listItems(store.db, user, query);
    return { items: rows, nextCursor };
  });
  route(catalogApi.createItem, ({ body }) => store.write((tx) => createItem(tx, body)));
  route(catalogApi.updateItem, ({ params, body }) => store.write((tx) => updateItem(tx, params.id, body)));
  route(catalogApi.deleteItem, ({ params }) => store.write((tx) => deleteItem(tx, params.id)));

  route(catalogApi.scan, async ({ user, body }) => {
    await requireNamedSite(store.db, user, body.siteId);
    const scan = await readScan(store.db, body.siteId, body.code);
    if (scan.kind === 'item') return { kind: scan.kind, id: scan.item.id, name: scan.item.name, qty: scan.qty };
    return scan.kind === 'location'
      ? { kind: scan.kind, id: scan.location.id, name: scan.location.code }
      : { kind: scan.kind };
  });
}
