import { catalogApi } from '@fieldops/domain/api/catalog';
import { type Location, locationInputSchema } from '@fieldops/domain/catalog';
import type { ReactElement } from 'react';
import { Choices } from '@/components/button';
import { Field } from '@/components/field';
import { FormSheet } from '@/components/form-sheet';
import { useServerAction } from '@/hooks/use-server';
import { typedWhole, useTextForm } from '@/hooks/use-text-form';
import { BarcodeField } from './barcode-field';

const STATES = [
  { value: 'open', label: 'In use' },
  { value: 'blocked', label: 'Blocked' },
];

export function LocationSheet({
  siteId,
  location,
  onClose,
}: {
  siteId: string;
  location?: Location;
  onClose(): void;
}): ReactElement {
  const form = useTextForm({
    code: location?.code ?? '',
    barcode: location?.barcode ?? '',
    pathOrder: String(location?.pathOrder ?? ''),
    capacity: String(location?.capacity ?? ''),
    state: location?.blocked ? 'blocked' : 'open',
  });
  const create = useServerAction(catalogApi.createLocation);
  const update = useServerAction(catalogApi.updateLocation);
  const remove = useServerAction(catalogApi.deleteLocation);
  const done = { onSuccess: onClose };

  const save = (): void => {
    const { code, barcode, pathOrder, capacity, state } = form.values;
    const body = form.check(locationInputSchema, {
      siteId,
      code,
      barcode: barcode.trim() || code.trim() || undefined,
      pathOrder: typedWhole(pathOrder),
      capacity: typedWhole(capacity) ?? null,
      blocked: state === 'blocked',
    });
    if (!body) return;
    if (location) update.mutate({ params: { id: location.id }, body }, done);
    else create.mutate({ body }, done);
  };
  const removal = location && {
    label: 'Delete location',
    question: `Delete ${location.code}? Its history stays.`,
    onConfirm: () => remove.mutate({ params: { id: location.id } }, done),
  };
  return (
    <FormSheet
      title={location ? 'Edit location' : 'New location'}
      changed={form.changed}
      actions={[create, update, remove]}
      onSave={save}
      onClose={onClose}
      removal={removal}
    >
      <Field label="Code" placeholder="A-01-02" autoCapitalize="characters" {...form.field('code')} />
      <BarcodeField placeholder="Same as the code" {...form.field('barcode')} />
      <Field
        label="Path order"
        placeholder={location ? 'Unchanged' : 'At the end of the path'}
        inputMode="numeric"
        {...form.field('pathOrder')}
      />
      <Field label="Capacity in units" placeholder="No limit" inputMode="numeric" {...form.field('capacity')} />
      <Choices
        label="State"
        options={STATES}
        chosen={form.values.state}
        onPress={(state) => form.set('state', state)}
      />
    </FormSheet>
  );
}
