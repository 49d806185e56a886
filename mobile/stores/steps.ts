import { type Intent, taskIdOf } from '@fieldops/domain/changes/change';
import { transfersOf } from '@fieldops/domain/changes/describe';
import type { CountRow } from '@fieldops/domain/flows/count-flow';
import type { FloorFacts } from '@fieldops/domain/flows/free-move-flow';
import type { Step, Verdict } from '@fieldops/domain/flows/verdict';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { signal } from '@/services/feedback';
import { confirm } from './confirm';
import { keepDraft, type SavedDraft, useDrafts } from './drafts';
import { keepRecentMove } from './recent-moves';

export interface Posted {
  changeId: string;
  title: string;
  intent: Intent;
  /** For a count: its rows as they were submitted. */
  counted?: CountRow[];
}

export interface LastStep {
  verdict?: Verdict;
  posted?: Posted;
  /** What went on disk, in words. */
  saved?: string;
}

/** What the last step said, for the screen of the flow that it belongs to. */
export const useLastStep = create<LastStep & { key?: string }>(() => ({}));

export function announce(key: string, verdict?: Verdict, posted?: Posted): void {
  if (verdict) signal(verdict);
  useLastStep.setState({ key, verdict, posted, saved: posted?.title });
}

export function announceUndone(key: string): void {
  signal({ tone: 'right' });
  useLastStep.setState({ key, saved: 'The move is undone' }, true);
}

export const NOT_SAVED: Verdict = {
  tone: 'wrong',
  title: 'Not saved',
  detail: 'This phone could not store it. Free some space, then try again.',
};
const NOT_CONFIRMED: Verdict = {
  tone: 'warning',
  title: 'Not confirmed',
  detail: 'Do the last step again when you are nearer, or have an override note.',
};
let turn = Promise.resolve();

/** Scans can come faster than the disk: each waits for the state that the one before leaves. */
export function inTurn(key: string, work: () => Promise<void> | void): void {
  turn = turn.then(work).catch(() => announce(key, NOT_SAVED));
}

/** The change is on disk before the screen says that it is done. If the worker backs out, the draft stays as it was. */
export async function commitStep(
  key: string,
  facts: FloorFacts,
  { draft, verdict, intent }: Step<SavedDraft['draft']>,
  counted?: CountRow[],
): Promise<void> {
  const siteId = facts.site.id;
  const changeId = useDrafts.getState()[key]?.changeId ?? randomUUID();
  const spent = intent && ('counts' in draft || ('qty' in draft && draft.qty === 0));
  let kept: Promise<void> | undefined;
  const showStep = (): void => {
    const transfers = intent ? transfersOf(intent) : [];
    if (intent && transfers.length > 0) {
      const [taskId, lineId] = [taskIdOf(intent), intent.kind === 'line' ? intent.lineId : null];
      const move = { changeId, siteId, transfers, lineId, taskId, actorId: facts.actor.id };
      keepRecentMove({ ...move, at: Date.now(), undone: false });
    }
    kept = keepDraft(key, spent ? undefined : { key, siteId, draft, changeId: intent ? randomUUID() : changeId });
    announce(key, verdict, intent && verdict && { changeId, intent, title: verdict.title, counted });
  };
  // A finished line beside its old draft would read as goods to put back, and close the camera for an instant.
  if (!intent) showStep();
  else if (!(await confirm(intent, siteId, changeId, undefined, showStep))) announce(key, NOT_CONFIRMED);
  await kept;
}
