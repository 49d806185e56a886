import { test as base, type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { type Account, createAccount } from './account';
import { installCamera } from './camera';
import { press, recordVibrations } from './gestures';
import { ADMIN_PHONE, type Server, startServer } from './server';
import { createWarehouse, type Warehouse } from './warehouse';

interface Fixtures {
  server: Server;
  admin: Account;
  warehouse: Warehouse;
  /** Opens the app on a phone of this person's own, and signs in through its screens. */
  signIn(person: { phone: string }, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // Playwright reads what a fixture needs from its pattern, so even an empty one must be there.
  server: async ({}, provide) => {
    const server = await startServer();
    await provide(server);
    await server.stop();
  },
  admin: async ({ server }, provide) => provide(await createAccount(server, ADMIN_PHONE, 'Admin 1')),
  warehouse: async ({ server, admin }, provide) => provide(await createWarehouse(server, admin)),
  signIn: async ({ browser, server }, provide) => {
    const phones: BrowserContext[] = [];
    const crashes: Error[] = [];
    await provide(async ({ phone }, options) => {
      const context = await browser.newContext(options);
      phones.push(context);
      await context.addInitScript(installCamera);
      await context.addInitScript(recordVibrations);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      await page.goto(server.url);
      await page.getByLabel('Phone number').fill(phone);
      await press(page, 'Send code');
      await page.getByLabel('Code', { exact: true }).fill(await server.nextCode(phone));
      await press(page, 'Sign in');
      return page;
    });
    await Promise.all(phones.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});
