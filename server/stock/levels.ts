import type { Level, stockApi } from '@fieldops/domain/api/stock';
import type { User } from '@fieldops/domain/people';
import { type Expression, sql, type SqlBool } from 'kysely';
import type * as z from 'zod';
import { hasWords, orNone, type Page, pageOf, unindexed, wordsOf } from '../db/paging';
import type { Db } from '../db/tables';
import { sitesInScope } from './scope';

const FEW_ITEMS = 2000;

function holdsAny(db: Db, itemIds: string[]): Expression<SqlBool> {
  const bins = db.selectFrom('stockLevels').select('locationId').where('itemId', 'in', orNone(itemIds));
  return sql<SqlBool>`${unindexed('locations.id')} in ${bins}`;
}

async function fewItemsWith(db: Db, words: string): Promise<string[] | undefined> {
  const items = db
    .selectFrom('items')
    .select('id')
    .where(hasWords(sql.ref('searchKey'), words));
  const found = await items.limit(FEW_ITEMS + 1).execute();
  return found.length > FEW_ITEMS ? undefined : found.map(({ id }) => id);
}

/**
 * Tests that every bin with a match passes. A list walks the bins in path order until its page is full;
 * without these, a rare search would read every level of the site.
 */
async function binTestsFor(db: Db, siteIds: readonly string[], search: string): Promise<Expression<SqlBool>[]> {
  const bins = db.selectFrom('locations').select('id').where('siteId', 'in', siteIds).limit(1);
  const tests: Expression<SqlBool>[] = [];
  const itemWords: string[] = [];
  for (const word of wordsOf(search)) {
    const inCode = hasWords(sql.ref('codeKey'), word);
    if (await bins.where(inCode).executeTakeFirst()) {
      const itemIds = await fewItemsWith(db, word);
      if (itemIds) tests.push(itemIds.length > 0 ? sql<SqlBool>`(${inCode} or ${holdsAny(db, itemIds)})` : inCode);
    } else {
      itemWords.push(word);
    }
  }
  const itemIds = itemWords.length > 0 && (await fewItemsWith(db, itemWords.join(' ')));
  return itemIds ? [...tests, holdsAny(db, itemIds)] : tests;
}

export async function listLevels(
  db: Db,
  user: User,
  query: z.infer<typeof stockApi.levels.query>,
): Promise<Page<Level>> {
  const { locationId, itemId, search } = query;
  const siteIds = await sitesInScope(db, user, query);
  let levels = db
    .selectFrom('locations')
    .innerJoin('stockLevels', 'stockLevels.locationId', 'locations.id')
    .innerJoin('items', 'items.id', 'stockLevels.itemId')
    .select(['locationId', 'code as locationCode', 'itemId', 'sku', 'name as itemName', 'qty', 'updatedAt'])
    .where(locationId || itemId ? unindexed('locations.siteId') : 'locations.siteId', 'in', siteIds)
    .where('qty', '>', 0)
    .orderBy('pathOrder')
    .orderBy('codeKey')
    .orderBy('skuKey');
  if (itemId) levels = levels.where('itemId', '=', itemId);
  if (search) levels = levels.where(hasWords(sql`"codeKey" || ' ' || "searchKey"`, search));
  if (locationId) return { rows: await levels.where('locationId', '=', locationId).execute(), nextCursor: null };
  if (search && !itemId) for (const test of await binTestsFor(db, siteIds, search)) levels = levels.where(test);
  return pageOf(levels, query.cursor);
}
