import type { Item, Location } from '@fieldops/domain/catalog';
import { sql, type SqlBool } from 'kysely';
import { ITEM_COLUMNS, LOCATION_COLUMNS, toLocation } from '../catalog/rows';
import { IN_USE } from '../catalog/uniqueness';
import type { Db } from '../db/tables';
import { pages, SLICE_ROWS } from './slices';

/** By SKU. */
export function itemPages(db: Db): AsyncGenerator<(Item & { skuKey: string })[]> {
  return pages((last) =>
    db
      .selectFrom('items')
      .select([...ITEM_COLUMNS, 'skuKey'])
      .where(IN_USE)
      .where('skuKey', '>', last?.skuKey ?? '')
      .orderBy('skuKey')
      .limit(SLICE_ROWS)
      .execute(),
  );
}

/** In path order. */
export function locationPages(db: Db, siteId: string): AsyncGenerator<(Location & { codeKey: string })[]> {
  return pages(async (last) => {
    const rows = await db
      .selectFrom('locations')
      .select([...LOCATION_COLUMNS, 'codeKey'])
      .where('siteId', '=', siteId)
      .where('archived', '=', 0)
      .where(sql<SqlBool>`("pathOrder", "codeKey") > (${last?.pathOrder ?? -1}, ${last?.codeKey ?? ''})`)
      .orderBy('pathOrder')
      .orderBy('codeKey')
      .limit(SLICE_ROWS)
      .execute();
    return rows.map((row) => ({ ...toLocation(row), codeKey: row.codeKey }));
  });
}

/** By the key of their SKU. */
export async function storedItems(db: Db): Promise<Map<string, Item>> {
  const items = new Map<string, Item>();
  for await (const page of itemPages(db)) for (const { skuKey, ...item } of page) items.set(skuKey, item);
  return items;
}

/** By the key of their code. */
export async function storedLocations(db: Db, siteId: string): Promise<Map<string, Location>> {
  const bins = new Map<string, Location>();
  for await (const page of locationPages(db, siteId)) for (const { codeKey, ...bin } of page) bins.set(codeKey, bin);
  return bins;
}

export async function revisionOf(db: Db, scope: string): Promise<number> {
  const row = await db.selectFrom('revisions').select('revision').where('scope', '=', scope).executeTakeFirstOrThrow();
  return row.revision;
}
