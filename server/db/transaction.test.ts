import { expect, test } from 'vitest';
import { adjustment, postEntries } from '../stock/ledger';
import { binsById, levelOf, levelsByKey, unitsByBin } from '../stock/lookups';
import { describeApi } from '../testing/server';
import { fates, times, Warehouse } from '../testing/warehouse';
import { iso } from './time';

const adjust = (tx, w, bin, delta) =>
  postEntries(tx, w.site.id, [
    { ...adjustment(bin.id, w.item.id, delta), kind: 'count', actorId: w.admin.id, at: iso() },
  ]);

describeApi('deferred writes and loaded values', (server) => {
  test('a query sees what was deferred before it, and loaded levels follow the ledger', async () => {
    const w = await Warehouse.open(server);
    const key = `${w.a.id} ${w.item.id}`;
    const seen = await server.store.write(async (tx) => {
      const loaded = async () => [
        (await tx.load(levelsByKey, [key])).get(key),
        (await tx.load(unitsByBin, [w.a.id])).get(w.a.id),
      ];
      const before = await loaded();
      await adjust(tx, w, w.a, -3);
      await adjust(tx, w, w.a, -2);
      return [before, await loaded(), await levelOf(tx.db, w.a.id, w.item.id)];
    });
    expect(seen).toEqual([[10, 10], [5, 5], 5]);
  });

  test('a direct write drops what was loaded', async () => {
    const w = await Warehouse.open(server);
    const seen = await server.store.write(async (tx) => {
      const isBlocked = async () => (await tx.load(binsById, [w.b.id])).get(w.b.id).blocked;
      const before = await isBlocked();
      await tx.db.updateTable('locations').set({ blocked: 1 }).where('id', '=', w.b.id).execute();
      return [before, await isBlocked()];
    });
    expect(seen).toEqual([false, true]);
  });

  test('the database itself refuses to overdraw a level, or one that does not exist', async () => {
    const w = await Warehouse.open(server);
    for (const [bin, delta] of [
      [w.a, -11],
      [w.b, -1],
    ])
      await expect(server.store.write((tx) => adjust(tx, w, bin, delta))).rejects.toThrow('stockLevels_not_negative');
    expect(await w.levels()).toEqual([10, 0, 0]);
  });

  test("the changes of one commit see each other's stock, room, lines and ids", async () => {
    const w = await Warehouse.open(server, 400);
    const small = await w.bin('SMALL', { capacity: 299 });
    const task = await w.assigned();
    const moves = times(300, () => w.move(1, w.a, small));
    const lines = [w.line(task, 6), w.line(task, 5), w.line(task, 4)];
    expect(await fates(w.worker, ...moves, moves[0], ...lines, w.move(10, w.b, w.c))).toEqual([
      ...times(299, () => 'applied'),
      ...['location_full', 'applied', 'applied', 'over_expected', 'applied', 'applied'],
    ]);
    expect(await w.levels()).toEqual([91, 0, 10]);
  });
});
