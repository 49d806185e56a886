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
