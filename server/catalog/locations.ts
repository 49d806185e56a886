import type { Location, locationInputSchema } from '@fieldops/domain/catalog';
import { refusal } from '@fieldops/domain/refusals';
import { sql } from 'kysely';
import type * as z from 'zod';
import { newId } from '../db/ids';
import { hasWords, type Page, pageOf } from '../db/paging';
import { inChunks, inserter, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { ROWS_PER_REVISION, type Tx } from '../db/transaction';
import { holdForEdit } from './edit-lock';
import { checkUnused, UNITS } from './in-use';
import { LOCATION_COLUMNS, locationRow, toLocation } from './rows';
import { siteById } from './sites';
import { checkUnique, IN_USE } from './uniqueness';

type LocationInput = z.infer<typeof locationInputSchema>;

const selectLocation = prepared((db, { id }: { id: string }) =>
  db.selectFrom('locations').select(LOCATION_COLUMNS).where('id', '=', id).where(IN_USE),
);

async function findLocation(db: Db, id: string): Promise<Location | undefined> {
  const [row] = await selectLocation(db, { id });
  return row && toLocation(row);
}

const selectSiteOfBin = prepared((db, { id }: { id: string }) =>
  db.selectFrom('locations').select('siteId').where('id', '=', id),
);

/** Also of a deleted bin, whose history still reads. */
export async function siteIdOfBin(db: Db, id: string): Promise<string | undefined> {
  return (await selectSiteOfBin(db, { id }))[0]?.siteId;
}

export async function listLocations(
  db: Db,
  query: { siteId: string; search?: string; cursor?: string },
): Promise<Page<Location & { units: number }>> {
  const { rows, nextCursor } = await pageOf(
    db
      .selectFrom('locations')
      .select(LOCATION_COLUMNS)
      .select((eb) =>
        eb.selectFrom('stockLevels').select(UNITS).whereRef('locationId', '=', 'locations.id').as('units'),
      )
      .where('siteId', '=', query.siteId)
      .where('archived', '=', 0)
      .where(hasWords(sql`"codeKey" || ' ' || "barcodeKey"`, query.search ?? ''))
      .orderBy('pathOrder')
      .orderBy('codeKey'),
    query.cursor,
  );
  return { rows: rows.map((row) => ({ ...toLocation(row), units: row.units ?? 0 })), nextCursor };
}

const upsertLocations = inserter('locations', (insert) =>
  insert.onConflict((conflict) =>
    conflict.column('id').doUpdateSet((eb) => ({
      code: eb.ref('excluded.code'),
      codeKey: eb.ref('excluded.codeKey'),
      barcode: eb.ref('excluded.barcode'),
      barcodeKey: eb.ref('excluded.barcodeKey'),
      pathOrder: eb.ref('excluded.pathOrder'),
      capacity: eb.ref('excluded.capacity'),
      blocked: eb.ref('excluded.blocked'),
      revision: eb.ref('excluded.revision'),
    })),
  ),
);

/** Adds or replaces bins that are known to be unique. Hold the catalog first. */
export async function saveLocations(tx: Tx, siteId: string, locations: readonly Location[]): Promise<void> {
  for (const chunk of inChunks(locations, ROWS_PER_REVISION)) {
    const revision = await tx.nextRevision(siteId);
    await upsertLocations(
      tx.db,
      chunk.map((location) => locationRow(location, revision)),
    );
  }
  await tx.mark(siteId, 'bins');
}

async function saveChecked(tx: Tx, location: Location): Promise<Location> {
  await checkUnique(tx.db, location);
  await saveLocations(tx, location.siteId, [location]);
  return location;
}

export async function createLocation(tx: Tx, input: LocationInput): Promise<Location> {
  await holdForEdit(tx);
  await siteById(tx.db, input.siteId);
  const { last } = await tx.db
    .selectFrom('locations')
    .select((eb) => eb.fn.max('pathOrder').as('last'))
    .where('siteId', '=', input.siteId)
    .executeTakeFirstOrThrow();
  return saveChecked(tx, {
    id: newId(),
    barcode: input.code,
    pathOrder: (last ?? 0) + 1,
    capacity: null,
    blocked: false,
    ...input,
  });
}

async function holdLocation(tx: Tx, id: string): Promise<Location> {
  await holdForEdit(tx);
  const location = await findLocation(tx.db, id);
  if (!location) throw refusal('not_found', 'That bin');
  await tx.mark(location.siteId, 'bins');
  return location;
}

export async function updateLocation(tx: Tx, id: string, changes: Partial<LocationInput>): Promise<Location> {
  const before = await holdLocation(tx, id);
  if ((changes.siteId ?? before.siteId) !== before.siteId)
    throw refusal('invalid', 'A bin cannot move to another site.');
  return saveChecked(tx, { ...before, ...changes });
}

export async function deleteLocation(tx: Tx, id: string): Promise<void> {
  const { code, siteId } = await holdLocation(tx, id);
  await checkUnused(tx.db, 'locationId', id, code);
  await tx.db
    .updateTable('locations')
    .set({ archived: 1, revision: await tx.holdSite(siteId) })
    .where('id', '=', id)
    .execute();
}
