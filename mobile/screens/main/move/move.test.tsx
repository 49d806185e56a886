import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Root } from '@/root';
import { beginSession, signOut } from '@/stores/session';
import { DESTINATION, OneMoveServer, SOURCE, TAPE, TASK, WORKER } from '@/testing/one-move-server';

const THE_WHOLE_MOVE = [
  { kind: 'status', taskId: TASK.id, to: 'in_progress' },
  { kind: 'line', taskId: TASK.id, itemId: TAPE.id, qty: 4, fromLocationId: SOURCE.id, toLocationId: DESTINATION.id },
];

let server: OneMoveServer;

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function withScanner(code: string): Promise<void> {
  fireEvent(screen.getByTestId('hardware-scanner'), 'submitEditing', { nativeEvent: { text: code } });
  await wait(100);
}

/** A code held in front of the lens is reported in every frame. */
async function withCamera(code: string): Promise<void> {
  for (let frame = 0; frame < 5; frame++) {
    const camera = screen.UNSAFE_queryByType(CameraView);
    // The last scan closes the camera.
    if (camera) fireEvent(camera, 'barcodeScanned', { data: code });
    await wait(100);
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.mocked(notificationAsync).mockClear();
  await AsyncStorage.clear();
  server = new OneMoveServer();
  render(<Root />);
  await wait(100);
  await act(() => beginSession({ token: 'token', user: WORKER }));
  await wait(100);
  fireEvent.press(screen.getByText(TASK.title));
  await wait(100);
});

afterEach(async () => {
  act(signOut);
  await wait(100);
});

test.each([
  ['a hardware scanner', withScanner],
  ['the camera', withCamera],
])('three scans with %s complete a one-line move', async (_, scan) => {
  expect(screen.getByText('Scan the source bin')).toBeOnTheScreen();
  await scan(SOURCE.barcode);
  expect(screen.getByText('10 → 6')).toBeOnTheScreen();
  expect(screen.getByText('0 → 4')).toBeOnTheScreen();
  await scan(TAPE.barcode);
  await scan(DESTINATION.barcode);

  expect(screen.getByText('Recorded')).toBeOnTheScreen();
  expect(screen.getByText('now 6')).toBeOnTheScreen();
  expect(screen.getByText('now 4')).toBeOnTheScreen();
  expect(server.received).toMatchObject(THE_WHOLE_MOVE);
});

test('a wrong bin vibrates, keeps the line locked and sends nothing', async () => {
  await withScanner(DESTINATION.barcode);

  expect(screen.getByText('Wrong item/location')).toBeOnTheScreen();
  expect(screen.getByText('Go to')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Error);
  expect(server.received).toEqual([]);
});

test('a move made offline waits on the phone, then goes out once', async () => {
  server.reachable = false;
  for (const { barcode } of [SOURCE, TAPE, DESTINATION]) await withScanner(barcode);
  expect(screen.getByText(/waiting to send/)).toBeOnTheScreen();
  expect(screen.getByText('now 6')).toBeOnTheScreen();

  server.reachable = true;
  await wait(15_000);
  expect(screen.getByText('Recorded')).toBeOnTheScreen();
  expect(screen.getByText('now 6')).toBeOnTheScreen();
  expect(server.received).toMatchObject(THE_WHOLE_MOVE);
});
