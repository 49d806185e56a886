import { LIVE_PATH, type LiveMessage } from '@fieldops/domain/api/sync';
import { HEARTBEAT_MS, POLL_INTERVAL_MS } from '@fieldops/domain/limits';

const POLLS_PER_SAFETY_PULL = 6;

/** Calls `wake` when the server says that something changed, and every 5 s while the socket is down. */
export function watchServer(serverUrl: string, token: string, wake: () => void): () => void {
  let socket: WebSocket | undefined;
  let ready = false;
  let heardAt = 0;
  let polls = 0;

  function drop(): void {
    const old = socket;
    [socket, ready] = [undefined, false];
    old?.close();
  }

  function connect(): void {
    const fresh = new WebSocket(serverUrl.replace(/^http/, 'ws').replace(/\/+$/, '') + LIVE_PATH);
    [socket, heardAt] = [fresh, Date.now()];
    fresh.onopen = () => fresh.send(JSON.stringify({ token }));
    fresh.onmessage = ({ data }) => {
      if (socket !== fresh) return;
      [ready, heardAt] = [true, Date.now()];
      if ((JSON.parse(data) as LiveMessage).type !== 'heartbeat') wake();
    };
    fresh.onclose = () => {
      if (socket !== fresh) return;
      drop();
      wake();
    };
  }

  connect();
  const poll = setInterval(() => {
    // A dead socket can look open for an hour.
    if (Date.now() - heardAt > 2 * HEARTBEAT_MS) drop();
    if (!socket) connect();
    if (!ready || ++polls % POLLS_PER_SAFETY_PULL === 0) wake();
  }, POLL_INTERVAL_MS);
  return () => {
    clearInterval(poll);
    drop();
  };
}
