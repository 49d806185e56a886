import { startTransition, useEffect, useState } from 'react';
import type { PhoneState } from '@/stores/phone';
import { usePhone } from '@/stores/session';

/** Like `usePhone`, for what can be drawn after a scan's verdict and need not hold it up. */
export function usePhoneLater(): PhoneState {
  const [state, setState] = useState(usePhone.getState);
  useEffect(() => {
    const follow = (): void => startTransition(() => setState(usePhone.getState()));
    follow();
    return usePhone.subscribe(follow);
  }, []);
  return state;
}
