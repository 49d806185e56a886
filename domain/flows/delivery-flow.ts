import type { FailReason, Intent } from '../changes/change';
import type { TaskSummary } from '../tasks/task';

/** What the worker has entered at the door. The photo is kept apart, and the code not at all. */
export interface ProofDraft {
  recipient: string;
  reason?: FailReason;
  text: string;
}

export const NEW_PROOF: ProofDraft = { recipient: '', text: '' };

/** The step that a held delivery waits for. */
export function nextDeliveryStep({ status, arrivedAt }: TaskSummary): 'start' | 'arrive' | 'prove' {
  if (status === 'assigned') return 'start';
  return arrivedAt ? 'prove' : 'arrive';
}

/** Only the server knows the delivery code, so such a change counts for nothing until it has answered. */
export function restsOnCode(change: Intent): boolean {
  return change.kind === 'delivered' && change.code !== undefined;
}

/** These leave nothing to settle: the worker tries another code, or a name. */
export function isCodeRefusal(code: string | undefined): boolean {
  return code === 'wrong_code' || code === 'code_locked';
}

/** A customer's number is free text. Only its digits reach the dialler: no extension, pause or service code. */
export function diallable(phone: string | null): string | undefined {
  const number = phone?.match(/\+?\(?\d[\d\s()./-]*/)?.[0];
  return number?.replace(/[^+\d]/g, '');
}
