import { refusal } from '@fieldops/domain/refusals';
import { binAtSite, knownItem } from '@fieldops/domain/stock/transfers';
import { claimedQty } from '@fieldops/domain/tasks/states';
import { hasWork, type Task, type TaskLine } from '@fieldops/domain/tasks/task';
import { LINE_FIELDS, type LineInput } from '@fieldops/domain/tasks/task-input';
import { newId } from '../db/ids';
import { inserter } from '../db/prepared';
import type { Tx } from '../db/transaction';
import { SiteStock } from '../stock/site-stock';

const upsertLines = inserter('taskLines', (insert) =>
  insert.onConflict((conflict) =>
    conflict.column('id').doUpdateSet((eb) => ({
      position: eb.ref('excluded.position'),
      itemId: eb.ref('excluded.itemId'),
      packageBarcode: eb.ref('excluded.packageBarcode'),
      fromLocationId: eb.ref('excluded.fromLocationId'),
      toLocationId: eb.ref('excluded.toLocationId'),
      expectedQty: eb.ref('excluded.expectedQty'),
      state: eb.ref('excluded.state'),
      claimedQty: eb.ref('excluded.claimedQty'),
      revision: eb.ref('excluded.revision'),
    })),
  ),
);

const PLAN_FIELDS = ['itemId', 'packageBarcode', 'fromLocationId', 'toLocationId', 'expectedQty'] as const;

function lineFrom(stock: SiteStock, task: Task, input: LineInput): TaskLine {
  const plan = {
    itemId: input.itemId ?? null,
    packageBarcode: input.packageBarcode ?? null,
    fromLocationId: input.fromLocationId ?? null,
    toLocationId: input.toLocationId ?? null,
    expectedQty: LINE_FIELDS[task.type].required.includes('expectedQty')
      ? (input.expectedQty ?? 0)
      : Number(task.type !== 'reconcile'),
  };
  const old = task.lines.find(({ id }) => id === input.id);
  const changed = PLAN_FIELDS.filter((field) => old?.[field] !== plan[field]);
  if (old && changed.length === 0) return old;
  if (old && hasWork(old)) {
    // What is left of a part-done line can still grow or shrink.
    const onlyRest = old.state === 'pending' && changed.join() === 'expectedQty' && plan.expectedQty >= old.doneQty;
    if (!onlyRest) throw refusal('line_started', task.lines.indexOf(old) + 1);
    return { ...old, ...plan, state: plan.expectedQty === old.doneQty ? 'done' : 'pending' };
  }

  const { itemId, fromLocationId, toLocationId } = plan;
  const item = itemId ? knownItem(stock, itemId) : undefined;
  const [fromCode = null, toCode = null] = [fromLocationId, toLocationId].map((id) => id && binAtSite(stock, id).code);
  if (fromCode && fromLocationId === toLocationId) throw refusal('same_location', fromCode);
  const names = { itemName: item?.name ?? null, sku: item?.sku ?? null, fromCode, toCode };
  return {
    id: old?.id ?? newId(),
    taskId: task.id,
    ...plan,
    ...names,
    doneQty: 0,
    shortReason: null,
    state: 'pending',
  };
}

/** Makes the given lines the task's lines. One with work on it can be neither changed nor left out. */
export async function replaceLines(tx: Tx, task: Task, inputs: readonly LineInput[]): Promise<void> {
  const { siteId } = task;
  const stock = new SiteStock(tx, siteId);
  await stock.loadRecords(
    inputs.flatMap(({ fromLocationId, toLocationId }) => [fromLocationId ?? [], toLocationId ?? []].flat()),
    inputs.flatMap(({ itemId }) => itemId ?? []),
  );
  const lines = inputs.map((input) => lineFrom(stock, task, input));
  const kept = new Set(lines.map(({ id }) => id));
  if (kept.size < lines.length) throw refusal('invalid', 'lines: One id is given twice');

  const revision = await tx.holdSite(siteId);
  for (const [index, old] of task.lines.entries()) {
    if (kept.has(old.id)) continue;
    if (hasWork(old)) throw refusal('line_started', index + 1);
    // The row stays, so that phones learn that its claim has ended.
    await tx.db
      .updateTable('taskLines')
      .set({ removed: 1, claimedQty: 0, revision })
      .where('id', '=', old.id)
      .execute();
  }
  await upsertLines(
    tx.db,
    lines.map((line, position) => {
      const { itemName: _name, sku: _sku, fromCode: _from, toCode: _to, ...stored } = line;
      return { ...stored, siteId, position, claimedQty: claimedQty(task, line), removed: 0, revision };
    }),
  );
  await tx.mark(siteId, 'claims');
}
