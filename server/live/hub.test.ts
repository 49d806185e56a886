import { EventEmitter } from 'node:events';
import { expect, test } from 'vitest';
import { describeApi } from '../testing/server';
import { times, Warehouse } from '../testing/warehouse';
import { Hub } from './hub';

describeApi('the hub', (server) => {
  test('a crowd is told in turns, and each phone once', async () => {
    const w = await Warehouse.open(server);
    const hub = new Hub(server.store);
    const told = [];
    await Promise.all(
      times(80, async (index) => {
        const send = (message) => JSON.parse(message).type === 'changed' && told.push(index);
        await hub.join(Object.assign(new EventEmitter(), { send, readyState: 1, OPEN: 1 }), (await w.person()).token);
      }),
    );
    hub.announce([w.site.id]);
    expect(told).toHaveLength(32);
    await expect.poll(() => told.toSorted((a, b) => a - b), { timeout: 5000 }).toEqual(times(80, (index) => index));
  });
});
