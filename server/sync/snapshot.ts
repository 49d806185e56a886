import type { Delta, SiteDelta } from '@fieldops/domain/api/sync';
import type { User } from '@fieldops/domain/people';
import { readerById } from '../db/prepared';
import { CATALOG, EPOCH, partScope, SITE_LIST } from '../db/scopes';
import type { Db } from '../db/tables';
import { itemsSince, type Paged, siteSince } from './deltas';

const selectRevisions = readerById((db, scopes) => db.selectFrom('revisions').selectAll().where('scope', 'in', scopes));

export interface Puller {
  user: User;
  siteIds: string[];
}

function scopesOf({ user, siteIds }: Puller): string[] {
  const parts = ['bins', 'claims', 'pool', `worker:${user.id}`] as const;
  return siteIds.flatMap((siteId) => [siteId, ...parts.map((part) => partScope(siteId, part))]);
}

/** One moment of the database. One signal makes a whole shift pull, mostly from the same cursors, so pages are shared. */
export class Snapshot {
  private readonly itemPages = new Map<number, Paged<Omit<Delta, 'sites'>>>();
  private readonly sitePages = new Map<string, Paged<SiteDelta>>();

  private constructor(
    readonly db: Db,
    private readonly revisions: Map<string, number>,
  ) {}

  static async take(db: Db, pullers: Puller[]): Promise<Snapshot> {
    const rows = await selectRevisions(db, [EPOCH, CATALOG, SITE_LIST, ...pullers.flatMap(scopesOf)]);
    return new Snapshot(db, new Map(rows.map(({ scope, revision }) => [scope, revision])));
  }

  revision(scope: string): number {
    return this.revisions.get(scope) ?? 0;
  }

  async itemsSince(after: number): Promise<Paged<Omit<Delta, 'sites'>>> {
    const page = this.itemPages.get(after) ?? (await itemsSince(this.db, after, this.revision(CATALOG)));
    this.itemPages.set(after, page);
    return page;
  }

  async siteSince(siteId: string, after: number): Promise<Paged<SiteDelta>> {
    const key = `${siteId} ${after}`;
    const page =
      this.sitePages.get(key) ??
      (await siteSince(this.db, siteId, after, {
        site: this.revision(siteId),
        bins: this.revision(partScope(siteId, 'bins')),
        claims: this.revision(partScope(siteId, 'claims')),
      }));
    this.sitePages.set(key, page);
    return page;
  }
}
