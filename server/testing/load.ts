import { setTimeout as sleep } from 'node:timers/promises';
import { syncApi } from '@fieldops/domain/api/sync';
import type { Change } from '@fieldops/domain/changes/change';
import { expect, onTestFinished } from 'vitest';
import { iso } from '../db/time';
import { findDiscrepancies } from '../stock/audit';
import { type Command, type Environment, inDatabase } from './command';
import { times, type Warehouse } from './warehouse';

const PHONES = 16;
const RETRY_MS = 20;

/** Phones that move stock to and fro without a pause, and send each batch again until it is answered. */
export class Load {
  readonly acknowledged: string[] = [];
  /** How each failed request failed: its refusal's code, "stopping" or "no answer". */
  readonly failures: string[] = [];
  private wanted = true;
  private abandoned = false;
  private readonly phones: Promise<unknown>;

  constructor(
    private readonly w: Warehouse,
    public servers: Command[],
  ) {
    this.phones = Promise.all(times(PHONES, (phone) => this.work(phone)));
    onTestFinished(() => void ([this.wanted, this.abandoned] = [false, true]));
  }

  private async work(phone: number): Promise<void> {
    const { w } = this;
    for (let turn = phone; this.wanted; turn++) {
      const batch = times(1 + (phone % 3), () => (turn % 2 ? w.move(1, w.a, w.b) : w.move(1, w.b, w.a)));
      while (!this.abandoned && !(await this.send(phone, batch))) await sleep(RETRY_MS);
    }
  }

  private async send(phone: number, changes: Change[]): Promise<boolean> {
    const worker = this.servers[phone % this.servers.length]!.as(this.w.worker);
    const response = await worker.send(syncApi.push, { body: { sentAt: iso(), changes } }).catch(() => undefined);
    if (response?.statusCode !== 200) {
      this.failures.push(response ? (response.json().code ?? 'stopping') : 'no answer');
      return false;
    }
    expect(response.json().results).toEqual(changes.map(({ id }) => ({ id, outcome: 'applied' })));
    this.acknowledged.push(...changes.map(({ id }) => id));
    return true;
  }

  /** Waits until this many more moves have been acknowledged. */
  async progress(moves: number = 100): Promise<void> {
    const target = this.acknowledged.length + moves;
    await expect.poll(() => this.acknowledged.length).toBeGreaterThanOrEqual(target);
  }

  /** Lets each phone finish its batch, then finds every acknowledged move in the ledger once, and nothing else. */
  async expectEachMoveOnce(env: Environment, ...allowedFailures: string[]): Promise<void> {
    this.wanted = false;
    await this.phones;
    expect([...new Set(this.failures)].filter((failure) => !allowedFailures.includes(failure))).toEqual([]);
    expect(await recordedMoves(env)).toEqual(this.acknowledged.toSorted());
  }
}

/** The change of each move in the ledger, sorted; and the levels must agree with that ledger. */
export function recordedMoves(env: Environment): Promise<string[]> {
  return inDatabase(env, async ({ db }) => {
    expect(await findDiscrepancies(db)).toEqual([]);
    const rows = await db.selectFrom('movements').select('changeId').where('kind', '!=', 'opening').execute();
    return rows.map(({ changeId }) => changeId!).sort();
  });
}
