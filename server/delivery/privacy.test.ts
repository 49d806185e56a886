import { once } from 'node:events';
import { deliveryApi } from '@fieldops/domain/api/delivery';
import { LIVE_PATH, syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { taskStatusSchema } from '@fieldops/domain/tasks/task';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { type Client, describeApi } from '../testing/server';
import { DELIVERY, HERE, push, stamp, uploadPhoto, Warehouse } from '../testing/warehouse';
import { saveAddresses } from './addresses';

/** The digits alone: an id or a time may hold them by chance, between other characters. */
const CODE = new RegExp(`"otp|(?<![\\w.-])${DELIVERY.otp}(?![\\w-])`);
const CUSTOMER = new RegExp(`${DELIVERY.customerName}|${DELIVERY.customerPhone.slice(1)}`);

describeApi('what a delivery shows', (server) => {
  /** Makes every GET that the server documents, so that a new one is covered too, and the POSTs that only read. */
  async function everythingShownTo(who: Client, siteId: string, id: string): Promise<string> {
    const { paths } = (await server.app.inject('/api/openapi.json')).json();
    const urls = Object.keys(paths)
      .filter((path) => paths[path].get)
      .flatMap((path) => ['items', 'locations', 'stock', 'movements'].map((kind) => path.replace('{kind}', kind)))
      .map((path) => `${path.replace('{id}', id)}?siteId=${siteId}`);
    urls.push(...taskStatusSchema.options.map((status) => `${tasksApi.list.path}?status=${status}`));
    const headers = { authorization: `Bearer ${who.token}` };
    const cursors = { epoch: '', items: 0, sites: { [siteId]: 0 } };
    const answers = await Promise.all([
      ...[...new Set(urls)].map((url) => server.app.inject({ url, headers })),
      who.send(syncApi.pull, { body: { cursors, changeIds: [] } }),
      who.send(deliveryApi.route, { id, body: {} }),
      who.send(deliveryApi.ping, { body: HERE }),
    ]);
    return answers.map(({ body }) => body).join('\n');
  }

  test("a driver's note about the customer does not show to the pool", async () => {
    const w = await Warehouse.open(server);
    const [task, other] = [await w.assigned(DELIVERY), await w.person()];
    const [id, text] = [task.id, `${DELIVERY.customerName} has moved`];
    const photoId = await uploadPhoto(w.worker, task);
    await push(w.worker, stamp({ kind: 'failed', taskId: id, photoId, reason: 'other', text }));
    await w.supervisor.call(tasksApi.reassign, { id, body: { assigneeId: other.id } });
    expect(await everythingShownTo(other, w.site.id, id)).toContain(text);
    await w.supervisor.call(tasksApi.reassign, { id, body: { assigneeId: null } });
    expect(await everythingShownTo(other, w.site.id, id)).not.toMatch(CUSTOMER);
  });

  test('no answer to a worker holds the code, and the customer shows only to the assignee while it is live', async () => {
    const w = await Warehouse.open(server);
    const other = await w.person();
    const socket = new WebSocket((await server.app.listen({ host: '127.0.0.1', port: 0 })) + LIVE_PATH);
    onTestFinished(() => socket.terminate());
    const heard: string[] = [];
    socket.on('message', (message) => heard.push(String(message)));
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: w.worker.token }));
    await once(socket, 'message');

    const task = await w.task(DELIVERY);
    const { id, version } = task;
    async function expectCustomerShownTo(holder: Client | undefined, answer: unknown = ''): Promise<void> {
      expect(JSON.stringify(answer)).not.toMatch(CODE);
      for (const worker of [w.worker, other]) {
        const shown = await everythingShownTo(worker, w.site.id, id);
        expect(shown).not.toMatch(CODE);
        expect(CUSTOMER.test(shown)).toBe(worker === holder);
      }
      expect(await everythingShownTo(w.supervisor, w.site.id, id)).toMatch(CODE);
    }
    const reassign = (to: Client) => w.supervisor.call(tasksApi.reassign, { id, body: { assigneeId: to.id } });
    const prove = async (who: Client, given) =>
      push(who, stamp({ taskId: id, photoId: await uploadPhoto(who, task), ...given }));
    const rightCode = { kind: 'delivered', code: DELIVERY.otp };

    await expectCustomerShownTo(undefined);
    await expectCustomerShownTo(w.worker, await w.worker.call(tasksApi.accept, { id, body: { version } }));
    await expectCustomerShownTo(w.worker, await prove(w.worker, { ...rightCode, code: '0000' }));
    await reassign(other);
    // The refusal is kept with the code that was typed, and the worker is told of it.
    await expectCustomerShownTo(other, await prove(w.worker, rightCode));
    await expectCustomerShownTo(undefined, await prove(other, { kind: 'failed', reason: 'customer_absent' }));
    await reassign(w.worker);
    await expectCustomerShownTo(undefined, await prove(w.worker, { ...rightCode, name: DELIVERY.customerName }));

    expect(await w.supervisor.call(tasksApi.detail, { id })).toMatchObject({ ...DELIVERY, status: 'completed' });
    expect(heard).toContain('{"type":"changed"}');
    expect(heard.filter((message) => !/^\{"type":"\w+"\}$/.test(message))).toEqual([]);
  }, 30_000);

  test('a code is made when none is given, and a supervisor who makes the delivery does not see it', async () => {
    const w = await Warehouse.open(server);
    const { id, otp } = await w.assigned({ ...DELIVERY, otp: undefined });
    expect(otp).toMatch(/^\d{4}$/);
    await w.supervisor.call(tasksApi.reassign, { id, body: { assigneeId: w.supervisor.id } });
    expect(await everythingShownTo(w.supervisor, w.site.id, id)).not.toContain('"otp"');
  });

  test("address search covers imported addresses, and the caller's own sites and their deliveries", async () => {
    const [w, far] = [await Warehouse.open(server), await Warehouse.open(server)];
    await saveAddresses(server.store.db, [{ address: '1 Dock Road East', ...HERE }]);
    await w.task({ ...DELIVERY, destAddress: '2 Dock Road West' });
    await far.task({ ...DELIVERY, destAddress: '3 Dock Road North' });
    const { addresses } = await w.supervisor.call(deliveryApi.addresses, { query: { search: 'road dock' } });
    expect(addresses).toEqual(
      ['1 Dock Road East', '2 Dock Road West', w.site.addressText].map((address) => ({ address, ...HERE })),
    );
  });
});
