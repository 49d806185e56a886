import { stockApi } from '@fieldops/domain/api/stock';
import type { ReactElement } from 'react';
import { Row } from '@/components/card';
import { PagedRows } from '@/components/paged-rows';
import { Empty } from '@/components/states';
import { useServerList } from '@/hooks/use-server';
import { StockFigure } from '../catalog/stock-figure';
import type { StockFilter } from './stock-filter';

export function LevelList({ siteId, filter }: { siteId: string; filter: StockFilter }): ReactElement {
  const query = { siteId, itemId: filter.item?.id, locationId: filter.location?.id };
  const list = useServerList(stockApi.levels, { query }, (page) => page.levels);
  const detail =
    filter.item || filter.location ? 'Tap a filter to clear it.' : 'A putaway, a count or an import brings stock in.';
  return (
    <PagedRows
      list={list}
      empty={<Empty icon="cube-outline" title="Nothing on hand" detail={detail} />}
      row={({ locationId, locationCode, itemId, itemName, sku, qty }) => (
        <Row
          key={`${locationId} ${itemId}`}
          title={itemName}
          detail={`${locationCode} · ${sku}`}
          end={<StockFigure units={qty} />}
        />
      )}
    />
  );
}
