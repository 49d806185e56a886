import type { TaskSummary } from '@fieldops/domain/tasks/task';
import { plural } from '@fieldops/domain/words';

export function progressWords({ assigneeName, linesFinished, lineCount }: TaskSummary): string {
  const who = assigneeName ?? 'Open pool';
  return lineCount > 0 ? `${who} · ${linesFinished} of ${plural(lineCount, 'line')}` : who;
}

/** Four decimals are good to about 10 m. */
export function pointWords(lat: number, lng: number): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
