import { tasksApi } from '@fieldops/domain/api/tasks';
import { runsOnPhone } from '@fieldops/domain/flows/line-flow';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { Empty, Skeleton, Trouble } from '@/components/states';
import { TaskCard } from '@/components/task-card';
import { useServerAction } from '@/hooks/use-server';
import { refreshAll, usePhone } from '@/stores/session';

export function PoolScreen(): ReactElement {
  const { work, pool } = usePhone();
  const tabs = useNavigation();
  const accept = useServerAction(tasksApi.accept);
  const tasks = pool?.tasks.filter(runsOnPhone);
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
        <TaskCard
          key={task.id}
          task={task}
          detail={[work?.sites.find(({ id }) => id === task.siteId)?.name, task.where].filter(Boolean).join('\n')}
        >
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
