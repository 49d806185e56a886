import { catalogIndex, itemDirectory, locationDirectory } from '../barcode/catalog-index';
import type { Item, Location } from '../catalog';
import type { Facts } from '../changes/facts';
import type { Claim, Floor } from '../stock/floor';
import { levelChanges, levelKey, totalUnits, type Transfer } from '../stock/transfers';
import type { Task, TaskLine, TaskType } from '../tasks/task';

export const item = (name: string, barcode: string = name): Item => ({
  id: name,
  sku: name,
  name,
  barcode,
  unit: 'each',
});

export function bin(code: string, given: Partial<Location> = {}): Location {
  return { id: code, siteId: 'site', code, barcode: code, pathOrder: 0, capacity: null, blocked: false, ...given };
}

/** A carton label for 12 of Tape. */
export const CARTON = ']C101040063813339313012';

const ITEMS = itemDirectory([item('Tape', '4006381333931'), item('Glue')]);
const BINS = locationDirectory([
  bin('A'),
  bin('B'),
  bin('C'),
  bin('SMALL', { capacity: 3 }),
  bin('SHUT', { blocked: true }),
]);

/** A site in memory. Each record's id is its name. */
export class TestFloor implements Floor {
  readonly siteId = 'site';
  readonly index = catalogIndex(ITEMS, BINS);
  readonly claims: Claim[] = [];
  private readonly levels = new Map<string, number>();

  constructor(inA: Record<string, number>) {
    for (const [itemId, qty] of Object.entries(inA)) this.levels.set(levelKey('A', itemId), qty);
  }

  item = (id: string) => ITEMS.byId.get(id);
  location = (id: string) => BINS.byId.get(id);
  locations = () => [...BINS.byId.values()];
  onHand = (binId: string, itemId: string) => this.levels.get(levelKey(binId, itemId)) ?? 0;
  unitsIn = (binId: string) => totalUnits(this.contents(binId));
  contents = (binId: string) =>
    [...ITEMS.byId.keys()].map((itemId) => ({ itemId, qty: this.onHand(binId, itemId) })).filter(({ qty }) => qty > 0);
  whereabouts = (itemId: string) =>
    this.locations()
      .map((location) => ({ location, qty: this.onHand(location.id, itemId) }))
      .filter(({ qty }) => qty > 0);
  claimsOn = (binId: string, itemId: string) =>
    this.claims.filter((claim) => claim.locationId === binId && claim.itemId === itemId);

  apply(transfers: Transfer[]): void {
    for (const { locationId, itemId, delta } of levelChanges(transfers)) {
      this.levels.set(levelKey(locationId, itemId), this.onHand(locationId, itemId) + delta);
    }
  }
}

export function factsWith(inA: Record<string, number>): Facts & { stock: TestFloor } {
  return {
    at: 0,
    stock: new TestFloor(inA),
    site: { id: 'site', name: 'Site', kind: 'warehouse', lat: 0, lng: 0, addressText: '' },
    actor: {
      id: 'worker',
      phone: '',
      displayName: 'Worker',
      role: 'worker',
      roleRequested: null,
      siteIds: ['site'],
      skills: ['warehouse'],
      available: true,
      active: true,
      pushToken: null,
      createdAt: '',
    },
  };
}

export type LinePlan = [itemId: string, from: string | null, to: string | null, qty: number];

export function taskWith(type: TaskType, plans: LinePlan[]): Task {
  const lines = plans.map(([itemId, from, to, expectedQty], index): TaskLine => ({
    id: `line${index + 1}`,
    taskId: 'task',
    itemId,
    itemName: itemId,
    sku: itemId,
    packageBarcode: null,
    fromLocationId: from,
    fromCode: from,
    toLocationId: to,
    toCode: to,
    expectedQty,
    doneQty: 0,
    shortReason: null,
    state: 'pending',
  }));
  return {
    id: 'task',
    number: 1,
    siteId: 'site',
    type,
    status: 'assigned',
    title: '',
    where: '',
    assigneeId: 'worker',
    assigneeName: 'Worker',
    createdBy: 'supervisor',
    dueAt: '',
    version: 1,
    lines,
    lineCount: lines.length,
    linesFinished: 0,
    customerName: null,
    customerPhone: null,
    destAddress: null,
    destLat: null,
    destLng: null,
    arrivedAt: null,
    createdAt: '',
    updatedAt: '',
  };
}
