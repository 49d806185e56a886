import { isSameBarcode } from '../barcode/reader';
import type { Intent } from '../changes/change';
import { pendingLines, remainingQty, type Task, type TaskLine } from '../tasks/task';
import { plural } from '../words';
import {
  type Attempts,
  couldNotScan,
  missed,
  nameOfScan,
  NO_ATTEMPTS,
  type Prompt,
  right,
  type Step,
  WRONG_SCAN,
} from './verdict';

export const MISSING_REASONS = ['Not at the hub', 'Damaged', 'Not ready yet'] as const;

/** A scan is queued at once. A reason waits for Confirm, since the package may still turn up. */
export interface PickupDraft extends Attempts {
  missing: { barcode: string; reason: string }[];
}

export const NEW_PICKUP: PickupDraft = { ...NO_ATTEMPTS, missing: [] };

export type PickupEvent =
  | { type: 'scan'; code: string; typed: boolean }
  | { type: 'cannot-scan' }
  | { type: 'missing'; barcode: string; reason: string };

export function missingReason(draft: PickupDraft, line: TaskLine): string | undefined {
  return line.shortReason ?? draft.missing.find(({ barcode }) => barcode === line.packageBarcode)?.reason;
}

/** The packages with neither a scan nor a reason. */
export function unaccounted(draft: PickupDraft, task: Task): TaskLine[] {
  return pendingLines(task).filter((line) => !missingReason(draft, line));
}

function without(draft: PickupDraft, barcode: string): PickupDraft['missing'] {
  return draft.missing.filter((each) => each.barcode !== barcode);
}

function scanned(draft: PickupDraft, code: string, typed: boolean, task: Task): Step<PickupDraft> {
  const matches = task.lines.filter(({ packageBarcode }) => packageBarcode && isSameBarcode(code, packageBarcode));
  const line = matches.find(({ state }) => state === 'pending') ?? matches[0];
  if (!line?.packageBarcode) {
    const detail = `${nameOfScan({ kind: 'unknown', code: code.trim() })} is not on this pickup.`;
    return missed(draft, { tone: 'wrong', title: WRONG_SCAN, detail });
  }
  const { id: lineId, packageBarcode, state } = line;
  if (state !== 'pending') {
    const title = state === 'done' ? 'Already scanned' : 'Already reported missing';
    return { draft, verdict: { tone: 'warning', title, detail: packageBarcode } };
  }
  return {
    draft: { ...NO_ATTEMPTS, missing: without(draft, packageBarcode) },
    verdict: right(`Scanned ${packageBarcode}`),
    intent: { kind: 'line', taskId: task.id, lineId, qty: remainingQty(line), packageBarcode, typed },
  };
}

export function stepPickup(draft: PickupDraft, event: PickupEvent, task: Task): Step<PickupDraft> {
  if (event.type === 'cannot-scan') return couldNotScan(draft);
  if (event.type === 'scan') return scanned(draft, event.code, event.typed, task);
  const { barcode, reason } = event;
  return { draft: { ...draft, missing: [...without(draft, barcode), { barcode, reason }] } };
}

/** What Confirm queues, in order. Nothing, while a package has neither a scan nor a reason. */
export function closingIntents(draft: PickupDraft, task: Task): Intent[] {
  if (unaccounted(draft, task).length > 0) return [];
  const taskId = task.id;
  const shortLines = pendingLines(task).map((line): Intent => ({
    kind: 'line',
    taskId,
    lineId: line.id,
    qty: 0,
    shortReason: missingReason(draft, line),
  }));
  return [...shortLines, { kind: 'status', taskId, to: 'completed' }];
}

export function pickupPrompt(draft: PickupDraft, task: Task): Prompt {
  const left = unaccounted(draft, task).length;
  return left > 0
    ? { title: 'Scan each package', detail: `${plural(left, 'package')} to go` }
    : { title: 'Ready to confirm', detail: pickupTally(task), byTap: true };
}

export function pickupTally({ lines }: Task): string {
  const collected = lines.filter(({ state }) => state === 'done').length;
  return `${collected} of ${plural(lines.length, 'package')} collected`;
}
