import type { Point } from '@fieldops/domain/geo';
import type { LocationObject } from 'expo-location';

type Answer = 'granted' | 'denied';

function newDevice() {
  return {
    /** What the person answers when asked. */
    answers: { location: 'denied', notices: 'granted' } as Record<Permission, Answer>,
    asked: [] as Permission[],
    position: { lat: 0, lng: 0 },
    watchers: new Set<(location: LocationObject) => void>(),
    /** The options of the background location updates that are running, by task name. */
    updates: new Map<string, object>(),
    refusesUpdates: false,
    channels: [] as string[],
    notices: [] as { title: string; body: string }[],
  };
}
type Permission = 'location' | 'notices';

/** The phone under the native stand-ins: tests set it and read it. */
export const device = newDevice();
export const backgroundTasks = new Map<string, (body: object) => Promise<void>>();

export function resetDevice(): void {
  Object.assign(device, newDevice());
}

export async function permission(
  name: Permission,
): Promise<{ status: string; granted: boolean; canAskAgain: boolean }> {
  const status = device.asked.includes(name) ? device.answers[name] : 'undetermined';
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function askPermission(name: Permission): ReturnType<typeof permission> {
  device.asked.push(name);
  return permission(name);
}

/** As if the person had allowed it on an earlier day. */
export async function allowLocation(): Promise<void> {
  device.answers.location = 'granted';
  await askPermission('location');
}

export function locationNow(): LocationObject {
  const { lat: latitude, lng: longitude } = device.position;
  const unknown = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return { coords: { latitude, longitude, accuracy: 5, ...unknown }, timestamp: Date.now() };
}

/** Tells the watchers and the running background tasks, as the system would. */
export async function moveTo(position: Point): Promise<void> {
  device.position = position;
  for (const watcher of device.watchers) watcher(locationNow());
  for (const name of [...device.updates.keys()])
    await backgroundTasks.get(name)?.({ data: { locations: [locationNow()] }, error: null });
}
