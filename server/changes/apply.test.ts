import { peopleApi } from '@fieldops/domain/api/people';
import { stockApi } from '@fieldops/domain/api/stock';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { DAY_MS, MINUTE_MS } from '@fieldops/domain/limits';
import { expect, test } from 'vitest';
import { iso } from '../db/time';
import { describeApi } from '../testing/server';
import { fates, HERE, push, stamp, times, Warehouse } from '../testing/warehouse';
import { applyChange } from './apply';
import { openEnvelope } from './envelope';

describeApi('changes', (server) => {
  test('32 workers racing for 10 units move exactly 10, and the rest are told why', async () => {
    const w = await Warehouse.open(server);
    const workers = await Promise.all(times(32, () => w.person()));
    const results = (await Promise.all(workers.map((worker) => push(worker, w.move(1))))).flat();
    expect(results.filter(({ outcome }) => outcome === 'applied')).toHaveLength(10);
    expect(results.filter(({ code }) => code).map(({ code, detail }) => [code, detail])).toEqual(
      times(22, () => ['not_enough_stock', 'A holds no Tape.']),
    );
    expect(await w.levels()).toEqual([0, 10, 0]);
  });

  test('the locks alone hold the race when each change has its own transaction, as across servers', async () => {
    const w = await Warehouse.open(server);
    const user = await w.worker.call(peopleApi.me);
    const changes = times(16, () => w.move(1));
    const results = await Promise.all(
      changes
        .flatMap((change) => [change, change])
        .map((change) =>
          server.store.write((tx) => applyChange(tx, user, w.site.id, openEnvelope(change, iso(), Date.now()))),
        ),
    );
    expect(results.filter(({ outcome }) => outcome === 'applied')).toHaveLength(20);
    expect(await w.levels()).toEqual([0, 10, 0]);
  });

  test('of two workers who each take 7 of 10, one is told that 3 remain', async () => {
    const w = await Warehouse.open(server);
    const other = await w.person();
    const results = (await Promise.all([push(w.worker, w.move(7)), push(other, w.move(7))])).flat();
    expect(results.flatMap(({ detail }) => detail ?? [])).toEqual(['Only 3 × Tape remain in A.']);
    expect(await w.levels()).toEqual([3, 7, 0]);
  });

  test('one change sent 8 times at once applies once', async () => {
    const w = await Warehouse.open(server);
    const move = w.move(1);
    expect(await Promise.all(times(8, () => fates(w.worker, move)))).toEqual(times(8, () => ['applied']));
    expect(await w.levels()).toEqual([9, 1, 0]);
    const { movements } = await w.worker.call(stockApi.movements, { query: { locationId: w.b.id } });
    expect(movements).toMatchObject([{ changeId: move.id, qty: 1, actorId: w.worker.id, kind: 'move' }]);
  });

  test('an id with other content, or from another person, is id_reused; key order is no content', async () => {
    const w = await Warehouse.open(server);
    const move = w.move(1);
    const reordered = Object.fromEntries(Object.entries(move).reverse());
    expect(await fates(w.worker, move, { ...w.move(2), id: move.id }, reordered)).toEqual([
      'applied',
      'id_reused',
      'applied',
    ]);
    expect(await fates(await w.person(), move)).toEqual(['id_reused']);
    expect(await w.levels()).toEqual([9, 1, 0]);
  });

  test('an id sent again in the other letter case does not apply again', async () => {
    const w = await Warehouse.open(server);
    const [lower, upper] = [w.move(1), w.move(2)];
    const shouted = (move) => ({ ...move, id: move.id.toUpperCase() });
    expect(await fates(w.worker, lower, shouted(upper), shouted(lower))).toEqual(['applied', 'applied', 'id_reused']);
    expect(await fates(w.worker, upper)).toEqual(['id_reused']);
    expect(await w.levels()).toEqual([7, 3, 0]);
  });

  test('one id used at two sites at once applies at one', async () => {
    const [w, far] = [await Warehouse.open(server), await Warehouse.open(server)];
    const move = w.move(1);
    const results = await Promise.all([fates(w.worker, move), fates(far.worker, { ...far.move(1), id: move.id })]);
    expect(results.flat().sort()).toEqual(['applied', 'id_reused']);
  });

  test('a refusal is repeated even after the stock has arrived', async () => {
    const w = await Warehouse.open(server);
    const move = w.move(11);
    const first = await push(w.worker, move);
    await w.stock(w.a, 5);
    expect(await push(w.worker, move)).toEqual(first);
    expect(await w.levels()).toEqual([15, 0, 0]);
  });

  test('opposite moves never deadlock', async () => {
    const w = await Warehouse.open(server, 50);
    await w.stock(w.b, 50);
    const other = await w.person();
    const results = await Promise.all(
      times(40, () => [fates(w.worker, w.move(1, w.a, w.b)), fates(other, w.move(1, w.b, w.a))]).flat(),
    );
    expect(results.flat()).toEqual(times(80, () => 'applied'));
    expect(await w.levels()).toEqual([50, 50, 0]);
  });

  test('a batch applies in order, and a bad change stops no other', async () => {
    const w = await Warehouse.open(server);
    const batch = [w.move(4), null, w.move(-1), w.move(1.5), { kind: 'move' }, w.move(7), w.move(4, w.b, w.c)];
    expect(await fates(w.worker, ...batch)).toEqual([
      'applied',
      ...times(4, () => 'invalid'),
      'not_enough_stock',
      'applied',
    ]);
    expect(await w.levels()).toEqual([6, 0, 4]);
  });

  test('text that a database cannot hold stops no other change', async () => {
    const w = await Warehouse.open(server);
    const odd = [
      { ...w.move(1), overrideNote: 'a\u0000b' },
      { ...w.move(1), fromLocationId: 'a\u0000b' },
      { ...w.move(1), id: 'a\u0000b' },
      { ...w.move(1), kind: 'a\u0000b' },
    ];
    expect(await fates(w.worker, ...odd, w.move(2))).toEqual([...times(4, () => 'invalid'), 'applied']);
  });

  test('a move of several items applies wholly or not at all', async () => {
    const w = await Warehouse.open(server);
    const items = times(2, () => ({ itemId: w.item.id, qty: 6 }));
    expect(await fates(w.worker, { ...w.move(1), items })).toEqual(['not_enough_stock']);
    expect(await w.levels()).toEqual([10, 0, 0]);
  });

  test('the destination is checked', async () => {
    const [w, far] = [await Warehouse.open(server), await Warehouse.open(server)];
    const [blocked, small] = [await w.bin('X', { blocked: true }), await w.bin('S', { capacity: 3 })];
    const moves = [w.a, far.b, blocked, small, small].map((bin) => w.move(2, w.a, bin));
    expect(await fates(w.worker, ...moves)).toEqual([
      'same_location',
      'other_site',
      'location_blocked',
      'applied',
      'location_full',
    ]);
    expect(await w.levels()).toEqual([8, 0, 0]);
  });

  test("a line's scans are checked", async () => {
    const w = await Warehouse.open(server, 20);
    const task = await w.assigned();
    expect(
      await fates(
        w.worker,
        w.line(task, 1, { itemId: 'other' }),
        w.line(task, 1, { fromLocationId: w.c.id }),
        w.line(task, 1, { toLocationId: w.c.id }),
        w.line(task, 11),
        stamp({ kind: 'status', taskId: task.id, to: 'completed' }),
      ),
    ).toEqual(['wrong_item', 'wrong_source', 'wrong_destination', 'over_expected', 'lines_pending']);
    expect(await fates(await w.person(), w.line(task, 1))).toEqual(['not_allowed']);
    expect(await w.levels()).toEqual([20, 0, 0]);
  });

  test('4 of a line, then the rest, is 10 in all and completes the task', async () => {
    const w = await Warehouse.open(server, 20);
    const task = await w.assigned();
    expect(await fates(w.worker, w.line(task, 4), w.line(task, 10), w.line(task, 6))).toEqual([
      'applied',
      'over_expected',
      'applied',
    ]);
    const done = await w.supervisor.call(tasksApi.detail, { id: task.id });
    expect(done).toMatchObject({ status: 'completed', lines: [{ doneQty: 10, state: 'done' }] });
    expect([...new Set(done.events.map(({ toStatus }) => toStatus))].slice(-3)).toEqual([
      'assigned',
      'in_progress',
      'completed',
    ]);
    expect(await w.levels()).toEqual([10, 10, 0]);
  });

  test('a line ended short tells the supervisor', async () => {
    const w = await Warehouse.open(server);
    await push(w.worker, w.line(await w.assigned(), 7, { shortReason: 'Damaged' }));
    expect((await w.supervisor.call(stockApi.attention, w.query)).cases).toMatchObject([
      { kind: 'shortfall', why: '3 short: Damaged. The record says 3.' },
    ]);
  });

  test('a putaway brings stock in, and a pick takes it out', async () => {
    const w = await Warehouse.open(server);
    const itemId = w.item.id;
    const putaway = await w.assigned({ type: 'putaway', lines: [{ itemId, toLocationId: w.c.id, expectedQty: 5 }] });
    const pick = await w.assigned({ type: 'pick', lines: [{ itemId, fromLocationId: w.a.id, expectedQty: 3 }] });
    await push(w.worker, w.line(putaway, 5), w.line(pick, 3));
    expect(await w.levels()).toEqual([7, 0, 5]);
  });

  test('beyond 300 m a move needs a note, which then stands for the day', async () => {
    const w = await Warehouse.open(server);
    const place = { lat: HERE.lat + 0.01, lng: HERE.lng, accuracy: 10 };
    const moves = [{ place }, { place, overrideNote: 'Annex' }, { place }, { place: HERE }, {}];
    expect(await fates(w.worker, ...moves.map((given) => ({ ...w.move(1), ...given })))).toEqual([
      'too_far',
      ...times(4, () => 'applied'),
    ]);
    const { movements } = await w.supervisor.call(stockApi.movements, { query: { locationId: w.b.id } });
    expect(movements.map(({ flag }) => flag)).toEqual(['no_location', null, 'override', 'override']);
  });

  test("an entry's time is corrected for the phone's clock", async () => {
    const w = await Warehouse.open(server);
    const phoneNow = Date.now() + DAY_MS;
    const changes = [{ ...w.move(1), at: iso(phoneNow - 30 * MINUTE_MS) }];
    await w.worker.call(syncApi.push, { body: { sentAt: iso(phoneNow), changes } });
    const [entry] = (await w.worker.call(stockApi.movements, { query: { locationId: w.b.id } })).movements;
    expect((Date.parse(entry!.arrivedAt) - Date.parse(entry!.at)) / MINUTE_MS).toBeCloseTo(30, 0);
  });

  test('an undo is a new entry, works once, and may follow its move in one batch', async () => {
    const w = await Warehouse.open(server);
    const move = w.move(4);
    const undos = times(2, () => stamp({ kind: 'undo', changeId: move.id }));
    expect(await fates(w.worker, move, ...undos)).toEqual(['applied', 'applied', 'already_undone']);
    const { movements } = await w.worker.call(stockApi.movements, { query: { locationId: w.b.id } });
    expect(movements).toMatchObject([
      { kind: 'undo', fromCode: 'B', qty: 4 },
      { kind: 'move', undone: true },
    ]);
    expect(await w.levels()).toEqual([10, 0, 0]);
  });

  test("only a supervisor undoes an old move or someone else's, and nobody once the goods have left", async () => {
    const w = await Warehouse.open(server);
    const [old, gone] = [w.move(4, w.a, w.b, 11), w.move(2, w.a, w.c)];
    await push(w.worker, old, gone, w.move(1, w.c, w.a));
    const undo = ({ id }: { id: string }) => stamp({ kind: 'undo', changeId: id });
    expect(await fates(w.worker, undo(old), undo(gone))).toEqual(['undo_expired', 'not_enough_stock']);
    expect(await fates(await w.person(), undo(old))).toEqual(['not_allowed']);
    expect(await fates(w.supervisor, undo(old))).toEqual(['applied']);
    expect(await w.levels()).toEqual([9, 0, 1]);
  });

  test("an undo reopens a live task's line", async () => {
    const w = await Warehouse.open(server);
    const task = await w.assigned();
    const line = w.line(task, 4);
    expect(await fates(w.worker, line, stamp({ kind: 'undo', changeId: line.id }))).toEqual(['applied', 'applied']);
    expect((await w.worker.call(tasksApi.detail, { id: task.id })).lines).toMatchObject([
      { doneQty: 0, state: 'pending' },
    ]);
  });
});
