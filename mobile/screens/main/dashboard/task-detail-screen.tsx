import { tasksApi } from '@fieldops/domain/api/tasks';
import { taskLabel } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Screen } from '@/components/screen';
import { Skeleton, Trouble } from '@/components/states';
import { TaskCard } from '@/components/task-card';
import type { RouteProps } from '@/constants/routes';
import { useServerQuery } from '@/hooks/use-server';
import { TaskActions } from './task-actions';
import { TaskCounts } from './task-counts';
import { TaskCustomer } from './task-customer';
import { TaskLines } from './task-lines';
import { TaskProofs } from './task-proofs';
import { TaskTimeline } from './task-timeline';
import { progressWords } from './task-words';

export function TaskDetailScreen({ route, navigation }: RouteProps<'TaskDetail'>): ReactElement {
  return <TaskDetail taskId={route.params.taskId} onBack={() => navigation.goBack()} />;
}

export function TaskDetail({ taskId, onBack }: { taskId: string; onBack?(): void }): ReactElement {
  const { data: task, error, refetch } = useServerQuery(tasksApi.detail, { params: { id: taskId } });
  return (
    <Screen
      title={task ? taskLabel(task.type, task.number) : 'Task'}
      onBack={onBack}
      footer={task && <TaskActions task={task} />}
    >
      <Trouble error={error} onRetry={() => void refetch()} />
      {!task && !error && <Skeleton />}
      {task && (
        <>
          <TaskCard task={task} detail={progressWords(task)} />
          <TaskProofs proofs={task.proofs} />
          <TaskCounts counts={task.counts} />
          <TaskCustomer task={task} />
          <TaskLines lines={task.lines} />
          <TaskTimeline events={task.events} />
        </>
      )}
    </Screen>
  );
}
