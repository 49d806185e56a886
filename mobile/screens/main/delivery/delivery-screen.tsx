import type { Site } from '@fieldops/domain/catalog';
import { targetOf } from '@fieldops/domain/changes/plan';
import { nextDeliveryStep } from '@fieldops/domain/flows/delivery-flow';
import type { Task } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Across } from '@/components/card';
import { Screen } from '@/components/screen';
import { Trouble } from '@/components/states';
import type { RouteProps } from '@/constants/routes';
import { useRoutes } from '@/hooks/use-routes';
import { shortTime } from '@/services/times';
import { usePhone } from '@/stores/session';
import { CodeNotice } from './code-notice';
import { EndedScreen } from './ended-screen';
import { PackageList } from './package-list';
import { PlaceCard } from './place-card';
import { RefusalNotice } from './refusal-notice';
import { RouteFigures } from './route-figures';
import { taskStateOf } from './task-state';
import { useConfirm } from './use-confirm';

function NextAction({ task, site }: { task: Task; site: Site }): ReactElement {
  const [{ busy, error, queue }, routes] = [useConfirm(site.id), useRoutes()];
  const [taskId, step] = [task.id, nextDeliveryStep(task)];
  return (
    <>
      <CodeNotice taskId={taskId} />
      <Trouble error={error} />
      {step === 'start' && (
        <Button label="Start" busy={busy} onPress={() => void queue({ kind: 'status', taskId, to: 'in_progress' })} />
      )}
      {step === 'arrive' && (
        <Button label="Arrived" busy={busy} onPress={() => void queue({ kind: 'arrived', taskId })} />
      )}
      {step === 'prove' && (
        <Across>
          <Button
            grow
            kind="danger"
            label="Failed"
            onPress={() => routes.navigate('Proof', { taskId, kind: 'failed' })}
          />
          <Button grow label="Delivered" onPress={() => routes.navigate('Proof', { taskId, kind: 'delivered' })} />
        </Across>
      )}
    </>
  );
}

export function DeliveryScreen({ route, navigation }: RouteProps<'Delivery'>): ReactElement {
  const { taskId } = route.params;
  const { live, entries } = taskStateOf(usePhone(), taskId);
  if (!live) return <EndedScreen title="Delivery" taskId={taskId} />;
  const { task, site } = live;
  const due = `due ${shortTime(task.dueAt)}`;
  const progress = { start: `Not started · ${due}`, arrive: `On the way · ${due}`, prove: 'At the door' };
  return (
    <Screen
      title="Delivery"
      subtitle={progress[nextDeliveryStep(task)]}
      onBack={navigation.goBack}
      footer={<NextAction {...live} />}
    >
      <RefusalNotice entries={entries} />
      <PlaceCard
        name={task.customerName ?? 'Customer'}
        address={task.destAddress ?? ''}
        phone={task.customerPhone}
        point={targetOf(task, site)}
      >
        <RouteFigures taskId={taskId} />
      </PlaceCard>
      <PackageList task={task} />
    </Screen>
  );
}
