import { type Pull, type PullRequest, syncApi } from '@fieldops/domain/api/sync';
import type { Item, Location, Site } from '@fieldops/domain/catalog';
import { type Change, changeSchema, type Outcome } from '@fieldops/domain/changes/change';
import type { User } from '@fieldops/domain/people';
import { type Task, type TaskLine, withLines } from '@fieldops/domain/tasks/task';
import axios from 'axios';

const AT = '2026-01-05T08:00:00.000Z';
const SITE: Site = { id: 'site', name: 'North', kind: 'warehouse', lat: 0, lng: 0, addressText: '' };
const bin = (code: string, pathOrder: number): Location => ({
  id: `bin-${code}`,
  siteId: SITE.id,
  code,
  barcode: code,
  pathOrder,
  capacity: null,
  blocked: false,
});

export const SOURCE = bin('A-01', 1);
export const DESTINATION = bin('B-02', 2);
export const TAPE: Item = { id: 'tape', sku: 'TAPE-48', name: 'Packing tape', barcode: '4006381333931', unit: 'each' };
export const WORKER: User = {
  id: 'worker',
  phone: '+12025550123',
  displayName: 'Worker 1',
  role: 'worker',
  roleRequested: null,
  siteIds: [SITE.id],
  skills: ['warehouse'],
  available: true,
  active: true,
  pushToken: null,
  createdAt: AT,
};

const LINE: TaskLine = {
  id: 'line',
  taskId: 'task',
  itemId: TAPE.id,
  itemName: TAPE.name,
  sku: TAPE.sku,
  packageBarcode: null,
  fromLocationId: SOURCE.id,
  fromCode: SOURCE.code,
  toLocationId: DESTINATION.id,
  toCode: DESTINATION.code,
  expectedQty: 4,
  doneQty: 0,
  shortReason: null,
  state: 'pending',
};
export const TASK: Task = {
  id: LINE.taskId,
  number: 1,
  siteId: SITE.id,
  type: 'move',
  status: 'assigned',
  title: 'Move 4 × Packing tape',
  where: 'A-01 → B-02',
  assigneeId: WORKER.id,
  assigneeName: WORKER.displayName,
  createdBy: 'supervisor',
  dueAt: AT,
  version: 1,
  lineCount: 1,
  linesFinished: 0,
  customerName: null,
  customerPhone: null,
  destAddress: null,
  destLat: null,
  destLng: null,
  arrivedAt: null,
  createdAt: AT,
  updatedAt: AT,
  lines: [LINE],
};

/** Answers the app's HTTP calls for one task: move 4 of the source's 10. It checks no rule; the API tests do that. */
export class OneMoveServer {
  reachable = true;
  readonly received: Change[] = [];

  constructor() {
    axios.defaults.adapter = async (config) => {
      if (!this.reachable) throw new Error('Network Error');
      const data = this.answer(config.url, JSON.parse(config.data ?? '{}'));
      return { data, status: 200, statusText: 'OK', headers: {}, config };
    };
    // The socket never opens, so the app falls back on polling.
    Object.assign(globalThis, {
      WebSocket: class {
        close(): void {}
      },
    });
  }

  private answer(path: string | undefined, body: PullRequest & { changes: unknown[] }): object {
    if (path === syncApi.health.path) return { ready: true, demo: false };
    if (path === syncApi.pull.path) return this.pull(body);
    if (path !== syncApi.push.path) throw new Error(`No answer for ${path}`);
    const changes = body.changes.map((change) => changeSchema.parse(change));
    this.received.push(...changes);
    return { results: changes.map(applied) };
  }

  private pull({ changeIds }: PullRequest): Pull {
    const revision = this.received.length + 1;
    const moved = this.received.reduce((sum, change) => sum + (change.kind === 'line' ? change.qty : 0), 0);
    const task: Task =
      moved > 0
        ? { ...withLines(TASK, [{ ...LINE, doneQty: moved, state: 'done' }]), status: 'completed' }
        : { ...TASK, status: this.received.length > 0 ? 'in_progress' : 'assigned' };
    return {
      reset: false,
      remaining: 0,
      cursors: { epoch: 'test', items: 1, sites: { [SITE.id]: revision } },
      delta: {
        items: [TAPE],
        removedItemIds: [],
        sites: [
          {
            siteId: SITE.id,
            locations: [SOURCE, DESTINATION],
            removedLocationIds: [],
            claims: [],
            levels: [
              [SOURCE.id, TAPE.id, 10 - moved],
              [DESTINATION.id, TAPE.id, moved],
            ],
          },
        ],
      },
      work: { tag: `${revision}`, me: WORKER, sites: [SITE], tasks: [task], releases: [], cases: [] },
      pool: { tag: 'empty', tasks: [] },
      outcomes: this.received.filter(({ id }) => changeIds.includes(id)).map(applied),
    };
  }
}

function applied({ id }: Change): Outcome {
  return { id, outcome: 'applied' };
}
