import { deliveryApi } from '@fieldops/domain/api/delivery';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { expect, test } from 'vitest';
import { describeApi } from '../testing/server';
import { DELIVERY, fates, HERE, JPEG, push, stamp, times, uploadPhoto, Warehouse } from '../testing/warehouse';

describeApi('deliveries', (server) => {
  test('no answer to a worker holds the delivery code, and the customer shows only while the task is theirs', async () => {
    const w = await Warehouse.open(server);
    const task = await w.task(DELIVERY);
    const { id } = task;
    const look = async () => [
      await w.worker.call(tasksApi.pool),
      await w.worker.call(tasksApi.list),
      await w.worker.call(tasksApi.list, { query: { status: 'completed' } }),
      await w.worker.call(tasksApi.detail, { id }),
      await w.worker.call(syncApi.pull, { body: { cursors: { epoch: '', items: 0, sites: {} }, changeIds: [] } }),
    ];
    const before = await look();
    const during = [await w.worker.call(tasksApi.accept, { id, body: { version: task.version } }), await look()];
    const proof = { kind: 'delivered', taskId: id, photoId: await uploadPhoto(w.worker, task) } as const;
    const outcomes = await push(w.worker, stamp({ ...proof, code: '0000' }), stamp({ ...proof, code: DELIVERY.otp }));
    const after = await look();

    expect(task.otp).toBe(DELIVERY.otp);
    expect(outcomes).toMatchObject([{ code: 'wrong_code' }, { outcome: 'applied' }]);
    expect(JSON.stringify([before, during, outcomes, after])).not.toMatch(/"otp"|[" ]7391[". ]/);
    expect(JSON.stringify(during)).toContain(DELIVERY.customerPhone);
    expect(JSON.stringify([before, after])).not.toMatch(/Dana|2025550177/);
  });

  test('five wrong codes lock the code, and a name still ends the delivery', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned(DELIVERY);
    const proof = { kind: 'delivered', taskId: task.id, photoId: await uploadPhoto(w.worker, task) } as const;
    const tries = [...times(5, () => ({ code: '0000' })), { code: DELIVERY.otp }, { name: 'Dana' }];
    expect(await fates(w.worker, ...tries.map((given) => stamp({ ...proof, ...given })))).toEqual([
      ...times(5, () => 'wrong_code'),
      'code_locked',
      'applied',
    ]);
  });

  test('a delivery ends only through its own proof', async () => {
    const w = await Warehouse.open(server);
    const [task, other] = [await w.assigned(DELIVERY), await w.assigned(DELIVERY)];
    const borrowed = stamp({
      kind: 'delivered',
      taskId: task.id,
      photoId: await uploadPhoto(w.worker, other),
      name: 'Dana',
    });
    expect(await fates(w.worker, stamp({ kind: 'status', taskId: task.id, to: 'completed' }), borrowed)).toEqual([
      'invalid',
      'photo_missing',
    ]);
    const upload = { id: 'text', query: { taskId: task.id }, body: Buffer.from('text') };
    expect((await w.worker.refused(deliveryApi.uploadPhoto, upload)).status).toBe(415);
  });

  test('two deliveries sent together each keep their own photo', async () => {
    const w = await Warehouse.open(server);
    const sent = [];
    for (const last of [1, 2]) {
      const [task, bytes] = [await w.assigned(DELIVERY), Buffer.from([...JPEG, last])];
      sent.push({ taskId: task.id, bytes, photoId: await uploadPhoto(w.worker, task, bytes) });
    }
    await push(
      w.worker,
      ...sent.map(({ taskId, photoId }) => stamp({ kind: 'delivered', taskId, photoId, name: 'Dana' })),
    );
    for (const { taskId, bytes } of sent) {
      const { status, proofs } = await w.supervisor.call(tasksApi.detail, { id: taskId });
      const photo = await w.supervisor.send(deliveryApi.photo, {
        id: proofs.find(({ kind }) => kind === 'photo')!.value,
      });
      expect([status, photo.rawPayload]).toEqual(['completed', bytes]);
    }
  });

  test('a driver shows, with their last place, while on delivery', async () => {
    const w = await Warehouse.open(server);
    const { id } = await w.assigned({ ...DELIVERY, destLat: HERE.lat + 0.01 });
    await push(w.worker, stamp({ kind: 'status', taskId: id, to: 'in_progress' }));
    await w.worker.call(deliveryApi.ping, { body: HERE });
    expect((await w.supervisor.call(deliveryApi.drivers, w.query)).drivers).toMatchObject([{ taskId: id, ping: HERE }]);
    expect(await w.worker.call(deliveryApi.route, { id, body: {} })).toEqual({ metres: 1112, minutes: 3 });
    expect((await w.supervisor.call(deliveryApi.addresses, { query: { search: 'quay' } })).addresses).toMatchObject([
      { address: DELIVERY.destAddress },
    ]);
  });
});
