import { execFileSync } from 'node:child_process';
import { closeSync, openSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { peopleApi } from '@fieldops/domain/api/people';
import { stockApi } from '@fieldops/domain/api/stock';
import { syncApi } from '@fieldops/domain/api/sync';
import { MINUTE_MS } from '@fieldops/domain/limits';
import { FULL_COUNT } from '@fieldops/domain/testing/full-count';
import { describe, expect, onTestFinished, test } from 'vitest';
import { findOnPath } from '../../scripts/run.mjs';
import { startScratchCluster } from '../../scripts/scratch-postgres.mjs';
import { type Command, emptyDatabase, openWarehouse, scratchFolder, serve } from '../testing/command';
import { DIALECTS } from '../testing/databases';
import { Load } from '../testing/load';
import { startProxy } from '../testing/proxy';
import { fates } from '../testing/warehouse';

const KILLS = FULL_COUNT ? 50 : 3;
const RESTARTS = FULL_COUNT ? 10 : 2;

async function refusedAsUnavailable(load: Load): Promise<void> {
  const before = load.failures.length;
  await expect.poll(() => load.failures.length).toBeGreaterThan(before + 50);
  expect(load.failures.at(-1)).toBe('unavailable');
}

describe('under load, nothing acknowledged is lost or doubled', { timeout: 10 * MINUTE_MS }, () => {
  test.for(DIALECTS)(`when the server is killed ${KILLS} times, on %s`, async (dialect, { annotate }) => {
    const env = await emptyDatabase(dialect);
    const load = new Load(await openWarehouse(env), [await serve(env)]);
    for (let kill = 0; kill < KILLS; kill++) {
      await load.progress(50 + ((kill * 37) % 200));
      await load.servers[0]!.stop('SIGKILL');
      load.servers = [await serve(env)];
    }
    await load.expectEachMoveOnce(env, 'no answer');
    await annotate(`${load.acknowledged.length} moves`);
  });

  test(`when PostgreSQL stops or crashes ${RESTARTS} times`, async ({ annotate, skip }) => {
    const cluster = (await startScratchCluster()) ?? skip('PostgreSQL is not installed');
    onTestFinished(cluster.remove);
    const env = { DATABASE_URL: cluster.url };
    const w = await openWarehouse(env);
    const [server, bystander] = await Promise.all([serve(env), serve(env)]);
    const { heard } = await bystander.listenAs(w.supervisor);
    const load = new Load(w, [server]);
    for (let restart = 0; restart < RESTARTS; restart++) {
      await load.progress();
      cluster.stop(restart % 2 ? 'fast' : 'immediate');
      await refusedAsUnavailable(load);
      expect((await server.as().refused(syncApi.health)).status).toBe(503);
      cluster.start();
    }
    await load.progress();
    await load.expectEachMoveOnce(env, 'unavailable');

    // The other server hears of moves again, which a socket opened after the last restart shows.
    const late = await bystander.listenAs(w.supervisor);
    await expect.poll(() => fates(server.as(w.worker), w.move(1)).then(() => late.heard)).toContain('changed');
    expect(heard).toContain('changed');
    await annotate(`${load.acknowledged.length} moves`);
  });

  test.runIf(DIALECTS.includes('postgres'))('when the connections to PostgreSQL go silent', async () => {
    const env = await emptyDatabase('postgres');
    const w = await openWarehouse(env);
    const proxy = await startProxy(env.DATABASE_URL!);
    const impatient = new URL(proxy.url);
    if (!FULL_COUNT) impatient.search = 'query_timeout=2000&idle_in_transaction_session_timeout=2000';
    const load = new Load(w, [await serve({ DATABASE_URL: impatient.href })]);
    await load.progress();
    proxy.goSilent();
    await expect.poll(() => load.failures, { timeout: 2 * MINUTE_MS }).toContain('unavailable');
    await load.progress();
    await load.expectEachMoveOnce(env, 'unavailable');
  });

  /** The log is on the same disk, as it often is. */
  async function outOfRoom(dataDir: string, fill: (server: Command) => void, free: (server: Command) => void) {
    const env = { DATA_DIR: dataDir };
    const w = await openWarehouse(env);
    const log = openSync(join(dataDir, 'log'), 'a');
    const server = await serve(env, { log });
    closeSync(log);
    const load = new Load(w, [server]);
    await load.progress();
    fill(server);
    await refusedAsUnavailable(load);
    expect((await server.as().refused(peopleApi.requestCode, { body: { phone: '+12025550144' } })).code).toBe(
      'unavailable',
    );
    expect((await server.as(w.supervisor).call(stockApi.levels, w.query)).levels).toHaveLength(2);
    free(server);
    await load.progress();
    await load.expectEachMoveOnce(env, 'unavailable');
  }

  test.runIf(findOnPath('prlimit'))('when files may not grow for a while', () => {
    const limitTo = (bytes: string) => (server: Command) =>
      void execFileSync('prlimit', [`--pid=${server.child.pid}`, `--fsize=${bytes}:`]);
    return outOfRoom(scratchFolder(), limitTo('1'), limitTo('unlimited'));
  });

  // Mounting needs root, which the usual run must not ask for.
  if (FULL_COUNT) {
    test.runIf(process.getuid?.() === 0)('when the disk is full for a while', () => {
      const disk = scratchFolder();
      execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=96m', 'tmpfs', disk]);
      onTestFinished(() => void execFileSync('umount', [disk]));
      const ballast = join(disk, 'ballast');
      const fill = () => expect(() => writeFileSync(ballast, Buffer.alloc(96 * 2 ** 20))).toThrow('ENOSPC');
      return outOfRoom(disk, fill, () => rmSync(ballast));
    });
  }
});
