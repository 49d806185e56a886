import { randomUUID } from 'node:crypto';
import type { Delta, Pull, SiteDelta } from '@fieldops/domain/api/sync';
import { readBarcode } from '@fieldops/domain/barcode/reader';
import { beforeEach, expect, test } from 'vitest';
import { memoryShelf } from '../testing/shelves';
import type { Call } from './api';
import { Mirror, type Progress } from './mirror';

const item = (n: number) => ({ id: `i${n}`, sku: `SKU-${n}`, name: `Item ${n}`, barcode: `CODE-${n}`, unit: 'each' });
const items = (from: number, count: number) => Array.from({ length: count }, (_, index) => item(from + index));
const bin = (code: string, pathOrder: number) => ({
  ...{ id: code, siteId: 's', code, barcode: `BIN-${code}` },
  ...{ pathOrder, capacity: null, blocked: false },
});
const CLAIM = { lineId: 'l', taskId: 't', taskType: 'pick', taskNumber: 1, locationId: 'A', itemId: 'i1' } as const;
const delta = (catalog: Partial<Delta>, site?: Partial<SiteDelta>): Delta => ({
  ...{ items: [], removedItemIds: [], ...catalog },
  sites: site ? [{ siteId: 's', locations: [], removedLocationIds: [], levels: [], claims: [], ...site }] : [],
});
const WHOLE = delta(
  { items: items(1, 2) },
  { locations: [bin('A', 2), bin('B', 1)], levels: [['A', 'i1', 10]], claims: [{ ...CLAIM, qty: 3 }] },
);

let disk: Map<string, string>;
let shelf: ReturnType<typeof memoryShelf>;
let revision = 0;

async function open() {
  const mirror = new Mirror('mirror/u', shelf, shelf, randomUUID);
  await mirror.load();
  return mirror;
}

async function pull(mirror: Mirror, ...pages: Partial<Pull>[]) {
  const told: Progress[] = [];
  const cursors = { epoch: 'e', items: ++revision, sites: { s: revision } };
  const call = async () => ({ reset: false, cursors, delta: delta({}), remaining: 0, outcomes: [], ...pages.shift() });
  await mirror.pull(
    call as Call,
    [],
    () => {},
    (progress) => told.push(progress),
  );
  return told;
}

const floorOf = ({ copy }: Mirror) => copy.overlay('s', ({ qty }) => qty)!;
const whereIs = (mirror: Mirror) =>
  floorOf(mirror)
    .whereabouts('i1')
    .map(({ location, qty }) => `${qty} in ${location.code}`);
const kindsOf = (mirror: Mirror, ...codes: string[]) =>
  codes.map((code) => readBarcode(code, floorOf(mirror).index).kind);

beforeEach(() => {
  disk = new Map();
  shelf = memoryShelf(disk);
});

test('a copy stored by the first release opens, and is packed without being fetched again', async () => {
  const cursors = { epoch: 'e', items: 7, sites: { s: 9 } };
  disk.set('mirror/u', JSON.stringify({ cursors, pages: ['copy-1.json', 'copy-2.json'], outcomes: [] }));
  disk.set('copy-1.json', JSON.stringify([WHOLE, delta({ items: items(3, 3000) })]));
  disk.set(
    'copy-2.json',
    JSON.stringify([
      delta(
        {},
        {
          levels: [
            ['A', 'i1', 6],
            ['B', 'i1', 4],
          ],
        },
      ),
    ]),
  );
  const released = await open();
  expect([released.head.cursors, whereIs(released)]).toEqual([cursors, ['4 in B', '6 in A']]);

  await pull(released, { cursors });
  expect([...disk.keys()].filter((name) => name.endsWith('.json'))).toEqual([]);
  const packed = await open();
  expect([packed.head.cursors, whereIs(packed)]).toEqual([cursors, ['4 in B', '6 in A']]);
  expect(kindsOf(packed, 'CODE-3002', 'sku-1', 'BIN-A', 'b')).toEqual(['item', 'item', 'location', 'location']);
  expect(floorOf(packed).claimsOn('A', 'i1')).toEqual([{ ...CLAIM, qty: 3 }]);
});

test('a pull of many pages tells how far it has got, and a small one tells nothing', async () => {
  const mirror = await open();
  expect(
    await pull(
      mirror,
      { reset: true, delta: delta({ items: items(1, 3) }), remaining: 2 },
      { delta: delta({ items: items(4, 1) }), remaining: 1 },
      { delta: delta({}, { locations: [bin('A', 1)] }), remaining: 1 },
      { delta: delta({}, { levels: [['A', 'i1', 1]] }) },
    ),
  ).toEqual([
    { of: 'catalog', done: 3, total: 5 },
    { of: 'catalog', done: 4, total: 5 },
    { of: 'stock', done: 1, total: 2 },
    { of: 'stock', done: 2, total: 2 },
  ]);
  expect(await pull(mirror, { delta: WHOLE })).toEqual([]);
});

test('many small pulls keep the files few, and never write the catalog again', async () => {
  const mirror = await open();
  await pull(mirror, { reset: true, delta: WHOLE });
  const { tables } = mirror.head;
  for (let qty = 1; qty <= 120; qty++) {
    const levels = items(1, 20).map(({ id }): [string, string, number] => ['B', id, qty]);
    await pull(mirror, { delta: delta({}, { levels }) });
    expect(disk.size).toBeLessThan(65);
    if (qty % 20 === 0) expect(whereIs(await open())).toEqual([`${qty} in B`, '10 in A']);
  }
  expect(mirror.head.tables?.items).toEqual(tables?.items);
  expect(mirror.head.tables?.['s/levels']).not.toEqual(tables?.['s/levels']);
});

test.each([0, 3000])('what is relabelled, removed or emptied is gone, with %i more rows in the pull', async (more) => {
  const mirror = await open();
  await pull(mirror, { reset: true, delta: WHOLE, work: { tag: '', sites: [] } as never });
  const catalog = { items: [...items(3, more), { ...item(1), barcode: 'NEW' }], removedItemIds: ['i2'] };
  const site = { removedLocationIds: ['B'], claims: [{ ...CLAIM, qty: 0 }] };
  await pull(mirror, { delta: delta(catalog, { ...site, levels: [['A', 'i1', 0]] }) });
  for (const each of [mirror, await open()]) {
    expect(kindsOf(each, 'NEW', 'CODE-1', 'SKU-2', 'BIN-B')).toEqual(['item', 'unknown', 'unknown', 'unknown']);
    expect([whereIs(each), floorOf(each).claimsOn('A', 'i1')]).toEqual([[], []]);
    expect(floorOf(each).locations()).toEqual([bin('A', 2)]);
  }
});

test('a full disk in mid-packing leaves the copy and its files as they were', async () => {
  const mirror = await open();
  await pull(mirror, { reset: true, delta: WHOLE });
  const [before, { write }] = [new Map(disk), shelf];
  shelf.write = (key, text) => (disk.size > before.size ? Promise.reject(new Error('Full')) : write(key, text));
  const large = delta({ items: items(3, 3000) }, { levels: [['A', 'i1', 1]] });
  await expect(pull(mirror, { delta: large })).rejects.toThrow('Full');
  expect([disk, whereIs(mirror)]).toEqual([before, ['10 in A']]);
});

test('a table that is cut off makes the phone ask for the whole copy again', async () => {
  const mirror = await open();
  await pull(mirror, { reset: true, delta: WHOLE });
  const { page } = mirror.head.tables!.items!;
  disk.set(page, disk.get(page)!.slice(0, -5));
  const damaged = await open();
  expect([damaged.head.cursors.epoch, floorOf(damaged)]).toEqual(['', undefined]);
});
