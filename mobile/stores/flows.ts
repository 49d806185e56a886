import { type Intent, taskIdOf } from '@fieldops/domain/changes/change';
import { transfersOf } from '@fieldops/domain/changes/describe';
import {
  type CountDraft,
  type CountEvent,
  type CountFacts,
  type CountRow,
  countRows,
  NO_COUNT,
  stepCount,
} from '@fieldops/domain/flows/count-flow';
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
import { confirm } from './confirm';
import { countDraftOf, FREE_MOVE, freeDraftOf, keepDraft, lineDraftOf, type SavedDraft, useDrafts } from './drafts';
import { keepRecentMove } from './recent-moves';
import { usePhone } from './session';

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
}

/** What the last step said, for the screen of the flow that it belongs to. */
export const useLastStep = create<LastStep & { key?: string }>(() => ({}));

export function announce(key: string, verdict?: Verdict, posted?: Posted): void {
  if (verdict) signal(verdict);
  useLastStep.setState({ key, verdict, posted });
}

const NOT_SAVED: Verdict = {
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

function taskFacts(taskId: string): (FloorFacts & LineFacts) | undefined {
  const { present } = usePhone.getState();
  const task = present?.tasks.find(({ id }) => id === taskId);
  const facts = task && present?.factsFor(task.siteId, taskId);
  return task && facts && { ...facts, task };
}

/** A task starts with its first right scan. */
async function startByScan({ task }: LineFacts, event: LineEvent | CountEvent, step: Step<unknown>): Promise<void> {
  if (task.status !== 'assigned' || event.type !== 'scan' || step.verdict?.tone === 'wrong' || step.intent) return;
  await confirm({ kind: 'status', taskId: task.id, to: 'in_progress' }, task.siteId);
}

export function completeTask(taskId: string): void {
  inTurn(taskId, async () => {
    const task = taskFacts(taskId)?.task;
    if (task && isHeld(task.status)) await confirm({ kind: 'status', taskId, to: 'completed' }, task.siteId);
  });
}

export function standingLine(taskId: string): { facts?: FloorFacts & LineFacts; draft: LineDraft | null } {
  const facts = taskFacts(taskId);
  if (!facts) return { draft: null };
  const { task } = facts;
  const saved = lineDraftOf(useDrafts.getState()[taskId]);
  // Goods in hand for a line that is gone must be put back before anything else.
  const stranded = saved && !lineOf(saved, task) && inHand(saved).length > 0;
  return { facts, draft: isHeld(task.status) && !stranded ? resumeLine(task, saved) : null };
}

export function sendToLine(taskId: string, event: LineEvent): void {
  inTurn(taskId, async () => {
    const { facts, draft } = standingLine(taskId);
    if (!facts || !draft) return;
    const step = stepLine(draft, event, facts);
    await commitStep(taskId, facts, step);
    await startByScan(facts, event, step);
  });
}

export function standingCount(taskId: string): { facts?: FloorFacts & CountFacts; draft: CountDraft } {
  return { facts: taskFacts(taskId), draft: countDraftOf(useDrafts.getState()[taskId]) ?? NO_COUNT };
}

export function sendToCount(taskId: string, event: CountEvent): void {
  inTurn(taskId, async () => {
    const { facts, draft } = standingCount(taskId);
    if (!facts || !isHeld(facts.task.status)) return;
    const step = stepCount(draft, event, facts);
    // A second tap on Submit changes nothing, and leaves the variances on show.
    if (step.draft === draft) return;
    await commitStep(taskId, facts, step, countRows(draft, facts.stock));
    await startByScan(facts, event, step);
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
