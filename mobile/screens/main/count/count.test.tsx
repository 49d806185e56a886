import { randomUUID } from 'node:crypto';
import { stockApi } from '@fieldops/domain/api/stock';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openApp, scan, server, tap } from '@/testing/demo-app';

test('a bin is counted blind, item by item, and submitting shows its variances', async () => {
  const worker = await server.signIn('Worker 2');
  const { id, title, lines } = await server.assign('reconcile', worker);
  await openApp(worker);
  await tap(title);
  await scan(lines[0]!.fromCode!);
  expect(screen.queryByText(/on record/)).toBeNull();

  const items = screen.getAllByText('Not counted').length;
  for (let item = 0; item < items; item++) {
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    await tap('Not counted');
    await tap('0');
    await tap('Set');
  }
  await tap('Submit');

  expect(screen.getByText('Recorded')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Variance −/)).toHaveLength(items);
  const task = await worker.call(tasksApi.detail, { params: { id } });
  expect(task).toMatchObject({
    status: 'in_progress',
    linesFinished: 1,
    counts: Array(items).fill({ countedQty: 0, state: 'pending' }),
  });
});

test('a count that changes hands with no bin left can be completed', async () => {
  const [first, next] = [await server.signIn('Worker 1'), await server.signIn('Worker 2')];
  const supervisor = await server.signIn('Supervisor');
  const { id, lines } = await server.assign('reconcile', first);
  const [params, at] = [{ id }, new Date().toISOString()];
  const locationId = lines[0]!.fromLocationId!;
  const { levels } = await first.call(stockApi.levels, { query: { locationId } });
  const entries = levels.map(({ itemId, qty }) => ({ locationId, itemId, countedQty: qty }));
  const changes = [{ id: randomUUID(), at, kind: 'counts', taskId: id, entries }];
  await first.call(syncApi.push, { body: { sentAt: at, changes } });
  const body = { lines: [{ id: lines[0]!.id, fromLocationId: locationId }], assigneeId: next.user.id };
  const { title } = await supervisor.call(tasksApi.update, { params, body });

  await openApp(next);
  await tap(title);
  await tap('Complete');
  expect((await next.call(tasksApi.detail, { params })).status).toBe('completed');
});
