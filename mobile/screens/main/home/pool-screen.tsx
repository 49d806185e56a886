import { tasksApi } from '@fieldops/domain/api/tasks';
import { targetOf } from '@fieldops/domain/changes/plan';
import { freshPlace, metresBetween } from '@fieldops/domain/geo';
import type { TaskSummary } from '@fieldops/domain/tasks/task';
import { distanceWords } from '@fieldops/domain/words';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Pill } from '@/components/card';
import { Screen } from '@/components/screen';
import { Empty, Skeleton, Trouble } from '@/components/states';
import { TaskCard } from '@/components/task-card';
import { useServerAction } from '@/hooks/use-server';
import { usePlace } from '@/stores/place';
import { refreshAll, usePhone } from '@/stores/session';
import { placeWords } from './task-place';

function Distance({ task }: { task: TaskSummary }): ReactElement | null {
  const site = usePhone((state) => state.work?.sites.find(({ id }) => id === task.siteId));
  const words = usePlace(({ fix }) => {
    const place = freshPlace(fix, Date.now());
    return place && site && distanceWords(metresBetween(place, targetOf(task, site)));
  });
  return words ? <Pill icon="navigate-outline" label={`${words} away`} /> : null;
}

export function PoolScreen(): ReactElement {
  const { work, pool } = usePhone();
  const tabs = useNavigation();
  const accept = useServerAction(tasksApi.accept);
  const tasks = pool?.tasks;
  const advice = work?.me.available
    ? 'New ones show here as they are posted.'
    : 'Turn on Available in your profile to see them.';
  return (
    <Screen
      title="Open Pool"
      subtitle="Soonest due first"
      onRefresh={refreshAll}
      footer={accept.error && <Trouble error={accept.error} />}
    >
      {!tasks && <Skeleton />}
      {tasks?.length === 0 && <Empty icon="albums-outline" title="No open tasks nearby" detail={advice} />}
      {tasks?.map((task) => (
        <TaskCard key={task.id} task={task} detail={placeWords(task, work?.sites)} pills={<Distance task={task} />}>
          <Button
            label="Accept"
            busy={accept.isPending && accept.variables.params?.id === task.id}
            onPress={() =>
              accept.mutate(
                { params: { id: task.id }, body: { version: task.version } },
                { onSuccess: () => tabs.navigate('My Tasks' as never) },
              )
            }
          />
        </TaskCard>
      ))}
    </Screen>
  );
}
