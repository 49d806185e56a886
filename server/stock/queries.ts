import type { stockApi } from '@fieldops/domain/api/stock';
import { PAGE_SIZE } from '@fieldops/domain/limits';
import type { User } from '@fieldops/domain/people';
import type { Movement } from '@fieldops/domain/stock/ledger';
import type * as z from 'zod';
import { badCursor, type Page, unindexed } from '../db/paging';
import type { Db } from '../db/tables';
import { iso } from '../db/time';
import { nameOfUserId } from '../people/users';
import { sitesInScope } from './scope';

type MovementQuery = z.infer<typeof stockApi.movements.query>;

/** The ids of one page. Each branch reads one index in order, so a page costs the same on any size of ledger. */
async function newestIds(db: Db, siteIds: readonly string[], query: MovementQuery, limit: number): Promise<number[]> {
  let newest = db.selectFrom('movements').select(['id', 'at']).orderBy('at', 'desc').orderBy('id', 'desc').limit(limit);
  if (query.since) newest = newest.where('at', '>=', iso(query.since));
  if (query.before) newest = newest.where('at', '<', iso(query.before));
  if (query.cursor) {
    const [, at, id] = /^([\dTZ:.-]{24})_(\d{1,15})$/.exec(query.cursor) ?? [];
    if (!at) throw badCursor();
    newest = newest.where('at', '<=', at).where((eb) => eb('at', '<', at).or('id', '<', Number(id)));
  }
  // The narrowest filter picks the index; the others are spelled so that they cannot.
  const filters = [
    ['itemId', query.itemId],
    ['actorId', query.actorId],
  ] as const;
  for (const [column, value] of filters) if (value) newest = newest.where(unindexed(column), '=', value);
  newest = newest.where(unindexed('siteId'), 'in', siteIds);

  const [column, value] = filters.find(([, given]) => given) ?? [];
  const { locationId } = query;
  const branches = locationId
    ? [newest.where('fromLocationId', '=', locationId), newest.where('toLocationId', '=', locationId)]
    : column && value
      ? [newest.where(column, '=', value)]
      : siteIds.map((siteId) => newest.where('siteId', '=', siteId));
  const found: { id: number; at: string }[] = [];
  for (const branch of branches) found.push(...(await branch.execute()));
  return found
    .sort((a, b) => (a.at === b.at ? b.id - a.id : a.at < b.at ? 1 : -1))
    .slice(0, limit)
    .map(({ id }) => id);
}

export async function listMovements(
  db: Db,
  user: User,
  query: MovementQuery,
  pageSize: number = PAGE_SIZE,
): Promise<Page<Movement>> {
  const ids = await newestIds(db, await sitesInScope(db, user, query), query, pageSize + 1);
  if (ids.length === 0) return { rows: [], nextCursor: null };
  const rows = await db
    .selectFrom('movements')
    .innerJoin('items', 'items.id', 'movements.itemId')
    .leftJoin('locations as source', 'source.id', 'movements.fromLocationId')
    .leftJoin('locations as destination', 'destination.id', 'movements.toLocationId')
    .leftJoin('changes', 'changes.id', 'movements.changeId')
    .selectAll('movements')
    .select(['sku', 'name as itemName', 'source.code as fromCode', 'destination.code as toCode', 'undoneBy'])
    .select((eb) => nameOfUserId(eb.ref('actorId')).as('actorName'))
    .where('movements.id', 'in', ids.slice(0, pageSize))
    .orderBy('movements.at', 'desc')
    .orderBy('movements.id', 'desc')
    .execute();
  const last = rows.at(-1);
  return {
    rows: rows.map(({ undoneBy, ...row }) => ({
      ...row,
      id: String(row.id),
      typed: row.typed === 1,
      undone: undoneBy !== null,
    })),
    nextCursor: last && ids.length > pageSize ? `${last.at}_${last.id}` : null,
  };
}
