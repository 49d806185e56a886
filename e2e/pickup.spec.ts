import AxeBuilder from '@axe-core/playwright';
import { tasksApi } from '@fieldops/domain/api/tasks';
import type { Task } from '@fieldops/domain/tasks/task';
import { expect, type Page } from '@playwright/test';
import { denyCamera, showToCamera } from './support/camera';
import { test as base } from './support/fixtures';
import { openTask, press, scanWhenAsked, shown } from './support/gestures';
import { PACKAGES, SITE_PLACE } from './support/warehouse';

const [FIRST, SECOND] = PACKAGES;

/** A worker on My Tasks, with two packages to collect. */
const test = base.extend<{ pickup: { page: Page; task: Task } }>({
  pickup: async ({ warehouse, signIn }, provide) => {
    const worker = await warehouse.hire('Worker 1');
    const task = await warehouse.pickupTask(worker);
    await provide({ page: await signIn(worker), task });
  },
});

async function typeCode(page: Page, code: string): Promise<void> {
  await press(page, 'Type the code');
  await page.getByLabel('Code', { exact: true }).fill(code);
  await press(page, 'Use this code');
}

async function reportMissing(page: Page, barcode: string): Promise<void> {
  await page.getByRole('button', { name: barcode }).click();
  await press(page, 'Damaged');
  await expect(shown(page, 'Missing: Damaged')).toBeVisible();
}

test('Confirm waits until the camera or a scanner has read every package', async ({
  pickup: { page, task },
  warehouse,
}) => {
  await openTask(page, task.title);
  await showToCamera(page, 'code128', SECOND);
  await expect(shown(page, '1 package to go')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  await scanWhenAsked(page, '1 package to go', FIRST);
  await press(page, 'Confirm');
  await expect(shown(page, 'Recorded')).toBeVisible();
  expect(await warehouse.task(task.id)).toMatchObject({ status: 'completed', lines: [{ doneQty: 1 }, { doneQty: 1 }] });
});

test('a wrong package vibrates, and two failed scans allow typing', async ({ pickup: { page, task } }) => {
  await openTask(page, task.title);
  await scanWhenAsked(page, 'Scan each package', 'PKG-9');
  await expect(shown(page, 'Wrong item/location')).toBeVisible();
  expect(await page.evaluate(() => window.vibrations)).toHaveLength(1);
  await expect(shown(page, 'Type the code')).toBeHidden();
  await scanWhenAsked(page, 'PKG-9 is not on this pickup.', 'PKG-8');
  await typeCode(page, FIRST);
  await expect(shown(page, '1 package to go')).toBeVisible();
});

test('with the camera denied, typing is offered at once', async ({ pickup: { page, task } }) => {
  await denyCamera(page);
  await openTask(page, task.title);
  await expect(shown(page, 'No camera')).toBeVisible();
  await typeCode(page, FIRST);
  await expect(shown(page, '1 package to go')).toBeVisible();
});

test('offline, a scan and a reason outlast a reload, and are sent later', async ({
  pickup: { page, task },
  warehouse,
}) => {
  await openTask(page, task.title);
  await page.route('**/api/**', (route) => route.abort());
  await reportMissing(page, SECOND);
  await scanWhenAsked(page, '1 package to go', FIRST);
  await expect(shown(page, 'Ready to confirm')).toBeVisible();
  await page.reload();
  await openTask(page, task.title);
  await press(page, 'Confirm');
  await expect(shown(page, 'Queued')).toBeVisible();

  await page.unrouteAll();
  await expect(shown(page, 'Recorded')).toBeVisible({ timeout: 20_000 });
  expect(await warehouse.task(task.id)).toMatchObject({
    status: 'completed',
    lines: [{ state: 'done' }, { state: 'short', shortReason: 'Damaged' }],
  });
});

test('a reassigned pickup says so, and shows what was noted', async ({ pickup: { page, task }, warehouse, admin }) => {
  await openTask(page, task.title);
  await reportMissing(page, SECOND);
  await admin.call(tasksApi.reassign, { id: task.id, body: { assigneeId: (await warehouse.hire('Worker 2')).id } });
  await expect(shown(page, 'A supervisor gave this task to someone else.')).toBeVisible();
  await expect(shown(page, `${SECOND}: Damaged`)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeHidden();
});

test('with no map, the address shows and Navigate opens directions', async ({ pickup: { page, task } }) => {
  await openTask(page, task.title);
  await expect(shown(page, '1 Dock Road')).toBeVisible();
  // The address is recorded, not visited.
  await page.evaluate(() => void (window.open = (url) => ((document.body.dataset.opened = String(url)), null)));
  await press(page, 'Navigate');
  await expect(page.locator('body')).toHaveAttribute(
    'data-opened',
    `https://www.google.com/maps/dir/?api=1&destination=${SITE_PLACE.lat},${SITE_PLACE.lng}`,
  );
});
