import { peopleApi } from '@fieldops/domain/api/people';
import { stockApi } from '@fieldops/domain/api/stock';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { expect, test } from 'vitest';
import { describeApi } from '../testing/server';
import { fates, push, stamp, times, Warehouse } from '../testing/warehouse';

const record = { action: 'record' } as const;

describeApi('refusals', (server) => {
  test('work on a cancelled task is kept for the supervisor, who records it once', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned();
    await w.supervisor.call(tasksApi.cancel, { id: task.id });
    const change = w.line(task, 4);
    expect(await fates(w.worker, change, w.move(1, w.a, w.c))).toEqual(['task_cancelled', 'applied']);
    expect((await w.supervisor.call(stockApi.refusals, w.query)).refusals).toMatchObject([
      { id: change.id, code: 'task_cancelled', change, what: expect.stringContaining('4 × Tape, A → B') },
    ]);

    const answers = await Promise.all(
      times(3, () => w.supervisor.send(stockApi.settle, { id: change.id, body: record })),
    );
    expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409, 409]);
    expect(await w.levels()).toEqual([5, 4, 1]);
    expect((await w.supervisor.call(stockApi.refusals, w.query)).refusals).toEqual([]);
  });

  test('recording work on a reassigned task credits its line', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned();
    await w.supervisor.call(tasksApi.reassign, { id: task.id, body: { assigneeId: (await w.person()).id } });
    const change = w.line(task, 4);
    expect(await fates(w.worker, change)).toEqual(['task_reassigned']);
    await w.supervisor.call(stockApi.settle, { id: change.id, body: record });
    expect((await w.supervisor.call(tasksApi.detail, { id: task.id })).lines).toMatchObject([{ doneQty: 4 }]);
  });

  test('recording never takes a level below zero; a count can be raised instead', async () => {
    const w = await Warehouse.open(server);
    const move = w.move(12);
    await push(w.worker, move);
    expect((await w.supervisor.refused(stockApi.settle, { id: move.id, body: record })).code).toBe('not_enough_stock');
    await w.supervisor.call(stockApi.settle, { id: move.id, body: { action: 'count' } });
    expect((await w.worker.call(tasksApi.pool)).tasks).toMatchObject([{ type: 'reconcile', where: 'A, B' }]);
    expect(await w.levels()).toEqual([10, 0, 0]);
  });

  test('a refused move that its worker undid offline cannot be recorded', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned();
    await w.supervisor.call(tasksApi.cancel, { id: task.id });
    const change = w.line(task, 4);
    const undo = stamp({ kind: 'undo', changeId: change.id });
    expect(await fates(w.worker, change, undo)).toEqual(['task_cancelled', 'nothing_to_undo']);
    expect((await w.supervisor.refused(stockApi.settle, { id: change.id, body: record })).code).toBe('already_undone');
    expect(await w.levels()).toEqual([10, 0, 0]);
  });

  test('dismissing needs a note and a supervisor', async () => {
    const w = await Warehouse.open(server);
    const { id } = (await push(w.worker, w.move(12)))[0]!;
    const body = { action: 'dismiss', note: 'Put back' } as const;
    expect((await w.worker.refused(stockApi.settle, { id, body })).status).toBe(403);
    expect((await w.supervisor.refused(stockApi.settle, { id, body: { action: 'dismiss' } })).status).toBe(400);
    expect((await w.supervisor.call(stockApi.settle, { id, body })).settlement).toMatchObject(body);
  });

  test('a deactivated person loses access at once, but can hand in waiting changes', async () => {
    const w = await Warehouse.open(server);
    await w.admin.call(peopleApi.update, { id: w.worker.id, body: { active: false } });
    expect((await w.worker.refused(stockApi.levels)).code).toBe('deactivated');
    expect(await fates(w.worker, w.move(1))).toEqual(['not_allowed']);
    expect((await w.supervisor.call(stockApi.refusals, w.query)).refusals).toMatchObject([{ workerId: w.worker.id }]);
    expect(await w.levels()).toEqual([10, 0, 0]);
  });
});
