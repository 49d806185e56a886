import { hash } from 'node:crypto';
import type { Pull, PullRequest } from '@fieldops/domain/api/sync';
import { canReadCatalog, type User } from '@fieldops/domain/people';
import type { TaskSummary } from '@fieldops/domain/tasks/task';
import { LRUCache } from 'lru-cache';
import { outcomesOf } from '../changes/outcomes';
import { CATALOG, EPOCH, partScope, SITE_LIST, type SitePart } from '../db/scopes';
import type { Db } from '../db/tables';
import { siteIdsFor } from '../people/users';
import { poolFor } from '../tasks/queries';
import { itemsSince } from './deltas';
import { type Puller, Snapshot } from './snapshot';
import { workFor } from './work';

const tagOf = (...facts: unknown[]): string => hash('sha1', JSON.stringify(facts), 'base64url');

/** A whole shift has the same pool, and asks for it in the same moment. */
const pools = new LRUCache<string, TaskSummary[]>({ max: 50 });

export interface Asking {
  user: User;
  request: PullRequest;
}

async function pull(snapshot: Snapshot, { user, siteIds, request }: Asking & Puller): Promise<Pull> {
  const { db } = snapshot;
  const revision = (scope: string): number => snapshot.revision(scope);
  const epoch = String(revision(EPOCH));
  const asked = Object.entries(request.cursors.sites).filter(([siteId]) => siteIds.includes(siteId));
  const ahead =
    request.cursors.items > revision(CATALOG) || asked.some(([siteId, cursor]) => cursor > revision(siteId));
  const reset = request.cursors.epoch !== epoch || ahead;

  const itemsAfter = reset ? 0 : request.cursors.items;
  const items = await (canReadCatalog(user) ? snapshot.itemsSince(itemsAfter) : itemsSince(db, itemsAfter, itemsAfter));
  const answer: Pull = {
    reset,
    cursors: { epoch, items: items.cursor, sites: {} },
    delta: { ...items.content, sites: [] },
    remaining: items.remaining,
    outcomes: [],
  };
  for (const [siteId, cursor] of asked) {
    const site = await snapshot.siteSince(siteId, reset ? 0 : cursor);
    answer.cursors.sites[siteId] = site.cursor;
    answer.delta.sites.push(site.content);
    answer.remaining += site.remaining;
  }
  if (answer.remaining > 0) return answer;

  const partRevisions = (part: SitePart): [string, number][] =>
    siteIds.map((siteId) => [siteId, revision(partScope(siteId, part))]);
  const workTag = tagOf(epoch, user, revision(SITE_LIST), partRevisions(`worker:${user.id}`));
  if (reset || workTag !== request.workTag) answer.work = { tag: workTag, ...(await workFor(db, user, siteIds)) };
  const poolTag = tagOf(epoch, user.available, user.skills, partRevisions('pool'));
  if (reset || poolTag !== request.poolTag) {
    const tasks = pools.get(poolTag) ?? (await poolFor(db, user));
    pools.set(poolTag, tasks);
    answer.pool = { tag: poolTag, tasks };
  }
  answer.outcomes = await outcomesOf(db, user.id, request.changeIds);
  return answer;
}

/** Everything is read as of one moment, so a change's effect and its outcome come together or not at all. */
export async function pullAll(db: Db, askings: Asking[]): Promise<Pull[]> {
  const pullers: (Asking & Puller)[] = [];
  for (const { user, request } of askings) pullers.push({ user, request, siteIds: await siteIdsFor(db, user) });
  const snapshot = await Snapshot.take(db, pullers);
  const answers: Pull[] = [];
  for (const puller of pullers) answers.push(await pull(snapshot, puller));
  return answers;
}
