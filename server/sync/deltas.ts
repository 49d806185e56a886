import type { Delta, SiteDelta } from '@fieldops/domain/api/sync';
import { type SelectQueryBuilder, sql } from 'kysely';
import { ITEM_COLUMNS, LOCATION_COLUMNS, toLocation } from '../catalog/rows';
import { prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';

const PAGE_ROWS = 5000;
const NO_LIMIT = 2 ** 31 - 1;

type Window = { siteId: string; after: number; until: number; limit: number };
type Stream<Row> = (db: Db, window: Window) => Promise<(Row & { revision: number })[]>;

/** The rows of a query that changed within a window of revisions, oldest first. */
function stream<From extends keyof Tables, Row>(
  source: (db: Db, siteId: string) => SelectQueryBuilder<Tables, From, Row>,
): Stream<Row> {
  const revision = sql.ref<number>('revision');
  return prepared((db, { siteId, after, until, limit }: Window) =>
    source(db, siteId)
      .select(revision.as('revision'))
      .where(revision, '>', after)
      .where(revision, '<=', until)
      .orderBy(revision)
      .limit(limit)
      .$castTo<Row & { revision: number }>(),
  );
}

const changedItems = stream((db) => db.selectFrom('items').select([...ITEM_COLUMNS, 'archived']));
const changedBins = stream((db, siteId) =>
  db
    .selectFrom('locations')
    .select([...LOCATION_COLUMNS, 'archived'])
    .where('siteId', '=', siteId),
);
const changedLevels = stream((db, siteId) =>
  db.selectFrom('stockLevels').select(['locationId', 'itemId', 'qty']).where('siteId', '=', siteId),
);
const changedClaims = stream((db, siteId) =>
  db
    .selectFrom('taskLines')
    .innerJoin('tasks', 'tasks.id', 'taskLines.taskId')
    .select([
      'taskLines.id as lineId',
      'taskId',
      'type as taskType',
      'number as taskNumber',
      'fromLocationId as locationId',
      'itemId',
      'claimedQty as qty',
    ])
    .where('taskLines.siteId', '=', siteId)
    .where('type', 'in', ['move', 'pick'])
    .$narrowType<{ locationId: string; itemId: string }>(),
);

/** About a page of rows. A page ends between revisions, so `until` is a cursor that skips nothing. */
async function readPage<Row>(
  db: Db,
  changed: Stream<Row>,
  window: Omit<Window, 'limit'>,
): Promise<{ rows: (Row & { revision: number })[]; until: number }> {
  const rows = await changed(db, { ...window, limit: PAGE_ROWS });
  const until = rows[PAGE_ROWS - 1]?.revision;
  if (until === undefined) return { rows, until: window.until };
  const last = await changed(db, { ...window, after: until - 1, until, limit: NO_LIMIT });
  return { rows: [...rows.filter(({ revision }) => revision < until), ...last], until };
}

async function countAfter(
  db: Db,
  table: 'items' | 'locations' | 'stockLevels' | 'taskLines',
  after: number,
  siteId?: string,
): Promise<number> {
  const rows = db
    .selectFrom(table)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('revision', '>', after);
  return (await (siteId ? rows.where('siteId', '=', siteId) : rows).executeTakeFirstOrThrow()).count;
}

export interface Paged<Content> {
  content: Content;
  cursor: number;
  remaining: number;
}

export async function itemsSince(db: Db, after: number, revision: number): Promise<Paged<Omit<Delta, 'sites'>>> {
  const { rows, until } =
    after === revision
      ? { rows: [], until: revision }
      : await readPage(db, changedItems, { siteId: '', after, until: revision });
  const content = {
    items: rows
      .filter(({ archived }) => !archived)
      .map(({ id, sku, name, barcode, unit }) => ({ id, sku, name, barcode, unit })),
    removedItemIds: rows.filter(({ archived }) => archived).map(({ id }) => id),
  };
  return { content, cursor: until, remaining: until < revision ? await countAfter(db, 'items', until) : 0 };
}

export async function siteSince(
  db: Db,
  siteId: string,
  after: number,
  changedAt: { site: number; bins: number; claims: number },
): Promise<Paged<SiteDelta>> {
  let until = changedAt.site;
  const read = async <Row>(changed: Stream<Row>, lastChange: number): Promise<(Row & { revision: number })[]> => {
    if (lastChange <= after) return [];
    const page = await readPage(db, changed, { siteId, after, until });
    until = page.until;
    return page.rows;
  };
  const [bins, levels, claims] = [
    await read(changedBins, changedAt.bins),
    await read(changedLevels, changedAt.site),
    await read(changedClaims, changedAt.claims),
  ];
  // A phone that starts from nothing has nothing to remove.
  const wanted = (row: { revision: number }, live: boolean): boolean => row.revision <= until && (live || after > 0);

  let remaining = 0;
  if (until < changedAt.site) {
    for (const table of ['locations', 'stockLevels', 'taskLines'] as const)
      remaining += await countAfter(db, table, until, siteId);
  }
  const content: SiteDelta = {
    siteId,
    locations: bins.filter((bin) => !bin.archived && wanted(bin, true)).map(toLocation),
    removedLocationIds: bins.filter((bin) => bin.archived && wanted(bin, false)).map(({ id }) => id),
    levels: levels
      .filter((level) => wanted(level, level.qty > 0))
      .map(({ locationId, itemId, qty }) => [locationId, itemId, qty]),
    claims: claims.filter((claim) => wanted(claim, claim.qty > 0)).map(({ revision: _, ...claim }) => claim),
  };
  return { content, cursor: until, remaining };
}
