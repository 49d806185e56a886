import Database from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Driver } from './driver';

const CHECKPOINT_BYTES = 40 * 2 ** 20;

export function openSqlite(file: string): Driver {
  const database = new Database(file);
  // A move changes a few bytes in each of about ten pages, and every page is written whole. For new files only.
  database.pragma('page_size = 2048');
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('cache_size = -16000');
  // A statement of several rows keeps a journal of its own, which would otherwise spill to a file.
  database.pragma('temp_store = MEMORY');
  // Fewer, larger checkpoints write each busy page once instead of many times.
  database.pragma(`wal_autocheckpoint = ${CHECKPOINT_BYTES / Number(database.pragma('page_size', { simple: true }))}`);
  database.pragma('journal_size_limit = 67108864');

  const statements = new LRUCache<string, Database.Statement>({
    // A statement with a long list is large, and seldom comes again.
    maxSize: 400_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => database.prepare(text),
  });
  const prepare = (text: string): SqliteStatement => {
    // A full disk ends the transaction itself, and a second rollback would hide that cause.
    const ended = text === 'rollback' && !database.inTransaction;
    return statements.memo(ended ? 'select 1' : text) as SqliteStatement;
  };
  const dialect = new SqliteDialect({ database: { prepare, close: () => database.close() } });
  return { dialect: 'sqlite', db: new Kysely({ dialect }) };
}
