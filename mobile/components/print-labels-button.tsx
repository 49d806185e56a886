import { type LabelQuery, labelsApi, type Paper, PAPERS, paperSchema } from '@fieldops/domain/api/labels';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTextForm } from '@/hooks/use-text-form';
import { printPage } from '@/services/printer';
import { ask } from '@/stores/session';
import { Button, Choices } from './button';
import { Field } from './field';
import { Sheet } from './sheet';
import { Trouble } from './states';
import { Words } from './words';

interface PrintLabelsProps {
  label: string;
  siteId: string;
  locationId?: string;
  kind?: LabelQuery['kind'];
}

const PAPER_OPTIONS = paperSchema.options.map((value) => ({ value, label: PAPERS[value].name }));

export function PrintSheet({ label, onClose, ...scope }: PrintLabelsProps & { onClose(): void }): ReactElement {
  const [paper, setPaper] = useState<Paper>(scope.locationId ? 'single' : 'a4');
  const form = useTextForm({ from: '', to: '', search: '' });
  const loadHtml = async (): Promise<string> =>
    new TextDecoder().decode(await ask(labelsApi.sheet, { query: { ...scope, ...form.values, paper } }));
  const print = useMutation({ mutationFn: () => printPage(loadHtml, PAPERS[paper]), onSuccess: onClose });
  const binField = { autoCapitalize: 'characters', maxLength: 40 } as const;
  return (
    <Sheet title={label} onClose={onClose}>
      {scope.kind === 'items' && (
        <Field label="Items that match" placeholder="All items" maxLength={200} {...form.field('search')} />
      )}
      {scope.kind !== 'items' && !scope.locationId && (
        <>
          <Field label="From bin" placeholder="The first bin" {...binField} {...form.field('from')} />
          <Field label="To bin" placeholder="The last bin" {...binField} {...form.field('to')} />
        </>
      )}
      <Words kind="label">Paper</Words>
      <Choices<Paper> label="Paper" options={PAPER_OPTIONS} chosen={paper} onPress={setPaper} />
      <Words kind="small">Print at 100% scale, so that the bars keep their width.</Words>
      <Trouble error={print.error} />
      <Button label="Print" busy={print.isPending} onPress={() => print.mutate()} />
    </Sheet>
  );
}

export function PrintLabelsButton(props: PrintLabelsProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="plain" label={props.label} onPress={() => setOpen(true)} />
      {open && <PrintSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
