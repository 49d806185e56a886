import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Location } from '@fieldops/domain/catalog';
import { columnNames, type ExportKind } from '@fieldops/domain/imports/kinds';
import { markAsText } from '@fieldops/domain/imports/text-mark';
import type { User } from '@fieldops/domain/people';
import { levelChanges, levelKey } from '@fieldops/domain/stock/transfers';
import { stringify } from 'csv-stringify/sync';
import { unindexed } from '../db/paging';
import { inChunks } from '../db/prepared';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import { listMovements } from '../stock/queries';
import { SLICE_ROWS } from './slices';
import { itemPages, locationPages } from './stored';

interface Scope {
  store: Store;
  user: User;
  siteId: string;
}

const BINS_PER_STOCK_PAGE = 500;

const MOVEMENT_COLUMNS = {
  id: 'id',
  at: 'at',
  kind: 'kind',
  sku: 'sku',
  itemName: 'name',
  qty: 'qty',
  fromCode: 'from',
  toCode: 'to',
  actorName: 'by',
  taskId: 'taskId',
  typed: 'typed',
  flag: 'flag',
  note: 'note',
  undone: 'undone',
  arrivedAt: 'arrivedAt',
};

/** The levels of some bins as they were after one ledger entry: what has moved since is taken back. */
async function levelsAsOf(db: Db, siteId: string, bins: Location[], lastEntryId: number): Promise<object[]> {
  const levels = await db
    .selectFrom('stockLevels')
    .innerJoin('items', 'items.id', 'stockLevels.itemId')
    .select(['locationId', 'itemId', 'sku', 'qty'])
    .where(
      'locationId',
      'in',
      bins.map(({ id }) => id),
    )
    .orderBy('skuKey')
    .execute();
  const since = await db
    .selectFrom('movements')
    .select(['siteId', 'itemId', 'fromLocationId', 'toLocationId', 'qty'])
    .where('id', '>', lastEntryId)
    .execute();
  const moved = new Map(
    levelChanges(since.filter((entry) => entry.siteId === siteId)).map(({ locationId, itemId, delta }) => [
      levelKey(locationId, itemId),
      delta,
    ]),
  );
  const byBin = new Map(bins.map(({ id, code }) => [id, { code, rows: [] as object[] }]));
  for (const { locationId, itemId, sku, qty: now } of levels) {
    const [bin, qty] = [byBin.get(locationId), now - (moved.get(levelKey(locationId, itemId)) ?? 0)];
    if (qty > 0) bin?.rows.push({ location: bin.code, sku, qty });
  }
  return [...byBin.values()].flatMap(({ rows }) => rows);
}

/** Of one moment, or goods that moved between two pages would be listed twice or not at all. */
async function* stockPages({ store, siteId }: Scope): AsyncGenerator<object[]> {
  const last = await store.db
    .selectFrom('movements')
    .select('id')
    // The search runs back along the ids, not through the site's whole index.
    .where(unindexed('siteId'), '=', siteId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!last) return;
  for await (const bins of locationPages(store.db, siteId)) {
    for (const some of inChunks(bins, BINS_PER_STOCK_PAGE)) {
      yield await store.read((db) => levelsAsOf(db, siteId, some, last.id));
      await nextTurn();
    }
  }
}

async function* movementPages({ store, user, siteId }: Scope): AsyncGenerator<object[]> {
  let cursor: string | undefined;
  do {
    const page = await listMovements(store.db, user, { siteId, cursor }, SLICE_ROWS);
    yield page.rows;
    cursor = page.nextCursor ?? undefined;
    await nextTurn();
  } while (cursor);
}

const PAGES: Record<ExportKind, (scope: Scope) => AsyncGenerator<object[]>> = {
  items: ({ store }) => itemPages(store.db),
  locations: ({ store, siteId }) => locationPages(store.db, siteId),
  stock: stockPages,
  movements: movementPages,
};

/** With a BOM, without which Excel does not read UTF-8. */
export function csvHeader(headings: string[]): string {
  return stringify([headings], { bom: true, record_delimiter: 'windows' });
}

async function* csvText(kind: ExportKind, scope: Scope): AsyncGenerator<string> {
  const columns = kind === 'movements' ? Object.keys(MOVEMENT_COLUMNS) : columnNames(kind);
  yield csvHeader(kind === 'movements' ? Object.values(MOVEMENT_COLUMNS) : columns);
  for await (const rows of PAGES[kind](scope)) {
    yield stringify(rows, {
      columns,
      record_delimiter: 'windows',
      // Also what a spreadsheet set to another separator would split at.
      quoted_match: /[;\t\r\n]/,
      cast: { string: markAsText, boolean: (value) => (value ? 'yes' : 'no') },
    });
  }
}

export function exportCsv(kind: ExportKind, scope: Scope): Readable {
  return Readable.from(csvText(kind, scope), { objectMode: false });
}
