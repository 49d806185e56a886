import { catalogApi } from '@fieldops/domain/api/catalog';
import type { Location } from '@fieldops/domain/catalog';
import { type ReactElement, useState } from 'react';
import { Row } from '@/components/card';
import { Field } from '@/components/field';
import { PagedRows } from '@/components/paged-rows';
import { PrintLabelsButton } from '@/components/print-labels-button';
import { Empty } from '@/components/states';
import { useServerList } from '@/hooks/use-server';
import { LocationSheet } from './location-sheet';
import { StockFigure } from './stock-figure';

function detailOf({ code, barcode, capacity, blocked }: Location): string {
  return [blocked && 'Blocked', barcode !== code && barcode, capacity !== null && `Holds ${capacity}`]
    .filter(Boolean)
    .join(' · ');
}

export function LocationList({ siteId }: { siteId: string }): ReactElement {
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<Location>();
  const list = useServerList(catalogApi.locations, { query: { siteId, search } }, (page) => page.locations);
  return (
    <>
      <Field
        label="Search locations"
        placeholder="Code or barcode"
        inputMode="search"
        value={search}
        onChangeText={setSearch}
      />
      <PrintLabelsButton label="Print bin labels" siteId={siteId} />
      <PagedRows
        list={list}
        empty={<Empty icon="grid-outline" title={search ? 'No location matches' : 'No locations yet — create one'} />}
        row={(location) => (
          <Row
            key={location.id}
            icon="grid-outline"
            tone={location.blocked ? 'error' : 'blue'}
            title={location.code}
            detail={detailOf(location)}
            end={<StockFigure units={location.units} />}
            onPress={() => setEditing(location)}
          />
        )}
      />
      {editing && <LocationSheet siteId={siteId} location={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
