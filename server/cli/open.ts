import { openStore, type Store, type StoreAddress } from '../db/store';
import { Failure } from './failure';

export function openOrExplain(address: StoreAddress): Promise<Store> {
  return Promise.resolve(address)
    .then(openStore)
    .catch((error: NodeJS.ErrnoException) => {
      const where = address.databaseUrl ? 'the database at DATABASE_URL' : `the database in ${address.dataDir}`;
      throw new Failure(`Cannot open ${where}: ${error.message || error.code}`);
    });
}
