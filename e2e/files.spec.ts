import { catalogApi } from '@fieldops/domain/api/catalog';
import { MAX_IMPORT_BYTES } from '@fieldops/domain/imports/kinds';
import { expect } from '@playwright/test';
import { chooseFile, confirmImport, download } from './support/files';
import { test } from './support/fixtures';
import { openTab, press, shown } from './support/gestures';
import { BIN_A, BIN_B, TAPE } from './support/warehouse';

test('a refused file names its rows and changes nothing, and the mended one imports', async ({ admin, signIn }) => {
  const itemCount = async (): Promise<number> => (await admin.call(catalogApi.items)).items.length;
  const page = await signIn(admin);
  await openTab(page, 'Catalog');
  await press(page, 'Import');
  const template = await download(page, 'Get the template');
  expect(template).toEqual({ name: 'items-template.csv', text: '\ufeffsku,name,barcode,unit\r\n' });

  await chooseFile(page, 'huge.csv', Buffer.alloc(MAX_IMPORT_BYTES + 1));
  await expect(page.getByRole('alert')).toContainText('20 MB');
  await chooseFile(page, 'items.csv', `${template.text}FILM-1,Film,,\r\nBOX-1,Box,4.00638E+12,\r\nBAG-1,,,`);
  await expect(page.getByRole('alert')).toContainText('Fix 2 errors');
  for (const text of ['Row 3, barcode', 'has lost digits', 'Row 4, name'])
    await expect(shown(page, text)).toBeVisible();

  await chooseFile(page, 'items.csv', `${template.text}FILM-1,Film,,\r\nBOX-1,Box,4006381333931,`);
  await expect(shown(page, 'BOX-1 · Box · 4006381333931')).toBeVisible();
  expect(await itemCount()).toBe(0);
  await confirmImport(page, '2 rows');
  expect(await itemCount()).toBe(2);
});

test('an export imports again unchanged, and stock with history is reported', async ({ admin, warehouse, signIn }) => {
  await warehouse.moveTask(admin);
  const page = await signIn(admin);
  await openTab(page, 'Catalog');
  await press(page, 'Export');
  const { name, text } = await download(page, 'Items');
  expect(text).toContain(`${TAPE.sku},${TAPE.name},'${TAPE.barcode},each`);
  await press(page, 'Import');
  await chooseFile(page, name, text);
  await expect(shown(page, '1 unchanged')).toBeVisible();

  await press(page, 'Nothing to import');
  await press(page, 'Import');
  await page.getByRole('dialog').getByRole('radio', { name: 'Stock' }).click();
  await chooseFile(page, 'stock.csv', `location,sku,qty\n${BIN_A},${TAPE.sku},3\n${BIN_B},${TAPE.sku},5`);
  await expect(shown(page, 'already has history, so it stays at 10')).toBeVisible();
  await confirmImport(page, '1 row');
  expect(await warehouse.stock()).toEqual({ [BIN_A]: 10, [BIN_B]: 5 });
});

test('a supervisor exports stock and movements from the Stock tab', async ({ admin, warehouse, signIn }) => {
  await warehouse.moveTask(admin);
  const page = await signIn(await warehouse.hire('Supervisor 1', 'supervisor'));
  await openTab(page, 'Stock');
  await press(page, 'Export');
  expect((await download(page, 'Stock')).text).toBe(`\ufefflocation,sku,qty\r\n${BIN_A},${TAPE.sku},10\r\n`);
  await press(page, 'Export');
  expect((await download(page, 'Movements')).text).toContain(`putaway,${TAPE.sku},${TAPE.name},10,,${BIN_A},Admin 1`);
});
