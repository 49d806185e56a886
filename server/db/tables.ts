import type { Site } from '@fieldops/domain/catalog';
import type { Outcome } from '@fieldops/domain/changes/change';
import type { PlaceFlag } from '@fieldops/domain/geo';
import type { Role } from '@fieldops/domain/people';
import type { Case, SettleAction } from '@fieldops/domain/stock/cases';
import type { CountEntry, MovementKind } from '@fieldops/domain/stock/ledger';
import type { Proof, TaskLine, TaskStatus, TaskType } from '@fieldops/domain/tasks/task';
import type { Generated, Kysely } from 'kysely';

// Both databases hold times as ISO text in UTC, booleans as 0 or 1, and lists as JSON text.
export type Bit = 0 | 1;

export function bit(value: boolean | undefined): Bit {
  return value ? 1 : 0;
}

export interface Tables {
  revisions: { scope: string; revision: number };
  users: {
    id: string;
    phone: string;
    displayName: string;
    role: Role;
    roleRequested: Role | null;
    siteIds: string;
    skills: string;
    available: Bit;
    active: Bit;
    pushToken: string | null;
    createdAt: string;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
  signInCodes: { phone: string; codeHash: string; tries: number; expiresAt: string };
  rateLimits: { key: string; hits: number; expiresAt: string };
  sites: Site & { archived: Bit };
  locations: {
    id: string;
    siteId: string;
    code: string;
    codeKey: string;
    barcode: string;
    barcodeKey: string;
    pathOrder: number;
    capacity: number | null;
    blocked: Bit;
    archived: Bit;
    revision: number;
  };
  items: {
    id: string;
    sku: string;
    skuKey: string;
    name: string;
    barcode: string;
    barcodeKey: string;
    unit: string;
    searchKey: string;
    archived: Bit;
    revision: number;
  };
  addresses: { searchKey: string; address: string; lat: number; lng: number };
  importSteps: { id: Generated<number>; step: string };
  stockLevels: { locationId: string; itemId: string; siteId: string; qty: number; updatedAt: string; revision: number };
  movements: {
    id: Generated<number>;
    siteId: string;
    kind: MovementKind;
    changeId: string | null;
    itemId: string;
    fromLocationId: string | null;
    toLocationId: string | null;
    qty: number;
    actorId: string;
    taskId: string | null;
    typed: Bit;
    flag: PlaceFlag | null;
    note: string | null;
    at: string;
    arrivedAt: string;
  };
  changes: {
    id: string;
    userId: string;
    siteId: string | null;
    fingerprint: string;
    outcome: Outcome['outcome'];
    code: string | null;
    detail: string | null;
    taskId: string | null;
    lineId: string | null;
    undoneBy: string | null;
    at: string;
  };
  cases: {
    id: string;
    siteId: string;
    kind: Case['kind'];
    code: string | null;
    what: string;
    why: string;
    workerId: string;
    taskId: string | null;
    change: string;
    transfers: string;
    binIds: string;
    at: string;
    settleAction: SettleAction | null;
    settleNote: string | null;
    settledBy: string | null;
    settledAt: string | null;
  };
  overrides: { userId: string; scope: string; note: string; at: string };
  tasks: {
    id: string;
    number: number;
    siteId: string;
    type: TaskType;
    status: TaskStatus;
    title: string;
    where: string;
    assigneeId: string | null;
    createdBy: string;
    dueAt: string;
    version: number;
    lineCount: number;
    linesFinished: number;
    customerName: string | null;
    customerPhone: string | null;
    destAddress: string | null;
    destKey: string | null;
    destLat: number | null;
    destLng: number | null;
    arrivedAt: string | null;
    otp: string | null;
    otpTries: number;
    createdAt: string;
    updatedAt: string;
  };
  taskLines: Omit<TaskLine, 'itemName' | 'sku' | 'fromCode' | 'toCode'> & {
    siteId: string;
    position: number;
    claimedQty: number;
    removed: Bit;
    revision: number;
  };
  taskEvents: {
    id: Generated<number>;
    taskId: string;
    actorId: string;
    fromStatus: TaskStatus | null;
    toStatus: TaskStatus;
    note: string | null;
    flag: PlaceFlag | null;
    overrideNote: string | null;
    /** The worker who lost the task by this event. */
    releasedId: string | null;
    at: string;
  };
  countEntries: {
    id: string;
    siteId: string;
    taskId: string;
    locationId: string;
    itemId: string;
    countedQty: number;
    systemQty: number;
    state: CountEntry['state'];
    countedBy: string;
    countedAt: string;
    /** By the counter's own clock. */
    phoneAt: string;
  };
  proofs: Omit<Proof, 'photoPath'>;
  photos: { id: string; taskId: string; uploadedBy: string; bytes: Buffer; createdAt: string };
  pings: { taskId: string; userId: string; lat: number; lng: number; at: string };
}

export type Db = Kysely<Tables>;
