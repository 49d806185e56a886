import type { Dice } from './dice';

/** One life of the app on a phone. Once it is dead, nothing that it waits for ever comes. */
export interface Host {
  alive: boolean;
  /** How wrong its clock is. */
  readonly skewMs: number;
}

interface Event {
  at: number;
  host?: Host;
  run(): unknown;
}

const OPENING_TIME = Date.parse('2030-01-07T06:00:00Z');

/** Node runs this callback only once no promise can go further, and before any I/O. */
const promisesRest = (): Promise<void> => new Promise((resolve) => process.nextTick(resolve));

/**
 * Owns time and order: one event runs at a time, to its end. The code under test reads the ordinary `Date`,
 * `setTimeout` and `Math.random`, which answer for whoever is running, so it needs no hooks.
 */
export class Scheduler {
  now = OPENING_TIME;
  /** Latest first, so that the next one pops. */
  private readonly events: Event[] = [];
  private host: Host | undefined;
  private failure: { error: unknown } | undefined;

  constructor(private readonly dice: Dice) {}

  /** An event on a phone. It may wait for further events, which come in their own turn. */
  onPhone(host: Host, ms: number, run: () => unknown): Event {
    return this.add({ at: this.now + Math.ceil(ms), host, run });
  }

  /** An event off the phones. It may wait for the real server, and time stands still meanwhile. */
  after(ms: number, run: () => unknown): void {
    this.add({ at: this.now + ms, run });
  }

  /** Ends the run. For checks inside the app's own calls, where it would catch a throw. */
  fail(error: unknown): void {
    this.failure ??= { error };
  }

  private add(event: Event): Event {
    this.events.splice(this.events.findLastIndex(({ at }) => at > event.at) + 1, 0, event);
    return event;
  }

  /** Answers whether it got done within the time. */
  async runUntil(done: () => boolean, withinMs: number): Promise<boolean> {
    const deadline = this.now + withinMs;
    while (!done()) {
      const event = (this.events.at(-1)?.at ?? Infinity) <= deadline ? this.events.pop() : undefined;
      if (!event) {
        this.now = deadline;
        return false;
      }
      if (event.host?.alive === false) continue;
      [this.now, this.host] = [event.at, event.host];
      try {
        const running = event.run();
        if (!event.host) await running;
        else if (running instanceof Promise) running.catch((error: unknown) => this.fail(error));
        await promisesRest();
      } finally {
        this.host = undefined;
      }
      if (this.failure) throw this.failure.error;
    }
    return true;
  }

  /** The clock is simulated for everybody; timers and chance for phones only, since database drivers need real ones. */
  async inCharge<Result>(body: () => Promise<Result>): Promise<Result> {
    const real = { Date, setTimeout, clearTimeout };
    const { random } = Math;
    const clock = (): number => this.now + (this.host?.skewMs ?? 0);
    Object.assign(globalThis, {
      Date: new Proxy(real.Date, {
        construct: (target, given) => Reflect.construct(target, given.length > 0 ? given : [clock()]),
        get: (target, key) => (key === 'now' ? clock : Reflect.get(target, key)),
      }),
      setTimeout: (run: () => void, ms: number = 0, ...rest: []) =>
        this.host ? this.onPhone(this.host, ms, run) : real.setTimeout(run, ms, ...rest),
      clearTimeout: (timer?: Event & NodeJS.Timeout) => {
        if (!this.host) real.clearTimeout(timer);
        else if (timer) timer.run = () => undefined;
      },
    });
    Math.random = () => (this.host ? this.dice.fraction() : random());
    try {
      return await body();
    } finally {
      Object.assign(globalThis, real);
      Math.random = random;
    }
  }
}
