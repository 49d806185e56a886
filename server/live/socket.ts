import websocket from '@fastify/websocket';
import { LIVE_CLOSE_SIGNED_OUT, LIVE_PATH, liveHelloSchema } from '@fieldops/domain/api/sync';
import { HEARTBEAT_MS } from '@fieldops/domain/limits';
import type { FastifyInstance } from 'fastify';
import type { Store } from '../db/store';
import { Hub } from './hub';

export const MOST_SOCKETS = 5000;
const MOST_MESSAGE_BYTES = 1024;
const HELLO_TIMEOUT_MS = 5000;
const CLOSE_TRY_LATER = 1013;

function tokenIn(hello: string): string {
  try {
    return liveHelloSchema.parse(JSON.parse(hello)).token;
  } catch {
    return '';
  }
}

export async function liveSocket(app: FastifyInstance, store: Store): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: MOST_MESSAGE_BYTES },
    // A polite close would wait half a minute for each phone that has lost its signal.
    preClose: async () => {
      for (const socket of app.websocketServer.clients) socket.terminate();
    },
  });
  const hub = new Hub(store);
  const announce = (topics: string[]): void => hub.announce(topics);
  store.on('changed', announce);
  const heartbeat = setInterval(() => hub.beat(), HEARTBEAT_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(heartbeat);
    store.off('changed', announce);
  });

  // A browser sends no headers with a socket, so the token is its first message.
  app.get(LIVE_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    if (app.websocketServer.clients.size > MOST_SOCKETS) return socket.close(CLOSE_TRY_LATER);
    const silence = setTimeout(() => socket.close(LIVE_CLOSE_SIGNED_OUT), HELLO_TIMEOUT_MS).unref();
    socket.once('message', (hello) => {
      clearTimeout(silence);
      hub.join(socket, tokenIn(String(hello))).catch(() => socket.close(CLOSE_TRY_LATER));
    });
  });
}
