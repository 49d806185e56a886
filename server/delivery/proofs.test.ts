import { deliveryApi } from '@fieldops/domain/api/delivery';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { expect, test } from 'vitest';
import { describeApi } from '../testing/server';
import { DELIVERY, fates, JPEG, push, stamp, times, uploadPhoto, Warehouse } from '../testing/warehouse';

describeApi('deliveries', (server) => {
  test('five wrong codes lock the code, and a name still ends the delivery', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned(DELIVERY);
    const proof = { kind: 'delivered', taskId: task.id, photoId: await uploadPhoto(w.worker, task) } as const;
    const tries = [...times(5, () => ({ code: '0000' })), { code: DELIVERY.otp }, { name: 'Customer 1' }];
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
      name: 'Customer 1',
    });
    expect(await fates(w.worker, stamp({ kind: 'status', taskId: task.id, to: 'completed' }), borrowed)).toEqual([
      'invalid',
      'photo_missing',
    ]);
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
      ...sent.map(({ taskId, photoId }) => stamp({ kind: 'delivered', taskId, photoId, name: 'Customer 1' })),
    );
    for (const { taskId, bytes } of sent) {
      const { status, proofs } = await w.supervisor.call(tasksApi.detail, { id: taskId });
      const photo = await w.supervisor.send(deliveryApi.photo, {
        id: proofs.find(({ kind }) => kind === 'photo')!.value,
      });
      expect([status, photo.rawPayload]).toEqual(['completed', bytes]);
    }
  });

  test('a wrong code is refused with the tries left, and the task stays in progress until the right one', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned({ ...DELIVERY, otp: '4821' });
    const proof = { kind: 'delivered', taskId: task.id, photoId: await uploadPhoto(w.worker, task) } as const;
    const wrong = stamp({ ...proof, code: '1111' });
    await push(w.worker, stamp({ kind: 'status', taskId: task.id, to: 'in_progress' }));
    // A change that is sent again is not another try.
    const outcomes = await push(w.worker, wrong, wrong, stamp({ ...proof, code: '1111' }));
    expect(outcomes.map(({ detail }) => detail?.slice(-13))).toEqual([
      '4 tries left.',
      '4 tries left.',
      '3 tries left.',
    ]);
    expect(await w.supervisor.call(tasksApi.detail, { id: task.id })).toMatchObject({
      status: 'in_progress',
      proofs: [],
    });

    await push(w.worker, stamp({ ...proof, code: '4821' }));
    expect(await w.supervisor.call(tasksApi.detail, { id: task.id })).toMatchObject({
      status: 'completed',
      lines: [{ state: 'done' }],
      proofs: [
        { kind: 'photo', flag: 'no_location' },
        { kind: 'otp', value: 'Code matched' },
      ],
    });
  });

  test('guesses sent at once share the five tries; only a new code gives more', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned(DELIVERY);
    const proof = { kind: 'delivered', taskId: task.id, photoId: await uploadPhoto(w.worker, task) } as const;
    const guess = (code: string) => fates(w.worker, stamp({ ...proof, code }));
    const answers = await Promise.all(times(9, (index) => guess(`000${index}`)));
    expect(answers.flat().sort()).toEqual([...times(4, () => 'code_locked'), ...times(5, () => 'wrong_code')]);

    for (const otp of [null, DELIVERY.otp]) {
      await w.supervisor.call(tasksApi.update, { id: task.id, body: { customerName: 'Customer 2', otp } });
      expect(await guess(DELIVERY.otp)).toEqual(['code_locked']);
    }
    await w.supervisor.call(tasksApi.update, { id: task.id, body: { otp: '2468' } });
    expect(await guess('2468')).toEqual(['applied']);
  });

  test('Delivered needs a photo and a name of 2 to 60 characters or a code; Failed needs a photo and a listed reason', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned(DELIVERY);
    const photoId = await uploadPhoto(w.worker, task);
    const bad = [
      { kind: 'delivered' },
      { kind: 'delivered', name: ' A ' },
      { kind: 'delivered', name: 'A'.repeat(61) },
      { kind: 'delivered', code: '739' },
      { kind: 'delivered', name: 'Customer 1', photoId: undefined },
      { kind: 'failed', reason: 'raining' },
      { kind: 'failed', reason: 'other' },
      { kind: 'failed', reason: 'refused', photoId: undefined },
      { kind: 'status', to: 'failed' },
    ];
    const send = (given) => stamp({ taskId: task.id, photoId, ...given });
    expect(await fates(w.worker, ...bad.map(send))).toEqual(bad.map(() => 'invalid'));
    await push(w.worker, send({ kind: 'failed', reason: 'other', text: 'Road closed' }));
    expect(await w.supervisor.call(tasksApi.detail, { id: task.id })).toMatchObject({
      status: 'failed',
      lines: [{ state: 'pending' }],
      proofs: [
        { kind: 'photo', value: photoId },
        { kind: 'fail_reason', value: 'Other: Road closed' },
      ],
    });
  });

  test('a task is not completed before its photo is there', async () => {
    const w = await Warehouse.open(server);
    const { id } = await w.assigned(DELIVERY);
    const delivered = () =>
      fates(w.worker, stamp({ kind: 'delivered', taskId: id, photoId: `late-${id}`, name: 'Al' }));
    expect(await delivered()).toEqual(['photo_missing']);
    expect(await w.supervisor.call(tasksApi.detail, { id })).toMatchObject({ status: 'assigned', proofs: [] });
    await w.worker.call(deliveryApi.uploadPhoto, { id: `late-${id}`, query: { taskId: id }, body: JPEG });
    expect(await delivered()).toEqual(['applied']);
  });

  test("a second attempt needs its own photo, not the first attempt's or another worker's", async () => {
    const w = await Warehouse.open(server);
    const [task, next] = [await w.assigned(DELIVERY), await w.person()];
    const { id } = task;
    const [first, spare] = [await uploadPhoto(w.worker, task), await uploadPhoto(w.worker, task)];
    const deliver = (photoId: string) => stamp({ kind: 'delivered', taskId: id, photoId, name: 'Customer 1' });
    await push(w.worker, stamp({ kind: 'failed', taskId: id, photoId: first, reason: 'customer_absent' }, 1));
    await w.supervisor.call(tasksApi.reassign, { id, body: { assigneeId: w.worker.id } });
    expect(await fates(w.worker, deliver(first))).toEqual(['photo_missing']);
    await w.supervisor.call(tasksApi.reassign, { id, body: { assigneeId: next.id } });
    expect(await fates(next, deliver(spare), deliver(await uploadPhoto(next, task)))).toEqual([
      'photo_missing',
      'applied',
    ]);
    const { proofs } = await w.supervisor.call(tasksApi.detail, { id });
    expect(proofs.map(({ kind }) => kind)).toEqual(['photo', 'fail_reason', 'photo', 'name']);
  });
});
