import { catalogApi } from '@fieldops/domain/api/catalog';
import { stockApi } from '@fieldops/domain/api/stock';
import { tasksApi } from '@fieldops/domain/api/tasks';
import type { Change } from '@fieldops/domain/changes/change';
import type { Task } from '@fieldops/domain/tasks/task';
import { expect, test } from 'vitest';
import { iso } from '../db/time';
import { describeApi } from '../testing/server';
import { DELIVERY, fates, HERE, push, stamp, times, uploadPhoto, Warehouse } from '../testing/warehouse';

const PICKUP = { type: 'pickup', lines: [{ packageBarcode: 'PKG-1' }, { packageBarcode: 'PKG-2' }] };
const become = ({ id }: Task, to) => stamp({ kind: 'status', taskId: id, to });
const onPackage = ({ id, lines }: Task, index: number, given) =>
  stamp({ kind: 'line', taskId: id, lineId: lines[index]!.id, qty: 1, ...given });
const detail = (w: Warehouse, { id }: Task) => w.supervisor.call(tasksApi.detail, { id });
const pickOf = (w: Warehouse, expectedQty: number) => ({
  type: 'pick',
  lines: [{ itemId: w.item.id, fromLocationId: w.a.id, expectedQty }],
});
const countOf = (...bins) => ({ type: 'reconcile', lines: bins.map(({ id }) => ({ fromLocationId: id })) });
const counted = (w: Warehouse, { id }: Task, countedQty: number) =>
  stamp({
    kind: 'counts',
    taskId: id,
    visitedIds: [w.a.id],
    entries: [{ locationId: w.a.id, itemId: w.item.id, countedQty }],
  });

describeApi('task states', (server) => {
  test('accept, start, reassign, fail and cancel each write an event', async () => {
    const w = await Warehouse.open(server);
    const [task, next] = [await w.task(), await w.person()];
    const { id, version } = task;
    await w.worker.call(tasksApi.accept, { id, body: { version } });
    await push(w.worker, become(task, 'in_progress'));
    await w.supervisor.call(tasksApi.reassign, { id, body: { assigneeId: next.id } });
    await push(next, become(task, 'in_progress'), become(task, 'failed'));
    await w.supervisor.call(tasksApi.cancel, { id });
    expect((await detail(w, task)).events.map((event) => [event.fromStatus, event.toStatus, event.actorId])).toEqual([
      [null, 'open', w.supervisor.id],
      ['open', 'assigned', w.worker.id],
      ['assigned', 'in_progress', w.worker.id],
      ['in_progress', 'assigned', w.supervisor.id],
      ['assigned', 'in_progress', next.id],
      ['in_progress', 'failed', next.id],
      ['failed', 'cancelled', w.supervisor.id],
    ]);
  });

  test('a failed task cannot be given out again once a bin that it needs is deleted', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned();
    await push(w.worker, become(task, 'failed'));
    await w.admin.call(catalogApi.deleteLocation, { id: w.b.id });
    expect(
      await w.supervisor.refused(tasksApi.reassign, { id: task.id, body: { assigneeId: w.worker.id } }),
    ).toMatchObject({ code: 'line_outdated', detail: expect.stringContaining('Line 1 needs B,') });
  });

  test('nor once its site is deleted', async () => {
    const w = await Warehouse.open(server);
    await w.stock(w.a, -10);
    const task = await w.assigned(PICKUP);
    await push(w.worker, become(task, 'failed'));
    await w.admin.call(catalogApi.deleteSite, { id: w.site.id });
    const problem = await w.admin.refused(tasksApi.reassign, { id: task.id, body: { assigneeId: w.admin.id } });
    expect(problem.code).toBe('not_found');
  });

  test('a count raised for a refused move leaves out a bin that has been deleted', async () => {
    const w = await Warehouse.open(server);
    const move = w.move(11);
    await push(w.worker, move);
    await w.admin.call(catalogApi.deleteLocation, { id: w.b.id });
    await w.supervisor.call(stockApi.settle, { id: move.id, body: { action: 'count' } });
    const { tasks } = await w.worker.call(tasksApi.pool);
    expect((await detail(w, tasks[0]!)).lines.map(({ fromCode }) => fromCode)).toEqual(['A']);
  });

  test('a worker cannot cancel, and nobody can cancel, reassign or edit a completed task', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned();
    const { id } = task;
    expect(await fates(w.worker, become(task, 'cancelled'), w.line(task, 10))).toEqual(['not_allowed', 'applied']);
    expect([
      await w.supervisor.refused(tasksApi.cancel, { id }),
      await w.supervisor.refused(tasksApi.reassign, { id, body: { assigneeId: w.worker.id } }),
      await w.supervisor.refused(tasksApi.update, { id, body: { dueAt: iso() } }),
    ]).toMatchObject(times(3, () => ({ code: 'task_finished' })));
  });

  test('Accept needs the version that is current', async () => {
    const w = await Warehouse.open(server);
    const { id, version } = await w.task();
    const edited = await w.supervisor.call(tasksApi.update, { id, body: { dueAt: iso() } });
    expect((await w.worker.refused(tasksApi.accept, { id, body: { version } })).detail).toBe('Task already taken');
    expect((await w.worker.call(tasksApi.accept, { id, body: { version: edited.version } })).status).toBe('assigned');
  });
});

describeApi('quantities', (server) => {
  test('a quantity is a whole number from 0 to 99,999', async () => {
    const w = await Warehouse.open(server);
    const [tried, zero] = [await w.assigned(countOf(w.a)), await w.assigned(countOf(w.a))];
    const counts = [...[-1, 1.5, 100_000, 99_999].map((qty) => counted(w, tried, qty)), counted(w, zero, 0)];
    expect(await fates(w.worker, ...counts)).toEqual(['invalid', 'invalid', 'invalid', 'applied', 'applied']);
    expect((await w.supervisor.refused(tasksApi.create, { body: w.taskInput(pickOf(w, 100_000)) })).code).toBe(
      'invalid',
    );
  });

  test('a pick cannot exceed what its line expects', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned(pickOf(w, 4));
    expect(await fates(w.worker, w.line(task, 5), w.line(task, 4))).toEqual(['over_expected', 'applied']);
    expect(await w.levels()).toEqual([6, 0, 0]);
  });

  test('a count that matches approves itself; a variance changes nothing until it is approved', async () => {
    const w = await Warehouse.open(server);
    const [same, less] = [await w.assigned(countOf(w.a)), await w.assigned(countOf(w.a))];
    await push(w.worker, counted(w, same, 10));
    expect((await detail(w, same)).counts).toMatchObject([{ variance: 0, approved: true }]);
    await push(w.worker, counted(w, less, 7));
    const [entry] = (await detail(w, less)).counts;
    expect([entry, await w.levels()]).toMatchObject([{ variance: -3, approved: false }, [10, 0, 0]]);
    await w.supervisor.call(stockApi.approveCount, { id: entry!.id });
    expect(await w.levels()).toEqual([7, 0, 0]);
  });
});

describeApi('pickups', (server) => {
  test('every package is scanned once, or has a reason', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned(PICKUP);
    const steps: [Change, string][] = [
      [onPackage(task, 0, { packageBarcode: 'PKG-2' }), 'wrong_item'],
      [onPackage(task, 0, { packageBarcode: 'pkg-1', typed: true }), 'applied'],
      [onPackage(task, 0, { packageBarcode: 'PKG-1' }), 'over_expected'],
      [become(task, 'completed'), 'lines_pending'],
      [onPackage(task, 1, { qty: 0 }), 'invalid'],
      [onPackage(task, 1, { qty: 0, shortReason: 'Not at the hub' }), 'applied'],
      [become(task, 'completed'), 'applied'],
    ];
    expect(await fates(w.worker, ...steps.map(([change]) => change))).toEqual(steps.map(([, fate]) => fate));
    const { status, lines, events } = await detail(w, task);
    expect([status, lines]).toMatchObject([
      'completed',
      [{ state: 'done' }, { state: 'short', shortReason: 'Not at the hub' }],
    ]);
    expect(events.map(({ note }) => note)).toContain('Package PKG-1 · typed');
  });

  test.each([
    [[], 'Add at least one package'],
    [[{ packageBarcode: 'PKG-1' }, { packageBarcode: 'pkg-1' }], 'already on the task'],
  ])('the packages %j are refused', async (lines, cause) => {
    const w = await Warehouse.open(server);
    const body = w.taskInput({ type: 'pickup', lines });
    expect((await w.supervisor.refused(tasksApi.create, { body })).detail).toContain(cause);
  });
});

describeApi('the 300 m rule', (server) => {
  const DOOR = { ...HERE, lat: HERE.lat + 0.1 };
  const north = ({ lat, lng }, metres: number, accuracy = 0) => ({ lat: lat + metres / 111_195, lng, accuracy });
  const proof = (given) => async (w: Warehouse) => {
    const task = await w.assigned({ ...DELIVERY, destLat: DOOR.lat });
    return stamp({ taskId: task.id, photoId: await uploadPhoto(w.worker, task), ...given });
  };
  const CONFIRMATIONS = [
    ['a move', HERE, async (w) => w.line(await w.assigned(), 1)],
    ['a pick', HERE, async (w) => w.line(await w.assigned(pickOf(w, 1)), 1)],
    [
      'a putaway',
      HERE,
      async (w) =>
        w.line(await w.assigned({ type: 'putaway', lines: [{ itemId: w.item.id, expectedQty: 1 }] }), 1, {
          toLocationId: w.b.id,
        }),
    ],
    ['a count', HERE, async (w) => counted(w, await w.assigned(countOf(w.a)), 9)],
    ['a package', HERE, async (w) => onPackage(await w.assigned(PICKUP), 0, { packageBarcode: 'PKG-1' })],
    ['Delivered', DOOR, proof({ kind: 'delivered', name: 'Customer 1' })],
    ['Failed', DOOR, proof({ kind: 'failed', reason: 'wrong_address' })],
  ];

  test.each(CONFIRMATIONS)(
    '%s is near, or has a note, or is flagged as having no location',
    async (_, target, make) => {
      const cases = [
        [{ place: north(target, 299) }, 'applied', []],
        [{ place: north(target, 340, 50) }, 'applied', []],
        [{ place: north(target, 301) }, 'too_far', []],
        [{ place: north(target, 301), overrideNote: 'Gate shut' }, 'applied', [['override', 'Gate shut']]],
        [{}, 'applied', [['no_location', null]]],
      ];
      const w = await Warehouse.open(server);
      for (const [given, fate, flags] of cases) {
        w.worker = await w.person();
        const change = await make(w);
        expect(await fates(w.worker, { ...change, ...given })).toEqual([fate]);
        const { events } = await w.supervisor.call(tasksApi.detail, { id: change.taskId });
        expect(events.filter(({ flag }) => flag).map(({ flag, overrideNote }) => [flag, overrideNote])).toEqual(flags);
      }
    },
  );

  test('starting needs no nearness, and one note stands for the rest of its task only', async () => {
    const w = await Warehouse.open(server);
    const [task, other] = [await w.assigned(PICKUP), await w.assigned(PICKUP)];
    const changes = [
      become(task, 'in_progress'),
      onPackage(task, 0, { overrideNote: 'At the side gate' }),
      onPackage(task, 1, {}),
      become(task, 'completed'),
      onPackage(other, 0, {}),
    ];
    expect(await fates(w.worker, ...changes.map((change) => ({ ...change, place: DOOR })))).toEqual([
      ...times(4, () => 'applied'),
      'too_far',
    ]);
  });
});

describeApi('editing', (server) => {
  test('a finished line cannot be changed or removed, whatever else is', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned(PICKUP);
    await push(w.worker, onPackage(task, 0, {}));
    const {
      id,
      lines: [done, pending],
    } = await detail(w, task);
    for (const lines of [[pending], [{ ...done, packageBarcode: 'PKG-9' }], [{ ...done, id: undefined }]])
      expect((await w.supervisor.refused(tasksApi.update, { id, body: { lines } })).code).toBe('line_started');
    const edited = await w.supervisor.call(tasksApi.update, {
      id,
      body: { lines: [{ packageBarcode: 'PKG-3' }, done] },
    });
    expect(edited).toMatchObject({ status: 'in_progress', lines: [{ packageBarcode: 'PKG-3' }, done] });
    expect(await fates(w.worker, onPackage(task, 1, {}))).toEqual(['line_removed']);
  });

  test('a move or a count completes when an edit leaves nothing to do', async () => {
    const w = await Warehouse.open(server);
    const [move, count] = [await w.assigned(), await w.assigned(countOf(w.a, w.c))];
    await push(w.worker, w.line(move, 4), counted(w, count, 6));
    const cutTo = (task: Task, given = {}) => ({ id: task.id, body: { lines: [{ ...task.lines[0], ...given }] } });
    expect((await w.supervisor.refused(tasksApi.update, cutTo(move, { expectedQty: 3 }))).code).toBe('line_started');
    expect((await w.supervisor.call(tasksApi.update, cutTo(move, { expectedQty: 4 }))).status).toBe('completed');
    expect((await w.supervisor.call(tasksApi.update, cutTo(count))).status).toBe('completed');
  });

  test('a delivery keeps its code and its arrival, until its address moves', async () => {
    const w = await Warehouse.open(server);
    const { id } = await w.assigned(DELIVERY);
    await push(w.worker, stamp({ kind: 'arrived', taskId: id }));
    expect(await w.supervisor.call(tasksApi.update, { id, body: { customerPhone: null } })).toMatchObject({
      ...DELIVERY,
      customerPhone: null,
      arrivedAt: expect.any(String),
    });
    expect((await w.supervisor.call(tasksApi.update, { id, body: { destLat: 0 } })).arrivedAt).toBeNull();
  });

  test('an open line blocks deleting its item, until the task is cancelled', async () => {
    const w = await Warehouse.open(server);
    const item = await w.admin.call(catalogApi.createItem, { body: { sku: 'UNSTOCKED', name: 'Twine' } });
    const task = await w.task({ type: 'putaway', lines: [{ itemId: item.id, expectedQty: 1 }] });
    expect((await w.admin.refused(catalogApi.deleteItem, item)).detail).toBe(
      'Twine cannot be deleted: Putaway #1 is still open and needs it.',
    );
    await w.supervisor.call(tasksApi.cancel, task);
    await w.admin.call(catalogApi.deleteItem, item);
  });
});

describeApi('headlines', (server) => {
  test('a count names its bins in path order', async () => {
    const w = await Warehouse.open(server);
    expect((await w.task(countOf(w.c, w.b, w.a))).where).toBe('A, B and 1 more');
  });
});
