import { stockApi } from '@fieldops/domain/api/stock';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import type { Change } from '@fieldops/domain/changes/change';
import { expect, test } from 'vitest';
import { iso } from '../db/time';
import { describeApi } from '../testing/server';
import { fates, push, stamp, times, Warehouse } from '../testing/warehouse';

/** The worker's own count of A. */
async function ownCount(w: Warehouse, countedQty: number, minutesAgo: number): Promise<Change> {
  const task = await w.assigned({ type: 'reconcile', lines: [{ fromLocationId: w.a.id }] });
  const entries = [{ locationId: w.a.id, itemId: w.item.id, countedQty }];
  return stamp({ kind: 'counts', taskId: task.id, entries }, minutesAgo);
}

/** The request takes 30 s to arrive, so its change seems that much later than it was. */
async function pushSlowly(w: Warehouse, change: Change): Promise<void> {
  await w.worker.call(syncApi.push, { body: { sentAt: iso(Date.now() - 30_000), changes: [change] } });
}

async function approveAll(w: Warehouse): Promise<void> {
  for (const { id } of (await w.supervisor.call(stockApi.attention, w.query)).counts)
    await w.supervisor.call(stockApi.approveCount, { id });
}

describeApi('counts', (server) => {
  test('6 on record, 5 counted, 4 move out, approve: 1, and the supervisor sees why', async () => {
    const w = await Warehouse.open(server, 6);
    const id = await w.countA(5, 5);
    await push(w.worker, w.move(4));
    expect((await w.supervisor.call(stockApi.attention, w.query)).counts).toMatchObject([
      { id, systemQty: 6, countedQty: 5, variance: -1, movedSince: -4, currentQty: 2 },
    ]);
    await Promise.all(times(3, () => w.supervisor.call(stockApi.approveCount, { id })));
    expect(await w.levels()).toEqual([1, 4, 0]);
  });

  test.each([4, 7])('%i taken offline before an approved count are not taken twice', async (taken) => {
    const w = await Warehouse.open(server);
    const offline = w.move(taken, w.a, w.b, 20);
    await w.supervisor.call(stockApi.approveCount, { id: await w.countA(10 - taken, 10) });
    expect(await fates(w.worker, offline)).toEqual(['applied']);
    expect(await w.levels()).toEqual([10 - taken, taken, 0]);
  });

  test("a late move explains a pending count's variance", async () => {
    const w = await Warehouse.open(server);
    const id = await w.countA(6, 10);
    await push(w.worker, w.move(4, w.a, w.b, 20));
    expect(await w.supervisor.call(stockApi.approveCount, { id })).toMatchObject({ systemQty: 6, variance: 0 });
    expect(await w.levels()).toEqual([6, 4, 0]);
  });

  test('a refusal recorded after an approved count is offset too', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned();
    await w.supervisor.call(tasksApi.cancel, { id: task.id });
    const change = { ...w.line(task, 4), at: w.move(4, w.a, w.b, 20).at };
    await push(w.worker, change);
    await w.supervisor.call(stockApi.approveCount, { id: await w.countA(6, 10) });
    await w.supervisor.call(stockApi.settle, { id: change.id, body: { action: 'record' } });
    expect(await w.levels()).toEqual([6, 4, 0]);
  });

  test('an approval that would go below zero asks for a recount', async () => {
    const w = await Warehouse.open(server);
    const id = await w.countA(3, 5);
    await push(w.worker, w.move(8));
    expect((await w.supervisor.refused(stockApi.approveCount, { id })).code).toBe('recount_needed');
    expect((await w.supervisor.call(stockApi.recount, { id })).state).toBe('recount');
    expect(await w.levels()).toEqual([2, 8, 0]);
  });

  test("a count follows the counter's own move, though the move's request was slow", async () => {
    const w = await Warehouse.open(server);
    await pushSlowly(w, w.move(4, w.a, w.b, 5));
    await push(w.worker, await ownCount(w, 6, 4.9));
    await approveAll(w);
    expect(await w.levels()).toEqual([6, 4, 0]);
  });

  test("a count follows the counter's own refused move, which is recorded later", async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned();
    await w.supervisor.call(tasksApi.cancel, { id: task.id });
    const change = { ...w.line(task, 4), at: w.move(4, w.a, w.b, 5).at };
    await pushSlowly(w, change);
    await push(w.worker, await ownCount(w, 6, 4.9));
    await approveAll(w);
    await w.supervisor.call(stockApi.settle, { id: change.id, body: { action: 'record' } });
    expect(await w.levels()).toEqual([6, 4, 0]);
  });

  test("a count replaces the counter's own last one, though that one's request was slow", async () => {
    const w = await Warehouse.open(server);
    await pushSlowly(w, await ownCount(w, 7, 5));
    await push(w.worker, await ownCount(w, 8, 4.9));
    await approveAll(w);
    expect(await w.levels()).toEqual([8, 0, 0]);
  });

  test("a move follows the mover's own count, though the count's request was slow", async () => {
    const w = await Warehouse.open(server);
    await w.countA(10, 4.7);
    await pushSlowly(w, await ownCount(w, 10, 5));
    await push(w.worker, w.move(4, w.a, w.b, 4.9));
    expect(await w.levels()).toEqual([6, 4, 0]);
  });

  test("a count on a phone whose clock is hours slow covers the counter's earlier move on another", async () => {
    const w = await Warehouse.open(server);
    const changes = [await ownCount(w, 6, 310)];
    await w.worker.call(syncApi.push, { body: { sentAt: iso(Date.now() - 300 * 60_000), changes } });
    await approveAll(w);
    await push(w.worker, w.move(4, w.a, w.b, 20));
    expect(await w.levels()).toEqual([6, 4, 0]);
  });

  test('a count made offline before the opening stock was entered is not added on top of it', async () => {
    const w = await Warehouse.open(server);
    const id = await w.countA(5, 2 * 24 * 60);
    expect(await w.supervisor.call(stockApi.approveCount, { id })).toMatchObject({ systemQty: 10, variance: -5 });
    expect(await w.levels()).toEqual([5, 0, 0]);
  });

  test('a newer count replaces an older one', async () => {
    const w = await Warehouse.open(server);
    const [older, newer] = [await w.countA(7, 10), await w.countA(8, 5)];
    expect((await w.supervisor.refused(stockApi.approveCount, { id: older })).code).toBe('count_replaced');
    await w.supervisor.call(stockApi.approveCount, { id: newer });
    expect(await w.levels()).toEqual([8, 0, 0]);
  });
});
