import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { shown } from './support/gestures';

test('a first sync of many pages shows how far it has got, and then the tasks', async ({ warehouse, signIn }) => {
  const worker = await warehouse.hire('Worker 1');
  const task = await warehouse.moveTask(worker);
  const page = await signIn(worker);
  await expect(shown(page, task.title)).toBeVisible();

  const { origin } = new URL(page.url());
  await page.goto(`${origin}/api/health`);
  await page.evaluate(async () => {
    const opening = indexedDB.open('keyval-store');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const erasing = opening.result.transaction('keyval', 'readwrite');
    erasing.objectStore('keyval').delete(IDBKeyRange.bound('mirror/', 'mirror0'));
    await new Promise((resolve) => (erasing.oncomplete = resolve));
  });
  // The catalog's one item is said to be the first of four, and the next page is held back.
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  let pages = 0;
  await page.route('**/api/sync', async (route) => {
    if (pages++ > 0) return released.then(() => route.continue());
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), remaining: 3 } });
  });
  await page.goto(origin);
  const bar = page.getByRole('progressbar', { name: 'Copying the catalog' });
  await expect(bar).toHaveAttribute('aria-valuenow', '25');
  await expect(shown(page, '1 of 4 records')).toBeVisible();

  release();
  await expect(shown(page, task.title)).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
});
