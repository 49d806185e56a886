import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';
import { type Store, migratedStore } from '../db/store';

const postgresUrl = process.env.TEST_DATABASE_URL;
if (process.env.CI === 'true' && !postgresUrl) {
  throw new Error('Set TEST_DATABASE_URL: in CI the API tests must also run on PostgreSQL.');
}

export const DIALECTS: Store['dialect'][] = postgresUrl ? ['sqlite', 'postgres'] : ['sqlite'];

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function emptyPostgres(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `fieldops_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl!);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

export async function scratchStore(dialect: Store['dialect']): Promise<{ store: Store; discard(): Promise<void> }> {
  if (dialect === 'sqlite') {
    const store = await migratedStore(openSqlite(':memory:'));
    return { store, discard: () => store.close() };
  }
  const { url, drop } = await emptyPostgres();
  const store = await migratedStore(openPostgres(url));
  return { store, discard: () => store.close().then(drop) };
}
