import { peopleApi } from '@fieldops/domain/api/people';
import type { Role } from '@fieldops/domain/people';
import { type ReactElement, useState } from 'react';
import { Button, Choices } from '@/components/button';
import { Field } from '@/components/field';
import { Trouble } from '@/components/states';
import { Words } from '@/components/words';
import { ROLE_OPTIONS } from '@/constants/people';
import { useServerAction } from '@/hooks/use-server';
import { useTextForm } from '@/hooks/use-text-form';
import { AuthPage } from './auth-page';

export function NameScreen(): ReactElement {
  const form = useTextForm({ displayName: '' });
  const [role, setRole] = useState<Role>('worker');
  const update = useServerAction(peopleApi.updateMe);

  const submit = (): void => {
    // Everyone starts as a worker, so that role needs no request.
    const body = form.check(peopleApi.updateMe.body, {
      ...form.values,
      roleRequested: role === 'worker' ? null : role,
    });
    if (body) update.mutate({ body });
  };
  return (
    <AuthPage title="Welcome" detail="Your team sees this name on the work that you do">
      <Field
        label="Your name"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
        {...form.field('displayName')}
      />
      <Words kind="label">Role to ask for</Words>
      <Choices<Role> label="Role to ask for" options={ROLE_OPTIONS} chosen={role} onPress={setRole} />
      <Words kind="small">An admin approves your role and your sites.</Words>
      <Trouble error={update.error} />
      <Button label="Continue" busy={update.isPending} onPress={submit} />
    </AuthPage>
  );
}
