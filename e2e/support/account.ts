import type { Answer, Endpoint } from '@fieldops/domain/api/endpoint';
import { peopleApi } from '@fieldops/domain/api/people';
import type { Server } from './server';

interface Input {
  id?: string;
  query?: Record<string, string>;
  body?: unknown;
}

export interface Account {
  id: string;
  phone: string;
  call<Spec extends Endpoint>(spec: Spec, input?: Input): Promise<Answer<Spec>>;
}

function connect(server: Server, token?: string): Account['call'] {
  return async (spec, { id = '', query, body } = {}) => {
    const response = await fetch(`${server.url}${spec.path.replace(':id', id)}?${new URLSearchParams(query)}`, {
      method: spec.method,
      headers: {
        ...(token ? { authorization: `Bearer ${token}` } : {}),
        ...(body ? { 'content-type': spec.upload ? 'application/octet-stream' : 'application/json' } : {}),
      },
      body: spec.upload ? (body as BodyInit) : JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${spec.method} ${spec.path}: ${await response.text()}`);
    return spec.response ? response.json() : undefined;
  };
}

/** Signs a person up over HTTP, for setting a scene and checking its outcome. */
export async function createAccount(server: Server, phone: string, displayName: string): Promise<Account> {
  const stranger = connect(server);
  await stranger(peopleApi.requestCode, { body: { phone } });
  const { token, user } = await stranger(peopleApi.signIn, { body: { phone, code: await server.nextCode(phone) } });
  const call = connect(server, token);
  await call(peopleApi.updateMe, { body: { displayName, available: true } });
  return { id: user.id, phone, call };
}
