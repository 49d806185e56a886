import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@fieldops/domain/api/endpoint';
import { stockApi } from '@fieldops/domain/api/stock';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import type { Change } from '@fieldops/domain/changes/change';
import { FAILURES_BEFORE_PARKING } from '@fieldops/domain/limits';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { Client, describeApi, type Input } from '../../server/testing/server';
import { push, times, Warehouse } from '../../server/testing/warehouse';
import { type Call, CallError } from '../services/api';
import type { ListedShelf } from '../services/storage-ports';
import { Phone, type PhoneState } from './phone';

function memoryShelf(): ListedShelf {
  const texts = new Map<string, string>();
  return {
    read: async (key) => texts.get(key) ?? null,
    write: async (key, text) => void texts.set(key, text),
    remove: async (key) => void texts.delete(key),
    keys: async () => [...texts.keys()],
  };
}

/** The real engine, with a line to the real server that a test can spoil. */
class Handset {
  signal: 'good' | 'none' | 'loses-answers' = 'good';
  /** The server fails on any request that carries this change. */
  poisonId?: string;
  signedOut = false;
  readonly shown: PhoneState[] = [];
  readonly phone: Phone;

  constructor(
    public client: Client,
    disk: ListedShelf,
  ) {
    this.phone = new Phone({
      userId: client.id,
      call: this.call.bind(this) as Call,
      records: disk,
      files: disk,
      newId: randomUUID,
      show: (state) => void this.shown.push(state),
      onPulled: () => {},
      onSignedOut: () => void (this.signedOut = true),
    });
  }

  private async call(spec: Endpoint, input?: Input): Promise<unknown> {
    const unreachable = new CallError(0, 'unreachable', 'No signal');
    const pushing = spec === syncApi.push;
    if (this.signal === 'none') throw unreachable;
    if (pushing && this.poisonId && JSON.stringify(input).includes(this.poisonId))
      throw new CallError(500, 'internal', 'The server failed');
    const response = await this.client.send(spec, input);
    if (pushing && this.signal === 'loses-answers') throw unreachable;
    const answer = response.json();
    if (response.statusCode >= 400) throw new CallError(response.statusCode, answer.code, answer.detail);
    return answer;
  }

  get state(): PhoneState {
    return this.shown.at(-1)!;
  }

  get queue(): string[] {
    return this.state.entries.map(({ state }) => state);
  }

  reconnect(): Promise<void> {
    this.signal = 'good';
    return this.phone.sync();
  }
}

describeApi('the phone', (server) => {
  let w: Warehouse;
  let disk: ListedShelf;
  let handset: Handset;

  async function start(client: Client, signal: Handset['signal'] = 'good'): Promise<Handset> {
    const started = Object.assign(new Handset(client, disk), { signal });
    onTestFinished(() => started.phone.close());
    await started.phone.load();
    await started.phone.sync();
    return started;
  }

  async function submit(signal: Handset['signal'], ...changes: Change[]): Promise<void> {
    handset.signal = signal;
    for (const change of changes) await handset.phone.submit(change, w.site.id, change.id);
    await handset.phone.sync();
  }

  function levelsIn({ present }: PhoneState): (number | undefined)[] {
    return [w.a, w.b, w.c].map(({ id }) => present?.factsFor(w.site.id)?.stock.onHand(id, w.item.id));
  }

  async function expectSettledAt(levels: number[], queue: string[] = []): Promise<void> {
    expect(await w.levels()).toEqual(levels);
    expect(levelsIn(handset.state)).toEqual(levels);
    expect(handset.queue).toEqual(queue);
  }

  async function expectKeptAndExplained(cause: RegExp): Promise<void> {
    expect(handset.state.entries[0]?.cause).toMatch(cause);
    expect((await w.supervisor.call(stockApi.attention, w.query)).cases).toMatchObject([{ kind: 'refusal' }]);
  }

  beforeEach(async () => {
    [w, disk] = [await Warehouse.open(server), memoryShelf()];
    handset = await start(w.worker);
  });

  test('a move whose answer was lost is sent again, applies once, and never shows twice', async () => {
    const before = handset.shown.length;
    await submit('loses-answers', w.move(4));
    await expectSettledAt([6, 4, 0], ['waiting']);
    await handset.reconnect();
    await expectSettledAt([6, 4, 0]);
    for (const state of handset.shown.slice(before)) expect(levelsIn(state)).toEqual([6, 4, 0]);
  });

  test('offline moves from A to B, then B to C, both apply', async () => {
    await submit('none', w.move(4), w.move(4, w.b, w.c));
    expect(levelsIn(handset.state)).toEqual([6, 0, 4]);
    expect(await w.levels()).toEqual([10, 0, 0]);
    await handset.reconnect();
    await expectSettledAt([6, 0, 4]);
  });

  test('a move whose source ran dry is kept and explained, and later ones go', async () => {
    await submit('none', w.move(7), w.move(1, w.a, w.c));
    await push(await w.person(), w.move(7));
    await handset.reconnect();
    await expectSettledAt([2, 7, 1], ['refused']);
    await expectKeptAndExplained(/3/);
  });

  test('work on a cancelled task is kept and explained, and later changes go', async () => {
    const task = await w.assigned();
    await handset.phone.sync();
    await submit('none', w.line(task, 4), w.move(1, w.a, w.c));
    await w.supervisor.call(tasksApi.cancel, { id: task.id });
    await handset.reconnect();
    await expectSettledAt([9, 0, 1], ['refused']);
    await expectKeptAndExplained(/cancelled/i);
  });

  test('a change that always fails is parked with its dependants, and the rest are sent', async () => {
    const [d, e] = [await w.bin('D'), await w.bin('E')];
    await w.stock(d, 2);
    const poison = w.move(4);
    handset.poisonId = poison.id;
    await submit('none', poison, w.move(4, w.b, w.c), w.move(2, d, e));
    for (let round = 0; round <= FAILURES_BEFORE_PARKING; round++) await handset.reconnect();
    expect(handset.queue).toEqual(['parked', 'waiting']);
    expect(await w.levels()).toEqual([10, 0, 0]);
    const { levels } = await w.supervisor.call(stockApi.levels, { query: { locationId: e.id } });
    expect(levels).toMatchObject([{ qty: 2 }]);

    handset.poisonId = undefined;
    handset.phone.retryParked();
    await handset.phone.sync();
    await expectSettledAt([6, 0, 4]);
  });

  test('five changes outlast a 401, and only their own author sends them', async () => {
    handset.client = new Client(server, 'expired', w.worker.id);
    await submit('none', ...times(5, () => w.move(1)));
    await handset.reconnect();
    expect(handset.signedOut).toBe(true);
    await handset.phone.close();

    handset = await start(await w.person());
    await expectSettledAt([10, 0, 0]);
    handset = await start(w.worker);
    await expectSettledAt([5, 5, 0]);
  });

  test('a restart with no signal keeps the queue, its order and the copy of the site', async () => {
    await submit('none', w.move(4), w.move(3, w.b, w.c));
    handset = await start(w.worker, 'none');
    expect(handset.queue).toEqual(['waiting', 'waiting']);
    expect(levelsIn(handset.state)).toEqual([6, 1, 3]);
    await handset.reconnect();
    await expectSettledAt([6, 1, 3]);
  });
});
