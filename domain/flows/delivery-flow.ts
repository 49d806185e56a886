import type { Intent } from '../changes/change';

/** Only the server knows the delivery code, so such a change counts for nothing until it has answered. */
export function restsOnCode(change: Intent): boolean {
  return change.kind === 'delivered' && change.code !== undefined;
}

/** These leave nothing to settle: the worker tries another code, or a name. */
export function isCodeRefusal(code: string | undefined): boolean {
  return code === 'wrong_code' || code === 'code_locked';
}
