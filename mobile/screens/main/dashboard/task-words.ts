import type { TaskSummary } from '@fieldops/domain/tasks/task';
import { plural } from '@fieldops/domain/words';

export function progressWords({ type, assigneeName, linesFinished, lineCount, where }: TaskSummary): string {
  const who = assigneeName ?? 'Open pool';
  if (type === 'delivery') return `${who} · ${where}`;
  return `${who} · ${linesFinished} of ${plural(lineCount, type === 'pickup' ? 'package' : 'line')}`;
}

/** Four decimals are good to about 10 m. */
export function pointWords(lat: number, lng: number): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
