import { tasksApi } from '@fieldops/domain/api/tasks';
import { canBecome, isLive } from '@fieldops/domain/tasks/states';
import type { Task } from '@fieldops/domain/tasks/task';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Across } from '@/components/card';
import { Sheet } from '@/components/sheet';
import { Trouble } from '@/components/states';
import { Words } from '@/components/words';
import { useRoutes } from '@/hooks/use-routes';
import { useServerAction } from '@/hooks/use-server';
import { AssigneePicker } from './assignee-picker';

export function TaskActions({ task }: { task: Task }): ReactElement {
  const routes = useRoutes();
  const [sheet, setSheet] = useState<'reassign' | 'cancel'>();
  const reassign = useServerAction(tasksApi.reassign);
  const cancel = useServerAction(tasksApi.cancel);
  const { id, siteId, type, status } = task;
  const close = (): void => setSheet(undefined);
  return (
    <>
      <Trouble error={reassign.error} />
      <Across>
        {isLive(status) && (
          <Button grow label="Edit" onPress={() => routes.navigate('TaskForm', { siteId, taskId: id })} />
        )}
        {canBecome(status, 'assigned') && (
          <Button grow kind="plain" label="Reassign" busy={reassign.isPending} onPress={() => setSheet('reassign')} />
        )}
        {canBecome(status, 'cancelled') && (
          <Button grow kind="danger" label="Cancel" onPress={() => setSheet('cancel')} />
        )}
      </Across>
      {sheet === 'reassign' && (
        <AssigneePicker
          siteId={siteId}
          type={type}
          pool={canBecome(status, 'open')}
          onClose={close}
          onPick={(person) => {
            close();
            reassign.mutate({ params: { id }, body: { assigneeId: person?.id ?? null } });
          }}
        />
      )}
      {sheet === 'cancel' && (
        <Sheet title="Cancel this task?" onClose={close}>
          <Words>It cannot be reopened. Stock that was already moved stays where it is.</Words>
          <Trouble error={cancel.error} />
          <Button
            kind="danger"
            label="Cancel task"
            busy={cancel.isPending}
            onPress={() => cancel.mutate({ params: { id } }, { onSuccess: close })}
          />
          <Button kind="plain" label="Keep task" onPress={close} />
        </Sheet>
      )}
    </>
  );
}
