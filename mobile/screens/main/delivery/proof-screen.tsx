import { FAIL_REASON_WORDS, failReasonSchema } from '@fieldops/domain/changes/change';
import type { Task } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Button, Choices } from '@/components/button';
import { Field } from '@/components/field';
import { Screen } from '@/components/screen';
import { Trouble } from '@/components/states';
import { Words } from '@/components/words';
import type { RouteProps } from '@/constants/routes';
import { usePhone } from '@/stores/session';
import { CodeNotice } from './code-notice';
import { EndedScreen } from './ended-screen';
import { ProofCamera } from './proof-camera';
import { RefusalNotice } from './refusal-notice';
import { taskStateOf } from './task-state';
import { type ProofForm, type ProofKind, useProofForm } from './use-proof-form';

const METHODS = [
  { value: 'name', label: 'By name' },
  { value: 'code', label: 'By code' },
] as const;
const REASONS = failReasonSchema.options.map((value) => ({ value, label: FAIL_REASON_WORDS[value] }));

function Recipient({ form }: { form: ProofForm }): ReactElement {
  return (
    <>
      <Choices label="Kind of proof" options={METHODS} chosen={form.method} onPress={form.chooseMethod} />
      {form.method === 'name' ? (
        <Field key="name" label="Recipient's name" autoCapitalize="words" {...form.field('name')} />
      ) : (
        <Field key="code" label="Customer's 4-digit code" inputMode="numeric" maxLength={4} {...form.field('code')} />
      )}
    </>
  );
}

function Failure({ form }: { form: ProofForm }): ReactElement {
  return (
    <>
      <Words kind="label">Reason</Words>
      <Choices label="Reason" options={REASONS} chosen={form.reason} onPress={form.chooseReason} />
      {form.reason === 'other' && <Field label="What happened" autoFocus {...form.field('text')} />}
    </>
  );
}

function Proof({ task, kind, onBack }: { task: Task; kind: ProofKind; onBack(): void }): ReactElement {
  const { photo, entries, checkingCode } = taskStateOf(usePhone(), task.id);
  const form = useProofForm(task, kind);
  const footer = (
    <>
      <CodeNotice taskId={task.id} />
      <Trouble error={form.error} />
      {form.obstacle && <Words kind="small">{form.obstacle}</Words>}
      <Button
        label={kind === 'delivered' ? 'Confirm delivery' : 'Confirm failure'}
        disabled={!!form.obstacle || form.waitingForCode}
        busy={form.busy}
        onPress={() => void form.submit()}
      />
    </>
  );
  return (
    <Screen
      title={kind === 'delivered' ? 'Proof of delivery' : 'Why it failed'}
      subtitle={task.customerName ?? undefined}
      onBack={onBack}
      footer={footer}
    >
      <RefusalNotice entries={entries} />
      <ProofCamera taskId={task.id} photoId={photo?.id} fixed={checkingCode} />
      {kind === 'delivered' ? <Recipient form={form} /> : <Failure form={form} />}
    </Screen>
  );
}

export function ProofScreen({ route, navigation }: RouteProps<'Proof'>): ReactElement {
  const { taskId, kind } = route.params;
  const { live } = taskStateOf(usePhone(), taskId);
  if (!live) return <EndedScreen title="Delivery" taskId={taskId} />;
  return <Proof task={live.task} kind={kind} onBack={navigation.goBack} />;
}
