import { hash, randomBytes } from 'node:crypto';
import type { Session } from '@fieldops/domain/api/people';
import { DAY_MS } from '@fieldops/domain/limits';
import type { User } from '@fieldops/domain/people';
import { prepared } from '../db/prepared';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import { iso } from '../db/time';
import { userTopic } from '../live/topics';
import { toUser } from '../people/users';

const SESSION_MS = 30 * DAY_MS;

export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

const findSession = prepared((db, { tokenHash, now }: { tokenHash: string; now: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now),
);

export async function userForToken(db: Db, token: string): Promise<User | undefined> {
  const [row] = await findSession(db, { tokenHash: digest(token), now: iso() });
  return row && toUser(row);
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
