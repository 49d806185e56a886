import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useRoutes } from '@/hooks/use-routes';

interface DiscardGuard {
  asking: boolean;
  stay(): void;
  discard(): void;
  /** Lets the screen close without the question, once the work is saved. */
  release(): void;
}

/** Catches every way out of a screen: its button, the swipe and Android's back key. */
export function useDiscardGuard(changed: boolean): DiscardGuard {
  const routes = useRoutes();
  const [held, setHeld] = useState<NavigationAction>();
  const released = useRef(false);
  usePreventRemove(changed, ({ data }) => (released.current ? routes.dispatch(data.action) : setHeld(data.action)));
  return {
    asking: !!held,
    stay: () => setHeld(undefined),
    discard: () => {
      setHeld(undefined);
      if (held) routes.dispatch(held);
    },
    release: () => {
      released.current = true;
    },
  };
}
