import { LIVE_CLOSE_SIGNED_OUT, type LiveMessage } from '@fieldops/domain/api/sync';
import type { User } from '@fieldops/domain/people';
import type { WebSocket } from 'ws';
import { sessionReader, type UserForToken } from '../auth/sessions';
import type { Store } from '../db/store';
import { hears, userTopic } from './topics';

interface Listener {
  token: string;
  user: User;
  answered: boolean;
}

const MOST_SOCKETS_PER_PERSON = 10;
const PAUSE_MS = 50;
/** Every signal is answered by a pull. A crowd is told in turns, so that moves never queue behind all its pulls. */
const SIGNALS_PER_TURN = 32;
const TURN_MS = 10;

function say(socket: WebSocket, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
}

/** Tells each phone that something of its own has changed. A signal carries no data; the phone pulls. */
export class Hub {
  private readonly listeners = new Map<WebSocket, Listener>();
  private readonly waiting = new Set<string>();
  private readonly due = new Set<WebSocket>();
  private pause: NodeJS.Timeout | undefined;
  private turn: NodeJS.Timeout | undefined;

  private readonly userForToken: UserForToken;

  constructor(store: Store) {
    this.userForToken = sessionReader(store.db);
  }

  async join(socket: WebSocket, token: string): Promise<void> {
    const user = await this.userForToken(token);
    if (!user?.active) return socket.close(LIVE_CLOSE_SIGNED_OUT);
    if (socket.readyState !== socket.OPEN) return;
    const theirs = [...this.listeners].filter(([, listener]) => listener.user.id === user.id);
    if (theirs.length >= MOST_SOCKETS_PER_PERSON) theirs[0]?.[0].terminate();
    const listener = { token, user, answered: true };
    this.listeners.set(socket, listener);
    socket.on('pong', () => (listener.answered = true)).on('close', () => this.listeners.delete(socket));
    say(socket, { type: 'ready' });
  }

  /** The first signal goes at once; those that follow closely are gathered. */
  announce(topics: readonly string[]): void {
    if (this.listeners.size === 0) return;
    for (const topic of topics) this.waiting.add(topic);
    if (!this.pause) this.flush();
  }

  private flush(): void {
    this.pause = undefined;
    const topics = [...this.waiting];
    if (topics.length === 0) return;
    for (const [socket, listener] of this.listeners) {
      if (this.waiting.has(userTopic(listener.user.id))) this.recheck(socket, listener).catch(() => socket.terminate());
      if (topics.some((topic) => hears(listener.user, topic))) this.due.add(socket);
    }
    this.waiting.clear();
    this.pause = setTimeout(() => this.flush(), PAUSE_MS).unref();
    if (!this.turn) this.signal();
  }

  private signal(): void {
    this.turn = this.due.size > 0 ? setTimeout(() => this.signal(), TURN_MS).unref() : undefined;
    for (const socket of [...this.due].slice(0, SIGNALS_PER_TURN)) {
      this.due.delete(socket);
      say(socket, { type: 'changed' });
    }
  }

  private async recheck(socket: WebSocket, listener: Listener): Promise<void> {
    const user = await this.userForToken(listener.token);
    if (user?.active) listener.user = user;
    else socket.close(LIVE_CLOSE_SIGNED_OUT);
  }

  /** A dead socket can look open for an hour; each side learns of it by a missed beat. */
  beat(): void {
    for (const [socket, listener] of this.listeners) {
      if (!listener.answered) {
        socket.terminate();
        continue;
      }
      listener.answered = false;
      socket.ping();
      say(socket, { type: 'heartbeat' });
    }
  }
}
