import { nameKey } from '@fieldops/domain/barcode/keys';
import type { Address } from '@fieldops/domain/catalog';
import type { User } from '@fieldops/domain/people';
import { compareNames } from '@fieldops/domain/words';
import { sql } from 'kysely';
import { sitesById } from '../catalog/sites';
import { hasWords, orNone } from '../db/paging';
import { inserter } from '../db/prepared';
import type { Db } from '../db/tables';
import { siteIdsFor } from '../people/users';

const MOST_FOUND = 10;

const upsertAddresses = inserter('addresses', (insert) =>
  insert.onConflict((conflict) =>
    conflict.column('searchKey').doUpdateSet((eb) => ({
      address: eb.ref('excluded.address'),
      lat: eb.ref('excluded.lat'),
      lng: eb.ref('excluded.lng'),
    })),
  ),
);

export function saveAddresses(db: Db, addresses: readonly Address[]): Promise<void> {
  return upsertAddresses(
    db,
    addresses.map((each) => ({ ...each, searchKey: nameKey(each.address) })),
  );
}

export async function searchAddresses(db: Db, user: User, search: string): Promise<Address[]> {
  const siteIds = await siteIdsFor(db, user);
  const imported = await db
    .selectFrom('addresses')
    .select(['address', 'lat', 'lng'])
    .where(hasWords(sql.ref('searchKey'), search))
    .limit(MOST_FOUND)
    .execute();
  const delivered = await db
    .selectFrom('tasks')
    .select(['destAddress as address', 'destLat as lat', 'destLng as lng'])
    .distinct()
    .where('siteId', 'in', orNone(siteIds))
    .where(hasWords(sql.ref('destKey'), search))
    .limit(MOST_FOUND)
    .$castTo<Address>()
    .execute();
  const words = nameKey(search).split(/\s+/);
  const sites = (await sitesById(db, siteIds))
    .filter(
      (site) => site.addressText && words.every((word) => nameKey(`${site.name} ${site.addressText}`).includes(word)),
    )
    .map(({ addressText, lat, lng }) => ({ address: addressText, lat, lng }));
  const distinct = new Map(
    [...imported, ...delivered, ...sites].reverse().map((found) => [nameKey(found.address), found]),
  );
  return [...distinct.values()].sort((a, b) => compareNames(a.address, b.address)).slice(0, MOST_FOUND);
}
