import { stockApi } from '@fieldops/domain/api/stock';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Trouble } from '@/components/states';
import { Words } from '@/components/words';
import { useServerQuery } from '@/hooks/use-server';
import { CaseCard } from './case-card';
import { VarianceCard } from './variance-card';

// A backlog must not push the live tasks out of sight.
const SHOWN_AT_FIRST = 3;

export function NeedsAttention({ siteId }: { siteId: string }): ReactElement | null {
  const { data, error, refetch } = useServerQuery(stockApi.attention, { query: { siteId } });
  const [all, setAll] = useState(false);
  const entries = [...(data?.cases ?? []), ...(data?.counts ?? [])];
  const shown = all ? entries : entries.slice(0, SHOWN_AT_FIRST);
  if (entries.length === 0 && !error) return null;
  return (
    <>
      <Words kind="label" role="heading">
        Needs attention
      </Words>
      <Trouble error={error} onRetry={() => void refetch()} />
      {shown.map((entry) =>
        'variance' in entry ? <VarianceCard key={entry.id} count={entry} /> : <CaseCard key={entry.id} entry={entry} />,
      )}
      {shown.length < entries.length && (
        <Button kind="plain" label={`Show ${entries.length - shown.length} more`} onPress={() => setAll(true)} />
      )}
    </>
  );
}
