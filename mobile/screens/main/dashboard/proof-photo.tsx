import { deliveryApi } from '@fieldops/domain/api/delivery';
import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Trouble } from '@/components/states';
import { useColors } from '@/hooks/use-colors';
import { ask } from '@/stores/session';

/** A browser's image cannot send the token, so the bytes are fetched like any other answer. */
async function photoUri(id: string): Promise<string> {
  const bytes = await ask(deliveryApi.photo, { params: { id } });
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(bytes))}`;
}

export function ProofPhoto({ photoId }: { photoId: string }): ReactElement {
  const colors = useColors();
  const photo = useQuery({
    queryKey: [deliveryApi.photo.path, photoId],
    queryFn: () => photoUri(photoId),
    // A photo never changes, so live refreshes must not download it again.
    staleTime: 'static',
    gcTime: 0,
  });
  if (photo.error) return <Trouble error={photo.error} onRetry={() => void photo.refetch()} />;
  return (
    <View style={[styles.frame, { backgroundColor: colors.page }]}>
      {photo.data ? (
        <Image
          accessible
          role="img"
          aria-label="Proof photo"
          source={{ uri: photo.data }}
          resizeMode="contain"
          style={styles.photo}
        />
      ) : (
        <ActivityIndicator aria-label="Loading the photo" color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: 12, overflow: 'hidden', justifyContent: 'center' },
  photo: { width: '100%', height: '100%' },
});
