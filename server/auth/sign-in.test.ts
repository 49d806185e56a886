import { catalogApi } from '@fieldops/domain/api/catalog';
import { peopleApi } from '@fieldops/domain/api/people';
import { MINUTE_MS } from '@fieldops/domain/limits';
import { expect, test, vi } from 'vitest';
import { ADMIN_PHONE, Client, describeApi } from '../testing/server';
import { times } from '../testing/warehouse';

describeApi('sign-in', (server) => {
  const anyone = new Client(server);
  const codeFor = async (phone: string): Promise<string> => {
    await anyone.call(peopleApi.requestCode, { body: { phone } });
    return server.codes.get(phone)!;
  };
  const status = async (phone: string, code: string): Promise<number> =>
    (await anyone.send(peopleApi.signIn, { body: { phone, code } })).statusCode;
  const signIn = async (phone: string): Promise<Client> => {
    const { token, user } = await anyone.call(peopleApi.signIn, { body: { phone, code: await codeFor(phone) } });
    return new Client(server, token, user.id);
  };

  test('signing in grants nothing, nor does asking for a role', async () => {
    const newcomer = await signIn('+12025550111');
    const body = { roleRequested: 'admin', role: 'admin', siteIds: ['any'] } as const;
    expect(await newcomer.call(peopleApi.updateMe, { body })).toMatchObject({
      role: 'worker',
      roleRequested: 'admin',
      siteIds: [],
      skills: [],
    });
    expect((await newcomer.refused(catalogApi.items)).status).toBe(403);
    expect((await newcomer.refused(peopleApi.update, { id: newcomer.id, body: { role: 'admin' } })).status).toBe(403);
  });

  test('ADMIN_PHONE becomes the first admin, and the last admin stays', async () => {
    const admin = await signIn(ADMIN_PHONE);
    expect((await admin.call(peopleApi.me)).role).toBe('admin');
    for (const body of [{ role: 'worker' }, { active: false }] as const) {
      expect((await admin.refused(peopleApi.update, { id: admin.id, body })).code).toBe('last_admin');
    }
  });

  test('a code has six digits and works once, however the number is spelled', async () => {
    const code = await codeFor('+12025550112');
    expect(code).toMatch(/^\d{6}$/);
    expect((await Promise.all(times(4, () => status('+1 (202) 555-0112', code)))).sort()).toEqual([200, 401, 401, 401]);
  });

  test.each([
    ['+12025550113', 4, 200],
    ['+12025550114', 5, 401],
  ])('%s, after %i wrong tries, gets %i for the right code', async (phone, tries, expected) => {
    const code = await codeFor(phone);
    await Promise.all(times(tries, () => status(phone, 'wrong')));
    expect(await status(phone, code)).toBe(expected);
  });

  test('a number gets five codes in ten minutes, and a code lasts as long', async () => {
    const phone = '+12025550115';
    await Promise.all(times(4, () => codeFor(phone)));
    const code = await codeFor(phone);
    expect((await anyone.refused(peopleApi.requestCode, { body: { phone } })).status).toBe(429);
    vi.setSystemTime(Date.now() + 10 * MINUTE_MS + 1);
    expect(await status(phone, code)).toBe(401);
    expect(await status(phone, await codeFor(phone))).toBe(200);
  });

  test('an admin can issue a code, but not let a deactivated person in with it', async () => {
    const [admin, phone] = [await signIn(ADMIN_PHONE), '+12025550116'];
    const issue = async () => (await admin.call(peopleApi.issueCode, { body: { phone } })).code;
    const { user } = await anyone.call(peopleApi.signIn, { body: { phone, code: await issue() } });
    await admin.call(peopleApi.update, { id: user.id, body: { active: false } });
    expect(await status(phone, await issue())).toBe(403);
  });

  test('signing out ends that session only', async () => {
    const [first, second] = [await signIn('+12025550117'), await signIn('+12025550117')];
    await first.call(peopleApi.signOut);
    expect(await first.refused(peopleApi.me)).toMatchObject({ status: 401, code: 'signed_out' });
    expect((await second.call(peopleApi.me)).id).toBe(first.id);
  });
});
