import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { HEARTBEAT_MS, POLL_INTERVAL_MS } from '@fieldops/domain/limits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { buildApp } from '../../server/app';
import { scratchStore } from '../../server/testing/databases';
import { startProxy } from '../../server/testing/proxy';
import { push, Warehouse } from '../../server/testing/warehouse';
import { watchServer } from './live';

async function until(condition: () => boolean): Promise<void> {
  // Vitest's own waiting would move the fake clock.
  while (!condition()) await pause(5);
}

test('both sides give up a socket that went silent, and the phone polls and connects again', async () => {
  // The sockets are real; only the heartbeat and the poll are hurried.
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'Date'] });
  const sockets: WebSocket[] = [];
  vi.stubGlobal(
    'WebSocket',
    class extends WebSocket {
      constructor(url: string) {
        super(url);
        sockets.push(this.on('error', () => undefined));
      }
    },
  );
  const { store, discard } = await scratchStore('sqlite');
  const app = await buildApp({ store, sendCode: async () => undefined });
  onTestFinished(async () => {
    await app.close().then(discard);
    vi.useRealTimers();
    vi.unstubAllGlobals();
  });
  const proxy = await startProxy(await app.listen({ host: '127.0.0.1', port: 0 }));
  const w = await Warehouse.open({ app, store, codes: new Map() });
  let wakes = 0;
  onTestFinished(watchServer(proxy.url, w.worker.token, () => wakes++));
  await until(() => wakes > 0);
  const [serverSide] = app.websocketServer.clients;

  for (let beat = 0; beat < 6; beat++) {
    vi.advanceTimersByTime(HEARTBEAT_MS);
    await Promise.all([once(serverSide!, 'pong'), once(sockets[0]!, 'message')]);
  }
  expect(sockets.map(({ readyState }) => readyState)).toEqual([WebSocket.OPEN]);

  proxy.goSilent();
  vi.advanceTimersByTime(2 * HEARTBEAT_MS);
  await once(serverSide!, 'close');
  expect(sockets[0]!.readyState).toBe(WebSocket.OPEN);

  const beforePoll = wakes;
  vi.advanceTimersByTime(POLL_INTERVAL_MS);
  expect([sockets.length, wakes]).toEqual([2, beforePoll + 1]);

  await once(sockets[1]!, 'message');
  const beforeMove = wakes;
  await push(w.worker, w.move(1));
  await until(() => wakes > beforeMove);
});
