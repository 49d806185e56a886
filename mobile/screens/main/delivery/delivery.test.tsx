import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { Root } from '@/root';
import { beginSession, signOut } from '@/stores/session';
import { COURIER, CourierServer, DELIVERY, HUB, PICKUP } from '@/testing/courier-server';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  class CameraView extends Component {
    takePictureAsync() {}
    override render = () => null;
  }
  return { CameraView, useCameraPermissions: jest.fn() };
});

const JPEG = new Uint8Array([0xff, 0xd8, 0xff, 7]);
let server: CourierServer;

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const withMapsKey = (hasMapsKey: boolean) => Object.assign(Constants.expoConfig!, { extra: { hasMapsKey } });

function allowCamera(granted: boolean): void {
  const permission = { granted, status: granted ? 'granted' : 'denied', canAskAgain: false };
  jest.mocked(useCameraPermissions).mockReturnValue([permission, jest.fn(), jest.fn()] as never);
}

async function tap(...texts: string[]): Promise<void> {
  for (const text of texts) {
    fireEvent.press(screen.getByText(text));
    await wait(100);
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  withMapsKey(false);
  allowCamera(true);
  server = new CourierServer();
  render(<Root />);
  await wait(100);
  await act(() => beginSession({ token: 'token', user: COURIER }));
  await wait(100);
});

afterEach(async () => {
  act(signOut);
  await wait(100);
});

describe.each([
  { task: PICKUP, address: /1 Dock Road/, pin: { latitude: HUB.lat, longitude: HUB.lng } },
  { task: DELIVERY, address: /12 Quay Street/, pin: { latitude: DELIVERY.destLat, longitude: DELIVERY.destLng } },
])('the map of a $task.type', ({ task, address, pin }) => {
  test('is not mounted with no key, and the address shows', async () => {
    await tap(task.title);
    expect(screen.queryByTestId('place-map')).toBeNull();
    expect(screen.getByText(address)).toBeOnTheScreen();
  });

  test('pins the place with a key, and stays once it has loaded', async () => {
    withMapsKey(true);
    await tap(task.title);
    fireEvent(screen.getByTestId('place-map'), 'mapLoaded');
    await wait(16_000);
    expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual(pin);
  });

  test('gives way to the address if it never loads', async () => {
    withMapsKey(true);
    await tap(task.title);
    expect(screen.getByTestId('place-map')).toBeOnTheScreen();
    await wait(16_000);
    expect(screen.queryByTestId('place-map')).toBeNull();
    expect(screen.getByText(address)).toBeOnTheScreen();
  });
});

test('Call and Navigate hand over to the phone, and say so if it has no such app', async () => {
  await tap(DELIVERY.title, 'Call');
  expect(openURL).toHaveBeenLastCalledWith('tel:+12025550177');
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity found'));
  await tap('Navigate');
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr=38.91,-77.03'
      : 'geo:38.91,-77.03?q=38.91,-77.03(12%20Quay%20Street%20%28rear%29%20%26%20yard)',
  );
  expect(screen.getByText('This device has no maps app to open.')).toBeOnTheScreen();
});

test('a scanned package is queued, and Confirm completes the pickup', async () => {
  await tap(PICKUP.title);
  fireEvent(screen.getByTestId('hardware-scanner'), 'submitEditing', { nativeEvent: { text: 'PKG-1' } });
  await wait(100);
  await tap('Confirm');
  expect(screen.getByText('Recorded')).toBeOnTheScreen();
  expect(server.received).toMatchObject([{ kind: 'line', packageBarcode: 'PKG-1', qty: 1 }, { to: 'completed' }]);
});

test('a photo is shrunk, moved to documents, uploaded, and then removed', async () => {
  const shot = new File(Paths.cache, 'shot.jpg');
  shot.write(JPEG);
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri: shot.uri, width: 3000, height: 4000, format: 'jpg' } as never);
  const keptPhotos = () => Paths.document.list().filter(({ name }) => name.startsWith('photo-'));

  await tap(DELIVERY.title);
  expect(screen.getByText('28.0 km · 1 h 10 min')).toBeOnTheScreen();
  await tap('Start', 'Arrived', 'Delivered');
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
  await tap('Take photo');
  const context = jest.mocked(ImageManipulator.manipulate).mock.results[0]?.value as { resize: jest.Mock };
  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
  expect([shot.exists, keptPhotos().length]).toEqual([false, 1]);

  fireEvent.changeText(screen.getByLabelText("Recipient's name"), 'Recipient 1');
  await tap('Confirm delivery');
  expect(screen.getByText('Recorded')).toBeOnTheScreen();
  expect(server.received).toMatchObject([{ to: 'in_progress' }, { kind: 'arrived' }, { name: 'Recipient 1' }]);
  expect([...server.photos.values()].map((bytes) => [...new Uint8Array(bytes)])).toEqual([[...JPEG]]);
  expect(keptPhotos()).toEqual([]);
});

test('with the camera denied for good, the proof leads to the settings', async () => {
  allowCamera(false);
  await tap(DELIVERY.title, 'Start', 'Arrived', 'Delivered', 'Allow the camera');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Confirm delivery' })).toBeDisabled();
});
