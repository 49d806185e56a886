import type { Fix } from '@fieldops/domain/geo';

// The browser's own API: expo-location's web watcher passes on no error, so it would miss a denial.
const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };

/** No cached position is accepted, so a fix is as old as its arrival. */
function fixOf({ coords }: GeolocationPosition): Fix {
  return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy, at: Date.now() };
}

export async function watchFixes(report: (fix: Fix | undefined) => void): Promise<() => void> {
  const watchId = navigator.geolocation.watchPosition(
    (position) => report(fixOf(position)),
    (error) => error.code === error.PERMISSION_DENIED && report(undefined),
    OPTIONS,
  );
  return () => navigator.geolocation.clearWatch(watchId);
}

export function readFix(): Promise<Fix> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition((position) => resolve(fixOf(position)), reject, OPTIONS),
  );
}
