import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { peopleApi } from '@fieldops/domain/api/people';
import { LIVE_CLOSE_SIGNED_OUT, LIVE_PATH } from '@fieldops/domain/api/sync';
import { beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { describeApi } from '../testing/server';
import { push, Warehouse } from '../testing/warehouse';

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

  test('closes when its person is deactivated', async () => {
    const w = await Warehouse.open(server);
    const { closed } = await connect(JSON.stringify({ token: w.worker.token }));
    await w.admin.call(peopleApi.update, { id: w.worker.id, body: { active: false } });
    expect(await closed).toBe(LIVE_CLOSE_SIGNED_OUT);
  });
});
