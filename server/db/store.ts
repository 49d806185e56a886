import { EventEmitter } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Dialect, type Driver, isOutage } from './driver';
import { migrate } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Db } from './tables';
import { Tx } from './transaction';

type Write<Result> = (tx: Tx) => Promise<Result>;

interface Job {
  write: Write<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

const MOST_JOBS_PER_COMMIT = 128;

/** SQLite has one connection: inside `read` or `write`, use the handle given, and wait for nothing but queries. */
export class Store extends EventEmitter<{ changed: [topics: string[]] }> {
  readonly db: Db;
  readonly dialect: Dialect;
  private readonly lanes = new Map<string, Job[]>();

  constructor(private readonly driver: Driver) {
    super();
    this.db = driver.db;
    this.dialect = driver.dialect;
    driver.relay?.listen((topics) => this.emit('changed', topics));
  }

  /** Several queries that see one moment. */
  read<Result>(read: (db: Db) => Promise<Result>): Promise<Result> {
    const transaction = this.db.transaction();
    return (this.dialect === 'postgres' ? transaction.setIsolationLevel('repeatable read') : transaction).execute(read);
  }

  async write<Result>(write: Write<Result>): Promise<Result> {
    const { result, topics } = await this.db.transaction().execute(async (db) => {
      const tx = new Tx(db);
      const written = await write(tx);
      await tx.finish();
      return { result: written, topics: [...tx.topics] };
    });
    if (topics.length > 0) {
      this.emit('changed', topics);
      this.driver.relay?.send(topics);
    }
    return result;
  }

  /**
   * Like `write`, but writes that arrive together in one lane (a site) share a commit, and so one wait for
   * the disk. None is answered before that commit. If one of them fails, each is run again alone.
   */
  writeTogether<Result>(lane: string, write: Write<Result>): Promise<Result> {
    return new Promise<unknown>((resolve, reject) => {
      const idle = !this.lanes.has(lane);
      const jobs = this.lanes.get(lane) ?? [];
      this.lanes.set(lane, jobs);
      jobs.push({ write, resolve, reject });
      if (idle) void this.drain(lane, jobs);
    }) as Promise<Result>;
  }

  private async drain(lane: string, jobs: Job[]): Promise<void> {
    while (jobs.length > 0) {
      await nextTurn();
      const group = jobs.splice(0, MOST_JOBS_PER_COMMIT);
      try {
        const results = await this.write(async (tx) => {
          const written: unknown[] = [];
          for (const job of group) written.push(await job.write(tx));
          return written;
        });
        group.forEach((job, index) => job.resolve(results[index]));
      } catch (error) {
        for (const job of group) {
          if (isOutage(error)) job.reject(error);
          else await this.write(job.write).then(job.resolve, job.reject);
        }
      }
    }
    this.lanes.delete(lane);
  }

  async close(): Promise<void> {
    await this.driver.relay?.close();
    await this.db.destroy();
  }
}

export interface StoreAddress {
  dataDir: string;
  databaseUrl?: string;
}

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'fieldops.sqlite');
}

export async function migratedStore(driver: Driver): Promise<Store> {
  try {
    await migrate(driver.db, driver.dialect);
  } catch (error) {
    await driver.db.destroy();
    throw error;
  }
  return new Store(driver);
}

export function openStore({ dataDir, databaseUrl }: StoreAddress): Promise<Store> {
  if (databaseUrl) return migratedStore(openPostgres(databaseUrl));
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return migratedStore(openSqlite(sqliteFile(dataDir)));
}
