import { DAY_MS } from '../limits';
import { type Intent, taskIdOf } from './change';

// An override of the 300 m rule is asked for once a task, or once a day at a site for moves with no task.

export interface Override {
  note: string;
  at: number;
}

export function overrideScope(change: Intent, siteId: string): string {
  return taskIdOf(change) ?? siteId;
}

export function standingOverride(change: Intent, given: Override | undefined, now: number): string | undefined {
  return given && (taskIdOf(change) !== undefined || now - given.at < DAY_MS) ? given.note : undefined;
}
