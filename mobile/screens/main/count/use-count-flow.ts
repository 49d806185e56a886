import { type CountEvent, stepCount } from '@fieldops/domain/flows/count-flow';
import { useDrafts } from '@/stores/drafts';
import { scanEvent, sendToCount, standingCount } from '@/stores/flows';
import { useLastStepOf } from '@/hooks/use-last-step';
import { usePhone } from '@/stores/session';
import type { LastStep } from '@/stores/steps';

interface CountFlow extends ReturnType<typeof standingCount>, LastStep {
  send(event: CountEvent): void;
  scan(code: string, typed: boolean): void;
  wants(code: string): boolean;
}

export function useCountFlow(taskId: string): CountFlow {
  usePhone((state) => state.present);
  useDrafts((state) => state[taskId]);
  const { facts, draft } = standingCount(taskId);
  return {
    facts,
    draft,
    ...useLastStepOf(taskId),
    send: (event) => sendToCount(taskId, event),
    scan: (code, typed) => sendToCount(taskId, scanEvent(facts, code, typed)),
    wants: (code) => !!facts && stepCount(draft, scanEvent(facts, code), facts).verdict?.tone !== 'wrong',
  };
}
