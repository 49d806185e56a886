import type { Endpoint } from '@fieldops/domain/api/endpoint';
import type { FastifyInstance } from 'fastify';
import { CallError, type CallInput, type Reply } from '../mobile/services/api';
import type { Store } from '../server/db/store';

/** The real server, called through its HTTP layer with no socket. */
export class Backend {
  constructor(
    private readonly app: FastifyInstance,
    readonly store: Store,
  ) {}

  /** A refusal comes back as a value. The server has no cause to fail here, so that ends the run. */
  async ask<Spec extends Endpoint>(
    token: string,
    spec: Spec,
    { params, query, body, bytes }: CallInput<Spec> = {},
  ): Promise<Reply<Spec> | CallError> {
    const response = await this.app.inject({
      method: spec.method,
      url: spec.path.replace(':id', (params as { id?: string } | undefined)?.id ?? ''),
      headers: { authorization: `Bearer ${token}`, ...(bytes && { 'content-type': 'application/octet-stream' }) },
      query: query as Record<string, string> | undefined,
      payload: bytes ? Buffer.from(bytes) : (body as object | undefined),
    });
    if (response.statusCode >= 500) throw new Error(`The server failed on ${spec.method} ${spec.path}`);
    const answer = response.statusCode === 204 ? undefined : response.json();
    return response.statusCode < 400 ? answer : new CallError(response.statusCode, answer.code, answer.detail);
  }

  async demand<Spec extends Endpoint>(token: string, spec: Spec, input?: CallInput<Spec>): Promise<Reply<Spec>> {
    const answer = await this.ask(token, spec, input);
    if (answer instanceof CallError) throw answer;
    return answer;
  }
}
