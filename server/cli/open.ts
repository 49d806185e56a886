import { existsSync } from 'node:fs';
import { openStore, sqliteFile, type Store, type StoreAddress } from '../db/store';
import { Failure } from './failure';

/** Kysely calls this corruption, though the database is sound. */
const UNKNOWN_MIGRATION = /previously executed migration \S+ is missing/;

export function openOrExplain(address: StoreAddress): Promise<Store> {
  return Promise.resolve(address)
    .then(openStore)
    .catch((error: NodeJS.ErrnoException) => {
      const where = address.databaseUrl ? 'the database at DATABASE_URL' : `the database in ${address.dataDir}`;
      const cause = UNKNOWN_MIGRATION.test(error.message)
        ? 'a newer version of Field Ops has changed it. Install that version, or restore a backup.'
        : error.message || error.code;
      throw new Failure(`Cannot open ${where}: ${cause}`);
    });
}

/** A new, empty database would pass any check and copy well, and so hide a mistyped folder. */
export function existingDatabase(dataDir: string): string {
  const file = sqliteFile(dataDir);
  if (!existsSync(file)) throw new Failure(`There is no database in ${dataDir}`);
  return file;
}
