import { peopleApi, type Person } from '@fieldops/domain/api/people';
import { nameOf } from '@fieldops/domain/people';
import { type ReactElement, useState } from 'react';
import { Button, Choices } from '@/components/button';
import { FormSheet } from '@/components/form-sheet';
import { Words } from '@/components/words';
import { ROLE_OPTIONS, SKILL_OPTIONS } from '@/constants/people';
import { useServerAction } from '@/hooks/use-server';
import { useSite } from '@/hooks/use-site';

type Edits = Partial<Pick<Person, 'role' | 'siteIds' | 'skills' | 'active'>>;

function toggled<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((each) => each !== value) : [...values, value];
}

export function PersonSheet({ person, onClose }: { person: Person; onClose(): void }): ReactElement {
  const { sites } = useSite();
  const update = useServerAction(peopleApi.update);
  // Only what was touched is sent, so another admin's edit to the rest stands.
  const [edits, setEdits] = useState<Edits>({});
  const { role, siteIds, skills } = { ...person, ...edits };
  const edit = (more: Edits): void => setEdits({ ...edits, ...more });
  const send = (body: Edits): void => update.mutate({ params: { id: person.id }, body }, { onSuccess: onClose });

  const requested = edits.role ? null : person.roleRequested;
  const deactivation = {
    label: 'Deactivate',
    question: `End ${nameOf(person)}'s access now? Their tasks go back to the open pool.`,
    onConfirm: () => send({ active: false }),
  };
  return (
    <FormSheet
      title={nameOf(person)}
      changed={Object.keys(edits).length > 0}
      actions={[update]}
      onSave={() => send(edits)}
      onClose={onClose}
      removal={person.active ? deactivation : undefined}
    >
      <Words kind="label">Role</Words>
      {requested && (
        <Words tone="warning">{`Asks to be ${requested}. Choose that role to approve, or another to decline.`}</Words>
      )}
      <Choices label="Role" options={ROLE_OPTIONS} chosen={role} onPress={(value) => edit({ role: value })} />
      <Words kind="label">Approved sites</Words>
      {role === 'admin' || sites.length === 0 ? (
        <Words kind="small">
          {role === 'admin' ? 'An admin may enter every site.' : 'Create a site in the Catalog first.'}
        </Words>
      ) : (
        <Choices
          label="Approved sites"
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          chosen={siteIds}
          onPress={(id) => edit({ siteIds: toggled(siteIds, id) })}
        />
      )}
      <Words kind="label">Skills</Words>
      <Choices
        label="Skills"
        options={SKILL_OPTIONS}
        chosen={skills}
        onPress={(skill) => edit({ skills: toggled(skills, skill) })}
      />
      {!person.active && (
        <Button
          kind="plain"
          label="Reactivate"
          disabled={update.isPending}
          onPress={() => send({ ...edits, active: true })}
        />
      )}
    </FormSheet>
  );
}
