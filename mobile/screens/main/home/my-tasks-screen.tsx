import { runsByLines } from '@fieldops/domain/flows/line-flow';
import { MAX_HELD_TASKS } from '@fieldops/domain/limits';
import { isHeld } from '@fieldops/domain/tasks/states';
import type { Task } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { PutBackNotices } from '@/components/put-back-notices';
import { Screen } from '@/components/screen';
import { Empty, Skeleton } from '@/components/states';
import { TaskCard } from '@/components/task-card';
import { Words } from '@/components/words';
import { useRoutes } from '@/hooks/use-routes';
import { refreshAll, usePhone } from '@/stores/session';

export function MyTasksScreen(): ReactElement {
  const { work, present } = usePhone();
  const routes = useRoutes();
  const tasks = present?.tasks ?? [];
  const [held, finished] = [
    tasks.filter(({ status }) => isHeld(status)),
    tasks.filter(({ status }) => !isHeld(status)),
  ];
  const card = (task: Task): ReactElement => (
    <TaskCard
      key={task.id}
      task={task}
      detail={[work?.sites.find(({ id }) => id === task.siteId)?.name, task.where].filter(Boolean).join(' · ')}
      onPress={runsByLines(task) ? () => routes.navigate('Work', { taskId: task.id }) : undefined}
    >
      {!runsByLines(task) && (
        <Words kind="small">This version of the app cannot run this type of task. Tell your supervisor.</Words>
      )}
    </TaskCard>
  );
  const advice = work?.sites.length ? 'Accept one from the Open Pool.' : 'An admin has yet to approve you for a site.';
  return (
    <Screen title="My Tasks" subtitle={`${held.length} of ${MAX_HELD_TASKS}`} onRefresh={refreshAll}>
      <PutBackNotices />
      {!work && <Skeleton />}
      {work && held.length === 0 && <Empty icon="list" title="No tasks assigned" detail={advice} />}
      {held.length > 0 && <Words kind="label">Assigned to you</Words>}
      {held.map(card)}
      {finished.length > 0 && <Words kind="label">Finished</Words>}
      {finished.map(card)}
    </Screen>
  );
}
