import { stockApi } from '@fieldops/domain/api/stock';
import { type Case, type SettleAction, settlementInputSchema } from '@fieldops/domain/stock/cases';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Card, Row } from '@/components/card';
import { Field } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { Trouble } from '@/components/states';
import { Words } from '@/components/words';
import { useColors } from '@/hooks/use-colors';
import { useServerAction } from '@/hooks/use-server';
import { shortTime } from '@/services/times';
import { RefusedProof } from './refused-proof';

const ACTION_LABELS: Record<SettleAction, string> = { record: 'Record it', count: 'Raise a count', dismiss: 'Dismiss' };

export function CaseCard({ entry }: { entry: Case }): ReactElement {
  const borderColor = useColors().warning;
  const [open, setOpen] = useState(false);
  const [note, setNote] = useState('');
  const [noteError, setNoteError] = useState<string>();
  const settle = useServerAction(stockApi.settle);
  const close = (): void => setOpen(false);

  function settleBy(action: SettleAction): void {
    const { data, error } = settlementInputSchema.safeParse({ action, note: note.trim() || undefined });
    setNoteError(error?.issues[0]?.message);
    if (data) settle.mutate({ params: { id: entry.id }, body: data }, { onSuccess: close });
  }

  const facts = {
    icon: 'warning-outline',
    tone: 'warning',
    title: entry.what,
    detail: `${entry.workerName} · ${shortTime(entry.at)}`,
  } as const;
  const why = (
    <Words kind="small" tone="warning">
      {entry.why}
    </Words>
  );
  return (
    <Card style={{ borderColor }}>
      <Row {...facts} onPress={() => setOpen(true)}>
        {why}
      </Row>
      {open && (
        <Sheet title={entry.kind === 'refusal' ? 'Settle a refused change' : 'Settle a shortfall'} onClose={close}>
          <Row {...facts}>{why}</Row>
          {entry.kind === 'refusal' && entry.taskId && <RefusedProof entry={entry} />}
          <Field label="Note" placeholder="Needed to dismiss" value={note} error={noteError} onChangeText={setNote} />
          <Trouble error={settle.error} />
          {entry.actions.map((action, index) => (
            <Button
              key={action}
              kind={index === 0 ? 'primary' : 'plain'}
              label={ACTION_LABELS[action]}
              disabled={settle.isPending}
              busy={settle.isPending && settle.variables.body?.action === action}
              onPress={() => settleBy(action)}
            />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
