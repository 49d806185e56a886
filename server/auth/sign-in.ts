import type { Session } from '@fieldops/domain/api/people';
import { MAX_CODE_TRIES, MINUTE_MS } from '@fieldops/domain/limits';
import { refusal } from '@fieldops/domain/refusals';
import type { CountryCode } from 'libphonenumber-js';
import { randomDigits } from '../db/ids';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import { iso } from '../db/time';
import { userTopic } from '../live/topics';
import { countAdmins, createUser, saveUser, toUser } from '../people/users';
import type { CodeSender } from './code-senders';
import { CODES_PER_NUMBER, refund } from './rate-limits';
import { digest, startSession } from './sessions';

export interface SignInOptions {
  sendCode: CodeSender;
  adminPhone?: string;
  phoneCountry?: CountryCode;
}

const CODE_MS = 10 * MINUTE_MS;

/** Replaces any earlier code for the number. */
export async function issueCode(db: Db, phone: string): Promise<{ code: string; expiresAt: string }> {
  const code = randomDigits(6);
  const fresh = { codeHash: digest(phone + code), tries: 0, expiresAt: iso(Date.now() + CODE_MS) };
  await db
    .insertInto('signInCodes')
    .values({ phone, ...fresh })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet(fresh))
    .execute();
  return { code, expiresAt: fresh.expiresAt };
}

/** The try is counted before the code is compared, so that guesses sent at once get no more than five. */
async function useCode(db: Db, phone: string, code: string): Promise<boolean> {
  const issued = await db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('phone', '=', phone)
    .where('tries', '<', MAX_CODE_TRIES)
    .where('expiresAt', '>', iso())
    .returning('codeHash')
    .executeTakeFirst();
  if (issued?.codeHash !== digest(phone + code)) return false;
  const used = await db
    .deleteFrom('signInCodes')
    .where('phone', '=', phone)
    .where('codeHash', '=', issued.codeHash)
    .executeTakeFirst();
  return used.numDeletedRows > 0;
}

export async function signIn(
  store: Store,
  phone: string,
  code: string,
  adminPhone: string | undefined,
): Promise<Session> {
  if (!(await useCode(store.db, phone, code))) throw refusal('wrong_sign_in_code');
  await refund(store.db, CODES_PER_NUMBER, phone);
  return store.write(async (tx) => {
    await tx.holdCatalog();
    const known = await tx.db.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();
    let user = known ? toUser(known) : await createUser(tx.db, { phone });
    if (phone === adminPhone && (await countAdmins(tx.db)) === 0) {
      user = await saveUser(tx.db, user.id, { role: 'admin', active: true, skills: ['warehouse', 'delivery'] });
    }
    if (!user.active) throw refusal('deactivated');
    tx.topics.add(userTopic(user.id));
    return startSession(tx.db, user);
  });
}

export async function discardExpired(db: Db): Promise<void> {
  for (const table of ['sessions', 'signInCodes', 'rateLimits'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', iso()).execute();
  }
}
