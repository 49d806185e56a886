import { DAY_MS, PAGE_SIZE } from '@fieldops/domain/limits';
import type { Case, SettleAction } from '@fieldops/domain/stock/cases';
import type { Transfer } from '@fieldops/domain/stock/transfers';
import type { SelectQueryBuilder } from 'kysely';
import { orNone, type Page, pageOf } from '../db/paging';
import type { Db, Tables } from '../db/tables';
import { iso } from '../db/time';
import type { Tx } from '../db/transaction';
import { nameOfUserId } from '../people/users';

export type CaseRow = Tables['cases'] & { workerName: string };

export function selectCases(db: Db): SelectQueryBuilder<Tables, 'cases', CaseRow> {
  return db
    .selectFrom('cases')
    .selectAll()
    .select((eb) => nameOfUserId(eb.ref('workerId')).as('workerName'));
}

export function toCase(row: CaseRow): Case {
  const { id, siteId, kind, code, what, why, workerId, workerName, taskId, at, settleAction, settledAt } = row;
  const actions: SettleAction[] = ['dismiss'];
  if (row.binIds !== '[]') actions.unshift('count');
  if (row.transfers !== '[]') actions.unshift('record');
  const settlement = settleAction && settledAt ? { action: settleAction, note: row.settleNote, at: settledAt } : null;
  return { id, siteId, kind, code, what, why, workerId, workerName, taskId, at, actions, settlement };
}

type NewCase = Pick<Case, 'id' | 'siteId' | 'kind' | 'code' | 'what' | 'why' | 'workerId' | 'taskId' | 'at'> & {
  change: string;
  /** What a supervisor could still record. */
  transfers: Transfer[];
  binIds: string[];
};

export async function openCase(tx: Tx, opened: NewCase): Promise<void> {
  await tx.mark(opened.siteId, `worker:${opened.workerId}`);
  await tx.db
    .insertInto('cases')
    .values({ ...opened, transfers: JSON.stringify(opened.transfers), binIds: JSON.stringify(opened.binIds) })
    .execute();
}

export function unsettledCases(
  db: Db,
  query: { siteId: string; kind?: Case['kind']; cursor?: string },
): Promise<Page<CaseRow>> {
  const cases = selectCases(db)
    .where('siteId', '=', query.siteId)
    .where('settledAt', 'is', null)
    .orderBy('at')
    .orderBy('id');
  return pageOf(query.kind ? cases.where('kind', '=', query.kind) : cases, query.cursor);
}

const SETTLED_SHOWN_MS = 7 * DAY_MS;

/** A worker's newest open cases, and the outcomes of the past week. */
export async function casesOf(db: Db, workerId: string, siteIds: string[]): Promise<Case[]> {
  const rows = await selectCases(db)
    .where('workerId', '=', workerId)
    .where('siteId', 'in', orNone(siteIds))
    .where((eb) => eb('settledAt', 'is', null).or('settledAt', '>', iso(Date.now() - SETTLED_SHOWN_MS)))
    .orderBy('at', 'desc')
    .limit(4 * PAGE_SIZE)
    .execute();
  return rows.map(toCase);
}

export async function countAttention(
  db: Db,
  siteId: string,
): Promise<{ refusals: number; shortfalls: number; variances: number }> {
  const count = db.fn.countAll<number>().as('count');
  const cases = await db
    .selectFrom('cases')
    .select(['kind', count])
    .where('siteId', '=', siteId)
    .where('settledAt', 'is', null)
    .groupBy('kind')
    .execute();
  const variances = await db
    .selectFrom('countEntries')
    .select(count)
    .where('siteId', '=', siteId)
    .where('state', '=', 'pending')
    .executeTakeFirstOrThrow();
  const of = (kind: Case['kind']): number => cases.find((row) => row.kind === kind)?.count ?? 0;
  return { refusals: of('refusal'), shortfalls: of('shortfall'), variances: variances.count };
}
