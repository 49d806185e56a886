import {
  closingIntents,
  NEW_PICKUP,
  type PickupDraft,
  type PickupEvent,
  stepPickup,
} from '@fieldops/domain/flows/pickup-flow';
import type { Verdict } from '@fieldops/domain/flows/verdict';
import { useEffect } from 'react';
import { confirm } from '@/stores/confirm';
import { keepDraft, useDrafts } from '@/stores/drafts';
import { announce, commitStep, inTurn, useLastStep } from '@/stores/flows';
import { usePhone } from '@/stores/session';
import { pickupDraftOf, type TaskState, taskStateOf } from './task-state';

interface PickupFlow extends TaskState {
  draft: PickupDraft;
  verdict?: Verdict;
  send(event: PickupEvent): void;
  finish(): void;
}

function standingPickup(taskId: string): TaskState & { draft: PickupDraft } {
  const draft = pickupDraftOf(useDrafts.getState()[taskId]) ?? NEW_PICKUP;
  return { ...taskStateOf(usePhone.getState(), taskId), draft };
}

async function advance(taskId: string, event: PickupEvent): Promise<void> {
  const { live, draft } = standingPickup(taskId);
  const facts = live && usePhone.getState().present?.factsFor(live.site.id, taskId);
  if (live && facts) await commitStep(taskId, facts, stepPickup(draft, event, live.task));
}

async function finish(taskId: string): Promise<void> {
  const { live, draft } = standingPickup(taskId);
  const intents = live ? closingIntents(draft, live.task) : [];
  if (!live || intents.length === 0) return;
  for (const intent of intents) if (!(await confirm(intent, live.site.id))) return;
  announce(taskId);
  await keepDraft(taskId, undefined);
}

export function usePickupFlow(taskId: string): PickupFlow {
  usePhone();
  useDrafts((state) => state[taskId]);
  const verdict = useLastStep((last) => (last.key === taskId ? last.verdict : undefined));
  useEffect(() => () => useLastStep.setState((last) => (last.key === taskId ? {} : last), true), [taskId]);
  return {
    ...standingPickup(taskId),
    verdict,
    send: (event) => inTurn(taskId, () => advance(taskId, event)),
    finish: () => inTurn(taskId, () => finish(taskId)),
  };
}
