import { deliveryApi } from '@fieldops/domain/api/delivery';
import { type Pool, syncApi, type Work } from '@fieldops/domain/api/sync';
import {
  type Change,
  changeSchema,
  type Intent,
  type Outcome,
  photoIdOf,
  taskIdOf,
} from '@fieldops/domain/changes/change';
import { describeChange } from '@fieldops/domain/changes/describe';
import { isCodeRefusal } from '@fieldops/domain/flows/delivery-flow';
import { FAILURES_BEFORE_PARKING, POLL_INTERVAL_MS } from '@fieldops/domain/limits';
import { type Call, CallError } from '../services/api';
import { Mirror, type Progress } from '../services/mirror';
import { type Entry, Outbox } from '../services/outbox';
import { type KeptPhoto, PhotoAlbum } from '../services/photo-album';
import { type Present, replay, type Replayed } from '../services/replay';
import type { ListedShelf, PhotoShelf, Shelf } from '../services/storage-ports';

export interface PhoneState {
  work?: Work;
  pool?: Pool;
  present?: Present;
  entries: Entry[];
  /** By task id. */
  photos?: Record<string, KeptPhoto | undefined>;
  /** Why the last exchange with the server failed, if it did. */
  trouble?: 'offline' | 'server' | 'storage';
  /** Only during a pull of many pages, such as the first. */
  progress?: Progress;
}

export interface PhonePorts {
  userId: string;
  call: Call;
  records: ListedShelf;
  files: Shelf;
  photos: PhotoShelf;
  newId(): string;
  show(state: PhoneState): void;
  onPulled(): void;
  onSignedOut(cause: string): void;
}

const FIRST_RETRY_MS = 250;
/** Answers that sending the same photo again would not change. */
const PHOTO_REFUSED = [400, 403, 404, 409, 413, 415, 422];

/** One signed-in person's offline engine: it keeps their changes, sends them in order, and pulls. */
export class Phone {
  private readonly outbox: Outbox;
  private readonly mirror: Mirror;
  private readonly album: PhotoAlbum;
  private readonly uploadedIds = new Set<string>();
  /** Every pull that changes the copy makes a new head, and every change to the queue a new list. */
  private replayed: { head: Mirror['head']; entries: Entry[]; present: Replayed } | undefined;
  private trouble: PhoneState['trouble'];
  private progress: Progress | undefined;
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
    this.album = new PhotoAlbum(`photo/${ports.userId}/`, ports.records, ports.photos);
  }

  async load(): Promise<void> {
    await Promise.all([this.outbox.load(), this.mirror.load(), this.album.load()]);
    this.settle(this.mirror.head.outcomes, 'pull');
    this.show();
  }

  private present(): Present {
    const [{ head, copy }, { entries }] = [this.mirror, this.outbox];
    const last = this.replayed?.head === head ? this.replayed : undefined;
    if (last?.entries === entries) return last.present;
    const present = last?.entries.every((entry, index) => entry === entries[index])
      ? last.present.after(entries.slice(last.entries.length))
      : replay(head.work, copy, entries);
    this.replayed = { head, entries, present };
    return present;
  }

  private show(): void {
    const { work, pool } = this.mirror.head;
    const [entries, photos, { trouble, progress }] = [this.outbox.entries, this.album.byTask(), this];
    if (!this.stopped) this.ports.show({ work, pool, present: this.present(), entries, photos, trouble, progress });
  }

  private showProgress(progress: Progress | undefined): void {
    if (progress === this.progress) return;
    this.progress = progress;
    this.show();
  }

  private settle(outcomes: readonly Outcome[], source: 'push' | 'pull'): void {
    for (const { change } of this.outbox.entries) {
      const photoId = photoIdOf(change);
      const outcome = photoId && outcomes.find(({ id }) => id === change.id);
      if (!outcome) continue;
      if (isCodeRefusal(outcome.code)) this.album.mark(photoId, { codeRefusal: outcome });
      if (outcome.outcome === 'applied' || outcome.code === 'photo_missing') this.album.mark(photoId, { spent: true });
    }
    this.outbox.settle(outcomes, source);
  }

  /** The album first: it holds what is left to say of a change that leaves the queue. */
  private async save(): Promise<void> {
    await this.album.save();
    await this.outbox.save();
  }

  /** Makes this the photo of the task's next proof. Resolves to its id, once it is on disk. */
  async keepPhoto(taskId: string, bytes: ArrayBuffer): Promise<string> {
    const id = this.ports.newId();
    await this.album.add(id, taskId, bytes);
    this.show();
    return id;
  }

  /** Resolves once the change is on disk. `onSaved` runs in the tick that shows it, so a screen draws both as one. */
  async submit(
    intent: Intent,
    siteId: string,
    id: string = this.ports.newId(),
    undoes?: Entry['undoes'],
    onSaved?: () => void,
  ): Promise<void> {
    const change: Change = changeSchema.parse({ ...intent, id, at: new Date().toISOString() });
    const facts = this.present().factsFor(siteId, taskIdOf(change));
    await this.outbox.add({
      change,
      siteId,
      summary: facts ? describeChange(change, { ...facts, pastMove: undoes }) : change.kind,
      undoes,
    });
    this.album.mark(photoIdOf(change), { codeRefusal: undefined });
    this.show();
    onSaved?.();
    // With no signal a try is already due, and packing a long queue now would hold up the verdict.
    if (this.trouble !== 'offline' || this.running) void this.sync();
  }

  retryParked(): void {
    this.outbox.revise((entry) => (entry.state === 'parked' ? { ...entry, state: 'waiting' } : entry));
    this.show();
    void this.sync();
  }

  /** The server keeps a refused change for the supervisor, so the worker may clear their own copy. */
  clearRefused(id: string): void {
    const cleared = this.outbox.entries.find(({ state, change }) => state === 'refused' && change.id === id);
    this.outbox.revise((entry) => (entry === cleared ? null : entry));
    this.album.mark(cleared && photoIdOf(cleared.change), { spent: true });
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
        await this.uploadPhotoOf(batch[0].change);
        const { results } = await this.ports.call(syncApi.push, {
          body: { sentAt: new Date().toISOString(), changes },
        });
        this.settle(results, 'push');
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

  /** With its photo lost or refused, the change still goes: the server refuses it, and keeps it for the supervisor. */
  private async uploadPhotoOf(change: Change): Promise<void> {
    if (!('photoId' in change) || this.uploadedIds.has(change.photoId)) return;
    const { photoId: id, taskId } = change;
    const explain = (photoCause: string): void =>
      this.outbox.revise((entry) => (entry.change.id === change.id ? { ...entry, photoCause } : entry));
    const bytes = await this.ports.photos.read(id).catch(() => null);
    if (!bytes) return explain('The photo is no longer on this phone.');
    try {
      await this.ports.call(deliveryApi.uploadPhoto, { params: { id }, query: { taskId }, bytes });
      this.uploadedIds.add(id);
    } catch (error) {
      if (!(error instanceof CallError) || !PHOTO_REFUSED.includes(error.status)) throw error;
      explain(error.message);
    }
  }

  private async pull(): Promise<void> {
    // The pull replaces the outcomes on disk, so the last ones must first have reached their entries.
    await this.save();
    const asked = this.outbox.entries.filter(({ state }) => state !== 'refused').map(({ change }) => change.id);
    const showPulled = (outcomes: Outcome[]): void => {
      this.settle(outcomes, 'pull');
      this.show();
    };
    const changed = await this.mirror
      .pull(this.ports.call, asked, showPulled, (progress) => this.showProgress(progress))
      .finally(() => this.showProgress(undefined));
    // A server that was restored from an older backup no longer knows what it acknowledged, so that goes again.
    if (this.outbox.entries.some(({ state }) => state === 'sent')) {
      this.outbox.revise((entry) => (entry.state === 'sent' ? { ...entry, state: 'waiting' } : entry));
      this.show();
    }
    await this.save();
    if (changed && !this.stopped) this.ports.onPulled();
    const { work } = this.mirror.head;
    if (work) await this.album.sweep(this.outbox.entries, work);
  }

  /** Clears the copy of the site. The queue and its photos stay: they belong to their user, who may sign in again. */
  async close(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.retry);
    await this.running;
    // With the disk full too: what is not saved is sent again, and gets its first outcome.
    await this.save().finally(() => this.mirror.erase());
  }
}
