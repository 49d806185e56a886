import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { syncApi } from '@fieldops/domain/api/sync';
import { changeSchema } from '@fieldops/domain/changes/change';
import { describeIssues } from '@fieldops/domain/fields';
import { MAX_BODY_BYTES } from '@fieldops/domain/limits';
import { refusal } from '@fieldops/domain/refusals';
import Fastify, { type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import * as z from 'zod';
import { version } from '../package.json';
import { authRoutes } from './auth/routes';
import type { SignInOptions } from './auth/sign-in';
import { catalogRoutes } from './catalog/routes';
import { changeRoutes } from './changes/routes';
import type { Store } from './db/store';
import { deliveryRoutes } from './delivery/routes';
import { demoRoutes } from './demo/routes';
import { fileRoutes } from './files/routes';
import { resumeImports } from './files/steps';
import { sendProblem } from './http/problems';
import { createRouter } from './http/router';
import { serveWebApp } from './http/web-app';
import { labelRoutes } from './labels/routes';
import { liveSocket } from './live/socket';
import { peopleRoutes } from './people/routes';
import { stockRoutes } from './stock/routes';
import { syncRoutes } from './sync/routes';
import { taskRoutes } from './tasks/routes';

export interface AppOptions extends SignInOptions {
  store: Store;
  webRoot?: string;
  demo?: boolean;
  trustProxy?: string;
  logger?: FastifyServerOptions['logger'];
}

const SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // The web build decodes barcodes in WebAssembly, and React Native writes its styles inline.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    // A person may point the app at another server.
    connectSrc: ["'self'", 'http:', 'https:', 'ws:', 'wss:', 'data:', 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** The zod transform takes bare schemas only, so a refusal's content type is named after it has run. */
const describeRoute: typeof jsonSchemaTransform = (route) => {
  const described = jsonSchemaTransform(route);
  const response = described.schema?.response as Record<string, unknown> | undefined;
  if (response) response.default = { content: { 'application/problem+json': { schema: response.default } } };
  return described;
};

async function publishOpenApi(app: FastifyInstance): Promise<void> {
  const Change = z.toJSONSchema(changeSchema, { io: 'input', target: 'openapi-3.0' }) as object;
  await app.register(swagger, {
    transform: describeRoute,
    openapi: {
      info: { title: 'Field Ops', version },
      components: { schemas: { Change }, securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/api/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { store, demo = false } = options;
  const app = Fastify({
    logger: options.logger ?? false,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: options.trustProxy ?? false,
    frameworkErrors: sendProblem,
  });
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(() => {
    throw refusal('not_found', 'That address');
  });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const parsed = schema.safeParse(input);
    return parsed.success ? { value: parsed.data } : { error: refusal('invalid', describeIssues(parsed.error)) };
  });
  // Handlers are typed by the answer's schema; checking a large pull again would only cost time.
  app.setSerializerCompiler(() => JSON.stringify);
  // The route's pattern, never its URL: a search can hold a customer's name.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    app.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'request',
    );
    done();
  });

  // Fastify's own plugin for helmet would build the policy again for every request.
  const secure = helmet({ contentSecurityPolicy: SECURITY_POLICY });
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  // Calls carry a token and no cookie, so another origin gains nothing; but the demo hands out tokens.
  if (!demo) await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(compress, { global: false });
  await publishOpenApi(app);
  await liveSocket(app, store);
  if (options.webRoot) await serveWebApp(app, options.webRoot);

  const route = createRouter(app, store);
  route(syncApi.health, async () => {
    await store.db.selectFrom('revisions').select('scope').limit(1).execute();
    return { ready: true, demo };
  });
  authRoutes(route, store, options);
  for (const routes of [
    peopleRoutes,
    catalogRoutes,
    fileRoutes,
    labelRoutes,
    stockRoutes,
    taskRoutes,
    changeRoutes,
    deliveryRoutes,
    syncRoutes,
  ]) {
    routes(route, store);
  }
  if (demo) demoRoutes(route, store);
  resumeImports(app, store);
  return app;
}
