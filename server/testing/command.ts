import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Endpoint } from '@fieldops/domain/api/endpoint';
import { peopleApi } from '@fieldops/domain/api/people';
import { LIVE_PATH } from '@fieldops/domain/api/sync';
import type { LightMyRequestResponse } from 'fastify';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { buildApp } from '../app';
import type { Dialect } from '../db/driver';
import { openStore, type Store } from '../db/store';
import { emptyPostgres } from './databases';
import { Client, type Input, type TestServer } from './server';
import { Warehouse } from './warehouse';

const COMMAND = fileURLToPath(new URL('../../dist/fieldops.js', import.meta.url));

export type Environment = Record<string, string>;

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'fieldops-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings that name an empty database, which goes with the test. */
export async function emptyDatabase(dialect: Dialect = 'sqlite'): Promise<Environment> {
  if (dialect === 'sqlite') return { DATA_DIR: scratchFolder() };
  const { url, drop } = await emptyPostgres();
  onTestFinished(drop);
  return { DATABASE_URL: url };
}

export async function inDatabase<Result>(env: Environment, use: (store: Store) => Promise<Result>): Promise<Result> {
  const store = await openStore({ dataDir: env.DATA_DIR ?? '', databaseUrl: env.DATABASE_URL });
  return use(store).finally(() => store.close());
}

/** Fills the database and lets go of it. Reach the warehouse's people with `command.as`. */
export function openWarehouse(env: Environment, prepare?: (w: Warehouse) => Promise<unknown>): Promise<Warehouse> {
  return inDatabase(env, async (store) => {
    const app = await buildApp({ store, sendCode: async () => undefined });
    const w = await Warehouse.open({ app, store, codes: new Map() }, 50_000);
    await w.stock(w.b, 50_000);
    await prepare?.(w);
    await app.close();
    return w;
  });
}

class RemoteClient extends Client {
  constructor(
    private readonly url: string,
    who?: Pick<Client, 'token' | 'id'>,
  ) {
    super({} as TestServer, who?.token, who?.id);
  }

  override async send<Spec extends Endpoint>(spec: Spec, { id = '', query, body }: Input<Spec> = {}) {
    const response = await fetch(`${this.url}${spec.path.replace(':id', id)}?${new URLSearchParams(query)}`, {
      method: spec.method,
      headers: {
        authorization: `Bearer ${this.token}`,
        'content-type': spec.upload ? 'image/jpeg' : 'application/json',
      },
      body: spec.upload ? (body as Buffer) : JSON.stringify(body),
    });
    const rawPayload = Buffer.from(await response.arrayBuffer());
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      rawPayload,
      body: String(rawPayload),
      json: () => JSON.parse(String(rawPayload)),
    } as LightMyRequestResponse;
  }
}

interface Launch {
  /** A program that runs the command, such as `prlimit`. */
  through?: string[];
  /** An open file for the log. */
  log?: number;
}

/** The built `fieldops`, running. It inherits no setting, so a developer's own database or webhook is never used. */
export class Command {
  stdout = '';
  stderr = '';
  url = '';
  readonly child: ChildProcess;
  readonly exitCode: Promise<number | null>;

  constructor(args: string[], env: Environment, { through = [], log }: Launch = {}) {
    const [program, ...rest] = [...through, process.execPath, COMMAND, ...args];
    this.child = spawn(program!, rest, {
      env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: env.DATA_DIR ?? scratchFolder(), ...env },
      stdio: ['ignore', 'pipe', log ?? 'pipe'],
    });
    this.child.stdout?.on('data', (chunk) => (this.stdout += chunk));
    this.child.stderr?.on('data', (chunk) => (this.stderr += chunk));
    this.exitCode = once(this.child, 'close').then(([code]) => code);
    onTestFinished(async () => void (await this.stop('SIGKILL')));
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    return this.exitCode;
  }

  as(who?: Pick<Client, 'token' | 'id'>): Client {
    return new RemoteClient(this.url, who);
  }

  /** Asks for a code, and reads it off the console. */
  async codeFor(phone: string): Promise<string> {
    const before = this.stdout.length;
    await this.as().call(peopleApi.requestCode, { body: { phone } });
    const printed = () => /code for .*: (\d+)\n/.exec(this.stdout.slice(before))?.[1];
    await expect.poll(printed).toBeDefined();
    return printed()!;
  }

  async listenAs({ token }: Pick<Client, 'token'>): Promise<{ heard: string[]; closed: Promise<number> }> {
    const socket = new WebSocket(this.url + LIVE_PATH);
    const heard: string[] = [];
    socket.on('message', (message) => heard.push(JSON.parse(String(message)).type));
    const closed = new Promise<number>((resolve) => socket.on('close', resolve));
    await once(socket, 'open');
    socket.send(JSON.stringify({ token }));
    await once(socket, 'message');
    return { heard, closed };
  }

  get log(): Record<string, unknown>[] {
    return this.stderr
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line));
  }
}

export async function fieldops(args: string[], env: Environment = {}, launch?: Launch) {
  const command = new Command(args, env, launch);
  return { code: await command.exitCode, stdout: command.stdout, stderr: command.stderr };
}

export async function serve(env: Environment, launch?: Launch): Promise<Command> {
  const command = new Command(['serve'], env, launch);
  const address = () => /Field Ops is at (\S+)\n/.exec(command.stdout)?.[1];
  await expect.poll(() => address() ?? command.child.exitCode).not.toBeNull();
  expect(address(), command.stderr).toBeDefined();
  command.url = address()!;
  return command;
}
