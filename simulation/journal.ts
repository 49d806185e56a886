import { createHash } from 'node:crypto';

/** All that a set of runs must have met, for its passing to mean anything. */
export const HAPPENINGS = [
  'request lost',
  'request repeated',
  'request delayed',
  'request arrived after its phone gave up',
  'request arrived after its phone restarted',
  'answer lost',
  'answer delayed',
  'signal lost',
  'server unavailable',
  'server failed on a change',
  'restart before a read',
  'restart before a write',
  'restart after a write',
  'restart in mid-file',
  'restart during a request',
  'write refused by full storage',
  'clock set hours wrong',
  'token expired',
  'phone handed over with changes waiting',
  'task cancelled',
  'task reassigned',
  'task edited',
  'bin blocked or freed',
  'count approved',
  'recount asked for',
  'case settled: record',
  'case settled: count',
  'case settled: dismiss',
  'change saved',
  'change not saved',
  'change parked',
  'change reached the server again',
  'move arrived after a count that saw it',
  'photo uploaded',
  'applied: free move',
  'applied: move line',
  'applied: putaway line',
  'applied: pick line',
  'applied: undo',
  'applied: counts',
  'applied: delivered',
  'applied: failed',
  'refused: not_enough_stock',
  'refused: location_blocked',
  'refused: task_cancelled',
  'refused: task_reassigned',
  'refusal cleared by its worker',
  'screen checked',
  'phone compared with the server',
] as const;

export type Happening = (typeof HAPPENINGS)[number] | `applied: ${string}` | `refused: ${string}`;
export type Tally = Partial<Record<Happening, number>>;

export function sumOf(tallies: readonly Tally[]): Tally {
  const sum: Tally = Object.fromEntries(HAPPENINGS.map((happening) => [happening, 0]));
  for (const [happening, times] of tallies.flatMap((tally) => Object.entries(tally) as [Happening, number][]))
    sum[happening] = (sum[happening] ?? 0) + times;
  return sum;
}

/** What happened in a run, in order. It names nothing by the server's random ids, so one seed gives one trace. */
export class Journal {
  readonly tally: Tally = {};
  private readonly hash = createHash('sha256');

  constructor(
    private readonly now: () => number,
    private readonly print?: (line: string) => void,
  ) {}

  count(happening: Happening, detail: string = ''): void {
    this.tally[happening] = (this.tally[happening] ?? 0) + 1;
    this.note(`${happening} ${detail}`);
  }

  note(text: string): void {
    const line = `${this.now()} ${text}`;
    this.hash.update(line);
    this.print?.(line);
  }

  digest(): string {
    return this.hash.copy().digest('hex').slice(0, 16);
  }
}
