import type { Release, Work } from '@fieldops/domain/api/sync';
import { DAY_MS } from '@fieldops/domain/limits';
import type { User } from '@fieldops/domain/people';
import { sitesById } from '../catalog/sites';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { iso } from '../db/time';
import { casesOf } from '../stock/cases';
import { asSeenBy, heldTasks, selectTasks, withAllLines } from '../tasks/queries';

const FINISHED_SHOWN = 5;
const FINISHED_SHOWN_MS = DAY_MS / 2;
const RELEASES_SHOWN_MS = 7 * DAY_MS;

const selectFinished = prepared((db, { userId, since }: { userId: string; since: string }) =>
  selectTasks(db)
    .where('assigneeId', '=', userId)
    .where('status', 'in', ['completed', 'failed'])
    .where('updatedAt', '>', since)
    .orderBy('updatedAt', 'desc')
    .limit(FINISHED_SHOWN),
);

const selectReleases = prepared((db, { userId, since }: { userId: string; since: string }) =>
  db
    .selectFrom('taskEvents')
    .innerJoin('tasks', 'tasks.id', 'taskEvents.taskId')
    .select(['taskEvents.id', 'taskId', 'title', 'toStatus'])
    .where('releasedId', '=', userId)
    .where('at', '>', since)
    .orderBy('at', 'desc')
    .limit(20),
);

/** All that is one person's own. It is small, so it is sent whole whenever any of it changes. */
export async function workFor(db: Db, me: User, siteIds: string[]): Promise<Omit<Work, 'tag'>> {
  const finished = await selectFinished(db, { userId: me.id, since: iso(Date.now() - FINISHED_SHOWN_MS) });
  const tasks = [...(await heldTasks(db, me.id)), ...(await withAllLines(db, finished))];
  const releases = await selectReleases(db, { userId: me.id, since: iso(Date.now() - RELEASES_SHOWN_MS) });
  return {
    me,
    sites: await sitesById(db, siteIds),
    tasks: tasks.filter(({ siteId }) => siteIds.includes(siteId)).map((task) => asSeenBy(me, task)),
    releases: releases.map(({ id, taskId, title, toStatus }): Release => ({
      id: String(id),
      taskId,
      title,
      cause: toStatus === 'cancelled' ? 'task_cancelled' : 'task_reassigned',
    })),
    cases: await casesOf(db, me.id, siteIds),
  };
}
