import { type Fix, freshPlace, type Place } from '@fieldops/domain/geo';
import { FIX_LIFETIME_MS } from '@fieldops/domain/limits';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { watchFixes } from '@/services/location';

/** The last position heard, however old. There is none while permission is denied. */
export const usePlace = create<{ fix?: Fix }>(() => ({}));

const RENEWAL_MS = FIX_LIFETIME_MS / 4;

/** Where the phone is, or undefined for "no location". It never waits for GPS. */
export function currentPlace(): Place | undefined {
  return freshPlace(usePlace.getState().fix, Date.now());
}

function watch(): () => void {
  let watching = true;
  const report = (fix: Fix | undefined): void => void (watching && usePlace.setState({ fix }));
  // With location switched off, the last fix just grows old.
  const started = watchFixes(report).catch(() => undefined);
  // A watcher reports movement only, and somebody who stands in one aisle is still somewhere.
  const renewal = setInterval(() => {
    const { fix } = usePlace.getState();
    if (fix && Date.now() - fix.at >= RENEWAL_MS) started.then((fixes) => fixes?.renew()).catch(() => undefined);
  }, RENEWAL_MS);
  return () => {
    watching = false;
    clearInterval(renewal);
    void started.then((fixes) => fixes?.stop());
  };
}

/** Keeps `usePlace` current while the app is in the foreground, until the returned function is called. */
export function followPlace(): () => void {
  let stop: (() => void) | undefined;
  const follow = (state: string): void => {
    if (state !== 'background') return void (stop ??= watch());
    stop?.();
    stop = undefined;
  };
  follow(AppState.currentState);
  const changes = AppState.addEventListener('change', follow);
  return () => {
    changes?.remove();
    stop?.();
    usePlace.setState({}, true);
  };
}
