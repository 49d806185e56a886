import type { Change, Outcome } from '@fieldops/domain/changes/change';
import type { Plan } from '@fieldops/domain/changes/facts';
import { overrideScope } from '@fieldops/domain/changes/overrides';
import { planChange } from '@fieldops/domain/changes/plan';
import type { User } from '@fieldops/domain/people';
import { orRefusal, Refusal, refusal } from '@fieldops/domain/refusals';
import { iso } from '../db/time';
import type { Tx } from '../db/transaction';
import { checkProof, saveProofs } from '../delivery/proofs';
import { recordCounts } from '../stock/counts';
import type { Moment } from '../stock/late-movements';
import { saveProgress } from '../tasks/save';
import type { Envelope } from './envelope';
import { gatherFacts, type ServerFacts } from './gather-facts';
import { earlierOutcome, keepOutcome, refusedOutcome } from './outcomes';
import { markUndone, originOf } from './past-moves';
import { reportRefusal, reportShortfall, reportUnreadable } from './reports';

async function carryOut(tx: Tx, change: Change, plan: Plan, facts: ServerFacts, moment: Moment): Promise<void> {
  const { actorId, at } = moment;
  const { flag } = plan;
  const overrideNote = flag === 'override' ? (change.overrideNote ?? facts.standingOverride) : undefined;
  const note = [change.kind === 'line' && change.divertReason, overrideNote].filter(Boolean).join('. ') || null;

  await facts.stock.record(plan.transfers, { ...originOf(change, actorId, at, facts.task), flag, note });
  await markUndone(tx.db, change);
  if (facts.task && plan.task)
    await saveProgress(tx, facts.task, { task: plan.task, steps: plan.steps }, { actorId, at, flag, overrideNote });
  if (change.kind === 'counts') await recordCounts(tx, facts.site.id, change, moment);
  if (change.kind === 'delivered' || change.kind === 'failed') await saveProofs(tx, change, flag, at);
  if (overrideNote && change.overrideNote) {
    const given = { note: overrideNote, at };
    await tx.db
      .insertInto('overrides')
      .values({ userId: actorId, scope: overrideScope(change, facts.site.id), ...given })
      .onConflict((conflict) => conflict.columns(['userId', 'scope']).doUpdateSet(given))
      .execute();
  }
}

/**
 * Applies or refuses one change, and keeps its outcome in the same transaction. The rules decide before
 * anything is written, so a refusal has nothing to roll back.
 */
export async function applyChange(
  tx: Tx,
  user: User,
  siteId: string | undefined,
  envelope: Envelope,
): Promise<Outcome> {
  const { content: change } = envelope;
  if (change instanceof Refusal && !envelope.identified) return refusedOutcome(envelope.id, change);
  if (siteId) await tx.holdSite(siteId);
  const earlier = await earlierOutcome(tx, user.id, envelope);
  if (earlier) return earlier;

  const about = { userId: user.id, siteId: siteId ?? null, taskId: null, lineId: null };
  if (change instanceof Refusal) {
    if (siteId) await reportUnreadable(tx, user, siteId, envelope, change);
    return keepOutcome(tx, envelope, about, change);
  }
  if (!siteId) return keepOutcome(tx, envelope, about, refusal('not_found', 'What this change refers to'));

  const moment = { actorId: user.id, at: envelope.at, phoneAt: iso(change.at) };
  const facts = await gatherFacts(tx, user, siteId, change, moment);
  const planned = orRefusal(() => planChange(change, facts));
  const plan = planned instanceof Refusal ? planned : ((await checkProof(tx, change)) ?? planned);
  const taskId = facts.task?.id ?? null;
  if (plan instanceof Refusal) {
    await reportRefusal(tx, envelope, change, facts, plan);
    return keepOutcome(tx, envelope, { ...about, taskId }, plan);
  }
  await carryOut(tx, change, plan, facts, moment);
  await reportShortfall(tx, envelope, change, facts, plan);
  return keepOutcome(tx, envelope, { ...about, taskId, lineId: change.kind === 'line' ? change.lineId : null });
}
