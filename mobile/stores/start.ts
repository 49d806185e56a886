import { onLocationUpdate } from '@/services/location-updates';
import { followDeliveries, pingIfDue } from './pings';
import { usePlace } from './place';
import { restoreSession } from './session';

let started: Promise<void> | undefined;

/** Runs once, for whichever comes first: the first screen, or a location update with no screen at all. */
export function startApp(): Promise<void> {
  started ??= restoreSession().then(followDeliveries, (error: unknown) => {
    // A phone that has not been unlocked since it was switched on keeps its secrets shut for now.
    started = undefined;
    throw error;
  });
  return started;
}

onLocationUpdate(async (fix) => {
  await startApp();
  if (fix) usePlace.setState({ fix });
  await pingIfDue();
});
