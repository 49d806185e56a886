import type { Fix } from '@fieldops/domain/geo';
import type { FixWatch } from './location';

// The browser's own API: expo-location's web watcher passes on no error, so it would miss a denial.
const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };

/** No cached position is accepted, so a fix is as old as its arrival. */
function fixOf({ coords }: GeolocationPosition): Fix {
  return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy, at: Date.now() };
}

export async function watchFixes(report: (fix: Fix | undefined) => void): Promise<FixWatch> {
  const start = (): number =>
    navigator.geolocation.watchPosition(
      (position) => report(fixOf(position)),
      (error) => error.code === error.PERMISSION_DENIED && report(undefined),
      OPTIONS,
    );
  let watchId = start();
  const stop = (): void => navigator.geolocation.clearWatch(watchId);
  // While a watch runs, Chromium answers getCurrentPosition only once the phone moves. A new watch is told at once.
  const renew = async (): Promise<void> => {
    stop();
    watchId = start();
  };
  return { renew, stop };
}
