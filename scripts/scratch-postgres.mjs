// A throwaway PostgreSQL cluster for the API tests: its own folder, port and password, on loopback.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findOnPath } from './run.mjs';

/** Debian keeps the server's programs off PATH, in a folder for each version. */
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const server = [
    ...versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin/postgres')),
    findOnPath('postgres'),
  ].find((file) => file && existsSync(file));
  return server && path.dirname(realpathSync(server));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Gives nothing where PostgreSQL is not installed. The cluster goes when this process ends, if not removed before. */
export async function startScratchCluster({ durable = false } = {}) {
  const programs = findPrograms();
  if (!programs) return undefined;

  const folder = mkdtempSync(path.join(tmpdir(), 'fieldops-postgres-'));
  const owner = unprivilegedOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const call = (program, ...args) =>
    execFileSync(path.join(programs, program), ['--pgdata=data', ...args], { cwd: folder, stdio: 'pipe', ...owner });

  const stop = (mode) => call('pg_ctl', `--mode=${mode}`, 'stop');
  const remove = () => {
    if (existsSync(path.join(folder, 'data/postmaster.pid'))) stop('immediate');
    rmSync(folder, { recursive: true, force: true });
  };
  process.once('exit', remove);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

  const password = randomUUID();
  const port = await freePort();
  writeFileSync(path.join(folder, 'password'), password);
  call(
    'initdb',
    '--username=postgres',
    '--pwfile=password',
    '--auth=scram-sha-256',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  const tuning = durable ? '-c shared_buffers=512MB -c max_wal_size=4GB' : '-c fsync=off';
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=200 ${tuning}`;
  const start = () => call('pg_ctl', '--log=log', '--wait', '-o', settings, 'start');
  start();
  return { url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`, start, stop, remove };
}

/** Gives a superuser's URL, or nothing where PostgreSQL is not installed. */
export async function startScratchPostgres(options) {
  return (await startScratchCluster(options))?.url;
}
