import { tasksApi } from '@fieldops/domain/api/tasks';
import { type Task, TASK_TYPES, taskLabel, taskTypeSchema } from '@fieldops/domain/tasks/task';
import { type ReactElement, useState } from 'react';
import { Button, Choices } from '@/components/button';
import { Card, Row } from '@/components/card';
import { Field } from '@/components/field';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Trouble } from '@/components/states';
import { Words } from '@/components/words';
import { useRoutes } from '@/hooks/use-routes';
import { useServerAction } from '@/hooks/use-server';
import { AssigneePicker } from './assignee-picker';
import { CustomerEditor } from './customer-editor';
import { DUE_FORMAT, DUE_PRESETS, dueIn } from './due-time';
import { LineList } from './line-list';
import { PackageEditor } from './package-editor';
import { checkDraft, draftOf, hasField, type TaskDraft } from './task-draft';
import { useDiscardGuard } from './use-discard-guard';

const TYPE_OPTIONS = taskTypeSchema.options.map((value) => ({ value, label: TASK_TYPES[value].short }));

export function TaskForm({ siteId, task }: { siteId: string; task?: Task }): ReactElement {
  const routes = useRoutes();
  // Live refreshes change `task`. The version that is sent must be the one the draft began from.
  const [start, setStart] = useState(() => ({ draft: draftOf(task), version: task?.version }));
  const [draft, setDraft] = useState(start.draft);
  const [tried, setTried] = useState(false);
  const [assigning, setAssigning] = useState(false);
  const create = useServerAction(tasksApi.create);
  const update = useServerAction(tasksApi.update);
  const guard = useDiscardGuard(draft !== start.draft);
  const checked = checkDraft(siteId, draft);
  const errors = tried ? checked.errors : {};
  const change = (part: Partial<TaskDraft>): void => setDraft((current) => ({ ...current, ...part }));

  function save(): void {
    setTried(true);
    if (!checked.input) return;
    const onSuccess = (): void => {
      guard.release();
      routes.popTo('Tabs');
    };
    const { siteId: _site, type: _type, ...plan } = checked.input;
    if (task) update.mutate({ params: { id: task.id }, body: { ...plan, version: start.version } }, { onSuccess });
    else create.mutate({ body: checked.input }, { onSuccess });
  }

  function startAgain(): void {
    const latest = draftOf(task);
    setStart({ draft: latest, version: task?.version });
    setDraft(latest);
    update.reset();
  }

  const footer = (
    <>
      <Trouble error={create.error ?? update.error} />
      {update.error && task?.version !== start.version && (
        <Button kind="plain" label="Drop my edits and load the latest" onPress={startAgain} />
      )}
      {tried && !checked.input && (
        <Words kind="small" tone="error" centred>
          Fix the marked fields, then save.
        </Words>
      )}
      <Button label="Save" busy={create.isPending || update.isPending} onPress={save} />
    </>
  );

  return (
    <Screen
      title={task ? 'Edit task' : 'New task'}
      subtitle={task && taskLabel(task.type, task.number)}
      onBack={() => routes.goBack()}
      footer={footer}
    >
      {!task && (
        <Choices label="Type" options={TYPE_OPTIONS} chosen={draft.type} onPress={(type) => change({ type })} />
      )}
      {draft.type === 'delivery' && (
        <CustomerEditor
          customer={draft.customer}
          errors={errors}
          editing={!!task}
          onChange={(customer) => change({ customer })}
        />
      )}
      {hasField(draft.type, 'packageBarcode') ? (
        <PackageEditor
          packages={draft.packages}
          nextBarcode={draft.nextBarcode}
          errors={errors}
          onChange={(edit) => setDraft((current) => ({ ...current, ...edit(current) }))}
        />
      ) : (
        <LineList
          siteId={siteId}
          type={draft.type}
          lines={draft.lines}
          errors={errors}
          onChange={(lines) => change({ lines })}
        />
      )}
      <Field
        label="Due"
        placeholder={DUE_FORMAT}
        keyboardType="numbers-and-punctuation"
        value={draft.due}
        error={errors.dueAt}
        onChangeText={(due) => change({ due, duePreset: undefined })}
      />
      <Choices<string>
        label="Quick times"
        options={DUE_PRESETS}
        chosen={draft.duePreset}
        onPress={(duePreset) => change({ duePreset, due: dueIn(duePreset) })}
      />
      <Card>
        <Row
          icon="person-outline"
          title="Assignee"
          detail={draft.assignee?.title ?? 'Open pool'}
          onPress={() => setAssigning(true)}
        />
      </Card>
      {assigning && (
        <AssigneePicker
          siteId={siteId}
          type={draft.type}
          onClose={() => setAssigning(false)}
          onPick={(assignee) => {
            change({ assignee });
            setAssigning(false);
          }}
        />
      )}
      {guard.asking && (
        <Sheet title="Discard your changes?" onClose={guard.stay}>
          <Words>What you entered has not been saved.</Words>
          <Button label="Keep editing" onPress={guard.stay} />
          <Button kind="danger" label="Discard" onPress={guard.discard} />
        </Sheet>
      )}
    </Screen>
  );
}
