import { peopleApi } from '@fieldops/domain/api/people';
import { refusal } from '@fieldops/domain/refusals';
import type { Store } from '../db/store';
import { bearerToken, type Route } from '../http/router';
import { normalPhone } from './phones';
import { CODES_PER_NUMBER, PER_ADDRESS, spend } from './rate-limits';
import { endSession } from './sessions';
import { issueCode, signIn, type SignInOptions } from './sign-in';

export function authRoutes(route: Route, store: Store, { sendCode, adminPhone, phoneCountry }: SignInOptions): void {
  route(peopleApi.requestCode, async ({ body, request }) => {
    await spend(store.db, PER_ADDRESS, request.ip);
    const phone = normalPhone(body.phone, phoneCountry);
    for (const limit of CODES_PER_NUMBER) await spend(store.db, limit, phone);
    const { code } = await issueCode(store.db, phone);
    await sendCode(phone, code).catch((error: Error) => {
      request.log.error({ cause: error.message }, 'a sign-in code could not be sent');
      throw refusal('code_not_sent');
    });
  });

  route(peopleApi.signIn, async ({ body, request }) => {
    await spend(store.db, PER_ADDRESS, request.ip);
    return signIn(store, normalPhone(body.phone, phoneCountry), body.code, adminPhone);
  });

  route(peopleApi.signOut, ({ user, request }) => endSession(store, user, bearerToken(request)));

  route(peopleApi.issueCode, async ({ body }) => {
    const phone = normalPhone(body.phone, phoneCountry);
    return { phone, ...(await issueCode(store.db, phone)) };
  });
}
