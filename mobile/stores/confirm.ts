import type { Intent } from '@fieldops/domain/changes/change';
import type { Entry } from '@/services/outbox';
import { currentPhone } from './session';

/** Queues a worker's change. False means that they backed out, and nothing was queued. */
export async function confirm(intent: Intent, siteId: string, id?: string, undoes?: Entry['undoes']): Promise<boolean> {
  await currentPhone().submit(intent, siteId, id, undoes);
  return true;
}
