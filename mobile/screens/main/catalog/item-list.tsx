import { catalogApi } from '@fieldops/domain/api/catalog';
import type { Item } from '@fieldops/domain/catalog';
import { type ReactElement, useState } from 'react';
import { Row } from '@/components/card';
import { Field } from '@/components/field';
import { PagedRows } from '@/components/paged-rows';
import { PrintLabelsButton } from '@/components/print-labels-button';
import { Empty } from '@/components/states';
import { useServerList } from '@/hooks/use-server';
import { ItemSheet } from './item-sheet';
import { StockFigure } from './stock-figure';

export function ItemList({ siteId }: { siteId: string | undefined }): ReactElement {
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<Item>();
  const list = useServerList(catalogApi.items, { query: { siteId, search } }, (page) => page.items);
  return (
    <>
      <Field
        label="Search items"
        placeholder="Name, SKU or barcode"
        inputMode="search"
        value={search}
        onChangeText={setSearch}
      />
      {siteId && <PrintLabelsButton label="Print item labels" siteId={siteId} kind="items" />}
      <PagedRows
        list={list}
        empty={<Empty icon="cube-outline" title={search ? 'No item matches' : 'No items yet — create one'} />}
        row={(item) => (
          <Row
            key={item.id}
            icon="cube-outline"
            tone="good"
            title={item.name}
            detail={`${item.sku} · ${item.unit}`}
            end={<StockFigure units={item.units} />}
            onPress={() => setEditing(item)}
          />
        )}
      />
      {editing && <ItemSheet item={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
