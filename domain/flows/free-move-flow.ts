import type { Location } from '../catalog';
import type { Intent } from '../changes/change';
import type { Facts } from '../changes/facts';
import { previewIntent } from '../changes/plan';
import { MAX_MOVE_ITEMS, MAX_QTY } from '../limits';
import { canMoveStock } from '../people';
import { orRefusal, Refusal, refusal } from '../refusals';
import { type Claim, claimsAtRisk, type Floor } from '../stock/floor';
import { binCode, describeLoad } from '../stock/transfers';
import { taskLabel } from '../tasks/task';
import {
  type Attempts,
  couldNotScan,
  hit,
  mismatch,
  missed,
  NO_ATTEMPTS,
  type Prompt,
  refused,
  right,
  type ScanEvent,
  type Step,
  unknownCode,
} from './verdict';

// The step machine of a move with no task: a bin, any of its items, then the destination.

export interface Load {
  itemId: string;
  qty: number;
}

export interface FreeMoveDraft extends Attempts {
  sourceId: string;
  /** The item that was touched last comes first. */
  carried: Load[];
  /** A scanned destination that waits for the worker to confirm taking promised stock. */
  heldDestinationId: string | null;
}

export type FreeMoveEvent =
  | ScanEvent
  | { type: 'quantity'; itemId: string; qty: number }
  | { type: 'everything' }
  | { type: 'put-back' }
  | { type: 'take-promised'; confirmed: boolean };

export type FloorFacts = Facts & { stock: Floor };

export function startFreeMove(sourceId: string, typed: boolean = false): FreeMoveDraft {
  return { ...NO_ATTEMPTS, typed, sourceId, carried: [], heldDestinationId: null };
}

export function promptForFreeMove(draft: FreeMoveDraft, floor: Floor): Prompt {
  if (draft.carried.length > 0) return { title: 'Scan the destination', detail: describeLoad(floor, draft.carried) };
  const bin = binCode(floor, draft.sourceId);
  if (floor.unitsIn(draft.sourceId) === 0) return { title: 'Scan another bin', detail: `${bin} is empty` };
  return { title: 'Scan an item to move it', detail: `From ${bin}. Or tap its row.` };
}

export function brokenClaims(draft: FreeMoveDraft, floor: Floor): Claim[] {
  return draft.carried.flatMap(({ itemId, qty }) => claimsAtRisk(floor, draft.sourceId, itemId, qty));
}

export function describeClaims(claims: readonly Claim[]): string {
  const named = claims
    .slice(0, 3)
    .map((claim) => `${claim.qty} promised to ${taskLabel(claim.taskType, claim.taskNumber)}`);
  return named.join(', ') + (claims.length > 3 ? ` and ${claims.length - 3} more` : '');
}

/** A bin can hold more of an item than one entry may carry. */
function withinQtyLimit({ itemId, qty }: Load): Load[] {
  return Array.from({ length: Math.ceil(qty / MAX_QTY) }, (_, part) => ({
    itemId,
    qty: Math.min(MAX_QTY, qty - part * MAX_QTY),
  }));
}

function carrying(draft: FreeMoveDraft, carried: Load[], { actor }: FloorFacts): Step<FreeMoveDraft> {
  if (!canMoveStock(actor))
    return { draft, verdict: refused(refusal('not_allowed', 'Moving stock needs the warehouse skill.')) };
  if (carried.flatMap(withinQtyLimit).length > MAX_MOVE_ITEMS) {
    return { draft, verdict: refused(refusal('too_large', `${MAX_MOVE_ITEMS} items in one move`)) };
  }
  return { draft: { ...draft, carried, heldDestinationId: null } };
}

function setQuantity(draft: FreeMoveDraft, itemId: string, qty: number, facts: FloorFacts): Step<FreeMoveDraft> {
  const { stock } = facts;
  const onHand = stock.onHand(draft.sourceId, itemId);
  if (qty > onHand && qty > carriedQty(draft, itemId)) {
    const [bin, item] = [binCode(stock, draft.sourceId) ?? '', stock.item(itemId)?.name ?? ''];
    return { draft, verdict: refused(refusal('not_enough_stock', bin, item, onHand)) };
  }
  const others = draft.carried.filter((load) => load.itemId !== itemId);
  return carrying(draft, qty > 0 ? [{ itemId, qty }, ...others] : others, facts);
}

function carriedQty(draft: FreeMoveDraft, itemId: string): number {
  return draft.carried.find((load) => load.itemId === itemId)?.qty ?? 0;
}

function post(draft: FreeMoveDraft, toLocationId: string, facts: FloorFacts): Step<FreeMoveDraft> {
  const items = draft.carried.flatMap(withinQtyLimit);
  const intent: Intent = {
    kind: 'move',
    fromLocationId: draft.sourceId,
    toLocationId,
    items,
    typed: draft.typed || undefined,
  };
  const plan = orRefusal(() => previewIntent(intent, facts));
  if (plan instanceof Refusal) return missed({ ...draft, heldDestinationId: null }, refused(plan));
  return {
    draft: startFreeMove(draft.sourceId),
    intent,
    verdict: right(`Moved ${describeLoad(facts.stock, draft.carried)}`),
  };
}

function scanBin(draft: FreeMoveDraft, bin: Location, typed: boolean, facts: FloorFacts): Step<FreeMoveDraft> {
  if (draft.carried.length === 0) return { draft: startFreeMove(bin.id, typed), verdict: right(bin.code) };
  const step = post({ ...draft, typed: draft.typed || typed }, bin.id, facts);
  if (!step.intent) return { ...step, draft: { ...step.draft, typed: draft.typed } };
  const claims = brokenClaims(draft, facts.stock);
  if (claims.length === 0) return step;
  return {
    draft: { ...hit(draft, typed), heldDestinationId: bin.id },
    verdict: { tone: 'warning', title: 'This stock is promised', detail: describeClaims(claims) },
  };
}

export function stepFreeMove(draft: FreeMoveDraft, event: FreeMoveEvent, facts: FloorFacts): Step<FreeMoveDraft> {
  switch (event.type) {
    case 'cannot-scan':
      return couldNotScan(draft);
    case 'quantity':
      return setQuantity(draft, event.itemId, event.qty, facts);
    case 'everything':
      return carrying(draft, facts.stock.contents(draft.sourceId), facts);
    case 'put-back':
      return { draft: startFreeMove(draft.sourceId) };
    case 'take-promised':
      if (event.confirmed && draft.heldDestinationId) return post(draft, draft.heldDestinationId, facts);
      return { draft: { ...draft, heldDestinationId: null } };
    case 'scan': {
      const { scan, typed } = event;
      if (scan.kind === 'location') return scanBin(draft, scan.location, typed, facts);
      if (scan.kind === 'unknown')
        return missed(draft, draft.carried.length > 0 ? mismatch(scan, 'the destination bin') : unknownCode(scan));
      const step = setQuantity(draft, scan.item.id, carriedQty(draft, scan.item.id) + (scan.qty ?? 1), facts);
      return step.verdict
        ? missed(draft, step.verdict)
        : { draft: hit(step.draft, typed), verdict: right(scan.item.name) };
    }
  }
}
