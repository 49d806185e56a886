import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { openTab, press, scanWhenAsked, shown } from './support/gestures';
import { BIN_A, BIN_B } from './support/warehouse';

test('a tab shows the tasks that were posted while it was out of sight', async ({ warehouse, signIn }) => {
  const worker = await warehouse.hire('Worker 1');
  await warehouse.putawayTask();
  const page = await signIn(worker);
  await openTab(page, 'Open Pool');
  await press(page, 'Accept');
  await expect(shown(page, 'Assigned to you')).toBeVisible();

  const posted = await warehouse.pickupTask();
  // Once this later task shows, the phone has both.
  const assigned = await warehouse.deliveryTask(worker);
  await expect(page.getByRole('button', { name: assigned.title }).first()).toBeVisible();
  await openTab(page, 'Open Pool');
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  await expect(shown(page, posted.title)).toBeVisible();
});

test('a tab takes the theme that was chosen while it was out of sight', async ({ warehouse, signIn }) => {
  await warehouse.putawayTask();
  const page = await signIn(await warehouse.hire('Supervisor 1', 'supervisor'), { colorScheme: 'dark' });
  const count = page.getByRole('button', { name: 'Open: 1' }).getByText('1');
  const dark = await count.evaluate((element) => getComputedStyle(element).color);

  await openTab(page, 'Profile');
  await page.getByRole('radio', { name: 'Light' }).click();
  const heading = page.getByRole('heading', { name: 'Profile' });
  await expect(heading).not.toHaveCSS('color', dark);
  const light = await heading.evaluate((element) => getComputedStyle(element).color);
  await openTab(page, 'Dashboard');
  await expect(count).toHaveCSS('color', light);
});

test('a tab out of sight takes no scans', async ({ warehouse, signIn }) => {
  const page = await signIn(await warehouse.hire('Worker 1'));
  await expect(shown(page, 'Scan a bin or an item')).toBeVisible();
  await openTab(page, 'Open Pool');
  await scanWhenAsked(page, 'No open tasks nearby', BIN_A);
  await openTab(page, 'My Tasks');
  await scanWhenAsked(page, 'Scan a bin or an item', BIN_B);
  await expect(shown(page, BIN_B)).toBeVisible();
  await expect(page.getByText(BIN_A)).toHaveCount(0);
});
