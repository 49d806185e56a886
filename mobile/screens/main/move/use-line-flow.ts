import { type LineEvent, stepLine } from '@fieldops/domain/flows/line-flow';
import { useLastStepOf } from '@/hooks/use-last-step';
import { useDrafts } from '@/stores/drafts';
import { scanEvent, sendToLine, standingLine } from '@/stores/flows';
import { usePhone } from '@/stores/session';
import type { LastStep } from '@/stores/steps';

export interface LineFlow extends ReturnType<typeof standingLine>, LastStep {
  send(event: LineEvent): void;
  scan(code: string, typed?: boolean): void;
  wants(code: string): boolean;
}

export function useLineFlow(taskId: string): LineFlow {
  usePhone((state) => state.present);
  useDrafts((state) => state[taskId]);
  const { facts, draft } = standingLine(taskId);
  return {
    facts,
    draft,
    ...useLastStepOf(taskId),
    send: (event) => sendToLine(taskId, event),
    scan: (code, typed = false) => sendToLine(taskId, scanEvent(facts, code, typed)),
    wants: (code) => !!facts && !!draft && stepLine(draft, scanEvent(facts, code), facts).verdict?.tone !== 'wrong',
  };
}
