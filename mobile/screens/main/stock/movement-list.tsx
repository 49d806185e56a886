import { stockApi } from '@fieldops/domain/api/stock';
import { isUndoable, type Movement } from '@fieldops/domain/stock/ledger';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Across } from '@/components/card';
import { MovementRow } from '@/components/movement-row';
import { PagedRows } from '@/components/paged-rows';
import { Empty } from '@/components/states';
import { useServerList } from '@/hooks/use-server';
import { dayBounds, type StockFilter } from './stock-filter';
import { UndoSheet } from './undo-sheet';

export function MovementList({ siteId, filter }: { siteId: string; filter: StockFilter }): ReactElement {
  const [undoing, setUndoing] = useState<Movement>();
  const { item, location, person, day } = filter;
  const query = {
    siteId,
    itemId: item?.id,
    locationId: location?.id,
    actorId: person?.id,
    ...(day && dayBounds(day.id)),
  };
  const list = useServerList(stockApi.movements, { query }, (page) => page.movements);
  const detail = Object.values(filter).some(Boolean) ? 'Tap a filter to clear it.' : 'Moves show here as they happen.';
  return (
    <>
      <PagedRows
        list={list}
        empty={<Empty icon="swap-horizontal" title="No movements" detail={detail} />}
        row={(movement) => (
          <MovementRow key={movement.id} movement={movement} binId={location?.id}>
            {isUndoable(movement.kind) && movement.changeId !== null && !movement.undone && (
              <Across>
                <Button kind="plain" label="Undo" onPress={() => setUndoing(movement)} />
              </Across>
            )}
          </MovementRow>
        )}
      />
      {undoing && <UndoSheet movement={undoing} onClose={() => setUndoing(undefined)} />}
    </>
  );
}
