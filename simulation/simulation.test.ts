import { beforeAll, describe, expect, test } from 'vitest';
import { DIALECTS } from '../server/testing/databases';
import { HAPPENINGS, sumOf } from './journal';
import { type Report, simulate } from './run';

const CHANGES = 500;

describe('the simulation', () => {
  const reports: Report[] = [];

  beforeAll(async () => {
    for (const seed of [1, 2, 3, 4]) reports.push(await simulate({ seed, changes: CHANGES, database: 'sqlite' }));
  }, 300_000);

  test('loses nothing, and meets every fault and outcome on the way', () => {
    const tally = sumOf(reports.map((report) => report.tally));
    expect(HAPPENINGS.filter((happening) => tally[happening] === 0)).toEqual([]);
  });

  test('gives each seed a trace of its own', () => {
    expect(new Set(reports.map(({ trace }) => trace)).size).toBe(reports.length);
  });

  test.each(DIALECTS)('gives the same trace when a seed is run again on %s', { timeout: 300_000 }, async (database) => {
    expect(await simulate({ seed: 1, changes: CHANGES, database })).toEqual(reports[0]);
  });
});
