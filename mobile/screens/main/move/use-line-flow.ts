import { readBarcode } from '@fieldops/domain/barcode/reader';
import { type LineEvent, stepLine } from '@fieldops/domain/flows/line-flow';
import { useLastStepOf } from '@/hooks/use-last-step';
import { useDrafts } from '@/stores/drafts';
import { type LastStep, sendToLine, standingLine } from '@/stores/flows';
import { usePhone } from '@/stores/session';

export interface LineFlow extends ReturnType<typeof standingLine>, LastStep {
  send(event: LineEvent): void;
  scan(code: string, typed?: boolean): void;
  wants(code: string): boolean;
}

export function useLineFlow(taskId: string): LineFlow {
  usePhone((state) => state.present);
  useDrafts((state) => state[taskId]);
  const { facts, draft } = standingLine(taskId);
  const scanOf = (code: string, typed: boolean): LineEvent => ({
    type: 'scan',
    scan: facts ? readBarcode(code, facts.stock.index) : { kind: 'unknown', code },
    typed,
  });
  return {
    facts,
    draft,
    ...useLastStepOf(taskId),
    send: (event) => sendToLine(taskId, event),
    scan: (code, typed = false) => sendToLine(taskId, scanOf(code, typed)),
    wants: (code) => !!facts && !!draft && stepLine(draft, scanOf(code, false), facts).verdict?.tone !== 'wrong',
  };
}
