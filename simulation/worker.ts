import type { Intent } from '@fieldops/domain/changes/change';
import type { PastMove } from '@fieldops/domain/changes/facts';
import { previewIntent } from '@fieldops/domain/changes/plan';
import { orRefusal, Refusal } from '@fieldops/domain/refusals';
import type { Floor } from '@fieldops/domain/stock/floor';
import { isHeld } from '@fieldops/domain/tasks/states';
import { pendingLines, remainingQty, type Task, type TaskLine } from '@fieldops/domain/tasks/task';
import type { Work } from './book';
import type { App } from './device';
import { DELIVERY_CODE } from './office';
import type { World } from './world';

type Choice = Work & { undoes?: PastMove & { taskId?: string } };

/** Someone with a phone in hand. They see only its screens, and do only what those would let through. */
export class Worker {
  constructor(
    private readonly world: World,
    private readonly app: App,
  ) {}

  async act(): Promise<void> {
    this.tidy();
    const choice = await this.choose();
    if (choice && this.isAllowed(choice)) await this.submit(choice);
  }

  private tidy(): void {
    const { book, dice, journal } = this.world;
    const { phone, state } = this.app;
    if (state.entries.some((entry) => entry.state === 'parked') && dice.chance(0.1)) {
      journal.count('change parked');
      phone.retryParked();
    }
    if (!dice.chance(0.2)) return;
    for (const { change } of state.entries.filter((entry) => entry.state === 'refused')) {
      const kept = state.work?.cases.find(({ id }) => id === change.id);
      if (kept && !kept.settlement) continue;
      book.page(change.id).cleared = true;
      journal.count('refusal cleared by its worker', change.id);
      phone.clearRefused(change.id);
    }
  }

  private async choose(): Promise<Choice | undefined> {
    const { dice } = this.world;
    const held = this.app.state.present?.tasks.filter(({ status }) => isHeld(status)) ?? [];
    if (dice.chance(0.2)) return this.moveTracer();
    if (dice.chance(0.08)) return this.undo();
    return held.length > 0 && dice.chance(0.7) ? this.workOn(dice.pick(held)) : this.moveFreely();
  }

  private isAllowed({ intent, siteId, undoes }: Choice): boolean {
    const facts = this.app.state.present?.factsFor(siteId, 'taskId' in intent ? intent.taskId : undoes?.taskId);
    return !!facts && !(orRefusal(() => previewIntent(intent, { ...facts, pastMove: undoes })) instanceof Refusal);
  }

  private async submit({ undoes, ...work }: Choice): Promise<void> {
    const { book, dice, journal, premises } = this.world;
    const { phone, seat } = this.app;
    const page = book.open(dice.uuid(), seat.person.id, work);
    const words = [work.transfers, 'entries' in work.intent ? work.intent.entries : []].flat().flatMap(Object.values);
    journal.note(
      `${seat.name} makes ${page.id} ${work.label} ${words.map((each) => premises.names.get(each) ?? each)}`,
    );
    try {
      await phone.submit(work.intent, work.siteId, page.id, undoes);
    } catch (error) {
      return this.failedToSave(error);
    }
    seat.sawSaved(page);
    if (work.transfers.length > 0 && !undoes && work.label !== 'tracer move') seat.recent.push(page);
    seat.recent.splice(0, seat.recent.length - 3);
  }

  private failedToSave(error: unknown): undefined {
    if (!String(error).includes('No space left')) throw error;
    this.world.journal.count('change not saved', this.app.seat.name);
  }

  private stockAt(siteId: string): Floor | undefined {
    return this.app.state.present?.factsFor(siteId)?.stock;
  }

  private move(label: string, siteId: string, fromLocationId: string, toLocationId: string, items: Load[]): Choice {
    const transfers = items.map((load) => ({ ...load, fromLocationId, toLocationId }));
    return { label, siteId, transfers, intent: { kind: 'move', fromLocationId, toLocationId, items } };
  }

  private moveTracer(): Choice {
    const { siteId, fromLocationId, toLocationId } = this.world.premises.track;
    const load = { itemId: this.app.seat.tracer.id, qty: this.world.dice.between(1, 3) };
    return this.move('tracer move', siteId, fromLocationId, toLocationId, [load]);
  }

  private moveFreely(): Choice | undefined {
    const { dice, premises } = this.world;
    const depot = dice.pick(premises.depots);
    const [from, to] = [dice.pick(depot.bins), dice.pick(depot.bins)];
    const stock = this.stockAt(depot.id);
    const loads = dice
      .some(premises.items, dice.pick([1, 1, 1, 3]))
      .map(({ id }) => ({ itemId: id, qty: Math.min(stock?.onHand(from.id, id) ?? 0, dice.between(1, 8)) }))
      .filter(({ qty }) => qty > 0);
    return loads.length > 0 ? this.move('free move', depot.id, from.id, to.id, loads) : undefined;
  }

  private undo(): Choice | undefined {
    const { seat, state, host } = this.app;
    const move = seat.recent.pop();
    if (!move || state.entries.some((entry) => entry.change.id === move.id && entry.state === 'refused')) return;
    const { id: changeId, intent, siteId, transfers } = move;
    const line = intent.kind === 'line' ? intent : undefined;
    return {
      ...{ label: 'undo', siteId, intent: { kind: 'undo', changeId } },
      transfers: transfers.map((each) => ({
        ...each,
        fromLocationId: each.toLocationId,
        toLocationId: each.fromLocationId,
      })),
      undoes: {
        ...{ actorId: seat.person.id, at: move.madeAt + host.skewMs, transfers, undone: false },
        ...{ lineId: line?.lineId ?? null, taskId: line?.taskId },
      },
    };
  }

  private async workOn(task: Task): Promise<Choice | undefined> {
    const { dice } = this.world;
    const { id: taskId, siteId } = task;
    const plain = (intent: Intent): Choice => ({ intent, siteId, label: intent.kind, transfers: [] });
    if (task.status === 'assigned' && dice.chance(0.3)) return plain({ kind: 'status', taskId, to: 'in_progress' });
    if (task.type === 'delivery') {
      const intent = task.arrivedAt ? await this.handOver(taskId) : ({ kind: 'arrived', taskId } as const);
      return intent && plain(intent);
    }
    const [lines, stock] = [pendingLines(task), this.stockAt(siteId)];
    if (lines.length === 0 || !stock) return plain({ kind: 'status', taskId, to: 'completed' });
    const line = dice.pick(lines);
    return task.type === 'reconcile' ? plain(this.count(line, stock)) : this.carry(task, line, stock);
  }

  private count({ taskId, fromLocationId }: TaskLine, stock: Floor): Intent {
    const { dice, premises } = this.world;
    const locationId = fromLocationId ?? '';
    const entries = premises.items.map(({ id: itemId }) => {
      const variance = dice.chance(0.3) ? dice.between(-3, 3) : 0;
      return { locationId, itemId, countedQty: Math.max(0, stock.onHand(locationId, itemId) + variance) };
    });
    return { kind: 'counts', taskId, entries, visitedIds: [locationId] };
  }

  private carry({ id: taskId, siteId, type }: Task, line: TaskLine, stock: Floor): Choice {
    const { dice, premises } = this.world;
    const { fromLocationId } = line;
    const itemId = line.itemId ?? '';
    const bins = premises.depots.find(({ id }) => id === siteId)?.bins ?? [];
    const diverted = dice.chance(0.2);
    const toLocationId = type === 'pick' ? null : (!diverted && line.toLocationId) || dice.pick(bins).id;
    const onHand = fromLocationId ? stock.onHand(fromLocationId, itemId) : Infinity;
    const qty = Math.min(onHand, remainingQty(line), dice.between(1, 8));
    const intent: Intent = {
      ...{ kind: 'line', taskId, lineId: line.id, itemId, qty },
      ...{ fromLocationId: fromLocationId ?? undefined, toLocationId: toLocationId ?? undefined },
      shortReason: qty === 0 ? 'Bin is empty' : undefined,
      divertReason: diverted && toLocationId ? 'No room' : undefined,
    };
    const transfers = qty > 0 ? [{ itemId, qty, fromLocationId, toLocationId }] : [];
    return { intent, siteId, transfers, label: `${type} line` };
  }

  private async handOver(taskId: string): Promise<Intent | undefined> {
    const { dice } = this.world;
    const kept = this.app.state.photos?.[taskId]?.id;
    const photoId = kept && dice.chance(0.8) ? kept : await this.takePhoto(taskId);
    if (!photoId) return undefined;
    return dice.pick<Intent>([
      { kind: 'delivered', taskId, photoId, name: 'Customer 1' },
      { kind: 'delivered', taskId, photoId, code: dice.pick([DELIVERY_CODE, DELIVERY_CODE, '0000']) },
      { kind: 'failed', taskId, photoId, reason: 'customer_absent' },
    ]);
  }

  private async takePhoto(taskId: string): Promise<string | undefined> {
    const { book, dice } = this.world;
    const bytes = new Uint8Array([0xff, 0xd8, 0xff, ...Buffer.from(dice.uuid())]).buffer;
    // The app keeps a photo before it answers with its id, so a photo is known by its bytes and its task.
    book.photos.set(Buffer.from(bytes).toString('hex'), taskId);
    return this.app.phone.keepPhoto(taskId, bytes).catch((error: unknown) => this.failedToSave(error));
  }
}

interface Load {
  itemId: string;
  qty: number;
}
