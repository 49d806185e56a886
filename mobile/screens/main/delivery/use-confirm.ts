import type { Intent } from '@fieldops/domain/changes/change';
import { useRef, useState } from 'react';
import { confirm } from '@/stores/confirm';
import { NOT_SAVED } from '@/stores/steps';

interface Confirming {
  busy: boolean;
  error?: { message: string };
  /** Resolves to whether the change was queued. A second tap meanwhile queues nothing. */
  queue(intent: Intent): Promise<boolean>;
}

export function useConfirm(siteId: string): Confirming {
  const running = useRef(false);
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');
  const queue = async (intent: Intent): Promise<boolean> => {
    if (running.current) return false;
    running.current = true;
    setState('busy');
    const queued = await confirm(intent, siteId).catch(() => undefined);
    running.current = false;
    setState(queued === undefined ? 'failed' : 'idle');
    return !!queued;
  };
  return { busy: state === 'busy', error: state === 'failed' ? { message: NOT_SAVED.detail } : undefined, queue };
}
