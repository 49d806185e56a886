import { stockApi } from '@fieldops/domain/api/stock';
import { changeSchema } from '@fieldops/domain/changes/change';
import type { Case } from '@fieldops/domain/stock/cases';
import type { ReactElement } from 'react';
import { Trouble } from '@/components/states';
import { Words } from '@/components/words';
import { useServerQuery } from '@/hooks/use-server';
import { ProofPhoto } from './proof-photo';

/** A delivery can be made after its task was cancelled or passed on. Its photo is then here, not on the task. */
export function RefusedProof({ entry }: { entry: Case }): ReactElement {
  // Needs attention holds the oldest cases, so its refusals are all on the first page.
  const { data, error, refetch } = useServerQuery(stockApi.refusals, { query: { siteId: entry.siteId } });
  const change = changeSchema.safeParse(data?.refusals.find(({ id }) => id === entry.id)?.change).data;
  return (
    <>
      <Trouble error={error} onRetry={() => void refetch()} />
      {change && 'photoId' in change && entry.code !== 'photo_missing' && <ProofPhoto photoId={change.photoId} />}
      {change?.kind === 'delivered' && change.name && <Words>Received by {change.name}</Words>}
      {change?.kind === 'failed' && change.text && <Words>{change.text}</Words>}
    </>
  );
}
