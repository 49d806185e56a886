import type { Scan } from '../barcode/reader';
import type { Location } from '../catalog';
import type { Intent } from '../changes/change';
import type { Facts } from '../changes/facts';
import { previewIntent } from '../changes/plan';
import { orRefusal, Refusal, refusal } from '../refusals';
import type { Transfer } from '../stock/transfers';
import { isHeld } from '../tasks/states';
import { pendingLines, remainingQty, STATUS_WORDS, type Task, type TaskLine } from '../tasks/task';
import { BIN_FULL_REASON, goods } from '../words';
import {
  type Attempts,
  couldNotScan,
  hit,
  mismatch,
  missed,
  NO_ATTEMPTS,
  type Prompt,
  refused,
  right,
  type ScanEvent,
  type Step,
} from './verdict';

// The step machine of a task line. Move: source, item, destination. Pick: source, item, confirm.
// Putaway: item, destination, confirm.

export interface LineDraft extends Attempts {
  lineId: string;
  itemId: string;
  fromLocationId: string | null;
  stage: 'source' | 'item' | 'destination' | 'confirm';
  qty: number;
  /** A putaway's scanned bin, until it is confirmed. */
  toLocationId: string | null;
  shortReason: string | null;
  divertReason: string | null;
  /** Units in hand that the line's bin has no room for; they go elsewhere next. */
  overflow: number;
}

export type LineEvent =
  | ScanEvent
  | { type: 'quantity'; qty: number }
  | { type: 'short'; found: number; reason: string }
  | { type: 'bin-full'; fits: number }
  | { type: 'confirm' };

export type LineFacts = Facts & { task: Task };

function startLine(line: TaskLine): LineDraft {
  return {
    ...NO_ATTEMPTS,
    lineId: line.id,
    itemId: line.itemId ?? '',
    fromLocationId: line.fromLocationId,
    stage: line.fromLocationId ? 'source' : 'item',
    qty: 0,
    toLocationId: null,
    shortReason: null,
    divertReason: null,
    overflow: 0,
  };
}

/** The pending line that a draft was begun on, unless a supervisor has since changed its goods. */
export function lineOf(draft: LineDraft, task: Task): TaskLine | undefined {
  return pendingLines(task).find(
    (line) => line.id === draft.lineId && line.itemId === draft.itemId && line.fromLocationId === draft.fromLocationId,
  );
}

export function resumeLine(task: Task, saved: LineDraft | null | undefined): LineDraft | null {
  if (saved && lineOf(saved, task)) return saved;
  const [next] = pendingLines(task);
  return next ? startLine(next) : null;
}

/** What the worker has taken off the shelf and not yet put down. */
export function inHand(draft: LineDraft): Transfer[] {
  const qty = draft.qty + draft.overflow;
  return qty > 0 ? [{ itemId: draft.itemId, qty, fromLocationId: draft.fromLocationId, toLocationId: null }] : [];
}

export function mostFor(line: TaskLine, { stock }: Facts): number {
  const onHand = line.fromLocationId && line.itemId ? stock.onHand(line.fromLocationId, line.itemId) : Infinity;
  return Math.min(remainingQty(line), onHand);
}

/** The bin that the destination scan must match, if any. */
export function boundFor(draft: LineDraft, line: TaskLine): string | null {
  return draft.divertReason ? null : line.toLocationId;
}

export function promptFor(draft: LineDraft, line: TaskLine): Prompt {
  switch (draft.stage) {
    case 'source':
      return { title: 'Scan the source bin', detail: line.fromCode ?? '' };
    case 'item':
      return { title: 'Scan the item', detail: line.itemName ?? '' };
    case 'destination':
      return { title: 'Scan the destination', detail: (boundFor(draft, line) && line.toCode) || 'Any bin with room' };
    case 'confirm':
      return { title: 'Check the quantity', detail: goods(draft.qty, line.itemName ?? ''), byTap: true };
  }
}

/** For a task with no line to work on. With lines pending, the worker holds goods of one that was taken off it. */
export function closingPrompt(task: Task): Prompt {
  const whileHeld = pendingLines(task).length > 0 ? 'Put the goods back first' : 'Every line is done';
  return { title: isHeld(task.status) ? whileHeld : STATUS_WORDS[task.status], detail: '', byTap: true };
}

function intentFor(draft: LineDraft, task: Task, toLocationId: string | null): Intent {
  return {
    kind: 'line',
    taskId: task.id,
    lineId: draft.lineId,
    qty: draft.qty,
    itemId: draft.itemId,
    fromLocationId: draft.fromLocationId ?? undefined,
    toLocationId: toLocationId ?? undefined,
    // The line ends short only with the last of what is in hand.
    shortReason: draft.overflow === 0 ? (draft.shortReason ?? undefined) : undefined,
    divertReason: draft.divertReason ?? undefined,
    typed: draft.typed || undefined,
  };
}

function post(draft: LineDraft, line: TaskLine, toLocationId: string | null, facts: LineFacts): Step<LineDraft> {
  const intent = intentFor(draft, facts.task, toLocationId);
  const plan = orRefusal(() => previewIntent(intent, facts));
  if (plan instanceof Refusal) return missed(draft, refused(plan));
  const rest: LineDraft = {
    ...draft,
    stage: 'destination',
    qty: draft.overflow,
    overflow: 0,
    toLocationId: null,
    divertReason: BIN_FULL_REASON,
  };
  const next = draft.overflow > 0 ? rest : startLine(line);
  const done = { move: 'Moved', putaway: 'Put away', pick: 'Picked' }[facts.task.type as 'move' | 'putaway' | 'pick'];
  const title = draft.qty > 0 ? `${done} ${goods(draft.qty, line.itemName ?? '')}` : 'Line ended short';
  return { draft: next, intent, verdict: right(title) };
}

/** The draft's own line if it fits the scan, else another pending one that does: workers choose their order. */
function lineMatching(line: TaskLine, task: Task, fits: (line: TaskLine) => boolean): TaskLine | undefined {
  return fits(line) ? line : pendingLines(task).find(fits);
}

function shortage(line: TaskLine, facts: LineFacts): Refusal {
  return refusal('not_enough_stock', line.fromCode ?? '', line.itemName ?? '', mostFor(line, facts));
}

function scanSource(
  draft: LineDraft,
  current: TaskLine,
  scan: Scan,
  typed: boolean,
  facts: LineFacts,
): Step<LineDraft> {
  const binId = scan.kind === 'location' ? scan.location.id : undefined;
  const here = (line: TaskLine): boolean => line.fromLocationId === binId;
  const line =
    lineMatching(current, facts.task, (each) => here(each) && mostFor(each, facts) > 0) ??
    lineMatching(current, facts.task, here);
  if (!line) return missed(draft, mismatch(scan, current.fromCode ?? ''));

  const most = mostFor(line, facts);
  if (most === 0) return { draft: startLine(line), verdict: refused(shortage(line, facts)) };
  const next = hit({ ...startLine(line), stage: 'item' as const }, typed);
  if (most === remainingQty(line)) return { draft: next, verdict: right(line.fromCode ?? '') };
  return {
    draft: next,
    verdict: { tone: 'warning', title: 'Less than the line needs', detail: shortage(line, facts).message },
  };
}

function scanItem(draft: LineDraft, current: TaskLine, scan: Scan, typed: boolean, facts: LineFacts): Step<LineDraft> {
  if (scan.kind === 'location' && scan.location.id === current.fromLocationId)
    return { draft, verdict: right(scan.location.code) };
  const line = lineMatching(
    current,
    facts.task,
    (each) => scan.kind === 'item' && each.itemId === scan.item.id && each.fromLocationId === current.fromLocationId,
  );
  if (!line || scan.kind !== 'item') return missed(draft, mismatch(scan, current.itemName ?? ''));

  const most = mostFor(line, facts);
  if (most === 0) return missed(draft, refused(shortage(line, facts)));
  const stage = facts.task.type === 'pick' ? 'confirm' : 'destination';
  const next: LineDraft = {
    ...startLine(line),
    typed: draft.typed || typed,
    stage,
    qty: Math.min(scan.qty ?? most, most),
  };
  if (scan.qty === undefined || scan.qty <= most) return { draft: next, verdict: right(scan.item.name) };
  return {
    draft: next,
    verdict: { tone: 'warning', title: `Take only ${most}`, detail: `That label is for ${scan.qty}.` },
  };
}

function scanDestination(
  draft: LineDraft,
  line: TaskLine,
  bin: Location,
  typed: boolean,
  facts: LineFacts,
): Step<LineDraft> {
  // Reaching the line's own bin after all needs no reason.
  const arrived = hit({ ...draft, divertReason: bin.id === line.toLocationId ? null : draft.divertReason }, typed);
  const step = post(arrived, line, bin.id, facts);
  if (!step.intent) return { ...step, draft: { ...draft, misses: draft.misses + 1 } };
  if (facts.task.type === 'move') return step;
  return { draft: { ...arrived, stage: 'confirm', toLocationId: bin.id }, verdict: right(bin.code) };
}

function scanWithGoodsInHand(
  draft: LineDraft,
  line: TaskLine,
  scan: Scan,
  typed: boolean,
  facts: LineFacts,
): Step<LineDraft> {
  if (scan.kind === 'item' && scan.item.id === line.itemId) {
    const qty = Math.min(draft.qty + (scan.qty ?? 1), mostFor(line, facts) - draft.overflow);
    return { draft: { ...hit(draft, typed), qty: Math.max(draft.qty, qty) }, verdict: right(scan.item.name) };
  }
  if (facts.task.type === 'pick') return missed(draft, mismatch(scan, `${line.itemName}, or confirm`));
  const bound = boundFor(draft, line);
  const acceptable = scan.kind === 'location' && (!bound || scan.location.id === bound);
  if (acceptable) return scanDestination(draft, line, scan.location, typed, facts);
  return missed(draft, mismatch(scan, (bound && line.toCode) || 'a bin'));
}

export function stepLine(draft: LineDraft, event: LineEvent, facts: LineFacts): Step<LineDraft> {
  const line = lineOf(draft, facts.task);
  if (!line) return { draft, verdict: refused(refusal('line_removed')) };
  switch (event.type) {
    case 'cannot-scan':
      return couldNotScan(draft);
    case 'scan':
      if (draft.stage === 'source') return scanSource(draft, line, event.scan, event.typed, facts);
      if (draft.stage === 'item') return scanItem(draft, line, event.scan, event.typed, facts);
      return scanWithGoodsInHand(draft, line, event.scan, event.typed, facts);
    case 'quantity': {
      if (draft.qty === 0 || event.qty < 1) return { draft };
      const wanted = event.qty + draft.overflow;
      if (event.qty < draft.qty || wanted <= mostFor(line, facts)) return { draft: { ...draft, qty: event.qty } };
      const tooMany =
        wanted > remainingQty(line) ? refusal('over_expected', remainingQty(line)) : shortage(line, facts);
      return { draft, verdict: refused(tooMany) };
    }
    case 'short': {
      const found = draft.qty === 0 ? 0 : Math.min(event.found, mostFor(line, facts));
      const next = { ...draft, qty: found, overflow: 0, shortReason: event.reason };
      return found === 0 ? post(next, line, null, facts) : { draft: next };
    }
    case 'bin-full': {
      const held = draft.qty + draft.overflow;
      if (held === 0) return { draft };
      const fits = Math.min(event.fits, held);
      const again = { ...draft, stage: 'destination' as const, toLocationId: null };
      if (fits === 0) return { draft: { ...again, qty: held, overflow: 0, divertReason: BIN_FULL_REASON } };
      return { draft: { ...again, qty: fits, overflow: held - fits } };
    }
    case 'confirm':
      return draft.stage === 'confirm' ? post(draft, line, draft.toLocationId, facts) : { draft };
  }
}

/** The task types that this step machine runs. */
export function runsByLines({ type }: Pick<Task, 'type'>): boolean {
  return type === 'move' || type === 'putaway' || type === 'pick';
}
