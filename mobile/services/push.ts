import type { Work } from '@fieldops/domain/api/sync';
import { isHeld } from '@fieldops/domain/tasks/states';

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  /** The token that a vendor would send to, or null if there is none. */
  register(): Promise<string | null>;
  /** Gives the function that ends the subscription. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** No vendor: it raises a message when the socket or the poll has brought a newly assigned task. */
export class LocalPushService implements PushService {
  private readonly handlers = new Set<(message: PushMessage) => void>();
  /** Undefined until the first report, whose tasks are no news. */
  private heldIds: Set<string> | undefined;
  private readonly acceptedIds = new Set<string>();

  async register(): Promise<null> {
    return null;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  /** A task that the worker takes from the pool is no news to them. */
  expectAccepted(taskId: string): void {
    this.acceptedIds.add(taskId);
  }

  acceptRefused(taskId: string): void {
    this.acceptedIds.delete(taskId);
  }

  report({ tasks }: Pick<Work, 'tasks'>): void {
    const held = tasks.filter(({ status }) => isHeld(status));
    const before = this.heldIds;
    this.heldIds = new Set(held.map(({ id }) => id));
    for (const { id, title, where } of held) {
      if (this.acceptedIds.delete(id) || !before || before.has(id)) continue;
      const body = [title, where].filter(Boolean).join(' · ');
      for (const handler of this.handlers) handler({ title: 'New task assigned', body });
    }
  }
}
