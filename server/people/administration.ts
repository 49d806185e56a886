import type { Person } from '@fieldops/domain/api/people';
import { nameKey } from '@fieldops/domain/barcode/keys';
import { canEnterSite, nameOf, type User } from '@fieldops/domain/people';
import { refusal } from '@fieldops/domain/refusals';
import { HELD_STATUSES } from '@fieldops/domain/tasks/states';
import { compareNames } from '@fieldops/domain/words';
import { siteById } from '../catalog/sites';
import { type Page, pageOfList } from '../db/paging';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import { userTopic } from '../live/topics';
import { handOver } from '../tasks/assignment';
import { heldTasks } from '../tasks/queries';
import { countAdmins, lockUser, saveUser, siteIdsFor, toUser } from './users';

function waitsForApproval(user: User): boolean {
  return user.active && (user.roleRequested !== null || (user.role !== 'admin' && user.siteIds.length === 0));
}

export async function listPeople(
  db: Db,
  caller: User,
  query: { search?: string; siteId?: string; cursor?: string },
): Promise<Page<Person>> {
  const siteIds = await siteIdsFor(db, caller, query.siteId);
  const everyone = caller.role === 'admin' && query.siteId === undefined;
  const search = nameKey(query.search ?? '');
  const rows = await db
    .selectFrom('users')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('tasks')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('assigneeId', '=', 'users.id')
        .where('status', 'in', HELD_STATUSES)
        .as('heldTasks'),
    )
    .execute();
  const people = rows
    .map((row): Person => ({ ...toUser(row), pushToken: null, heldTasks: row.heldTasks ?? 0 }))
    .filter((person) => everyone || siteIds.some((siteId) => canEnterSite(person, siteId)))
    .filter((person) => nameKey(`${person.displayName} ${person.phone}`).includes(search))
    .sort(
      (a, b) =>
        Number(waitsForApproval(b)) - Number(waitsForApproval(a)) ||
        Number(b.active) - Number(a.active) ||
        compareNames(nameOf(a), nameOf(b)),
    );
  return pageOfList(people, query.cursor);
}

export function updatePerson(
  store: Store,
  admin: User,
  id: string,
  changes: Partial<Pick<User, 'role' | 'siteIds' | 'skills' | 'active'>>,
): Promise<User> {
  return store.write(async (tx) => {
    await tx.holdEverything();
    const before = await lockUser(tx.db, id);
    for (const siteId of changes.siteIds ?? []) await siteById(tx.db, siteId);
    // Setting a role, even the same one, answers a request for one.
    const user = await saveUser(tx.db, id, changes.role ? { ...changes, roleRequested: null } : changes);
    if (before.role === 'admin' && (await countAdmins(tx.db)) === 0) throw refusal('last_admin');
    for (const task of await heldTasks(tx.db, id)) {
      if (!canEnterSite(user, task.siteId)) await handOver(tx, admin, task, null);
    }
    tx.topics.add(userTopic(id));
    return user;
  });
}
