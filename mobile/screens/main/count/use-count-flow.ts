import { readBarcode } from '@fieldops/domain/barcode/reader';
import { type CountEvent, stepCount } from '@fieldops/domain/flows/count-flow';
import { useDrafts } from '@/stores/drafts';
import { type LastStep, sendToCount, standingCount } from '@/stores/flows';
import { useLastStepOf } from '@/hooks/use-last-step';
import { usePhone } from '@/stores/session';

interface CountFlow extends ReturnType<typeof standingCount>, LastStep {
  send(event: CountEvent): void;
  scan(code: string, typed: boolean): void;
  wants(code: string): boolean;
}

export function useCountFlow(taskId: string): CountFlow {
  usePhone((state) => state.present);
  useDrafts((state) => state[taskId]);
  const { facts, draft } = standingCount(taskId);
  const scanOf = (code: string, typed: boolean): CountEvent => ({
    type: 'scan',
    scan: facts ? readBarcode(code, facts.stock.index) : { kind: 'unknown', code },
    typed,
  });
  return {
    facts,
    draft,
    ...useLastStepOf(taskId),
    send: (event) => sendToCount(taskId, event),
    scan: (code, typed) => sendToCount(taskId, scanOf(code, typed)),
    wants: (code) => !!facts && stepCount(draft, scanOf(code, false), facts).verdict?.tone !== 'wrong',
  };
}
