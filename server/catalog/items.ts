import { DEFAULT_UNIT, type Item, type itemInputSchema } from '@fieldops/domain/catalog';
import { canReadCatalog, type User } from '@fieldops/domain/people';
import { refusal } from '@fieldops/domain/refusals';
import { sql } from 'kysely';
import type * as z from 'zod';
import { newId } from '../db/ids';
import { hasWords, orNone, type Page, pageOf, unindexed } from '../db/paging';
import { inChunks, inserter, prepared } from '../db/prepared';
import { CATALOG } from '../db/scopes';
import type { Db } from '../db/tables';
import { ROWS_PER_REVISION, type Tx } from '../db/transaction';
import { siteIdsFor } from '../people/users';
import { holdForEdit } from './edit-lock';
import { checkUnused, UNITS } from './in-use';
import { ITEM_COLUMNS, itemRow } from './rows';
import { checkUnique, IN_USE } from './uniqueness';

type ItemInput = z.infer<typeof itemInputSchema>;

const selectItem = prepared((db, { id }: { id: string }) =>
  db.selectFrom('items').select(ITEM_COLUMNS).where('id', '=', id).where(IN_USE),
);

async function findItem(db: Db, id: string): Promise<Item | undefined> {
  return (await selectItem(db, { id }))[0];
}

export async function listItems(
  db: Db,
  user: User,
  query: { siteId?: string; search?: string; cursor?: string },
): Promise<Page<Item & { units: number }>> {
  if (!canReadCatalog(user)) throw refusal('not_allowed', 'You are not approved for any site yet. Ask an admin.');
  const siteIds = await siteIdsFor(db, user, query.siteId);
  const { rows, nextCursor } = await pageOf(
    db
      .selectFrom('items')
      .select(ITEM_COLUMNS)
      .where(IN_USE)
      .where(hasWords(sql.ref('searchKey'), query.search ?? ''))
      .orderBy(query.search ? unindexed('skuKey') : 'skuKey'),
    query.cursor,
  );
  const stock = await db
    .selectFrom('stockLevels')
    .select(['itemId', 'siteId', UNITS])
    .where('itemId', 'in', orNone(rows.map(({ id }) => id)))
    .groupBy(['itemId', 'siteId'])
    .execute();
  const unitsOf = (id: string): number =>
    stock.reduce(
      (sum, { itemId, siteId, units }) => (itemId === id && siteIds.includes(siteId) ? sum + units : sum),
      0,
    );
  return { rows: rows.map((item) => ({ ...item, units: unitsOf(item.id) })), nextCursor };
}

const upsertItems = inserter('items', (insert) =>
  insert.onConflict((conflict) =>
    conflict.column('id').doUpdateSet((eb) => ({
      sku: eb.ref('excluded.sku'),
      skuKey: eb.ref('excluded.skuKey'),
      name: eb.ref('excluded.name'),
      barcode: eb.ref('excluded.barcode'),
      barcodeKey: eb.ref('excluded.barcodeKey'),
      unit: eb.ref('excluded.unit'),
      searchKey: eb.ref('excluded.searchKey'),
      revision: eb.ref('excluded.revision'),
    })),
  ),
);

/** Adds or replaces items that are known to be unique. */
export async function saveItems(tx: Tx, items: readonly Item[]): Promise<void> {
  for (const chunk of inChunks(items, ROWS_PER_REVISION)) {
    const revision = await tx.nextRevision(CATALOG);
    await upsertItems(
      tx.db,
      chunk.map((item) => itemRow(item, revision)),
    );
  }
  tx.topics.add(CATALOG);
}

async function saveChecked(tx: Tx, item: Item): Promise<Item> {
  await checkUnique(tx.db, item);
  await saveItems(tx, [item]);
  return item;
}

async function holdItem(tx: Tx, id: string): Promise<Item> {
  await holdForEdit(tx);
  const item = await findItem(tx.db, id);
  if (!item) throw refusal('not_found', 'That item');
  return item;
}

export async function createItem(tx: Tx, input: ItemInput): Promise<Item> {
  await holdForEdit(tx);
  return saveChecked(tx, { id: newId(), barcode: input.sku, unit: DEFAULT_UNIT, ...input });
}

export async function updateItem(tx: Tx, id: string, changes: Partial<ItemInput>): Promise<Item> {
  return saveChecked(tx, { ...(await holdItem(tx, id)), ...changes });
}

export async function deleteItem(tx: Tx, id: string): Promise<void> {
  // Any site could be receiving the item right now.
  await tx.holdEverything();
  const { name } = await holdItem(tx, id);
  await checkUnused(tx.db, 'itemId', id, name);
  await tx.db
    .updateTable('items')
    .set({ archived: 1, revision: await tx.holdCatalog() })
    .where('id', '=', id)
    .execute();
  tx.topics.add(CATALOG);
}
