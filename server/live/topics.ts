import { canEnterSite, canReadCatalog, isSupervisor, type User } from '@fieldops/domain/people';
import { CATALOG } from '../db/scopes';

// What a commit announces: the catalog, a site's id, or one of these.

export const userTopic = (userId: string): string => `user:${userId}`;
/** News of a site that only its supervisors need. */
export const officeTopic = (siteId: string): string => `office:${siteId}`;

export function hears(user: User, topic: string): boolean {
  if (topic === CATALOG) return canReadCatalog(user);
  const [kind = '', id] = topic.split(':');
  if (id === undefined) return canEnterSite(user, kind);
  return kind === 'user' ? id === user.id || user.role === 'admin' : isSupervisor(user) && canEnterSite(user, id);
}
