import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { peopleApi } from '@fieldops/domain/api/people';
import { LIVE_CLOSE_SIGNED_OUT, LIVE_PATH } from '@fieldops/domain/api/sync';
import { beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { describeApi } from '../testing/server';
import { push, times, Warehouse } from '../testing/warehouse';
import { MOST_SOCKETS } from './socket';

/** Longer than the hub gathers signals. */
const QUIET_MS = 200;

describeApi('the socket', (server) => {
  let address: string;
  beforeAll(async () => {
    address = await server.app.listen({ host: '127.0.0.1', port: 0 });
  });

  async function connect(hello: string): Promise<{ heard: string[]; closed: Promise<number> }> {
    const socket = new WebSocket(address + LIVE_PATH);
    const heard: string[] = [];
    socket.on('message', (message) => heard.push(JSON.parse(String(message)).type));
    const closed = once(socket, 'close').then(([code]) => code as number);
    await once(socket, 'open');
    socket.send(hello);
    await Promise.race([once(socket, 'message'), closed]);
    return { heard, closed };
  }

  test('a move is announced at its own site only', async () => {
    const [w, far] = [await Warehouse.open(server), await Warehouse.open(server)];
    const inside = await connect(JSON.stringify({ token: w.supervisor.token }));
    const outside = await connect(JSON.stringify({ token: far.supervisor.token }));
    await push(w.worker, w.move(1));
    await expect.poll(() => inside.heard, { timeout: 5000 }).toContain('changed');
    await pause(QUIET_MS);
    expect(outside.heard.filter((type) => type !== 'heartbeat')).toEqual(['ready']);
  });

  test.each(['{"token":"stale"}', 'not json'])('closes on the hello %s', async (hello) => {
    const { heard, closed } = await connect(hello);
    expect([await closed, heard]).toEqual([LIVE_CLOSE_SIGNED_OUT, []]);
  });

  test('closes on a message over 1 KiB, and on no hello', async () => {
    expect(await (await connect('x'.repeat(1025))).closed).toBe(1009);
    const [code] = await once(new WebSocket(address + LIVE_PATH), 'close');
    expect(code).toBe(LIVE_CLOSE_SIGNED_OUT);
  });

  test("a person's eleventh socket ends their first", async () => {
    const hello = JSON.stringify({ token: (await Warehouse.open(server)).worker.token });
    const first = await connect(hello);
    for (let more = 0; more < 9; more++) await connect(hello);
    expect(await Promise.race([first.closed, pause(QUIET_MS, 'open')])).toBe('open');
    expect((await connect(hello)).heard).toContain('ready');
    expect(await first.closed).toBe(1006);
  });

  test('a full server says to try later', async () => {
    const hello = JSON.stringify({ token: (await Warehouse.open(server)).worker.token });
    // Real sockets in this number would pass the usual limit on open files.
    const { clients } = server.app.websocketServer;
    const crowd = times(MOST_SOCKETS, () => ({}) as WebSocket);
    for (const socket of crowd) clients.add(socket);
    const turnedAway = await connect(hello);
    for (const socket of crowd) clients.delete(socket);
    expect(await turnedAway.closed).toBe(1013);
    expect((await connect(hello)).heard).toContain('ready');
  });

  test('closes when its person is deactivated', async () => {
    const w = await Warehouse.open(server);
    const { closed } = await connect(JSON.stringify({ token: w.worker.token }));
    await w.admin.call(peopleApi.update, { id: w.worker.id, body: { active: false } });
    expect(await closed).toBe(LIVE_CLOSE_SIGNED_OUT);
  });
});
