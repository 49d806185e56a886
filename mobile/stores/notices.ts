import { create } from 'zustand';
import { clearSystemNotices, prepareNotices, showSystemNotice } from '@/services/notices';
import type { PushMessage, PushService } from '@/services/push';

/** Shown inside the app where the system shows none: in a browser, or with notifications denied. */
export const useNotice = create<{ notice?: PushMessage }>(() => ({}));

const SHOWN_MS = 6000;
let hiding: ReturnType<typeof setTimeout> | undefined;

function hide(): void {
  clearTimeout(hiding);
  useNotice.setState({}, true);
}

async function show(notice: PushMessage): Promise<void> {
  if (await showSystemNotice(notice).catch(() => false)) return;
  clearTimeout(hiding);
  hiding = setTimeout(hide, SHOWN_MS);
  useNotice.setState({ notice });
}

/** Shows a service's messages until the returned function is called. */
export function followNotices(push: PushService, keepToken: (token: string) => Promise<unknown>): () => void {
  const register = async (): Promise<unknown> => {
    await prepareNotices();
    const token = await push.register();
    return token && keepToken(token);
  };
  // It is tried again at the next start, and the app works without it.
  register().catch(() => undefined);
  const unsubscribe = push.onMessage((message) => void show(message));
  return () => {
    unsubscribe();
    hide();
    // The next person on a shared phone is not to read them.
    clearSystemNotices().catch(() => undefined);
  };
}
