import { expect, test } from 'vitest';
import { TestFloor } from '../testing/floor';
import { countRows, NO_COUNT } from './count-flow';

const names = (inA: Record<string, number>, counts = {}) =>
  countRows({ ...NO_COUNT, binId: 'A', counts }, new TestFloor(inA)).map(({ name }) => name);

test('a bin lists what is on record by name', () => {
  expect(names({ Tape: 1, Glue: 1 }, { Tape: null })).toEqual(['Glue', 'Tape']);
});

test('an unexpected item comes after what is on record', () => {
  expect(names({ Tape: 1 }, { Glue: null })).toEqual(['Tape', 'Glue']);
});
