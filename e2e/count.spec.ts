import { randomUUID } from 'node:crypto';
import { catalogApi } from '@fieldops/domain/api/catalog';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import type { Task } from '@fieldops/domain/tasks/task';
import { expect, type Page } from '@playwright/test';
import { test as base } from './support/fixtures';
import { openTab, openTask, press, scanWhenAsked, shown } from './support/gestures';
import { BIN_A, BIN_B, TAPE } from './support/warehouse';

const GLOVES = { sku: 'GLOVE-M', name: 'Work gloves', barcode: 'GLOVE-M-1' };

interface Count {
  /** A worker's phone, open on a task to count bin A, which has 6 on record, and bin B, which has 4. */
  page: Page;
  task: Task;
  /** Somebody else moves tape from bin A to bin B. */
  moveOut(qty: number): Promise<void>;
  supervisor(): Promise<Page>;
}

const test = base.extend<{ count: Count }>({
  count: async ({ admin, warehouse, signIn }, provide) => {
    const { id: taskId, siteId, dueAt, lines } = await warehouse.moveTask(admin);
    const { id: lineId, itemId, fromLocationId, toLocationId } = lines[0]!;
    const send = async (change: object): Promise<void> => {
      const at = new Date().toISOString();
      const changes = [{ ...change, id: randomUUID(), at, fromLocationId, toLocationId }];
      const { results } = await admin.call(syncApi.push, { body: { sentAt: at, changes } });
      expect(results).toMatchObject([{ outcome: 'applied' }]);
    };
    await send({ kind: 'line', taskId, lineId, itemId, qty: 4 });
    await admin.call(catalogApi.createItem, { body: GLOVES });
    const worker = await warehouse.hire('Worker 1');
    const bins = [{ fromLocationId }, { fromLocationId: toLocationId }];
    const task = await admin.call(tasksApi.create, {
      body: { siteId, dueAt, type: 'reconcile', assigneeId: worker.id, lines: bins },
    });
    const page = await signIn(worker);
    await openTask(page, task.title);
    await provide({
      page,
      task,
      moveOut: (qty) => send({ kind: 'move', items: [{ itemId, qty }] }),
      supervisor: async () => {
        const office = await signIn(await warehouse.hire('Supervisor 1', 'supervisor'));
        await openTab(office, 'Dashboard');
        return office;
      },
    });
  },
});

async function key(page: Page, digit: number): Promise<void> {
  await press(page, `${digit}`);
  await press(page, 'Set');
}

async function countTape(page: Page, bin: string, digit: number): Promise<void> {
  await scanWhenAsked(page, 'Scan the bin', bin);
  await page.getByRole('button', { name: TAPE.name }).click();
  await key(page, digit);
}

test('check 7: counting 5 of 6 is a pending variance of −1, and approval makes the stock 5', async ({
  count,
  warehouse,
}) => {
  const { page } = count;
  await countTape(page, BIN_A, 5);
  await press(page, 'Submit');
  await expect(shown(page, 'Variance −1')).toBeVisible();

  const supervisor = await count.supervisor();
  await expect(shown(supervisor, 'Variance −1: 6 on record, 5 counted')).toBeVisible();
  expect(await warehouse.stock()).toMatchObject({ [BIN_A]: 6 });
  await press(supervisor, 'Approve');
  await expect.poll(() => warehouse.stock()).toMatchObject({ [BIN_A]: 5 });
  await expect(shown(supervisor, 'Variance −1')).toBeHidden();
});

test('6 on record, 5 counted, 4 move out, approve: 1, and the supervisor sees why', async ({ count, warehouse }) => {
  await countTape(count.page, BIN_A, 5);
  await press(count.page, 'Submit');
  await expect(shown(count.page, 'Recorded')).toBeVisible();
  await count.moveOut(4);

  const supervisor = await count.supervisor();
  await expect(shown(supervisor, '4 moved out since the count. Approving leaves 1.')).toBeVisible();
  await press(supervisor, 'Approve');
  await expect.poll(() => warehouse.stock()).toMatchObject({ [BIN_A]: 1 });
});

test('an unsubmitted count survives a restart, and is judged as of when it was entered', async ({
  count,
  warehouse,
}) => {
  const { page, task } = count;
  await countTape(page, BIN_A, 5);
  await page.reload();
  await count.moveOut(4);
  await openTask(page, task.title);
  await press(page, 'Submit');

  await expect(shown(page, '6 on record, 5 counted')).toBeVisible();
  await expect
    .poll(() => warehouse.task(task.id))
    .toMatchObject({ counts: [{ systemQty: 6, countedQty: 5, currentQty: 2 }] });
});

test('blank is not zero, an unexpected item is added, and a match approves itself', async ({ count, warehouse }) => {
  const { page, task } = count;
  const submit = page.getByRole('button', { name: 'Submit' });
  await scanWhenAsked(page, 'Scan the bin', GLOVES.barcode);
  await scanWhenAsked(page, 'Wrong item/location', BIN_A);
  await expect(submit).toBeDisabled();
  await scanWhenAsked(page, 'Count each item', GLOVES.barcode);
  await expect(page.getByRole('button', { name: 'Set' })).toBeDisabled();
  await key(page, 2);
  await expect(submit).toBeDisabled();
  await scanWhenAsked(page, 'Count each item', TAPE.barcode);
  await key(page, 6);
  await submit.click();
  await expect(shown(page, 'Variance +2')).toBeVisible();
  await countTape(page, BIN_B, 0);
  await submit.click();

  await expect
    .poll(() => warehouse.task(task.id))
    .toMatchObject({
      status: 'completed',
      counts: [
        { itemName: GLOVES.name, variance: 2, state: 'pending' },
        { itemName: TAPE.name, variance: 0, state: 'approved' },
        { locationCode: BIN_B, countedQty: 0, variance: -4, state: 'pending' },
      ],
    });
});

test('a bin is typed after two failed scans, and its count is discarded only after a question', async ({
  count: { page },
}) => {
  await press(page, "Can't scan");
  await expect(shown(page, 'Try once more')).toBeVisible();
  await press(page, "Can't scan");
  await page.getByLabel('Code', { exact: true }).fill(BIN_A.toLowerCase());
  await press(page, 'Use this code');
  await page.getByRole('button', { name: TAPE.name }).click();
  await key(page, 5);
  await scanWhenAsked(page, 'Submit this bin', BIN_B);
  await expect(shown(page, 'Wrong item/location')).toBeVisible();

  await press(page, 'Start this bin again');
  await press(page, 'Keep counting');
  await expect(page.getByRole('button', { name: 'Submit' })).toBeEnabled();
  await press(page, 'Start this bin again');
  await press(page, 'Discard');
  await scanWhenAsked(page, 'Scan the bin', BIN_A);
  await expect(shown(page, 'Not counted')).toBeVisible();
});

test('Recount changes no stock, and puts a new count of the bin in the pool', async ({ count, warehouse }) => {
  const { page } = count;
  await countTape(page, BIN_A, 5);
  await press(page, 'Submit');
  await press(page, 'Back');
  const supervisor = await count.supervisor();
  await press(supervisor, 'Recount');
  await expect(shown(supervisor, 'Variance −1')).toBeHidden();

  await openTab(page, 'Open Pool');
  await expect(shown(page, BIN_A)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  expect(await warehouse.stock()).toMatchObject({ [BIN_A]: 6 });
});
