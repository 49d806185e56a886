import { catalogApi } from '@fieldops/domain/api/catalog';
import type { Site } from '@fieldops/domain/catalog';
import { plural } from '@fieldops/domain/words';
import { type ReactElement, useState } from 'react';
import { Row } from '@/components/card';
import { PagedRows } from '@/components/paged-rows';
import { Empty } from '@/components/states';
import { useServerQuery } from '@/hooks/use-server';
import { SiteSheet } from './site-sheet';
import { StockFigure } from './stock-figure';

export function SiteList(): ReactElement {
  const { data, error, refetch } = useServerQuery(catalogApi.sites);
  const [editing, setEditing] = useState<Site>();
  return (
    <>
      <PagedRows
        list={{ rows: data?.sites, error, retry: () => void refetch(), more: undefined }}
        empty={
          <Empty icon="business-outline" title="No sites yet — create one" detail="A site is a warehouse or a hub." />
        }
        row={(site) => (
          <Row
            key={site.id}
            icon="business-outline"
            title={site.name}
            detail={[plural(site.locationCount, 'location'), site.addressText].filter(Boolean).join(' · ')}
            end={<StockFigure units={site.units} />}
            onPress={() => setEditing(site)}
          />
        )}
      />
      {editing && <SiteSheet site={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
