import { syncApi } from '@fieldops/domain/api/sync';
import type { Call } from './api';

export const SIGNAL_CHECK_MS = 750;

/**
 * While `awaited`, makes the smallest request that there is, and calls `wake` when one is answered. The system's own
 * word on the network would not do: a phone at the edge of the Wi-Fi is connected, and reaches nothing.
 */
export function watchForSignal(call: Call, awaited: () => boolean, wake: () => void): () => void {
  let asking = false;
  const timer = setInterval(async () => {
    if (asking || !awaited()) return;
    asking = true;
    const answer = await call(syncApi.health).catch(() => undefined);
    asking = false;
    if (answer && awaited()) wake();
  }, SIGNAL_CHECK_MS);
  return () => clearInterval(timer);
}
