import { binCode, describeLoad, describeTransfers, reversed, type StockView, type Transfer } from '../stock/transfers';
import { STATUS_WORDS, taskLabel } from '../tasks/task';
import { plural } from '../words';
import { binIdsOf, FAIL_REASON_WORDS, type Intent } from './change';
import type { Facts, PastMove } from './facts';

/** What a change says was carried, whether or not the rules allow it. */
export function transfersOf(change: Intent, pastMove?: PastMove): Transfer[] {
  if (change.kind === 'undo') return pastMove && !pastMove.undone ? reversed(pastMove.transfers) : [];
  if (change.kind === 'move') {
    const { fromLocationId, toLocationId } = change;
    return change.items.map(({ itemId, qty }) => ({ itemId, qty, fromLocationId, toLocationId }));
  }
  if (change.kind !== 'line') return [];
  const { itemId, qty, fromLocationId = null, toLocationId = null } = change;
  return itemId && qty > 0 && (fromLocationId ?? toLocationId) ? [{ itemId, qty, fromLocationId, toLocationId }] : [];
}

/** One line that tells a worker or a supervisor what a change was. */
export function describeChange(
  change: Intent,
  { stock, task, pastMove }: Pick<Facts, 'stock' | 'task' | 'pastMove'>,
): string {
  const label = task ? taskLabel(task.type, task.number) : 'Task';
  const transfers = transfersOf(change);
  switch (change.kind) {
    case 'move':
      return describeTransfers(stock, transfers);
    case 'line': {
      if (transfers.length > 0) return `${label}: ${describeTransfers(stock, transfers)}`;
      const line = task?.lines.find(({ id }) => id === change.lineId);
      const subject = line?.packageBarcode ? `package ${line.packageBarcode}` : (line?.itemName ?? 'a line');
      return `${label}: ${subject}${line?.fromCode ? ` in ${line.fromCode}` : ''}${change.qty === 0 ? ', ended short' : ''}`;
    }
    case 'undo':
      return pastMove?.transfers.length ? `Undo of ${describeTransfers(stock, pastMove.transfers)}` : 'Undo of a move';
    case 'shortfall':
      return `Less ${stock.item(change.itemId)?.name ?? 'stock'} in ${binCode(stock, change.locationId)} than the record says`;
    case 'counts':
      return `${label}: ${plural(binIdsOf(change).length, 'bin')} counted`;
    case 'status':
      return `${label}: ${STATUS_WORDS[change.to].toLowerCase()}`;
    case 'arrived':
      return `${label}: arrived`;
    case 'delivered':
      return `${label}: delivered`;
    case 'failed':
      return `${label}: failed (${FAIL_REASON_WORDS[change.reason].toLowerCase()})`;
  }
}

/** What to carry where, so that the shelves match the record once a move is undone or given up. */
export function describeReturn(stock: StockView, carried: readonly Transfer[]): string {
  const load = describeLoad(stock, carried);
  const [origin, current] = [binCode(stock, carried[0]?.fromLocationId), binCode(stock, carried[0]?.toLocationId)];
  if (!current) return `Put ${load} back in ${origin ?? 'the receiving area'}.`;
  return `Carry ${load} from ${current} back to ${origin ?? 'the receiving area'}.`;
}
