import { syncApi } from '@fieldops/domain/api/sync';
import type { Outcome } from '@fieldops/domain/changes/change';
import type { User } from '@fieldops/domain/people';
import type { Store } from '../db/store';
import type { Route } from '../http/router';
import { applyChange } from './apply';
import { type Envelope, openEnvelope, siteOf } from './envelope';

function applyRun(store: Store, user: User, siteId: string | undefined, run: Envelope[]): Promise<Outcome[]> {
  return store.writeTogether(siteId ?? '', async (tx) => {
    const outcomes: Outcome[] = [];
    for (const envelope of run) outcomes.push(await applyChange(tx, user, siteId, envelope));
    return outcomes;
  });
}

/** Neighbouring changes at one site share a commit; the runs go one after another, so order holds. */
export async function applyChanges(
  store: Store,
  user: User,
  sentAt: string,
  changes: readonly unknown[],
): Promise<Outcome[]> {
  const now = Date.now();
  const runs: { siteId: string | undefined; envelopes: Envelope[] }[] = [];
  const siteIds = new Map<unknown, string | undefined>();
  for (const raw of changes) {
    const envelope = openEnvelope(raw, sentAt, now);
    // An undo may point to a move of this same request, which the database has not seen yet.
    const undone = envelope.fields.kind === 'undo' ? siteIds.get(envelope.fields.changeId) : undefined;
    const siteId = undone ?? (await siteOf(store.db, user, envelope));
    if (!siteIds.has(envelope.id)) siteIds.set(envelope.id, siteId);
    const last = runs.at(-1);
    if (last && last.siteId === siteId) last.envelopes.push(envelope);
    else runs.push({ siteId, envelopes: [envelope] });
  }
  const outcomes: Outcome[] = [];
  for (const { siteId, envelopes } of runs) outcomes.push(...(await applyRun(store, user, siteId, envelopes)));
  return outcomes;
}

export function changeRoutes(route: Route, store: Store): void {
  route(syncApi.push, async ({ user, body }) => ({
    results: await applyChanges(store, user, body.sentAt, body.changes),
  }));
}
