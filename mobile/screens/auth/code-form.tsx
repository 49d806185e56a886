import { peopleApi } from '@fieldops/domain/api/people';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Trouble } from '@/components/states';
import { useTextForm } from '@/hooks/use-text-form';
import { ask } from '@/stores/session';
import { AuthPage } from './auth-page';
import { useSignIn } from './use-sign-in';

export function CodeForm({ phone, onBack }: { phone: string; onBack(): void }): ReactElement {
  const form = useTextForm({ code: '' });
  const signIn = useSignIn();

  const submit = (): void => {
    const body = form.check(peopleApi.signIn.body, { ...form.values, phone });
    if (body && !signIn.isPending) signIn.mutate(ask(peopleApi.signIn, { body }));
  };
  return (
    <AuthPage title="Enter your code" detail={`The six digits for ${phone}`}>
      <Field
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
        {...form.field('code')}
      />
      <Trouble error={signIn.error} />
      <Button label="Sign in" busy={signIn.isPending} onPress={submit} />
      <Button kind="plain" label="Change number or resend" onPress={onBack} />
    </AuthPage>
  );
}
