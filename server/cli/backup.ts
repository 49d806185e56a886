import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { newEpoch } from '../db/ids';
import { EPOCH } from '../db/scopes';
import { sqliteFile, type StoreAddress } from '../db/store';
import { Failure } from './failure';
import { existingDatabase } from './open';

const PAGES_PER_STEP = 1000;

async function copyDatabase(from: string, to: string, stopped: AbortSignal): Promise<void> {
  const source = new Database(from, { fileMustExist: true });
  try {
    // An open read holds one moment still; without it, each write by the server would start the copy again.
    source.exec('begin; select 1 from revisions limit 1');
    await source.backup(to, {
      progress: () => {
        stopped.throwIfAborted();
        return PAGES_PER_STEP;
      },
    });
  } finally {
    source.close();
  }
}

function finishCopy(file: string): void {
  const copy = new Database(file);
  try {
    const verdict = copy.pragma('quick_check', { simple: true });
    if (verdict !== 'ok') throw new Error(`the database is damaged (${String(verdict)})`);
    // Without a write-ahead log the copy is one file, and a failed write is reported here and not lost at closing.
    copy.pragma('journal_mode = DELETE');
    // Phones may have seen later moves than the copy holds. Another epoch makes them fetch everything again.
    copy.prepare('update revisions set revision = ? where scope = ?').run(newEpoch(), EPOCH);
  } finally {
    copy.close();
  }
}

async function flush(file: string): Promise<void> {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

function requireVacant(folder: string): void {
  // A log left by another database would be replayed into this one.
  if (['', '-wal'].some((suffix) => existsSync(sqliteFile(folder) + suffix)))
    throw new Failure(`${folder} already holds a database. Name a new folder.`);
}

/** The copy gets its name only once it is whole and on the disk. */
async function writeBackup(source: string, folder: string, stopped: AbortSignal): Promise<void> {
  await mkdir(folder, { recursive: true });
  const staging = await mkdtemp(join(folder, 'unfinished-'));
  try {
    const copy = sqliteFile(staging);
    await copyDatabase(source, copy, stopped);
    finishCopy(copy);
    await flush(copy);
    requireVacant(folder);
    await rename(copy, sqliteFile(folder));
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}

export async function backup({ dataDir, databaseUrl }: StoreAddress, folder: string): Promise<void> {
  if (databaseUrl)
    throw new Failure('With DATABASE_URL, everything is in PostgreSQL, photos included. Back it up with pg_dump.');
  const source = existingDatabase(dataDir);
  requireVacant(folder);
  const stop = new AbortController();
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => stop.abort(new Error('it was stopped')));
  await writeBackup(source, folder, stop.signal).catch((error: Error) => {
    throw new Failure(`No backup was made in ${folder}: ${error.message}`);
  });
  console.log(`The backup is in ${folder}`);
}
