import { randomUUID } from 'node:crypto';
import { deliveryApi } from '@fieldops/domain/api/delivery';
import type { Endpoint } from '@fieldops/domain/api/endpoint';
import { peopleApi } from '@fieldops/domain/api/people';
import { stockApi } from '@fieldops/domain/api/stock';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import type { Change } from '@fieldops/domain/changes/change';
import { FAILURES_BEFORE_PARKING, MAX_CODE_TRIES } from '@fieldops/domain/limits';
import type { Task } from '@fieldops/domain/tasks/task';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { Client, describeApi } from '../../server/testing/server';
import { DELIVERY, JPEG, push, stamp, times, Warehouse } from '../../server/testing/warehouse';
import { type Call, CallError } from '../services/api';
import type { ListedShelf } from '../services/storage-ports';
import { memoryShelf } from '../testing/shelves';
import { Phone, type PhoneState } from './phone';

type Sent = { params?: { id: string }; query?: Record<string, string>; body?: object; bytes?: ArrayBuffer };

/** The real engine, with a line to the real server that a test can spoil. */
class Handset {
  signal: 'good' | 'none' | 'loses-answers' = 'good';
  /** The server fails on any request that carries this change or photo. */
  poisonId?: string;
  signedOut = false;
  /** The next changes are acknowledged and then lost, as when the server is restored from an older backup. */
  forgotten = false;
  readonly shown: PhoneState[] = [];
  readonly phone: Phone;

  constructor(
    public client: Client,
    disk: ListedShelf,
    jpegs: Map<string, ArrayBuffer>,
  ) {
    this.phone = new Phone({
      userId: client.id,
      call: this.call.bind(this) as Call,
      records: disk,
      files: disk,
      photos: {
        read: async (id) => jpegs.get(id) ?? null,
        write: async (id, bytes) => void jpegs.set(id, bytes),
        remove: async (id) => void jpegs.delete(id),
      },
      newId: randomUUID,
      show: (state) => void this.shown.push(state),
      onPulled: () => {},
      onSignedOut: () => void (this.signedOut = true),
    });
  }

  private async call(spec: Endpoint, input: Sent = {}): Promise<unknown> {
    const unreachable = new CallError(0, 'unreachable', 'No signal');
    const pushing = spec === syncApi.push;
    if (this.signal === 'none') throw unreachable;
    if (spec !== syncApi.pull && this.poisonId && JSON.stringify(input).includes(this.poisonId))
      throw new CallError(500, 'internal', 'The server failed');
    if (pushing && this.forgotten) {
      this.forgotten = false;
      return { results: (input.body as { changes: Change[] }).changes.map(({ id }) => ({ id, outcome: 'applied' })) };
    }
    const response = await this.client.send(spec, {
      id: input.params?.id,
      query: input.query,
      body: input.bytes ? Buffer.from(input.bytes) : input.body,
    });
    if (pushing && this.signal === 'loses-answers') throw unreachable;
    const answer = response.body && response.json();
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
  let jpegs: Map<string, ArrayBuffer>;
  let handset: Handset;

  async function start(client: Client, signal: Handset['signal'] = 'good'): Promise<Handset> {
    const started = Object.assign(new Handset(client, disk, jpegs), { signal });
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
    [w, disk, jpegs] = [await Warehouse.open(server), memoryShelf(), new Map()];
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

  test('a move that the server acknowledged, and lost in a restore, is sent again', async () => {
    await submit('none', w.move(4));
    handset.forgotten = true;
    await handset.reconnect();
    expect(handset.queue).toEqual(['waiting']);
    await handset.phone.sync();
    await expectSettledAt([6, 4, 0]);
  });

  test('with storage full, pulls leave no files behind, and signing out still clears the copy', async () => {
    const { write } = disk;
    disk.write = (key, text) => (key.startsWith('copy-') ? write(key, text) : Promise.reject(new Error('Full')));
    const before = await disk.keys();
    await push(await w.person(), w.move(1));
    await handset.phone.sync();
    expect(handset.state.trouble).toBe('storage');
    expect(await disk.keys()).toEqual(before);

    const full = disk.write;
    disk.write = write;
    await submit('none', w.move(4));
    disk.write = full;
    await handset.reconnect();
    await expect(handset.phone.close()).rejects.toThrow('Full');
    expect(await disk.keys()).toEqual([expect.stringMatching(/^outbox/)]);
    disk.write = write;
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

  describe('with a delivery', () => {
    let task: Task;
    const shoot = (bytes: Buffer = JPEG, { id } = task) => handset.phone.keepPhoto(id, new Uint8Array(bytes).buffer);
    const delivered = (photoId: string, proof: object = { name: 'Customer 1' }, { id: taskId } = task) =>
      stamp({ kind: 'delivered', taskId, photoId, ...proof });
    const statusIn = ({ present }: PhoneState) => present?.tasks.find(({ id }) => id === task.id)?.status;

    async function recordedPhoto({ id } = task): Promise<Buffer | undefined> {
      const photo = (await w.supervisor.call(tasksApi.detail, { id })).proofs.find(({ kind }) => kind === 'photo');
      return photo && (await w.supervisor.send(deliveryApi.photo, { id: photo.value })).rawPayload;
    }

    beforeEach(async () => {
      task = await w.assigned(DELIVERY);
      await submit('good', stamp({ kind: 'status', taskId: task.id, to: 'in_progress' }));
    });

    test('photos outlast a sign-out, reach their own tasks, and then leave the phone', async () => {
      const [other, otherJpeg] = [await w.assigned(DELIVERY), Buffer.from([...JPEG, 9])];
      await handset.phone.sync();
      await submit('none', delivered(await shoot()), delivered(await shoot(otherJpeg, other), undefined, other));
      expect(statusIn(handset.state)).toBe('completed');
      await handset.phone.close();
      await start(await w.person());
      expect(jpegs.size).toBe(2);
      handset = await start(w.worker);
      expect([await recordedPhoto(), await recordedPhoto(other)]).toEqual([JPEG, otherJpeg]);
      expect([handset.queue, jpegs.size]).toEqual([[], 0]);
    });

    test('a photo that was not yet handed in outlasts a restart, and a retake replaces it', async () => {
      await shoot();
      const retake = await shoot();
      handset = await start(w.worker);
      expect(handset.state.photos?.[task.id]?.id).toBe(retake);
      expect([...jpegs.keys()]).toEqual([retake]);
    });

    test.each([
      ['refused', /must be a JPEG/],
      ['lost', /no longer on this phone/],
    ])('a %s photo is explained, holds up nothing, and can be taken again', async (fault, cause) => {
      const photoId = await shoot(Buffer.from('text'));
      if (fault === 'lost') jpegs.clear();
      await submit('none', delivered(photoId), w.move(4));
      await handset.reconnect();
      await expectSettledAt([6, 4, 0], ['refused']);
      await expectKeptAndExplained(/Take it again/);
      expect(handset.state.entries[0]).toMatchObject({
        code: 'photo_missing',
        photoCause: expect.stringMatching(cause),
      });
      expect([statusIn(handset.state), handset.state.photos?.[task.id]]).toEqual(['in_progress', undefined]);
      await submit('good', delivered(await shoot()));
      expect(await recordedPhoto()).toEqual(JPEG);
    });

    test('a photo that the server always fails on is parked, and the rest are sent', async () => {
      handset.poisonId = await shoot();
      await submit('none', delivered(handset.poisonId), w.move(4));
      for (let round = 0; round <= FAILURES_BEFORE_PARKING; round++) await handset.reconnect();
      await expectSettledAt([6, 4, 0], ['parked']);
      expect(jpegs.size).toBe(1);
    });

    test('the photo of a reassigned task stays until its refused change is cleared', async () => {
      const change = delivered(await shoot());
      await submit('none', change, w.move(4));
      await w.supervisor.call(tasksApi.reassign, { id: task.id, body: { assigneeId: (await w.person()).id } });
      await handset.reconnect();
      await expectSettledAt([6, 4, 0], ['refused']);
      expect([handset.state.entries[0]?.code, jpegs.size]).toEqual(['task_reassigned', 1]);
      handset.phone.clearRefused(change.id);
      await handset.phone.sync();
      expect(jpegs.size).toBe(0);
    });

    test('a deactivated worker still hands in the photo and the changes behind it', async () => {
      const photoId = await shoot();
      await submit('none', delivered(photoId), w.move(4));
      await w.admin.call(peopleApi.update, { id: w.worker.id, body: { active: false } });
      await handset.reconnect();
      expect([handset.queue, handset.signedOut]).toEqual([['refused', 'refused'], true]);
      expect((await w.supervisor.send(deliveryApi.photo, { id: photoId })).rawPayload).toEqual(JPEG);
    });

    test('wrong codes are told but not kept, and the same photo then serves with a name', async () => {
      const photoId = await shoot();
      for (let tried = 0; tried <= MAX_CODE_TRIES; tried++) {
        await submit('good', delivered(photoId, { code: '0000' }));
        expect(handset.state.photos?.[task.id]?.codeRefusal?.code).toBe(
          tried < MAX_CODE_TRIES ? 'wrong_code' : 'code_locked',
        );
        expect(handset.queue).toEqual([]);
      }
      expect(handset.shown.map(statusIn)).not.toContain('completed');
      await submit('good', delivered(photoId));
      expect(await recordedPhoto()).toEqual(JPEG);
    });

    test('a wrong code whose answer was lost costs one try, and is told after any restart', async () => {
      await submit('loses-answers', delivered(await shoot(), { code: '0000' }));
      expect([handset.queue, statusIn(handset.state)]).toEqual([['waiting'], 'in_progress']);
      await start(w.worker);
      handset = await start(w.worker, 'none');
      expect(handset.state.photos?.[task.id]?.codeRefusal?.detail).toMatch(/4 tries left/);
      expect([handset.queue, statusIn(handset.state)]).toEqual([[], 'in_progress']);
    });

    test.each([DELIVERY.otp, '0000'])('a name given while code %s awaits its answer ends it once', async (code) => {
      const photoId = await shoot();
      await submit('loses-answers', delivered(photoId, { code }), delivered(photoId));
      await handset.reconnect();
      expect([handset.queue, statusIn(handset.state), jpegs.size]).toEqual([[], 'completed', 0]);
      expect((await w.supervisor.call(stockApi.attention, w.query)).cases).toEqual([]);
    });
  });
});
