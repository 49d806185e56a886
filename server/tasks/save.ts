import type { Progress } from '@fieldops/domain/changes/task-rules';
import type { PlaceFlag } from '@fieldops/domain/geo';
import { claimedQty, isHeld } from '@fieldops/domain/tasks/states';
import type { Task, TaskLine } from '@fieldops/domain/tasks/task';
import { inserter, updater } from '../db/prepared';
import { iso } from '../db/time';
import type { Tx } from '../db/transaction';
import { tasksById } from './queries';

export interface Author {
  actorId: string;
  at?: string;
  flag?: PlaceFlag | null;
  overrideNote?: string | null;
}

type TaskRow = Pick<Task, 'id' | 'status' | 'assigneeId' | 'version' | 'linesFinished' | 'arrivedAt' | 'updatedAt'>;
const updateTasks = updater<TaskRow>('tasks', 'version', 'linesFinished');

type LineRow = Pick<TaskLine, 'id' | 'doneQty' | 'state' | 'shortReason'> & { claimedQty: number; revision: number };
const updateLines = updater<LineRow>('taskLines', 'doneQty', 'claimedQty', 'revision');

const insertEvents = inserter('taskEvents');

/** Every change to a task is saved here: its row, its lines, its timeline, and who must pull again. */
export async function saveProgress(
  tx: Tx,
  before: Task,
  { task: after, steps }: Progress,
  author: Author,
): Promise<Task> {
  const { id, siteId, status, assigneeId, linesFinished, arrivedAt } = after;
  const revision = await tx.holdSite(siteId);
  const stamp = { version: before.version + 1, updatedAt: iso() };
  tx.defer(updateTasks, [{ id, status, assigneeId, linesFinished, arrivedAt, ...stamp }]);

  for (const [index, line] of after.lines.entries()) {
    const old = before.lines[index] ?? line;
    const claimed = claimedQty(after, line);
    if (claimed !== claimedQty(before, old)) await tx.mark(siteId, 'claims');
    else if (line === old) continue;
    const { doneQty, state, shortReason } = line;
    tx.defer(updateLines, [{ id: line.id, doneQty, state, shortReason, claimedQty: claimed, revision }]);
  }

  const released = isHeld(before.status) && (status === 'cancelled' || assigneeId !== before.assigneeId);
  // The flag goes on the step that says what was done, not on the start or finish around it.
  const flagged = steps.find(({ note }) => note !== null) ?? steps.at(-1);
  tx.defer(
    insertEvents,
    steps.map((step) => ({
      taskId: id,
      actorId: author.actorId,
      ...step,
      flag: step === flagged ? (author.flag ?? null) : null,
      overrideNote: step === flagged ? (author.overrideNote ?? null) : null,
      releasedId: released ? before.assigneeId : null,
      at: author.at ?? stamp.updatedAt,
    })),
  );

  if (before.type === 'delivery' && status !== 'in_progress')
    await tx.db.deleteFrom('pings').where('taskId', '=', id).execute();
  if (before.status === 'open' || status === 'open') await tx.mark(siteId, 'pool');
  for (const workerId of [before.assigneeId, assigneeId]) if (workerId) await tx.mark(siteId, `worker:${workerId}`);
  const saved = { ...after, ...stamp };
  tx.loaded(tasksById).set(id, saved);
  return saved;
}
