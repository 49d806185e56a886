import type { Outcome } from '@fieldops/domain/changes/change';
import { type Refusal, refusal } from '@fieldops/domain/refusals';
import { inChunks, inserter, prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import type { Envelope } from './envelope';

type OutcomeRow = Pick<Tables['changes'], 'id' | 'outcome' | 'code' | 'detail'>;
const OUTCOME_COLUMNS = ['id', 'outcome', 'code', 'detail'] as const;

function toOutcome({ id, outcome, code, detail }: OutcomeRow): Outcome {
  return code === null ? { id, outcome } : { id, outcome, code, detail: detail ?? '' };
}

export function refusedOutcome(id: string, cause: Refusal): Outcome {
  return { id, outcome: 'refused', code: cause.code, detail: cause.message };
}

const selectOutcome = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('changes')
    .select([...OUTCOME_COLUMNS, 'userId', 'fingerprint'])
    .where('id', '=', id),
);

/** A repeated id gets its first outcome, a refusal too. This is what makes sending again safe. */
export async function earlierOutcome(
  db: Db,
  userId: string,
  { id, fingerprint }: Envelope,
): Promise<Outcome | undefined> {
  const [first] = await selectOutcome(db, { id });
  if (!first) return undefined;
  return first.userId === userId && first.fingerprint === fingerprint
    ? toOutcome(first)
    : refusedOutcome(id, refusal('id_reused'));
}

const insertOutcomes = inserter('changes');

export async function keepOutcome(
  db: Db,
  { id, fingerprint, at }: Envelope,
  about: Pick<Tables['changes'], 'userId' | 'siteId' | 'taskId' | 'lineId'>,
  cause?: Refusal,
): Promise<Outcome> {
  const row = {
    id,
    outcome: cause ? ('refused' as const) : ('applied' as const),
    code: cause?.code ?? null,
    detail: cause?.message ?? null,
  };
  await insertOutcomes(db, [{ ...row, ...about, fingerprint, at, undoneBy: null }]);
  return toOutcome(row);
}

export async function outcomesOf(db: Db, userId: string, ids: readonly string[]): Promise<Outcome[]> {
  const rows: OutcomeRow[] = [];
  for (const chunk of inChunks(ids, 1000)) {
    rows.push(
      ...(await db
        .selectFrom('changes')
        .select(OUTCOME_COLUMNS)
        .where('id', 'in', chunk)
        .where('userId', '=', userId)
        .execute()),
    );
  }
  return rows.map(toOutcome);
}
