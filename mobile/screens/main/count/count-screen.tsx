import { countIntent, countPrompt, countRows, hasCounts, openBin } from '@fieldops/domain/flows/count-flow';
import { mayType } from '@fieldops/domain/flows/verdict';
import { MAX_QTY, MISSES_BEFORE_TYPING } from '@fieldops/domain/limits';
import { isHeld } from '@fieldops/domain/tasks/states';
import { STATUS_WORDS, TASK_TYPES } from '@fieldops/domain/tasks/task';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Across } from '@/components/card';
import { HardwareScanner } from '@/components/scanner/hardware-scanner';
import { NextStep } from '@/components/scanner/next-step';
import { Viewfinder } from '@/components/scanner/viewfinder';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Empty } from '@/components/states';
import { Words } from '@/components/words';
import type { RouteProps } from '@/constants/routes';
import { useDiscardGuard } from '../dashboard/use-discard-guard';
import { KeypadSheet, TypeCodeSheet } from '@/components/scan-sheets';
import { BinsToCount, OpenBin, Variances } from './count-cards';
import { useCountFlow } from './use-count-flow';

/** A stock count, one bin at a time. */
export function CountScreen({ route, navigation }: RouteProps<'Count'>): ReactElement {
  const flow = useCountFlow(route.params.taskId);
  const { draft, verdict, submitted } = flow;
  const task = flow.facts?.task;
  const facts = task && isHeld(task.status) ? flow.facts : undefined;
  const [typing, setTyping] = useState(false);
  const [itemId, setItemId] = useState<string>();
  const [noCamera, setNoCamera] = useState(false);
  const focused = useIsFocused();
  const guard = useDiscardGuard(!!facts && hasCounts(draft));
  const header = {
    title: TASK_TYPES.reconcile.name,
    subtitle: task && `${task.linesFinished} of ${task.lineCount} done`,
    onBack: navigation.goBack,
  };
  if (!facts)
    return (
      <Screen {...header} footer={<Button label="Back to My Tasks" onPress={navigation.goBack} />}>
        {submitted && <Variances count={submitted} />}
        {task && <Empty icon="checkmark-done" title={STATUS_WORDS[task.status]} detail={task.title} />}
        {!task && <Empty icon="alert-circle-outline" title="This task is no longer yours" />}
      </Screen>
    );

  const bin = openBin(draft, facts.task);
  const rows = countRows(draft, facts.stock);
  const counting = rows.find((row) => row.itemId === itemId);
  const covered = typing || !!counting || guard.asking;
  const canType = noCamera || mayType(draft);
  const scan = (code: string, typed: boolean = false): void => {
    setTyping(false);
    setItemId(flow.scan(code, typed));
  };
  const cannotScan = (): void => {
    if (!canType) flow.send({ type: 'cannot-scan' });
    if (canType || draft.misses + 1 >= MISSES_BEFORE_TYPING) setTyping(true);
  };
  const footer = (
    <>
      <NextStep prompt={countPrompt(draft, facts.task)} verdict={verdict} />
      <Across>
        <Button grow kind="plain" label={canType ? 'Type the code' : "Can't scan"} onPress={cannotScan} />
        {bin && <Button grow label="Submit" disabled={!countIntent(draft, facts)} onPress={() => void flow.submit()} />}
      </Across>
    </>
  );
  return (
    <Screen {...header} footer={footer}>
      {focused && (
        <Viewfinder
          tone={verdict?.tone}
          wants={(code) => !covered && flow.wants(code)}
          take={(code) => covered || scan(code)}
          onDenied={setNoCamera}
        />
      )}
      {focused && !typing && <HardwareScanner onCode={scan} />}
      {!bin && submitted && <Variances count={submitted} />}
      {bin ? <OpenBin code={bin.fromCode ?? ''} rows={rows} onItem={setItemId} /> : <BinsToCount task={facts.task} />}
      {typing && <TypeCodeSheet onCode={(code) => scan(code, true)} onClose={() => setTyping(false)} />}
      {counting && (
        <KeypadSheet
          key={counting.itemId}
          title={counting.name}
          least={0}
          most={MAX_QTY}
          onNumber={(qty) => {
            flow.send({ type: 'count', itemId: counting.itemId, qty });
            setItemId(undefined);
          }}
          onClose={() => setItemId(undefined)}
        />
      )}
      {guard.asking && (
        <Sheet title="Discard this count?" onClose={guard.stay}>
          <Words>What you entered for this bin has not been submitted.</Words>
          <Button label="Keep counting" onPress={guard.stay} />
          <Button kind="danger" label="Discard" onPress={guard.discard} />
        </Sheet>
      )}
    </Screen>
  );
}
