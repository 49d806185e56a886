import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { MINUTE_MS } from '@fieldops/domain/limits';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../app';
import { sendToConsole, sendToWebhook } from '../auth/code-senders';
import { discardExpired } from '../auth/sign-in';
import type { Store } from '../db/store';
import { seedDemo } from '../demo/seed';
import { countAdmins } from '../people/users';
import { Failure } from './failure';
import { openOrExplain } from './open';
import type { Settings } from './settings';

/** The build puts the web app beside the command. */
const WEB_ROOT = fileURLToPath(new URL('web', import.meta.url));
const SWEEP_MS = 10 * MINUTE_MS;
/** Within the ten seconds that Docker allows before it kills. */
const STOP_GRACE_MS = 8000;
const IDLE_CHECK_MS = 50;

/** Answers the requests under way, but waits neither for a kept-alive connection nor for a phone that went silent. */
async function stopServing(app: FastifyInstance): Promise<void> {
  const idle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  const grace = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
  await app.close();
  clearInterval(idle);
  clearTimeout(grace);
}

async function listen(store: Store, settings: Settings, demo: boolean): Promise<string> {
  const { host, port, codeWebhookUrl } = settings;
  // A log on a full disk, or a closed pipe, must not end the server.
  for (const output of [process.stdout, process.stderr]) output.on('error', () => undefined);
  const app = await buildApp({
    ...settings,
    store,
    demo,
    webRoot: existsSync(WEB_ROOT) ? WEB_ROOT : undefined,
    sendCode: codeWebhookUrl ? sendToWebhook(codeWebhookUrl) : sendToConsole,
    logger: { level: settings.logLevel, stream: process.stderr },
  });
  const sweeper = setInterval(
    () => discardExpired(store.db).catch(() => app.log.error('expired sessions could not be removed')),
    SWEEP_MS,
  ).unref();
  const stop = async (): Promise<void> => {
    clearInterval(sweeper);
    await stopServing(app);
    await store.close();
  };
  const address = await app.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await stop();
    const inUse = error.code === 'EADDRINUSE';
    throw new Failure(
      inUse
        ? `Port ${port} is in use. Stop the other program, or set PORT.`
        : `Cannot listen on ${host}:${port}: ${error.message}`,
    );
  });
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void (stopping ??= stop()));
  return address;
}

export async function serve(settings: Settings): Promise<void> {
  const store = await openOrExplain(settings);
  const needsAdmin = !settings.adminPhone && (await countAdmins(store.db)) === 0;
  console.log(`Field Ops is at ${await listen(store, settings, false)}`);
  if (needsAdmin)
    console.log('There is no admin yet. Start again with ADMIN_PHONE set to your number, then sign in with it.');
}

/** The demo keeps to a folder of its own, and never touches a real database or SMS gateway. */
export async function demo(settings: Settings): Promise<void> {
  const dataDir = join(settings.dataDir, 'demo');
  const store = await openOrExplain({ dataDir });
  if ((await countAdmins(store.db)) === 0) await store.write(seedDemo);
  const address = await listen(
    store,
    { ...settings, codeWebhookUrl: undefined, adminPhone: undefined, logLevel: 'error' },
    true,
  );
  console.log(
    `The Field Ops demo is at ${address}\nOpen it, choose Worker 1, and tap the first task.\nTo start afresh, delete ${dataDir}`,
  );
}
