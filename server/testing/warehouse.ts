import { randomUUID } from 'node:crypto';
import { catalogApi } from '@fieldops/domain/api/catalog';
import { deliveryApi } from '@fieldops/domain/api/delivery';
import { stockApi } from '@fieldops/domain/api/stock';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import type { Item, Location, Site } from '@fieldops/domain/catalog';
import type { Change, Intent, Outcome } from '@fieldops/domain/changes/change';
import { DAY_MS, MINUTE_MS } from '@fieldops/domain/limits';
import type { User } from '@fieldops/domain/people';
import type { Task } from '@fieldops/domain/tasks/task';
import type { TaskInput } from '@fieldops/domain/tasks/task-input';
import { startSession } from '../auth/sessions';
import { iso } from '../db/time';
import { createUser } from '../people/users';
import { adjustment, postEntries } from '../stock/ledger';
import { Client, type TestServer } from './server';

export const HERE = { lat: 52.37, lng: 4.89 };
export const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);
export const DELIVERY = {
  type: 'delivery',
  lines: [{ packageBarcode: 'PKG-1' }],
  customerName: 'Dana Customer',
  customerPhone: '+12025550177',
  destAddress: '1 Quay Street',
  destLat: HERE.lat,
  destLng: HERE.lng,
  otp: '7391',
} satisfies Partial<TaskInput>;

let serial = 0;

export const times = <Each>(count: number, make: (index: number) => Each): Each[] =>
  Array.from({ length: count }, (_, index) => make(index));

export function stamp(intent: Intent, minutesAgo: number = 0): Change {
  return { ...intent, id: randomUUID(), at: iso(Date.now() - minutesAgo * MINUTE_MS) };
}

export async function push(who: Client, ...changes: unknown[]): Promise<Outcome[]> {
  return (await who.call(syncApi.push, { body: { sentAt: iso(), changes } })).results;
}

/** Each change's refusal code, or "applied". */
export async function fates(who: Client, ...changes: unknown[]): Promise<string[]> {
  return (await push(who, ...changes)).map(({ code, outcome }) => code ?? outcome);
}

export async function uploadPhoto(who: Client, task: Task, bytes: Buffer = JPEG): Promise<string> {
  const id = randomUUID();
  await who.call(deliveryApi.uploadPhoto, { id, query: { taskId: task.id }, body: bytes });
  return id;
}

async function signedIn(server: TestServer, given: Partial<User>): Promise<Client> {
  const user = await createUser(server.store.db, { phone: `+1303555${String(++serial).padStart(4, '0')}`, ...given });
  return new Client(server, (await startSession(server.store.db, user)).token, user.id);
}

/** A site of its own for one test: bins A, B and C, with some tape in A since yesterday. */
export class Warehouse {
  admin!: Client;
  supervisor!: Client;
  worker!: Client;
  site!: Site;
  item!: Item;
  a!: Location;
  b!: Location;
  c!: Location;

  private constructor(private readonly server: TestServer) {}

  static async open(server: TestServer, unitsInA: number = 10): Promise<Warehouse> {
    const w = new Warehouse(server);
    w.admin = await signedIn(server, { role: 'admin' });
    w.site = await w.admin.call(catalogApi.createSite, {
      body: { name: `Site ${++serial}`, kind: 'warehouse', addressText: `${serial} Dock Road`, ...HERE },
    });
    w.item = await w.admin.call(catalogApi.createItem, { body: { sku: `TAPE-${serial}`, name: 'Tape' } });
    [w.a, w.b, w.c] = [await w.bin('A'), await w.bin('B'), await w.bin('C')];
    [w.supervisor, w.worker] = [await w.person({ role: 'supervisor' }), await w.person()];
    await w.stock(w.a, unitsInA);
    return w;
  }

  person(given: Partial<User> = {}): Promise<Client> {
    return signedIn(this.server, { siteIds: [this.site.id], skills: ['warehouse', 'delivery'], ...given });
  }

  bin(code: string, given: Partial<Location> = {}): Promise<Location> {
    return this.admin.call(catalogApi.createLocation, { body: { siteId: this.site.id, code, ...given } });
  }

  async stock(bin: Location, qty: number): Promise<void> {
    const origin = { kind: 'opening', actorId: this.admin.id, at: iso(Date.now() - DAY_MS) } as const;
    await this.server.store.write((tx) =>
      postEntries(tx, this.site.id, [{ ...adjustment(bin.id, this.item.id, qty), ...origin }]),
    );
  }

  /** The tape in A, B and C. */
  async levels(): Promise<number[]> {
    const { levels } = await this.supervisor.call(stockApi.levels, { query: { itemId: this.item.id } });
    return [this.a, this.b, this.c].map(({ id }) => levels.find(({ locationId }) => locationId === id)?.qty ?? 0);
  }

  move(qty: number, from: Location = this.a, to: Location = this.b, minutesAgo: number = 0): Change {
    const items = [{ itemId: this.item.id, qty }];
    return stamp({ kind: 'move', fromLocationId: from.id, toLocationId: to.id, items }, minutesAgo);
  }

  /** Unless told otherwise, an open task to move 10 from A to B. */
  taskInput(given: Partial<TaskInput> = {}): TaskInput {
    const lines = [{ itemId: this.item.id, fromLocationId: this.a.id, toLocationId: this.b.id, expectedQty: 10 }];
    return { siteId: this.site.id, type: 'move', dueAt: iso(Date.now() + DAY_MS), lines, ...given };
  }

  task(given: Partial<TaskInput> = {}): Promise<Task> {
    return this.supervisor.call(tasksApi.create, { body: this.taskInput(given) });
  }

  assigned(given: Partial<TaskInput> = {}): Promise<Task> {
    return this.task({ assigneeId: this.worker.id, ...given });
  }

  line(task: Task, qty: number, given: object = {}): Change {
    const { id: lineId, fromLocationId, toLocationId } = task.lines[0]!;
    const bins = { fromLocationId: fromLocationId ?? undefined, toLocationId: toLocationId ?? undefined };
    return stamp({ kind: 'line', taskId: task.id, lineId, itemId: this.item.id, qty, ...bins, ...given });
  }

  /** Has someone else count A, and gives the entry's id. */
  async countA(countedQty: number, minutesAgo: number): Promise<string> {
    const counter = await this.person();
    const task = await this.task({ type: 'reconcile', assigneeId: counter.id, lines: [{ fromLocationId: this.a.id }] });
    const entries = [{ locationId: this.a.id, itemId: this.item.id, countedQty }];
    await push(counter, stamp({ kind: 'counts', taskId: task.id, entries }, minutesAgo));
    return (await this.supervisor.call(tasksApi.detail, { id: task.id })).counts[0]!.id;
  }

  get query(): { query: { siteId: string } } {
    return { query: { siteId: this.site.id } };
  }
}
