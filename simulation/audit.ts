import assert from 'node:assert/strict';
import type { Transfer } from '@fieldops/domain/stock/transfers';
import { HELD_STATUSES, isHeld } from '@fieldops/domain/tasks/states';
import type { Task } from '@fieldops/domain/tasks/task';
import { findDiscrepancies } from '../server/stock/audit';
import type { App } from './device';
import { cellOf } from './shelves';
import type { World } from './world';

function grouped<Row>(rows: readonly Row[], keyOf: (row: Row) => string | null): Map<string | null, Row[]> {
  const groups = new Map<string | null, Row[]>();
  for (const row of rows) groups.set(keyOf(row), [...(groups.get(keyOf(row)) ?? []), row]);
  return groups;
}

const wordsFor = (transfers: readonly Transfer[]): string =>
  String(transfers.map((each) => [each.qty, each.itemId, each.fromLocationId, each.toLocationId].join(' ')).sort());

const nameOf = ({ premises }: World, cell: string): string =>
  String(cell.split(' ').map((id) => premises.names.get(id)));

async function serverLevels({ backend }: World): Promise<Map<string, number>> {
  const rows = await backend.store.db.selectFrom('stockLevels').selectAll().execute();
  return new Map(rows.map(({ locationId, itemId, qty }) => [cellOf(locationId, itemId), qty]));
}

async function auditLevels(world: World): Promise<void> {
  const { db } = world.backend.store;
  assert.deepEqual(await findDiscrepancies(db), [], 'A level differs from its ledger');
  const approved = await db.selectFrom('countEntries').select('id').where('state', '=', 'approved').execute();
  const [levels, booked] = [
    await serverLevels(world),
    world.book.shelves.levels(new Set(approved.map(({ id }) => id))),
  ];
  for (const cell of new Set([...booked.keys(), ...levels.keys()])) {
    const [name, level, expected] = [nameOf(world, cell), levels.get(cell) ?? 0, booked.get(cell) ?? 0];
    assert.ok(level >= 0, `${name} is below zero`);
    assert.equal(level, expected, `${name} holds ${level}, and the book says ${expected}`);
    world.journal.note(`${name} holds ${level}`);
  }
}

/** Each change is in the ledger exactly as it was carried, once, or else not at all and with a supervisor. */
async function auditChanges({ backend, book }: World): Promise<void> {
  const { db } = backend.store;
  const movements = await db
    .selectFrom('movements')
    .select(['changeId', 'itemId', 'fromLocationId', 'toLocationId', 'qty'])
    .where('kind', 'not in', ['opening', 'count', 'offset'])
    .execute();
  const ledger = grouped(movements, ({ changeId }) => changeId);
  const caseIds = new Set((await db.selectFrom('cases').select('id').execute()).map(({ id }) => id));
  for (const { id, posted, transfers, outcome } of book.pages.values()) {
    assert.equal(wordsFor(ledger.get(id) ?? []), wordsFor(posted ? transfers : []), `The ledger is wrong about ${id}`);
    ledger.delete(id);
    if (outcome?.outcome === 'refused' && transfers.length > 0)
      assert.ok(caseIds.has(id), `No supervisor was told that ${id} was refused`);
  }
  assert.equal(ledger.size, 0, 'The ledger holds a move that nobody made');
}

async function auditProofs({ backend, book }: World): Promise<void> {
  const proofs = await backend.store.db
    .selectFrom('proofs')
    .innerJoin('photos', 'photos.id', 'proofs.value')
    .select(['proofs.taskId', 'photos.id', 'bytes'])
    .where('kind', '=', 'photo')
    .execute();
  for (const { taskId, id, bytes } of proofs)
    assert.equal(book.photos.get(bytes.toString('hex')), taskId, `Photo ${id} was not taken for its task`);
  const given = [...book.pages.values()].flatMap(({ intent, posted }) =>
    posted && 'photoId' in intent ? [intent.photoId] : [],
  );
  assert.deepEqual(proofs.map(({ id }) => id).sort(), given.sort(), 'Each finished delivery must have its one photo');
}

export async function auditServer(world: World): Promise<void> {
  await auditChanges(world);
  await auditLevels(world);
  await auditProofs(world);
}

/** For a phone with nothing left to send, which has just pulled. */
export async function auditPhone(world: World, { seat, state }: App): Promise<void> {
  const { backend, book, journal, premises } = world;
  const { db } = backend.store;
  for (const { change, state: shown } of state.entries)
    assert.equal(shown, book.page(change.id).outcome?.outcome, `${seat.name} still shows ${change.id} as ${shown}`);

  const levels = await serverLevels(world);
  const bins = await db.selectFrom('locations').select(['id', 'siteId', 'code', 'blocked']).execute();
  for (const { id, siteId, code, blocked } of bins) {
    const stock = state.present?.factsFor(siteId)?.stock;
    assert.ok(stock?.location(id)?.blocked === Boolean(blocked), `${seat.name} is wrong about ${code}`);
    for (const itemId of premises.names.keys()) {
      const cell = cellOf(id, itemId);
      if (stock.onHand(id, itemId) !== (levels.get(cell) ?? 0))
        assert.fail(`${seat.name} disagrees with the server on ${nameOf(world, cell)}`);
    }
  }

  const held = await db
    .selectFrom('tasks')
    .leftJoin('taskLines', (join) => join.onRef('taskId', '=', 'tasks.id').on('removed', '=', 0))
    .select(['tasks.id', 'status', 'expectedQty', 'doneQty', 'state'])
    .where('assigneeId', '=', seat.person.id)
    .where('status', 'in', HELD_STATUSES)
    .execute();
  const rowsOf = ({ id, status, lines }: Task): unknown[][] =>
    (lines.length > 0 ? lines : [undefined]).map((line) => [id, status, line?.expectedQty, line?.doneQty, line?.state]);
  assert.deepEqual(
    (state.present?.tasks ?? [])
      .filter(({ status }) => isHeld(status))
      .flatMap(rowsOf)
      .map(String)
      .sort(),
    held.map((row) => String(Object.values(row))).sort(),
    `${seat.name} disagrees with the server on their tasks`,
  );
  journal.count('phone compared with the server', seat.name);
}
