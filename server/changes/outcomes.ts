import type { Outcome } from '@fieldops/domain/changes/change';
import { type Refusal, refusal } from '@fieldops/domain/refusals';
import { inserter, readerById } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import type { Lookup, Tx } from '../db/transaction';
import type { Envelope } from './envelope';

type OutcomeRow = Pick<Tables['changes'], 'id' | 'outcome' | 'code' | 'detail' | 'userId' | 'fingerprint'>;

function toOutcome({ id, outcome, code, detail }: OutcomeRow): Outcome {
  return code === null ? { id, outcome } : { id, outcome, code, detail: detail ?? '' };
}

export function refusedOutcome(id: string, cause: Refusal): Outcome {
  return { id, outcome: 'refused', code: cause.code, detail: cause.message };
}

const selectOutcomes = readerById((db, ids) =>
  db.selectFrom('changes').select(['id', 'outcome', 'code', 'detail', 'userId', 'fingerprint']).where('id', 'in', ids),
);

export const outcomesById: Lookup<OutcomeRow> = async (db, ids) =>
  (await selectOutcomes(db, ids)).map((row) => [row.id, row]);

/** A UUID is the same in either case, but is stored and answered as it was sent. */
export function spellingsOf(id: string): string[] {
  return [...new Set([id, id.toLowerCase(), id.toUpperCase()])];
}

/** A repeated id gets its first outcome, a refusal too. This is what makes sending again safe. */
export async function earlierOutcome(
  tx: Tx,
  userId: string,
  { id, fingerprint }: Envelope,
): Promise<Outcome | undefined> {
  const spellings = spellingsOf(id);
  const outcomes = await tx.load(outcomesById, spellings);
  const first = spellings.map((spelling) => outcomes.get(spelling)).find((row) => row !== undefined);
  if (!first) return undefined;
  return first.userId === userId && first.fingerprint === fingerprint
    ? toOutcome(first)
    : refusedOutcome(id, refusal('id_reused'));
}

const insertOutcomes = inserter('changes');

export function keepOutcome(
  tx: Tx,
  { id, fingerprint, at }: Envelope,
  { userId, siteId, taskId, lineId }: Pick<Tables['changes'], 'userId' | 'siteId' | 'taskId' | 'lineId'>,
  cause?: Refusal,
): Outcome {
  const outcome = cause ? 'refused' : 'applied';
  const [code, detail] = [cause?.code ?? null, cause?.message ?? null];
  const row = { id, outcome, code, detail, userId, siteId, taskId, lineId, fingerprint, at, undoneBy: null } as const;
  tx.defer(insertOutcomes, [row]);
  tx.loaded(outcomesById).set(id, row);
  return toOutcome(row);
}

export async function outcomesOf(db: Db, userId: string, ids: readonly string[]): Promise<Outcome[]> {
  return (await selectOutcomes(db, ids)).filter((row) => row.userId === userId).map(toOutcome);
}
