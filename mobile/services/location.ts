import type { Fix } from '@fieldops/domain/geo';
import * as Location from 'expo-location';

const OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 10_000,
  distanceInterval: 20,
  mayShowUserSettingsDialog: false,
};

export function fixOf({ coords, timestamp }: Location.LocationObject): Fix {
  return { lat: coords.latitude, lng: coords.longitude, accuracy: Math.max(0, coords.accuracy ?? 0), at: timestamp };
}

export interface FixWatch {
  /** Has a new fix reported, although the phone has not moved. */
  renew(): Promise<void>;
  stop(): void;
}

let asked = false;

/** Asks for permission once a run. Reports `undefined` if it is denied. */
export async function watchFixes(report: (fix: Fix | undefined) => void): Promise<FixWatch | undefined> {
  const standing = await Location.getForegroundPermissionsAsync();
  const asks = !standing.granted && standing.canAskAgain && !asked;
  asked ||= asks;
  const { granted } = asks ? await Location.requestForegroundPermissionsAsync() : standing;
  if (!granted) {
    report(undefined);
    return undefined;
  }
  const watch = await Location.watchPositionAsync(OPTIONS, (location) => report(fixOf(location)));
  return {
    renew: async () => report(fixOf(await Location.getCurrentPositionAsync(OPTIONS))),
    stop: () => watch.remove(),
  };
}
