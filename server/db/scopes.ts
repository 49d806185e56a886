// The rows of the `revisions` table. A pull compares them to learn cheaply what has changed.

/** Names this database's history. A restored copy has another. */
export const EPOCH = 'epoch';
/** The lock for items, site records and people, taken before any site's. Items sync by its revision. */
export const CATALOG = 'catalog';
export const SITE_LIST = 'sites';

export type SitePart = 'bins' | 'claims' | 'pool' | `worker:${string}`;

/** A site's own row has the site's id as its scope; these record when one part of it last changed. */
export function partScope(siteId: string, part: SitePart): string {
  return `${siteId}/${part}`;
}
