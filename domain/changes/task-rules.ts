import { isSameBarcode } from '../barcode/reader';
import { refusal } from '../refusals';
import {
  binAtSite,
  checkTransfers,
  describeTransfers,
  knownItem,
  levelKey,
  type StockView,
  type Transfer,
} from '../stock/transfers';
import { checkLive, checkTransition } from '../tasks/states';
import {
  pendingLines,
  remainingQty,
  type Task,
  type TaskLine,
  type TaskStatus,
  TASK_TYPES,
  type TaskType,
  withLines,
} from '../tasks/task';
import { plural } from '../words';
import { type ChangeOf, FAIL_REASON_WORDS } from './change';
import { transfersOf } from './describe';
import type { Effects, TimelineStep } from './facts';

export interface Progress {
  task: Task;
  steps: TimelineStep[];
}

export function noted({ task, steps }: Progress, note: string | null, toStatus: TaskStatus = task.status): Progress {
  if (toStatus !== task.status) checkTransition(task.status, toStatus);
  return { task: { ...task, status: toStatus }, steps: [...steps, { fromStatus: task.status, toStatus, note }] };
}

/** The first piece of work starts the task, so a lost Start never holds it up. */
function started(task: Task, ...types: TaskType[]): Progress {
  checkLive(task.status);
  if (types.length > 0 && !types.includes(task.type)) {
    throw refusal('invalid', `This does not apply to a ${TASK_TYPES[task.type].name.toLowerCase()} task.`);
  }
  const untouched = { task, steps: [] };
  return task.status === 'assigned' ? noted(untouched, null, 'in_progress') : untouched;
}

export function planStatus(change: ChangeOf<'status'>, task: Task): Effects {
  if (change.to === task.status) return { transfers: [], steps: [] };
  if (change.to === 'in_progress') return { transfers: [], ...started(task) };
  if (change.to !== 'completed' && change.to !== 'failed') {
    throw refusal('not_allowed', 'Only a supervisor can cancel a task or pass it on.');
  }
  const progress = started(task);
  if (task.type === 'delivery') throw refusal('invalid', 'A delivery ends with Delivered or Failed, and its proof.');
  const pending = pendingLines(task).length;
  if (change.to === 'completed' && pending > 0) throw refusal('lines_pending', pending);
  return { transfers: [], ...noted(progress, null, change.to) };
}

/** The timeline tells the supervisor when a code was entered by hand. */
function markTyped(note: string, { typed }: { typed?: boolean }): string {
  return typed ? `${note} · typed` : note;
}

function checkScans(change: ChangeOf<'line'>, line: TaskLine, type: TaskType): void {
  if (line.packageBarcode !== null) {
    const matches = !change.packageBarcode || isSameBarcode(change.packageBarcode, line.packageBarcode);
    if (!matches) throw refusal('wrong_item', `package ${line.packageBarcode}`);
    return;
  }
  if (change.itemId !== line.itemId) throw refusal('wrong_item', line.itemName ?? 'another item');
  if ((change.fromLocationId ?? null) !== line.fromLocationId) {
    throw line.fromCode ? refusal('wrong_source', line.fromCode) : refusal('invalid', 'A putaway has no source bin.');
  }
  if (type === 'pick') {
    if (change.toLocationId) throw refusal('invalid', 'A pick has no destination bin.');
    return;
  }
  if (!change.toLocationId) throw refusal('invalid', 'Scan the destination bin.');
  if (change.toLocationId === line.fromLocationId) throw refusal('same_location', line.fromCode ?? 'That bin');
  if (line.toCode && change.toLocationId !== line.toLocationId && !change.divertReason) {
    throw refusal('wrong_destination', line.toCode);
  }
}

/** A move or a count completes with its last line; the other types wait for the worker's word. */
export function completedIfDone(progress: Progress): Progress {
  const { task } = progress;
  const endsItself = task.type === 'move' || task.type === 'reconcile';
  const done = endsItself && task.status === 'in_progress' && pendingLines(task).length === 0;
  return done ? noted(progress, null, 'completed') : progress;
}

export function creditLine(
  progress: Progress,
  line: TaskLine,
  qty: number,
  shortReason: string | undefined,
  what: string,
): Progress {
  const doneQty = line.doneQty + qty;
  const short = doneQty < line.expectedQty && shortReason !== undefined;
  const state = short ? 'short' : doneQty < line.expectedQty ? 'pending' : 'done';
  const task = withLines(progress.task, [{ ...line, doneQty, state, shortReason: short ? shortReason : null }]);
  const credited = noted(
    { ...progress, task },
    short ? `${what} (${line.expectedQty - doneQty} short: ${shortReason})` : what,
  );
  return completedIfDone(credited);
}

export function planLine(change: ChangeOf<'line'>, task: Task, stock: StockView): Effects {
  const line = task.lines.find(({ id }) => id === change.lineId);
  const progress = started(task, 'move', 'putaway', 'pick', 'pickup', 'delivery');
  if (!line) throw refusal('line_removed');
  if (change.qty > 0) checkScans(change, line, task.type);
  const remaining = remainingQty(line);
  if (remaining === 0 || change.qty > remaining) throw refusal('over_expected', remaining);

  const transfers: Transfer[] = line.itemId === null ? [] : transfersOf(change);
  checkTransfers(stock, transfers);
  const subject =
    transfers.length > 0 ? describeTransfers(stock, transfers) : (line.itemName ?? `Package ${line.packageBarcode}`);
  const what = change.divertReason && change.qty > 0 ? `${subject} (${change.divertReason})` : subject;
  return { transfers, ...creditLine(progress, line, change.qty, change.shortReason, markTyped(what, change)) };
}

/** Blank is not zero: a bin with stock on record and no entry stays to be counted. */
export function planCounts(change: ChangeOf<'counts'>, task: Task, stock: StockView): Effects {
  const progress = started(task, 'reconcile');
  const counted = new Set<string>();
  for (const { locationId, itemId } of change.entries) {
    const [bin, item] = [binAtSite(stock, locationId), knownItem(stock, itemId)];
    if (!task.lines.some((line) => line.fromLocationId === bin.id)) {
      throw refusal('invalid', `${bin.code} is not one of this task's bins.`);
    }
    if (counted.has(levelKey(bin.id, item.id)))
      throw refusal('invalid', `${item.name} is counted twice in ${bin.code}.`);
    counted.add(levelKey(bin.id, item.id)).add(bin.id);
  }
  const seenEmpty = (binId: string): boolean =>
    stock.unitsIn(binId) === 0 && (change.visitedIds?.includes(binId) ?? true);
  const finished = pendingLines(task)
    .filter(({ fromLocationId: binId }) => binId !== null && (counted.has(binId) || seenEmpty(binId)))
    .map((line): TaskLine => ({ ...line, state: 'done' }));
  const next = noted(
    { ...progress, task: withLines(progress.task, finished) },
    markTyped(`Counted ${plural(finished.length, 'bin')}`, change),
  );
  return { transfers: [], ...completedIfDone(next) };
}

export function planArrival(task: Task, at: number): Effects {
  const progress = started(task, 'delivery', 'pickup');
  return {
    transfers: [],
    ...noted({ ...progress, task: { ...progress.task, arrivedAt: new Date(at).toISOString() } }, 'Arrived'),
  };
}

export function failureWords(change: ChangeOf<'failed'>): string {
  return [FAIL_REASON_WORDS[change.reason], change.text].filter(Boolean).join(': ');
}

/** The server alone checks the photo and the code, which the phone never holds. */
export function planHandover(change: ChangeOf<'delivered' | 'failed'>, task: Task): Effects {
  const progress = started(task, 'delivery');
  if (change.kind === 'failed') return { transfers: [], ...noted(progress, failureWords(change), 'failed') };
  const handed = pendingLines(task).map((line): TaskLine => ({ ...line, doneQty: line.expectedQty, state: 'done' }));
  return { transfers: [], ...noted({ ...progress, task: withLines(progress.task, handed) }, 'Delivered', 'completed') };
}
