import { expect, test } from 'vitest';
import { gathered, WRITES } from './gathered';

function doubler(failure = new Error('Thirteen')) {
  const groups = [];
  const double = gathered(async (numbers) => {
    groups.push(numbers);
    if (numbers.includes(13)) throw failure;
    return numbers.map((number) => 2 * number);
  }, WRITES);
  const all = async (...numbers) =>
    (await Promise.allSettled(numbers.map(double))).map(({ value, reason }) => value ?? reason.message);
  return { groups, all };
}

test('calls that arrive together are served as one group, and each gets its own answer', async () => {
  const { groups, all } = doubler();
  expect(await all(1, 2, 3)).toEqual([2, 4, 6]);
  expect(await all(4)).toEqual([8]);
  expect(groups).toEqual([[1, 2, 3], [4]]);
});

test('a crowd is served in bounded groups, in order', async () => {
  const { groups, all } = doubler();
  const numbers = Array.from({ length: 300 }, (_, index) => 100 + index);
  await all(...numbers);
  expect(groups.map(({ length }) => length)).toEqual([128, 128, 44]);
  expect(groups.flat()).toEqual(numbers);
});

test('a call that fails its group fails alone', async () => {
  expect(await doubler().all(1, 13, 2)).toEqual([2, 'Thirteen', 4]);
});

test('an outage fails the group at once', async () => {
  const { groups, all } = doubler(Object.assign(new Error('Full'), { code: 'SQLITE_FULL' }));
  expect(await all(1, 13)).toEqual(['Full', 'Full']);
  expect(groups).toHaveLength(1);
});

test('a call never joins a group that has started, and groups of writes never overlap', async () => {
  const log = [];
  let late;
  const write = gathered(async (names) => {
    log.push(`start ${names}`);
    late ??= write('late');
    await new Promise((resolve) => setTimeout(resolve, 20));
    log.push(`end ${names}`);
    return names;
  }, WRITES);
  await write('first');
  await late;
  expect(log).toEqual(['start first', 'end first', 'start late', 'end late']);
});
