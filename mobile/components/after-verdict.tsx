import { type ReactNode, useDeferredValue } from 'react';

/** Draws its children's changes a moment later, so that a scan's verdict does not wait for them. */
export function AfterVerdict({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
