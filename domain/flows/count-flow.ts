import type { Scan } from '../barcode/reader';
import type { Intent } from '../changes/change';
import type { Floor } from '../stock/floor';
import { pendingLines, type Task, type TaskLine } from '../tasks/task';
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

export interface CountDraft extends Attempts {
  binId: string | null;
  /** By item. Null is an item that was found in the bin but not yet counted. */
  counts: Record<string, number | null>;
}

export const NO_COUNT: CountDraft = { ...NO_ATTEMPTS, binId: null, counts: {} };

export interface CountFacts {
  task: Task;
  stock: Floor;
}

export type CountEvent = ScanEvent | { type: 'count'; itemId: string; qty: number };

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
  return Object.values(counts).some((qty) => qty !== null);
}

/** What is on record in the bin, then what else was found there. */
export function countRows({ binId, counts }: CountDraft, stock: Floor): CountRow[] {
  if (!binId) return [];
  const itemIds = new Set([...stock.contents(binId).map(({ itemId }) => itemId), ...Object.keys(counts)]);
  return [...itemIds].map((itemId) => ({
    itemId,
    name: stock.item(itemId)?.name ?? 'Removed item',
    onRecord: stock.onHand(binId, itemId),
    counted: counts[itemId] ?? null,
  }));
}

/** Blank is not zero, so a bin can be sent only once each of its items has a number. */
export function countIntent(draft: CountDraft, { task, stock }: CountFacts): Intent | undefined {
  const { binId: locationId, typed } = draft;
  const rows = countRows(draft, stock);
  if (!locationId) return undefined;
  const entries = rows.flatMap(({ itemId, counted }) =>
    counted === null ? [] : { locationId, itemId, countedQty: counted },
  );
  return entries.length === rows.length
    ? { kind: 'counts', taskId: task.id, entries, visitedIds: [locationId], typed }
    : undefined;
}

function wantedBins(task: Task): string {
  const [first, ...others] = pendingLines(task);
  return `${first?.fromCode ?? 'a bin'}${others.length > 0 ? ' or another bin on the list' : ''}`;
}

export function countPrompt(draft: CountDraft, task: Task): Prompt {
  return openBin(draft, task)
    ? { title: 'Count each item', detail: 'Tap an item to enter its count. Scan one that is not listed.' }
    : { title: 'Scan the bin', detail: wantedBins(task) };
}

function scanBin(draft: CountDraft, scan: Scan, typed: boolean, task: Task): Step<CountDraft> {
  const opened = { ...NO_COUNT, typed, binId: scan.kind === 'location' ? scan.location.id : null };
  const line = openBin(opened, task);
  return line
    ? { draft: opened, verdict: right(line.fromCode ?? '') }
    : missed(draft, mismatch(scan, wantedBins(task)));
}

export function stepCount(draft: CountDraft, event: CountEvent, task: Task): Step<CountDraft> {
  if (event.type === 'cannot-scan') return couldNotScan(draft);
  if (event.type === 'count') return { draft: { ...draft, counts: { ...draft.counts, [event.itemId]: event.qty } } };
  const { scan, typed } = event;
  const line = openBin(draft, task);
  if (!line) return scanBin(draft, scan, typed, task);
  if (scan.kind === 'location' && scan.location.id === draft.binId) return { draft };
  if (scan.kind !== 'item') return missed(draft, mismatch(scan, `an item in ${line.fromCode}, or submit this bin`));
  const counts = { ...draft.counts, [scan.item.id]: draft.counts[scan.item.id] ?? null };
  return { draft: hit({ ...draft, counts }, typed), verdict: right(scan.item.name) };
}

export function varianceWords(variance: number): string {
  return variance === 0 ? 'Matches' : `Variance ${variance > 0 ? '+' : '−'}${Math.abs(variance)}`;
}
