import { MAX_HELD_TASKS } from '@fieldops/domain/limits';
import { isHeld } from '@fieldops/domain/tasks/states';
import type { Task } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Card, Pill, Row } from '@/components/card';
import { HomeScanner } from '@/components/scanner/home-scanner';
import { PutBackNotices } from '@/components/put-back-notices';
import { Screen } from '@/components/screen';
import { Empty, Skeleton } from '@/components/states';
import { TaskCard } from '@/components/task-card';
import { Words } from '@/components/words';
import { TASK_ROUTES } from '@/constants/routes';
import { useRoutes } from '@/hooks/use-routes';
import { FREE_MOVE, freeDraftOf, useDrafts } from '@/stores/drafts';
import { refreshAll, usePhone } from '@/stores/session';
import { CodeNotice } from '../delivery/code-notice';
import { taskStateOf } from '../delivery/task-state';
import { News } from './news';
import { RecentMoves } from './recent-moves';
import { placeWords } from './task-place';

export function MyTasksScreen(): ReactElement {
  const phone = usePhone();
  const { work, present } = phone;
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
      detail={placeWords(task, work?.sites)}
      pills={taskStateOf(phone, task.id).queued && <Pill label="Queued" tone="warning" icon="cloud-upload-outline" />}
      onPress={() => routes.navigate(TASK_ROUTES[task.type], { taskId: task.id })}
    >
      <CodeNotice taskId={task.id} />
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
