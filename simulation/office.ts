import { catalogApi } from '@fieldops/domain/api/catalog';
import type { Endpoint } from '@fieldops/domain/api/endpoint';
import { stockApi } from '@fieldops/domain/api/stock';
import { tasksApi } from '@fieldops/domain/api/tasks';
import type { TaskType } from '@fieldops/domain/tasks/task';
import type { LineInput } from '@fieldops/domain/tasks/task-input';
import { CallError, type CallInput } from '../mobile/services/api';
import { iso } from '../server/db/time';
import type { Happening } from './journal';
import { type Depot, HERE } from './premises';
import type { World } from './world';

export const DELIVERY_CODE = '7391';

const CUSTOMER = {
  customerName: 'Customer 1',
  destAddress: '1 Quay Street',
  destLat: HERE.lat,
  destLng: HERE.lng,
  otp: DELIVERY_CODE,
};

/** A supervisor with a good connection, who changes things under the workers' feet. */
export class Office {
  private blockedId: string | undefined;

  constructor(
    private readonly world: World,
    private readonly workingIds: () => string[],
  ) {}

  async act(): Promise<void> {
    const { dice, premises } = this.world;
    const depot = dice.pick(premises.depots);
    if (dice.chance(0.04)) await this.blockOrFree(depot);
    else if (dice.chance(0.15)) await this.attend(depot);
    else if (dice.chance(0.3)) await this.meddle(depot);
    else await this.addTask(depot);
  }

  /** The server may refuse: a task can be finished, or its worker can hold too many. */
  private async attempt<Spec extends Endpoint>(spec: Spec, input: CallInput<Spec>, done?: Happening): Promise<boolean> {
    const { backend, journal, premises } = this.world;
    const answer = await backend.ask(premises.adminToken, spec, input);
    journal.note(`Office ${spec.method} ${spec.path} ${answer instanceof CallError ? answer.code : 'done'}`);
    if (answer instanceof CallError) return false;
    if (done) journal.count(done);
    return true;
  }

  private someone(): string {
    const { dice, premises } = this.world;
    return dice.pick([...this.workingIds(), dice.pick(premises.people).id]);
  }

  private async blockOrFree({ bins }: Depot): Promise<void> {
    const id = this.blockedId ?? this.world.dice.pick(bins).id;
    const blocked = !this.blockedId;
    this.blockedId = blocked ? id : undefined;
    await this.attempt(catalogApi.updateLocation, { params: { id }, body: { blocked } }, 'bin blocked or freed');
  }

  private linesFor(type: TaskType, { bins }: Depot, count: number): LineInput[] {
    const { dice, premises } = this.world;
    if (type === 'delivery') return [];
    return dice.some(bins, count).map((bin): LineInput => {
      if (type === 'reconcile') return { fromLocationId: bin.id };
      const load = { itemId: dice.pick(premises.items).id, expectedQty: dice.between(1, type === 'pick' ? 12 : 9) };
      if (type === 'putaway') return { ...load, toLocationId: bin.id };
      const destination = dice.pick(bins.filter((other) => other !== bin));
      return { ...load, fromLocationId: bin.id, toLocationId: type === 'move' ? destination.id : null };
    });
  }

  private async addTask(depot: Depot): Promise<void> {
    const { dice, clocksJump } = this.world;
    const counting = clocksJump ? 'move' : 'reconcile';
    const type = dice.pick<TaskType>(['move', 'putaway', 'pick', 'delivery', counting, counting]);
    const plan = { siteId: depot.id, type, dueAt: iso(), lines: this.linesFor(type, depot, dice.between(1, 4)) };
    const body = { ...plan, ...(type === 'delivery' && CUSTOMER), assigneeId: this.someone() };
    await this.attempt(tasksApi.create, { body });
  }

  private async meddle(depot: Depot): Promise<void> {
    const { backend, dice, premises } = this.world;
    const { tasks } = await backend.demand(premises.adminToken, tasksApi.list, { query: { siteId: depot.id } });
    if (tasks.length === 0) return;
    const { id, type } = dice.pick(tasks);
    const params = { id };
    if (dice.chance(0.35)) return void (await this.attempt(tasksApi.cancel, { params }, 'task cancelled'));
    if (dice.chance(0.6)) {
      const body = { assigneeId: dice.chance(0.1) ? null : this.someone() };
      return void (await this.attempt(tasksApi.reassign, { params, body }, 'task reassigned'));
    }
    const task = await backend.demand(premises.adminToken, tasksApi.detail, { params });
    const kept = task.lines
      .filter(({ doneQty, state }) => doneQty > 0 || state !== 'pending' || dice.chance(0.6))
      .map((line) => (line.state === 'pending' ? { ...line, expectedQty: line.doneQty + dice.between(1, 4) } : line));
    const body = { lines: [...kept, ...this.linesFor(type, depot, 1)] };
    await this.attempt(tasksApi.update, { params, body }, 'task edited');
  }

  private async attend({ id: siteId }: Depot): Promise<void> {
    const { backend, book, clocksJump, dice, premises } = this.world;
    const { cases, counts } = await backend.demand(premises.adminToken, stockApi.attention, { query: { siteId } });
    for (const { id } of counts.filter(() => dice.chance(0.7))) {
      const approved =
        dice.chance(0.85) && (await this.attempt(stockApi.approveCount, { params: { id } }, 'count approved'));
      if (!approved) await this.attempt(stockApi.recount, { params: { id } }, 'recount asked for');
    }
    for (const { id, actions } of cases.filter(() => dice.chance(0.7))) {
      const other = actions.includes('count') && !clocksJump && dice.chance(0.2) ? 'count' : 'dismiss';
      const action = actions.includes('record') && dice.chance(0.7) ? 'record' : other;
      const input = { params: { id }, body: { action, note: 'Looked into' } } as const;
      const settled = await this.attempt(stockApi.settle, input, `case settled: ${action}`);
      if (settled && action === 'record') book.post(id);
    }
  }
}
