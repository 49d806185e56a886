import assert from 'node:assert/strict';
import type { Item } from '@fieldops/domain/catalog';
import type { User } from '@fieldops/domain/people';
import type { PhoneState } from '../mobile/stores/phone';
import type { Page } from './book';
import type { World } from './world';

/** One person on one phone: what they have been shown there, through every restart and sign-in. */
export class Seat {
  /** Their changes that may still be on the phone, oldest first. */
  readonly open = new Set<Page>();
  /** Their last moves, newest last. */
  readonly recent: Page[] = [];
  private tracersMoved = 0;

  constructor(
    private readonly world: World,
    readonly name: string,
    readonly person: User,
    readonly tracer: Item,
  ) {}

  /** From here on the change may never be lost. */
  sawSaved(page: Page): void {
    if (page.saved) return;
    page.saved = true;
    this.open.add(page);
    this.world.journal.count('change saved', `${this.name} ${page.id}`);
    for (const { itemId, qty } of page.transfers) if (itemId === this.tracer.id) this.tracersMoved += qty;
  }

  /** Runs on every state that the app hands to its screens. */
  check({ entries, present }: PhoneState): void {
    const { book, journal, premises } = this.world;
    const listed = new Set(entries.map(({ change }) => change.id));
    assert.equal(listed.size, entries.length, `${this.name} is shown a change twice`);
    for (const { change, state, cause } of entries) {
      const page = book.page(change.id);
      assert.equal(page.personId, this.person.id, `${this.name} is shown another person's change`);
      this.sawSaved(page);
      const fate = page.outcome?.outcome;
      if (state === 'sent') assert.equal(fate, 'applied', `${page.id} is wrongly shown as recorded`);
      if (state === 'refused') assert.ok(fate === 'refused' && cause, `${page.id} is wrongly shown as refused`);
    }
    for (const page of this.open) {
      if (listed.has(page.id)) continue;
      assert.ok(this.mayLeave(page), `${this.name} lost change ${page.id}, which was shown as saved`);
      this.open.delete(page);
    }

    const { siteId, toLocationId } = premises.track;
    const shown = present?.factsFor(siteId)?.stock.onHand(toLocationId, this.tracer.id);
    if (shown === undefined) return;
    assert.equal(shown, this.tracersMoved, `${this.name} moved ${this.tracersMoved} tracers, and is shown ${shown}`);
    journal.count('screen checked', `${this.name} ${entries.length} ${shown}`);
  }

  private mayLeave({ outcome, intent, cleared }: Page): boolean {
    // A name that was given while the code's answer was awaited is dropped once the code proves right.
    if (intent.kind === 'delivered' && this.world.book.deliveredTaskIds.has(intent.taskId)) return true;
    if (!outcome) return false;
    const leavesNothingToSettle =
      (intent.kind === 'status' && intent.to === 'in_progress') ||
      outcome.code === 'wrong_code' ||
      outcome.code === 'code_locked';
    return outcome.outcome === 'applied' || leavesNothingToSettle || cleared === true;
  }
}
