import { readBarcode, type Scan } from '@fieldops/domain/barcode/reader';
import {
  type CountDraft,
  type CountEvent,
  type CountFacts,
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
import type { ScanEvent, Step } from '@fieldops/domain/flows/verdict';
import { isHeld } from '@fieldops/domain/tasks/states';
import { confirm } from './confirm';
import { countDraftOf, FREE_MOVE, freeDraftOf, lineDraftOf, useDrafts } from './drafts';
import { usePhone } from './session';
import { commitStep, inTurn } from './steps';

/** The one way that a code, from whichever source, enters a flow. */
export function scanEvent(facts: FloorFacts | undefined, code: string, typed: boolean = false): ScanEvent {
  return { type: 'scan', scan: readCode(facts, code), typed };
}

export function readCode(facts: FloorFacts | undefined, code: string): Scan {
  return facts ? readBarcode(code, facts.stock.index) : { kind: 'unknown', code };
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
    // A second tap on Confirm changes nothing, and leaves the finished line on show.
    if (step.draft === draft && !step.verdict) return;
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

export interface StandingFreeMove {
  facts: FloorFacts;
  draft: FreeMoveDraft;
}

export function standingFreeMove(): StandingFreeMove | undefined {
  const saved = useDrafts.getState()[FREE_MOVE];
  const [draft, facts] = [freeDraftOf(saved), saved && usePhone.getState().present?.factsFor(saved.siteId)];
  return draft && facts?.stock.location(draft.sourceId) ? { facts, draft } : undefined;
}

/** The event is made in its turn, from the state that the one before leaves. */
export function sendToFreeMove(eventFor: (standing: StandingFreeMove) => FreeMoveEvent): void {
  inTurn(FREE_MOVE, async () => {
    const standing = standingFreeMove();
    if (!standing) return;
    await commitStep(FREE_MOVE, standing.facts, stepFreeMove(standing.draft, eventFor(standing), standing.facts));
  });
}
