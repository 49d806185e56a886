import { randomUUID } from 'node:crypto';
import { catalogApi } from '@fieldops/domain/api/catalog';
import { deliveryApi } from '@fieldops/domain/api/delivery';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import type { Point } from '@fieldops/domain/geo';
import { FIX_LIFETIME_MS, PING_INTERVAL_MS } from '@fieldops/domain/limits';
import { type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { openTab, openTask, press, scanWhenAsked, shown } from './support/gestures';
import { BIN_A, BIN_B, SITE_PLACE, TAPE } from './support/warehouse';

const METRES_IN_A_DEGREE = 111_195;
const NOTE = 'Supervisor 1 sent me to the overflow yard';

const northOfSite = (metres: number): Point => ({ ...SITE_PLACE, lat: SITE_PLACE.lat + metres / METRES_IN_A_DEGREE });

function phoneAt(metres: number, accuracy = 0): BrowserContextOptions {
  const { lat: latitude, lng: longitude } = northOfSite(metres);
  return { permissions: ['geolocation', 'camera'], geolocation: { latitude, longitude, accuracy } };
}

async function takeGoods(page: Page): Promise<void> {
  await scanWhenAsked(page, 'Scan the source bin', BIN_A);
  await scanWhenAsked(page, 'Scan the item', TAPE.barcode);
}

async function moveGoods(page: Page): Promise<void> {
  await takeGoods(page);
  await scanWhenAsked(page, 'Scan the destination', BIN_B);
}

async function override(page: Page): Promise<void> {
  await page.getByLabel('Supervisor override note').fill(NOTE);
  await press(page, 'Confirm with override');
}

for (const [where, phone, flag] of [
  ['290 m away', phoneAt(290), null],
  ['400 m away, give or take 150', phoneAt(400, 150), null],
  ['with location denied', { permissions: ['camera'] }, 'no_location'],
] satisfies [string, BrowserContextOptions, string | null][]) {
  test(`a move ${where} asks for nothing`, async ({ warehouse, signIn }) => {
    const worker = await warehouse.hire('Worker 1');
    const task = await warehouse.moveTask(worker);
    const page = await signIn(worker, phone);
    await openTask(page, task.title);
    await moveGoods(page);
    await expect.poll(warehouse.moves).toMatchObject([{ qty: 4, flag }]);
  });
}

test('too far: backing out loses nothing, a scan is no note, and one note serves the task', async ({
  warehouse,
  signIn,
}) => {
  const worker = await warehouse.hire('Worker 1');
  const task = await warehouse.moveTask(worker);
  const page = await signIn(worker, phoneAt(310));
  const note = page.getByLabel('Supervisor override note');
  await openTask(page, task.title);
  await takeGoods(page);
  await press(page, 'One less');
  await scanWhenAsked(page, '10 → 7', BIN_B);
  await scanWhenAsked(page, 'You are 310 m from North Warehouse', BIN_B);
  await expect(shown(page, 'A scan is not a note')).toBeVisible();
  await expect(note).toHaveValue('');
  // With the clock still, the keys come as fast as a scanner's on any machine.
  await page.clock.setFixedTime(Date.now());
  await note.click();
  await page.keyboard.type(`${BIN_B}\n`);
  await expect(note).toHaveValue('');
  await page.clock.setSystemTime(Date.now());
  await press(page, 'Not now');
  await expect(shown(page, '10 → 7')).toBeVisible();
  expect(await warehouse.moves()).toEqual([]);

  await scanWhenAsked(page, 'Not confirmed', BIN_B);
  await override(page);
  await expect(shown(page, 'Recorded')).toBeVisible();
  await page.reload();
  await openTask(page, task.title);
  await moveGoods(page);
  await expect.poll(warehouse.moves).toMatchObject([
    { qty: 1, flag: 'override', note: NOTE },
    { qty: 3, flag: 'override', note: NOTE },
  ]);
});

test('for moves with no task, a note serves for a day', async ({ admin, warehouse, signIn }) => {
  await warehouse.moveTask(admin);
  const page = await signIn(await warehouse.hire('Worker 1'), phoneAt(2000));
  const moveOne = async (): Promise<void> => {
    await scanWhenAsked(page, 'Scan a bin or an item', BIN_A);
    await scanWhenAsked(page, `Bin ${BIN_A}`, TAPE.barcode);
    await scanWhenAsked(page, 'in this bin', BIN_B);
  };
  await moveOne();
  await override(page);
  await expect.poll(warehouse.moves).toHaveLength(1);
  await page.reload();
  await moveOne();
  await expect.poll(warehouse.moves).toMatchObject([{ flag: 'override' }, { flag: 'override' }]);

  await page.clock.setSystemTime(Date.now() + 24 * 3_600_000);
  await page.reload();
  await moveOne();
  await expect(shown(page, 'You are 2.0 km from North Warehouse')).toBeVisible();
});

test('a worker who stands still keeps their location', async ({ warehouse, signIn }) => {
  const worker = await warehouse.hire('Worker 1');
  const task = await warehouse.moveTask(worker);
  const page = await signIn(worker, phoneAt(0));
  await page.clock.install();
  await page.reload();
  await openTask(page, task.title);
  await takeGoods(page);
  for (let waited = 0; waited <= FIX_LIFETIME_MS; waited += 30_000) await page.clock.fastForward(30_000);
  await scanWhenAsked(page, 'Scan the destination', BIN_B);
  await expect.poll(warehouse.moves).toMatchObject([{ flag: null }]);
});

test('a move is not refused because the site was moved while it waited', async ({ admin, warehouse, signIn }) => {
  const worker = await warehouse.hire('Worker 1');
  const task = await warehouse.moveTask(worker);
  const page = await signIn(worker, phoneAt(0));
  await openTask(page, task.title);
  await page.context().setOffline(true);
  await moveGoods(page);
  await expect(shown(page, 'waiting to send')).toBeVisible();
  await admin.call(catalogApi.updateSite, {
    id: task.siteId,
    body: { name: 'North Warehouse', kind: 'warehouse', addressText: '9 Dock Road', ...northOfSite(5000) },
  });
  await page.context().setOffline(false);
  await expect.poll(warehouse.moves).toMatchObject([{ qty: 4, flag: 'no_location' }]);
});

test('the pool shows a distance only where location is allowed', async ({ warehouse, signIn }) => {
  const { title } = await warehouse.putawayTask();
  const located = await signIn(await warehouse.hire('Worker 1'), phoneAt(2000));
  await openTab(located, 'Open Pool');
  await expect(shown(located, '2.0 km')).toBeVisible();
  const denied = await signIn(await warehouse.hire('Worker 2'), { permissions: [] });
  await openTab(denied, 'Open Pool');
  await expect(shown(denied, title)).toBeVisible();
  await expect(shown(denied, /\d k?m\b/)).toBeHidden();
});

test('pings go out every 30 s while a delivery is in progress, and at no other time', async ({
  admin,
  warehouse,
  signIn,
}) => {
  const worker = await warehouse.hire('Worker 1');
  const { id: taskId, title, siteId } = await warehouse.deliveryTask(worker);
  const page = await signIn(worker, phoneAt(500));
  let pings = 0;
  page.on('request', (request) => request.url().endsWith(deliveryApi.ping.path) && pings++);
  const drivers = async (): Promise<object[]> => (await admin.call(deliveryApi.drivers, { query: { siteId } })).drivers;
  await page.clock.install();
  await page.reload();
  await expect(shown(page, title)).toBeVisible();
  await page.clock.runFor(2 * PING_INTERVAL_MS);
  expect(pings).toBe(0);

  const at = new Date().toISOString();
  const start = { kind: 'status', id: randomUUID(), at, taskId, to: 'in_progress' };
  await worker.call(syncApi.push, { body: { sentAt: at, changes: [start] } });
  await expect.poll(drivers).toMatchObject([{ ping: northOfSite(500) }]);
  await page.clock.runFor(PING_INTERVAL_MS / 3);
  expect(pings).toBe(1);
  await page.clock.runFor(PING_INTERVAL_MS);
  await expect.poll(() => pings).toBe(2);

  await admin.call(tasksApi.cancel, { id: taskId, body: {} });
  await expect(shown(page, 'No tasks assigned')).toBeVisible();
  const sent = pings;
  await page.clock.runFor(3 * PING_INTERVAL_MS);
  expect([pings, await drivers()]).toEqual([sent, []]);
});

test('an assignment raises a notice; tasks held at the start and accepted ones do not', async ({
  warehouse,
  signIn,
}) => {
  const worker = await warehouse.hire('Worker 1');
  const held = await warehouse.pickupTask(worker);
  const open = await warehouse.putawayTask();
  const page = await signIn(worker);
  const notice = page.getByRole('status').filter({ hasText: 'New task assigned' });
  await expect(shown(page, held.title)).toBeVisible();
  expect(await notice.count()).toBe(0);
  await openTab(page, 'Open Pool');
  await press(page, 'Accept');
  await expect(page.getByRole('button', { name: open.title })).toBeVisible();
  expect(await notice.count()).toBe(0);

  const assigned = await warehouse.deliveryTask(worker);
  await expect(notice).toContainText(assigned.title);
  await expect(notice).toBeHidden();
});
