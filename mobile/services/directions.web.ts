import type { Point } from '@fieldops/domain/geo';

/** In a new tab: expo-linking would replace the app's own page. */
export async function openDirections({ lat, lng }: Point): Promise<void> {
  window.open(`https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`, '_blank', 'noopener');
}
