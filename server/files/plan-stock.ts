import { nameKey } from '@fieldops/domain/barcode/keys';
import { qtyField } from '@fieldops/domain/fields';
import { Findings, quoted } from '@fieldops/domain/imports/findings';
import type { FileRow } from '@fieldops/domain/imports/rows';
import { levelKey } from '@fieldops/domain/stock/transfers';
import { sql, type SqlBool } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { iso } from '../db/time';
import { postEntries } from '../stock/ledger';
import type { Planner } from './plan';
import { eachInSlices, pages, SLICE_ROWS } from './slices';
import { revisionOf, storedItems, storedLocations } from './stored';

type Level = Pick<Tables['stockLevels'], 'locationId' | 'itemId' | 'qty' | 'revision'>;
type Opening = FileRow<'stock'> & { key: string; locationId: string; itemId: string };

/** The level of each bin and item that has moved since a revision, or whose count waits for approval. */
async function historySince(db: Db, siteId: string, revision: number): Promise<Map<string, number>> {
  const history = new Map<string, number>();
  const levelPages = pages<Level>((last) =>
    db
      .selectFrom('stockLevels')
      .select(['locationId', 'itemId', 'qty', 'revision'])
      .where('siteId', '=', siteId)
      .where('revision', '>=', last?.revision ?? revision + 1)
      .$if(last !== undefined, (query) =>
        query.where(
          sql<SqlBool>`(revision, "locationId", "itemId") > (${last?.revision}, ${last?.locationId}, ${last?.itemId})`,
        ),
      )
      .orderBy('revision')
      .orderBy('locationId')
      .orderBy('itemId')
      .limit(SLICE_ROWS)
      .execute(),
  );
  for await (const page of levelPages) {
    for (const { locationId, itemId, qty } of page) history.set(levelKey(locationId, itemId), qty);
  }
  // A find that waits for approval has no level yet, and would be added on top of the opening stock.
  const counted = await db
    .selectFrom('countEntries')
    .select(['locationId', 'itemId'])
    .where('siteId', '=', siteId)
    .where('state', '=', 'pending')
    .execute();
  for (const key of counted.map(({ locationId, itemId }) => levelKey(locationId, itemId))) {
    if (!history.has(key)) history.set(key, 0);
  }
  return history;
}

function isUntouched(
  { row, key, sku, location, qty }: Opening,
  history: Map<string, number>,
  skipped: Findings,
): boolean {
  const onHand = history.get(key);
  if (onHand !== undefined && onHand !== qty) {
    skipped.add(
      row,
      'qty',
      `${sku} in ${location} already has history, so it stays at ${onHand}. Count it to correct it.`,
    );
  }
  return onHand === undefined;
}

export const planStock: Planner<'stock'> = async (rows, { db, siteId, actorId, errors }) => {
  const plannedAt = await revisionOf(db, siteId);
  const [bins, items] = [await storedLocations(db, siteId), await storedItems(db)];
  const history = await historySince(db, siteId, -1);
  const firstRows = new Map<string, number>();
  const skipped = new Findings();
  const openings: Opening[] = [];
  await eachInSlices(rows, (given) => {
    const { row, location, sku, qty } = given;
    const [bin, item] = [bins.get(nameKey(location)), items.get(nameKey(sku))];
    if (!bin) errors.add(row, 'location', `This site has no bin ${quoted(location)}. Import locations first.`);
    if (!item) errors.add(row, 'sku', `No item has the SKU ${quoted(sku)}. Import items first.`);
    if (!bin || !item) return;
    const opening = { row, location, sku, qty, key: levelKey(bin.id, item.id), locationId: bin.id, itemId: item.id };
    const first = firstRows.get(opening.key);
    if (first)
      return errors.add(row, 'sku', `${sku} in ${location} is also in row ${first}. Put its total in one row.`);
    firstRows.set(opening.key, row);
    if (!isUntouched(opening, history, skipped) || qty === 0) return;
    const fault = qtyField.safeParse(qty).error?.issues[0];
    if (fault) errors.add(row, 'qty', `${fault.message}.`);
    else openings.push(opening);
  });
  // In the order of the indexes, the write takes far less time.
  openings.sort((a, b) => (a.key < b.key ? -1 : 1));

  return {
    created: openings.length,
    updated: 0,
    skipped,
    write: async (tx) => {
      await tx.holdSite(siteId);
      // Workers went on moving stock while the plan was made.
      const meanwhile = await historySince(tx.db, siteId, plannedAt);
      const at = iso();
      const entries = openings
        .filter((opening) => isUntouched(opening, meanwhile, skipped))
        .map(({ locationId, itemId, qty }) => ({
          kind: 'opening' as const,
          actorId,
          at,
          itemId,
          qty,
          fromLocationId: null,
          toLocationId: locationId,
        }));
      await postEntries(tx, siteId, entries);
      return { created: entries.length, updated: 0, skipped };
    },
  };
};
