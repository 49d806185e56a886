import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deliveryApi } from '@fieldops/domain/api/delivery';
import { syncApi } from '@fieldops/domain/api/sync';
import { expect, test } from 'vitest';
import { emptyDatabase, fieldops, openWarehouse, scratchFolder, serve } from '../testing/command';
import { Load, recordedMoves } from '../testing/load';
import { DELIVERY, fates, JPEG, uploadPhoto } from '../testing/warehouse';

test('a backup taken under load restores with its moves, photos and sessions, and phones start again', async () => {
  const env = await emptyDatabase();
  // Large enough for the copy to take several steps, with writes between them.
  const photo = Buffer.concat([JPEG, randomBytes(9_000_000)]);
  let photoId = '';
  const w = await openWarehouse(env, async (w) => {
    photoId = await uploadPhoto(w.worker, await w.assigned(DELIVERY), photo);
  });
  const server = await serve(env);
  const start = { epoch: '', items: 0, sites: { [w.site.id]: 0 } };
  const { cursors } = await server.as(w.worker).call(syncApi.pull, { body: { cursors: start, changeIds: [] } });
  const load = new Load(w, [server]);
  await load.progress();

  const before = [...load.acknowledged];
  const folder = join(scratchFolder(), 'backups', 'monday');
  expect(await fieldops(['backup', folder], env)).toEqual({
    code: 0,
    stdout: `The backup is in ${folder}\n`,
    stderr: '',
  });
  await load.expectEachMoveOnce(env);
  expect(readdirSync(folder)).toEqual(['fieldops.sqlite']);
  expect([folder, join(folder, 'fieldops.sqlite')].map((path) => statSync(path).mode & 0o777)).toEqual([0o700, 0o600]);

  const saved = new Set(await recordedMoves({ DATA_DIR: folder }));
  expect(before.filter((id) => !saved.has(id))).toEqual([]);
  const restored = await serve({ DATA_DIR: folder });
  expect((await restored.as(w.supervisor).send(deliveryApi.photo, { id: photoId })).rawPayload.equals(photo)).toBe(
    true,
  );
  expect(await fates(restored.as(w.worker), w.move(1))).toEqual(['applied']);
  const pullAgain = { body: { cursors, changeIds: [] } };
  expect((await restored.as(w.worker).call(syncApi.pull, pullAgain)).reset).toBe(true);
  expect((await server.as(w.worker).call(syncApi.pull, pullAgain)).reset).toBe(false);
});

test('an earlier backup, or the database itself, is never overwritten', async () => {
  const [env, folder] = [await emptyDatabase(), scratchFolder()];
  await openWarehouse(env);
  expect((await fieldops(['backup', folder], env)).code).toBe(0);
  for (const taken of [folder, env.DATA_DIR!]) {
    const bytes = readFileSync(join(taken, 'fieldops.sqlite'));
    expect(await fieldops(['backup', taken], env)).toMatchObject({
      code: 1,
      stderr: `fieldops: ${taken} already holds a database. Name a new folder.\n`,
    });
    expect(readFileSync(join(taken, 'fieldops.sqlite')).equals(bytes)).toBe(true);
  }
});

test('a backup that runs out of room, or finds damage, says so and leaves nothing', async () => {
  const [env, folder] = [await emptyDatabase(), scratchFolder()];
  await openWarehouse(env);
  const failed = { code: 1, stderr: expect.stringMatching(/^fieldops: No backup was made in /) };
  const smallFilesOnly = { through: ['sh', '-c', 'ulimit -f 128 && exec "$@"', 'sh'] };
  expect(await fieldops(['backup', folder], env, smallFilesOnly)).toMatchObject(failed);
  expect(readdirSync(folder)).toEqual([]);

  const file = join(env.DATA_DIR!, 'fieldops.sqlite');
  writeFileSync(file, readFileSync(file).fill(0xff, statSync(file).size - 8192));
  expect(await fieldops(['backup', folder], env)).toMatchObject(failed);
  expect(readdirSync(folder)).toEqual([]);
});

test.each([
  [{}, 'There is no database in'],
  [{ DATABASE_URL: 'postgres://localhost/stock' }, 'Back it up with pg_dump'],
])('with %o there is nothing to copy', async (env, message) => {
  const folder = join(scratchFolder(), 'backup');
  expect(await fieldops(['backup', folder], env)).toMatchObject({ code: 1, stderr: expect.stringContaining(message) });
  expect(existsSync(folder)).toBe(false);
});
