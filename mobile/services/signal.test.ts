import { expect, onTestFinished, test, vi } from 'vitest';
import { SIGNAL_CHECK_MS, watchForSignal } from './signal';

test('asks only while a signal is awaited, one request at a time, and wakes at the first answer', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const [call, wake, awaited] = [vi.fn(), vi.fn(), vi.fn(() => false)];
  const stop = watchForSignal(call, awaited, wake);
  const after = async (checks: number) => {
    await vi.advanceTimersByTimeAsync(checks * SIGNAL_CHECK_MS);
    return { asked: call.mock.calls.length, woken: wake.mock.calls.length };
  };
  expect(await after(3)).toEqual({ asked: 0, woken: 0 });
  awaited.mockReturnValue(true);
  call.mockImplementation(() => new Promise((_, reject) => setTimeout(reject, 2.5 * SIGNAL_CHECK_MS)));
  expect(await after(3)).toEqual({ asked: 1, woken: 0 });
  call.mockResolvedValue({ ready: true });
  expect(await after(1)).toEqual({ asked: 2, woken: 1 });
  stop();
  expect(await after(3)).toEqual({ asked: 2, woken: 1 });
});
