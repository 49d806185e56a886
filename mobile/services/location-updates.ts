import type { Fix } from '@fieldops/domain/geo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { fixOf } from './location';

// Timers stop once a driver leaves for the maps app, so the system's updates carry the pings on.

const TASK_NAME = 'delivery-position';
const UPDATE_MS = 5000;

/** Call it while the bundle loads: the system may start the app for an update alone, with no screen. */
export function onLocationUpdate(take: (fix: Fix | undefined) => Promise<void>): void {
  defineTask<{ locations: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) => {
    const latest = data?.locations.at(-1);
    return take(latest && fixOf(latest));
  });
}

/** Needs the app on screen, and then no more than the foreground permission. Rejects without either. */
export function startLocationUpdates(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.High,
    timeInterval: UPDATE_MS,
    deferredUpdatesInterval: UPDATE_MS,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Delivery in progress',
      notificationBody: 'Your supervisor sees where you are until it ends.',
    },
  });
}

export async function stopLocationUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
}
