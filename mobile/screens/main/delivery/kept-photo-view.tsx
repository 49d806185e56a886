import { type ReactElement, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Words } from '@/components/words';
import { useColors } from '@/hooks/use-colors';
import { photoUri } from '@/services/storage';

/** The preview has the same frame, so nothing jumps at the shutter. */
export const photoFrame = StyleSheet.create({ frame: { height: 240, borderRadius: 20, overflow: 'hidden' } }).frame;

export function KeptPhotoView({ photoId }: { photoId: string }): ReactElement {
  const backgroundColor = useColors().lens;
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    photoUri(photoId).then(setUri, () => setUri(null));
  }, [photoId]);
  if (uri === null) return <Words tone="error">The photo is no longer on this phone.</Words>;
  return (
    <Image
      accessible
      role="img"
      aria-label="Your photo"
      source={uri ? { uri } : undefined}
      resizeMode="contain"
      style={[photoFrame, { backgroundColor }]}
    />
  );
}
