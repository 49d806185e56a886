import { binIdsOf, type Change, isStart, type Outcome, photoIdOf, taskIdOf } from '@fieldops/domain/changes/change';
import type { PastMove } from '@fieldops/domain/changes/facts';
import { isCodeRefusal, restsOnCode } from '@fieldops/domain/flows/delivery-flow';
import { levelChanges } from '@fieldops/domain/stock/transfers';
import { MAX_BATCH_CHANGES, MAX_BODY_BYTES } from '@fieldops/domain/limits';
import { type ListedShelf, readAll } from './storage-ports';

export interface Entry {
  order: number;
  change: Change;
  siteId: string;
  summary: string;
  /** `sent` was applied, but no pull has shown its effect yet. */
  state: 'waiting' | 'sent' | 'parked' | 'refused';
  cause?: string;
  /** The refusal's code. */
  code?: string;
  /** Why the server would not take the change's photo. */
  photoCause?: string;
  /** For an undo: the move that it reverses, which the queue may no longer hold. */
  undoes?: PastMove & { taskId?: string };
}

function subjectsOf({ change, undoes }: Entry): string[] {
  const undoneBins = levelChanges(undoes?.transfers ?? []).map(({ locationId }) => locationId);
  return [...binIdsOf(change), ...undoneBins, undoes?.taskId ?? taskIdOf(change) ?? change.id];
}

/** One person's changes that the server has not yet shown as done. One record each, in order. */
export class Outbox {
  entries: Entry[] = [];
  private nextOrder = 1;
  private readonly unsaved = new Map<string, Entry | null>();

  constructor(
    private readonly prefix: string,
    private readonly records: ListedShelf,
  ) {}

  async load(): Promise<void> {
    this.entries = (await readAll<Entry>(this.records, this.prefix)).sort((a, b) => a.order - b.order);
    this.nextOrder = (this.entries.at(-1)?.order ?? 0) + 1;
  }

  /** Resolves once the change is on disk, and not before is it shown or sent. */
  async add(given: Pick<Entry, 'change' | 'siteId' | 'summary' | 'undoes'>): Promise<void> {
    const entry: Entry = { ...given, order: this.nextOrder++, state: 'waiting' };
    await this.records.write(this.prefix + entry.change.id, JSON.stringify(entry));
    this.entries = [...this.entries, entry].sort((a, b) => a.order - b.order);
  }

  /** Takes effect at once in memory, and on disk with the next `save`. Null removes an entry. */
  revise(next: (entry: Entry) => Entry | null): void {
    this.entries = this.entries.flatMap((entry) => {
      const revised = next(entry);
      if (revised !== entry) this.unsaved.set(entry.change.id, revised);
      return revised ?? [];
    });
  }

  async save(): Promise<void> {
    const due = [...this.unsaved];
    const written = due.flatMap(([id, entry]): [string, string][] =>
      entry ? [[this.prefix + id, JSON.stringify(entry)]] : [],
    );
    const removed = due.flatMap(([id, entry]) => (entry ? [] : this.prefix + id));
    if (written.length > 0) await this.records.writeMany(written);
    if (removed.length > 0) await this.records.removeMany(removed);
    for (const [id, entry] of due) if (this.unsaved.get(id) === entry) this.unsaved.delete(id);
  }

  /** An applied change stays until the pull that carries its effect. */
  settle(outcomes: readonly Outcome[], source: 'push' | 'pull'): void {
    const byId = new Map(outcomes.map((outcome) => [outcome.id, outcome]));
    // A name given while a code's answer was awaited is not needed once the code proves right.
    const deliveredIds = this.entries
      .filter(({ change }) => restsOnCode(change) && byId.get(change.id)?.outcome === 'applied')
      .map(({ change }) => taskIdOf(change));
    this.revise((entry) => {
      const { change, state } = entry;
      const outcome = byId.get(change.id);
      const needless = change.kind === 'delivered' && state === 'waiting' && deliveredIds.includes(change.taskId);
      if (!outcome) return needless ? null : entry;
      if (outcome.outcome === 'applied') return source === 'pull' ? null : { ...entry, state: 'sent' };
      if (isStart(change) || isCodeRefusal(outcome.code)) return null;
      return { ...entry, state: 'refused', code: outcome.code, cause: outcome.detail };
    });
  }

  /** What to send next: in order, but for parked changes and later ones on the same task or bins. */
  nextBatch(most: number = MAX_BATCH_CHANGES): Entry[] {
    const held = new Set<string>();
    const batch: Entry[] = [];
    let characters = 0;
    for (const entry of this.entries) {
      if (entry.state === 'sent' || entry.state === 'refused') continue;
      if (entry.state === 'parked' || subjectsOf(entry).some((subject) => held.has(subject))) {
        for (const subject of subjectsOf(entry)) held.add(subject);
        continue;
      }
      characters += JSON.stringify(entry.change).length;
      if (batch.length === most || (batch.length > 0 && characters > MAX_BODY_BYTES / 4)) break;
      // A change with a photo goes alone, so that those before it never wait for the upload.
      if (photoIdOf(entry.change)) return batch.length > 0 ? batch : [entry];
      batch.push(entry);
    }
    return batch;
  }
}
