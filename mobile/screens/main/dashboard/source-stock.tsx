import { stockApi } from '@fieldops/domain/api/stock';
import type { ReactElement } from 'react';
import type { PickerOption } from '@/components/search-picker';
import { Words } from '@/components/words';
import { useServerQuery } from '@/hooks/use-server';

/** Only warns: the stock may arrive before the task is worked. */
export function SourceStock({
  bin,
  item,
  needed,
}: {
  bin: PickerOption;
  item: PickerOption | null;
  needed: number;
}): ReactElement {
  const { data, error } = useServerQuery(stockApi.levels, { query: { locationId: bin.id } });
  if (!data)
    return <Words kind="small">{error ? `The stock of ${bin.title} could not be loaded.` : 'Checking the bin…'}</Words>;
  if (!item) {
    const contents = data.levels.filter(({ qty }) => qty > 0).map(({ qty, itemName }) => `${qty} × ${itemName}`);
    const rest = contents.length > 3 ? ` and ${contents.length - 3} more` : '';
    return <Words kind="small">{`${bin.title} holds ${contents.slice(0, 3).join(', ') || 'nothing'}${rest}`}</Words>;
  }
  const held = data.levels.find(({ itemId }) => itemId === item.id)?.qty ?? 0;
  if (needed > held)
    return (
      <Words
        role="alert"
        kind="small"
        tone="warning"
      >{`${bin.title} holds ${held}, so it cannot fill this line of ${needed}.`}</Words>
    );
  return <Words kind="small">{`${bin.title} holds ${held}`}</Words>;
}
