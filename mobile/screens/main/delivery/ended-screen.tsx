import { pickupTally } from '@fieldops/domain/flows/pickup-flow';
import { refusal } from '@fieldops/domain/refusals';
import type { Task } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Across, Card, Pill, Row } from '@/components/card';
import { Screen } from '@/components/screen';
import { Empty } from '@/components/states';
import { Words } from '@/components/words';
import { useRoutes } from '@/hooks/use-routes';
import { usePhone } from '@/stores/session';
import { PackageList } from './package-list';
import { taskStateOf } from './task-state';
import { UnsentWork } from './unsent-work';

function Outcome({ task, queued }: { task: Task; queued: boolean }): ReactElement {
  const [pickup, failed] = [task.type === 'pickup', task.status === 'failed'];
  const name = pickup ? 'Pickup' : 'Delivery';
  return (
    <>
      <Card glow>
        <Row
          icon={failed ? 'close-circle-outline' : 'checkmark-circle'}
          tone={failed ? 'error' : 'good'}
          title={failed ? `${name} failed` : pickup ? 'Pickup confirmed' : 'Delivered'}
          detail={pickup ? pickupTally(task) : task.where}
        >
          <Across wrap>
            <Pill tone={queued ? 'warning' : 'good'} label={queued ? 'Queued · saved on this phone' : 'Recorded'} />
          </Across>
        </Row>
      </Card>
      {pickup && <PackageList task={task} />}
    </>
  );
}

/** A pickup or a delivery that is finished, or was taken away. Nothing here can be changed. */
export function EndedScreen({ title, taskId }: { title: string; taskId: string }): ReactElement {
  const [phone, routes] = [usePhone(), useRoutes()];
  const { task, entries, queued } = taskStateOf(phone, taskId);
  const release = phone.work?.releases.find((each) => each.taskId === taskId);
  const leave = (): void => routes.popTo('Tabs');
  return (
    <Screen title={title} onBack={leave} footer={<Button label="Back to My Tasks" onPress={leave} />}>
      {task ? (
        <Outcome task={task} queued={queued} />
      ) : (
        <>
          <Empty
            icon="alert-circle-outline"
            title="This task is no longer yours"
            detail={release && refusal(release.cause).message}
          />
          <UnsentWork taskId={taskId} />
          {entries.length > 0 && (
            <Card>
              <Words kind="label">Kept for your supervisor</Words>
              <Words>{entries.map(({ summary }) => summary).join('\n')}</Words>
            </Card>
          )}
        </>
      )}
    </Screen>
  );
}
