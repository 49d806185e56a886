import { expect, test } from 'vitest';
import { checkPlace, freshPlace } from './geo';
import { FIX_LIFETIME_MS } from './limits';

const SITE = { lat: 0, lng: 0 };
const north = (metres: number, accuracy = 0) => ({ lat: metres / 111_195, lng: 0, accuracy });

test('a fix counts for under 2 minutes, also when the clock is set back', () => {
  const ages = [0, FIX_LIFETIME_MS - 1, FIX_LIFETIME_MS, -FIX_LIFETIME_MS];
  expect(ages.map((age) => freshPlace({ ...north(0), at: 0 }, age))).toEqual([
    north(0),
    north(0),
    undefined,
    undefined,
  ]);
});

test.each([
  ['no fix', undefined, undefined, 'no_location'],
  ['299 m', north(299), undefined, null],
  ['299 m, with a note that was not needed', north(299), 'Note', null],
  ['500 m, give or take 201', north(500, 201), undefined, null],
  ['301 m, with a note', north(301), 'Note', 'override'],
  ['near where the site used to be', { ...north(900), target: north(800) }, undefined, 'no_location'],
])('%s', (_, place, note, flag) => {
  expect(checkPlace(place, SITE, note)).toBe(flag);
});

test.each([north(301), { ...north(301), target: SITE }])('301 m with no note is refused', (place) => {
  expect(() => checkPlace(place, SITE, undefined)).toThrow('You are 301 m away');
});

test('a long way is given in kilometres', () => {
  expect(() => checkPlace(north(14_000), SITE, undefined)).toThrow('You are 14.0 km away');
});
