import { hash } from 'node:crypto';
import type { Pull, PullRequest } from '@fieldops/domain/api/sync';
import { canReadCatalog, type User } from '@fieldops/domain/people';
import type { TaskSummary } from '@fieldops/domain/tasks/task';
import { LRUCache } from 'lru-cache';
import { outcomesOf } from '../changes/outcomes';
import { prepared } from '../db/prepared';
import { CATALOG, EPOCH, partScope, SITE_LIST, type SitePart } from '../db/scopes';
import type { Db } from '../db/tables';
import { siteIdsFor } from '../people/users';
import { poolFor } from '../tasks/queries';
import { itemsSince, siteSince } from './deltas';
import { workFor } from './work';

const selectRevisions = prepared((db, scopes: Record<'site' | 'bins' | 'claims' | 'pool' | 'worker', string>) =>
  db
    .selectFrom('revisions')
    .selectAll()
    .where('scope', 'in', [
      EPOCH,
      CATALOG,
      SITE_LIST,
      scopes.site,
      scopes.bins,
      scopes.claims,
      scopes.pool,
      scopes.worker,
    ]),
);

async function revisionsFor(db: Db, user: User, siteIds: string[]): Promise<(scope: string) => number> {
  const revisions = new Map<string, number>();
  for (const site of siteIds.length > 0 ? siteIds : ['']) {
    const part = (name: SitePart): string => partScope(site, name);
    const scopes = {
      site,
      bins: part('bins'),
      claims: part('claims'),
      pool: part('pool'),
      worker: part(`worker:${user.id}`),
    };
    for (const { scope, revision } of await selectRevisions(db, scopes)) revisions.set(scope, revision);
  }
  return (scope) => revisions.get(scope) ?? 0;
}

const tagOf = (...facts: unknown[]): string => hash('sha1', JSON.stringify(facts), 'base64url');

/** A whole shift has the same pool, and asks for it in the same moment. */
const pools = new LRUCache<string, TaskSummary[]>({ max: 50 });

/** Everything is read as of one moment, so a change's effect and its outcome come together or not at all. */
export async function pull(db: Db, user: User, request: PullRequest): Promise<Pull> {
  const siteIds = await siteIdsFor(db, user);
  const revision = await revisionsFor(db, user, siteIds);
  const epoch = String(revision(EPOCH));
  const asked = Object.entries(request.cursors.sites).filter(([siteId]) => siteIds.includes(siteId));
  const ahead =
    request.cursors.items > revision(CATALOG) || asked.some(([siteId, cursor]) => cursor > revision(siteId));
  const reset = request.cursors.epoch !== epoch || ahead;

  const itemsAfter = reset ? 0 : request.cursors.items;
  const items = await itemsSince(db, itemsAfter, canReadCatalog(user) ? revision(CATALOG) : itemsAfter);
  const answer: Pull = {
    reset,
    cursors: { epoch, items: items.cursor, sites: {} },
    delta: { ...items.content, sites: [] },
    remaining: items.remaining,
    outcomes: [],
  };
  for (const [siteId, cursor] of asked) {
    const changedAt = {
      site: revision(siteId),
      bins: revision(partScope(siteId, 'bins')),
      claims: revision(partScope(siteId, 'claims')),
    };
    const site = await siteSince(db, siteId, reset ? 0 : cursor, changedAt);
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
