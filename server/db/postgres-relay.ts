import pg from 'pg';
import type { Relay } from './driver';
import { newId } from './ids';
import { CATALOG } from './scopes';

const CHANNEL = 'fieldops';
const GATHER_MS = 25;
const RECONNECT_MS = 1000;
const TOPICS_PER_NOTICE = 100;

/** NOTIFY locks the whole instance at commit, so it is sent after ours, gathered, on its own. */
export function postgresRelay(pool: pg.Pool, connection: pg.ClientConfig): Relay {
  const origin = newId();
  const waiting = new Set<string>();
  let gathering: NodeJS.Timeout | undefined;
  let reconnecting: NodeJS.Timeout | undefined;
  let listener: pg.Client | undefined;
  let missedSome = false;
  let closed = false;

  async function flush(): Promise<void> {
    clearTimeout(gathering);
    gathering = undefined;
    const topics = [...waiting];
    waiting.clear();
    while (topics.length > 0) {
      const notice = [origin, ...topics.splice(0, TOPICS_PER_NOTICE)].join(' ');
      await pool.query('select pg_notify($1, $2)', [CHANNEL, notice]).catch(() => undefined);
    }
  }

  function listen(hear: (topics: string[]) => void): void {
    const client = new pg.Client(connection);
    listener = client;
    const retry = (): void => {
      if (closed || listener !== client) return;
      listener = undefined;
      missedSome = true;
      void client.end();
      reconnecting = setTimeout(() => listen(hear), RECONNECT_MS);
    };
    client.on('error', retry).on('end', retry);
    client.on('notification', ({ payload = '' }) => {
      const [from, ...topics] = payload.split(' ');
      if (from !== origin) hear(topics);
    });
    client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      // Word sent while nobody listened is gone, so every phone is told to look.
      .then(() => missedSome && hear([CATALOG]))
      .catch(retry);
  }

  return {
    listen,
    send(topics) {
      for (const topic of topics) waiting.add(topic);
      gathering ??= setTimeout(flush, GATHER_MS);
    },
    async close() {
      closed = true;
      clearTimeout(reconnecting);
      await flush();
      await listener?.end();
    },
  };
}
