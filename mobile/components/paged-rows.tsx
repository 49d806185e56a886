import type { ReactElement, ReactNode } from 'react';
import type { ServerList } from '@/hooks/use-server';
import { Button } from './button';
import { Card } from './card';
import { Skeleton, Trouble } from './states';

/** A server list in one card, with its loading, empty and failed states. */
export function PagedRows<Entry>({
  list,
  empty,
  row,
}: {
  list: ServerList<Entry>;
  empty: ReactNode;
  row(entry: Entry): ReactElement;
}): ReactElement {
  return (
    <>
      <Trouble error={list.error} onRetry={list.retry} />
      {!list.rows && !list.error && <Skeleton />}
      {list.rows && (list.rows.length === 0 ? empty : <Card>{list.rows.map(row)}</Card>)}
      {list.more && <Button kind="plain" label="Show more" onPress={list.more} />}
    </>
  );
}
