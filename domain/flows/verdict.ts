import type { Scan } from '../barcode/reader';
import type { Intent } from '../changes/change';
import { MISSES_BEFORE_TYPING } from '../limits';
import type { Refusal } from '../refusals';

/** What the worker sees, hears and feels after a scan. */
export interface Verdict {
  tone: 'right' | 'warning' | 'wrong';
  title: string;
  detail: string;
}

export interface Prompt {
  title: string;
  detail: string;
  /** The next step is a button, not a scan. */
  byTap?: boolean;
}

/** What every flow's draft tracks about how its codes came in. */
export interface Attempts {
  misses: number;
  typed: boolean;
}

export const NO_ATTEMPTS: Attempts = { misses: 0, typed: false };

export interface Step<Draft> {
  draft: Draft;
  verdict?: Verdict;
  /** To be saved. The new draft counts only once it is. */
  intent?: Intent;
}

export type ScanEvent = { type: 'scan'; scan: Scan; typed: boolean } | { type: 'cannot-scan' };

export const WRONG_SCAN = 'Wrong item/location';
const LONGEST_SHOWN_CODE = 32;

export function nameOfScan(scan: Scan): string {
  if (scan.kind === 'item') return scan.item.name;
  if (scan.kind === 'location') return scan.location.code;
  return scan.code.length > LONGEST_SHOWN_CODE ? `${scan.code.slice(0, LONGEST_SHOWN_CODE)}…` : scan.code;
}

export function right(title: string, detail: string = ''): Verdict {
  return { tone: 'right', title, detail };
}

export function mismatch(scan: Scan, wanted: string): Verdict {
  const seen = scan.kind === 'unknown' ? `${nameOfScan(scan)} is not a known code.` : `That is ${nameOfScan(scan)}.`;
  return { tone: 'wrong', title: WRONG_SCAN, detail: `${seen} Scan ${wanted}.` };
}

export function unknownCode(scan: Scan): Verdict {
  return { tone: 'wrong', title: 'Unknown code', detail: `${nameOfScan(scan)} is no bin or item at this site.` };
}

const REFUSAL_TITLES: Partial<Record<Refusal['code'], string>> = {
  same_location: WRONG_SCAN,
  not_enough_stock: 'Not enough stock',
  location_blocked: 'Bin is blocked',
  location_full: 'Not enough room',
};

export function refused(cause: Refusal): Verdict {
  return { tone: 'wrong', title: REFUSAL_TITLES[cause.code] ?? 'Cannot do that', detail: cause.message };
}

export function missed<Draft extends Attempts>(draft: Draft, verdict: Verdict): Step<Draft> {
  return { draft: { ...draft, misses: draft.misses + 1 }, verdict };
}

/** An unreadable label gives no scan, so saying so counts as a failed one. */
export function couldNotScan<Draft extends Attempts>(draft: Draft): Step<Draft> {
  const next = { ...draft, misses: draft.misses + 1 };
  if (mayType(next)) return { draft: next };
  return {
    draft: next,
    verdict: {
      tone: 'warning',
      title: 'Try once more',
      detail: "If it still won't scan, tap Can't scan again to type it.",
    },
  };
}

export function mayType(draft: Pick<Attempts, 'misses'>): boolean {
  return draft.misses >= MISSES_BEFORE_TYPING;
}

export function hit<Draft extends Attempts>(draft: Draft, typed: boolean): Draft {
  return { ...draft, misses: 0, typed: draft.typed || typed };
}
