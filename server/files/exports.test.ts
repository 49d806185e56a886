import { catalogApi } from '@fieldops/domain/api/catalog';
import { filesApi } from '@fieldops/domain/api/files';
import { labelsApi } from '@fieldops/domain/api/labels';
import { nameKey } from '@fieldops/domain/barcode/keys';
import { textField } from '@fieldops/domain/fields';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { scratchStore } from '../testing/databases';
import { describeApi } from '../testing/server';
import { fates, push, times, Warehouse } from '../testing/warehouse';
import { importFile } from './imports';
import { storedItems } from './stored';
import { Office } from './testing/office';

describeApi('exports', (server) => {
  test('a name that looks like a formula stays text, and so do long and leading-zero barcodes', async () => {
    const office = await Office.open(server);
    const { w } = office;
    await w.admin.call(catalogApi.updateItem, { id: w.item.id, body: { name: '=1+1', barcode: '036000291452' } });
    expect(await office.rows('items', w.item.sku)).toEqual([[w.item.sku, "'=1+1", "'036000291452", 'each']]);
    await push(w.worker, w.move(4));
    expect((await office.rows('movements')).map((row) => row.slice(2, 8))).toEqual([
      ['move', w.item.sku, "'=1+1", '4', 'A', 'B'],
      ['opening', w.item.sku, "'=1+1", '10', '', 'A'],
    ]);
  });

  test('items of any text import again unchanged, here and on an empty server', async () => {
    const office = await Office.open(server);
    const awkward = fc.constantFrom(...`'="+-@#,;|\t\n\r 0\\`, '#N/A', '1.5E+12', 'sku', 'sep=', 'é', '🙂');
    const text = fc
      .oneof(fc.string({ unit: awkward, maxLength: 4 }), fc.string({ unit: 'grapheme', maxLength: 4 }))
      .filter((each) => textField(1, 20).safeParse(each).data === each && !each.includes('\ufffd'));
    const items = fc.sample(fc.record({ sku: text, name: text, unit: text }), { seed: 5, numRuns: 200 });
    items.push({ sku: '007', name: '=1+1', unit: "'=x" });
    for (const body of new Map(items.map((item) => [nameKey(item.sku), item])).values()) {
      await office.w.admin.call(catalogApi.createItem, { body });
    }
    const [bytes, stored] = [await office.exported('items'), await storedItems(server.store.db)];
    expect(await office.load('items', bytes)).toMatchObject({ rows: stored.size, unchanged: stored.size });

    const { store, discard } = await scratchStore(server.store.dialect);
    await importFile(store, { kind: 'items', bytes, siteId: '', actorId: '', preview: false });
    const withoutIds = (all: typeof stored) => [...all.values()].map(({ id: _, ...item }) => item);
    expect(withoutIds(await storedItems(store.db))).toEqual(withoutIds(stored));
    await discard();
  });

  test('locations and stock of several pages import again unchanged, and rebuild another site', async () => {
    const [office, other] = [await Office.open(server), await Office.open(server)];
    const codes = [...times(4500, (n) => `L-${n}`), '0012', '=A', '1-2'];
    const { sku } = office.w.item;
    await office.load(
      'locations',
      `code,pathOrder,capacity,blocked\n${codes.map((code, n) => `${code},${n % 3},${n},${n % 2}`).join('\n')}`,
    );
    await office.load('stock', `location,sku,qty\n${codes.map((code, n) => `${code},${sku},${1 + n}`).join('\n')}`);
    for (const [kind, rows] of [
      ['locations', codes.length + 3],
      ['stock', codes.length + 1],
    ] as const) {
      const file = await office.exported(kind);
      expect(await office.load(kind, file)).toMatchObject({ rows, unchanged: rows });
      await other.load(kind, file);
      const copied = (await other.rows(kind)).filter((row) => row[1] !== other.w.item.sku);
      expect(copied).toEqual(await office.rows(kind));
    }
    expect(new Set((await office.rows('movements')).map(([id]) => id)).size).toBe(codes.length + 1);
  });

  test('stock is of the moment at which the export began', async () => {
    const office = await Office.open(server);
    const { w } = office;
    const spy = vi.spyOn(server.store, 'read').mockImplementation(async (read) => {
      spy.mockRestore();
      expect(await fates(w.worker, w.move(10))).toEqual(['applied']);
      return server.store.read(read);
    });
    expect(await office.rows('stock')).toEqual([['A', w.item.sku, '10']]);
    expect(await office.rows('stock')).toEqual([['B', w.item.sku, '10']]);
  });

  test('only items can be exported without a site, and not by a supervisor of none', async () => {
    const w = await Warehouse.open(server);
    const { headers } = await w.supervisor.send(filesApi.export, { id: 'items' });
    expect(headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': 'attachment; filename="items.csv"',
    });
    expect((await w.supervisor.refused(filesApi.export, { id: 'stock' })).status).toBe(400);
    const siteless = await w.person({ role: 'supervisor', siteIds: [] });
    expect((await siteless.refused(filesApi.export, { id: 'items' })).status).toBe(403);
  });
});

describeApi('setup', (server) => {
  test('is read from the records', async () => {
    const w = await Warehouse.open(server);
    const done = { site: true, items: true, locations: true, stock: true, workers: true };
    expect(await w.admin.call(filesApi.setup)).toEqual({ ...done, labels: false, task: false });
    await w.task();
    await w.worker.send(labelsApi.sheet, w.query);
    expect(await w.admin.call(filesApi.setup)).toEqual({ ...done, labels: true, task: true });
  });
});
