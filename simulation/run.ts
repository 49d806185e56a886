import { buildApp } from '../server/app';
import type { Dialect } from '../server/db/driver';
import { scratchStore } from '../server/testing/databases';
import { Backend } from './backend';
import { Book } from './book';
import { Dice } from './dice';
import { Journal, type Tally } from './journal';
import { openPremises } from './premises';
import { Scheduler } from './scheduler';
import { Shift } from './shift';
import { CALM } from './world';

const CHANGES_PER_ROUND = 500;

export interface RunOptions {
  seed: number;
  changes: number;
  database: Dialect;
  /** Told each line of the trace. */
  print?(line: string): void;
}

export interface Report {
  tally: Tally;
  /** A hash of the whole trace. */
  trace: string;
}

/** One warehouse on a database of its own. Throws at the first thing that is wrong. One run at a time in a process. */
export async function simulate({ seed, changes, database, print }: RunOptions): Promise<Report> {
  const { store, discard } = await scratchStore(database);
  const app = await buildApp({ store, sendCode: async () => undefined, logger: { level: 'error' } });
  await app.ready();
  const dice = new Dice(seed);
  const scheduler = new Scheduler(dice);
  const now = (): number => scheduler.now;
  const journal = new Journal(now, print);
  try {
    await scheduler.inCharge(async () => {
      const backend = new Backend(app, store);
      const premises = await openPremises(backend, dice, dice.between(4, 12));
      const book = new Book(store.db, journal, now, premises.opening);
      const clocksJump = seed % 4 === 0;
      const shift = new Shift({ dice, scheduler, journal, backend, premises, book, clocksJump, weather: CALM });
      for (let left = changes; left > 0; left -= CHANGES_PER_ROUND)
        await shift.round(Math.min(left, CHANGES_PER_ROUND));
      await shift.close();
    });
  } catch (cause) {
    const replay = `npm run simulate -- --seed ${seed} --changes ${changes} --database ${database} --trace`;
    throw new Error(`${cause instanceof Error ? cause.message : cause}\nReplay it with: ${replay}`, { cause });
  } finally {
    await app.close();
    await discard();
  }
  return { tally: journal.tally, trace: journal.digest() };
}
