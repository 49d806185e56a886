import { canEnterSite, type User } from '@fieldops/domain/people';
import { refusal } from '@fieldops/domain/refusals';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { newId } from '../db/ids';
import { bit, type Db, type Tables } from '../db/tables';
import { iso } from '../db/time';

export function toUser(row: Tables['users']): User {
  return {
    ...row,
    siteIds: JSON.parse(row.siteIds),
    skills: JSON.parse(row.skills),
    available: row.available === 1,
    active: row.active === 1,
  };
}

function toRow({ siteIds, skills, available, active, ...plain }: Partial<User>): Partial<Tables['users']> {
  return {
    ...plain,
    siteIds: siteIds && JSON.stringify([...new Set(siteIds)]),
    skills: skills && JSON.stringify([...new Set(skills)]),
    available: available === undefined ? undefined : bit(available),
    active: active === undefined ? undefined : bit(active),
  };
}

/** A newcomer is a worker with no site and no skill: signing in grants nothing. */
export async function createUser(db: Db, given: Partial<User> & { phone: string }): Promise<User> {
  const user: User = {
    id: newId(),
    displayName: '',
    role: 'worker',
    roleRequested: null,
    siteIds: [],
    skills: [],
    available: true,
    active: true,
    pushToken: null,
    createdAt: iso(),
    ...given,
  };
  await db
    .insertInto('users')
    .values(toRow(user) as Tables['users'])
    .execute();
  return user;
}

/** Writes only the given fields, and so also locks the person's row and reads it afresh. */
export async function saveUser(db: Db, id: string, changes: Partial<User>): Promise<User> {
  const row = await db
    .updateTable('users')
    .set((eb) => ({ createdAt: eb.ref('createdAt'), ...toRow(changes) }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw refusal('not_found', 'That person');
  return toUser(row);
}

export function lockUser(db: Db, id: string): Promise<User> {
  return saveUser(db, id, {});
}

export async function countAdmins(db: Db): Promise<number> {
  return (await db.selectFrom('users').select('id').where('role', '=', 'admin').where('active', '=', 1).execute())
    .length;
}

/** For joins: a person who has given no name goes by their number. */
export function nameOfUserId(userId: Expression<string | null>): RawBuilder<string> {
  return sql<string>`(select coalesce(nullif("displayName", ''), phone) from users where users.id = ${userId})`;
}

export function requireSite(user: User, siteId: string): void {
  if (!canEnterSite(user, siteId)) throw refusal('not_allowed');
}

/** For an id that the caller gave. An admin may enter any site, so a mistyped one would look like an empty site. */
export async function requireNamedSite(db: Db, user: User, siteId: string): Promise<void> {
  requireSite(user, siteId);
  if (user.siteIds.includes(siteId)) return;
  const site = await db.selectFrom('sites').select('id').where('id', '=', siteId).executeTakeFirst();
  if (!site) throw refusal('not_found', 'That site');
}

/** All of a person's sites, or just the one that they name. */
export async function siteIdsFor(db: Db, user: User, only?: string): Promise<string[]> {
  if (only !== undefined) {
    await requireNamedSite(db, user, only);
    return [only];
  }
  if (user.role !== 'admin') return user.siteIds;
  return (await db.selectFrom('sites').select('id').where('archived', '=', 0).execute()).map(({ id }) => id);
}
