import { type LineEvent, lineOf, mostFor, promptFor } from '@fieldops/domain/flows/line-flow';
import { refusal } from '@fieldops/domain/refusals';
import { isHeld } from '@fieldops/domain/tasks/states';
import { pendingLines, remainingQty, STATUS_WORDS, TASK_TYPES } from '@fieldops/domain/tasks/task';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AfterVerdict } from '@/components/after-verdict';
import { Button } from '@/components/button';
import { Across } from '@/components/card';
import { PutBackNotices } from '@/components/put-back-notices';
import { KeypadSheet, ShortSheet } from '@/components/scan-sheets';
import { HomeScanner } from '@/components/scanner/home-scanner';
import { NextStep } from '@/components/scanner/next-step';
import { Screen } from '@/components/screen';
import { Empty, Trouble } from '@/components/states';
import type { RouteProps } from '@/constants/routes';
import { useColors } from '@/hooks/use-colors';
import { useScanInput } from '@/hooks/use-scan-input';
import { completeTask } from '@/stores/flows';
import { isDemo, usePhone } from '@/stores/session';
import { LockedCard, OpenLine, PostedCard } from './line-cards';
import { SampleLabels } from './sample-labels';
import { type LineFlow, useLineFlow } from './use-line-flow';

function Finished({ flow, taskId, onBack }: { flow: LineFlow; taskId: string; onBack(): void }): ReactElement {
  const release = usePhone((state) => state.work?.releases.find((each) => each.taskId === taskId));
  const task = flow.facts?.task;
  const completable = task && isHeld(task.status) && pendingLines(task).length === 0;
  const footer = completable ? (
    <Button label="Complete" onPress={() => completeTask(taskId)} />
  ) : (
    <Button label="Back to My Tasks" onPress={onBack} />
  );
  return (
    <Screen
      title={task ? TASK_TYPES[task.type].name : 'Task'}
      subtitle={task && `${task.linesFinished} of ${task.lineCount} done`}
      onBack={onBack}
      footer={footer}
    >
      <HomeScanner />
      <PutBackNotices />
      {flow.posted && <PostedCard posted={flow.posted} floor={flow.facts?.stock} />}
      {flow.verdict?.tone === 'right' && !flow.posted && <Empty icon="arrow-undo" title={flow.verdict.title} />}
      {flow.verdict?.tone === 'wrong' && <Trouble error={{ message: flow.verdict.detail }} />}
      {!task && (
        <Empty
          icon="alert-circle-outline"
          title="This task is no longer yours"
          detail={release && refusal(release.cause).message}
        />
      )}
      {task && !isHeld(task.status) && (
        <Empty icon="checkmark-done" title={STATUS_WORDS[task.status]} detail={task.title} />
      )}
    </Screen>
  );
}

/** A move, putaway or pick, one line at a time. */
export function WorkScreen({ route, navigation }: RouteProps<'Work'>): ReactElement {
  const flow = useLineFlow(route.params.taskId);
  const [sheet, setSheet] = useState<'quantity' | 'short' | 'full'>();
  const colors = useColors();
  const { facts, draft, verdict, posted } = flow;
  const close = (): void => setSheet(undefined);
  const send = (event: LineEvent): void => {
    close();
    flow.send(event);
  };
  const scan = (code: string, typed?: boolean): void => {
    close();
    flow.scan(code, typed);
  };
  const { scanner, typeButton } = useScanInput({
    misses: draft?.misses ?? 0,
    tone: verdict?.tone,
    covered: !!sheet,
    wants: flow.wants,
    onCode: scan,
    onCannotScan: () => send({ type: 'cannot-scan' }),
  });
  const line = facts && draft && lineOf(draft, facts.task);
  if (!facts || !draft || !line)
    return <Finished flow={flow} taskId={route.params.taskId} onBack={navigation.goBack} />;

  const { task, stock } = facts;
  const footer = (
    <>
      <NextStep prompt={promptFor(draft, line)} verdict={verdict} />
      {draft.stage === 'confirm' && <Button label="Confirm" onPress={() => send({ type: 'confirm' })} />}
      <Across>
        {draft.stage !== 'confirm' && typeButton}
        {draft.qty < remainingQty(line) && <Button grow kind="plain" label="Short" onPress={() => setSheet('short')} />}
        {draft.stage === 'destination' && (
          <Button grow kind="plain" label="Bin is full" onPress={() => setSheet('full')} />
        )}
      </Across>
    </>
  );
  return (
    <Screen
      title={TASK_TYPES[task.type].name}
      subtitle={`Line ${task.linesFinished + 1} of ${task.lineCount}`}
      onBack={navigation.goBack}
      footer={footer}
    >
      <View style={{ height: 3, backgroundColor: colors.border }}>
        <View
          style={{
            height: 3,
            backgroundColor: colors.fill,
            width: `${(100 * (task.linesFinished + (draft.qty > 0 ? 0.6 : 0.1))) / task.lineCount}%`,
          }}
        />
      </View>
      {scanner}
      {posted && <PostedCard posted={posted} />}
      <AfterVerdict>
        {draft.stage === 'source' ? (
          <LockedCard line={line} />
        ) : (
          <OpenLine
            line={line}
            draft={draft}
            floor={stock}
            picking={task.type === 'pick'}
            onQuantity={(qty) => send({ type: 'quantity', qty })}
            onKeypad={() => setSheet('quantity')}
          />
        )}
      </AfterVerdict>
      {isDemo() && <SampleLabels line={line} draft={draft} floor={stock} onCode={scan} />}
      {sheet === 'quantity' && (
        <KeypadSheet
          title="Quantity"
          least={1}
          most={mostFor(line, facts)}
          onNumber={(qty) => send({ type: 'quantity', qty })}
          onClose={close}
        />
      )}
      {sheet === 'full' && (
        <KeypadSheet
          title="How many still fit?"
          least={0}
          most={draft.qty - 1}
          onNumber={(fits) => send({ type: 'bin-full', fits })}
          onClose={close}
        />
      )}
      {sheet === 'short' && (
        <ShortSheet
          found={draft.qty + draft.overflow}
          onReason={(reason) => send({ type: 'short', found: draft.qty + draft.overflow, reason })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
