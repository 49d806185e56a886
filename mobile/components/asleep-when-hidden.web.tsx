import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactElement, type ReactNode } from 'react';

/** A screen out of sight keeps its state, but is not drawn again at every scan. */
export function AsleepWhenHidden({ children }: { children: ReactNode }): ReactElement {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
