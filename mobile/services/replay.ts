import type { Work } from '@fieldops/domain/api/sync';
import { taskIdOf } from '@fieldops/domain/changes/change';
import { planChange } from '@fieldops/domain/changes/plan';
import { restsOnCode } from '@fieldops/domain/flows/delivery-flow';
import type { FloorFacts } from '@fieldops/domain/flows/free-move-flow';
import { orRefusal, Refusal } from '@fieldops/domain/refusals';
import type { Claim } from '@fieldops/domain/stock/floor';
import { claimedQty } from '@fieldops/domain/tasks/states';
import type { Task } from '@fieldops/domain/tasks/task';
import type { Entry } from './outbox';
import type { Overlay, SiteCopy } from './site-copy';

export interface Present {
  tasks: Task[];
  /** Undefined for a site that the phone has no copy of. */
  factsFor(siteId: string, taskId?: string): FloorFacts | undefined;
}

export interface Replayed extends Present {
  /** The present after some more changes, without running the earlier ones again. */
  after(entries: readonly Entry[]): Replayed;
}

type LayOver = (siteId: string, stillClaimed: (claim: Claim) => number) => Overlay | undefined;

/** What the screens show: the server's last word with the waiting changes run on top, by the server's own rules. */
export function replay(work: Work | undefined, copy: SiteCopy, entries: readonly Entry[]): Replayed {
  return run(work, work?.tasks ?? [], (siteId, stillClaimed) => copy.overlay(siteId, stillClaimed), entries);
}

function run(work: Work | undefined, before: Task[], layOver: LayOver, entries: readonly Entry[]): Replayed {
  const tasks = new Map(before.map((task) => [task.id, task]));
  const stillClaimed = (claim: Claim): number => {
    const task = tasks.get(claim.taskId);
    const line = task?.lines.find(({ id }) => id === claim.lineId);
    return task && line ? claimedQty(task, line) : claim.qty;
  };
  const floors = new Map(work?.sites.map((site) => [site.id, { site, stock: layOver(site.id, stillClaimed) }]));
  const factsFor: Present['factsFor'] = (siteId, taskId) => {
    const { site, stock } = floors.get(siteId) ?? {};
    return work && site && stock
      ? { actor: work.me, site, stock, at: Date.now(), task: tasks.get(taskId ?? '') }
      : undefined;
  };
  for (const { change, siteId, state, undoes } of entries) {
    if (state === 'refused' || (restsOnCode(change) && state !== 'sent')) continue;
    const facts = factsFor(siteId, undoes?.taskId ?? taskIdOf(change));
    const plan =
      facts && orRefusal(() => planChange(change, { ...facts, at: Date.parse(change.at), pastMove: undoes }));
    if (!plan || plan instanceof Refusal) continue;
    floors.get(siteId)?.stock?.add(plan.transfers);
    if (plan.task) tasks.set(plan.task.id, plan.task);
  }
  const branch: LayOver = (siteId, claimed) => floors.get(siteId)?.stock?.branch(claimed);
  return { tasks: [...tasks.values()], factsFor, after: (more) => run(work, [...tasks.values()], branch, more) };
}
