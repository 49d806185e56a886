import { catalogApi } from '@fieldops/domain/api/catalog';
import { deliveryApi } from '@fieldops/domain/api/delivery';
import { stockApi } from '@fieldops/domain/api/stock';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { expect, test } from 'vitest';
import { iso } from '../db/time';
import { describeApi } from '../testing/server';
import { DELIVERY, fates, JPEG, push, stamp, times, uploadPhoto, Warehouse } from '../testing/warehouse';

const MIB = 2 ** 20;

// The figures are spelled out, since they are the ones that the documentation states.
describeApi('limits', (server) => {
  test('a body may hold 2 MiB', async () => {
    const w = await Warehouse.open(server);
    const bodyOf = (bytes: number) => {
      const body = { sentAt: iso(), changes: [], padding: '' };
      return { ...body, padding: 'x'.repeat(bytes - JSON.stringify(body).length) };
    };
    await w.worker.call(syncApi.push, { body: bodyOf(2 * MIB) });
    expect(await w.worker.refused(syncApi.push, { body: bodyOf(2 * MIB + 1) })).toMatchObject({
      status: 413,
      detail: expect.stringContaining('2 MB'),
    });
  });

  test('a batch may hold 500 changes, of which a list shows 50 a page; a larger batch changes nothing', async () => {
    const w = await Warehouse.open(server, 1001);
    const tooMany = { sentAt: iso(), changes: times(501, () => w.move(1)) };
    expect((await w.worker.refused(syncApi.push, { body: tooMany })).detail).toContain('at most 500 changes');
    expect(await fates(w.worker, ...tooMany.changes.slice(1))).toEqual(times(500, () => 'applied'));
    expect(await w.levels()).toEqual([501, 500, 0]);
    const { movements, nextCursor } = await w.supervisor.call(stockApi.movements, w.query);
    expect([movements.length, nextCursor]).toEqual([50, expect.any(String)]);
  });

  test('a move of over 1,000 items, or a count of over 5,000 entries, is refused alone', async () => {
    const w = await Warehouse.open(server);
    const items = times(1001, () => ({ itemId: w.item.id, qty: 1 }));
    const entries = times(5001, () => ({ locationId: w.a.id, itemId: w.item.id, countedQty: 1 }));
    const results = await push(
      w.worker,
      { ...w.move(1), items },
      stamp({ kind: 'counts', taskId: 'any', entries }),
      w.move(1),
    );
    expect(results).toMatchObject([
      { code: 'invalid', detail: expect.stringMatching(/1,?000/) },
      { code: 'invalid', detail: expect.stringMatching(/5,?000/) },
      { outcome: 'applied' },
    ]);
  });

  test('a task may hold 500 lines', async () => {
    const w = await Warehouse.open(server);
    const pickup = (count: number) =>
      w.taskInput({ type: 'pickup', lines: times(count, (index) => ({ packageBarcode: `PKG-${index}` })) });
    expect((await w.supervisor.call(tasksApi.create, { body: pickup(500) })).lines).toHaveLength(500);
    expect((await w.supervisor.refused(tasksApi.create, { body: pickup(501) })).detail).toContain('500');
  });

  test('a photo may hold 10 MiB, and a worker may send 20 for a delivery', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned(DELIVERY);
    const refusalOf = (body: Buffer) =>
      w.worker.refused(deliveryApi.uploadPhoto, { id: 'another', query: { taskId: task.id }, body });
    await uploadPhoto(w.worker, task, Buffer.concat([JPEG], 10 * MIB));
    expect((await refusalOf(Buffer.concat([JPEG], 10 * MIB + 1))).detail).toContain('10 MB');
    for (let sent = 1; sent < 20; sent++) await uploadPhoto(w.worker, task);
    expect((await refusalOf(JPEG)).detail).toContain('20 photos');
  });

  test('a scanned code that no database could hold is no fault of the server', async () => {
    const w = await Warehouse.open(server);
    for (const code of ['A\u0000', '\ud800', '(01)\u0000(30)1', '9'.repeat(100_000)]) {
      const response = await w.worker.send(catalogApi.scan, { body: { siteId: w.site.id, code } });
      expect(['unknown', 'invalid']).toContain(response.json().kind ?? response.json().code);
    }
  });
});
