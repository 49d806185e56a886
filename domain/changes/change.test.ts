import { expect, test } from 'vitest';
import { changeSchema } from './change';

const failed = {
  kind: 'failed',
  id: '6f1c2b1e-0000-4000-8000-000000000001',
  at: '2030-01-07T06:00:00Z',
  taskId: 'task',
  photoId: 'photo',
};

test.each([
  ['customer_absent', 'customer_absent'],
  ['customer absent', 'customer_absent'],
  ['wrong address', 'wrong_address'],
  ['no reason', undefined],
  [7, undefined],
])('the reason %s for a failed delivery is read as %s', (reason, read) => {
  expect(changeSchema.safeParse({ ...failed, reason }).data).toEqual(read && { ...failed, reason: read });
});
