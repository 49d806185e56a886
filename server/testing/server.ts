import type { Answer, Endpoint, Problem } from '@fieldops/domain/api/endpoint';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import { afterAll, afterEach, beforeAll, describe, expect, vi } from 'vitest';
import type * as z from 'zod';
import { buildApp } from '../app';
import type { Store } from '../db/store';
import { findDiscrepancies } from '../stock/audit';
import { DIALECTS, scratchStore } from './databases';

export const ADMIN_PHONE = '+12025550100';

export interface TestServer {
  app: FastifyInstance;
  store: Store;
  /** The last sign-in code sent to each number. */
  codes: Map<string, string>;
}

/** Runs a suite against the real app on each database. No test may leave a level that differs from its ledger. */
export function describeApi(name: string, suite: (server: TestServer) => void): void {
  describe.each(DIALECTS)(`${name} on %s`, (dialect) => {
    const server = { codes: new Map() } as TestServer;
    let discard: () => Promise<void>;
    beforeAll(async () => {
      ({ store: server.store, discard } = await scratchStore(dialect));
      server.app = await buildApp({
        store: server.store,
        adminPhone: ADMIN_PHONE,
        sendCode: async (phone, code) => void server.codes.set(phone, code),
        logger: { level: 'error' },
      });
      await server.app.ready();
    });
    afterEach(async () => {
      vi.useRealTimers();
      expect(await findDiscrepancies(server.store.db)).toEqual([]);
    });
    afterAll(async () => {
      await server.app.close();
      await discard();
    });
    suite(server);
  });
}

export interface Input<Spec extends Endpoint = Endpoint> {
  id?: string;
  query?: Record<string, string>;
  body?: Spec extends { body: z.ZodType } ? z.input<Spec['body']> : object;
}

export class Client {
  constructor(
    private readonly server: TestServer,
    readonly token: string = '',
    readonly id: string = '',
  ) {}

  send<Spec extends Endpoint>(spec: Spec, { id = '', query, body }: Input<Spec> = {}): Promise<LightMyRequestResponse> {
    return this.server.app.inject({
      method: spec.method,
      url: spec.path.replace(/:\w+/, id),
      headers: { authorization: `Bearer ${this.token}`, ...(spec.upload && { 'content-type': 'image/jpeg' }) },
      query,
      payload: body as object | undefined,
    });
  }

  /** The server does not check its own answers, so each is checked here against its published schema. */
  async call<Spec extends Endpoint>(spec: Spec, input?: Input<Spec>): Promise<Answer<Spec>> {
    const response = await this.send(spec, input);
    expect(response.statusCode, response.body).toBe(spec.response ? 200 : 204);
    if (!spec.response) return undefined as Answer<Spec>;
    spec.response.parse(response.json());
    return response.json();
  }

  async refused<Spec extends Endpoint>(spec: Spec, input?: Input<Spec>): Promise<Problem> {
    const response = await this.send(spec, input);
    expect(response.headers['content-type'], response.body).toContain('application/problem+json');
    return response.json();
  }
}
