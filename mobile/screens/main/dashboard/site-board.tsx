import { tasksApi } from '@fieldops/domain/api/tasks';
import { LIVE_STATUSES } from '@fieldops/domain/tasks/states';
import { STATUS_WORDS, type TaskStatus } from '@fieldops/domain/tasks/task';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Empty, Skeleton, Trouble } from '@/components/states';
import { TaskCard } from '@/components/task-card';
import { Words } from '@/components/words';
import { useRoutes } from '@/hooks/use-routes';
import { useServerList, useServerQuery } from '@/hooks/use-server';
import { Drivers } from './drivers';
import { NeedsAttention } from './needs-attention';
import { StatusCounts } from './status-counts';
import { progressWords } from './task-words';

const ENDED_STATUSES = ['completed', 'failed', 'cancelled'] as const;

export function SiteBoard({ siteId }: { siteId: string }): ReactElement {
  const routes = useRoutes();
  const [status, setStatus] = useState<TaskStatus>();
  const summary = useServerQuery(tasksApi.dashboard, { query: { siteId } });
  const list = useServerList(tasksApi.list, { query: { siteId, status } }, ({ tasks }) => tasks);
  const filter = {
    counts: summary.data?.counts,
    chosen: status,
    onPress: (next: TaskStatus): void => setStatus(next === status ? undefined : next),
  };
  return (
    <>
      <StatusCounts glow statuses={LIVE_STATUSES} {...filter} />
      <StatusCounts statuses={ENDED_STATUSES} {...filter} />
      <NeedsAttention siteId={siteId} />
      <Drivers siteId={siteId} />
      <Words kind="label" role="heading">
        {status ? STATUS_WORDS[status] : 'Live'}
      </Words>
      {status && <Button kind="plain" label="Show live tasks" onPress={() => setStatus(undefined)} />}
      <Trouble
        error={list.error ?? summary.error}
        onRetry={() => {
          list.retry();
          void summary.refetch();
        }}
      />
      {!list.rows && !list.error && <Skeleton />}
      {list.rows?.length === 0 && (
        <Empty
          icon="clipboard-outline"
          title={status ? 'No tasks with this status' : 'No live tasks'}
          detail="Tap + to create one."
        />
      )}
      {list.rows?.map((task) => (
        <TaskCard
          key={task.id}
          task={task}
          detail={progressWords(task)}
          onPress={() => routes.navigate('TaskDetail', { taskId: task.id })}
        />
      ))}
      {list.more && <Button kind="plain" label="Show more" onPress={list.more} />}
    </>
  );
}
