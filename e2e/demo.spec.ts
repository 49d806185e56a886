import { expect } from '@playwright/test';
import { test as base } from './support/fixtures';
import { openTab, openTask, press, shown } from './support/gestures';
import { startServer } from './support/server';

const test = base.extend({
  server: async ({}, provide) => {
    const server = await startServer('demo');
    await provide(server);
    await server.stop();
  },
});

// Half a world from the sample warehouse.
test.use({ permissions: ['geolocation', 'camera'], geolocation: { latitude: -33.87, longitude: 151.21 } });

test('the demo runs a move from its sample labels, from anywhere on Earth', async ({ page, server }) => {
  await page.goto(server.url);
  await press(page, 'Worker 1');
  // The pool's distances show that the app knows where it is.
  await openTab(page, 'Open Pool');
  await expect(shown(page, /\d km/)).toBeVisible();
  await openTab(page, 'My Tasks');
  await openTask(page, 'Move 4');
  for (const [prompt, label] of [
    ['Scan the source bin', 'A-01-02'],
    ['Scan the item', 'TAPE-48-CLE'],
    ['Scan the destination', 'B-04-01'],
  ] as const) {
    await expect(shown(page, prompt)).toBeVisible();
    await press(page, label);
  }
  await expect(shown(page, /Moved 4/)).toBeVisible();
});

test("the demo's pickup can be accepted, and its packages scanned from sample labels", async ({ page, server }) => {
  await page.goto(server.url);
  await press(page, 'Worker 1');
  await openTab(page, 'Open Pool');
  // The pool is in order of due time, and ends with the pickup and the delivery.
  await page.getByRole('button', { name: 'Accept' }).nth(-2).click();
  await openTask(page, 'Collect 3 packages');
  await press(page, 'PKG-1001');
  await expect(shown(page, '1 of 3')).toBeVisible();
});
