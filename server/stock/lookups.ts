import type { Item, Location } from '@fieldops/domain/catalog';
import { levelKey } from '@fieldops/domain/stock/transfers';
import { sql } from 'kysely';
import { UNITS } from '../catalog/in-use';
import { ITEM_COLUMNS, LOCATION_COLUMNS, toLocation } from '../catalog/rows';
import { IN_USE } from '../catalog/uniqueness';
import { listed, reader, readerById } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Lookup } from '../db/transaction';

const selectBins = readerById((db, ids) =>
  db.selectFrom('locations').select(LOCATION_COLUMNS).where('id', 'in', ids).where(IN_USE),
);

export const binsById: Lookup<Location> = async (db, ids) =>
  (await selectBins(db, ids)).map((row) => [row.id, toLocation(row)]);

const selectItems = readerById((db, ids) =>
  db.selectFrom('items').select(ITEM_COLUMNS).where('id', 'in', ids).where(IN_USE),
);

export const itemsById: Lookup<Item> = async (db, ids) => (await selectItems(db, ids)).map((item) => [item.id, item]);

const selectUnits = readerById((db, ids) =>
  db.selectFrom('stockLevels').select(['locationId', UNITS]).where('locationId', 'in', ids).groupBy('locationId'),
);

export const unitsByBin: Lookup<number> = async (db, ids) =>
  (await selectUnits(db, ids)).map(({ locationId, units }) => [locationId, units]);

/** For a query on `listed` bins and items. As a subquery it is one look into the key, whatever a planner guesses. */
export const LISTED_LEVEL = sql<number>`coalesce((
  select qty from "stockLevels" as stored
  where stored."locationId" = listed."locationId" and stored."itemId" = listed."itemId"
), 0)`;

const selectLevels = reader((db, keys: { locationId: string; itemId: string }[]) =>
  db.selectFrom(listed(keys)).select(['locationId', 'itemId', LISTED_LEVEL.as('qty')]),
);

export const levelsByKey: Lookup<number> = async (db, keys) => {
  const pairs = keys.map((key) => key.split(' ')).map(([locationId = '', itemId = '']) => ({ locationId, itemId }));
  return (await selectLevels(db, pairs)).map(({ locationId, itemId, qty }) => [levelKey(locationId, itemId), qty]);
};

export async function levelOf(db: Db, locationId: string, itemId: string): Promise<number> {
  return (await selectLevels(db, [{ locationId, itemId }]))[0]?.qty ?? 0;
}
