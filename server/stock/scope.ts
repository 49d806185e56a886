import type { User } from '@fieldops/domain/people';
import { refusal } from '@fieldops/domain/refusals';
import { siteIdOfBin } from '../catalog/locations';
import { orNone } from '../db/paging';
import type { Db } from '../db/tables';
import { requireSite, siteIdsFor } from '../people/users';

/** The sites that a list covers: that of its bin, the one that it names, or all of the caller's. */
export async function sitesInScope(
  db: Db,
  user: User,
  { siteId, locationId }: { siteId?: string; locationId?: string },
): Promise<readonly string[]> {
  if (locationId === undefined) return orNone(await siteIdsFor(db, user, siteId));
  const binSiteId = await siteIdOfBin(db, locationId);
  if (!binSiteId) throw refusal('not_found', 'That bin');
  requireSite(user, binSiteId);
  return [binSiteId];
}
