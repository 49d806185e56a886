import { randomUUID } from 'node:crypto';
import { deliveryApi } from '@fieldops/domain/api/delivery';
import { syncApi } from '@fieldops/domain/api/sync';
import { type TaskDetail, tasksApi } from '@fieldops/domain/api/tasks';
import { expect, type Page } from '@playwright/test';
import type { Account } from './support/account';
import { showToCamera } from './support/camera';
import { test as base } from './support/fixtures';
import { openTab, openTask, press, shown } from './support/gestures';
import { BIN_A, BIN_B, DELIVERY, PACKAGES, send, SITE_PLACE, TAPE } from './support/warehouse';

/** A supervisor on the Dashboard, and the site's newest task as the server has it. */
const test = base.extend<{ desk: { page: Page; newest(): Promise<TaskDetail> } }>({
  desk: async ({ warehouse, signIn }, provide) => {
    const supervisor = await warehouse.hire('Supervisor 1', 'supervisor');
    const page = await signIn(supervisor);
    await openTab(page, 'Dashboard');
    const newest = async (): Promise<TaskDetail> => {
      const { tasks } = await supervisor.call(tasksApi.list);
      return warehouse.task(tasks.sort((a, b) => b.number - a.number)[0]?.id ?? '');
    };
    await provide({ page, newest });
  },
});

async function beginTask(page: Page, type: string): Promise<void> {
  await press(page, 'New task');
  await page.getByRole('radio', { name: type, exact: true }).click();
}

async function fill(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields))
    await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Opens a line's picker, and scans into it. */
async function scanInto(page: Page, row: string, code: string): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${row}`) })
    .last()
    .click();
  await fill(page, { Search: code });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function save(page: Page): Promise<void> {
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'New task' })).toBeVisible();
}

async function edit(page: Page, title: string): Promise<void> {
  await openTask(page, title);
  await press(page, 'Edit');
}

/** A picture of the page stands in for the driver's photo. */
async function uploadPhoto(page: Page, driver: Account, taskId: string): Promise<string> {
  const id = randomUUID();
  await driver.call(deliveryApi.uploadPhoto, { id, query: { taskId }, body: await page.screenshot({ type: 'jpeg' }) });
  return id;
}

async function expectPhoto(page: Page): Promise<void> {
  await expect(page.getByAltText('Proof photo')).toHaveJSProperty('naturalWidth', page.viewportSize()?.width);
}

for (const [type, bins, where] of [
  ['Move', { 'From bin': BIN_A, 'To bin': BIN_B }, `${BIN_A} → ${BIN_B}`],
  ['Putaway', { 'To bin': BIN_B }, `To ${BIN_B}`],
  ['Pick', { 'From bin': BIN_A }, `From ${BIN_A}`],
] as const) {
  test(`${type}: created from a carton's label, then edited`, async ({ desk: { page, newest } }) => {
    await beginTask(page, type);
    await scanInto(page, 'Item', `(01)0${TAPE.barcode}(30)12`);
    for (const [row, code] of Object.entries(bins)) await scanInto(page, row, code);
    await save(page);
    await edit(page, `12 × ${TAPE.name}`);
    await fill(page, { Quantity: '3' });
    await save(page);
    expect(await newest()).toMatchObject({
      type: type.toLowerCase(),
      status: 'open',
      where,
      lines: [{ expectedQty: 3 }],
    });
  });
}

test('Count: created for a worker, then given another bin', async ({ desk: { page, newest }, warehouse }) => {
  const worker = await warehouse.hire('Worker 1');
  await beginTask(page, 'Count');
  await scanInto(page, 'Bin to count', BIN_A);
  await page.getByRole('button', { name: 'Assignee' }).click();
  await page.getByRole('button', { name: 'Worker 1' }).click();
  await save(page);
  await edit(page, 'Count 1 bin');
  await press(page, 'Add a line');
  await scanInto(page, 'Bin to count', BIN_B);
  await save(page);
  expect(await newest()).toMatchObject({ assigneeId: worker.id, lines: [{ fromCode: BIN_A }, { fromCode: BIN_B }] });
});

test('Pickup: packages come by scanner, camera and typing, each once', async ({ desk: { page, newest } }) => {
  await beginTask(page, 'Pickup');
  await press(page, 'Save');
  await expect(shown(page, 'Add at least one package')).toBeVisible();
  await page.getByLabel('Package barcode').focus();
  await page.keyboard.type('PKG-1\n]C0PKG-2\npkg-1\n');
  await expect(shown(page, 'This is already on the task')).toBeVisible();
  await showToCamera(page, 'code128', 'PKG-3');
  await press(page, 'Scan with the camera');
  await expect(shown(page, 'PKG-3')).toBeVisible();
  // Typed but never added: Save must not drop it.
  await fill(page, { 'Package barcode': 'PKG-4' });
  await save(page);
  expect((await newest()).lines.map(({ packageBarcode }) => packageBarcode)).toEqual([
    'PKG-1',
    'PKG-2',
    'PKG-3',
    'PKG-4',
  ]);
});

test('editing a started pickup leaves its collected package alone', async ({ desk: { page }, warehouse }) => {
  const worker = await warehouse.hire('Worker 1');
  const { id, title, lines } = await warehouse.pickupTask(worker);
  await send(worker, { kind: 'line', taskId: id, lineId: lines[0]?.id ?? '', qty: 1, typed: true });
  await openTask(page, title);
  await expect(shown(page, `Package ${PACKAGES[0]} · typed`)).toBeVisible();
  await press(page, 'Edit');
  await press(page, `Remove ${PACKAGES[1]}`);
  await expect(page.getByRole('button', { name: 'Remove' })).toHaveCount(0);
  await fill(page, { 'Package barcode': 'PKG-9' });
  await press(page, 'Add this package');
  await save(page);
  expect((await warehouse.task(id)).lines).toMatchObject([
    { id: lines[0]?.id, state: 'done' },
    { packageBarcode: 'PKG-9', state: 'pending' },
  ]);
});

test('Delivery: created from an address search, then moved by coordinates', async ({ desk: { page, newest } }) => {
  await beginTask(page, 'Delivery');
  await press(page, 'Save');
  await expect(shown(page, "Enter the customer's name")).toBeVisible();
  await expect(shown(page, 'Pick a known address, or enter its coordinates')).toBeVisible();
  await fill(page, { 'Customer name': 'Customer 1', 'Customer phone': DELIVERY.customerPhone });
  await press(page, 'Find an address');
  await fill(page, { Search: 'dock' });
  await page.getByRole('button', { name: '1 Dock Road' }).click();
  await save(page);
  const { otp = '', ...created } = await newest();
  expect(created).toMatchObject({
    customerPhone: DELIVERY.customerPhone,
    destLat: SITE_PLACE.lat,
    destLng: SITE_PLACE.lng,
  });

  await openTask(page, created.title);
  await expect(page.getByText(otp, { exact: true })).toBeVisible();
  await press(page, 'Edit');
  await fill(page, { Address: '5 Hill Street', Latitude: '91', Longitude: '-77,5' });
  await press(page, 'Save');
  await expect(shown(page, 'Use a number from -90 to 90')).toBeVisible();
  await fill(page, { Latitude: '0' });
  await save(page);
  expect(await newest()).toMatchObject({ otp, destAddress: '5 Hill Street', destLat: 0, destLng: -77.5 });
});

test('a driver is listed as their pings come, until reassigned; then the task is cancelled', async ({
  desk: { page },
  warehouse,
}) => {
  const [driver, next] = [await warehouse.hire('Worker 1'), await warehouse.hire('Worker 2')];
  const { id } = await warehouse.deliveryTask(driver);
  await send(driver, { kind: 'status', taskId: id, to: 'in_progress' });
  const row = page.getByRole('button', { name: `Worker 1 To ${DELIVERY.destAddress}` });
  await expect(row).toContainText('No location yet');
  for (const lat of [38.9012, 38.9056]) {
    await driver.call(deliveryApi.ping, { body: { lat, lng: -77.03 } });
    await expect(row).toContainText(new RegExp(`Last seen .+\\s${lat}, -77.0300`));
  }

  await row.click();
  await press(page, 'Reassign');
  await page.getByRole('button', { name: 'Worker 2' }).click();
  await expect(shown(page, 'Assigned to Worker 2')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Assigned: 1' })).toBeVisible();
  await expect(shown(page, 'On delivery')).toBeHidden();

  await openTask(page, 'Deliver 1 package');
  await press(page, 'Cancel');
  await press(page, 'Cancel task');
  await expect(page.getByRole('button', { name: 'Edit' })).toBeHidden();
  expect(await warehouse.task(id)).toMatchObject({ status: 'cancelled', assigneeId: next.id });
});

test('a failed delivery shows its photo, its reason and the override note', async ({ desk: { page }, warehouse }) => {
  const driver = await warehouse.hire('Worker 1');
  const { id: taskId, title } = await warehouse.deliveryTask(driver);
  const photoId = await uploadPhoto(page, driver, taskId);
  const far = { place: { ...SITE_PLACE, accuracy: 5 }, overrideNote: 'Agreed by phone' };
  await send(driver, { kind: 'failed', taskId, photoId, reason: 'other', text: 'Road closed', ...far });
  await press(page, 'Failed: 1');
  await openTask(page, title);
  for (const text of ['Other: Road closed', 'override', 'Agreed by phone'])
    await expect(shown(page, text)).toBeVisible();
  await expectPhoto(page);
});

test('a delivery made after its task was cancelled shows its photo in Needs attention', async ({
  desk: { page },
  warehouse,
  admin,
}) => {
  const driver = await warehouse.hire('Worker 1');
  const { id: taskId } = await warehouse.deliveryTask(driver);
  await admin.call(tasksApi.cancel, { id: taskId });
  const [photoId, at] = [await uploadPhoto(page, driver, taskId), new Date().toISOString()];
  const late = { id: randomUUID(), at, kind: 'delivered', taskId, photoId, name: 'Customer 1' };
  await driver.call(syncApi.push, { body: { sentAt: at, changes: [late] } });
  await page.getByRole('button', { name: 'Delivery #1: delivered' }).click();
  await expect(shown(page, 'Received by Customer 1')).toBeVisible();
  await expectPhoto(page);
});

test('a variance is approved in Task Detail', async ({ desk: { page }, warehouse, admin }) => {
  const [line] = (await warehouse.moveTask(admin)).lines;
  const [locationId, itemId] = [line?.fromLocationId ?? '', line?.itemId ?? ''];
  const { id: taskId, title } = await admin.call(tasksApi.create, {
    body: {
      siteId: warehouse.siteId,
      type: 'reconcile',
      dueAt: new Date().toISOString(),
      assigneeId: admin.id,
      lines: [{ fromLocationId: locationId }],
    },
  });
  await send(admin, { kind: 'counts', taskId, entries: [{ locationId, itemId, countedQty: 8 }] });
  await press(page, 'Completed: 2');
  await openTask(page, title);
  await press(page, 'Approve');
  await expect(shown(page, /^Approved$/)).toBeVisible();
  expect((await warehouse.stock())[BIN_A]).toBe(8);
});

test('on a wide window a task opens beside the list, and both stay live', async ({ desk: { page }, warehouse }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const { title } = await warehouse.putawayTask();
  await expect(shown(page, 'Choose a task')).toBeVisible();
  await openTask(page, title);
  await expect(page.getByRole('heading', { name: 'Putaway #1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open: 1' })).toBeVisible();

  await press(page, 'Cancel');
  await press(page, 'Cancel task');
  await expect(page.getByRole('button', { name: 'Cancelled: 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit' })).toBeHidden();
});
