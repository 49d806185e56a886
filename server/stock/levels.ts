import type { Level, stockApi } from '@fieldops/domain/api/stock';
import type { User } from '@fieldops/domain/people';
import { type Expression, sql, type SqlBool } from 'kysely';
import type * as z from 'zod';
import { hasWords, orNone, type Page, pageOf, unindexed, wordsOf } from '../db/paging';
import type { Db } from '../db/tables';
import { sitesInScope } from './scope';

const FEW_ITEMS = 2000;

function holdsAny(db: Db, itemIds: string[]): Expression<SqlBool> {
  const bins = db.selectFrom('stockLevels').select('locationId').where('itemId', 'in', itemIds);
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

interface Shortcut {
  /** Every match is of one of these items. */
  itemIds?: string[];
  /** Every bin with a match passes these. */
  binTests?: Expression<SqlBool>[];
}

/** A list walks the bins in path order until its page is full, so a rare search would read every level of the site. */
async function shortcutFor(db: Db, siteIds: readonly string[], search: string): Promise<Shortcut> {
  const bins = db.selectFrom('locations').select('id').where('siteId', 'in', siteIds).limit(1);
  const inCode = (word: string): Expression<SqlBool> => hasWords(sql.ref('codeKey'), word);
  const [binWords, itemWords]: [string[], string[]] = [[], []];
  for (const word of wordsOf(search))
    ((await bins.where(inCode(word)).executeTakeFirst()) ? binWords : itemWords).push(word);
  const itemIds = itemWords.length > 0 && (await fewItemsWith(db, itemWords.join(' ')));
  if (itemIds) return { itemIds };

  const binTests: Expression<SqlBool>[] = [];
  for (const word of binWords) {
    const named = await fewItemsWith(db, word);
    if (named) binTests.push(named.length > 0 ? sql`(${inCode(word)} or ${holdsAny(db, named)})` : inCode(word));
  }
  return { binTests };
}

export async function listLevels(
  db: Db,
  user: User,
  query: z.infer<typeof stockApi.levels.query>,
): Promise<Page<Level>> {
  const { locationId, itemId, search } = query;
  const siteIds = await sitesInScope(db, user, query);
  const shortcut = search && !locationId && !itemId ? await shortcutFor(db, siteIds, search) : {};
  const itemIds = itemId ? [itemId] : shortcut.itemIds;
  let levels = db
    .selectFrom('locations')
    .innerJoin('stockLevels', 'stockLevels.locationId', 'locations.id')
    .innerJoin('items', 'items.id', 'stockLevels.itemId')
    .select(['locationId', 'code as locationCode', 'itemId', 'sku', 'name as itemName', 'qty', 'updatedAt'])
    .where(locationId || itemIds ? unindexed('stockLevels.siteId') : 'locations.siteId', 'in', siteIds)
    .where('qty', '>', 0)
    .orderBy('pathOrder')
    .orderBy('codeKey')
    .orderBy('skuKey');
  if (itemIds) levels = levels.where('itemId', 'in', orNone(itemIds));
  for (const test of shortcut.binTests ?? []) levels = levels.where(test);
  if (search) levels = levels.where(hasWords(sql`"codeKey" || ' ' || "searchKey"`, search));
  if (locationId) return { rows: await levels.where('locationId', '=', locationId).execute(), nextCursor: null };
  return pageOf(levels, query.cursor);
}
