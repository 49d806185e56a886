import { catalogApi } from '@fieldops/domain/api/catalog';
import { deliveryApi } from '@fieldops/domain/api/delivery';
import { demoApi } from '@fieldops/domain/api/demo';
import type { Endpoint } from '@fieldops/domain/api/endpoint';
import { filesApi } from '@fieldops/domain/api/files';
import { labelsApi } from '@fieldops/domain/api/labels';
import { peopleApi } from '@fieldops/domain/api/people';
import { stockApi } from '@fieldops/domain/api/stock';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { exportKindSchema } from '@fieldops/domain/imports/kinds';
import { expect, test } from 'vitest';
import { Client, describeApi, type Input } from '../testing/server';
import { DELIVERY, fates, HERE, JPEG, push, stamp, uploadPhoto, Warehouse } from '../testing/warehouse';

const ENDPOINTS = [catalogApi, deliveryApi, filesApi, labelsApi, peopleApi, stockApi, syncApi, tasksApi].flatMap(
  (api): Endpoint[] => Object.values(api),
);
const nameOf = ({ method, path }: Endpoint): string => `${method} ${path}`;

describeApi('access', (server) => {
  test('the OpenAPI document lists exactly the endpoints that are tested here', async () => {
    const { paths } = (await server.app.inject('/api/openapi.json')).json();
    const served = Object.keys(paths).flatMap((path) =>
      Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/, ':$1')}`),
    );
    expect(served.sort()).toEqual(ENDPOINTS.map(nameOf).sort());
    const { 200: photo, default: problem } = paths['/api/photos/{id}'].get.responses;
    expect(Object.keys({ ...photo.content, ...problem.content })).toEqual(['image/jpeg', 'application/problem+json']);
  });

  test('every route asks for its role', async () => {
    const w = await Warehouse.open(server);
    for (const spec of ENDPOINTS.filter(({ access }) => access !== 'anyone')) {
      expect((await new Client(server, 'stale').refused(spec, { id: 'x' })).status, nameOf(spec)).toBe(401);
      const junior = { supervisor: w.worker, admin: w.supervisor }[spec.access as string];
      if (junior) expect((await junior.refused(spec, { id: 'x' })).status, nameOf(spec)).toBe(403);
    }
  });

  test('a body of another type than JSON is told what to send', async () => {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    const response = await server.app.inject({ method: 'POST', url: '/api/auth/code', headers, payload: '{}' });
    expect(response.json()).toMatchObject({ code: 'invalid', detail: expect.stringContaining('application/json') });
  });

  test('a real server has no sample accounts', async () => {
    expect((await new Client(server).refused(demoApi.people)).status).toBe(404);
  });

  test('every route refuses a person from another site, or shows them none of it', async () => {
    const [w, far] = [await Warehouse.open(server), await Warehouse.open(server)];
    const [task, delivery] = [await w.task(), await w.assigned({ ...DELIVERY, destAddress: 'Hidden Lane' })];
    const [photoId, countId] = [await uploadPhoto(w.worker, delivery), await w.countA(9, 1)];
    const [moved, refused] = [w.move(1), w.move(99)];
    await push(w.worker, moved, refused);
    const { id } = task;

    const forbidden: [Endpoint, Input][] = [
      ...[
        catalogApi.locations,
        catalogApi.items,
        deliveryApi.drivers,
        labelsApi.sheet,
        peopleApi.list,
        stockApi.levels,
        stockApi.movements,
        stockApi.attention,
        stockApi.refusals,
        tasksApi.list,
        tasksApi.dashboard,
      ].map((spec): [Endpoint, Input] => [spec, w.query]),
      [stockApi.levels, { query: { locationId: w.a.id } }],
      [stockApi.movements, { query: { locationId: w.a.id } }],
      ...exportKindSchema.options.map((id): [Endpoint, Input] => [filesApi.export, { id, ...w.query }]),
      [catalogApi.scan, { body: { siteId: w.site.id, code: 'A' } }],
      [deliveryApi.uploadPhoto, { id: 'new', query: { taskId: delivery.id }, body: JPEG }],
      [deliveryApi.photo, { id: photoId }],
      [deliveryApi.route, { id: delivery.id, body: {} }],
      [stockApi.settle, { id: refused.id, body: { action: 'count' } }],
      [stockApi.approveCount, { id: countId }],
      [stockApi.recount, { id: countId }],
      [tasksApi.create, { body: w.taskInput() }],
      [tasksApi.detail, { id }],
      [tasksApi.update, { id, body: { dueAt: task.dueAt } }],
      [tasksApi.accept, { id, body: { version: task.version } }],
      [tasksApi.cancel, { id }],
      [tasksApi.reassign, { id, body: { assigneeId: null } }],
    ];
    const cursors = { epoch: '', items: 0, sites: { [w.site.id]: 0 } };
    const filtered: [Endpoint, Input][] = [
      [catalogApi.sites, {}],
      [deliveryApi.addresses, { query: { search: 'Hidden' } }],
      [deliveryApi.ping, { body: HERE }],
      [peopleApi.list, {}],
      [stockApi.levels, { query: { itemId: w.item.id } }],
      [stockApi.levels, { query: { siteId: far.site.id, locationId: w.a.id } }],
      [stockApi.movements, { query: { itemId: w.item.id } }],
      [tasksApi.list, {}],
      [tasksApi.pool, {}],
      [syncApi.pull, { body: { cursors, changeIds: [moved.id] } }],
    ];
    const secrets = new RegExp([w.site.id, w.a.id, w.worker.id, id, moved.id, 'Hidden Lane'].join('|'));
    for (const outsider of [far.worker, far.supervisor]) {
      for (const [spec, input] of forbidden) {
        expect((await outsider.refused(spec, input)).code, nameOf(spec)).toBe('not_allowed');
      }
      for (const [spec, input] of filtered) {
        const { statusCode, body } = await outsider.send(spec, input);
        expect([200, 204, 403], nameOf(spec)).toContain(statusCode);
        expect(body, nameOf(spec)).not.toMatch(secrets);
      }
      const changes = [w.move(1), w.line(task, 1), stamp({ kind: 'undo', changeId: moved.id })];
      expect(await fates(outsider, ...changes)).toEqual(['not_allowed', 'not_allowed', 'not_allowed']);
    }
    expect(await w.levels()).toEqual([9, 1, 0]);

    // A new route fails here until it has a row above.
    const covered = [syncApi.push, ...[...forbidden, ...filtered].map(([spec]) => spec)];
    const siteBound = ENDPOINTS.filter(
      ({ access, path }) => access !== 'anyone' && access !== 'admin' && !path.startsWith('/api/me'),
    );
    expect(siteBound.filter((spec) => !covered.includes(spec)).map(nameOf)).toEqual([]);
  });

  test('an admin who mistypes a site is told, and not shown an empty one', async () => {
    const { admin } = await Warehouse.open(server);
    const query = { siteId: 'mistyped' };
    const lists = [catalogApi.locations, deliveryApi.drivers, stockApi.levels, tasksApi.list, tasksApi.dashboard];
    for (const spec of lists) expect((await admin.refused(spec, { query })).code, nameOf(spec)).toBe('not_found');
    expect((await admin.refused(catalogApi.scan, { body: { ...query, code: 'A' } })).code).toBe('not_found');
  });

  test("a task cannot name another site's bin or worker", async () => {
    const [w, far] = [await Warehouse.open(server), await Warehouse.open(server)];
    const refusalOf = async (given: object) =>
      (await w.supervisor.refused(tasksApi.create, { body: w.taskInput(given) })).code;
    expect(await refusalOf({ lines: far.taskInput().lines })).toBe('other_site');
    expect(await refusalOf({ assigneeId: far.worker.id })).toBe('not_allowed');
  });
});
