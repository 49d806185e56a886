import { hash, randomBytes } from 'node:crypto';
import type { Session } from '@fieldops/domain/api/people';
import { DAY_MS } from '@fieldops/domain/limits';
import type { User } from '@fieldops/domain/people';
import { gathered, READS } from '../db/gathered';
import { readerById } from '../db/prepared';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import { iso } from '../db/time';
import { userTopic } from '../live/topics';
import { toUser } from '../people/users';

const SESSION_MS = 30 * DAY_MS;

export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

const selectSessions = readerById((db, tokenHashes) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['tokenHash', 'expiresAt'])
    .where('tokenHash', 'in', tokenHashes),
);

export type UserForToken = (token: string) => Promise<User | undefined>;

/** Calls that arrive together share a query. Nothing is remembered, so a deactivation holds at once on every server. */
export function sessionReader(db: Db): UserForToken {
  return gathered(async (tokens: string[]) => {
    const [hashes, now] = [tokens.map(digest), iso()];
    const users = new Map<string, User>();
    for (const { tokenHash, expiresAt, ...row } of await selectSessions(db, hashes))
      if (expiresAt > now) users.set(tokenHash, toUser(row));
    return hashes.map((tokenHash) => users.get(tokenHash));
  }, READS);
}

export async function startSession(db: Db, user: User): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId: user.id, expiresAt: iso(Date.now() + SESSION_MS) })
    .execute();
  return { token, user };
}

export function endSession(store: Store, user: User, token: string): Promise<void> {
  return store.write(async (tx) => {
    await tx.db.deleteFrom('sessions').where('tokenHash', '=', digest(token)).execute();
    tx.topics.add(userTopic(user.id));
  });
}
