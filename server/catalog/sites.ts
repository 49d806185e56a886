import type { Site } from '@fieldops/domain/catalog';
import type { User } from '@fieldops/domain/people';
import { refusal } from '@fieldops/domain/refusals';
import { newId } from '../db/ids';
import { orNone } from '../db/paging';
import type { Db } from '../db/tables';
import type { Tx } from '../db/transaction';
import { saveUser, siteIdsFor, toUser } from '../people/users';
import { holdForEdit } from './edit-lock';
import { checkUnused, UNITS } from './in-use';
import { SITE_COLUMNS } from './rows';

export async function siteById(db: Db, id: string): Promise<Site> {
  const site = await db
    .selectFrom('sites')
    .select(SITE_COLUMNS)
    .where('id', '=', id)
    .where('archived', '=', 0)
    .executeTakeFirst();
  if (!site) throw refusal('not_found', 'That site');
  return site;
}

export function sitesById(db: Db, ids: string[]): Promise<Site[]> {
  return db
    .selectFrom('sites')
    .select(SITE_COLUMNS)
    .where('id', 'in', orNone(ids))
    .where('archived', '=', 0)
    .orderBy('name')
    .execute();
}

export async function listSites(db: Db, user: User): Promise<(Site & { units: number; locationCount: number })[]> {
  const figures = [];
  for (const site of await sitesById(db, await siteIdsFor(db, user))) {
    const bins = db.selectFrom('locations').where('siteId', '=', site.id).where('archived', '=', 0);
    const { locationCount } = await bins
      .select((eb) => eb.fn.countAll<number>().as('locationCount'))
      .executeTakeFirstOrThrow();
    const { units } = await db
      .selectFrom('stockLevels')
      .select(UNITS)
      .where('locationId', 'in', bins.select('id'))
      .executeTakeFirstOrThrow();
    figures.push({ ...site, units, locationCount });
  }
  return figures;
}

export async function createSite(tx: Tx, input: Omit<Site, 'id'>): Promise<Site> {
  const site = { id: newId(), ...input };
  await tx.markSiteList();
  await tx.db
    .insertInto('sites')
    .values({ ...site, archived: 0 })
    .execute();
  await tx.db.insertInto('revisions').values({ scope: site.id, revision: 0 }).execute();
  return site;
}

export async function updateSite(tx: Tx, id: string, changes: Partial<Omit<Site, 'id'>>): Promise<Site> {
  await tx.markSiteList();
  await tx.holdSite(id);
  const site = { ...(await siteById(tx.db, id)), ...changes };
  await tx.db.updateTable('sites').set(site).where('id', '=', id).execute();
  return site;
}

export async function deleteSite(tx: Tx, id: string): Promise<void> {
  await holdForEdit(tx);
  await tx.holdEverything();
  await tx.markSiteList();
  const site = await siteById(tx.db, id);
  await checkUnused(tx.db, 'siteId', id, site.name);
  await tx.db.updateTable('sites').set({ archived: 1 }).where('id', '=', id).execute();
  await tx.db.updateTable('locations').set({ archived: 1 }).where('siteId', '=', id).execute();
  for (const user of (await tx.db.selectFrom('users').selectAll().execute()).map(toUser)) {
    if (user.siteIds.includes(id))
      await saveUser(tx.db, user.id, { siteIds: user.siteIds.filter((siteId) => siteId !== id) });
  }
}
