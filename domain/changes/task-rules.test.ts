import { expect, test } from 'vitest';
import { planCounts } from './task-rules';

test('counting one bin leaves an unvisited bin to be counted, even with nothing on record', () => {
  const lines = ['a', 'b'].map((id) => ({ id, fromLocationId: id, state: 'pending' }));
  const task = { type: 'reconcile', status: 'in_progress', lines };
  const plan = planCounts({ entries: [], visitedIds: ['a'] }, task, { unitsIn: () => 0 });
  expect(plan.task.lines.map(({ state }) => state)).toEqual(['done', 'pending']);
  expect(plan.task.status).toBe('in_progress');
});
