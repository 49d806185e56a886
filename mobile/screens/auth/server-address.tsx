import { type ReactElement, useState } from 'react';
import * as z from 'zod';
import { Button } from '@/components/button';
import { Row } from '@/components/card';
import { Field } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { useTextForm } from '@/hooks/use-text-form';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { refreshAll } from '@/stores/session';

const addressSchema = z.object({
  serverUrl: z
    .string()
    .trim()
    .regex(/^https?:\/\/[^\s/]\S*$/i, 'Use an address that starts with https:// or http://')
    .transform((url) => url.replace(/\/+$/, '')),
});

export function ServerAddress(): ReactElement {
  const serverUrl = usePreferences((state) => state.serverUrl);
  const [open, setOpen] = useState(false);
  const form = useTextForm({ serverUrl });

  const save = (): void => {
    const address = form.check(addressSchema, form.values);
    if (!address) return;
    setPreferences(address);
    void refreshAll();
    setOpen(false);
  };
  return (
    <>
      <Row
        icon="server-outline"
        tone="muted"
        title="Server"
        detail={serverUrl || 'Not set'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Server" onClose={() => setOpen(false)}>
          <Field
            label="Server address"
            placeholder="https://ops.example.com"
            inputMode="url"
            autoCapitalize="none"
            onSubmitEditing={save}
            {...form.field('serverUrl')}
          />
          <Button label="Save" onPress={save} />
        </Sheet>
      )}
    </>
  );
}
