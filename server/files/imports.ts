import type { ImportSummary } from '@fieldops/domain/api/files';
import { Findings } from '@fieldops/domain/imports/findings';
import type { ImportKind } from '@fieldops/domain/imports/kinds';
import { CATALOG } from '../db/scopes';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import type { Plan, Planner, Tally } from './plan';
import { planAddresses } from './plan-addresses';
import { planItems, planLocations } from './plan-catalog';
import { planStock } from './plan-stock';
import { readFile } from './read-file';
import { revisionOf } from './stored';

const SAMPLE_ROWS = 3;
const TRIES_WITHOUT_LOCK = 2;

const PLANNERS: { [Kind in ImportKind]: Planner<Kind> } = {
  items: planItems,
  locations: planLocations,
  stock: planStock,
  addresses: planAddresses,
};

/** Plans with no lock held, so that workers wait only for the write, and plans again if the catalog changed meanwhile. */
async function carryOut(store: Store, makePlan: (db: Db) => Promise<Plan>): Promise<Tally> {
  for (let tries = 0; tries < TRIES_WITHOUT_LOCK; tries++) {
    const plannedAt = await revisionOf(store.db, CATALOG);
    const plan = await makePlan(store.db);
    if (plan.created + plan.updated === 0) return plan;
    const tally = await store.write(async (tx) =>
      (await tx.holdCatalog()) === plannedAt + 1 ? ((await plan.write(tx)) ?? plan) : undefined,
    );
    if (tally) return tally;
  }
  return store.write(async (tx) => {
    await tx.holdCatalog();
    const plan = await makePlan(tx.db);
    return (await plan.write(tx)) ?? plan;
  });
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
