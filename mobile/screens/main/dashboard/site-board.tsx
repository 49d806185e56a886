import { tasksApi } from '@fieldops/domain/api/tasks';
import { LIVE_STATUSES } from '@fieldops/domain/tasks/states';
import { STATUS_WORDS, type TaskStatus } from '@fieldops/domain/tasks/task';
import { figure } from '@fieldops/domain/words';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { FiguresCard } from '@/components/figures-card';
import { Empty, Skeleton, Trouble } from '@/components/states';
import { TaskCard } from '@/components/task-card';
import { Words } from '@/components/words';
import { useServerList, useServerQuery } from '@/hooks/use-server';
import { Drivers } from './drivers';
import { NeedsAttention } from './needs-attention';
import { progressWords } from './task-words';

const ENDED_STATUSES = ['completed', 'failed', 'cancelled'] as const;

interface SiteBoardProps {
  siteId: string;
  /** The task whose detail stands beside the list. */
  shownTaskId?: string;
  onTask(taskId: string): void;
}

export function SiteBoard({ siteId, shownTaskId, onTask }: SiteBoardProps): ReactElement {
  const [status, setStatus] = useState<TaskStatus>();
  const summary = useServerQuery(tasksApi.dashboard, { query: { siteId } });
  const list = useServerList(tasksApi.list, { query: { siteId, status } }, ({ tasks }) => tasks);
  return (
    <>
      {[LIVE_STATUSES, ENDED_STATUSES].map((statuses, index) => (
        <FiguresCard
          key={index}
          glow={index === 0}
          figures={statuses.map((each) => ({
            label: STATUS_WORDS[each],
            value: summary.data ? figure(summary.data.counts[each]) : '–',
            chosen: each === status,
            onPress: () => setStatus(each === status ? undefined : each),
          }))}
        />
      ))}
      <NeedsAttention siteId={siteId} />
      <Drivers siteId={siteId} onTask={onTask} />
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
          chosen={task.id === shownTaskId}
          onPress={() => onTask(task.id)}
        />
      ))}
      {list.more && <Button kind="plain" label="Show more" onPress={list.more} />}
    </>
  );
}
