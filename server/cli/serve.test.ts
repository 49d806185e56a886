import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { createServer, request, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { deliveryApi } from '@fieldops/domain/api/delivery';
import { peopleApi } from '@fieldops/domain/api/people';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { type Command, emptyDatabase, inDatabase, openWarehouse, serve } from '../testing/command';
import { DIALECTS } from '../testing/databases';
import { Load, recordedMoves } from '../testing/load';
import { ADMIN_PHONE } from '../testing/server';
import { DELIVERY } from '../testing/warehouse';

const askForCode = { body: { phone: ADMIN_PHONE } };

async function startGateway(answer: (response: ServerResponse) => void) {
  const received: { phone: string; code: string }[] = [];
  const gateway = createServer(async (incoming, response) => {
    received.push((await json(incoming)) as (typeof received)[number]);
    answer(response);
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());
  return { received, url: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/codes?key=gateway-secret` };
}

test('the webhook gets the code, and the console does not', async () => {
  const gateway = await startGateway((response) => response.end());
  const server = await serve({ ADMIN_PHONE, CODE_WEBHOOK_URL: gateway.url });
  await server.as().call(peopleApi.requestCode, askForCode);
  expect(gateway.received).toEqual([{ phone: ADMIN_PHONE, code: expect.stringMatching(/^\d{6}$/) }]);
  expect((await server.as().call(peopleApi.signIn, { body: gateway.received[0] })).user.role).toBe('admin');
  await server.stop();
  expect(server.stdout).toBe(`Field Ops is at ${server.url}\n`);
});

test('a webhook that fails, redirects, hangs up or says nothing is a refusal, with its cause in the log', async () => {
  const answers: ((response: ServerResponse) => unknown)[] = [
    (response) => response.writeHead(500).end(),
    (response) => response.writeHead(307, { location: '/elsewhere' }).end(),
    (response) => response.destroy(),
    () => undefined,
  ];
  const gateway = await startGateway((response) => answers.shift()!(response));
  const server = await serve({ CODE_WEBHOOK_URL: gateway.url, LOG_LEVEL: 'error' });
  while (answers.length > 0)
    expect(await server.as().refused(peopleApi.requestCode, askForCode)).toMatchObject({ code: 'code_not_sent' });
  await server.stop();
  expect(server.log.map(({ cause }) => cause)).toEqual(
    [/answered 500/, /redirect/, /closed/, /timeout/].map((cause) => expect.stringMatching(cause)),
  );
  expect(server.stderr).not.toContain('gateway-secret');
});

async function guess(server: Command, forwardedFor: string): Promise<number> {
  const response = await fetch(server.url + peopleApi.signIn.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
    body: JSON.stringify({ phone: ADMIN_PHONE, code: '000000' }),
  });
  await response.arrayBuffer();
  return response.status;
}

test.each([
  ['is ignored by default', {}, 429],
  ['counts when it comes from TRUST_PROXY', { TRUST_PROXY: '10.0.0.0/8, 127.0.0.1' }, 401],
])('one address gets 300 sign-in requests a minute; a forwarded address %s', async (_, settings, otherAddress) => {
  const env = await emptyDatabase();
  const w = await openWarehouse(env);
  const server = await serve({ ...env, ...settings });
  for (let sent = 0; sent < 300; sent++) expect(await guess(server, '192.0.2.1')).toBe(401);
  expect(await guess(server, '192.0.2.1')).toBe(429);
  expect(await guess(server, '192.0.2.2')).toBe(otherAddress);
  expect((await server.as(w.worker).call(peopleApi.me)).id).toBe(w.worker.id);
});

test.each(DIALECTS)('the log on %s is JSON lines with no token, code, number or customer', async (dialect) => {
  const env = await emptyDatabase(dialect);
  const w = await openWarehouse(env);
  const server = await serve(env);
  const [phone, supervisor] = ['+12025550142', server.as(w.supervisor)];
  const code = await server.codeFor(phone);
  const { token } = await server.as().call(peopleApi.signIn, { body: { phone, code } });
  await server.listenAs({ token });
  const delivery = { body: w.taskInput(DELIVERY) };
  await supervisor.call(tasksApi.create, delivery);
  await supervisor.call(deliveryApi.addresses, { query: { search: DELIVERY.destAddress } });
  await fetch(`${server.url}/api/%E0/${DELIVERY.customerName}?token=${token}`);
  await fetch(`${server.url}/api/${DELIVERY.customerName}?token=${token}`);
  // PostgreSQL's error for this quotes the whole row.
  await inDatabase(env, ({ db }) => sql`create unique index one_task_each on tasks ("customerName")`.execute(db));
  expect((await supervisor.refused(tasksApi.create, delivery)).status).toBe(500);
  await server.stop();

  expect(server.log).toContainEqual(expect.objectContaining({ method: 'POST', route: '/api/tasks', status: 200 }));
  expect(server.log).toContainEqual(expect.objectContaining({ msg: 'request failed', route: '/api/tasks' }));
  // A time or a process id can hold any digits.
  const written = JSON.stringify(server.log.map(({ time: _time, pid: _pid, hostname: _hostname, ...rest }) => rest));
  for (const secret of [token, supervisor.token, code, phone.slice(1), DELIVERY.customerPhone.slice(1), 'Dana', 'Quay'])
    expect(written).not.toContain(secret);
});

test('answers and refusals carry the security headers, and stored files are private', async () => {
  const env = await emptyDatabase();
  const server = await serve(env);
  for (const path of ['/api/health', '/api/me', '/api/openapi.json', '/nothing-here']) {
    expect(Object.fromEntries((await fetch(server.url + path)).headers)).toMatchObject({
      'content-security-policy': expect.stringMatching(/default-src 'self'.*frame-ancestors 'none'/),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
  }
  const modes = readdirSync(env.DATA_DIR!).map((name) => statSync(join(env.DATA_DIR!, name)).mode & 0o777);
  expect(new Set(modes)).toEqual(new Set([0o600]));
});

test.each(DIALECTS)('SIGTERM under load on %s answers every move that it commits, and exits 0', async (dialect) => {
  const env = await emptyDatabase(dialect);
  const w = await openWarehouse(env);
  const server = await serve({ ...env, LOG_LEVEL: 'error' });
  const { closed } = await server.listenAs(w.supervisor);
  const load = new Load(w, [server]);
  await load.progress();
  expect([await server.stop(), server.stderr]).toEqual([0, '']);
  await closed;
  expect(await recordedMoves(env)).toEqual(load.acknowledged.toSorted());
  load.servers = [await serve(env)];
  await load.expectEachMoveOnce(env, 'no answer', 'stopping');
});

test('SIGTERM does not wait for ever for a phone that went silent in mid-request', async () => {
  const env = await emptyDatabase();
  const w = await openWarehouse(env);
  const server = await serve(env);
  const headers = { authorization: `Bearer ${w.worker.token}`, 'content-type': 'application/json' };
  const stalled = request(server.url + syncApi.push.path, {
    method: 'POST',
    headers: { ...headers, expect: '100-continue' },
  });
  const cut = new Promise((resolve) => stalled.on('error', resolve));
  await once(stalled, 'continue');
  stalled.write('{"changes":');
  expect(await server.stop()).toBe(0);
  expect(await cut).toMatchObject({ code: 'ECONNRESET' });
});
