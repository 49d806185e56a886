import { setTimeout as sleep } from 'node:timers/promises';
import type { Address, Item, Location } from '@fieldops/domain/catalog';
import type { Findings } from '@fieldops/domain/imports/findings';
import type { FastifyInstance } from 'fastify';
import { isImporting } from '../catalog/edit-lock';
import { saveItems } from '../catalog/items';
import { saveLocations } from '../catalog/locations';
import { inChunks } from '../db/prepared';
import type { Store } from '../db/store';
import type { Tx } from '../db/transaction';
import { saveAddresses } from '../delivery/addresses';
import { type Opening, postOpenings } from './opening-stock';
import { SLICE_ROWS } from './slices';

// One transaction of a large file would hold up workers' moves for seconds. So the commit that accepts it
// only stores its steps, and each step is then written and removed in a short transaction of its own.
// Nothing can refuse a stored step, since the catalog takes no edits until the last is gone.

/** Stored as JSON, so a newer server must still read this form. */
export type Step =
  | { kind: 'items'; rows: Item[] }
  | { kind: 'locations'; siteId: string; rows: Location[] }
  | { kind: 'addresses'; rows: Address[] }
  | { kind: 'stock'; siteId: string; actorId: string; rows: Opening[] };

/** A move takes several turns of the event loop; in this time it needs no more than one step's wait. */
const PAUSE_BETWEEN_STEPS_MS = 5;
const RESUME_INTERVAL_MS = 10_000;

/** The same work, in steps that are each quick to write. */
export function inShortSteps(work: Step): Step[] {
  return inChunks<unknown>(work.rows, SLICE_ROWS).map((rows) => ({ ...work, rows }) as Step);
}

/** Gives the number of stock rows that gained history since they were planned, and were left alone. */
export async function writeStep(tx: Tx, step: Step, skipped?: Findings): Promise<number> {
  if (step.kind === 'stock') return step.rows.length - (await postOpenings(tx, step, skipped));
  if (step.kind === 'items') await saveItems(tx, step.rows);
  else if (step.kind === 'locations') await saveLocations(tx, step.siteId, step.rows);
  else await saveAddresses(tx.db, step.rows);
  return 0;
}

export async function storeSteps(tx: Tx, steps: readonly string[]): Promise<void> {
  for (const step of steps) await tx.db.insertInto('importSteps').values({ step }).execute();
}

/** Writes every stored step, in order. Any number of servers may do so at once. Counts as `writeStep` does. */
export async function finishSteps(store: Store, skipped?: Findings): Promise<number> {
  let leftAlone = 0;
  while (await isImporting(store.db)) {
    leftAlone += await store.write(async (tx) => {
      await tx.holdCatalog();
      const next = await tx.db.selectFrom('importSteps').selectAll().orderBy('id').limit(1).executeTakeFirst();
      if (!next) return 0;
      await tx.db.deleteFrom('importSteps').where('id', '=', next.id).execute();
      return writeStep(tx, JSON.parse(next.step) as Step, skipped);
    });
    await sleep(PAUSE_BETWEEN_STEPS_MS);
  }
  return leftAlone;
}

/** Finishes an import that a crash or an outage cut short: before the first request, and then now and again. */
export function resumeImports(app: FastifyInstance, store: Store): void {
  const resume = (): Promise<unknown> =>
    oneAtATime(store, () => finishSteps(store)).catch((error: NodeJS.ErrnoException) =>
      app.log.error({ error: { name: error.name, code: error.code } }, 'an import could not be finished'),
    );
  const timer = setInterval(resume, RESUME_INTERVAL_MS).unref();
  app.addHook('onReady', resume);
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await oneAtATime(store, async () => undefined);
  });
}

const queues = new WeakMap<Store, Promise<unknown>>();

/** Imports take turns: a large file needs a few hundred megabytes while it is read. */
export function oneAtATime<Result>(store: Store, work: () => Promise<Result>): Promise<Result> {
  const result = (queues.get(store) ?? Promise.resolve()).then(work);
  queues.set(
    store,
    result.catch(() => undefined),
  );
  return result;
}
