import assert from 'node:assert/strict';
import type { Transfer } from '@fieldops/domain/stock/transfers';

// The levels that the rules call for, worked out from the whole history with none of the server's code.

/** Something that a worker did. */
export interface Deed {
  personId: string;
  /** Its true place among all deeds. */
  turn: number;
  /** The best that the server can know of when it happened. */
  at: number;
}

export interface Count extends Deed {
  id: string;
  qty: number;
}

interface History {
  moves: (Deed & { delta: number; countsBefore: number })[];
  /** In the order in which they arrived. */
  counts: Count[];
}

export const cellOf = (locationId: string, itemId: string): string => `${locationId} ${itemId}`;

export class Shelves {
  private readonly cells = new Map<string, History>();

  private historyOf(cell: string): History {
    const history = this.cells.get(cell) ?? { moves: [], counts: [] };
    this.cells.set(cell, history);
    return history;
  }

  /** Answers whether a count had already seen it. */
  move(deed: Deed, { itemId, qty, fromLocationId, toLocationId }: Transfer): boolean {
    const { personId, turn, at } = deed;
    let late = false;
    for (const [locationId, delta] of [[fromLocationId, -qty] as const, [toLocationId, qty] as const]) {
      if (!locationId) continue;
      const { moves, counts } = this.historyOf(cellOf(locationId, itemId));
      moves.push({ personId, turn, at, delta, countsBefore: counts.length });
      late ||= counts.some((count) => count.turn > turn);
    }
    return late;
  }

  count(cell: string, count: Count): void {
    const { moves, counts } = this.historyOf(cell);
    const overtaken = [...moves, ...counts].some(
      ({ personId, turn, at }) => personId === count.personId && turn < count.turn && at > count.at,
    );
    assert.ok(!overtaken, 'A count is dated before work that its counter did first');
    counts.push(count);
  }

  /** Each level is its newest approved count, plus the moves that happened after that count. */
  levels(approvedIds: ReadonlySet<string>): Map<string, number> {
    return new Map([...this.cells].map(([cell, history]) => [cell, levelOf(history, approvedIds)]));
  }
}

function levelOf({ moves, counts }: History, approvedIds: ReadonlySet<string>): number {
  const approved = counts.filter(({ id }) => approvedIds.has(id));
  const base = approved.sort((a, b) => a.at - b.at).at(-1);
  const isLater = (move: History['moves'][number]): boolean => {
    if (!base) return true;
    // One person's work must keep its true order, whatever their requests and clocks did.
    if (move.personId === base.personId) return move.turn > base.turn;
    const afterOwnCount = counts.some(
      ({ personId, turn, at }) => personId === move.personId && turn < move.turn && at >= base.at,
    );
    return afterOwnCount || move.at > base.at || (move.at === base.at && move.countsBefore > counts.indexOf(base));
  };
  return moves.filter(isLater).reduce((sum, { delta }) => sum + delta, base?.qty ?? 0);
}
