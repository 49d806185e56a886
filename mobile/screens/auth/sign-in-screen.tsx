import { peopleApi } from '@fieldops/domain/api/people';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Trouble } from '@/components/states';
import { useServerAction } from '@/hooks/use-server';
import { useTextForm } from '@/hooks/use-text-form';
import { useSession } from '@/stores/session';
import { AuthPage } from './auth-page';
import { CodeForm } from './code-form';
import { DemoAccounts } from './demo-accounts';
import { ServerAddress } from './server-address';

export function SignInScreen(): ReactElement {
  const form = useTextForm({ phone: '' });
  const [phone, setPhone] = useState<string>();
  const request = useServerAction(peopleApi.requestCode);
  const notice = useSession((state) => state.notice);

  const sendCode = (): void => {
    const body = form.check(peopleApi.requestCode.body, form.values);
    if (body) request.mutate({ body }, { onSuccess: () => setPhone(body.phone) });
  };
  // Sending another code would replace the one that an admin handed over.
  const skipSending = (): void => setPhone(form.check(peopleApi.requestCode.body, form.values)?.phone);

  if (phone) return <CodeForm phone={phone} onBack={() => setPhone(undefined)} />;
  return (
    <AuthPage
      title="Sign in"
      detail={notice ?? 'We send a one-time code to your phone'}
      below={
        <>
          <DemoAccounts />
          <ServerAddress />
        </>
      }
    >
      <Field
        label="Phone number"
        placeholder="+1 202 555 0143"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={sendCode}
        {...form.field('phone')}
      />
      <Trouble error={request.error} />
      <Button label="Send code" busy={request.isPending} onPress={sendCode} />
      <Button kind="plain" label="I have a code" onPress={skipSending} />
    </AuthPage>
  );
}
