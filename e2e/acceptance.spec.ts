import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { openTab, openTask, press, scanWhenAsked, shown } from './support/gestures';
import { BIN_A, BIN_B, TAPE } from './support/warehouse';

async function addToCatalog(page: Page, kind: string, fields: Record<string, string>): Promise<void> {
  await press(page, `New ${kind}`);
  for (const [label, text] of Object.entries(fields)) await page.getByLabel(label, { exact: true }).fill(text);
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function expectStock(page: Page, name: string, units: number): Promise<void> {
  await expect(page.getByRole('button', { name }).getByText(`Stock ${units}`, { exact: true })).toBeVisible();
}

test('check 1: a new number signs in, gives a name and has no tasks', async ({ signIn }) => {
  const page = await signIn({ phone: '+12025550143' });
  await page.getByLabel('Your name').fill('Worker 1');
  await press(page, 'Continue');
  await expect(shown(page, 'No tasks assigned')).toBeVisible();
});

test('check 2: a new site, two locations and an item appear with stock 0', async ({ admin, signIn }) => {
  const page = await signIn(admin);
  await openTab(page, 'Catalog');
  await expect(shown(page, 'No sites yet — create one')).toBeVisible();
  await addToCatalog(page, 'site', { Name: 'North Warehouse', Latitude: '38.9', Longitude: '-77.03' });
  await expectStock(page, 'North Warehouse', 0);

  await page.getByRole('radio', { name: 'Locations' }).click();
  for (const code of [BIN_A, BIN_B]) {
    await addToCatalog(page, 'location', { Code: code });
    await expectStock(page, code, 0);
  }
  await page.getByRole('radio', { name: 'Items' }).click();
  await addToCatalog(page, 'item', { SKU: TAPE.sku, Name: TAPE.name, Barcode: TAPE.barcode });
  await expectStock(page, TAPE.name, 0);
});

test('check 3: an accepted task leaves every pool within 5 s and shows as assigned', async ({ warehouse, signIn }) => {
  const { title } = await warehouse.putawayTask();
  const supervisor = await signIn(await warehouse.hire('Supervisor 1', 'supervisor'));
  const taker = await signIn(await warehouse.hire('Worker 1'));
  const watcher = await signIn(await warehouse.hire('Worker 2'));
  await openTab(supervisor, 'Dashboard');
  for (const page of [taker, watcher]) {
    await openTab(page, 'Open Pool');
    await expect(shown(page, title)).toBeVisible();
  }
  await press(taker, 'Accept');
  await expect(shown(watcher, 'No open tasks nearby')).toBeVisible({ timeout: 5000 });
  await expect(supervisor.getByRole('button', { name: title })).toContainText('Assigned');
});

test('check 4: of two who accept at once, one is told "Task already taken"', async ({ warehouse, signIn }) => {
  const task = await warehouse.putawayTask();
  const workers = [await warehouse.hire('Worker 1'), await warehouse.hire('Worker 2')];
  const pages = await Promise.all(workers.map(signIn));
  // Both requests are held until both buttons are pressed; otherwise the socket would empty the slower pool first.
  let release = (): void => {};
  const bothPressed = new Promise<void>((resolve) => (release = resolve));
  for (const page of pages) {
    await page.route('**/accept', (route) => bothPressed.then(() => route.continue()));
    await openTab(page, 'Open Pool');
    await press(page, 'Accept');
  }
  release();

  await expect.poll(async () => (await warehouse.task(task.id)).status).toBe('assigned');
  const { assigneeId } = await warehouse.task(task.id);
  for (const [index, page] of pages.entries()) {
    const won = workers[index]?.id === assigneeId;
    if (!won) await expect(shown(page, 'Task already taken')).toBeVisible();
    await openTab(page, 'My Tasks');
    await expect(shown(page, won ? task.title : 'No tasks assigned')).toBeVisible();
  }
});

test('check 5: a wrong location gives an error and a vibration, and the line stays pending', async ({
  warehouse,
  signIn,
}) => {
  const worker = await warehouse.hire('Worker 1');
  const task = await warehouse.putawayTask(worker);
  const page = await signIn(worker);
  await openTask(page, task.title);
  await scanWhenAsked(page, 'Scan the item', TAPE.barcode);
  await expect(shown(page, 'Scan the destination')).toBeVisible();
  await page.evaluate(() => (window.vibrations = []));
  await scanWhenAsked(page, 'Scan the destination', BIN_B);

  await expect(shown(page, 'Wrong item/location')).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.vibrations)).not.toEqual([]);
  await expect
    .poll(() => warehouse.task(task.id))
    .toMatchObject({ status: 'in_progress', lines: [{ state: 'pending' }] });
  expect(await warehouse.stock()).toEqual({ [BIN_A]: 0, [BIN_B]: 0 });
});

test('check 6: moving 4 of 10 from A to B shows 6 and 4', async ({ admin, warehouse, signIn }) => {
  const worker = await warehouse.hire('Worker 1');
  const task = await warehouse.moveTask(worker);
  const catalog = await signIn(admin);
  await openTab(catalog, 'Catalog');
  await catalog.getByRole('radio', { name: 'Locations' }).click();
  await expectStock(catalog, BIN_A, 10);

  const page = await signIn(worker);
  await openTask(page, task.title);
  await scanWhenAsked(page, 'Scan the source bin', BIN_A);
  await scanWhenAsked(page, 'Scan the item', TAPE.barcode);
  await scanWhenAsked(page, 'Scan the destination', BIN_B);
  await expectStock(catalog, BIN_A, 6);
  await expectStock(catalog, BIN_B, 4);
});

test('check 10: a worker who holds 3 tasks is blocked from a fourth, with the limit', async ({ warehouse, signIn }) => {
  const worker = await warehouse.hire('Worker 1');
  for (let held = 0; held < 3; held++) await warehouse.putawayTask(worker);
  const fourth = await warehouse.putawayTask();
  const page = await signIn(worker);
  await openTab(page, 'Open Pool');
  await press(page, 'Accept');
  await expect(shown(page, 'You already hold 3 tasks, which is the limit.')).toBeVisible();
  expect(await warehouse.task(fourth.id)).toMatchObject({ status: 'open', assigneeId: null });
});

test('Accept needs a connection, and is never queued', async ({ warehouse, signIn }) => {
  const task = await warehouse.putawayTask();
  const page = await signIn(await warehouse.hire('Worker 1'));
  await openTab(page, 'Open Pool');
  await expect(shown(page, task.title)).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Accept');
  await expect(shown(page, 'The server cannot be reached.')).toBeVisible();
  await expect(shown(page, /Offline/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, /Offline/)).toBeHidden({ timeout: 20_000 });
  expect(await warehouse.task(task.id)).toMatchObject({ status: 'open' });
});
