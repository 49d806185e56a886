import type { LineDraft } from '@fieldops/domain/flows/line-flow';
import { create } from 'zustand';
import { records } from '@/services/storage';
import { readAll } from '@/services/storage-ports';

/** A half-done line, kept through a restart. */
export interface SavedDraft {
  taskId: string;
  siteId: string;
  draft: LineDraft;
  /** Chosen ahead, so that a draft whose change was saved just before a crash cannot be posted twice. */
  changeId: string;
}

export const useDrafts = create<Record<string, SavedDraft | undefined>>(() => ({}));
let prefix = '';

export async function loadDrafts(userId: string, isPosted: (changeId: string) => boolean): Promise<void> {
  prefix = `draft/${userId}/`;
  useDrafts.setState({}, true);
  for (const saved of await readAll<SavedDraft>(records, prefix)) {
    await keepDraft(saved.taskId, isPosted(saved.changeId) ? undefined : saved);
  }
}

export async function keepDraft(taskId: string, saved: SavedDraft | undefined): Promise<void> {
  useDrafts.setState({ [taskId]: saved });
  // A draft is a convenience: if it cannot be written, the worker scans again after a restart.
  await (saved ? records.write(prefix + taskId, JSON.stringify(saved)) : records.remove(prefix + taskId)).catch(
    () => undefined,
  );
}
