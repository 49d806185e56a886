import { catalogApi } from '@fieldops/domain/api/catalog';
import { type Pull, syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { expect, test } from 'vitest';
import { saveItems } from '../catalog/items';
import { newId } from '../db/ids';
import { iso } from '../db/time';
import { adjustment, postEntries } from '../stock/ledger';
import { describeApi } from '../testing/server';
import { push, times, Warehouse } from '../testing/warehouse';

function pull(w: Warehouse, last?: Pull, changeIds: string[] = []): Promise<Pull> {
  const cursors = last?.cursors ?? { epoch: '', items: 0, sites: { [w.site.id]: 0 } };
  return w.worker.call(syncApi.pull, {
    body: { cursors, changeIds, workTag: last?.work?.tag, poolTag: last?.pool?.tag },
  });
}

describeApi('sync', (server) => {
  test('the first pull is the whole site, and the next is empty', async () => {
    const w = await Warehouse.open(server);
    const [mine, open] = [await w.assigned(), await w.task()];
    const first = await pull(w);
    expect(first).toMatchObject({
      reset: true,
      remaining: 0,
      work: { tasks: [{ id: mine.id }] },
      pool: { tasks: [{ id: open.id }] },
    });
    expect(first.delta.sites).toMatchObject([
      { locations: [w.a, w.b, w.c], levels: [[w.a.id, w.item.id, 10]], claims: [{ qty: 10 }, { qty: 10 }] },
    ]);
    const next = await pull(w, first);
    expect(next).toMatchObject({
      reset: false,
      delta: { items: [], sites: [{ locations: [], levels: [], claims: [] }] },
    });
    expect([next.work, next.pool]).toEqual([undefined, undefined]);
  });

  test('a later pull carries emptied bins, ended claims, deletions, releases and refusals', async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned();
    const first = await pull(w);
    const changes = [w.move(10), w.move(1)];
    const outcomes = await push(w.worker, ...changes);
    await w.supervisor.call(tasksApi.cancel, { id: task.id });
    await w.admin.call(catalogApi.deleteLocation, { id: w.c.id });

    const next = await pull(
      w,
      first,
      [...changes, w.move(1)].map(({ id }) => id),
    );
    expect(new Set(next.outcomes)).toEqual(new Set(outcomes));
    expect(new Set(next.delta.sites[0]!.levels)).toEqual(
      new Set([
        [w.a.id, w.item.id, 0],
        [w.b.id, w.item.id, 10],
      ]),
    );
    expect(next.delta.sites).toMatchObject([{ removedLocationIds: [w.c.id], claims: [{ taskId: task.id, qty: 0 }] }]);
    expect(next.work).toMatchObject({
      tasks: [],
      releases: [{ taskId: task.id, cause: 'task_cancelled' }],
      cases: [{ code: 'not_enough_stock' }],
    });
  });

  test("a change's effect and its outcome come together, even while moves are landing", async () => {
    const w = await Warehouse.open(server, 30);
    const moves = times(30, () => w.move(1));
    const sending = (async () => {
      for (const move of moves) await push(w.worker, move);
    })();
    for (let inB = 0, last: Pull | undefined; inB < moves.length;) {
      last = await pull(
        w,
        last,
        moves.map(({ id }) => id),
      );
      inB = last.delta.sites[0]!.levels.find(([binId]) => binId === w.b.id)?.[2] ?? inB;
      expect(last.outcomes).toHaveLength(inB);
    }
    await sending;
  });

  test('a cursor from the future, as after a restore, starts the copy again', async () => {
    const w = await Warehouse.open(server);
    const first = await pull(w);
    const again = await pull(w, { ...first, cursors: { ...first.cursors, sites: { [w.site.id]: 9999 } } });
    expect(again).toEqual(first);
  });

  test('a large site comes in pages that skip nothing, with outcomes held back until the last', async () => {
    const w = await Warehouse.open(server);
    const items = times(7000, (n) => ({
      id: newId(),
      sku: `BULK-${n}`,
      name: 'Bulk',
      barcode: `BULK-${n}`,
      unit: 'each',
    }));
    const origin = { kind: 'opening', actorId: w.admin.id, at: iso() } as const;
    await server.store.write(async (tx) => {
      await saveItems(tx, items);
      await postEntries(
        tx,
        w.site.id,
        items.map(({ id }) => ({ ...adjustment(w.c.id, id, 1), ...origin })),
      );
    });
    const move = w.move(1);
    await push(w.worker, move);

    const first = await pull(w, undefined, [move.id]);
    expect(first.remaining).toBeGreaterThan(0);
    expect([first.outcomes, first.work]).toEqual([[], undefined]);
    const second = await pull(w, first, [move.id]);
    expect(second).toMatchObject({ remaining: 0, outcomes: [{ id: move.id, outcome: 'applied' }] });
    const [gotItems, gotLevels] = [
      [first, second].flatMap(({ delta }) => delta.items).filter(({ name }) => name === 'Bulk'),
      [first, second].flatMap(({ delta }) => delta.sites[0]!.levels),
    ];
    expect(new Set(gotItems.map(({ id }) => id)).size).toBe(7000);
    expect(new Set(gotLevels.map(String)).size).toBe(7002);
  });
});
