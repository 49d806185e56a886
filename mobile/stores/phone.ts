import { type Pool, syncApi, type Work } from '@fieldops/domain/api/sync';
import { type Change, changeSchema, type Intent, taskIdOf } from '@fieldops/domain/changes/change';
import { describeChange } from '@fieldops/domain/changes/describe';
import { FAILURES_BEFORE_PARKING, POLL_INTERVAL_MS } from '@fieldops/domain/limits';
import { type Call, CallError } from '../services/api';
import { Mirror } from '../services/mirror';
import { type Entry, Outbox } from '../services/outbox';
import { type Present, replay } from '../services/replay';
import type { ListedShelf, Shelf } from '../services/storage-ports';

export interface PhoneState {
  work?: Work;
  pool?: Pool;
  present?: Present;
  entries: Entry[];
  /** Why the last exchange with the server failed, if it did. */
  trouble?: 'offline' | 'server' | 'storage';
}

export interface PhonePorts {
  userId: string;
  call: Call;
  records: ListedShelf;
  files: Shelf;
  newId(): string;
  show(state: PhoneState): void;
  onPulled(): void;
  onSignedOut(cause: string): void;
}

const FIRST_RETRY_MS = 250;

/** One signed-in person's offline engine: it keeps their changes, sends them in order, and pulls. */
export class Phone {
  private readonly outbox: Outbox;
  private readonly mirror: Mirror;
  private trouble: PhoneState['trouble'];
  private running: Promise<void> | undefined;
  private again = false;
  private stopped = false;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private failedRounds = 0;
  /** Changes of a request that the server failed on go one at a time, to find the one at fault. */
  private readonly suspects = new Map<string, number>();

  constructor(private readonly ports: PhonePorts) {
    this.outbox = new Outbox(`outbox/${ports.userId}/`, ports.records);
    this.mirror = new Mirror(`mirror/${ports.userId}`, ports.records, ports.files, ports.newId);
  }

  async load(): Promise<void> {
    await Promise.all([this.outbox.load(), this.mirror.load()]);
    this.outbox.settle(this.mirror.head.outcomes, 'pull');
    this.show();
  }

  private present(): Present {
    return replay(this.mirror.head.work, this.mirror.copy, this.outbox.entries);
  }

  private show(): void {
    const { work, pool } = this.mirror.head;
    if (!this.stopped)
      this.ports.show({ work, pool, present: this.present(), entries: this.outbox.entries, trouble: this.trouble });
  }

  /** Resolves once the change is on disk. */
  async submit(
    intent: Intent,
    siteId: string,
    id: string = this.ports.newId(),
    undoes?: Entry['undoes'],
  ): Promise<void> {
    const change: Change = changeSchema.parse({ ...intent, id, at: new Date().toISOString() });
    const facts = this.present().factsFor(siteId, taskIdOf(change));
    await this.outbox.add({
      change,
      siteId,
      summary: facts ? describeChange(change, { ...facts, pastMove: undoes }) : change.kind,
      undoes,
    });
    this.show();
    void this.sync();
  }

  retryParked(): void {
    this.outbox.revise((entry) => (entry.state === 'parked' ? { ...entry, state: 'waiting' } : entry));
    this.show();
    void this.sync();
  }

  /** The server keeps a refused change for the supervisor, so the worker may clear their own copy. */
  clearRefused(id: string): void {
    this.outbox.revise((entry) => (entry.state === 'refused' && entry.change.id === id ? null : entry));
    this.show();
    void this.sync();
  }

  /** One request at a time; a call during a round asks for one more. */
  sync(): Promise<void> {
    this.again = true;
    this.running ??= this.run().finally(() => {
      this.running = undefined;
    });
    return this.running;
  }

  private async run(): Promise<void> {
    while (this.again && !this.stopped) {
      this.again = false;
      clearTimeout(this.retry);
      const before = this.trouble;
      try {
        await this.push();
        await this.pull();
        [this.trouble, this.failedRounds] = [undefined, 0];
      } catch (error) {
        this.recover(error);
      }
      if (this.trouble !== before) this.show();
    }
  }

  private recover(error: unknown): void {
    const failed = error instanceof CallError ? error : undefined;
    if (this.stopped) return;
    if (failed?.status === 401 || failed?.code === 'deactivated') return this.ports.onSignedOut(failed.message);
    this.trouble = failed ? (failed.status === 0 ? 'offline' : 'server') : 'storage';
    const pause = Math.min(POLL_INTERVAL_MS, FIRST_RETRY_MS * 2 ** this.failedRounds++);
    this.retry = setTimeout(() => void this.sync(), pause * (0.5 + Math.random() / 2));
  }

  private async push(): Promise<void> {
    for (let batch = this.outbox.nextBatch(); batch[0] && !this.stopped; batch = this.outbox.nextBatch()) {
      const firstId = batch[0].change.id;
      const changes = (this.suspects.has(firstId) ? batch.slice(0, 1) : batch).map(({ change }) => change);
      try {
        const { results } = await this.ports.call(syncApi.push, {
          body: { sentAt: new Date().toISOString(), changes },
        });
        this.outbox.settle(results, 'push');
        this.suspects.delete(firstId);
      } catch (error) {
        if (!(error instanceof CallError) || ![400, 413, 500].includes(error.status)) throw error;
        const failures = changes.length === 1 ? (this.suspects.get(firstId) ?? 0) + 1 : 0;
        for (const { id } of changes) this.suspects.set(id, failures);
        if (failures < FAILURES_BEFORE_PARKING) throw error;
        this.outbox.revise((entry) =>
          entry.change.id === firstId ? { ...entry, state: 'parked', cause: error.message } : entry,
        );
      }
      this.show();
    }
  }

  private async pull(): Promise<void> {
    // The pull replaces the outcomes on disk, so the last ones must first have reached their entries.
    await this.outbox.save();
    const asked = this.outbox.entries.filter(({ state }) => state !== 'refused').map(({ change }) => change.id);
    const changed = await this.mirror.pull(this.ports.call, asked, (outcomes) => {
      this.outbox.settle(outcomes, 'pull');
      this.show();
    });
    await this.outbox.save();
    if (changed && !this.stopped) this.ports.onPulled();
  }

  /** Clears the copy of the site. The queue stays: it belongs to its user, who may sign in again. */
  async close(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.retry);
    await this.running;
    await this.outbox.save();
    await this.mirror.erase();
  }
}
