import type { Verdict } from '@fieldops/domain/flows/verdict';
import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import rightSound from '@/assets/sounds/right.wav';
import warningSound from '@/assets/sounds/warning.wav';
import wrongSound from '@/assets/sounds/wrong.wav';

const SOUNDS = { right: rightSound, warning: warningSound, wrong: wrongSound };
const players: Partial<Record<Verdict['tone'], AudioPlayer>> = {};

async function play(tone: Verdict['tone']): Promise<void> {
  const player = (players[tone] ??= createAudioPlayer(SOUNDS[tone]));
  await player.seekTo(0);
  player.play();
}

/** Only trouble vibrates, so that a buzz always means "look at the screen". A phone without either still shows the verdict. */
export function signal({ tone }: Verdict): void {
  const buzz = { right: undefined, warning: NotificationFeedbackType.Warning, wrong: NotificationFeedbackType.Error }[
    tone
  ];
  void Promise.allSettled([play(tone), buzz && notificationAsync(buzz)]);
}
