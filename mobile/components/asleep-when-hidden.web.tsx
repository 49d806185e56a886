import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Freeze } from 'react-freeze';

/**
 * A screen out of sight keeps its state, but is not drawn again at every scan.
 * Not `Activity`: under React 19.2 it wakes without the changes that stores had meanwhile.
 */
export function AsleepWhenHidden({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  // The screen is drawn once without focus before it sleeps, so that it lets go of the scanner.
  const [wasFocused, setWasFocused] = useState(true);
  useEffect(() => setWasFocused(focused), [focused]);
  return <Freeze freeze={!focused && !wasFocused}>{children}</Freeze>;
}
