import { Command, InvalidArgumentError, Option } from 'commander';
import type { Dialect } from '../server/db/driver';
import { sumOf, type Tally } from './journal';
import { simulate } from './run';

const CHANGES_PER_SEED = 2000;

function wholeNumber(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Use a whole number from 1 to 999999999.');
  return Number(text);
}

const options = new Command('npm run simulate --')
  .description('Runs phones against the server under faults, and checks that no unit is lost.')
  .option('--seed <number>', `the first seed; each makes up to ${CHANGES_PER_SEED} changes`, wholeNumber, 1)
  .option('--changes <number>', 'how many changes to make in all', wholeNumber, 10_000)
  .addOption(new Option('--database <name>').choices(['sqlite', 'postgres']).default('sqlite'))
  .option('--trace', 'print every event')
  .parse()
  .opts<{ seed: number; changes: number; database: Dialect; trace?: boolean }>();

// Every refusal is an Error, and taking its stack is slow.
if (!options.trace) Error.stackTraceLimit = 0;

const tallies: Tally[] = [];
for (let [seed, left] = [options.seed, options.changes]; left > 0; seed++, left -= CHANGES_PER_SEED) {
  const changes = Math.min(left, CHANGES_PER_SEED);
  try {
    const { tally, trace } = await simulate({
      ...options,
      seed,
      changes,
      print: options.trace ? console.log : undefined,
    });
    console.log(`Seed ${seed} passed: ${tally['change saved']} changes, trace ${trace}`);
    tallies.push(tally);
  } catch (error) {
    console.error(`Seed ${seed} FAILED: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
for (const [happening, times] of Object.entries(sumOf(tallies)))
  console.log(`${String(times).padStart(10)}  ${happening}`);
console.log(`${tallies.length} seeds passed in ${process.uptime().toFixed(0)} s.`);
