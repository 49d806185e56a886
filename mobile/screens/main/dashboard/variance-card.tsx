import { stockApi } from '@fieldops/domain/api/stock';
import { varianceWords } from '@fieldops/domain/flows/count-flow';
import type { CountEntry } from '@fieldops/domain/stock/ledger';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Across, Card, Row } from '@/components/card';
import { Trouble } from '@/components/states';
import { Words } from '@/components/words';
import { useColors } from '@/hooks/use-colors';
import { useServerAction } from '@/hooks/use-server';
import { shortTime } from '@/services/times';

/** Approval applies the variance, not the counted number, so later movements need explaining. */
function outcomeWords({ movedSince, currentQty, variance }: CountEntry): string {
  const level = currentQty + variance;
  const moved =
    movedSince === 0 ? '' : `${Math.abs(movedSince)} moved ${movedSince > 0 ? 'in' : 'out'} since the count. `;
  return moved + (level < 0 ? 'That is more than was counted, so ask for a recount.' : `Approving leaves ${level}.`);
}

export function VarianceCard({ count }: { count: CountEntry }): ReactElement {
  const borderColor = useColors().warning;
  const approve = useServerAction(stockApi.approveCount);
  const recount = useServerAction(stockApi.recount);
  const busy = approve.isPending || recount.isPending;
  const input = { params: { id: count.id } };
  return (
    <Card style={{ borderColor }}>
      <Row
        icon="warning-outline"
        tone="warning"
        title={`${count.locationCode} · ${count.itemName}`}
        detail={`${count.countedByName} · ${shortTime(count.countedAt)}`}
      >
        <Words kind="small" tone="warning">
          {varianceWords(count.variance)}: {count.systemQty} on record, {count.countedQty} counted
        </Words>
        <Words kind="small">{outcomeWords(count)}</Words>
      </Row>
      <Trouble error={recount.error ?? approve.error} />
      <Across>
        <Button grow label="Approve" disabled={busy} busy={approve.isPending} onPress={() => approve.mutate(input)} />
        <Button
          grow
          kind="plain"
          label="Recount"
          disabled={busy}
          busy={recount.isPending}
          onPress={() => recount.mutate(input)}
        />
      </Across>
    </Card>
  );
}
