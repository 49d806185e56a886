import { randomUUID } from 'node:crypto';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { openTask, press, scanWhenAsked, shown } from './support/gestures';
import { BIN_A, BIN_B, TAPE } from './support/warehouse';

test('a pick runs in path order, never takes more than expected, and ends short with a reason', async ({
  admin,
  warehouse,
  signIn,
}) => {
  // Moving 4 of its 10 leaves 6 in bin A and 4 in bin B.
  const { id: taskId, siteId, dueAt, lines } = await warehouse.moveTask(admin);
  const { id: lineId, itemId, fromLocationId, toLocationId } = lines[0]!;
  const at = new Date().toISOString();
  const move = { kind: 'line', id: randomUUID(), at, taskId, lineId, itemId, fromLocationId, toLocationId, qty: 4 };
  await admin.call(syncApi.push, { body: { sentAt: at, changes: [move] } });
  const worker = await warehouse.hire('Worker 1');
  const againstThePath = [
    { itemId, fromLocationId: toLocationId, expectedQty: 3 },
    { itemId, fromLocationId, expectedQty: 2 },
  ];
  const task = await admin.call(tasksApi.create, {
    body: { siteId, dueAt, type: 'pick', assigneeId: worker.id, lines: againstThePath },
  });

  const page = await signIn(worker);
  await openTask(page, task.title);
  await expect(shown(page, 'Then 2 × Packing tape')).toBeVisible();
  await scanWhenAsked(page, 'Scan the source bin', BIN_A);
  await scanWhenAsked(page, 'Scan the item', TAPE.barcode);
  await scanWhenAsked(page, 'Check the quantity', TAPE.barcode);
  await press(page, 'One more');
  await expect(page.getByRole('alert')).toContainText('2');
  await press(page, 'Confirm');
  await expect(shown(page, 'Picked 2 × Packing tape')).toBeVisible();

  await scanWhenAsked(page, 'Scan the source bin', BIN_B);
  await scanWhenAsked(page, 'Scan the item', TAPE.barcode);
  await press(page, 'One less');
  await press(page, 'Short');
  await press(page, 'Damaged');
  await press(page, 'Confirm');
  await press(page, 'Complete');

  await expect
    .poll(() => warehouse.task(task.id))
    .toMatchObject({
      status: 'completed',
      lines: [
        { fromCode: BIN_A, doneQty: 2, state: 'done' },
        { fromCode: BIN_B, doneQty: 2, state: 'short', shortReason: 'Damaged' },
      ],
    });
  expect(await warehouse.stock()).toEqual({ [BIN_A]: 4, [BIN_B]: 2 });
});
