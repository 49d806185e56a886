import { deliveryApi } from '@fieldops/domain/api/delivery';
import { type Pull, type PullRequest, syncApi } from '@fieldops/domain/api/sync';
import { type Change, changeSchema, type Outcome, taskIdOf } from '@fieldops/domain/changes/change';
import { planChange } from '@fieldops/domain/changes/plan';
import type { Task } from '@fieldops/domain/tasks/task';
import { factsWith, taskWith } from '@fieldops/domain/testing/floor';
import axios from 'axios';

const AT = '2026-01-05T08:00:00.000Z';
const FACTS = factsWith({});
export const COURIER = FACTS.actor;
export const HUB = { ...FACTS.site, name: 'North Hub', addressText: '1 Dock Road', lat: 38.9, lng: -77.03 };

function carrying(type: Task['type'], given: Partial<Task>): Task {
  const task = taskWith(type, [['', null, null, 1]]);
  const lines = task.lines.map((line) => ({ ...line, itemId: null, itemName: null, packageBarcode: 'PKG-1' }));
  return { ...task, id: type, dueAt: AT, lines, ...given };
}

export const PICKUP = carrying('pickup', { title: 'Collect 1 package' });
export const DELIVERY = carrying('delivery', {
  title: 'Deliver 1 package',
  customerName: 'Customer 1',
  customerPhone: '+1 (202) 555-0177',
  destAddress: '12 Quay Street (rear) & yard',
  destLat: 38.91,
  destLng: -77.03,
});

/** Answers the app's HTTP calls for one pickup and one delivery, by the domain's rules. It checks no proof. */
export class CourierServer {
  tasks = [PICKUP, DELIVERY];
  readonly received: Change[] = [];
  readonly photos = new Map<string, ArrayBuffer>();

  constructor() {
    axios.defaults.adapter = async (config) => {
      const { url = '', method, data } = config;
      const answer = method === 'put' ? void this.photos.set(url, data) : this.answer(url, JSON.parse(data ?? '{}'));
      return { data: answer, status: 200, statusText: 'OK', headers: {}, config };
    };
    // The socket never opens, so the app falls back on polling.
    Object.assign(globalThis, {
      WebSocket: class {
        close(): void {}
      },
    });
  }

  private answer(path: string, body: PullRequest & { changes: unknown[] }): object {
    if (path === syncApi.health.path) return { ready: true, demo: false };
    if (path === syncApi.pull.path) return this.pull(body);
    if (path === syncApi.push.path)
      return { results: body.changes.map((each) => this.apply(changeSchema.parse(each))) };
    if (path === deliveryApi.route.path.replace(':id', DELIVERY.id)) return { metres: 28_000, minutes: 70 };
    throw new Error(`No answer for ${path}`);
  }

  private apply(change: Change): Outcome {
    this.received.push(change);
    this.tasks = this.tasks.map(
      (task) => (task.id === taskIdOf(change) && planChange(change, { ...FACTS, site: HUB, task }).task) || task,
    );
    return { id: change.id, outcome: 'applied' };
  }

  private pull({ changeIds }: PullRequest): Pull {
    const site = { siteId: HUB.id, locations: [], removedLocationIds: [], claims: [], levels: [] };
    return {
      reset: false,
      remaining: 0,
      cursors: { epoch: 'test', items: 1, sites: { [HUB.id]: 1 } },
      delta: { items: [], removedItemIds: [], sites: [site] },
      work: { tag: `${this.received.length}`, me: COURIER, sites: [HUB], tasks: this.tasks, releases: [], cases: [] },
      pool: { tag: 'empty', tasks: [] },
      outcomes: this.received.filter(({ id }) => changeIds.includes(id)).map(({ id }) => ({ id, outcome: 'applied' })),
    };
  }
}
