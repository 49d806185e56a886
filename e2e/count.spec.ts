import { randomUUID } from 'node:crypto';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { openTab, openTask, press, scanWhenAsked, shown } from './support/gestures';
import { BIN_A, BIN_B, TAPE } from './support/warehouse';

test('check 7: counting 5 of 6 is a pending variance of −1, and approval makes the stock 5', async ({
  admin,
  warehouse,
  signIn,
}) => {
  // Moving 4 of its 10 leaves 6 in bin A.
  const { id: taskId, siteId, dueAt, lines } = await warehouse.moveTask(admin);
  const { id: lineId, itemId, fromLocationId, toLocationId } = lines[0]!;
  const at = new Date().toISOString();
  const move = { kind: 'line', id: randomUUID(), at, taskId, lineId, itemId, fromLocationId, toLocationId, qty: 4 };
  await admin.call(syncApi.push, { body: { sentAt: at, changes: [move] } });
  const worker = await warehouse.hire('Worker 1');
  const { title } = await admin.call(tasksApi.create, {
    body: { siteId, dueAt, type: 'reconcile', assigneeId: worker.id, lines: [{ fromLocationId }] },
  });

  const page = await signIn(worker);
  await openTask(page, title);
  await scanWhenAsked(page, 'Scan the bin', BIN_B);
  await scanWhenAsked(page, 'Wrong item/location', BIN_A);
  await expect(page.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await page.getByRole('button', { name: TAPE.name }).click();
  await press(page, '5');
  await press(page, 'Set');
  await press(page, 'Submit');
  await expect(shown(page, 'Variance −1')).toBeVisible();

  const supervisor = await signIn(await warehouse.hire('Supervisor 1', 'supervisor'));
  await openTab(supervisor, 'Dashboard');
  await expect(shown(supervisor, 'Variance −1: 6 on record, 5 counted')).toBeVisible();
  expect(await warehouse.stock()).toMatchObject({ [BIN_A]: 6 });
  await press(supervisor, 'Approve');
  await expect.poll(() => warehouse.stock()).toMatchObject({ [BIN_A]: 5 });
  await expect(shown(supervisor, 'Variance −1')).toBeHidden();
});
