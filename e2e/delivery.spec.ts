import AxeBuilder from '@axe-core/playwright';
import { tasksApi } from '@fieldops/domain/api/tasks';
import type { Task } from '@fieldops/domain/tasks/task';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Account } from './support/account';
import { allowCamera, colourOf, denyCamera, showColourToCamera } from './support/camera';
import { test as base } from './support/fixtures';
import { openTab, openTask, press, shown } from './support/gestures';
import { DELIVERY } from './support/warehouse';

interface Round {
  page: Page;
  task: Task;
  driver: Account;
}

const test = base.extend<{ round: Round; supervisor: Page }>({
  round: async ({ warehouse, signIn }, provide) => {
    const driver = await warehouse.hire('Worker 1');
    const task = await warehouse.deliveryTask(driver);
    await provide({ page: await signIn(driver), task, driver });
  },
  supervisor: async ({ warehouse, signIn }, provide) =>
    provide(await signIn(await warehouse.hire('Supervisor 1', 'supervisor'))),
});

const RECONNECTED = { timeout: 20_000 };
const button = (page: Page, name: string): Locator => page.getByRole('button', { name, exact: true });
const picture = (page: Page, name: string): Locator => page.getByRole('img', { name }).first().locator('img');

async function arrive(page: Page, card: string = DELIVERY.destAddress): Promise<void> {
  await openTask(page, card);
  await press(page, 'Start');
  await press(page, 'Arrived');
}

async function takePhoto(page: Page, colour: 'red' | 'blue' = 'red'): Promise<void> {
  await showColourToCamera(page, colour);
  await expect.poll(() => colourOf(page.locator('video'))).toBe(colour);
  await press(page, 'Take photo');
  await expect(button(page, 'Retake')).toBeVisible();
}

async function deliverByName(page: Page, colour?: 'red' | 'blue'): Promise<void> {
  await press(page, 'Delivered');
  await takePhoto(page, colour);
  await page.getByLabel("Recipient's name").fill('Recipient 1');
  await press(page, 'Confirm delivery');
}

async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('radio', { name: 'By code' }).click();
  await page.getByLabel("Customer's 4-digit code").fill(code);
  await press(page, 'Confirm delivery');
}

async function openFinished(supervisor: Page, status: string): Promise<void> {
  await supervisor.getByRole('button', { name: new RegExp(`^${status}: `) }).click();
  await openTask(supervisor, 'Deliver 1 package');
}

async function expectPhoto(page: Page, name: string, colour: string): Promise<void> {
  await expect.poll(() => colourOf(picture(page, name))).toBe(colour);
}

test('check 8: a delivery made offline is queued, then completes with its photo', async ({
  round: { page, task },
  warehouse,
  supervisor,
}) => {
  await arrive(page);
  await expect.poll(async () => (await warehouse.task(task.id)).status).toBe('in_progress');
  await page.context().setOffline(true);
  await deliverByName(page);
  await expect(shown(page, 'Queued · saved on this phone')).toBeVisible();
  expect((await warehouse.task(task.id)).status).toBe('in_progress');

  await page.context().setOffline(false);
  await expect(shown(page, 'Recorded')).toBeVisible(RECONNECTED);
  await openFinished(supervisor, 'Completed');
  await expectPhoto(supervisor, 'Proof photo', 'red');
  await expect(shown(supervisor, 'Recipient 1')).toBeVisible();
});

test('check 9: code 1111 is rejected and the task stays in progress', async ({ round: { page, task }, warehouse }) => {
  await arrive(page);
  await press(page, 'Delivered');
  await takePhoto(page);
  await enterCode(page, '1111');
  await expect(shown(page, 'That is not the delivery code. 4 tries left.')).toBeVisible();
  expect((await warehouse.task(task.id)).status).toBe('in_progress');
  expect(await page.evaluate(() => window.vibrations)).toHaveLength(1);

  await enterCode(page, DELIVERY.otp);
  await expect(shown(page, 'Recorded')).toBeVisible();
  expect((await warehouse.task(task.id)).proofs.map(({ kind }) => kind).sort()).toEqual(['otp', 'photo']);
});

test('check 11: with location denied, a delivery completes flagged "no location"', async ({
  round: { page, task },
  warehouse,
  supervisor,
}) => {
  const position = await page.evaluate(
    () => new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, ({ code }) => resolve(code))),
  );
  expect(position, 'PERMISSION_DENIED').toBe(1);
  await arrive(page);
  await deliverByName(page);
  await expect(shown(page, 'Recorded')).toBeVisible();
  expect((await warehouse.task(task.id)).proofs).toMatchObject([{ flag: 'no_location' }, { flag: 'no_location' }]);
  await openFinished(supervisor, 'Completed');
  await expect(shown(supervisor, 'no location')).toBeVisible();
});

test("two deliveries finished offline, sent together: each photo on its own task and on the supervisor's screen", async ({
  round: { page, driver },
  warehouse,
  supervisor,
}) => {
  await warehouse.deliveryTask(driver, { lines: [] });
  const stops = [
    ['Deliver 1 package', 'red'],
    ['Deliver an order', 'blue'],
  ] as const;
  await expect(shown(page, 'Deliver an order')).toBeVisible();
  await page.context().setOffline(true);
  for (const [title, colour] of stops) {
    await arrive(page, title);
    await deliverByName(page, colour);
    await press(page, 'Back to My Tasks');
  }
  await expect(page.getByText('Queued', { exact: true })).toHaveCount(2);
  await page.context().setOffline(false);
  await expect(page.getByText('Queued', { exact: true })).toHaveCount(0, RECONNECTED);

  await supervisor.getByRole('button', { name: 'Completed: 2' }).click();
  for (const [title, colour] of stops) {
    await openTask(supervisor, title);
    await expectPhoto(supervisor, 'Proof photo', colour);
    await press(supervisor, 'Back');
  }
});

test('a photo outlasts a reload, before it is handed in and while it waits', async ({
  round: { page },
  supervisor,
}) => {
  await arrive(page);
  await page.route('**/api/**', (route) => route.abort());
  await press(page, 'Delivered');
  await takePhoto(page);
  await press(page, 'Retake');
  await page.getByLabel("Recipient's name").fill('Recipient 1');
  await takePhoto(page, 'blue');
  await page.reload();
  await openTask(page, DELIVERY.destAddress);
  await press(page, 'Delivered');
  await expectPhoto(page, 'Your photo', 'blue');
  await press(page, 'Confirm delivery');
  await expect(shown(page, 'Queued')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Queued')).toBeVisible();

  await page.unrouteAll();
  await expect(shown(page, 'Queued')).toBeHidden(RECONNECTED);
  await openFinished(supervisor, 'Completed');
  await expectPhoto(supervisor, 'Proof photo', 'blue');
});

test('a code whose answer is lost never shows as delivered, and its refusal outlasts a reload', async ({
  round: { page },
}) => {
  await arrive(page);
  await press(page, 'Delivered');
  await takePhoto(page);
  await page.route('**/api/changes', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await enterCode(page, '1111');
  await expect(shown(page, 'The code is not checked yet')).toBeVisible();
  await expect(button(page, 'Retake')).toBeDisabled();
  await page.reload();
  await expect(page.getByRole('button', { name: DELIVERY.destAddress })).toContainText('In progress');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(shown(page, 'That is not the delivery code. 4 tries left.')).toBeVisible(RECONNECTED);
});

test('a failed delivery needs a photo and a reason, and text for "Other"', async ({ round: { page }, supervisor }) => {
  await arrive(page);
  await press(page, 'Failed');
  await expect(button(page, 'Confirm failure')).toBeDisabled();
  await takePhoto(page);
  await expect(shown(page, 'Choose a reason.')).toBeVisible();
  await page.getByRole('radio', { name: 'Other' }).click();
  await press(page, 'Confirm failure');
  await expect(shown(page, 'Say what happened')).toBeVisible();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  await page.getByLabel('What happened').fill('Gate locked');
  await press(page, 'Confirm failure');
  await expect(shown(page, 'Recorded')).toBeVisible();
  await openFinished(supervisor, 'Failed');
  await expect(shown(supervisor, 'Other: Gate locked')).toBeVisible();
  await expectPhoto(supervisor, 'Proof photo', 'red');
});

test('with the camera denied, a delivery cannot end until it is allowed', async ({ round: { page } }) => {
  await denyCamera(page);
  await arrive(page);
  await press(page, 'Delivered');
  await page.getByLabel("Recipient's name").fill('R');
  await press(page, 'Allow the camera');
  await expect(shown(page, 'A delivery cannot end without a photo')).toBeVisible();
  await expect(button(page, 'Confirm delivery')).toBeDisabled();

  await allowCamera(page);
  await press(page, 'Allow the camera');
  await takePhoto(page);
  await press(page, 'Confirm delivery');
  await expect(shown(page, 'Use at least 2 characters')).toBeVisible();
  await page.getByLabel("Recipient's name").fill('Recipient 1');
  await press(page, 'Confirm delivery');
  await expect(shown(page, 'Recorded')).toBeVisible();
});

test('a delivery cancelled while its proof waits is kept read-only, and the worker is told', async ({
  round: { page, task },
  admin,
}) => {
  await arrive(page);
  await page.context().setOffline(true);
  await deliverByName(page);
  await expect(shown(page, 'Queued')).toBeVisible();
  await admin.call(tasksApi.cancel, { id: task.id });
  await page.context().setOffline(false);
  await expect(shown(page, 'This task is no longer yours')).toBeVisible(RECONNECTED);
  await expect(shown(page, 'A supervisor cancelled this task.')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await page.getByRole('button', { name: /changes? refused/ }).click();
  await expect(shown(page, 'Received by Recipient 1')).toBeVisible();
  await expectPhoto(page, 'Your photo', 'red');
});

test("distances are from the site with no position, and from the phone's with one", async ({
  round: { page },
  warehouse,
}) => {
  await warehouse.pickupTask();
  await openTab(page, 'Open Pool');
  await expect(shown(page, '1 Dock Road')).toBeVisible();
  await expect(shown(page, /m away/)).toBeHidden();
  await openTab(page, 'My Tasks');
  await openTask(page, DELIVERY.destAddress);
  await expect(shown(page, DELIVERY.customerName)).toBeVisible();
  await expect(shown(page, '1.1 km · 3 min')).toBeVisible();

  await page.context().grantPermissions(['geolocation', 'camera']);
  await page.context().setGeolocation({ latitude: 38.93, longitude: DELIVERY.destLng });
  await page.reload();
  await openTab(page, 'Open Pool');
  await expect(shown(page, '3.3 km away')).toBeVisible();
  await openTab(page, 'My Tasks');
  await openTask(page, DELIVERY.destAddress);
  await expect(shown(page, '2.2 km · 6 min')).toBeVisible();
});

test('far from the door, a proof asks for an override note, and backing out loses nothing', async ({
  warehouse,
  signIn,
}) => {
  const driver = await warehouse.hire('Worker 1');
  const task = await warehouse.deliveryTask(driver);
  const geolocation = { latitude: 38.93, longitude: DELIVERY.destLng };
  const page = await signIn(driver, { geolocation, permissions: ['geolocation', 'camera'] });
  await arrive(page);
  await deliverByName(page);
  await expect(shown(page, `You are 2.2 km from ${DELIVERY.destAddress}`)).toBeVisible();
  await press(page, 'Not now');
  await press(page, 'Confirm delivery');
  await page.getByLabel('Supervisor override note').fill('Agreed by phone');
  await press(page, 'Confirm with override');
  await expect(shown(page, 'Recorded')).toBeVisible();
  expect((await warehouse.task(task.id)).proofs).toMatchObject([{ flag: 'override' }, { flag: 'override' }]);
});
