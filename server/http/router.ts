import type { Readable } from 'node:stream';
import { type Answer, type Endpoint, problemSchema } from '@fieldops/domain/api/endpoint';
import { isSupervisor, type User } from '@fieldops/domain/people';
import { refusal } from '@fieldops/domain/refusals';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import * as z from 'zod';
import { sessionReader } from '../auth/sessions';
import type { Store } from '../db/store';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface Call<Spec extends Endpoint> {
  user: Spec['access'] extends 'anyone' ? undefined : User;
  params: Parsed<Spec['params']>;
  query: Parsed<Spec['query']>;
  body: Spec extends { upload: object } ? Buffer : Parsed<Spec['body']>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Reply<Spec extends Endpoint> = Spec extends { download: string } ? Buffer | Readable | string : Answer<Spec>;

/** Serves one endpoint: checks who calls and what they send, then runs the handler. */
export type Route = <Spec extends Endpoint>(
  spec: Spec,
  handle: (call: Call<Spec>) => Promise<Reply<Spec>>,
  options?: Partial<RouteOptions>,
) => void;

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function admit(spec: Endpoint, user: User | undefined): User {
  if (!user) throw refusal('signed_out');
  if (!user.active && spec.access !== 'courier') throw refusal('deactivated');
  if (spec.access === 'supervisor' && !isSupervisor(user))
    throw refusal('not_allowed', 'Only a supervisor can do that.');
  if (spec.access === 'admin' && user.role !== 'admin') throw refusal('not_allowed', 'Only an admin can do that.');
  return user;
}

function schemaOf(spec: Endpoint): object {
  const answer = spec.download ? z.string().meta({ format: 'binary' }) : spec.response;
  return {
    summary: spec.summary,
    description: { supervisor: "For the site's supervisors.", admin: 'For admins.' }[spec.access as string],
    security: spec.access === 'anyone' ? [] : [{ bearer: [] }],
    ...(spec.params && { params: spec.params }),
    ...(spec.query && { querystring: spec.query }),
    ...(spec.body && { body: spec.body }),
    ...(spec.download && { produces: [spec.download] }),
    response: {
      ...(answer ? { 200: answer } : { 204: z.null() }),
      default: problemSchema,
    },
  };
}

export function createRouter(app: FastifyInstance, store: Store): Route {
  app.decorateRequest('user');
  const userForToken = sessionReader(store.db);
  return (spec, handle, options) => {
    void app.register(async (scope) => {
      if (spec.upload) {
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
      } else if (!spec.body) {
        // Many clients name JSON as the type of a body that they leave empty.
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _bytes, done) => done(null));
      }
      scope.route({
        ...options,
        method: spec.method,
        url: spec.path,
        schema: schemaOf(spec),
        bodyLimit: spec.upload?.maxBytes,
        // Before the body is read, so that a stranger cannot make the server hold one.
        onRequest: async (request) => {
          if (spec.access !== 'anyone')
            request.setDecorator('user', admit(spec, await userForToken(bearerToken(request))));
        },
        handler: async (request, reply) => {
          const { params, query } = request;
          const body = spec.upload ? (request.body ?? Buffer.alloc(0)) : request.body;
          const call = { user: request.getDecorator('user'), params, query, body, request, reply };
          const answer = await handle(call as Parameters<typeof handle>[0]);
          void reply.header('cache-control', 'no-store');
          if (spec.download) void reply.type(spec.download);
          return reply.status(spec.download || spec.response ? 200 : 204).send(answer);
        },
      });
    });
  };
}
