import { randomUUID } from 'node:crypto';
import { catalogApi } from '@fieldops/domain/api/catalog';
import { peopleApi } from '@fieldops/domain/api/people';
import { stockApi } from '@fieldops/domain/api/stock';
import { syncApi } from '@fieldops/domain/api/sync';
import { type TaskDetail, tasksApi } from '@fieldops/domain/api/tasks';
import type { Intent } from '@fieldops/domain/changes/change';
import type { Role } from '@fieldops/domain/people';
import type { Movement } from '@fieldops/domain/stock/ledger';
import type { Task } from '@fieldops/domain/tasks/task';
import type { LineInput, TaskInput } from '@fieldops/domain/tasks/task-input';
import { expect } from '@playwright/test';
import { type Account, createAccount } from './account';
import type { Server } from './server';

export const BIN_A = 'A-01-02';
export const BIN_B = 'B-04-01';
export const TAPE = { sku: 'TAPE-48', name: 'Packing tape', barcode: '4006381333931' };
export const SITE_PLACE = { lat: 38.9, lng: -77.03 };
export const PACKAGES = ['PKG-1001', 'PKG-1002'] as const;
/** About 1.1 km north of the site. */
export const DELIVERY = {
  customerName: 'Customer 1',
  customerPhone: '+12025550177',
  destAddress: '12 Quay Street',
  destLat: 38.91,
  destLng: -77.03,
  otp: '4821',
};

export interface Warehouse {
  siteId: string;
  /** With both skills. */
  hire(name: string, role?: Role): Promise<Account>;
  /** Ten of the item into bin A; in the open pool unless given to someone. */
  putawayTask(assignee?: Account): Promise<Task>;
  /** Stocks bin A with ten, and asks for four of them in bin B. */
  moveTask(assignee: Account): Promise<Task>;
  /** Collects `PACKAGES` from the site. */
  pickupTask(assignee?: Account): Promise<Task>;
  /** Takes the first of `PACKAGES` to the customer of `DELIVERY`, but for what is `given`. */
  deliveryTask(assignee?: Account, given?: Partial<TaskInput>): Promise<Task>;
  task(id: string): Promise<TaskDetail>;
  stock(): Promise<Record<string, number>>;
  moves(): Promise<Movement[]>;
}

/** Makes a worker's changes without their phone. All must apply. */
export async function send({ call }: Account, ...intents: Intent[]): Promise<void> {
  const at = new Date().toISOString();
  const { results } = await call(syncApi.push, {
    body: { sentAt: at, changes: intents.map((intent) => ({ ...intent, id: randomUUID(), at })) },
  });
  expect(results.filter(({ outcome }) => outcome !== 'applied')).toEqual([]);
}

/** One site with two empty bins and one item. */
export async function createWarehouse(server: Server, admin: Account): Promise<Warehouse> {
  const { call } = admin;
  const { id: siteId } = await call(catalogApi.createSite, {
    body: { name: 'North Warehouse', kind: 'warehouse', ...SITE_PLACE, addressText: '1 Dock Road' },
  });
  const binA = await call(catalogApi.createLocation, { body: { siteId, code: BIN_A } });
  const binB = await call(catalogApi.createLocation, { body: { siteId, code: BIN_B } });
  const { id: itemId } = await call(catalogApi.createItem, { body: TAPE });
  let hired = 0;

  const post = (plan: Partial<TaskInput>, assignee?: Account): Promise<Task> =>
    call(tasksApi.create, {
      body: { siteId, dueAt: new Date(Date.now() + 3_600_000).toISOString(), assigneeId: assignee?.id, ...plan },
    });
  const createTask = (type: Task['type'], line: LineInput, assignee?: Account): Promise<Task> =>
    post({ type, lines: [{ itemId, ...line }] }, assignee);
  const putawayTask = (assignee?: Account): Promise<Task> =>
    createTask('putaway', { toLocationId: binA.id, expectedQty: 10 }, assignee);

  const stockBinA = async (): Promise<void> => {
    const { id: taskId, lines } = await putawayTask(admin);
    await send(
      admin,
      { kind: 'status', taskId, to: 'in_progress' },
      { kind: 'line', taskId, lineId: lines[0]?.id ?? '', qty: 10, itemId, toLocationId: binA.id },
      { kind: 'status', taskId, to: 'completed' },
    );
  };

  return {
    siteId,
    putawayTask,
    pickupTask: (assignee) =>
      post({ type: 'pickup', lines: PACKAGES.map((packageBarcode) => ({ packageBarcode })) }, assignee),
    deliveryTask: (assignee, given) =>
      post({ type: 'delivery', lines: [{ packageBarcode: PACKAGES[0] }], ...DELIVERY, ...given }, assignee),
    hire: async (name, role = 'worker') => {
      const person = await createAccount(server, `+1202555011${hired++}`, name);
      await call(peopleApi.update, {
        id: person.id,
        body: { role, siteIds: [siteId], skills: ['warehouse', 'delivery'] },
      });
      return person;
    },
    moveTask: async (assignee) => {
      await stockBinA();
      return createTask('move', { fromLocationId: binA.id, toLocationId: binB.id, expectedQty: 4 }, assignee);
    },
    task: (id) => call(tasksApi.detail, { id }),
    stock: async () => {
      const { locations } = await call(catalogApi.locations, { query: { siteId } });
      return Object.fromEntries(locations.map(({ code, units }) => [code, units]));
    },
    moves: async () =>
      (await call(stockApi.movements, { query: { siteId } })).movements.filter(({ kind }) => kind === 'move'),
  };
}
