import { closingPrompt, type LineEvent, lineOf, mostFor, promptFor } from '@fieldops/domain/flows/line-flow';
import { isHeld } from '@fieldops/domain/tasks/states';
import { pendingLines, remainingQty, TASK_TYPES } from '@fieldops/domain/tasks/task';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Across } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { HomeScanner } from '@/components/scanner/home-scanner';
import { ScanScreen } from '@/components/scanner/scan-screen';
import type { RouteProps } from '@/constants/routes';
import { useScanInput } from '@/hooks/use-scan-input';
import { completeTask } from '@/stores/flows';
import { isDemo } from '@/stores/session';
import { Finished } from './finished';
import { LockedCard, OpenLine, PostedCard } from './line-cards';
import { type LineQuestion, LineSheet } from './line-sheet';
import { SampleLabels } from './sample-labels';
import { useLineFlow } from './use-line-flow';

/** A move, putaway or pick, one line at a time. */
export function WorkScreen({ route, navigation }: RouteProps<'Work'>): ReactElement {
  const { taskId } = route.params;
  const flow = useLineFlow(taskId);
  const [question, setQuestion] = useState<LineQuestion>();
  const { facts, draft, verdict, posted, saved } = flow;
  const close = (): void => setQuestion(undefined);
  const send = (event: LineEvent): void => {
    close();
    flow.send(event);
  };
  const scan = (code: string, typed?: boolean): void => {
    close();
    flow.scan(code, typed);
  };
  const { camera, keyboard, typeButton } = useScanInput({
    misses: draft?.misses ?? 0,
    tone: verdict?.tone,
    covered: !!question,
    wants: flow.wants,
    onCode: scan,
    onCannotScan: () => send({ type: 'cannot-scan' }),
  });
  const header = { title: facts ? TASK_TYPES[facts.task.type].name : 'Task', onBack: navigation.goBack };
  const said = { verdict, saved };
  const line = facts && draft && lineOf(draft, facts.task);
  if (!facts || !draft || !line) {
    const task = facts?.task;
    const completable = task && isHeld(task.status) && pendingLines(task).length === 0;
    const exit = completable ? (
      <Button label="Complete" onPress={() => completeTask(taskId)} />
    ) : (
      <Button label="Back to My Tasks" onPress={navigation.goBack} />
    );
    return (
      <ScanScreen
        {...header}
        subtitle={task && `${task.linesFinished} of ${task.lineCount} done`}
        step={task && { ...said, prompt: closingPrompt(task) }}
        actions={exit}
        overlays={<HomeScanner />}
      >
        <Finished flow={flow} taskId={taskId} />
      </ScanScreen>
    );
  }

  const { task, stock } = facts;
  const actions = (
    <>
      {draft.stage === 'confirm' && <Button label="Confirm" onPress={() => send({ type: 'confirm' })} />}
      <Across>
        {draft.stage !== 'confirm' && typeButton}
        {draft.qty < remainingQty(line) && (
          <Button grow kind="plain" label="Short" onPress={() => setQuestion('short')} />
        )}
        {draft.stage === 'destination' && (
          <Button grow kind="plain" label="Bin is full" onPress={() => setQuestion('full')} />
        )}
      </Across>
    </>
  );
  const overlays = (
    <>
      {keyboard}
      {question && (
        <LineSheet question={question} draft={draft} most={mostFor(line, facts)} onEvent={send} onClose={close} />
      )}
    </>
  );
  return (
    <ScanScreen
      {...header}
      subtitle={`Line ${task.linesFinished + 1} of ${task.lineCount}`}
      step={{ ...said, prompt: promptFor(draft, line) }}
      actions={actions}
      overlays={overlays}
    >
      <ProgressBar label="Lines done" share={(task.linesFinished + (draft.qty > 0 ? 0.6 : 0.1)) / task.lineCount} />
      {camera}
      {posted && <PostedCard posted={posted} />}
      {draft.stage === 'source' ? (
        <LockedCard line={line} />
      ) : (
        <OpenLine
          line={line}
          draft={draft}
          floor={stock}
          picking={task.type === 'pick'}
          onQuantity={(qty) => send({ type: 'quantity', qty })}
          onKeypad={() => setQuestion('quantity')}
        />
      )}
      {isDemo() && <SampleLabels line={line} draft={draft} floor={stock} onCode={scan} />}
    </ScanScreen>
  );
}
