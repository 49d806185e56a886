import { readBarcode } from '@fieldops/domain/barcode/reader';
import type { Intent } from '@fieldops/domain/changes/change';
import type { FloorFacts } from '@fieldops/domain/flows/free-move-flow';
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
import { useRef, useState } from 'react';
import { signal } from '@/services/feedback';
import { keepDraft, useDrafts } from '@/stores/drafts';
import { currentPhone, usePhone } from '@/stores/session';

export interface Posted {
  changeId: string;
  title: string;
  intent: Intent;
}

export interface LineFlow {
  facts?: FloorFacts & LineFacts;
  draft: LineDraft | null;
  verdict?: Verdict;
  posted?: Posted;
  send(event: LineEvent): void;
  scan(code: string, typed?: boolean): void;
  wants(code: string): boolean;
  complete(): void;
}

const NOT_SAVED: Verdict = {
  tone: 'wrong',
  title: 'Not saved',
  detail: 'This phone could not store it. Free some space, then try again.',
};

function standing(taskId: string): Pick<LineFlow, 'facts' | 'draft'> {
  const { present } = usePhone.getState();
  const task = present?.tasks.find(({ id }) => id === taskId);
  const facts = task && present?.factsFor(task.siteId, taskId);
  if (!task || !facts) return { draft: null };
  const saved = useDrafts.getState()[taskId]?.draft;
  // Goods in hand for a line that is gone must be put back before anything else.
  const stranded = saved && !lineOf(saved, task) && inHand(saved).length > 0;
  return { facts: { ...facts, task }, draft: isHeld(task.status) && !stranded ? resumeLine(task, saved) : null };
}

/** Runs the line's step machine: one event at a time, each on the state that the one before left. */
export function useLineFlow(taskId: string): LineFlow {
  usePhone((state) => state.present);
  useDrafts((state) => state[taskId]);
  const [shown, setShown] = useState<{ verdict?: Verdict; posted?: Posted }>({});
  const turn = useRef(Promise.resolve());

  const stepFor = (
    eventFor: (facts: FloorFacts) => LineEvent,
  ): (Step<LineDraft> & { facts: LineFacts }) | undefined => {
    const { facts, draft } = standing(taskId);
    return facts && draft ? { ...stepLine(draft, eventFor(facts), facts), facts } : undefined;
  };
  const inTurn = (work: () => Promise<void>): void => {
    turn.current = turn.current.then(work).catch(() => {
      signal(NOT_SAVED);
      setShown({ verdict: NOT_SAVED });
    });
  };
  const run = (eventFor: (facts: FloorFacts) => LineEvent): void =>
    inTurn(async () => {
      const step = stepFor(eventFor);
      if (!step) return;
      const { draft, verdict, intent, facts } = step;
      const { siteId, status } = facts.task;
      const changeId = useDrafts.getState()[taskId]?.changeId ?? randomUUID();
      if (intent) await currentPhone().submit(intent, siteId, changeId);
      const kept = keepDraft(
        taskId,
        intent && draft.qty === 0 ? undefined : { taskId, siteId, draft, changeId: intent ? randomUUID() : changeId },
      );
      if (verdict) signal(verdict);
      setShown({ verdict, posted: intent && verdict && { changeId, intent, title: verdict.title } });
      await kept;
      const begun = !intent && (draft.qty > 0 || (draft.stage === 'item' && draft.fromLocationId !== null));
      if (begun && status === 'assigned')
        await currentPhone().submit({ kind: 'status', taskId, to: 'in_progress' }, siteId);
    });
  const scanOf =
    (code: string, typed: boolean) =>
    (facts: FloorFacts): LineEvent => ({ type: 'scan', scan: readBarcode(code, facts.stock.index), typed });

  return {
    ...standing(taskId),
    ...shown,
    send: (event) => run(() => event),
    scan: (code, typed = false) => run(scanOf(code, typed)),
    wants: (code) => stepFor(scanOf(code, false))?.verdict?.tone !== 'wrong',
    complete: () =>
      inTurn(async () => {
        const task = standing(taskId).facts?.task;
        if (task && isHeld(task.status))
          await currentPhone().submit({ kind: 'status', taskId, to: 'completed' }, task.siteId);
      }),
  };
}
