import { catalogApi } from '@fieldops/domain/api/catalog';
import { tasksApi } from '@fieldops/domain/api/tasks';
import type { Task } from '@fieldops/domain/tasks/task';
import { expect, type Page } from '@playwright/test';
import { test as base } from './support/fixtures';
import { openTask, press, scanWhenAsked, shown } from './support/gestures';
import { BIN_A, BIN_B, TAPE } from './support/warehouse';

/** A worker who has opened a task to move 4 of the 10 in bin A. */
const test = base.extend<{ line: { page: Page; task: Task } }>({
  line: async ({ warehouse, signIn }, provide) => {
    const worker = await warehouse.hire('Worker 1');
    const task = await warehouse.moveTask(worker);
    const page = await signIn(worker);
    await openTask(page, task.title);
    await provide({ page, task });
  },
});

async function takeGoods(page: Page): Promise<void> {
  await scanWhenAsked(page, 'Scan the source bin', BIN_A);
  await scanWhenAsked(page, 'Scan the item', TAPE.barcode);
  await expect(shown(page, 'Scan the destination')).toBeVisible();
}

test('a code can be typed after two failed scans, and the ledger says so', async ({ line: { page }, warehouse }) => {
  await takeGoods(page);
  await press(page, "Can't scan");
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, "Can't scan");
  await page.getByLabel('Code', { exact: true }).fill(` ${BIN_B.toLowerCase()} `);
  await press(page, 'Use this code');
  await expect.poll(warehouse.moves).toMatchObject([{ qty: 4, toCode: BIN_B, typed: true }]);
});

test('with the camera denied, a code can be typed at once', async ({ line: { page, task } }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'denied' }) as PermissionStatus;
  });
  await page.reload();
  await openTask(page, task.title);
  await expect(shown(page, 'No camera')).toBeVisible();
  await press(page, 'Type the code');
  await expect(page.getByLabel('Code', { exact: true })).toBeVisible();
});

test('a line is done in part, then ended short with a reason', async ({ line: { page, task }, warehouse }) => {
  await takeGoods(page);
  await press(page, 'One less');
  await scanWhenAsked(page, '10 → 7', BIN_B);
  await expect(shown(page, 'Then 1 × Packing tape')).toBeVisible();
  await press(page, 'Short');
  await press(page, 'Damaged');
  await expect
    .poll(() => warehouse.task(task.id))
    .toMatchObject({ status: 'completed', lines: [{ doneQty: 3, state: 'short', shortReason: 'Damaged' }] });
  expect(await warehouse.stock()).toEqual({ [BIN_A]: 7, [BIN_B]: 3 });
});

test('what a full bin cannot take goes elsewhere, offline', async ({ line: { page, task }, warehouse, admin }) => {
  await admin.call(catalogApi.createLocation, { body: { siteId: task.siteId, code: 'C-1' } });
  await page.reload();
  await expect(shown(page, task.title)).toBeVisible();
  // The task shows from the phone's copy at once, and the new bin only after the next pull.
  await expect(async () => {
    await page.keyboard.type('C-1\n');
    await expect(shown(page, 'Bin C-1')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await press(page, 'Back');
  await page.context().setOffline(true);
  await openTask(page, task.title);
  await takeGoods(page);
  await press(page, 'Bin is full');
  await press(page, '3');
  await press(page, 'Set');
  await scanWhenAsked(page, '0 → 3', BIN_B);
  await scanWhenAsked(page, 'Any bin with room', 'C-1');
  await expect(shown(page, 'Offline · 2 changes waiting')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(warehouse.moves, { timeout: 20_000 }).toMatchObject([
    { qty: 1, toCode: 'C-1', note: 'Bin is full' },
    { qty: 3, toCode: BIN_B, note: null },
  ]);
});

test('a move refused after a cancel is kept, and a supervisor records it', async ({
  line,
  warehouse,
  admin,
  signIn,
}) => {
  const { page, task } = line;
  await takeGoods(page);
  await page.context().setOffline(true);
  await scanWhenAsked(page, 'Scan the destination', BIN_B);
  await expect(shown(page, 'Offline · 1 change waiting')).toBeVisible();
  await admin.call(tasksApi.cancel, { id: task.id });
  await page.context().setOffline(false);
  await shown(page, '1 change refused').click({ timeout: 20_000 });
  await expect(shown(page, 'A supervisor cancelled this task.')).toBeVisible();
  const office = await signIn(admin);
  await shown(office, 'Move #2: 4 × Packing tape').click();
  await press(office, 'Record it');
  await expect(shown(page, 'Recorded by a supervisor')).toBeVisible();
  expect(await warehouse.stock()).toEqual({ [BIN_A]: 6, [BIN_B]: 4 });
});

test('a supervisor reassigns a task under its worker, then cancels it', async ({ line, warehouse, admin, signIn }) => {
  await takeGoods(line.page);
  const other = await warehouse.hire('Worker 2');
  const office = await signIn(admin);
  await openTask(office, line.task.title);
  await press(office, 'Reassign');
  await office.getByRole('button', { name: 'Worker 2' }).click();
  await expect(shown(line.page, `Put 4 × Packing tape back in ${BIN_A}.`)).toBeVisible();
  await press(office, 'Cancel');
  await press(office, 'Cancel task');
  await expect.poll(() => warehouse.task(line.task.id)).toMatchObject({ status: 'cancelled', assigneeId: other.id });
});

test('a putaway brings stock in', async ({ warehouse, signIn }) => {
  const worker = await warehouse.hire('Worker 1');
  const task = await warehouse.putawayTask(worker);
  const page = await signIn(worker);
  await openTask(page, task.title);
  await scanWhenAsked(page, 'Scan the item', TAPE.barcode);
  await scanWhenAsked(page, 'Scan the destination', BIN_A);
  await press(page, 'Confirm');
  await press(page, 'Complete');
  await expect.poll(() => warehouse.task(task.id)).toMatchObject({ status: 'completed' });
  expect(await warehouse.stock()).toEqual({ [BIN_A]: 10, [BIN_B]: 0 });
});
