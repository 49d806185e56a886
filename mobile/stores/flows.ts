import { type Intent, taskIdOf } from '@fieldops/domain/changes/change';
import { transfersOf } from '@fieldops/domain/changes/describe';
import {
  type FloorFacts,
  type FreeMoveDraft,
  type FreeMoveEvent,
  stepFreeMove,
} from '@fieldops/domain/flows/free-move-flow';
import {
  inHand,
  type LineDraft,
  type LineEvent,
  type LineFacts,
  lineOf,
  resumeLine,
  stepLine,
} from '@fieldops/domain/flows/line-flow';
import type { Step, Verdict } from '@fieldops/domain/flows/verdict';
import { isHeld } from '@fieldops/domain/tasks/states';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { signal } from '@/services/feedback';
import { FREE_MOVE, freeDraftOf, keepDraft, lineDraftOf, type SavedDraft, useDrafts } from './drafts';
import { keepRecentMove } from './recent-moves';
import { currentPhone, usePhone } from './session';

export interface Posted {
  changeId: string;
  title: string;
  intent: Intent;
}

/** What the last step said, for the screen of the flow that it belongs to. */
export const useLastStep = create<{ key?: string; verdict?: Verdict; posted?: Posted }>(() => ({}));

export function announce(key: string, verdict?: Verdict, posted?: Posted): void {
  if (verdict) signal(verdict);
  useLastStep.setState({ key, verdict, posted });
}

const NOT_SAVED: Verdict = {
  tone: 'wrong',
  title: 'Not saved',
  detail: 'This phone could not store it. Free some space, then try again.',
};
let turn = Promise.resolve();

/** Scans can come faster than the disk: each waits for the state that the one before leaves. */
export function inTurn(key: string, work: () => Promise<void> | void): void {
  turn = turn.then(work).catch(() => announce(key, NOT_SAVED));
}

/** The change is on disk before the screen says that it is done. */
export async function commitStep(
  key: string,
  facts: FloorFacts,
  { draft, verdict, intent }: Step<SavedDraft['draft']>,
): Promise<void> {
  const siteId = facts.site.id;
  const changeId = useDrafts.getState()[key]?.changeId ?? randomUUID();
  if (intent) {
    await currentPhone().submit(intent, siteId, changeId);
    const [transfers, lineId] = [transfersOf(intent), intent.kind === 'line' ? intent.lineId : null];
    const move = { changeId, siteId, transfers, lineId, taskId: taskIdOf(intent), actorId: facts.actor.id };
    if (transfers.length > 0) keepRecentMove({ ...move, at: Date.now(), undone: false });
  }
  const spent = intent && 'qty' in draft && draft.qty === 0;
  const kept = keepDraft(key, spent ? undefined : { key, siteId, draft, changeId: intent ? randomUUID() : changeId });
  announce(key, verdict, intent && verdict && { changeId, intent, title: verdict.title });
  await kept;
}

export function standingLine(taskId: string): { facts?: FloorFacts & LineFacts; draft: LineDraft | null } {
  const { present } = usePhone.getState();
  const task = present?.tasks.find(({ id }) => id === taskId);
  const facts = task && present?.factsFor(task.siteId, taskId);
  if (!task || !facts) return { draft: null };
  const saved = lineDraftOf(useDrafts.getState()[taskId]);
  // Goods in hand for a line that is gone must be put back before anything else.
  const stranded = saved && !lineOf(saved, task) && inHand(saved).length > 0;
  return { facts: { ...facts, task }, draft: isHeld(task.status) && !stranded ? resumeLine(task, saved) : null };
}

export function sendToLine(taskId: string, event: LineEvent): void {
  inTurn(taskId, async () => {
    const { facts, draft } = standingLine(taskId);
    if (!facts || !draft) return;
    const step = stepLine(draft, event, facts);
    await commitStep(taskId, facts, step);
    const firstRightScan = event.type === 'scan' && step.verdict?.tone !== 'wrong' && !step.intent;
    if (firstRightScan && facts.task.status === 'assigned') {
      await currentPhone().submit({ kind: 'status', taskId, to: 'in_progress' }, facts.site.id);
    }
  });
}

export function standingFreeMove(): { facts: FloorFacts; draft: FreeMoveDraft } | undefined {
  const saved = useDrafts.getState()[FREE_MOVE];
  const [draft, facts] = [freeDraftOf(saved), saved && usePhone.getState().present?.factsFor(saved.siteId)];
  return draft && facts?.stock.location(draft.sourceId) ? { facts, draft } : undefined;
}

export async function advanceFreeMove(event: FreeMoveEvent): Promise<void> {
  const standing = standingFreeMove();
  if (standing) await commitStep(FREE_MOVE, standing.facts, stepFreeMove(standing.draft, event, standing.facts));
}
