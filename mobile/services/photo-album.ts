import type { Work } from '@fieldops/domain/api/sync';
import { type Outcome, photoIdOf } from '@fieldops/domain/changes/change';
import { isHeld } from '@fieldops/domain/tasks/states';
import type { Entry } from './outbox';
import { type ListedShelf, type PhotoShelf, readAll } from './storage-ports';

export interface KeptPhoto {
  id: string;
  taskId: string;
  order: number;
  /** Why the server turned down the last code that was sent with this photo. */
  codeRefusal?: Outcome;
  /** It has served, or cannot: it is not offered again, and goes once no change refers to it. */
  spent?: boolean;
}

/** One person's proof photos, from the shutter until the server has the delivery. */
export class PhotoAlbum {
  private kept: KeptPhoto[] = [];
  private readonly unsaved = new Set<string>();

  constructor(
    private readonly prefix: string,
    private readonly records: ListedShelf,
    private readonly photos: PhotoShelf,
  ) {}

  async load(): Promise<void> {
    this.kept = (await readAll<KeptPhoto>(this.records, this.prefix)).sort((a, b) => a.order - b.order);
  }

  /** The photo that each task's next proof would use: the last one taken. */
  byTask(): Record<string, KeptPhoto | undefined> {
    return Object.fromEntries(this.kept.map((photo) => [photo.taskId, photo.spent ? undefined : photo]));
  }

  async add(id: string, taskId: string, bytes: ArrayBuffer): Promise<void> {
    const photo: KeptPhoto = { id, taskId, order: (this.kept.at(-1)?.order ?? 0) + 1 };
    try {
      await this.photos.write(id, bytes);
      await this.records.write(this.prefix + id, JSON.stringify(photo));
    } catch (error) {
      // No sweep would find bytes that have no record.
      await this.photos.remove(id);
      throw error;
    }
    this.kept = [...this.kept, photo];
  }

  /** Takes effect at once in memory, and on disk with the next `save`. */
  mark(id: string | undefined, marks: Pick<KeptPhoto, 'codeRefusal' | 'spent'>): void {
    if (!id) return;
    this.kept = this.kept.map((photo) => (photo.id === id ? { ...photo, ...marks } : photo));
    this.unsaved.add(id);
  }

  async save(): Promise<void> {
    for (const id of this.unsaved) {
      const current = (): KeptPhoto | undefined => this.kept.find((photo) => photo.id === id);
      const photo = current();
      if (photo) await this.records.write(this.prefix + id, JSON.stringify(photo));
      if (current() === photo) this.unsaved.delete(id);
    }
  }

  /** Removes the photos that no change refers to and no screen would show. */
  async sweep(entries: readonly Entry[], { tasks, releases }: Work): Promise<void> {
    const current = this.byTask();
    const shownTaskIds = [
      ...tasks.filter(({ status }) => isHeld(status)).map(({ id }) => id),
      ...releases.map(({ taskId }) => taskId),
    ];
    const needed = new Set([
      ...entries.map(({ change }) => photoIdOf(change)),
      ...shownTaskIds.map((taskId) => current[taskId]?.id),
    ]);
    for (const { id } of this.kept.filter((photo) => !needed.has(photo.id))) {
      await this.photos.remove(id);
      await this.records.remove(this.prefix + id);
      this.kept = this.kept.filter((photo) => photo.id !== id);
    }
  }
}
