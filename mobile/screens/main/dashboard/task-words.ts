import type { TaskSummary } from '@fieldops/domain/tasks/task';
import { plural } from '@fieldops/domain/words';

export function progressWords({ assigneeName, linesFinished, lineCount }: TaskSummary): string {
  const who = assigneeName ?? 'Open pool';
  return lineCount > 0 ? `${who} · ${linesFinished} of ${plural(lineCount, 'line')}` : who;
}
