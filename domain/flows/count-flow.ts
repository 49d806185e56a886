import type { Scan } from '../barcode/reader';
import type { Intent } from '../changes/change';
import type { Floor } from '../stock/floor';
import { pendingLines, type Task, type TaskLine } from '../tasks/task';
import { compareNames } from '../words';
import {
  type Attempts,
  couldNotScan,
  hit,
  mismatch,
  missed,
  NO_ATTEMPTS,
  type Prompt,
  right,
  type ScanEvent,
  type Step,
} from './verdict';

/** A count is judged as of when it was entered, however much later its bin is submitted. */
interface Tally {
  qty: number;
  onRecord: number;
  at: number;
}

export interface CountDraft extends Attempts {
  binId: string | null;
  /** By item. Null is an item that was found in the bin but not yet counted. */
  counts: Record<string, Tally | null>;
  /** The item whose number is being entered. */
  itemId: string | null;
}

export const NO_COUNT: CountDraft = { ...NO_ATTEMPTS, binId: null, counts: {}, itemId: null };

export interface CountFacts {
  task: Task;
  stock: Floor;
  at: number;
}

export type CountEvent =
  | ScanEvent
  | { type: 'choose'; itemId: string | null }
  | { type: 'count'; itemId: string; qty: number }
  | { type: 'submit' }
  | { type: 'discard' };

export interface CountRow {
  itemId: string;
  name: string;
  onRecord: number;
  counted: number | null;
}

export function openBin({ binId }: CountDraft, task: Task): TaskLine | undefined {
  return pendingLines(task).find(({ fromLocationId }) => fromLocationId === binId);
}

export function hasCounts({ counts }: CountDraft): boolean {
  return Object.values(counts).some((tally) => tally !== null);
}

/** What is on record in the bin, by name, then what else was found there. */
export function countRows({ binId, counts }: CountDraft, stock: Floor): CountRow[] {
  if (!binId) return [];
  const rowOf = (itemId: string): CountRow => ({
    itemId,
    name: stock.item(itemId)?.name ?? 'Removed item',
    onRecord: counts[itemId]?.onRecord ?? stock.onHand(binId, itemId),
    counted: counts[itemId]?.qty ?? null,
  });
  const recorded = new Set(stock.contents(binId).map(({ itemId }) => itemId));
  const found = Object.keys(counts).filter((itemId) => !recorded.has(itemId));
  return [...[...recorded].map(rowOf).sort((a, b) => compareNames(a.name, b.name)), ...found.map(rowOf)];
}

/** Blank is not zero, so a bin can be sent only once each of its items has a number. */
export function countIntent(draft: CountDraft, { task, stock }: CountFacts): Intent | undefined {
  const { binId: locationId, typed } = draft;
  const rows = countRows(draft, stock);
  if (!locationId) return undefined;
  const entries = rows.flatMap(({ itemId }) => {
    const tally = draft.counts[itemId];
    return tally ? { locationId, itemId, countedQty: tally.qty, at: new Date(tally.at).toISOString() } : [];
  });
  return entries.length === rows.length
    ? { kind: 'counts', taskId: task.id, entries, visitedIds: [locationId], typed }
    : undefined;
}

function wantedBins(task: Task): string {
  const [first, ...others] = pendingLines(task);
  return `${first?.fromCode ?? 'a bin'}${others.length > 0 ? ' or another bin on the list' : ''}`;
}

export function countPrompt(draft: CountDraft, facts: CountFacts): Prompt {
  if (!openBin(draft, facts.task)) return { title: 'Scan the bin', detail: wantedBins(facts.task) };
  return countIntent(draft, facts)
    ? { title: 'Submit this bin', detail: 'First scan any item that is not listed.', byTap: true }
    : { title: 'Count each item', detail: 'Tap an item to enter its count. Scan one that is not listed.' };
}

function scanBin(draft: CountDraft, scan: Scan, typed: boolean, task: Task): Step<CountDraft> {
  const opened = { ...NO_COUNT, typed, binId: scan.kind === 'location' ? scan.location.id : null };
  const line = openBin(opened, task);
  return line
    ? { draft: opened, verdict: right(line.fromCode ?? '') }
    : missed(draft, mismatch(scan, wantedBins(task)));
}

function scanInBin(draft: CountDraft, line: TaskLine, scan: Scan, typed: boolean, task: Task): Step<CountDraft> {
  if (scan.kind === 'item') {
    const itemId = scan.item.id;
    const counts = { ...draft.counts, [itemId]: draft.counts[itemId] ?? null };
    return { draft: hit({ ...draft, counts, itemId }, typed), verdict: right(scan.item.name) };
  }
  if (scan.kind === 'location' && scan.location.id === draft.binId) return { draft };
  // With nothing entered, there is nothing to lose by going to another bin.
  if (scan.kind === 'location' && !hasCounts(draft)) return scanBin(draft, scan, typed, task);
  return missed(draft, mismatch(scan, `an item in ${line.fromCode}, or submit this bin`));
}

export function stepCount(draft: CountDraft, event: CountEvent, facts: CountFacts): Step<CountDraft> {
  const { task, stock, at } = facts;
  const line = openBin(draft, task);
  if (event.type === 'cannot-scan') return couldNotScan(draft);
  if (!line || !draft.binId) return event.type === 'scan' ? scanBin(draft, event.scan, event.typed, task) : { draft };
  switch (event.type) {
    case 'scan':
      return scanInBin(draft, line, event.scan, event.typed, task);
    case 'choose':
      return { draft: { ...draft, itemId: event.itemId } };
    case 'count': {
      const tally = { qty: event.qty, onRecord: stock.onHand(draft.binId, event.itemId), at };
      return { draft: { ...draft, itemId: null, counts: { ...draft.counts, [event.itemId]: tally } } };
    }
    case 'discard':
      return { draft: NO_COUNT };
    case 'submit': {
      const intent = countIntent(draft, facts);
      return intent ? { draft: NO_COUNT, intent, verdict: right(`Counted ${line.fromCode}`) } : { draft };
    }
  }
}

export function varianceWords(variance: number): string {
  return variance === 0 ? 'Matches' : `Variance ${variance > 0 ? '+' : '−'}${Math.abs(variance)}`;
}
