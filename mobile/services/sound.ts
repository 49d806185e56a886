import { createAudioPlayer } from 'expo-audio';

export function loadSound(asset: number): () => Promise<void> {
  const player = createAudioPlayer(asset);
  return async () => {
    await player.seekTo(0);
    player.play();
  };
}
