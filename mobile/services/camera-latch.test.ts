import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createCameraLatch } from './camera-latch';

const FRAME_MS = 100;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A flow that asks for these codes in turn. */
function cameraFor(...steps: string[]): { scans: string[]; film(ms: number, ...inFrame: string[]): void } {
  const scans: string[] = [];
  const wants = (code: string): boolean => code === steps[0];
  const take = (code: string): void => {
    scans.push(code);
    if (wants(code)) steps.shift();
  };
  const sight = createCameraLatch(() => ({ wants, take }));
  const film = (ms: number, ...inFrame: string[]): void => {
    for (let elapsed = 0; elapsed < ms; elapsed += FRAME_MS) {
      for (const code of inFrame) sight(code);
      vi.advanceTimersByTime(FRAME_MS);
    }
  };
  return { scans, film };
}

test('resting on a wrong label for 3 s is one failed scan', () => {
  const { scans, film } = cameraFor('source');
  film(3000, 'wrong');
  expect(scans).toEqual(['wrong']);
});

test('a label that left the frame counts again when it returns', () => {
  const { scans, film } = cameraFor('source');
  film(1000, 'wrong');
  film(2000);
  film(1000, 'wrong');
  expect(scans).toEqual(['wrong', 'wrong']);
});

test('the source label, still in view when the destination is asked for, does nothing', () => {
  const { scans, film } = cameraFor('source', 'destination');
  film(3000, 'source');
  expect(scans).toEqual(['source']);
  film(1000, 'destination');
  expect(scans).toEqual(['source', 'destination']);
});

test.each([
  ['item', 'other'],
  ['other', 'item'],
])('a carton that shows %s and %s gives the wanted one, with no error', (...codes) => {
  const { scans, film } = cameraFor('item');
  film(3000, ...codes);
  film(2000);
  expect(scans).toEqual(['item']);
});

test('a neighbouring label does not answer the next step by itself', () => {
  const { scans, film } = cameraFor('source', 'destination');
  film(3000, 'source', 'destination');
  expect(scans).toEqual(['source']);
});
