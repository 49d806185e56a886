import type { Findings } from '@fieldops/domain/imports/findings';
import type { FileRow } from '@fieldops/domain/imports/rows';
import { levelKey } from '@fieldops/domain/stock/transfers';
import { listed, reader } from '../db/prepared';
import type { Db } from '../db/tables';
import { iso } from '../db/time';
import type { Tx } from '../db/transaction';
import { adjustment, postEntries } from '../stock/ledger';

export type Opening = FileRow<'stock'> & { locationId: string; itemId: string };

const selectLevels = reader((db, keys: { locationId: string; itemId: string }[]) =>
  db
    .selectFrom(listed(keys))
    .select(['locationId', 'itemId'])
    .select((eb) =>
      eb
        .selectFrom('stockLevels')
        .select('qty')
        .whereRef('stockLevels.locationId', '=', 'listed.locationId')
        .whereRef('stockLevels.itemId', '=', 'listed.itemId')
        .as('qty'),
    ),
);

/** The rows whose bin and item have no history. Of the others, those that differ from the level are noted. */
export async function withoutHistory(
  db: Db,
  siteId: string,
  openings: readonly Opening[],
  skipped?: Findings,
): Promise<Opening[]> {
  // A find that waits for approval has no level yet, and would be added on top of the opening stock.
  const counted = await db
    .selectFrom('countEntries')
    .select(['locationId', 'itemId'])
    .where('siteId', '=', siteId)
    .where('state', '=', 'pending')
    .execute();
  const history = new Map(counted.map(({ locationId, itemId }) => [levelKey(locationId, itemId), 0]));
  const levels = await selectLevels(
    db,
    openings.map(({ locationId, itemId }) => ({ locationId, itemId })),
  );
  for (const { locationId, itemId, qty } of levels) if (qty !== null) history.set(levelKey(locationId, itemId), qty);

  return openings.filter(({ row, sku, location, qty, locationId, itemId }) => {
    const onHand = history.get(levelKey(locationId, itemId));
    if (onHand !== undefined && onHand !== qty) {
      skipped?.add(
        row,
        'qty',
        `${sku} in ${location} already has history, so it stays at ${onHand}. Count it to correct it.`,
      );
    }
    return onHand === undefined;
  });
}

/** Looks at the history again under the site's lock, since workers go on moving stock. Gives the number posted. */
export async function postOpenings(
  tx: Tx,
  { siteId, actorId, rows }: { siteId: string; actorId: string; rows: Opening[] },
  skipped?: Findings,
): Promise<number> {
  await tx.holdSite(siteId);
  const origin = { kind: 'opening', actorId, at: iso() } as const;
  const fresh = await withoutHistory(tx.db, siteId, rows, skipped);
  await postEntries(
    tx,
    siteId,
    fresh.map(({ locationId, itemId, qty }) => ({ ...adjustment(locationId, itemId, qty), ...origin })),
  );
  return fresh.length;
}
