import { POLL_INTERVAL_MS } from '@fieldops/domain/limits';
import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import type { PushMessage, PushService } from '@/services/push';
import { openApp, server, tap } from '@/testing/demo-app';
import { device } from '@/testing/device';
import { followNotices } from './notices';
import { signOut } from './session';

test('the poll raises one notice for an assignment, and none for a task held at the start or accepted', async () => {
  const worker = await server.signIn('Worker 1');
  await openApp(worker);
  await tap('Open Pool');
  await tap('Accept');
  await server.wait(POLL_INTERVAL_MS);
  expect(device.notices).toEqual([]);

  const { title } = await server.assign('pick', worker);
  await server.wait(3 * POLL_INTERVAL_MS);
  expect(device.notices).toMatchObject([{ title: 'New task assigned', body: expect.stringContaining(title) }]);
  expect(screen.queryByText('New task assigned')).toBeNull();

  act(signOut);
  expect(device.notices).toEqual([]);
});

test('with notifications denied, the notice shows in the app for a while', async () => {
  device.answers.notices = 'denied';
  const worker = await server.signIn('Worker 2');
  await openApp(worker);
  await server.assign('pick', worker);
  await server.wait(POLL_INTERVAL_MS);
  expect(screen.getByText('New task assigned')).toBeOnTheScreen();
  expect(device.notices).toEqual([]);
  await server.wait(2 * POLL_INTERVAL_MS);
  expect(screen.queryByText('New task assigned')).toBeNull();
});

test("any service's token is kept and its messages show, on a channel made before permission is asked", async () => {
  let handler: (message: PushMessage) => void = () => undefined;
  const service: PushService = {
    register: async () => 'token',
    onMessage: (given) => ((handler = given), () => undefined),
  };
  const keepToken = jest.fn(async () => undefined);
  const stop = followNotices(service, keepToken);
  expect([device.channels, device.asked]).toEqual([['assignments'], []]);
  await server.wait();
  handler({ title: 'Title', body: 'Body' });
  await server.wait();

  expect(keepToken).toHaveBeenCalledWith('token');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    content: expect.objectContaining({ title: 'Title', body: 'Body' }),
    trigger: { channelId: 'assignments' },
  });
  const [foreground] = jest.mocked(Notifications.setNotificationHandler).mock.lastCall!;
  expect(await foreground!.handleNotification({} as never)).toMatchObject({ shouldShowBanner: true });
  stop();
});
