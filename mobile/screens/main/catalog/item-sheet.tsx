import { catalogApi } from '@fieldops/domain/api/catalog';
import { DEFAULT_UNIT, type Item, itemInputSchema } from '@fieldops/domain/catalog';
import type { ReactElement } from 'react';
import { Field } from '@/components/field';
import { FormSheet } from '@/components/form-sheet';
import { useServerAction } from '@/hooks/use-server';
import { useTextForm } from '@/hooks/use-text-form';
import { BarcodeField } from './barcode-field';

export function ItemSheet({ item, onClose }: { item?: Item; onClose(): void }): ReactElement {
  const form = useTextForm({
    sku: item?.sku ?? '',
    name: item?.name ?? '',
    barcode: item?.barcode ?? '',
    unit: item?.unit ?? DEFAULT_UNIT,
  });
  const create = useServerAction(catalogApi.createItem);
  const update = useServerAction(catalogApi.updateItem);
  const remove = useServerAction(catalogApi.deleteItem);
  const done = { onSuccess: onClose };

  const save = (): void => {
    const { sku, barcode } = form.values;
    const body = form.check(itemInputSchema, { ...form.values, barcode: barcode.trim() || sku.trim() || undefined });
    if (!body) return;
    if (item) update.mutate({ params: { id: item.id }, body }, done);
    else create.mutate({ body }, done);
  };
  const removal = item && {
    label: 'Delete item',
    question: `Delete ${item.name}? Its history stays.`,
    onConfirm: () => remove.mutate({ params: { id: item.id } }, done),
  };
  return (
    <FormSheet
      title={item ? 'Edit item' : 'New item'}
      changed={form.changed}
      actions={[create, update, remove]}
      onSave={save}
      onClose={onClose}
      removal={removal}
    >
      <Field label="SKU" autoCapitalize="characters" {...form.field('sku')} />
      <Field label="Name" {...form.field('name')} />
      <BarcodeField placeholder="Same as the SKU" {...form.field('barcode')} />
      <Field label="Unit" autoCapitalize="none" {...form.field('unit')} />
    </FormSheet>
  );
}
