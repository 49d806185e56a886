import { expect, test } from 'vitest';
import { describeApi } from '../testing/server';
import { push, Warehouse } from '../testing/warehouse';
import { findDiscrepancies } from './audit';

describeApi('the audit', (server) => {
  test('names a level that was changed behind the ledger', async () => {
    const w = await Warehouse.open(server);
    await push(w.worker, w.move(4));
    const setB = (qty: number) =>
      server.store.db.updateTable('stockLevels').set({ qty }).where('locationId', '=', w.b.id).execute();
    await setB(9);
    expect(await findDiscrepancies(server.store.db)).toEqual([
      { site: w.site.name, bin: 'B', sku: w.item.sku, level: 9, ledger: 4 },
    ]);
    await expect(setB(-1)).rejects.toThrow(/check constraint/i);
    await setB(4);
  });
});
