import type { Point } from '@fieldops/domain/geo';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Hands the place to the phone's own maps app. */
export async function openDirections({ lat, lng }: Point, label: string): Promise<void> {
  // A geo link wraps its label in brackets, which encodeURIComponent leaves alone.
  const encoded = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  await openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `geo:${lat},${lng}?q=${lat},${lng}(${encoded})`,
  );
}
