import { binIdsOf, type Change, isStart } from '@fieldops/domain/changes/change';
import { describeChange, transfersOf } from '@fieldops/domain/changes/describe';
import type { Facts, Plan } from '@fieldops/domain/changes/facts';
import { isCodeRefusal } from '@fieldops/domain/flows/delivery-flow';
import type { User } from '@fieldops/domain/people';
import type { Refusal } from '@fieldops/domain/refusals';
import { levelChanges } from '@fieldops/domain/stock/transfers';
import type { Tx } from '../db/transaction';
import { openCase } from '../stock/cases';
import { levelOf } from '../stock/lookups';
import type { Envelope } from './envelope';

// What a change leaves in the supervisor's Needs attention list.

function caseFor(
  { id, at, json }: Envelope,
  change: Change,
  facts: Facts,
): Omit<Parameters<typeof openCase>[1], 'kind' | 'code' | 'why' | 'transfers' | 'binIds'> {
  return {
    id,
    at,
    change: json,
    siteId: facts.site.id,
    workerId: facts.actor.id,
    taskId: facts.task?.id ?? null,
    what: describeChange(change, facts),
  };
}

export async function reportRefusal(
  tx: Tx,
  envelope: Envelope,
  change: Change,
  facts: Facts,
  cause: Refusal,
): Promise<void> {
  // The worker simply tries another code.
  if (isStart(change) || isCodeRefusal(cause.code)) return;
  const transfers = transfersOf(change, facts.pastMove);
  const named = new Set([...binIdsOf(change), ...levelChanges(transfers).map(({ locationId }) => locationId)]);
  const binIds = [...named].filter((id) => facts.stock.location(id)?.siteId === facts.site.id);
  const recordable =
    binIds.length === named.size &&
    transfers.every((each) => each.fromLocationId !== each.toLocationId && facts.stock.item(each.itemId));
  await openCase(tx, {
    ...caseFor(envelope, change, facts),
    kind: 'refusal',
    code: cause.code,
    why: cause.message,
    transfers: recordable ? transfers : [],
    binIds,
  });
}

export async function reportUnreadable(
  tx: Tx,
  user: User,
  siteId: string,
  { id, at, json }: Envelope,
  cause: Refusal,
): Promise<void> {
  await openCase(tx, {
    ...{ id, at, siteId, change: json, workerId: user.id, taskId: null, transfers: [], binIds: [] },
    ...{ kind: 'refusal', code: cause.code, what: 'A change that could not be read', why: cause.message },
  });
}

export async function reportShortfall(
  tx: Tx,
  envelope: Envelope,
  change: Change,
  facts: Facts,
  plan: Plan,
): Promise<void> {
  const line =
    change.kind === 'line'
      ? plan.task?.lines.find(({ id, state }) => id === change.lineId && state === 'short')
      : undefined;
  const [binId, itemId] =
    change.kind === 'shortfall' ? [change.locationId, change.itemId] : [line?.fromLocationId, line?.itemId];
  if (!binId || !itemId) return;
  const record = `The record says ${await levelOf(tx.db, binId, itemId)}.`;
  const why = line ? `${line.expectedQty - line.doneQty} short: ${line.shortReason}. ${record}` : record;
  await openCase(tx, {
    ...caseFor(envelope, change, facts),
    kind: 'shortfall',
    code: null,
    why,
    transfers: [],
    binIds: [binId],
  });
}
