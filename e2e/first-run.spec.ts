import { catalogApi } from '@fieldops/domain/api/catalog';
import { stockApi } from '@fieldops/domain/api/stock';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { expect, type Page } from '@playwright/test';
import { workbook } from '../server/files/testing/workbook';
import { holdUp, showToCamera } from './support/camera';
import { chooseFile, confirmImport } from './support/files';
import { test } from './support/fixtures';
import { openTab, openTask, press, shown } from './support/gestures';
import { createAccount } from './support/account';

// The sheet holds the UPC as a number, so it has lost its leading zero.
const ITEMS = workbook({
  Sheet1: [
    ['Catalog'],
    [],
    ['SKU', 'Name', 'Barcode'],
    ['TAPE-48', 'Packing tape', 36000291452],
    ['FILM-1', 'Stretch film', null],
  ],
});
const LOCATIONS = Buffer.from('\ufeffCode\r\nA-10\r\nA-2\r\n', 'utf16le');
const STOCK = 'Location;SKU;Qty\nA-2;TAPE-48;1 200\n;;\nA-10;FILM-1;6\n';

async function pick(page: Page, row: string, code: string): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${row}`) })
    .last()
    .click();
  await page.getByRole('textbox', { name: 'Search', exact: true }).fill(code);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('from an empty server, through three files and printed labels, to a finished move', async ({
  server,
  admin,
  signIn,
}) => {
  test.slow();
  const page = await signIn(admin);
  const stepsDone = (count: number): Promise<void> => expect(shown(page, `${count} of 7 steps done`)).toBeVisible();
  await stepsDone(0);
  await press(page, 'Create a site');
  for (const [label, text] of Object.entries({ Name: 'North Warehouse', Latitude: '38.9', Longitude: '-77.03' })) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
  await press(page, 'Save');
  await stepsDone(1);

  for (const [step, name, content] of [
    ['Import items', 'items.xlsx', ITEMS],
    ['Import locations', 'bins.txt', LOCATIONS],
    ['Import opening stock', 'stock.csv', STOCK],
  ] as const) {
    await press(page, step);
    await chooseFile(page, name, content);
    await confirmImport(page, '2 rows');
  }
  await stepsDone(4);

  await press(page, 'Print labels');
  const [printed] = await Promise.all([page.waitForEvent('popup'), press(page, 'Print')]);
  const labelOf = async (code: string): Promise<string> =>
    `data:image/png;base64,${(await printed.locator('article', { hasText: code }).screenshot()).toString('base64')}`;
  const [source, destination] = [await labelOf('A-2'), await labelOf('A-10')];
  await printed.close();
  await stepsDone(5);

  const worker = await createAccount(server, '+12025550111', 'Worker 1');
  await press(page, 'Approve workers');
  await page.getByRole('button', { name: 'Worker 1' }).click();
  for (const choice of ['North Warehouse', 'Warehouse']) {
    await page.getByRole('checkbox', { name: choice, exact: true }).check();
  }
  await press(page, 'Save');
  await openTab(page, 'Dashboard');
  await stepsDone(6);

  await press(page, 'Create the first task');
  await pick(page, 'Item', 'TAPE-48');
  await pick(page, 'From bin', 'A-2');
  await pick(page, 'To bin', 'A-10');
  await page.getByRole('textbox', { name: 'Quantity', exact: true }).fill('4');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: '4 × Packing tape' })).toBeVisible();
  await expect(page.getByText('Set up your warehouse')).toHaveCount(0);

  const phone = await signIn(worker);
  await openTab(phone, 'Open Pool');
  await press(phone, 'Accept');
  await openTab(phone, 'My Tasks');
  await openTask(phone, '4 × Packing tape');
  await expect(shown(phone, 'Scan the source bin')).toBeVisible();
  await holdUp(phone, source);
  await expect(shown(phone, 'Scan the item')).toBeVisible();
  await showToCamera(phone, 'ean13', '0036000291452');
  await expect(shown(phone, 'Scan the destination')).toBeVisible();
  await holdUp(phone, destination);

  const siteId = (await admin.call(catalogApi.sites)).sites[0]?.id ?? '';
  await expect
    .poll(async () => (await admin.call(tasksApi.list, { query: { siteId, status: 'completed' } })).tasks)
    .toHaveLength(1);
  const { levels } = await admin.call(stockApi.levels, { query: { siteId } });
  expect(levels.map(({ locationCode, sku, qty }) => [locationCode, sku, qty])).toEqual([
    ['A-2', 'TAPE-48', 1196],
    ['A-10', 'FILM-1', 6],
    ['A-10', 'TAPE-48', 4],
  ]);
});
