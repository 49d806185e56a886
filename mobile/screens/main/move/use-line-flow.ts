import { readBarcode } from '@fieldops/domain/barcode/reader';
import { type LineEvent, stepLine } from '@fieldops/domain/flows/line-flow';
import type { Verdict } from '@fieldops/domain/flows/verdict';
import { isHeld } from '@fieldops/domain/tasks/states';
import { useEffect } from 'react';
import { useDrafts } from '@/stores/drafts';
import { inTurn, type Posted, sendToLine, standingLine, useLastStep } from '@/stores/flows';
import { currentPhone, usePhone } from '@/stores/session';

export interface LineFlow extends ReturnType<typeof standingLine> {
  verdict?: Verdict;
  posted?: Posted;
  send(event: LineEvent): void;
  scan(code: string, typed?: boolean): void;
  wants(code: string): boolean;
  complete(): void;
}

export function useLineFlow(taskId: string): LineFlow {
  usePhone((state) => state.present);
  useDrafts((state) => state[taskId]);
  const last = useLastStep();
  useEffect(() => () => useLastStep.setState((state) => (state.key === taskId ? {} : state), true), [taskId]);
  const { facts, draft } = standingLine(taskId);
  const scanOf = (code: string, typed: boolean): LineEvent => ({
    type: 'scan',
    scan: facts ? readBarcode(code, facts.stock.index) : { kind: 'unknown', code },
    typed,
  });
  return {
    facts,
    draft,
    ...(last.key === taskId && last),
    send: (event) => sendToLine(taskId, event),
    scan: (code, typed = false) => sendToLine(taskId, scanOf(code, typed)),
    wants: (code) => !!facts && !!draft && stepLine(draft, scanOf(code, false), facts).verdict?.tone !== 'wrong',
    complete: () =>
      inTurn(taskId, async () => {
        const task = standingLine(taskId).facts?.task;
        if (!task || !isHeld(task.status)) return;
        await currentPhone().submit({ kind: 'status', taskId, to: 'completed' }, task.siteId);
      }),
  };
}
