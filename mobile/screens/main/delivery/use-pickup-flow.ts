import {
  closingIntents,
  NEW_PICKUP,
  type PickupDraft,
  type PickupEvent,
  stepPickup,
} from '@fieldops/domain/flows/pickup-flow';
import type { Verdict } from '@fieldops/domain/flows/verdict';
import { randomUUID } from 'expo-crypto';
import { useLastStepOf } from '@/hooks/use-last-step';
import { confirm } from '@/stores/confirm';
import { keepDraft, useDrafts } from '@/stores/drafts';
import { announce, inTurn } from '@/stores/steps';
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

const NOT_COUNTED: Verdict = {
  tone: 'warning',
  title: 'Not counted',
  detail: 'Scan it again when you are nearer, or have an override note.',
};

/** The draft is tied to no change: its reasons must outlast a crash just after a scan is queued. */
async function advance(taskId: string, event: PickupEvent): Promise<void> {
  const standing = standingPickup(taskId);
  if (!standing.live) return;
  const { task, site } = standing.live;
  const { draft, verdict, intent } = stepPickup(standing.draft, event, task);
  if (intent && !(await confirm(intent, site.id))) return announce(taskId, NOT_COUNTED);
  announce(taskId, verdict);
  await keepDraft(taskId, { key: taskId, siteId: site.id, draft, changeId: randomUUID() });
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
  const { verdict } = useLastStepOf(taskId);
  return {
    ...standingPickup(taskId),
    verdict,
    send: (event) => inTurn(taskId, () => advance(taskId, event)),
    finish: () => inTurn(taskId, () => finish(taskId)),
  };
}
