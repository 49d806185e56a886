import { countIntent, countPrompt, countRows, hasCounts, openBin } from '@fieldops/domain/flows/count-flow';
import { MAX_QTY } from '@fieldops/domain/limits';
import { isHeld } from '@fieldops/domain/tasks/states';
import { pendingLines, STATUS_WORDS, TASK_TYPES } from '@fieldops/domain/tasks/task';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Across } from '@/components/card';
import { SampleCodes } from '@/components/sample-codes';
import { KeypadSheet } from '@/components/scan-sheets';
import { ScanScreen } from '@/components/scanner/scan-screen';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Empty } from '@/components/states';
import { Words } from '@/components/words';
import type { RouteProps } from '@/constants/routes';
import { useScanInput } from '@/hooks/use-scan-input';
import { completeTask } from '@/stores/flows';
import { BinsToCount, OpenBin, Variances } from './count-cards';
import { useCountFlow } from './use-count-flow';

/** A stock count, one bin at a time. What is entered stays on the phone until it is submitted or discarded. */
export function CountScreen({ route, navigation }: RouteProps<'Count'>): ReactElement {
  const { facts, draft, verdict, posted, saved, send, scan, wants } = useCountFlow(route.params.taskId);
  const [discarding, setDiscarding] = useState(false);
  const { camera, keyboard, typeButton } = useScanInput({
    misses: draft.misses,
    tone: verdict?.tone,
    covered: discarding || !!draft.itemId,
    wants,
    onCode: (code, typed) => discarding || scan(code, typed),
    onCannotScan: () => send({ type: 'cannot-scan' }),
  });
  const task = facts?.task;
  const header = {
    title: TASK_TYPES.reconcile.name,
    subtitle: task && `${task.linesFinished} of ${task.lineCount} done`,
    onBack: navigation.goBack,
  };
  if (!facts || !isHeld(facts.task.status))
    return (
      <Screen {...header} footer={<Button label="Back to My Tasks" onPress={navigation.goBack} />}>
        {posted && <Variances posted={posted} />}
        {task && <Empty icon="checkmark-done" title={STATUS_WORDS[task.status]} detail={task.title} />}
        {!task && <Empty icon="alert-circle-outline" title="This task is no longer yours" />}
      </Screen>
    );

  // A supervisor can take the last bin off a count that then changes hands.
  if (pendingLines(facts.task).length === 0)
    return (
      <Screen {...header} footer={<Button label="Complete" onPress={() => completeTask(facts.task.id)} />}>
        <Empty icon="checkmark-done" title="Every bin is counted" detail={facts.task.title} />
      </Screen>
    );

  const bin = openBin(draft, facts.task);
  const rows = countRows(draft, facts.stock);
  const counting = bin && rows.find(({ itemId }) => itemId === draft.itemId);
  const bins = pendingLines(facts.task).flatMap(
    ({ fromLocationId }) => facts.stock.location(fromLocationId ?? '') ?? [],
  );
  const discard = (): void => {
    setDiscarding(false);
    send({ type: 'discard' });
  };
  const actions = (
    <Across>
      {typeButton}
      {bin && (
        <Button grow label="Submit" disabled={!countIntent(draft, facts)} onPress={() => send({ type: 'submit' })} />
      )}
    </Across>
  );
  const overlays = (
    <>
      {keyboard}
      {counting && (
        <KeypadSheet
          key={counting.itemId}
          title={counting.name}
          least={0}
          most={MAX_QTY}
          onNumber={(qty) => send({ type: 'count', itemId: counting.itemId, qty })}
          onClose={() => send({ type: 'choose', itemId: null })}
        />
      )}
      {discarding && (
        <Sheet title="Discard this count?" onClose={() => setDiscarding(false)}>
          <Words>What you entered for this bin has not been submitted.</Words>
          <Button label="Keep counting" onPress={() => setDiscarding(false)} />
          <Button kind="danger" label="Discard" onPress={discard} />
        </Sheet>
      )}
    </>
  );
  return (
    <ScanScreen
      {...header}
      step={{ prompt: countPrompt(draft, facts), verdict, saved }}
      actions={actions}
      overlays={overlays}
    >
      {camera}
      {posted && <Variances posted={posted} />}
      {bin ? (
        <OpenBin code={bin.fromCode ?? ''} rows={rows} onItem={(itemId) => send({ type: 'choose', itemId })} />
      ) : (
        <BinsToCount task={facts.task} />
      )}
      {bin && hasCounts(draft) && (
        <Button kind="plain" label="Start this bin again" onPress={() => setDiscarding(true)} />
      )}
      {!bin && (
        <SampleCodes
          codes={bins.map(({ code, barcode }) => ({ label: code, code: barcode }))}
          onCode={(code) => scan(code, false)}
        />
      )}
    </ScanScreen>
  );
}
