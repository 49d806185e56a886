import type { FreeMoveDraft } from '@fieldops/domain/flows/free-move-flow';
import type { LineDraft } from '@fieldops/domain/flows/line-flow';
import { create } from 'zustand';
import { records } from '@/services/storage';
import { readAll } from '@/services/storage-ports';

/** The key of the one move without a task. Other drafts go by their task's id. */
export const FREE_MOVE = 'free-move';

/** Half-done work, kept through a restart. */
export interface SavedDraft {
  key: string;
  siteId: string;
  draft: LineDraft | FreeMoveDraft;
  /** Chosen ahead, so that a draft whose change was saved just before a crash cannot be posted twice. */
  changeId: string;
}

export const useDrafts = create<Record<string, SavedDraft | undefined>>(() => ({}));
let prefix = '';

export function lineDraftOf(saved: SavedDraft | undefined): LineDraft | undefined {
  return saved && 'lineId' in saved.draft ? saved.draft : undefined;
}

export function freeDraftOf(saved: SavedDraft | undefined): FreeMoveDraft | undefined {
  return saved && 'sourceId' in saved.draft ? saved.draft : undefined;
}

export async function loadDrafts(userId: string, isPosted: (changeId: string) => boolean): Promise<void> {
  prefix = `draft/${userId}/`;
  useDrafts.setState({}, true);
  for (const saved of await readAll<SavedDraft>(records, prefix)) {
    await keepDraft(saved.key, isPosted(saved.changeId) ? undefined : saved);
  }
}

export async function keepDraft(key: string, saved: SavedDraft | undefined): Promise<void> {
  useDrafts.setState({ [key]: saved });
  const written = saved ? records.write(prefix + key, JSON.stringify(saved)) : records.remove(prefix + key);
  // A draft is a convenience: if it cannot be written, the worker scans again after a restart.
  await written.catch(() => undefined);
}
