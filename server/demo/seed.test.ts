import { deliveryApi } from '@fieldops/domain/api/delivery';
import { demoApi } from '@fieldops/domain/api/demo';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { taskTypeSchema } from '@fieldops/domain/tasks/task';
import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../app';
import { Client, describeApi } from '../testing/server';
import { seedDemo } from './seed';

describeApi('the demo', (server) => {
  test('gives the first worker a move and a pool of every type, and signs in from loopback only', async () => {
    await server.store.write(seedDemo);
    const app = await buildApp({ store: server.store, demo: true, sendCode: async () => undefined });
    onTestFinished(() => app.close());
    const visitor = new Client({ ...server, app });
    const { people } = await visitor.call(demoApi.people);
    const { token } = await visitor.call(demoApi.signIn, { body: { userId: people[0]!.id } });
    expect((await new Client(server, token).call(tasksApi.list)).tasks).toMatchObject([
      { type: 'move', where: 'A-01-02 → B-04-01' },
    ]);

    const worker = new Client(server, token);
    const { tasks: pool } = await worker.call(tasksApi.pool);
    expect(new Set(pool.map(({ type }) => type))).toEqual(new Set(taskTypeSchema.options));
    for (const { id, version } of pool.slice(-2)) await worker.call(tasksApi.accept, { id, body: { version } });

    const office = await visitor.call(demoApi.signIn, { body: { userId: people[2]!.id } });
    const found = await new Client(server, office.token).call(deliveryApi.addresses, { query: { search: 'canal' } });
    expect(found.addresses).toHaveLength(4);

    for (const from of [{ remoteAddress: '192.0.2.1' }, { headers: { host: 'example.com' } }]) {
      expect((await app.inject({ url: demoApi.people.path, ...from })).statusCode).toBe(403);
    }
  });
});
