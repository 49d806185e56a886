import { beforeAll, describe, expect, test } from 'vitest';
import { DIALECTS } from '../server/testing/databases';
import { HAPPENINGS } from './journal';
import { type Report, simulate } from './run';

const CHANGES = 500;

describe('the simulation', () => {
  const reports: Report[] = [];
  const unmet = () => HAPPENINGS.filter((happening) => reports.every(({ tally }) => !tally[happening]));

  beforeAll(async () => {
    // Any edit to the engine shifts what a seed meets, so a rare happening may take a few more.
    for (let seed = 1; seed <= 4 || (seed <= 12 && unmet().length > 0); seed++)
      reports.push(await simulate({ seed, changes: CHANGES, database: 'sqlite' }));
  }, 300_000);

  test('loses nothing, and meets every fault and outcome on the way', () => {
    expect(unmet()).toEqual([]);
  });

  test('gives each seed a trace of its own', () => {
    expect(new Set(reports.map(({ trace }) => trace)).size).toBe(reports.length);
  });

  test.each(DIALECTS)('gives the same trace when a seed is run again on %s', { timeout: 300_000 }, async (database) => {
    expect(await simulate({ seed: 1, changes: CHANGES, database })).toEqual(reports[0]);
  });
});
