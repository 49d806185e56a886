import { deliveryApi } from '@fieldops/domain/api/delivery';
import { peopleApi } from '@fieldops/domain/api/people';
import { LIVE_CLOSE_SIGNED_OUT } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { describe, expect, test } from 'vitest';
import { emptyDatabase, inDatabase, openWarehouse, serve } from '../testing/command';
import { DIALECTS } from '../testing/databases';
import { Load, recordedMoves } from '../testing/load';
import { ADMIN_PHONE } from '../testing/server';
import { DELIVERY, fates, JPEG, times, uploadPhoto } from '../testing/warehouse';

async function twoServers() {
  const env = await emptyDatabase('postgres');
  const w = await openWarehouse(env);
  const [one, two] = await Promise.all([serve(env), serve(env)]);
  return { env, w, one, two, either: (index: number) => (index % 2 ? one : two) };
}

describe.runIf(DIALECTS.includes('postgres'))('two servers on one PostgreSQL', () => {
  test('may migrate an empty database in the same moment', async () => {
    for (let round = 0; round < 3; round++) {
      const env = await emptyDatabase('postgres');
      const epochs = await Promise.all(
        times(4, () =>
          inDatabase(env, ({ db }) => db.selectFrom('revisions').selectAll().where('scope', '=', 'epoch').execute()),
        ),
      );
      expect(epochs).toEqual(times(4, () => [epochs[0]![0]]));
    }
  });

  test('start together on an empty database, and share codes, sessions and limits', async () => {
    const env = { ...(await emptyDatabase('postgres')), ADMIN_PHONE };
    const servers = await Promise.all([serve(env), serve(env)]);
    const [one, two] = servers;
    const code = await one.codeFor(ADMIN_PHONE);
    const { token, user } = await two.as().call(peopleApi.signIn, { body: { phone: ADMIN_PHONE, code } });
    const admin = { token, id: user.id };
    expect((await one.as(admin).call(peopleApi.me)).role).toBe('admin');
    await two.as(admin).call(peopleApi.signOut);
    await expect.poll(async () => (await one.as(admin).send(peopleApi.me)).statusCode).toBe(401);

    const statuses = async (count: number, spec: typeof peopleApi.signIn | typeof peopleApi.requestCode) => {
      const body = { phone: '+12025550143', code: 'wrong' };
      const answers = await Promise.all(times(count, (index) => servers[index % 2]!.as().send(spec, { body })));
      return answers.map(({ statusCode }) => statusCode).sort();
    };
    expect(await statuses(8, peopleApi.requestCode)).toEqual([...times(5, () => 204), ...times(3, () => 429)]);
    // Ten of this address's 300 are spent by now.
    expect(await statuses(300, peopleApi.signIn)).toEqual([...times(290, () => 401), ...times(10, () => 429)]);
  });

  test('share photos, live updates and the end of access', async () => {
    const { w, one, two } = await twoServers();
    const [supervisor, worker] = [await two.listenAs(w.supervisor), await two.listenAs(w.worker)];
    await fates(one.as(w.worker), w.move(1));
    await expect.poll(() => supervisor.heard).toContain('changed');

    const body = w.taskInput({ ...DELIVERY, assigneeId: w.worker.id });
    const id = await uploadPhoto(one.as(w.worker), await one.as(w.supervisor).call(tasksApi.create, { body }));
    expect((await two.as(w.supervisor).send(deliveryApi.photo, { id })).rawPayload).toEqual(JPEG);

    await two.as(w.worker).call(peopleApi.me);
    await one.as(w.admin).call(peopleApi.update, { id: w.worker.id, body: { active: false } });
    expect(await worker.closed).toBe(LIVE_CLOSE_SIGNED_OUT);
    expect((await two.as(w.worker).refused(peopleApi.me)).code).toBe('deactivated');
  });

  test('apply a change that both receive once, and give the last units to one worker', async () => {
    const { env, w, either } = await twoServers();
    const race = async (change: () => unknown) =>
      (await Promise.all(times(6, (index) => fates(either(index).as(w.worker), change())))).flat().sort();
    const repeated = w.move(49_990);
    expect(await race(() => repeated)).toEqual(times(6, () => 'applied'));
    expect(await race(() => w.move(10))).toEqual(['applied', ...times(5, () => 'not_enough_stock')]);
    expect(await recordedMoves(env)).toHaveLength(2);
  });

  test('carry a load together, and one takes over when the other is killed', async () => {
    const { env, w, one, two } = await twoServers();
    const load = new Load(w, [one, two]);
    await load.progress(200);
    await one.stop('SIGKILL');
    load.servers = [two];
    await load.progress();
    await load.expectEachMoveOnce(env, 'no answer');
  });
});
