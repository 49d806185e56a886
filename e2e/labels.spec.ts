import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { catalogApi } from '@fieldops/domain/api/catalog';
import { labelsApi, PAPERS } from '@fieldops/domain/api/labels';
import { stockApi } from '@fieldops/domain/api/stock';
import { syncApi } from '@fieldops/domain/api/sync';
import { expect, type Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { Account } from './support/account';
import { test } from './support/fixtures';
import { openTab, press, shown } from './support/gestures';
import { BIN_A, BIN_B, TAPE } from './support/warehouse';

// Left alone, the decoder would fetch itself from a CDN.
const wasm = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

// About 200 dots an inch, as on the coarsest label printers.
test.use({ deviceScaleFactor: 2 });

async function onlySiteId(admin: Account): Promise<string> {
  return (await admin.call(catalogApi.sites)).sites[0]?.id ?? '';
}

async function print(page: Page): Promise<Page> {
  const [sheet] = await Promise.all([page.waitForEvent('popup'), press(page, 'Print')]);
  await sheet.locator('article').first().waitFor();
  return sheet;
}

async function decode(sheet: Page): Promise<string[]> {
  const codes: string[] = [];
  for (const label of await sheet.locator('article').all()) {
    const found = await readBarcodes(new Uint8Array(await label.screenshot()));
    codes.push(...found.map(({ format, text }) => `${format} ${text}`));
  }
  return codes;
}

test('a range of bin labels decodes again, on every paper', async ({ admin, warehouse: _, signIn }) => {
  const siteId = await onlySiteId(admin);
  const [widest, long] = ['ABCDEFGHIJKLMNOPQRSTUVWX', 'MEZZANINE-NORTH-AISLE-12-SHELF-4'];
  const barcodes = { 'C-1': 'C-1', 'C-2': widest, 'C-9': long, 'C-10': 'KÜHL^倉', 'C-100': 'C-100' };
  for (const [code, barcode] of Object.entries(barcodes)) {
    await admin.call(catalogApi.createLocation, { body: { siteId, code, barcode } });
  }
  const page = await signIn(admin);
  await openTab(page, 'Catalog');
  await page.getByRole('radio', { name: 'Locations' }).click();
  for (const { name } of Object.values(PAPERS)) {
    await press(page, 'Print bin labels');
    await page.getByLabel('From bin').fill('c');
    await page.getByLabel('To bin').fill('c-10');
    await page.getByRole('radio', { name }).click();
    const sheet = await print(page);
    expect(await decode(sheet)).toEqual([
      'Code128 C-1',
      `Code128 ${widest}`,
      `DataMatrix ${long}`,
      'DataMatrix KÜHL^倉',
    ]);
    await sheet.close();
  }
});

test('item labels show markup as text, and an empty search is refused', async ({ admin, warehouse: _, signIn }) => {
  const name = '<b>Bolts</b> & "nuts"';
  await admin.call(catalogApi.createItem, { body: { sku: 'BOLT-8', name } });
  const page = await signIn(admin);
  await openTab(page, 'Catalog');
  await page.getByRole('radio', { name: 'Items' }).click();
  await press(page, 'Print item labels');
  await page.getByLabel('Items that match').fill('anvil');
  await press(page, 'Print');
  await expect(shown(page, 'No item matches. Check the search.')).toBeVisible();
  await page.getByLabel('Items that match').fill('');
  const sheet = await print(page);
  await expect(sheet.getByText(name)).toBeVisible();
  expect(await decode(sheet)).toEqual(['Code128 BOLT-8', `Code128 ${TAPE.barcode}`]);
});

test("labels are refused for a site that is not the caller's", async ({ admin, warehouse }) => {
  const worker = await warehouse.hire('Worker 1');
  const body = { name: 'South', kind: 'warehouse', lat: 1, lng: 1, addressText: '' };
  const { id: siteId } = await admin.call(catalogApi.createSite, { body });
  await expect(worker.call(labelsApi.sheet, { query: { siteId } })).rejects.toThrow('"status":403');
});

test('a supervisor sees a move arrive, and undoes it once', async ({ admin, warehouse, signIn }) => {
  const worker = await warehouse.hire('Worker 1');
  await warehouse.moveTask(worker);
  const page = await signIn(await warehouse.hire('Supervisor 1', 'supervisor'));
  await openTab(page, 'Stock');
  await page.getByRole('radio', { name: 'Movements' }).click();

  const query = { siteId: await onlySiteId(admin) };
  const [from, to] = (await admin.call(catalogApi.locations, { query })).locations;
  const items = [{ itemId: (await admin.call(stockApi.levels, { query })).levels[0]?.itemId, qty: 3 }];
  const at = new Date().toISOString();
  const move = {
    kind: 'move',
    id: randomUUID(),
    at,
    fromLocationId: from?.id,
    toLocationId: to?.id,
    items,
    typed: true,
  };
  await worker.call(syncApi.push, { body: { sentAt: at, changes: [move] } });
  await expect(shown(page, 'Typed code')).toBeVisible();

  // The putaway of ten cannot be taken back while three of them are elsewhere.
  const undo = page.getByRole('button', { name: 'Undo', exact: true });
  await undo.last().click();
  await press(page, 'Undo the move');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('7');
  await press(page, 'Keep it');

  await page.getByRole('checkbox', { name: 'Person' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Worker 1' }).click();
  await page.getByRole('checkbox', { name: 'Day' }).click();
  await press(page, 'Today');
  await expect(undo).toHaveCount(1);
  await undo.click();
  await expect(shown(page, `Carry from ${BIN_B} back to ${BIN_A}`)).toBeVisible();
  await press(page, 'Undo the move');
  await expect(shown(page, /^Undone$/)).toBeVisible();
  await expect(undo).toHaveCount(0);
  expect(await warehouse.stock()).toEqual({ [BIN_A]: 10, [BIN_B]: 0 });
});
