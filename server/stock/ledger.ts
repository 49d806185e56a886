import type { PlaceFlag } from '@fieldops/domain/geo';
import type { MovementKind } from '@fieldops/domain/stock/ledger';
import { levelChanges, type Transfer } from '@fieldops/domain/stock/transfers';
import { inChunks, inserter, prepared } from '../db/prepared';
import { bit } from '../db/tables';
import { iso } from '../db/time';
import { ROWS_PER_REVISION, type Tx } from '../db/transaction';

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

const raise = inserter('stockLevels', (insert) =>
  insert.onConflict((conflict) =>
    conflict.columns(['locationId', 'itemId']).doUpdateSet((eb) => ({
      qty: eb('stockLevels.qty', '+', eb.ref('excluded.qty')),
      updatedAt: eb.ref('excluded.updatedAt'),
      revision: eb.ref('excluded.revision'),
    })),
  ),
);

const lower = prepared(
  (db, level: { locationId: string; itemId: string; qty: number; updatedAt: string; revision: number }) =>
    db
      .updateTable('stockLevels')
      .set((eb) => ({ qty: eb('qty', '-', level.qty), updatedAt: level.updatedAt, revision: level.revision }))
      .where('locationId', '=', level.locationId)
      .where('itemId', '=', level.itemId)
      .returning('qty'),
);

/** The only function that changes stock: it appends to the ledger and moves the levels by the same amounts. */
export async function postEntries(tx: Tx, siteId: string, entries: readonly Entry[]): Promise<void> {
  const now = iso();
  let revision = await tx.holdSite(siteId);
  for (const [index, changes] of inChunks(levelChanges(entries), ROWS_PER_REVISION).entries()) {
    if (index > 0) revision = await tx.nextRevision(siteId);
    const levels = changes.map(({ locationId, itemId, delta }) => ({
      locationId,
      itemId,
      siteId,
      qty: delta,
      updatedAt: now,
      revision,
    }));
    await raise(
      tx.db,
      levels.filter(({ qty }) => qty > 0),
    );
    for (const level of levels.filter(({ qty }) => qty < 0)) {
      const lowered = await lower(tx.db, { ...level, qty: -level.qty });
      if (lowered.length === 0) throw new Error('Stock was taken from a level that does not exist');
    }
  }
  await append(
    tx.db,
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
