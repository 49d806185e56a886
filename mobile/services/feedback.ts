import type { Verdict } from '@fieldops/domain/flows/verdict';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import rightSound from '@/assets/sounds/right.wav';
import warningSound from '@/assets/sounds/warning.wav';
import wrongSound from '@/assets/sounds/wrong.wav';
import { loadSound } from './sound';

// Loaded at start, so that the first scan sounds at once, and with no connection.
const PLAY = { right: loadSound(rightSound), warning: loadSound(warningSound), wrong: loadSound(wrongSound) };

/** Only trouble vibrates, so that a buzz always means "look at the screen". A phone without either still shows the verdict. */
export function signal({ tone }: Pick<Verdict, 'tone'>): void {
  const buzz = { right: undefined, warning: NotificationFeedbackType.Warning, wrong: NotificationFeedbackType.Error }[
    tone
  ];
  void Promise.allSettled([PLAY[tone](), buzz && notificationAsync(buzz)]);
}
