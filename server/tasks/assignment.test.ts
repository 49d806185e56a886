import { peopleApi } from '@fieldops/domain/api/people';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { MINUTE_MS } from '@fieldops/domain/limits';
import type { Task } from '@fieldops/domain/tasks/task';
import type { LightMyRequestResponse } from 'fastify';
import { expect, test } from 'vitest';
import { iso } from '../db/time';
import { type Client, describeApi } from '../testing/server';
import { DELIVERY, push, times, Warehouse } from '../testing/warehouse';

const accept = (who: Client, { id, version }: Task) => who.send(tasksApi.accept, { id, body: { version } });
const results = async (calls: Promise<LightMyRequestResponse>[]): Promise<string[]> =>
  (await Promise.all(calls)).map((answer) => answer.json().code ?? answer.json().status).sort();
const THREE_OF_SIX = [...times(3, () => 'assigned'), ...times(3, () => 'task_limit')];

describeApi('tasks', (server) => {
  test('of 8 workers who accept one task at once, one gets it', async () => {
    const w = await Warehouse.open(server);
    const [task, workers] = [await w.task(), await Promise.all(times(8, () => w.person()))];
    expect(await results(workers.map((worker) => accept(worker, task)))).toEqual([
      'assigned',
      ...times(7, () => 'task_taken'),
    ]);
  });

  test('6 Accepts at once, at 6 sites, leave a worker with 3 tasks', async () => {
    const sites: Warehouse[] = [];
    while (sites.length < 6) sites.push(await Warehouse.open(server));
    const worker = await sites[0]!.person({ siteIds: sites.map(({ site }) => site.id) });
    const tasks = await Promise.all(sites.map((w) => w.task()));
    expect(await results(tasks.map((task) => accept(worker, task)))).toEqual(THREE_OF_SIX);
    expect((await worker.call(tasksApi.list)).tasks).toHaveLength(3);
  });

  test('the limit holds on assignment, and a finished task frees a place', async () => {
    const w = await Warehouse.open(server);
    const body = { assigneeId: w.worker.id };
    expect(await results(times(6, () => w.supervisor.send(tasksApi.create, { body: w.taskInput(body) })))).toEqual(
      THREE_OF_SIX,
    );
    const { tasks } = await w.supervisor.call(tasksApi.list, w.query);
    expect(tasks).toHaveLength(3);

    const { id } = await w.task();
    expect(await w.supervisor.refused(tasksApi.reassign, { id, body })).toMatchObject({
      status: 409,
      code: 'task_limit',
    });
    expect((await w.supervisor.refused(tasksApi.update, { id, body })).code).toBe('task_limit');
    await w.supervisor.call(tasksApi.cancel, { id: tasks[0]!.id });
    expect((await w.supervisor.call(tasksApi.reassign, { id, body })).assigneeId).toBe(w.worker.id);
  });

  test("the pool holds open tasks of the worker's sites and skills, by due time, while available", async () => {
    const [w, far] = [await Warehouse.open(server), await Warehouse.open(server)];
    const mover = await w.person({ skills: ['warehouse'] });
    const [later, sooner] = [await w.task(), await w.task({ dueAt: iso(Date.now() + MINUTE_MS) })];
    const [delivery] = [await w.task(DELIVERY), await w.assigned(), await far.task()];
    expect((await mover.call(tasksApi.pool)).tasks.map(({ id }) => id)).toEqual([sooner.id, later.id]);
    expect(await results([accept(mover, delivery)])).toEqual(['not_allowed']);

    await mover.call(peopleApi.updateMe, { body: { available: false } });
    expect((await mover.call(tasksApi.pool)).tasks).toEqual([]);
    expect(await results([accept(mover, later)])).toEqual(['not_allowed']);
  });

  test("losing a site returns the worker's tasks to the pool with their progress", async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned();
    await push(w.worker, w.line(task, 4));
    await w.admin.call(peopleApi.update, { id: w.worker.id, body: { siteIds: [] } });
    expect(await w.supervisor.call(tasksApi.detail, { id: task.id })).toMatchObject({
      status: 'open',
      assigneeId: null,
      lines: [{ doneQty: 4 }],
    });
    expect((await w.supervisor.call(tasksApi.dashboard, w.query)).counts).toMatchObject({ open: 1, in_progress: 0 });
  });

  test('an edit keeps lines with work on them, and refuses a stale version', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned();
    const { id, version } = task;
    await push(w.worker, w.line(task, 4));
    const added = { itemId: w.item.id, fromLocationId: w.b.id, toLocationId: w.c.id, expectedQty: 2 };
    expect((await w.supervisor.refused(tasksApi.update, { id, body: { version, dueAt: iso() } })).code).toBe(
      'task_changed',
    );
    expect((await w.supervisor.refused(tasksApi.update, { id, body: { lines: [added] } })).code).toBe('line_started');
    const edited = await w.supervisor.call(tasksApi.update, { id, body: { lines: [task.lines[0]!, added] } });
    expect(edited).toMatchObject({ title: 'Move 2 lines', lines: [{ doneQty: 4 }, { fromCode: 'B', doneQty: 0 }] });
  });
});
