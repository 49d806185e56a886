import { peopleApi } from '@fieldops/domain/api/people';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { Trouble } from '@/components/states';
import { Words } from '@/components/words';
import { useServerAction } from '@/hooks/use-server';
import { useTextForm } from '@/hooks/use-text-form';
import { shortTime } from '@/services/times';

export function IssueCodeSheet({ onClose }: { onClose(): void }): ReactElement {
  const form = useTextForm({ phone: '' });
  const issue = useServerAction(peopleApi.issueCode);

  const submit = (): void => {
    const body = form.check(peopleApi.issueCode.body, form.values);
    if (body) issue.mutate({ body });
  };
  return (
    <Sheet title="Issue a sign-in code" onClose={onClose}>
      <Words kind="small">Hand it over in person. They enter their number, then tap “I have a code”.</Words>
      <Field label="Phone number" inputMode="tel" onSubmitEditing={submit} {...form.field('phone')} />
      <Trouble error={issue.error} />
      {issue.data && (
        <Card glow>
          <Words kind="figure" centred selectable>
            {issue.data.code}
          </Words>
          <Words
            kind="small"
            centred
          >{`For ${issue.data.phone} · works once, until ${shortTime(issue.data.expiresAt)}`}</Words>
        </Card>
      )}
      <Button label="Issue code" busy={issue.isPending} onPress={submit} />
    </Sheet>
  );
}
