import { tasksApi } from '@fieldops/domain/api/tasks';
import type { ReactElement } from 'react';
import { Screen } from '@/components/screen';
import { Skeleton, Trouble } from '@/components/states';
import type { RouteProps } from '@/constants/routes';
import { useServerQuery } from '@/hooks/use-server';
import { TaskForm } from './task-form';

export function TaskFormScreen({ route, navigation }: RouteProps<'TaskForm'>): ReactElement {
  const { siteId, taskId } = route.params;
  const task = useServerQuery(tasksApi.detail, { params: { id: taskId ?? '' } }, !!taskId);
  if (!taskId || task.data) return <TaskForm siteId={siteId} task={task.data} />;
  return (
    <Screen title="Edit task" onBack={() => navigation.goBack()}>
      {task.error ? <Trouble error={task.error} onRetry={() => void task.refetch()} /> : <Skeleton />}
    </Screen>
  );
}
