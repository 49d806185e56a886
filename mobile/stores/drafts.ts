import type { CountDraft } from '@fieldops/domain/flows/count-flow';
import type { ProofDraft } from '@fieldops/domain/flows/delivery-flow';
import type { FreeMoveDraft } from '@fieldops/domain/flows/free-move-flow';
import type { LineDraft } from '@fieldops/domain/flows/line-flow';
import type { PickupDraft } from '@fieldops/domain/flows/pickup-flow';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { records } from '@/services/storage';
import { readAll } from '@/services/storage-ports';

/** The key of the one move without a task. Other drafts go by their task's id. */
export const FREE_MOVE = 'free-move';

/** Half-done work, kept through a restart. */
export interface SavedDraft {
  key: string;
  siteId: string;
  draft: LineDraft | FreeMoveDraft | CountDraft | PickupDraft | ProofDraft;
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

export function countDraftOf(saved: SavedDraft | undefined): CountDraft | undefined {
  return saved && 'counts' in saved.draft ? saved.draft : undefined;
}

export async function loadDrafts(userId: string, isPosted: (changeId: string) => boolean): Promise<void> {
  prefix = `draft/${userId}/`;
  useDrafts.setState({}, true);
  for (const saved of await readAll<SavedDraft>(records, prefix)) {
    // A fresh id, so that two browser tabs that open the same draft never share one.
    await keepDraft(saved.key, isPosted(saved.changeId) ? undefined : { ...saved, changeId: randomUUID() });
  }
}

export async function keepDraft(key: string, saved: SavedDraft | undefined): Promise<void> {
  useDrafts.setState({ [key]: saved });
  const record = prefix + key;
  const written = saved ? records.write(record, JSON.stringify(saved)) : records.remove(record);
  // If it cannot be written, the worker scans again after a restart. An older one would invite the same move twice.
  await written.catch(() => records.remove(record)).catch(() => undefined);
}
