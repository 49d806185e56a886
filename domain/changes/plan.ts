import { checkPlace, type Point } from '../geo';
import { canEnterSite, canMoveStock } from '../people';
import { refusal } from '../refusals';
import { binAtSite, checkTransfers, knownItem } from '../stock/transfers';
import type { Task, TaskSummary } from '../tasks/task';
import { type Change, type Intent, isConfirmation } from './change';
import { transfersOf } from './describe';
import type { Effects, Facts, Plan } from './facts';
import { planArrival, planCounts, planHandover, planLine, planStatus } from './task-rules';
import { planUndo } from './undo-rules';

function ownTask({ task, actor, heldBefore }: Facts): Task {
  if (!task) throw refusal('not_found', 'That task');
  const mine = task.assigneeId === actor.id;
  if (!mine && !heldBefore) throw refusal('not_allowed', 'This task is not assigned to you.');
  if (task.status === 'cancelled') throw refusal('task_cancelled');
  if (!mine) throw refusal('task_reassigned');
  return task;
}

function effectsOf(change: Change, facts: Facts): Effects {
  const { stock, actor } = facts;
  switch (change.kind) {
    case 'move': {
      if (!canMoveStock(actor)) throw refusal('not_allowed', 'Moving stock needs the warehouse skill. Ask an admin.');
      const transfers = transfersOf(change);
      checkTransfers(stock, transfers);
      return { transfers, steps: [] };
    }
    case 'shortfall':
      binAtSite(stock, change.locationId);
      knownItem(stock, change.itemId);
      return { transfers: [], steps: [] };
    case 'undo':
      return planUndo(facts);
    case 'line':
      return planLine(change, ownTask(facts), stock);
    case 'status':
      return planStatus(change, ownTask(facts));
    case 'counts':
      return planCounts(change, ownTask(facts), stock);
    case 'arrived':
      return planArrival(ownTask(facts), facts.at);
    case 'delivered':
    case 'failed':
      return planHandover(change, ownTask(facts));
  }
}

/** Where a task is confirmed: at the customer's door for a delivery, else at the site. */
export function targetOf(task: TaskSummary | undefined, site: Point): Point {
  const { destLat: lat = null, destLng: lng = null } = task ?? {};
  return lat !== null && lng !== null ? { lat, lng } : site;
}

/**
 * The one set of rules for everything that a worker does. Works out what a change would do, or throws
 * its refusal; it changes nothing itself. The phone runs it at the scan, and the server in the transaction.
 */
export function planChange(change: Change, facts: Facts): Plan {
  if (!facts.actor.active) throw refusal('not_allowed', refusal('deactivated').message);
  if (!canEnterSite(facts.actor, facts.site.id)) throw refusal('not_allowed');
  const effects = effectsOf(change, facts);
  const overrideNote = change.overrideNote ?? facts.standingOverride;
  const flag = isConfirmation(change) ? checkPlace(change.place, targetOf(facts.task, facts.site), overrideNote) : null;
  return { ...effects, flag };
}

/** Tries an intent against the rules before it has an id, a time or a place. */
export function previewIntent(intent: Intent, facts: Facts): Plan {
  return planChange({ ...intent, id: '', at: '' }, facts);
}
