import { nameKey } from '@fieldops/domain/barcode/keys';
import { Findings, quoted } from '@fieldops/domain/imports/findings';
import type { ImportKind } from '@fieldops/domain/imports/kinds';
import type { FileRow } from '@fieldops/domain/imports/rows';
import type { Db } from '../db/tables';
import { eachInSlices } from './slices';
import type { Step } from './steps';

export interface Tally {
  created: number;
  updated: number;
  skipped?: Findings;
}

/** What a file would change, worked out with no lock held. */
export interface Plan extends Tally {
  /** To be written before `work`. */
  preparation?: Step;
  work: Step;
}

export interface Scene {
  db: Db;
  siteId: string;
  actorId: string;
  errors: Findings;
}

export type Planner<Kind extends ImportKind> = (rows: readonly FileRow<Kind>[], scene: Scene) => Promise<Plan>;

export function sameValues<Values extends object>(a: Values, b: Values, except?: keyof Values): boolean {
  return (Object.keys(a) as (keyof Values)[]).every((key) => key === except || a[key] === b[key]);
}

/** Rows by the key of one column. A row that repeats an earlier one is dropped; one that contradicts it is an error. */
export async function distinctRows<Name extends string, Row extends Record<Name, string> & { row: number }>(
  rows: readonly Row[],
  column: Name,
  errors: Findings,
): Promise<Map<string, Row>> {
  const distinct = new Map<string, Row>();
  await eachInSlices(rows, (row) => {
    const key = nameKey(row[column]);
    const first = distinct.get(key);
    if (!first) distinct.set(key, row);
    else if (!sameValues(first, row, 'row')) {
      errors.add(row.row, column, `${quoted(row[column])} is also in row ${first.row}, with other values. Keep one.`);
    }
  });
  return distinct;
}
