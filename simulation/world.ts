import type { Backend } from './backend';
import type { Book } from './book';
import type { Dice } from './dice';
import type { Journal } from './journal';
import type { Premises } from './premises';
import type { Scheduler } from './scheduler';

/** The chance of each kind of fault, each time that it could strike. */
export interface Weather {
  network: number;
  restart: number;
  /** Spells that last a while: no signal, full storage, another person on the phone. */
  spell: number;
  /** A worker walks off to another aisle after a change. */
  walk: number;
}

export const CALM: Weather = { network: 0, restart: 0, spell: 0, walk: 1 };

/** Each round has its own mix: one fault can hide another when all are frequent at once. */
export function drawWeather(dice: Dice): Weather {
  return {
    network: dice.pick([0.005, 0.02, 0.05]),
    restart: dice.pick([0.0005, 0.002, 0.008]),
    spell: dice.pick([0.002, 0.006, 0.015]),
    walk: dice.pick([0.03, 0.03, 0.05, 0.2]),
  };
}

/** What every part of a run shares. */
export interface World {
  readonly dice: Dice;
  readonly scheduler: Scheduler;
  readonly journal: Journal;
  readonly backend: Backend;
  readonly premises: Premises;
  readonly book: Book;
  /** A clock that is set while changes wait misdates them, so runs that do this hold no counts. */
  readonly clocksJump: boolean;
  weather: Weather;
}
