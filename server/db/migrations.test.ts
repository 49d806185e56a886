import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { Migrator } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { seedDemo } from '../demo/seed';
import { findDiscrepancies } from '../stock/audit';
import { DIALECTS, emptyPostgres } from '../testing/databases';
import { firstRelease } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import { openStore, sqliteFile, Store } from './store';

async function contentsOf(db) {
  const contents = {};
  for (const { name } of await db.introspection.getTables())
    contents[name] = (await db.selectFrom(name).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
  return contents;
}

test.each(DIALECTS)('a database of the first release opens whole on %s', async (dialect) => {
  const dataDir = mkdtempSync(join(tmpdir(), 'fieldops-upgrade-'));
  const postgres = dialect === 'postgres' ? await emptyPostgres() : undefined;
  onTestFinished(async () => {
    await postgres?.drop();
    rmSync(dataDir, { recursive: true });
  });
  // That release made its files with pages of 4 KB.
  new Database(sqliteFile(dataDir)).exec('pragma page_size = 4096; pragma journal_mode = WAL').close();
  const released = new Store(postgres ? openPostgres(postgres.url) : openSqlite(sqliteFile(dataDir)));
  const getMigrations = async () => ({ '001-first-release': firstRelease(dialect) });
  await new Migrator({ db: released.db, provider: { getMigrations } }).migrateToLatest();
  await released.write(seedDemo);
  const before = await contentsOf(released.db);
  await released.close();
  expect(before.movements.length).toBeGreaterThan(100);

  const store = await openStore({ dataDir, databaseUrl: postgres?.url });
  const [after, discrepancies] = [await contentsOf(store.db), await findDiscrepancies(store.db)];
  await store.close();
  expect(after).toEqual({ ...before, importSteps: [] });
  expect(discrepancies).toEqual([]);
});
