import { plural } from '@fieldops/domain/words';
import type { StoreAddress } from '../db/store';
import { findDiscrepancies } from '../stock/audit';
import { Failure } from './failure';
import { existingDatabase, openOrExplain } from './open';

export async function check(address: StoreAddress): Promise<void> {
  if (!address.databaseUrl) existingDatabase(address.dataDir);
  const store = await openOrExplain(address);
  const discrepancies = await findDiscrepancies(store.db).finally(() => store.close());
  for (const { site, bin, sku, level, ledger } of discrepancies) {
    console.log(`${site}, ${bin}, ${sku}: the level is ${level} but its ledger sums to ${ledger}`);
  }
  if (discrepancies.length > 0)
    throw new Failure(`The ledger disagrees with ${plural(discrepancies.length, 'stock level')}.`);
  console.log('Every stock level equals the sum of its ledger.');
}
