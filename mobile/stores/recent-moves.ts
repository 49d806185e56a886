import type { PastMove } from '@fieldops/domain/changes/facts';
import { UNDO_WINDOW_MS } from '@fieldops/domain/limits';
import { create } from 'zustand';
import { records } from '@/services/storage';
import { readJson } from '@/services/storage-ports';

export interface RecentMove extends PastMove {
  changeId: string;
  siteId: string;
  taskId?: string;
}

const MOST_KEPT = 20;
let key = '';

/** The worker's own last moves, newest first, so that they can be undone with no connection. */
export const useRecentMoves = create<{ moves: RecentMove[] }>(() => ({ moves: [] }));

export function isRecent(move: RecentMove): boolean {
  return Date.now() - move.at <= UNDO_WINDOW_MS;
}

export async function loadRecentMoves(userId: string): Promise<void> {
  key = `recent/${userId}`;
  useRecentMoves.setState({ moves: (await readJson<RecentMove[]>(records, key)) ?? [] });
}

export function keepRecentMove(move: RecentMove): void {
  const others = useRecentMoves.getState().moves.filter((each) => each.changeId !== move.changeId && isRecent(each));
  const moves = [move, ...others].sort((a, b) => b.at - a.at).slice(0, MOST_KEPT);
  useRecentMoves.setState({ moves });
  // The move itself is already safe; without this list only a supervisor can undo it.
  records.write(key, JSON.stringify(moves)).catch(() => undefined);
}
