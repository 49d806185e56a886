import type { Session } from '@fieldops/domain/api/people';
import { afterAll, afterEach, beforeAll, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Root } from '@/root';
import { setPreferences } from '@/stores/preferences';
import { beginSession, signOut } from '@/stores/session';
import { DemoServer } from './demo-server';
import { resetDevice } from './device';

/** A test file that imports this module has a demo server of its own, and each test a fresh phone. */
export let server: DemoServer;

beforeAll(async () => {
  server = await DemoServer.start();
});

afterAll(() => server.stop());

beforeEach(async () => {
  // Node's streams need these two to be real.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  resetDevice();
  await AsyncStorage.clear();
});

afterEach(async () => {
  act(signOut);
  await server.wait();
  await server.reset();
});

export async function openApp(session: Session): Promise<void> {
  render(<Root />);
  await server.wait();
  act(() => setPreferences({ serverUrl: server.url }));
  await act(() => beginSession(session));
  await server.wait();
}

/** Presses the control with this label or text; of several, the one on top. */
export async function tap(name: string | RegExp): Promise<void> {
  const labelled = screen.queryAllByLabelText(name);
  fireEvent.press((labelled.length > 0 ? labelled : screen.getAllByText(name)).at(-1)!);
  await server.wait();
}

export async function scan(code: string): Promise<void> {
  fireEvent(screen.getByTestId('hardware-scanner'), 'submitEditing', { nativeEvent: { text: code } });
  await server.wait();
}
