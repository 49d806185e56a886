import { DAY_MS, MINUTE_MS } from '@fieldops/domain/limits';
import { refusal } from '@fieldops/domain/refusals';
import type { Db } from '../db/tables';
import { iso } from '../db/time';

interface Limit {
  name: string;
  hits: number;
  windowMs: number;
}

/** A whole shift shares one address. */
export const PER_ADDRESS: Limit = { name: 'address', hits: 300, windowMs: MINUTE_MS };
export const CODES_PER_NUMBER: Limit[] = [
  { name: 'codes', hits: 5, windowMs: 10 * MINUTE_MS },
  { name: 'daily-codes', hits: 20, windowMs: DAY_MS },
];

const keyOf = (limit: Limit, subject: string): string => `${limit.name} ${subject}`;

/** Counted in the database, so that the limit holds across restarts and across servers. */
export async function spend(db: Db, limit: Limit, subject: string): Promise<void> {
  const now = iso();
  const fresh = { key: keyOf(limit, subject), hits: 1, expiresAt: iso(Date.now() + limit.windowMs) };
  const counted = await db
    .insertInto('rateLimits')
    .values(fresh)
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((eb) => {
          const lapsed = eb('rateLimits.expiresAt', '<=', now);
          return {
            hits: eb
              .case()
              .when(lapsed)
              .then(eb.ref('excluded.hits'))
              .else(eb('rateLimits.hits', '+', 1))
              .end(),
            expiresAt: eb
              .case()
              .when(lapsed)
              .then(eb.ref('excluded.expiresAt'))
              .else(eb.ref('rateLimits.expiresAt'))
              .end(),
          };
        })
        .where((eb) => eb('rateLimits.expiresAt', '<=', now).or('rateLimits.hits', '<', limit.hits)),
    )
    .returning('hits')
    .executeTakeFirst();
  if (!counted) throw refusal('too_many_requests');
}

export async function refund(db: Db, limits: Limit[], subject: string): Promise<void> {
  await db
    .deleteFrom('rateLimits')
    .where(
      'key',
      'in',
      limits.map((limit) => keyOf(limit, subject)),
    )
    .execute();
}
