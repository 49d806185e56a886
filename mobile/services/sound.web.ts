import { Asset } from 'expo-asset';

/** A browser may refuse to play, and expo-audio gives no way to hear of that. */
export function loadSound(asset: number): () => Promise<void> {
  const audio = new Audio(Asset.fromModule(asset).uri);
  return () => {
    audio.currentTime = 0;
    return audio.play();
  };
}
