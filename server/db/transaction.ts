import { refusal } from '@fieldops/domain/refusals';
import { SelectQueryNode } from 'kysely';
import { interposed } from './interpose';
import { inserter, prepared, type Writer } from './prepared';
import { CATALOG, partScope, SITE_LIST, type SitePart } from './scopes';
import type { Db } from './tables';

const bump = prepared((db, { scope }: { scope: string }) =>
  db
    .updateTable('revisions')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('scope', '=', scope)
    .returning('revision'),
);

const saveMarks = inserter('revisions', (insert) =>
  insert.onConflict((conflict) =>
    conflict.column('scope').doUpdateSet((eb) => ({ revision: eb.ref('excluded.revision') })),
  ),
);

/** A pull's page ends only between revisions, so a bulk write takes a new one after this many rows. */
export const ROWS_PER_REVISION = 1024;

/** Reads the values of many keys at once, leaving out those that have none. */
export type Lookup<Value> = (db: Db, keys: string[]) => Promise<Iterable<readonly [string, Value]>>;

/**
 * One write. Locks are taken in one order (the catalog, sites by id, then a person), so writes never
 * deadlock; and a site has one writer at a time, so a cursor cannot skip a late commit.
 *
 * The changes that share a commit also share statements, by `load` and `defer`. Neither can be seen from
 * `db`: deferred rows are written before any statement on it, and one that writes drops all that was loaded.
 */
export class Tx {
  /** Who should hear of this write once it is committed. */
  readonly topics = new Set<string>();
  private readonly held = new Map<string, number>();
  private readonly marks = new Map<string, number>();
  private readonly memos = new Map<unknown, unknown>();
  private deferred = new Map<Writer<never>, unknown[]>();
  private written = Promise.resolve();
  readonly db: Db;

  constructor(private readonly direct: Db) {
    this.db = interposed(direct, ({ query }) => {
      if (!SelectQueryNode.is(query)) this.memos.clear();
      return this.writeDeferred();
    });
  }

  /** Locks the scope if need be, and moves it to a new revision. */
  async nextRevision(scope: string): Promise<number> {
    const [row] = await bump(this.db, { scope });
    if (!row) throw refusal('not_found', 'That site');
    this.held.set(scope, row.revision);
    return row.revision;
  }

  async holdCatalog(): Promise<number> {
    return this.held.get(CATALOG) ?? this.nextRevision(CATALOG);
  }

  /** Locks the site, and gives the revision to stamp its changed rows with. */
  async holdSite(siteId: string): Promise<number> {
    this.topics.add(siteId);
    return this.held.get(siteId) ?? this.nextRevision(siteId);
  }

  async holdEverything(): Promise<void> {
    await this.holdCatalog();
    const sites = await this.db.selectFrom('sites').select('id').where('archived', '=', 0).orderBy('id').execute();
    for (const { id } of sites) await this.holdSite(id);
  }

  async mark(siteId: string, part: SitePart): Promise<void> {
    this.marks.set(partScope(siteId, part), await this.holdSite(siteId));
  }

  async markSiteList(): Promise<void> {
    this.marks.set(SITE_LIST, await this.holdCatalog());
    this.topics.add(CATALOG);
  }

  /** Reads once, for all the changes that share this commit, what the locks keep still. */
  async memo<Value>(key: string, read: () => Promise<Value>): Promise<Value> {
    if (!this.memos.has(key)) this.memos.set(key, await read());
    return this.memos.get(key) as Value;
  }

  /** What `load` has read so far. Whoever defers a write keeps this true to it. */
  loaded<Value>(lookup: Lookup<Value>): Map<string, Value | undefined> {
    if (!this.memos.has(lookup)) this.memos.set(lookup, new Map());
    return this.memos.get(lookup) as Map<string, Value | undefined>;
  }

  /** Like `memo`, for many keys. The answer may hold other keys too. */
  async load<Value>(lookup: Lookup<Value>, keys: Iterable<string>): Promise<ReadonlyMap<string, Value | undefined>> {
    const values = this.loaded(lookup);
    const missing = new Set<string>();
    for (const key of keys) if (!values.has(key)) missing.add(key);
    if (missing.size === 0) return values;
    const found = new Map(await lookup(this.db, [...missing]));
    for (const key of missing) values.set(key, found.get(key));
    return values;
  }

  /** Keeps rows to be written with others of their kind. One writer's rows must not depend on another's. */
  defer<Row>(write: Writer<Row>, rows: readonly Row[]): void {
    const waiting = this.deferred.get(write) ?? [];
    for (const row of rows) waiting.push(row);
    this.deferred.set(write, waiting);
  }

  private writeDeferred(): Promise<void> {
    const { deferred } = this;
    if (deferred.size === 0) return this.written;
    this.deferred = new Map();
    return (this.written = this.written.then(async () => {
      for (const [write, rows] of deferred) await write(this.direct, rows as never[]);
    }));
  }

  finish(): Promise<void> {
    this.defer(
      saveMarks,
      [...this.marks].map(([scope, revision]) => ({ scope, revision })),
    );
    return this.writeDeferred();
  }
}
