import { MAX_HELD_TASKS } from '../limits';
import { canEnterSite, nameOf, type User } from '../people';
import { refusal } from '../refusals';
import {
  remainingQty,
  STATUS_WORDS,
  TASK_TYPES,
  type TaskLine,
  type TaskStatus,
  type TaskSummary,
  type TaskType,
} from './task';

const NEXT: Record<TaskStatus, readonly TaskStatus[]> = {
  open: ['assigned', 'cancelled'],
  assigned: ['assigned', 'open', 'in_progress', 'cancelled'],
  in_progress: ['assigned', 'open', 'completed', 'failed', 'cancelled'],
  failed: ['assigned', 'cancelled'],
  completed: [],
  cancelled: [],
};

export const HELD_STATUSES = ['assigned', 'in_progress'] as const satisfies TaskStatus[];
export const LIVE_STATUSES = ['open', ...HELD_STATUSES] as const satisfies TaskStatus[];

export function isHeld(status: TaskStatus): boolean {
  return HELD_STATUSES.some((held) => held === status);
}

export function isLive(status: TaskStatus): boolean {
  return status === 'open' || isHeld(status);
}

export function canBecome(from: TaskStatus, to: TaskStatus): boolean {
  return NEXT[from].includes(to);
}

export function checkLive(status: TaskStatus): void {
  if (!isLive(status)) throw refusal(status === 'cancelled' ? 'task_cancelled' : 'task_finished');
}

export function checkTransition(from: TaskStatus, to: TaskStatus): void {
  if (canBecome(from, to)) return;
  checkLive(from);
  const [fromWords, toWords] = [STATUS_WORDS[from].toLowerCase(), STATUS_WORDS[to].toLowerCase()];
  throw refusal('invalid', `A task that is ${fromWords} cannot become ${toWords}.`);
}

export function typesFor(worker: User): TaskType[] {
  return (Object.keys(TASK_TYPES) as TaskType[]).filter((type) => worker.skills.includes(TASK_TYPES[type].skill));
}

type Work = Pick<TaskSummary, 'siteId' | 'type'>;

export function checkAssignable(worker: User, task: Work, heldTasks: number): void {
  const { skill } = TASK_TYPES[task.type];
  if (!canEnterSite(worker, task.siteId)) throw refusal('not_allowed', 'That person is not approved for this site.');
  if (!worker.skills.includes(skill))
    throw refusal('not_allowed', `${nameOf(worker)} does not have the ${skill} skill.`);
  if (heldTasks >= MAX_HELD_TASKS) throw refusal('task_limit', nameOf(worker));
}

export function checkAcceptable(worker: User, task: TaskSummary, seenVersion: number, heldTasks: number): void {
  if (!canEnterSite(worker, task.siteId)) throw refusal('not_allowed');
  if (task.status === 'cancelled') throw refusal('task_cancelled');
  if (task.assigneeId === worker.id && isHeld(task.status)) throw refusal('already_yours');
  if (task.status !== 'open' || task.version !== seenVersion) throw refusal('task_taken');
  if (!worker.available) throw refusal('not_allowed', 'Turn on Available in your profile to accept tasks.');
  if (heldTasks >= MAX_HELD_TASKS) throw refusal('task_limit', null);
  checkAssignable(worker, task, heldTasks);
}

/** How much of its source bin a line has been promised. */
export function claimedQty(task: Pick<TaskSummary, 'type' | 'status'>, line: TaskLine): number {
  return isLive(task.status) && (task.type === 'move' || task.type === 'pick') ? remainingQty(line) : 0;
}
