import { deliveryApi } from '@fieldops/domain/api/delivery';
import { PING_INTERVAL_MS } from '@fieldops/domain/limits';
import type { Task } from '@fieldops/domain/tasks/task';
import { AppState } from 'react-native';
import { startLocationUpdates, stopLocationUpdates } from '@/services/location-updates';
import { currentPlace } from './place';
import { ask, usePhone, useSession } from './session';

const TICK_MS = 1000;

let ticking: ReturnType<typeof setInterval> | undefined;
let switching = Promise.resolve();
let lastPingAt = 0;

function hasDeliveryUnderWay(tasks: Task[] = []): boolean {
  return tasks.some(({ type, status }) => type === 'delivery' && status === 'in_progress');
}

/** The timer and the system's updates both come here, so that together they send one ping in 30 s. */
export async function pingIfDue(): Promise<void> {
  const place = currentPlace();
  // The server drops a ping for a delivery that it has not yet heard was started.
  const wanted = ticking !== undefined && hasDeliveryUnderWay(usePhone.getState().work?.tasks);
  if (!wanted || !place || Math.abs(Date.now() - lastPingAt) < PING_INTERVAL_MS) return;
  lastPingAt = Date.now();
  // An old position is of no use, so a ping that fails is not queued.
  await ask(deliveryApi.ping, { body: { lat: place.lat, lng: place.lng } }).catch(() => undefined);
}

/** Where the system refuses its updates, the timer still sends while the app is on screen. */
function switchUpdates(): void {
  switching = switching.then(() => (ticking ? startLocationUpdates() : stopLocationUpdates())).catch(() => undefined);
}

/** By the phone's own view: a delivery that ends offline stops the pings at once. */
function follow(): void {
  const signedIn = useSession.getState().status === 'signed-in';
  const delivering = signedIn && hasDeliveryUnderWay(usePhone.getState().present?.tasks);
  if (delivering === (ticking !== undefined)) return;
  clearInterval(ticking);
  ticking = delivering ? setInterval(() => void pingIfDue(), TICK_MS) : undefined;
  lastPingAt = 0;
  switchUpdates();
}

/** From now on, pings go out while a delivery of this worker's is in progress, and at no other time. */
export function followDeliveries(): void {
  usePhone.subscribe(follow);
  useSession.subscribe(follow);
  // Updates can be started only on screen, and permission may just have been given.
  AppState.addEventListener('change', (state) => state === 'active' && switchUpdates());
  follow();
  // Updates outlive the app, so some may be left over from its last run.
  if (!ticking) switchUpdates();
}
