import { catalogApi } from '@fieldops/domain/api/catalog';
import { deliveryApi } from '@fieldops/domain/api/delivery';
import { filesApi } from '@fieldops/domain/api/files';
import { stockApi } from '@fieldops/domain/api/stock';
import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { buildApp } from '../app';
import { describeApi } from '../testing/server';
import { fates, push, stamp, times, type Warehouse } from '../testing/warehouse';
import { finishSteps } from './steps';
import { Office } from './testing/office';

const like = (pattern: RegExp) => expect.stringMatching(pattern);

describeApi('imports', (server) => {
  let office: Office;
  let w: Warehouse;
  beforeEach(async () => {
    office = await Office.open(server);
    w = office.w;
  });
  const revisions = () => server.store.db.selectFrom('revisions').selectAll().orderBy('scope').execute();
  const scan = (code: string) => w.worker.call(catalogApi.scan, { body: { siteId: w.site.id, code } });
  /** Runs between an import's planning and each of its first writes. */
  function beforeWrite(...steps: (() => Promise<unknown>)[]): void {
    const [step, ...rest] = steps;
    if (!step) return;
    const spy = vi.spyOn(server.store, 'write').mockImplementation(async (write) => {
      spy.mockRestore();
      await step();
      const written = server.store.write(write);
      beforeWrite(...rest);
      return written;
    });
  }

  test('a preview changes nothing, an import does what it said, and the same file again changes nothing', async () => {
    for (const [kind, file] of [
      ['items', 'sku,name\nP-1,Tape\nP-2,Film'],
      ['locations', 'code\nP-A\nP-B'],
      ['stock', 'location,sku,qty\nP-A,p-1,"1,200"\np-b,P-2,1 200'],
      ['addresses', 'address;lat;lng\n1 Pier Lane, Unit 2;52,37;4,89\n2 Pier Lane;-1;-2'],
    ] as const) {
      const before = await revisions();
      const preview = await office.load(kind, file, { preview: 'true' });
      expect(await revisions()).toEqual(before);
      expect(preview).toMatchObject({ preview: true, rows: 2, created: 2 });
      expect(await office.load(kind, file)).toEqual({ ...preview, preview: false });
      const after = await revisions();
      expect(await office.load(kind, file)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
      expect(await revisions()).toEqual(after);
    }
    expect(await office.rows('items', 'P-1')).toEqual([['P-1', 'Tape', 'P-1', 'each']]);
    expect(await office.rows('stock', 'P-')).toEqual([
      ['P-A', 'P-1', '1200'],
      ['P-B', 'P-2', '1200'],
    ]);
    expect((await w.admin.call(deliveryApi.addresses, { query: { search: 'pier unit' } })).addresses).toEqual([
      { address: '1 Pier Lane, Unit 2', lat: 52.37, lng: 4.89 },
    ]);
  });

  test('one bad row stops the whole file, and each fault is named by row, column and cause', async () => {
    const file = `Items\nsku,name,barcode\nN-1,Good,\n\nN-2,Bad,4.00638E+12\n,No SKU,\nN-3,,\nN-4,${'x'.repeat(201)},`;
    expect(await office.errors('items', file)).toEqual([
      like(/^5 barcode: "4.00638E\+12" has lost digits.*scientific notation/),
      like(/^6 sku: .*blank/),
      like(/^7 name: .*needs a name/),
      '8 name: Use at most 200 characters.',
    ]);
    expect((await office.refused('items', file)).detail).toContain('4 errors. Row 5, barcode:');
    expect(await office.rows('items', 'N-')).toEqual([]);
    expect(await office.errors('addresses', 'address,lat,lng\nX,91,1')).toEqual([
      '2 lat: Use a number from -90 to 90.',
    ]);
  });

  /** The database fails on one bin until the returned function is called. */
  async function failOn(code: string): Promise<() => Promise<unknown>> {
    const { db, dialect } = server.store;
    const [add, drop] = {
      sqlite: [
        `create trigger fault before insert on locations when new.code = '${code}' begin select raise(abort, 'no'); end`,
        'drop trigger fault',
      ],
      postgres: [
        `alter table locations add constraint fault check (code <> '${code}')`,
        'alter table locations drop constraint fault',
      ],
    }[dialect];
    await sql.raw(add!).execute(db);
    return () => sql.raw(drop!).execute(db);
  }
  const bins = (prefix: string, count: number) => `code\n${times(count, (n) => `${prefix}${n}`).join('\n')}`;

  test('a small file whose write fails near its end leaves nothing', async () => {
    const mend = await failOn('W-1499');
    expect((await office.refused('locations', bins('W-', 1500))).status).toBe(500);
    await mend();
    expect(await office.rows('locations', 'W-')).toEqual([]);
  });

  test('a large file with a fault in its last row leaves nothing', async () => {
    expect(await office.errors('locations', `${bins('X-', 5000)}\n4.1E+12`)).toHaveLength(1);
    expect(await office.rows('locations', 'X-')).toEqual([]);
  });

  test('a large file that is cut short is finished by the next server, and until then only moves go on', async () => {
    const mend = await failOn('Y-4999');
    expect((await office.refused('locations', bins('Y-', 5000))).code).toBe('import_unfinished');
    const edits = [
      await w.admin.refused(catalogApi.createLocation, { body: { siteId: w.site.id, code: 'Y-4999' } }),
      await w.admin.refused(catalogApi.createItem, { body: { sku: 'Y-4999', name: 'Clash' } }),
      await w.admin.refused(catalogApi.deleteLocation, { id: w.c.id }),
      await w.admin.refused(catalogApi.deleteItem, { id: w.item.id }),
      await w.admin.refused(catalogApi.deleteSite, { id: w.site.id }),
    ];
    expect(edits.map(({ code }) => code)).toEqual(times(5, () => 'import_running'));
    expect(await fates(w.worker, w.move(4))).toEqual(['applied']);

    await mend();
    const restarted = await buildApp({ store: server.store, sendCode: async () => undefined });
    await restarted.ready();
    expect(await office.rows('locations', 'Y-')).toHaveLength(5000);
    await restarted.close();
    await w.bin('Y-5000');
  });

  test('a large stock file is posted once by two servers, around a move that lands between its steps', async () => {
    await office.load('locations', bins('V-', 4500));
    const { sku } = w.item;
    const file = `location,sku,qty\nB,${sku},7\n${times(4500, (n) => `V-${n},${sku},2`).join('\n')}`;
    let helping: Promise<unknown> | undefined;
    beforeWrite(
      async () => undefined,
      async () => {
        await push(w.worker, w.move(4));
        helping = finishSteps(server.store);
      },
    );
    await office.load('stock', file);
    await helping;
    expect(await w.levels().then(([a, b]) => [a, b])).toEqual([6, 4]);
    expect((await office.rows('stock', 'V-')).map(([, , qty]) => qty)).toEqual(times(4500, () => '2'));
  });

  test('thousands of bins may each take the barcode of the next', async () => {
    const file = (shift: number) => `code,barcode\n${times(4500, (n) => `T-${n},T${(n + shift) % 4500}`).join('\n')}`;
    await office.load('locations', file(0));
    expect(await office.load('locations', file(1))).toMatchObject({ updated: 4500 });
    expect(await office.load('locations', file(1))).toMatchObject({ unchanged: 4500 });
  });

  test('a file with many errors counts them all and lists the first', async () => {
    const { errors, errorCount } = await office.refused('stock', `location,sku,qty\n${'A,X,many\n'.repeat(1500)}`);
    expect([errors?.length, errorCount]).toEqual([1000, 1500]);
  });

  test('a second file updates by SKU or code, and leaves alone what it has no column for', async () => {
    await office.load('items', 'sku,name,barcode,unit\nU-1,Tape,U1,roll');
    const { id } = await scan('U1');
    expect(await office.load('items', 'sku,name,price\nu-1,Clear tape,3')).toMatchObject({
      updated: 1,
      ignoredColumns: ['price'],
    });
    await office.load('items', 'sku,barcode,unit\nU-1,U2,');
    expect(await office.rows('items', 'U-')).toEqual([['U-1', 'Clear tape', 'U2', 'roll']]);
    expect((await scan('U2')).id).toBe(id);

    await office.load('locations', 'code,barcode,pathOrder,capacity,blocked\nU-A,UA,70,50,yes');
    expect(await office.load('locations', 'code\nU-A')).toMatchObject({ unchanged: 1 });
    await office.load('locations', 'code,barcode,pathOrder,capacity,blocked\nU-A,,,,');
    expect(await office.rows('locations', 'U-')).toEqual([['U-A', 'UA', '70', '', 'no']]);
  });

  test('new bins join the end of the path in natural order, and 0012 is not 12', async () => {
    await office.load('locations', 'code\nR-10-1\nR-2-10\nr-2-9\n12\n0012\nQ');
    const { locations } = await w.admin.call(catalogApi.locations, w.query);
    expect(locations.map(({ code }) => code).join(' ')).toBe('A B C 0012 12 Q r-2-9 R-2-10 R-10-1');
  });

  test('a repeated row counts once, and rows that contradict each other are refused', async () => {
    expect(await office.load('items', 'sku,name\nD-1,Tape\nD-1,Tape')).toMatchObject({ created: 1, unchanged: 1 });
    expect(await office.errors('items', 'sku,name\nD-2,Tape\nd-2,Film')).toEqual([like(/^3 sku: .*also in row 2/)]);
    expect(await office.errors('stock', 'location,sku,qty\nB,D-1,2\nb,D-1,2')).toEqual([
      like(/^3 sku: .*also in row 2/),
    ]);
  });

  test('barcodes that scan the same are refused, within the file and against items and bins', async () => {
    const file = 'sku,name,barcode\nC-1,a,012345678905\nC-2,b,0012345678905\nC-3,c,12345678905\nC-4,d,a';
    expect(await office.errors('items', file)).toEqual([
      like(/^3 barcode: .*row 2/),
      like(/^4 barcode: .*row 2/),
      like(/^5 barcode: .*belongs to bin A/),
    ]);
    expect(await office.errors('locations', `code\n${w.item.sku}`)).toEqual([like(/^2 barcode: .*belongs to item/)]);
  });

  test('rows may swap their barcodes', async () => {
    await office.load('items', 'sku,name,barcode\nS-1,a,S1\nS-2,b,S2');
    await office.load('items', 'sku,name,barcode\nS-3,c,S1\nS-1,a,S2\nS-2,b,S3');
    expect((await office.rows('items', 'S-')).map(([, , barcode]) => barcode)).toEqual(['S2', 'S3', 'S1']);
    await office.load('locations', 'code,barcode\nA,B\nB,A');
    expect([(await scan('A')).id, (await scan('B')).id]).toEqual([w.b.id, w.a.id]);
  });

  test('the label 036000291452 finds the item whose cell lost its zero, and such a cell spoils no barcode', async () => {
    await office.load('items', 'sku,name,barcode\nZ-1,Tissues,36000291452');
    expect(await scan('036000291452')).toEqual(await scan('Z-1'));
    expect((await scan('Z-1')).kind).toBe('item');
    expect(await office.load('items', 'sku,barcode\nZ-1,036000291452')).toMatchObject({ updated: 1 });
    expect(await office.load('items', 'sku,barcode\nZ-1,36000291452')).toMatchObject({ unchanged: 1 });
  });

  test('opening stock goes through the ledger, and reports the rows that have history', async () => {
    await push(w.worker, w.move(10));
    const { sku } = w.item;
    const summary = await office.load('stock', `location,sku,qty\nA,${sku},7\nB,${sku},10\nC,${sku},5`);
    expect(summary).toMatchObject({
      created: 1,
      unchanged: 1,
      skipped: 1,
      skippedRows: [{ row: 2, cause: like(/stays at 0/) }],
    });
    expect(await w.levels()).toEqual([0, 10, 5]);
    const { movements } = await w.admin.call(stockApi.movements, { query: { locationId: w.c.id } });
    expect(movements).toMatchObject([{ kind: 'opening', qty: 5, actorId: w.admin.id }]);
  });

  test('a count that waits for approval is history too', async () => {
    const task = await w.assigned({ type: 'reconcile', lines: [{ fromLocationId: w.b.id }] });
    const entries = [{ locationId: w.b.id, itemId: w.item.id, countedQty: 5 }];
    await push(w.worker, stamp({ kind: 'counts', taskId: task.id, entries }));
    expect(await office.load('stock', `location,sku,qty\nB,${w.item.sku},5`)).toMatchObject({ created: 0, skipped: 1 });
  });

  test('opening stock needs a site, known bins and items, and sound quantities', async () => {
    const { sku } = w.item;
    const file = `location,sku,qty\nZZ,${sku},1\nB,NONE,1\nB,${sku},1.200\nB,${sku},\nC,${sku},100000`;
    expect(await office.errors('stock', file)).toEqual([
      like(/^2 location: .*no bin "ZZ"/),
      like(/^3 sku: No item/),
      like(/^4 qty: .*could be 1200 or 1.2\./),
      like(/^5 qty: .*blank/),
      like(/^6 qty: .*99,999/),
    ]);
    expect((await office.refused('stock', file, { siteId: 'gone' })).status).toBe(404);
    expect((await w.admin.refused(filesApi.import, { id: 'stock', body: Buffer.from(file) })).detail).toContain(
      'siteId',
    );
  });

  test('a move that lands while the file is checked is not overwritten', async () => {
    beforeWrite(async () => expect(await fates(w.worker, w.move(4))).toEqual(['applied']));
    const { sku } = w.item;
    expect(await office.load('stock', `location,sku,qty\nB,${sku},7\nC,${sku},5`)).toMatchObject({
      created: 1,
      skipped: 1,
    });
    expect(await w.levels()).toEqual([6, 4, 5]);
  });

  test('bins that are added while the file is checked are updated, not doubled', async () => {
    beforeWrite(
      () => w.bin('M-1'),
      () => w.bin('M-2'),
    );
    const summary = await office.load('locations', 'code,capacity\nM-1,5\nM-2,5\nM-3,5');
    expect(summary).toMatchObject({ created: 1, updated: 2 });
  });
});
