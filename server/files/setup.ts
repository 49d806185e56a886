import type { Setup } from '@fieldops/domain/api/files';
import type { Db } from '../db/tables';

/** Labels leave no record of their own, so a row among the revisions says that some were made. */
const LABELS_MADE = 'labels';

async function hasLabels(db: Db): Promise<boolean> {
  return (await db.selectFrom('revisions').select('scope').where('scope', '=', LABELS_MADE).execute()).length > 0;
}

export async function noteLabelsMade(db: Db): Promise<void> {
  if (await hasLabels(db)) return;
  await db
    .insertInto('revisions')
    .values({ scope: LABELS_MADE, revision: 1 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function readSetup(db: Db): Promise<Setup> {
  const any = async (table: 'sites' | 'items' | 'locations'): Promise<boolean> =>
    (await db.selectFrom(table).select('id').where('archived', '=', 0).limit(1).execute()).length > 0;
  const ever = async (table: 'movements' | 'tasks'): Promise<boolean> =>
    (await db.selectFrom(table).select('id').limit(1).execute()).length > 0;
  const approved = await db
    .selectFrom('users')
    .select('id')
    .where('role', '!=', 'admin')
    .where('active', '=', 1)
    .where('siteIds', '!=', JSON.stringify([]))
    .limit(1)
    .execute();
  return {
    site: await any('sites'),
    items: await any('items'),
    locations: await any('locations'),
    stock: await ever('movements'),
    labels: await hasLabels(db),
    workers: approved.length > 0,
    task: await ever('tasks'),
  };
}
