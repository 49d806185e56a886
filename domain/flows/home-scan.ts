import type { Scan } from '../barcode/reader';
import { isHeld } from '../tasks/states';
import { pendingLines, type Task } from '../tasks/task';

/** The held task that a scan begins: a move or pick by its source bin, a count by one of its bins. */
export function taskStartedBy(scan: Scan, tasks: readonly Task[]): Task | undefined {
  if (scan.kind !== 'location') return undefined;
  const candidates = tasks.filter(
    (task) => isHeld(task.status) && pendingLines(task).some((line) => line.fromLocationId === scan.location.id),
  );
  return candidates.find((task) => task.status === 'in_progress') ?? candidates[0];
}
