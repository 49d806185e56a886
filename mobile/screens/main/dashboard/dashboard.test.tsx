import { deliveryApi } from '@fieldops/domain/api/delivery';
import { stockApi } from '@fieldops/domain/api/stock';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { POLL_INTERVAL_MS } from '@fieldops/domain/limits';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import Constants from 'expo-constants';
import { Marker } from 'react-native-maps';
import { Root } from '@/root';
import { beginSession, signOut } from '@/stores/session';
import { OneMoveServer, TASK, WORKER } from '@/testing/one-move-server';

const SUPERVISOR = { ...WORKER, role: 'supervisor', skills: [] };
const PHOTO = {
  id: 'proof',
  kind: 'photo',
  value: 'photo',
  lat: null,
  lng: null,
  flag: 'no_location',
  capturedAt: TASK.dueAt,
};
const DELIVERY = {
  ...TASK,
  ...{ type: 'delivery', status: 'in_progress', title: 'Deliver an order', otp: '4821' },
  ...{ customerName: 'Customer 1', destAddress: '12 Quay Street', destLat: 1, destLng: 2 },
  ...{ lines: [], events: [], counts: [], proofs: [PHOTO] },
};

let ping: object;
let asked: string[];

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const pins = () => screen.UNSAFE_queryAllByType(Marker).map(({ props }) => [props.title, props.coordinate]);

function officeAnswer(path: string): unknown {
  const driver = {
    userId: 'driver',
    displayName: 'Worker 1',
    taskId: TASK.id,
    destAddress: DELIVERY.destAddress,
    ping,
  };
  return {
    [tasksApi.dashboard.path]: {
      counts: { open: 0, assigned: 0, in_progress: 1, completed: 0, failed: 0, cancelled: 0 },
    },
    [tasksApi.list.path]: { tasks: [DELIVERY], nextCursor: null },
    [stockApi.attention.path]: { cases: [], counts: [] },
    [deliveryApi.drivers.path]: { drivers: [driver] },
    [`/api/tasks/${TASK.id}`]: DELIVERY,
    '/api/photos/photo': Uint8Array.of(0xff, 0xd8, 0xff).buffer,
  }[path];
}

async function openDashboard(hasMapsKey: boolean): Promise<void> {
  Object.assign(Constants.expoConfig!, { extra: { hasMapsKey } });
  render(<Root />);
  await wait(100);
  await act(() => beginSession({ token: 'token', user: SUPERVISOR }));
  await wait(100);
  await wait(100);
}

async function tap(text: string): Promise<void> {
  fireEvent.press(screen.getByText(text));
  await wait(100);
  await wait(100);
}

beforeEach(() => {
  jest.useFakeTimers();
  [ping, asked] = [{ lat: 1, lng: 2, at: TASK.dueAt }, []];
  new OneMoveServer();
  const asWorker = axios.defaults.adapter;
  axios.defaults.adapter = async (config) => {
    asked.push(config.url);
    const data = officeAnswer(config.url);
    const answer = data ? { data, status: 200, headers: {}, config } : await asWorker(config);
    if (config.url === syncApi.pull.path) answer.data.work.me = SUPERVISOR;
    return answer;
  };
});

afterEach(async () => {
  act(signOut);
  await wait(100);
});

test("a driver's pin follows their pings", async () => {
  await openDashboard(true);
  expect(pins()).toEqual([['Worker 1', { latitude: 1, longitude: 2 }]]);
  ping = { ...ping, lat: 1.5 };
  await wait(POLL_INTERVAL_MS);
  expect(pins()).toEqual([['Worker 1', { latitude: 1.5, longitude: 2 }]]);
});

test('with no map key, the list still says where a driver was', async () => {
  await openDashboard(false);
  expect(pins()).toEqual([]);
  expect(screen.getByText(/1\.0000, 2\.0000/)).toBeTruthy();
});

test('Task Detail shows the code, fetches its photo once, and opens the form', async () => {
  await openDashboard(false);
  await tap(DELIVERY.title);
  expect(screen.getByText('4821')).toBeTruthy();
  expect(screen.getByLabelText('Proof photo').props.source).toEqual({ uri: 'data:image/jpeg;base64,/9j/' });
  await wait(2 * POLL_INTERVAL_MS);
  expect(asked.filter((path) => path.includes('photos'))).toHaveLength(1);
  await tap('Edit');
  expect(screen.getByLabelText('Address').props.value).toBe(DELIVERY.destAddress);
});
