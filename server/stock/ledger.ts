import type { PlaceFlag } from '@fieldops/domain/geo';
import type { MovementKind } from '@fieldops/domain/stock/ledger';
import { levelChanges, levelKey, type Transfer } from '@fieldops/domain/stock/transfers';
import { sql } from 'kysely';
import { inserter, listed, type Writer, writer } from '../db/prepared';
import { bit, type Tables } from '../db/tables';
import { iso } from '../db/time';
import { ROWS_PER_REVISION, type Tx } from '../db/transaction';
import { levelsByKey, LISTED_LEVEL, unitsByBin } from './lookups';

/** Who, why and when: what a ledger entry holds beside its transfer. */
export interface Origin {
  kind: MovementKind;
  actorId: string;
  at: string;
  changeId?: string;
  taskId?: string | null;
  typed?: boolean;
  flag?: PlaceFlag | null;
  note?: string | null;
}

export type Entry = Transfer & Origin;

const append = inserter('movements');

type LevelRow = Omit<Tables['stockLevels'], 'qty'> & { delta: number };

/** Taking more than there is, or from a level that does not exist, fails the table's check. */
const upsertLevels = writer((db, levels: LevelRow[]) =>
  db
    .insertInto('stockLevels')
    .columns(['locationId', 'itemId', 'siteId', 'updatedAt', 'revision', 'qty'])
    .expression(
      db
        .selectFrom(listed(levels, 'delta', 'revision'))
        .select(['locationId', 'itemId', 'siteId', 'updatedAt', 'revision', sql`delta + ${LISTED_LEVEL}`.as('qty')])
        // Without a `where`, SQLite takes `on conflict` for the start of a join.
        .where(sql.lit(true)),
    )
    .onConflict((conflict) =>
      conflict.columns(['locationId', 'itemId']).doUpdateSet((eb) => ({
        qty: eb.ref('excluded.qty'),
        updatedAt: eb.ref('excluded.updatedAt'),
        revision: eb.ref('excluded.revision'),
      })),
    ),
);

/** A statement may change a row only once, so the changes to each level are summed. */
const moveLevels: Writer<LevelRow> = (db, levels) => {
  const summed = new Map<string, LevelRow>();
  for (const level of levels) {
    const key = levelKey(level.locationId, level.itemId);
    summed.set(key, { ...level, delta: level.delta + (summed.get(key)?.delta ?? 0) });
  }
  return upsertLevels(db, [...summed.values()]);
};

function addIfLoaded(loaded: Map<string, number | undefined>, key: string, delta: number): void {
  if (loaded.has(key)) loaded.set(key, (loaded.get(key) ?? 0) + delta);
}

/** The only function that changes stock: it appends to the ledger and moves the levels by the same amounts. */
export async function postEntries(tx: Tx, siteId: string, entries: readonly Entry[]): Promise<void> {
  const now = iso();
  let revision = await tx.holdSite(siteId);
  const changes = levelChanges(entries).filter(({ delta }) => delta !== 0);
  for (const [index, { locationId, itemId, delta }] of changes.entries()) {
    if (index > 0 && index % ROWS_PER_REVISION === 0) revision = await tx.nextRevision(siteId);
    tx.defer(moveLevels, [{ locationId, itemId, siteId, delta, updatedAt: now, revision }]);
    addIfLoaded(tx.loaded(levelsByKey), levelKey(locationId, itemId), delta);
    addIfLoaded(tx.loaded(unitsByBin), locationId, delta);
  }
  tx.defer(
    append,
    entries.map((entry) => ({
      siteId,
      kind: entry.kind,
      changeId: entry.changeId ?? null,
      itemId: entry.itemId,
      fromLocationId: entry.fromLocationId,
      toLocationId: entry.toLocationId,
      qty: entry.qty,
      actorId: entry.actorId,
      taskId: entry.taskId ?? null,
      typed: bit(entry.typed),
      flag: entry.flag ?? null,
      note: entry.note ?? null,
      at: entry.at,
      arrivedAt: now,
    })),
  );
}

/** A transfer that changes one level by a signed amount. */
export function adjustment(locationId: string, itemId: string, delta: number): Transfer {
  return {
    itemId,
    qty: Math.abs(delta),
    fromLocationId: delta < 0 ? locationId : null,
    toLocationId: delta < 0 ? null : locationId,
  };
}
