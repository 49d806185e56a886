import { existsSync } from 'node:fs';
import { openStore, sqliteFile, type Store, type StoreAddress } from '../db/store';
import { Failure } from './failure';

export function openOrExplain(address: StoreAddress): Promise<Store> {
  return Promise.resolve(address)
    .then(openStore)
    .catch((error: NodeJS.ErrnoException) => {
      const where = address.databaseUrl ? 'the database at DATABASE_URL' : `the database in ${address.dataDir}`;
      throw new Failure(`Cannot open ${where}: ${error.message || error.code}`);
    });
}

/** A new, empty database would pass any check and copy well, and so hide a mistyped folder. */
export function existingDatabase(dataDir: string): string {
  const file = sqliteFile(dataDir);
  if (!existsSync(file)) throw new Failure(`There is no database in ${dataDir}`);
  return file;
}
