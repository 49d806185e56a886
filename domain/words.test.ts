import { expect, test } from 'vitest';
import { compareNames, distanceWords } from './words';

test.each([
  [344, '340 m'],
  [1140, '1.1 km'],
  [8_302_500, '8,303 km'],
])('%d metres read as %s', (metres, words) => expect(distanceWords(metres)).toBe(words));

test('names sort as people count, whatever their case', () => {
  expect(['Bolt M10', 'anchor', 'Bolt M5'].sort(compareNames)).toEqual(['anchor', 'Bolt M5', 'Bolt M10']);
});
