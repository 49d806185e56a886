import { randomUUID } from 'node:crypto';
import { deliveryApi } from '@fieldops/domain/api/delivery';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { MAX_PHOTO_BYTES } from '@fieldops/domain/limits';
import { expect, test } from 'vitest';
import { describeApi } from '../testing/server';
import { DELIVERY, fates, JPEG, stamp, uploadPhoto, Warehouse } from '../testing/warehouse';

const PNG = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const NOT_JPEG = { status: 415, code: 'not_jpeg', detail: 'A photo must be a JPEG file.' };
const TOO_LARGE = { status: 413, code: 'too_large', detail: expect.stringContaining('10 MB') };

describeApi('photos', (server) => {
  test.each([
    ['a PNG', PNG, NOT_JPEG],
    ['an empty file', Buffer.alloc(0), NOT_JPEG],
    ['a byte over 10 MB', Buffer.concat([JPEG], MAX_PHOTO_BYTES + 1), TOO_LARGE],
  ])('%s is refused with its cause, and the delivery can still be finished', async (_, body, problem) => {
    const w = await Warehouse.open(server);
    const upload = { id: randomUUID(), query: { taskId: (await w.assigned(DELIVERY)).id } };
    expect(await w.worker.refused(deliveryApi.uploadPhoto, { ...upload, body })).toMatchObject(problem);
    await w.worker.call(deliveryApi.uploadPhoto, { ...upload, body: JPEG });
    const proof = stamp({ kind: 'delivered', ...upload.query, photoId: upload.id, name: 'Customer 1' });
    expect(await fates(w.worker, proof)).toEqual(['applied']);
  });

  test('a photo of exactly 10 MB comes back whole', async () => {
    const w = await Warehouse.open(server);
    const bytes = Buffer.concat([JPEG], MAX_PHOTO_BYTES);
    const id = await uploadPhoto(w.worker, await w.assigned(DELIVERY), bytes);
    const { headers, rawPayload } = await w.supervisor.send(deliveryApi.photo, { id });
    expect([headers['content-type'], rawPayload.equals(bytes)]).toEqual(['image/jpeg', true]);
  });

  test('an upload may be repeated, but neither replaces the photo nor moves it to another task', async () => {
    const w = await Warehouse.open(server);
    const [task, other] = [await w.assigned(DELIVERY), await w.assigned(DELIVERY)];
    const id = await uploadPhoto(w.worker, task);
    await w.worker.call(deliveryApi.uploadPhoto, { id, query: { taskId: task.id }, body: Buffer.from([...JPEG, 9]) });
    const moved = await w.worker.refused(deliveryApi.uploadPhoto, { id, query: { taskId: other.id }, body: JPEG });
    expect(moved.code).toBe('id_reused');
    expect((await w.supervisor.send(deliveryApi.photo, { id })).rawPayload).toEqual(JPEG);
  });

  test('only someone who holds or held the delivery may upload', async () => {
    const w = await Warehouse.open(server);
    const [delivery, move] = [await w.assigned(DELIVERY), await w.assigned()];
    const upload = (taskId: string) => ({ id: randomUUID(), query: { taskId }, body: JPEG });
    expect((await (await w.person()).refused(deliveryApi.uploadPhoto, upload(delivery.id))).code).toBe('not_allowed');
    expect((await w.worker.refused(deliveryApi.uploadPhoto, upload(move.id))).code).toBe('invalid');
    await w.supervisor.call(tasksApi.cancel, { id: delivery.id });
    const photoId = await uploadPhoto(w.worker, delivery);
    const proof = stamp({ kind: 'delivered', taskId: delivery.id, photoId, name: 'Customer 1' });
    expect(await fates(w.worker, proof)).toEqual(['task_cancelled']);
  });
});
