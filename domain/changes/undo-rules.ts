import { UNDO_WINDOW_MS } from '../limits';
import { isSupervisor } from '../people';
import { refusal } from '../refusals';
import { checkTransfers, describeTransfers, reversed, totalUnits } from '../stock/transfers';
import { isLive } from '../tasks/states';
import { type Task, type TaskLine, withLines } from '../tasks/task';
import type { Effects, Facts, PastMove } from './facts';
import { noted } from './task-rules';

/** A finished task keeps its lines as they were; only its timeline tells of the undo. */
export function reopenLine(task: Task, undone: PastMove): Task {
  const reopened = task.lines
    .filter((line) => line.id === undone.lineId && isLive(task.status))
    .map((line): TaskLine => ({
      ...line,
      doneQty: Math.max(0, line.doneQty - totalUnits(undone.transfers)),
      state: 'pending',
      shortReason: null,
    }));
  return withLines(task, reopened);
}

export function planUndo({ actor, pastMove, stock, task, at }: Facts): Effects {
  if (!pastMove || pastMove.transfers.length === 0) throw refusal('nothing_to_undo');
  if (!isSupervisor(actor) && pastMove.actorId !== actor.id) {
    throw refusal('not_allowed', "Only a supervisor can undo someone else's move.");
  }
  if (pastMove.undone) throw refusal('already_undone');
  if (!isSupervisor(actor) && at - pastMove.at > UNDO_WINDOW_MS) throw refusal('undo_expired');

  const transfers = reversed(pastMove.transfers);
  checkTransfers(stock, transfers);
  if (!task) return { transfers, steps: [] };

  const note = `Undone: ${describeTransfers(stock, pastMove.transfers)}`;
  return { transfers, ...noted({ task: reopenLine(task, pastMove), steps: [] }, note) };
}
