import { catalogApi } from '@fieldops/domain/api/catalog';
import { type Site, siteInputSchema } from '@fieldops/domain/catalog';
import type { ReactElement } from 'react';
import { Choices } from '@/components/button';
import { Field } from '@/components/field';
import { FormSheet } from '@/components/form-sheet';
import { Words } from '@/components/words';
import { useServerAction } from '@/hooks/use-server';
import { typedDecimal, useTextForm } from '@/hooks/use-text-form';

const KINDS = [
  { value: 'warehouse', label: 'Warehouse' },
  { value: 'hub', label: 'Hub' },
];

export function SiteSheet({ site, onClose }: { site?: Site; onClose(): void }): ReactElement {
  const form = useTextForm({
    name: site?.name ?? '',
    kind: site?.kind ?? 'warehouse',
    addressText: site?.addressText ?? '',
    lat: String(site?.lat ?? ''),
    lng: String(site?.lng ?? ''),
  });
  const create = useServerAction(catalogApi.createSite);
  const update = useServerAction(catalogApi.updateSite);
  const remove = useServerAction(catalogApi.deleteSite);
  const done = { onSuccess: onClose };

  const save = (): void => {
    const { lat, lng, ...rest } = form.values;
    const body = form.check(siteInputSchema, { ...rest, lat: typedDecimal(lat), lng: typedDecimal(lng) });
    if (!body) return;
    if (site) update.mutate({ params: { id: site.id }, body }, done);
    else create.mutate({ body }, done);
  };
  const removal = site && {
    label: 'Delete site',
    question: `Delete ${site.name} and its locations?`,
    onConfirm: () => remove.mutate({ params: { id: site.id } }, done),
  };
  return (
    <FormSheet
      title={site ? 'Edit site' : 'New site'}
      changed={form.changed}
      actions={[create, update, remove]}
      onSave={save}
      onClose={onClose}
      removal={removal}
    >
      <Field label="Name" {...form.field('name')} />
      <Choices label="Kind" options={KINDS} chosen={form.values.kind} onPress={(kind) => form.set('kind', kind)} />
      <Field label="Address" {...form.field('addressText')} />
      {/* The decimal keypad of an iPhone has no minus sign. */}
      <Field label="Latitude" keyboardType="numbers-and-punctuation" {...form.field('lat')} />
      <Field label="Longitude" keyboardType="numbers-and-punctuation" {...form.field('lng')} />
      <Words kind="small">Work that is confirmed far from this point needs an override note.</Words>
    </FormSheet>
  );
}
