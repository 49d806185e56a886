import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ImportSummary } from '@fieldops/domain/api/files';
import { Findings } from '@fieldops/domain/imports/findings';
import type { ImportKind } from '@fieldops/domain/imports/kinds';
import { refusal } from '@fieldops/domain/refusals';
import { holdForEdit } from '../catalog/edit-lock';
import { CATALOG } from '../db/scopes';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import type { Tx } from '../db/transaction';
import type { Plan, Planner, Tally } from './plan';
import { planAddresses } from './plan-addresses';
import { planItems, planLocations } from './plan-catalog';
import { planStock } from './plan-stock';
import { readFile } from './read-file';
import { SLICE_ROWS } from './slices';
import { finishSteps, inShortSteps, storeSteps, writeStep } from './steps';
import { revisionOf } from './stored';

const SAMPLE_ROWS = 3;
const TRIES_WITHOUT_LOCK = 2;

const PLANNERS: { [Kind in ImportKind]: Planner<Kind> } = {
  items: planItems,
  locations: planLocations,
  stock: planStock,
  addresses: planAddresses,
};

/** Gives what commits the plan: a small one is written there and then, and a large one stored as steps. */
async function acceptanceOf({ preparation, work, skipped }: Plan): Promise<(tx: Tx) => Promise<number>> {
  const steps = [...(preparation ? inShortSteps(preparation) : []), ...inShortSteps(work)];
  if (work.rows.length <= SLICE_ROWS) {
    return async (tx) => {
      let leftAlone = 0;
      for (const step of steps) leftAlone += await writeStep(tx, step, skipped);
      return leftAlone;
    };
  }
  const texts: string[] = [];
  for (const step of steps) {
    texts.push(JSON.stringify(step));
    await nextTurn();
  }
  return (tx) => storeSteps(tx, texts).then(() => 0);
}

/** Plans with no lock held, and again if the catalog changed meanwhile; in the end, under the lock. */
async function accept(store: Store, makePlan: (db: Db) => Promise<Plan>): Promise<{ plan: Plan; leftAlone: number }> {
  for (let tries = 0; tries < TRIES_WITHOUT_LOCK; tries++) {
    await finishSteps(store);
    const plannedAt = await revisionOf(store.db, CATALOG);
    const plan = await makePlan(store.db);
    if (plan.work.rows.length === 0) return { plan, leftAlone: 0 };
    const commit = await acceptanceOf(plan);
    const leftAlone = await store.write(async (tx) =>
      (await holdForEdit(tx)) === plannedAt + 1 ? commit(tx) : undefined,
    );
    if (leftAlone !== undefined) return { plan, leftAlone };
  }
  return store.write(async (tx) => {
    await holdForEdit(tx);
    const plan = await makePlan(tx.db);
    return { plan, leftAlone: await (await acceptanceOf(plan))(tx) };
  });
}

async function carryOut(store: Store, makePlan: (db: Db) => Promise<Plan>): Promise<Tally> {
  const { plan, leftAlone } = await accept(store, makePlan);
  // The cause is logged when the server next tries.
  const leftAloneLater = await finishSteps(store, plan.skipped).catch(() => {
    throw refusal('import_unfinished');
  });
  return { ...plan, created: plan.created - leftAlone - leftAloneLater };
}

export interface ImportRequest<Kind extends ImportKind> {
  kind: Kind;
  bytes: Buffer;
  siteId: string;
  actorId: string;
  preview: boolean;
}

export async function importFile<Kind extends ImportKind>(
  store: Store,
  { kind, bytes, siteId, actorId, preview }: ImportRequest<Kind>,
): Promise<ImportSummary> {
  const errors = new Findings();
  const { sheetName, header, rows } = await readFile(kind, bytes, errors);
  const makePlan = async (db: Db): Promise<Plan> => {
    const plan = await PLANNERS[kind](rows, { db, siteId, actorId, errors });
    errors.throwIfAny();
    return plan;
  };
  const {
    created,
    updated,
    skipped = new Findings(),
  } = await (preview ? makePlan(store.db) : carryOut(store, makePlan));
  const columns = [...header.positions.keys()];
  return {
    kind,
    preview,
    rows: rows.length,
    created,
    updated,
    unchanged: rows.length - created - updated - skipped.count,
    skipped: skipped.count,
    skippedRows: skipped.first,
    sheet: sheetName ?? null,
    columns,
    ignoredColumns: header.ignored,
    sample: rows
      .slice(0, SAMPLE_ROWS)
      .map((row) => columns.map((column) => String(row[column as keyof typeof row] ?? ''))),
  };
}
