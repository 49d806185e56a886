import { isStart, taskIdOf } from '@fieldops/domain/changes/change';
import type { Site } from '@fieldops/domain/catalog';
import { type ProofDraft, restsOnCode } from '@fieldops/domain/flows/delivery-flow';
import type { PickupDraft } from '@fieldops/domain/flows/pickup-flow';
import { isHeld } from '@fieldops/domain/tasks/states';
import type { Task } from '@fieldops/domain/tasks/task';
import type { Entry } from '@/services/outbox';
import type { KeptPhoto } from '@/services/photo-album';
import type { SavedDraft } from '@/stores/drafts';
import type { PhoneState } from '@/stores/phone';

export interface TaskState {
  /** Undefined once the task is taken from this worker. */
  task?: Task;
  /** Given while there is work to do on it. */
  live?: { task: Task; site: Site };
  /** Its changes that the server has not shown as done. */
  entries: Entry[];
  photo?: KeptPhoto;
  /** Some of its work is on this phone only. */
  queued: boolean;
  checkingCode: boolean;
}

export function taskStateOf({ present, work, entries: all, photos }: PhoneState, taskId: string): TaskState {
  const task = present?.tasks.find(({ id }) => id === taskId);
  const site = work?.sites.find(({ id }) => id === task?.siteId);
  const entries = all.filter(({ change }) => taskIdOf(change) === taskId && !isStart(change));
  const unsent = entries.filter(({ state }) => state === 'waiting' || state === 'parked');
  return {
    task,
    live: task && site && isHeld(task.status) ? { task, site } : undefined,
    entries,
    photo: photos?.[taskId],
    queued: unsent.length > 0,
    checkingCode: unsent.some(({ change }) => restsOnCode(change)),
  };
}

export function pickupDraftOf(saved: SavedDraft | undefined): PickupDraft | undefined {
  return saved && 'missing' in saved.draft ? saved.draft : undefined;
}

export function proofDraftOf(saved: SavedDraft | undefined): ProofDraft | undefined {
  return saved && 'recipient' in saved.draft ? saved.draft : undefined;
}
