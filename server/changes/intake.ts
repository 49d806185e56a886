import type { Outcome } from '@fieldops/domain/changes/change';
import type { User } from '@fieldops/domain/people';
import { Refusal } from '@fieldops/domain/refusals';
import { gathered, WRITES } from '../db/gathered';
import type { Store } from '../db/store';
import type { Tx } from '../db/transaction';
import { applyChange } from './apply';
import { type Envelope, openEnvelope } from './envelope';
import { readAhead } from './gather-facts';
import { outcomesById, spellingsOf } from './outcomes';
import { siteFinder } from './site-finder';

/** Neighbouring changes of one request, at one site. */
interface Run {
  user: User;
  siteId: string | undefined;
  envelopes: Envelope[];
}

async function applyRuns(tx: Tx, siteId: string | undefined, runs: Run[]): Promise<Outcome[][]> {
  const identified = runs.flatMap(({ envelopes }) => envelopes.filter((each) => each.identified));
  if (siteId && identified.length > 1) {
    await tx.holdSite(siteId);
    await tx.load(
      outcomesById,
      identified.flatMap(({ id }) => spellingsOf(id)),
    );
    const changes = runs.flatMap(({ user: actor, envelopes }) =>
      envelopes.flatMap(({ content: change }) => (change instanceof Refusal ? [] : { actor, change })),
    );
    await readAhead(tx, siteId, changes);
  }
  const outcomes: Outcome[][] = [];
  for (const { user, envelopes } of runs) {
    const ofRun: Outcome[] = [];
    for (const envelope of envelopes) ofRun.push(await applyChange(tx, user, siteId, envelope));
    outcomes.push(ofRun);
  }
  return outcomes;
}

/**
 * Takes in the phones' changes. Those that reach one site together share a commit, and so one wait for the
 * disk. None is answered before that commit.
 */
export class Intake {
  private readonly lanes = new Map<string | undefined, (run: Run) => Promise<Outcome[]>>();
  private readonly siteOf: ReturnType<typeof siteFinder>;

  constructor(private readonly store: Store) {
    this.siteOf = siteFinder(store.db);
  }

  private laneOf(siteId: string | undefined): (run: Run) => Promise<Outcome[]> {
    const lane =
      this.lanes.get(siteId) ??
      gathered((runs: Run[]) => this.store.write((tx) => applyRuns(tx, siteId, runs)), WRITES);
    this.lanes.set(siteId, lane);
    return lane;
  }

  /** The runs go one after another, so order holds. */
  async apply(user: User, sentAt: string, changes: readonly unknown[]): Promise<Outcome[]> {
    const now = Date.now();
    const runs: Run[] = [];
    const siteIds = new Map<unknown, string | undefined>();
    for (const raw of changes) {
      const envelope = openEnvelope(raw, sentAt, now);
      // An undo may point to a move of this same request, which the database has not seen yet.
      const undone = envelope.fields.kind === 'undo' ? siteIds.get(envelope.fields.changeId) : undefined;
      const siteId = undone ?? (await this.siteOf(user, envelope));
      if (!siteIds.has(envelope.id)) siteIds.set(envelope.id, siteId);
      const last = runs.at(-1);
      if (last && last.siteId === siteId) last.envelopes.push(envelope);
      else runs.push({ user, siteId, envelopes: [envelope] });
    }
    const outcomes: Outcome[] = [];
    for (const run of runs) outcomes.push(...(await this.laneOf(run.siteId)(run)));
    return outcomes;
  }
}
