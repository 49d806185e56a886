import type { Site } from '@fieldops/domain/catalog';
import type { TaskSummary } from '@fieldops/domain/tasks/task';

/** The site, then the task's bins or its address. A pickup's address is the site's own. */
export function placeWords(task: TaskSummary, sites: readonly Site[] = []): string {
  const site = sites.find(({ id }) => id === task.siteId);
  return [site?.name, task.type === 'pickup' ? site?.addressText : task.where].filter(Boolean).join('\n');
}
