import { stockApi } from '@fieldops/domain/api/stock';
import { expect, test } from 'vitest';
import { saveItems } from '../catalog/items';
import { iso } from '../db/time';
import { describeApi } from '../testing/server';
import { times, Warehouse } from '../testing/warehouse';
import { adjustment, postEntries } from './ledger';

describeApi('the stock list', (server) => {
  test('a search finds each word in the bin or in the item, be it rare or common', async () => {
    const w = await Warehouse.open(server);
    const bins = [await w.bin('X-17'), await w.bin('X-18'), await w.bin('RED-1')];
    const items = times(2100, (index) => {
      const sku = `SKU${String(index).padStart(4, '0')}`;
      return { id: sku, sku, barcode: sku, unit: 'each', name: ['Bolt red', 'Bolt x-17', 'Bolt 5%'][index] ?? 'Bolt' };
    });
    const origin = { kind: 'opening', actorId: w.admin.id, at: iso() };
    await server.store.write(async (tx) => {
      await saveItems(tx, items);
      const stocked = bins.flatMap((bin, index) => [items[index], items[2099]].map(({ id }) => [bin.id, id]));
      await postEntries(
        tx,
        w.site.id,
        stocked.map(([binId, itemId]) => ({ ...adjustment(binId, itemId, 1), ...origin })),
      );
    });
    const found = async (search, more = {}) => {
      const { levels } = await w.supervisor.call(stockApi.levels, { query: { siteId: w.site.id, search, ...more } });
      return levels.map(({ locationCode, sku }) => `${locationCode} ${sku}`);
    };

    expect(await found('bolt')).toHaveLength(6);
    expect(await found('sku2099')).toEqual(['X-17 SKU2099', 'X-18 SKU2099', 'RED-1 SKU2099']);
    expect(await found('red')).toEqual(['X-17 SKU0000', 'RED-1 SKU0002', 'RED-1 SKU2099']);
    expect(await found('x-17 bolt')).toEqual(['X-17 SKU0000', 'X-17 SKU2099', 'X-18 SKU0001']);
    expect(await found('x-17 red')).toEqual(['X-17 SKU0000']);
    expect(await found('%')).toEqual(['RED-1 SKU0002']);
    expect(await found('bolt tape')).toEqual([]);
    expect(await found('x-1', { itemId: 'SKU2099' })).toEqual(['X-17 SKU2099', 'X-18 SKU2099']);
  });
});
