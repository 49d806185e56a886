import { EventEmitter } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Dialect, Driver } from './driver';
import { migrate } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Db } from './tables';
import { Tx } from './transaction';

type Write<Result> = (tx: Tx) => Promise<Result>;

/** SQLite has one connection: inside `read` or `write`, use the handle given, and wait for nothing but queries. */
export class Store extends EventEmitter<{ changed: [topics: string[]] }> {
  readonly db: Db;
  readonly dialect: Dialect;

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
