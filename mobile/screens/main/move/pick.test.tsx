import { tasksApi } from '@fieldops/domain/api/tasks';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { usePhone } from '@/stores/session';
import { openApp, scan, server, tap } from '@/testing/demo-app';

test('a pick takes no more than expected, and a line ends short with a reason', async () => {
  const worker = await server.signIn('Worker 2');
  const { id, siteId, title, lines } = await server.assign('pick', worker);
  const { itemId, fromCode, expectedQty } = lines[0]!;
  await openApp(worker);
  await tap(title);
  expect(screen.getByText('Line 1 of 3')).toBeOnTheScreen();
  await scan(fromCode!);
  await scan(usePhone.getState().present!.factsFor(siteId)!.stock.item(itemId!)!.barcode);
  await tap('One more');
  expect(screen.getByLabelText(`Quantity ${expectedQty}`)).toBeOnTheScreen();
  await tap('Confirm');
  await tap('Short');
  await tap('Not on the shelf');

  expect(screen.getByText('Line 3 of 3')).toBeOnTheScreen();
  expect((await worker.call(tasksApi.detail, { params: { id } })).lines).toMatchObject([
    { state: 'done', doneQty: expectedQty },
    { state: 'short', doneQty: 0, shortReason: 'Not on the shelf' },
    { state: 'pending' },
  ]);
});
