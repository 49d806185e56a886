import { refusal } from '@fieldops/domain/refusals';
import type { Db } from '../db/tables';
import type { Tx } from '../db/transaction';

export async function isImporting(db: Db): Promise<boolean> {
  return (await db.selectFrom('importSteps').select('id').limit(1).execute()).length > 0;
}

/** Holds the catalog for a change to its items or bins, which an accepted import relies on until it is written. */
export async function holdForEdit(tx: Tx): Promise<number> {
  const revision = await tx.holdCatalog();
  if (await isImporting(tx.db)) throw refusal('import_running');
  return revision;
}
