import { refusal } from '@fieldops/domain/refusals';
import type { ReactElement } from 'react';
import { PutBackNotices } from '@/components/put-back-notices';
import { Empty } from '@/components/states';
import { TaskCard } from '@/components/task-card';
import { usePhone } from '@/stores/session';
import { PostedCard } from './line-cards';
import type { LineFlow } from './use-line-flow';

/** The page of a task with no line left to do, or one that was taken away. */
export function Finished({ flow: { facts, posted }, taskId }: { flow: LineFlow; taskId: string }): ReactElement {
  const release = usePhone((state) => state.work?.releases.find((each) => each.taskId === taskId));
  return (
    <>
      <PutBackNotices />
      {posted && <PostedCard posted={posted} floor={facts?.stock} />}
      {facts && !posted && <TaskCard task={facts.task} detail={facts.task.where} />}
      {!facts && (
        <Empty
          icon="alert-circle-outline"
          title="This task is no longer yours"
          detail={release && refusal(release.cause).message}
        />
      )}
    </>
  );
}
