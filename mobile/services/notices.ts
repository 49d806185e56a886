import * as Notifications from 'expo-notifications';
import type { PushMessage } from './push';

const CHANNEL_ID = 'assignments';

// Without a handler, the system shows nothing while the app is on screen.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Asks for permission. Android shows its question only when a channel exists. */
export async function prepareNotices(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'New tasks',
    importance: Notifications.AndroidImportance.HIGH,
  });
  // Android reports a question that was never asked as denied, so the status does not tell.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

/** False if the system may not show it. */
export async function showSystemNotice({ title, body }: PushMessage): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  if (granted)
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  return granted;
}

export function clearSystemNotices(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}
