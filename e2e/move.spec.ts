import { expect } from '@playwright/test';
import { showToCamera } from './support/camera';
import { test } from './support/fixtures';
import { openTask, scanWhenAsked, shown } from './support/gestures';
import { BIN_A, BIN_B, TAPE, type Warehouse } from './support/warehouse';

async function expectMovedOnce(warehouse: Warehouse, taskId: string): Promise<void> {
  await expect.poll(async () => (await warehouse.task(taskId)).status, { timeout: 30_000 }).toBe('completed');
  expect(await warehouse.stock()).toEqual({ [BIN_A]: 6, [BIN_B]: 4 });
  expect(await warehouse.moves()).toMatchObject([{ fromCode: BIN_A, toCode: BIN_B, qty: 4, typed: false }]);
}

test('a hardware scanner runs a whole move, with its three scans sent back to back', async ({ warehouse, signIn }) => {
  const worker = await warehouse.hire('Worker 1');
  const task = await warehouse.moveTask(worker);
  const page = await signIn(worker);
  await openTask(page, task.title);
  await expect(shown(page, 'Scan the source bin')).toBeVisible();
  for (const code of [BIN_A, TAPE.barcode, BIN_B]) {
    await page.keyboard.type(code);
    await page.keyboard.press('Enter');
  }
  await expect(shown(page, /Moved 4/)).toBeVisible();
  await expectMovedOnce(warehouse, task.id);
});

test('the camera runs a whole move from Code 128, EAN-13 and QR labels', async ({ warehouse, signIn }) => {
  const worker = await warehouse.hire('Worker 1');
  const task = await warehouse.moveTask(worker);
  const page = await signIn(worker);
  await openTask(page, task.title);
  await expect(shown(page, 'Scan the source bin')).toBeVisible();
  await showToCamera(page, 'code128', BIN_A);
  await expect(shown(page, 'Scan the item')).toBeVisible();
  await showToCamera(page, 'ean13', TAPE.barcode);
  await expect(shown(page, 'Scan the destination')).toBeVisible();
  await showToCamera(page, 'qrcode', BIN_B);
  await expect(shown(page, /Moved 4/)).toBeVisible();
  await expectMovedOnce(warehouse, task.id);
});

test('an offline move survives a restart with goods in hand, and applies once', async ({ warehouse, signIn }) => {
  const worker = await warehouse.hire('Worker 1');
  const task = await warehouse.moveTask(worker);
  const page = await signIn(worker);
  await expect(shown(page, task.title)).toBeVisible();

  // A phone has the app installed, so only the API is cut off: the page itself must still load.
  let signal: 'none' | 'loses-answer' | 'good' = 'none';
  await page.routeWebSocket('**/api/live', (socket) => socket.close());
  await page.route('**/api/**', async (route) => {
    if (signal === 'none') return route.abort();
    if (signal === 'good') return route.continue();
    if (!route.request().url().endsWith('/api/changes')) return route.abort();
    // The server applies the move but the phone never hears so, and has to send it again.
    await route.fetch();
    await route.abort();
  });
  await openTask(page, task.title);
  await scanWhenAsked(page, 'Scan the source bin', BIN_A);
  await scanWhenAsked(page, 'Scan the item', TAPE.barcode);
  await expect(shown(page, 'Scan the destination')).toBeVisible();

  await page.reload();
  await openTask(page, task.title);
  await scanWhenAsked(page, 'Scan the destination', BIN_B);
  await expect(shown(page, /Moved 4/)).toBeVisible();
  await expect(shown(page, /waiting/i)).toBeVisible();
  expect(await warehouse.stock()).toEqual({ [BIN_A]: 10, [BIN_B]: 0 });

  signal = 'loses-answer';
  await page.reload();
  await expectMovedOnce(warehouse, task.id);
  await page.waitForEvent('requestfailed', (request) => request.url().endsWith('/api/changes'));
  await expect(shown(page, /waiting/i)).toBeVisible();

  signal = 'good';
  await expect(shown(page, /waiting/i)).toBeHidden({ timeout: 30_000 });
  await expectMovedOnce(warehouse, task.id);
});
