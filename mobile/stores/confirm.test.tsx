import type { Intent } from '@fieldops/domain/changes/change';
import { FIX_LIFETIME_MS } from '@fieldops/domain/limits';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Root } from '@/root';
import { allowLocation, device, moveTo, resetDevice } from '@/testing/device';
import { DESTINATION, OneMoveServer, SOURCE, TAPE, WORKER } from '@/testing/one-move-server';
import { confirm } from './confirm';
import { beginSession, signOut } from './session';

const FAR = { lat: 0.01, lng: 0 };
const MOVE: Intent = {
  kind: 'move',
  fromLocationId: SOURCE.id,
  toLocationId: DESTINATION.id,
  items: [{ itemId: TAPE.id, qty: 1 }],
};

let server: OneMoveServer;

const wait = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));
const noteField = () => screen.queryByLabelText('Supervisor override note');

async function signIn(id: string): Promise<void> {
  act(signOut);
  await wait();
  await act(() => beginSession({ token: 'token', user: { ...WORKER, id } }));
  await wait();
}

async function move(): Promise<{ queued: Promise<boolean> }> {
  let queued!: Promise<boolean>;
  await act(async () => void (queued = confirm(MOVE, SOURCE.siteId)));
  await wait();
  return { queued };
}

async function giveNote(text: string): Promise<void> {
  fireEvent.changeText(noteField()!, text);
  await wait(500);
  fireEvent.press(screen.getByText('Confirm with override'));
  await wait();
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetDevice();
  device.position = FAR;
  await allowLocation();
  await AsyncStorage.clear();
  server = new OneMoveServer();
  render(<Root />);
  await wait();
  await signIn(WORKER.id);
});

afterEach(async () => {
  act(signOut);
  await wait();
});

test('a note goes with every far change of the person who gave it, and with no near one', async () => {
  await move();
  await giveNote('Allowed');
  await signIn(WORKER.id);
  await move();
  await act(() => moveTo({ lat: 0, lng: 0 }));
  await move();
  expect(server.received.map(({ overrideNote }) => overrideNote)).toEqual(['Allowed', 'Allowed', undefined]);

  await act(() => moveTo(FAR));
  await signIn('colleague');
  const { queued } = await move();
  expect(noteField()).toBeOnTheScreen();
  act(signOut);
  expect(await queued).toBe(false);
});

test('a scan into the note is taken out again, and typed words stay', async () => {
  await move();
  fireEvent.changeText(noteField()!, 'Allowed');
  await wait(500);
  fireEvent(noteField()!, 'submitEditing');
  for (const text of ['AllowedB', 'AllowedB-', 'AllowedB-0', 'AllowedB-02']) fireEvent.changeText(noteField()!, text);
  fireEvent(noteField()!, 'submitEditing');
  await wait();
  expect(noteField()).toHaveDisplayValue('Allowed');
  expect(server.received).toEqual([]);
});

test('a note that is too long says so, and stays', async () => {
  await move();
  await giveNote('x'.repeat(501));
  expect(screen.getByText(/500/)).toBeOnTheScreen();
  expect(server.received).toEqual([]);
});

test('a stale fix is no location, and nothing waits for a new one', async () => {
  jest.setSystemTime(Date.now() + FIX_LIFETIME_MS);
  await move();
  expect(server.received.map(({ place }) => place)).toEqual([undefined]);
});
