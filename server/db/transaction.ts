import { refusal } from '@fieldops/domain/refusals';
import { inserter, prepared } from './prepared';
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

/**
 * One write. Locks are taken in one order (the catalog, sites by id, then a person), so writes never
 * deadlock; and a site has one writer at a time, so a cursor cannot skip a late commit.
 */
export class Tx {
  /** Who should hear of this write once it is committed. */
  readonly topics = new Set<string>();
  private readonly held = new Map<string, number>();
  private readonly marks = new Map<string, number>();
  private readonly memos = new Map<string, unknown>();

  constructor(readonly db: Db) {}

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

  forget(key: string): void {
    this.memos.delete(key);
  }

  async finish(): Promise<void> {
    await saveMarks(
      this.db,
      [...this.marks].map(([scope, revision]) => ({ scope, revision })),
    );
  }
}
