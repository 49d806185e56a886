import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}\./;

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
}
