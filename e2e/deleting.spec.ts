import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { openTab, press, shown } from './support/gestures';
import { BIN_A, TAPE } from './support/warehouse';

const RECORDS = [
  { list: 'Items', noun: 'item', name: TAPE.name, field: 'Name' },
  { list: 'Locations', noun: 'location', name: BIN_A, field: 'Code' },
  { list: 'Sites', noun: 'site', name: 'North Warehouse', field: 'Name' },
];

async function openRecord(page: Page, list: string, name: string): Promise<void> {
  await page.getByRole('radio', { name: list }).click();
  await page.getByRole('button', { name }).click();
}

async function deleteRecord(page: Page, noun: string): Promise<void> {
  await press(page, `Delete ${noun}`);
  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeVisible();
  await press(page, `Delete ${noun}`);
}

for (const [cause, maker] of [
  ['Putaway #1 is still open and needs it', 'putawayTask'],
  ['it has 10 units in stock', 'moveTask'],
] as const) {
  test(`deleting is blocked on screen: ${cause}`, async ({ admin, warehouse, signIn }) => {
    await warehouse[maker](admin);
    const page = await signIn(admin);
    await openTab(page, 'Catalog');
    for (const { list, noun, name } of RECORDS) {
      await openRecord(page, list, name);
      await deleteRecord(page, noun);
      await expect(shown(page, `${name} cannot be deleted: ${cause}.`)).toBeVisible();
      await press(page, 'Close');
    }
  });
}

test('an unused item, location and site are each renamed, then deleted', async ({ admin, warehouse: _, signIn }) => {
  const page = await signIn(admin);
  await openTab(page, 'Catalog');
  for (const { list, noun, name, field } of RECORDS) {
    const renamed = `OLD-${noun}`;
    await openRecord(page, list, name);
    await page.getByLabel(field, { exact: true }).fill(renamed);
    await press(page, 'Save');
    await openRecord(page, list, renamed);
    await deleteRecord(page, noun);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('button', { name: renamed })).toBeHidden();
  }
  await expect(shown(page, 'No sites yet — create one')).toBeVisible();
});
