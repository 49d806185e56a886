import { catalogApi } from '@fieldops/domain/api/catalog';
import { peopleApi } from '@fieldops/domain/api/people';
import { stockApi } from '@fieldops/domain/api/stock';
import { expect, test } from 'vitest';
import { describeApi } from '../testing/server';
import { push, times, Warehouse } from '../testing/warehouse';

describeApi('the catalog', (server) => {
  test('a barcode is unique after normalising, and a scan finds it in any form', async () => {
    const w = await Warehouse.open(server);
    const { id } = await w.admin.call(catalogApi.createItem, {
      body: { sku: 'PEN', name: 'Pen', barcode: '4006381333931' },
    });
    const twin = { siteId: w.site.id, code: 'Z', barcode: '04006381333931' };
    expect((await w.admin.refused(catalogApi.createLocation, { body: twin })).code).toBe('duplicate');
    const scan = (code: string) => w.worker.call(catalogApi.scan, { body: { siteId: w.site.id, code } });
    expect(await scan(']C1010400638133393110LOT7\u001d3012')).toEqual({ kind: 'item', id, name: 'Pen', qty: 12 });
    expect(await scan(' a ')).toEqual({ kind: 'location', id: w.a.id, name: 'A' });
    for (const code of ['4006381333932', '', 'a\u0000b']) expect(await scan(code)).toEqual({ kind: 'unknown' });
  });

  test('deleting is blocked by stock or a live task; afterwards history reads and the code is free', async () => {
    const w = await Warehouse.open(server);
    await push(w.worker, w.move(1, w.a, w.c), w.move(1, w.c, w.a));
    await w.task();
    const refusals = [
      await w.admin.refused(catalogApi.deleteLocation, { id: w.a.id }),
      await w.admin.refused(catalogApi.deleteLocation, { id: w.b.id }),
      await w.admin.refused(catalogApi.deleteItem, { id: w.item.id }),
      await w.admin.refused(catalogApi.deleteSite, { id: w.site.id }),
    ];
    expect(refusals).toMatchObject(times(4, () => ({ status: 409, code: 'in_use' })));
    await w.admin.call(catalogApi.deleteLocation, { id: w.c.id });
    expect((await w.bin('C')).id).not.toBe(w.c.id);
    expect((await w.worker.call(stockApi.movements, w.query)).movements[0]).toMatchObject({ fromCode: 'C' });
  });

  test('lists search, carry stock figures and show edits', async () => {
    const w = await Warehouse.open(server);
    await w.admin.call(catalogApi.updateItem, { id: w.item.id, body: { name: '100% Crêpe' } });
    await w.admin.call(catalogApi.updateLocation, { id: w.a.id, body: { blocked: true } });
    await w.admin.call(catalogApi.updateSite, { id: w.site.id, body: { name: 'North' } });
    await w.worker.call(peopleApi.updateMe, { body: { displayName: 'Wanda' } });
    for (const search of ['%', 'CRÊPE', w.item.sku]) {
      expect((await w.worker.call(catalogApi.items, { query: { search } })).items).toMatchObject([
        { id: w.item.id, units: 10 },
      ]);
    }
    const search = (text: string) => ({ query: { siteId: w.site.id, search: text } });
    expect((await w.worker.call(catalogApi.locations, search('a'))).locations).toMatchObject([
      { code: 'A', blocked: true, units: 10 },
    ]);
    expect((await w.worker.call(stockApi.levels, search('100'))).levels).toMatchObject([
      { locationCode: 'A', qty: 10 },
    ]);
    expect((await w.worker.call(catalogApi.sites)).sites).toMatchObject([
      { name: 'North', units: 10, locationCount: 3 },
    ]);
    expect((await w.supervisor.call(peopleApi.list, search('wan'))).users).toMatchObject([
      { id: w.worker.id, heldTasks: 0 },
    ]);
  });

  test('the ledger pages newest first, and a new entry shifts no page', async () => {
    const w = await Warehouse.open(server, 100);
    const moves = times(60, () => w.move(1));
    await push(w.worker, ...moves);
    const query = { locationId: w.b.id };
    const first = await w.worker.call(stockApi.movements, { query });
    await push(w.worker, w.move(1));
    const second = await w.worker.call(stockApi.movements, { query: { ...query, cursor: first.nextCursor! } });
    expect([...first.movements, ...second.movements].map(({ changeId }) => changeId)).toEqual(
      moves.map(({ id }) => id).reverse(),
    );
    expect(second.nextCursor).toBeNull();
  });
});
