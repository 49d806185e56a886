import type { TaskType } from '@fieldops/domain/tasks/task';
import { LINE_FIELDS } from '@fieldops/domain/tasks/task-input';
import { type ReactElement, useState } from 'react';
import { Button, IconButton } from '@/components/button';
import { Across, Card, Pill, Row } from '@/components/card';
import { Field } from '@/components/field';
import type { PickerOption } from '@/components/search-picker';
import { Words } from '@/components/words';
import { CatalogPicker } from './catalog-picker';
import { SourceStock } from './source-stock';
import { type DraftErrors, hasField, type LineDraft, type PickedField } from './task-draft';

const PICKERS = [
  { field: 'itemId', title: 'Item', icon: 'cube-outline' },
  { field: 'fromLocationId', title: 'From bin', icon: 'log-out-outline' },
  { field: 'toLocationId', title: 'To bin', icon: 'log-in-outline' },
] as const;

interface LineEditorProps {
  siteId: string;
  type: TaskType;
  index: number;
  line: LineDraft;
  errors: DraftErrors;
  onChange(line: LineDraft): void;
  onRemove?(): void;
}

export function LineEditor({ siteId, type, index, line, errors, onChange, onRemove }: LineEditorProps): ReactElement {
  const [picking, setPicking] = useState<PickedField>();
  const hasQty = hasField(type, 'expectedQty');
  const isOptional = (field: PickedField): boolean => LINE_FIELDS[type].optional.includes(field);

  function pick(field: PickedField, option: PickerOption | null): void {
    onChange({ ...line, [field]: option, qty: line.qty || String(option?.qty ?? '') });
    setPicking(undefined);
  }

  return (
    <Card>
      <Across>
        <Words
          kind="label"
          style={{ flex: 1 }}
        >{`Line ${index + 1}${line.worked && hasQty ? ` · ${line.doneQty} done` : ''}`}</Words>
        {line.finished && <Pill icon="lock-closed-outline" label="Finished" />}
        {onRemove && !line.worked && (
          <IconButton icon="trash-outline" tone="error" label={`Remove line ${index + 1}`} onPress={onRemove} />
        )}
      </Across>
      {PICKERS.filter(({ field }) => hasField(type, field)).map(({ field, title, icon }) => {
        const error = errors[`lines.${index}.${field}`];
        const detail = line[field]?.title ?? (isOptional(field) ? 'The worker chooses' : 'Search or scan');
        return (
          <Row
            key={field}
            icon={icon}
            title={type === 'reconcile' ? 'Bin to count' : title}
            detail={detail}
            onPress={line.worked ? undefined : () => setPicking(field)}
          >
            {error && (
              <Words role="alert" kind="small" tone="error">
                {error}
              </Words>
            )}
          </Row>
        );
      })}
      {hasQty && !line.finished && (
        <Field
          label="Quantity"
          inputMode="numeric"
          value={line.qty}
          error={errors[`lines.${index}.expectedQty`]}
          onChangeText={(qty) => onChange({ ...line, qty })}
        />
      )}
      {hasQty && !line.finished && hasField(type, 'fromLocationId') && line.fromLocationId && (
        <SourceStock bin={line.fromLocationId} item={line.itemId} needed={Number(line.qty) - line.doneQty} />
      )}
      {picking && (
        <CatalogPicker
          kind={picking === 'itemId' ? 'item' : 'location'}
          siteId={siteId}
          onPick={(option) => pick(picking, option)}
          onClose={() => setPicking(undefined)}
        >
          {isOptional(picking) && line[picking] && (
            <Button kind="plain" label="Let the worker choose" onPress={() => pick(picking, null)} />
          )}
        </CatalogPicker>
      )}
    </Card>
  );
}
