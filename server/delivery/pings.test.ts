import { deliveryApi } from '@fieldops/domain/api/delivery';
import { peopleApi } from '@fieldops/domain/api/people';
import { tasksApi } from '@fieldops/domain/api/tasks';
import type { Task } from '@fieldops/domain/tasks/task';
import { expect, test } from 'vitest';
import { describeApi } from '../testing/server';
import { DELIVERY, HERE, push, stamp, uploadPhoto, Warehouse } from '../testing/warehouse';

const start = (w: Warehouse, { id }: Task) => push(w.worker, stamp({ kind: 'status', taskId: id, to: 'in_progress' }));
const finish = async (w: Warehouse, task: Task, proof) =>
  push(w.worker, stamp({ taskId: task.id, photoId: await uploadPhoto(w.worker, task), ...proof }));

const ENDINGS: Record<string, (w: Warehouse, task: Task) => Promise<unknown>> = {
  delivered: (w, task) => finish(w, task, { kind: 'delivered', name: 'Customer 1' }),
  failed: (w, task) => finish(w, task, { kind: 'failed', reason: 'refused' }),
  cancelled: (w, { id }) => w.supervisor.call(tasksApi.cancel, { id }),
  reassigned: async (w, { id }) =>
    w.supervisor.call(tasksApi.reassign, { id, body: { assigneeId: (await w.person()).id } }),
  'edited into the pool': (w, { id }) => w.supervisor.call(tasksApi.update, { id, body: { assigneeId: null } }),
  'left by a deactivated driver': (w) => w.admin.call(peopleApi.update, { id: w.worker.id, body: { active: false } }),
};

describeApi('pings', (server) => {
  const stored = (w: Warehouse) =>
    server.store.db.selectFrom('pings').select(['lat', 'lng']).where('userId', '=', w.worker.id).execute();

  test('only the latest place is kept, and only while a delivery is in progress', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned(DELIVERY);
    const drivers = async () => (await w.supervisor.call(deliveryApi.drivers, w.query)).drivers;
    await start(w, await w.assigned({ type: 'pickup', lines: DELIVERY.lines }));
    await w.worker.call(deliveryApi.ping, { body: HERE });
    expect([await stored(w), await drivers()]).toEqual([[], []]);

    await start(w, task);
    expect(await drivers()).toMatchObject([{ taskId: task.id, userId: w.worker.id, ping: null }]);
    const later = { lat: 0, lng: 0 };
    for (const body of [HERE, later]) await w.worker.call(deliveryApi.ping, { body });
    expect([await stored(w), await drivers()]).toMatchObject([[later], [{ ping: later }]]);
  });

  test.each(Object.keys(ENDINGS))(
    'no place outlives a delivery that is %s, even one sent just then',
    async (ending) => {
      const w = await Warehouse.open(server);
      const task = await w.assigned(DELIVERY);
      const ping = () => w.worker.send(deliveryApi.ping, { body: HERE });
      await start(w, task);
      await ping();
      expect(await stored(w)).toEqual([HERE]);
      await Promise.all([ENDINGS[ending]!(w, task), ping(), ping()]);
      await ping();
      expect(await stored(w)).toEqual([]);
    },
  );

  test('the route is a straight line from the worker, or else from the site', async () => {
    const w = await Warehouse.open(server);
    const { id } = await w.assigned({ ...DELIVERY, destLat: HERE.lat + 0.01 });
    expect(await w.worker.call(deliveryApi.route, { id, body: {} })).toEqual({ metres: 1112, minutes: 3 });
    const from = { ...HERE, lat: HERE.lat - 0.01 };
    expect(await w.worker.call(deliveryApi.route, { id, body: { from } })).toEqual({ metres: 2224, minutes: 6 });
  });
});
