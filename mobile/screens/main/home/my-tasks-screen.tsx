import { runsOnPhone } from '@fieldops/domain/flows/line-flow';
import { MAX_HELD_TASKS } from '@fieldops/domain/limits';
import { isHeld } from '@fieldops/domain/tasks/states';
import type { Task } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Card, Row } from '@/components/card';
import { HomeScanner } from '@/components/scanner/home-scanner';
import { PutBackNotices } from '@/components/put-back-notices';
import { Screen } from '@/components/screen';
import { Empty, Skeleton } from '@/components/states';
import { TaskCard } from '@/components/task-card';
import { Words } from '@/components/words';
import { useRoutes } from '@/hooks/use-routes';
import { FREE_MOVE, freeDraftOf, useDrafts } from '@/stores/drafts';
import { refreshAll, usePhone } from '@/stores/session';
import { News } from './news';
import { RecentMoves } from './recent-moves';

export function MyTasksScreen(): ReactElement {
  const { work, present } = usePhone();
  const routes = useRoutes();
  const carrying = useDrafts((state) => !!freeDraftOf(state[FREE_MOVE])?.carried.length);
  const tasks = present?.tasks ?? [];
  const [held, finished] = [
    tasks.filter(({ status }) => isHeld(status)),
    tasks.filter(({ status }) => !isHeld(status)),
  ];
  const card = (task: Task): ReactElement => (
    <TaskCard
      key={task.id}
      task={task}
      detail={[work?.sites.find(({ id }) => id === task.siteId)?.name, task.where].filter(Boolean).join('\n')}
      onPress={
        runsOnPhone(task)
          ? () => routes.navigate(task.type === 'reconcile' ? 'Count' : 'Work', { taskId: task.id })
          : undefined
      }
    >
      {!runsOnPhone(task) && (
        <Words kind="small">This version of the app cannot run this type of task. Tell your supervisor.</Words>
      )}
    </TaskCard>
  );
  const advice = work?.sites.length ? 'Accept one from the Open Pool.' : 'An admin has yet to approve you for a site.';
  return (
    <Screen title="My Tasks" subtitle={`${held.length} of ${MAX_HELD_TASKS}`} onRefresh={refreshAll}>
      <HomeScanner />
      <PutBackNotices />
      <News />
      {!!work?.sites.length && (
        <Card glow>
          <Row
            icon="scan-outline"
            title={carrying ? 'Finish your move' : 'Scan a bin or an item'}
            detail={carrying ? 'Scan the destination' : 'See its stock, or move it now'}
            onPress={() => routes.navigate('Lookup', {})}
          />
        </Card>
      )}
      {!work && <Skeleton />}
      {work && held.length === 0 && <Empty icon="list" title="No tasks assigned" detail={advice} />}
      {held.length > 0 && <Words kind="label">Assigned to you</Words>}
      {held.map(card)}
      <RecentMoves />
      {finished.length > 0 && <Words kind="label">Finished</Words>}
      {finished.map(card)}
    </Screen>
  );
}
