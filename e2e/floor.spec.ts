import AxeBuilder from '@axe-core/playwright';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { expect, type Page } from '@playwright/test';
import { test as base } from './support/fixtures';
import { openTab, press, scanWhenAsked, shown } from './support/gestures';
import { BIN_A, BIN_B, TAPE, type Warehouse } from './support/warehouse';

/** A worker on My Tasks, with a task to move 4 of the 10 in bin A. */
const test = base.extend<{ floor: { page: Page; taskId: string } }>({
  floor: async ({ warehouse, signIn }, provide) => {
    const worker = await warehouse.hire('Worker 1');
    const task = await warehouse.moveTask(worker);
    const page = await signIn(worker);
    await expect(shown(page, task.title)).toBeVisible();
    await provide({ page, taskId: task.id });
  },
});

const HOME = 'Scan a bin or an item';

async function scan(page: Page, code: string, end = 'Enter'): Promise<void> {
  await page.keyboard.type(code);
  await page.keyboard.press(end);
}

/** Runs the steps with the server out of reach, then checks what reached the ledger. */
async function offline(page: Page, warehouse: Warehouse, steps: () => Promise<void>, a: number, b: number) {
  await page.context().setOffline(true);
  await steps();
  await expect(shown(page, /Offline · \d+ changes? waiting/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, /Offline/)).toBeHidden({ timeout: 20_000 });
  expect(await warehouse.stock()).toEqual({ [BIN_A]: a, [BIN_B]: b });
}

async function runTask(page: Page): Promise<void> {
  await scanWhenAsked(page, HOME, BIN_A);
  await scanWhenAsked(page, 'Scan the item', TAPE.barcode);
  await scanWhenAsked(page, 'Scan the destination', BIN_B);
  await expect(shown(page, /Moved 4/)).toBeVisible();
}

/** Bin A is the task's source, so it is reached through the item. */
async function openBinA(page: Page): Promise<void> {
  await scanWhenAsked(page, HOME, TAPE.barcode);
  await page.getByRole('button', { name: `${BIN_A} 10` }).click();
  await expect(shown(page, 'Scan an item to move it')).toBeVisible();
}

test('a task takes three scans and no tap, offline', async ({ floor: { page }, warehouse }) => {
  await offline(page, warehouse, () => runTask(page), 6, 4);
});

test('a move without a task takes four actions, offline', async ({ floor: { page, taskId }, warehouse, admin }) => {
  await admin.call(tasksApi.cancel, { id: taskId });
  await expect(shown(page, 'A supervisor cancelled this task.')).toBeVisible();
  const steps = async (): Promise<void> => {
    await scanWhenAsked(page, HOME, BIN_A);
    await scanWhenAsked(page, 'Scan an item to move it', TAPE.barcode);
    await expect(page.getByLabel('Quantity 1', { exact: true })).toBeVisible();
    await press(page, 'One more');
    // The scanner's Enter must not press the button that was just tapped.
    await scanWhenAsked(page, '2 × Packing tape', BIN_B);
    await expect(shown(page, /Moved 2/)).toBeVisible();
  };
  await offline(page, warehouse, steps, 8, 2);
});

test('Move everything asks before it takes promised stock, offline', async ({ floor: { page }, warehouse }) => {
  const steps = async (): Promise<void> => {
    await openBinA(page);
    await press(page, 'Move everything');
    await scanWhenAsked(page, 'Scan the destination', BIN_B);
    await expect(page.getByRole('dialog')).toContainText('4 promised to Move #2');
    await press(page, 'Move it anyway');
  };
  await offline(page, warehouse, steps, 0, 10);
});

test('a move is undone offline, and says what to carry back', async ({ floor: { page }, warehouse }) => {
  const steps = async (): Promise<void> => {
    await runTask(page);
    await press(page, 'Undo');
    await expect(shown(page, `Carry 4 × Packing tape from ${BIN_B} back to ${BIN_A}.`)).toBeVisible();
    await press(page, 'Undo the move');
    await expect(shown(page, 'The move is undone')).toBeVisible();
    await expect(shown(page, 'Offline · 2 changes waiting')).toBeVisible();
  };
  await offline(page, warehouse, steps, 10, 0);
  expect(await warehouse.moves()).toMatchObject([{ qty: 4, undone: true }]);
});

test('fast, pasted and Tab-ended scans each count once, also over the keypad', async ({ floor: { page } }) => {
  await openBinA(page);
  for (let count = 0; count < 7; count++) await scan(page, TAPE.barcode);
  await scan(page, TAPE.barcode, 'Tab');
  await page.evaluate((code) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', code);
    document.body.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }, TAPE.barcode);
  await press(page, 'Quantity 9');
  await scanWhenAsked(page, 'From 1 to 10', TAPE.barcode);
  await expect(page.getByLabel('Quantity 10')).toBeVisible();
});

test('an unknown code says so', async ({ floor: { page } }) => {
  await scanWhenAsked(page, HOME, 'NO-SUCH-CODE');
  await expect(shown(page, 'NO-SUCH-CODE is no bin or item at this site.')).toBeVisible();
});

test('a worker whose task is cancelled is told where to put the goods back', async ({ floor, admin }) => {
  await scanWhenAsked(floor.page, HOME, BIN_A);
  await scanWhenAsked(floor.page, 'Scan the item', TAPE.barcode);
  await expect(shown(floor.page, 'Scan the destination')).toBeVisible();
  await admin.call(tasksApi.cancel, { id: floor.taskId });
  await expect(shown(floor.page, `Put 4 × Packing tape back in ${BIN_A}.`)).toBeVisible();
});

test('a shortfall reaches the supervisor, and its outcome the worker', async ({ floor: { page }, admin, signIn }) => {
  await openBinA(page);
  await scan(page, TAPE.barcode);
  await press(page, 'Shelf holds less');
  const office = await signIn(admin);
  await shown(office, `Less Packing tape in ${BIN_A}`).click();
  await press(office, 'Raise a count');
  await press(page, 'Back');
  await expect(shown(page, 'A count was raised')).toBeVisible();
});

for (const theme of ['Dark', 'Light']) {
  test(`the move screens fit 360 × 640 with large text, and pass axe: ${theme}`, async ({ floor: { page } }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await openTab(page, 'Profile');
    await page.getByRole('radio', { name: theme }).click();
    await openTab(page, 'My Tasks');
    // Text is sized in pixels on the web, so a phone's 130% setting is imitated in the style sheet.
    await page.evaluate(() => {
      for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
        if (!(rule instanceof CSSStyleRule) || !rule.style.fontSize.endsWith('px')) continue;
        rule.style.fontSize = `${parseFloat(rule.style.fontSize) * 1.3}px`;
      }
    });
    const check = async (nextStep: string): Promise<void> => {
      await expect(shown(page, nextStep)).toBeInViewport({ ratio: 1 });
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))).toEqual([]);
    };
    await page.getByRole('button', { name: /^Move 4/ }).click();
    await check('Scan the source bin');
    await scan(page, BIN_A);
    await scan(page, TAPE.barcode);
    await check('Scan the destination');
    await scan(page, 'WRONG');
    await check('Wrong item/location');
    await scan(page, BIN_B);
    await check('Back to My Tasks');
    await scan(page, BIN_B);
    await check('Scan an item to move it');
    await scan(page, TAPE.barcode);
    await check('Scan the destination');
  });
}
