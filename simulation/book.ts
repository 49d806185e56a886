import assert from 'node:assert/strict';
import type { Change, ChangeOf, Intent, Outcome } from '@fieldops/domain/changes/change';
import type { Transfer } from '@fieldops/domain/stock/transfers';
import type { Db } from '../server/db/tables';
import type { Journal } from './journal';
import { cellOf, type Deed, Shelves } from './shelves';

export const LONGEST_DELAY_MS = 45_000;

/** A change as its worker meant it. */
export interface Work {
  intent: Intent;
  siteId: string;
  /** Its kind, for the tally. */
  label: string;
  /** What the worker carried. */
  transfers: Transfer[];
}

export interface Page extends Work, Deed {
  id: string;
  madeAt: number;
  /** The app said that it was saved, or listed it. */
  saved?: boolean;
  /** The worker cleared its refusal. */
  cleared?: boolean;
  /** The first that the server gave. */
  outcome?: Outcome;
  /** It applied, or a supervisor recorded it. */
  posted?: boolean;
  undone?: boolean;
  /** The server has heard that its worker undid it. */
  carriedBack?: boolean;
}

/** The simulation's own account of what workers did and what the server said. The server is held to it. */
export class Book {
  readonly pages = new Map<string, Page>();
  readonly shelves = new Shelves();
  /** The task of each photo that was taken, by its bytes in hex. */
  readonly photos = new Map<string, string>();
  /** Whom each token was issued to. */
  readonly bearers = new Map<string, string>();
  readonly deliveredTaskIds = new Set<string>();
  private readonly countIds = new Set<string>();

  constructor(
    private readonly db: Db,
    private readonly journal: Journal,
    private readonly now: () => number,
    opening: readonly Transfer[],
  ) {
    for (const transfer of opening) this.shelves.move({ personId: '', turn: -1, at: 0 }, transfer);
  }

  open(id: string, personId: string, work: Work): Page {
    const page = { ...work, id, personId, turn: this.pages.size, madeAt: this.now(), at: NaN };
    this.pages.set(id, page);
    return page;
  }

  page(id: string): Page {
    return this.pages.get(id) ?? assert.fail(`No worker made change ${id}`);
  }

  async hear(token: string, sentAt: string, changes: readonly Change[], outcomes: readonly Outcome[]): Promise<void> {
    for (const [index, change] of changes.entries()) {
      const [page, outcome] = [this.page(change.id), outcomes[index]];
      assert.equal(this.bearers.get(token), page.personId, `Change ${page.id} went out under another person's token`);
      assert.ok(outcome?.id === page.id, `Change ${page.id} got no outcome`);
      if (page.outcome) {
        assert.deepEqual(outcome, page.outcome, `Change ${page.id} got another outcome the second time`);
        this.journal.count('change reached the server again', page.id);
        continue;
      }
      page.outcome = outcome;
      page.at = this.now() - Math.max(0, Date.parse(sentAt) - Date.parse(change.at));
      this.journal.count(outcome.code ? `refused: ${outcome.code}` : `applied: ${page.label}`, page.id);
      assert.notEqual(outcome.code, 'photo_missing', `The photo of change ${page.id} was lost`);
      if (change.kind === 'undo') this.page(change.changeId).carriedBack = true;
      if (outcome.outcome !== 'applied') continue;
      this.post(page.id);
      if (change.kind === 'counts') await this.hearCounts(page, change);
      if (change.kind === 'delivered') this.deliveredTaskIds.add(change.taskId);
    }
  }

  post(id: string): void {
    const page = this.page(id);
    assert.ok(!page.posted, `Change ${id} was posted twice`);
    assert.ok(!page.carriedBack, `Move ${id} was recorded, though its goods had been carried back`);
    page.posted = true;
    if (page.intent.kind === 'undo') {
      const move = this.page(page.intent.changeId);
      assert.ok(move.posted && !move.undone, `Change ${id} undid a move that was not standing`);
      move.undone = true;
    }
    for (const transfer of page.transfers)
      if (this.shelves.move(page, transfer)) this.journal.count('move arrived after a count that saw it', id);
  }

  /** The server chooses a count's exact time; it must be right to within a request's delay. */
  private async hearCounts(page: Page, { taskId, entries }: ChangeOf<'counts'>): Promise<void> {
    const rows = await this.db.selectFrom('countEntries').selectAll().where('taskId', '=', taskId).execute();
    for (const { locationId, itemId, countedQty: qty } of entries) {
      const row = rows.find(
        (each) => each.locationId === locationId && each.itemId === itemId && !this.countIds.has(each.id),
      );
      assert.ok(row?.countedQty === qty, `Count ${page.id} was not kept`);
      const at = Date.parse(row.countedAt);
      assert.ok(at >= page.madeAt && at <= page.madeAt + LONGEST_DELAY_MS + 1000, `Count ${page.id} is misdated`);
      this.countIds.add(row.id);
      this.shelves.count(cellOf(locationId, itemId), { id: row.id, personId: page.personId, turn: page.turn, at, qty });
    }
  }
}
