import { idField } from '@fieldops/domain/fields';
import type { User } from '@fieldops/domain/people';
import { Refusal } from '@fieldops/domain/refusals';
import { LRUCache } from 'lru-cache';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Envelope } from './envelope';

const siteIn = (
  table: 'tasks' | 'changes' | 'locations',
): ((db: Db, key: { id: string }) => Promise<{ siteId: string | null }[]>) =>
  prepared((db, { id }: { id: string }) => db.selectFrom(table).select('siteId').where('id', '=', id));

const siteOfBin = siteIn('locations');
/** The first of these fields that names a record decides. */
const CLUES = [
  ['taskId', siteIn('tasks')],
  ['changeId', siteIn('changes')],
  ['fromLocationId', siteOfBin],
  ['locationId', siteOfBin],
  ['toLocationId', siteOfBin],
] as const;

/** Finds the site whose lock a change needs, and whose supervisors hear of its refusal. */
export function siteFinder(db: Db): (user: User, envelope: Envelope) => Promise<string | undefined> {
  // No task, change or bin ever goes to another site.
  const known = new LRUCache<string, string>({ max: 20_000 });
  return async (user, { fields, content }) => {
    for (const [field, select] of CLUES) {
      // A field that its kind does not have must not choose the site.
      const id =
        content instanceof Refusal
          ? idField.safeParse(fields[field]).data
          : (content as Record<string, unknown>)[field];
      if (typeof id !== 'string') continue;
      const key = `${field} ${id}`;
      const siteId = known.get(key) ?? (await select(db, { id }))[0]?.siteId;
      if (!siteId) continue;
      known.set(key, siteId);
      return siteId;
    }
    return user.siteIds[0];
  };
}
