import { type ReactElement, useState } from 'react';
import { Choices } from '@/components/button';
import { ExportButton } from '@/components/export-button';
import { Screen } from '@/components/screen';
import { Empty } from '@/components/states';
import { useSite } from '@/hooks/use-site';
import { refreshAll } from '@/stores/session';
import { FilterBar } from './filter-bar';
import { LevelList } from './level-list';
import { MovementList } from './movement-list';
import type { StockFilter } from './stock-filter';

const VIEWS = {
  levels: { List: LevelList, filters: ['item', 'location'] },
  movements: { List: MovementList, filters: ['item', 'location', 'person', 'day'] },
} as const;
type StockView = keyof typeof VIEWS;
const VIEW_OPTIONS = [
  { value: 'levels', label: 'Levels' },
  { value: 'movements', label: 'Movements' },
] as const;

function SiteStock({ siteId }: { siteId: string }): ReactElement {
  const [view, setView] = useState<StockView>('levels');
  const [filter, setFilter] = useState<StockFilter>({});
  const { List, filters } = VIEWS[view];
  return (
    <>
      <Choices<StockView> label="View" options={VIEW_OPTIONS} chosen={view} onPress={setView} />
      <FilterBar siteId={siteId} names={filters} filter={filter} onChange={setFilter} />
      <List siteId={siteId} filter={filter} />
    </>
  );
}

export function StockScreen(): ReactElement {
  const { site } = useSite();
  return (
    <Screen
      title="Stock"
      subtitle={site?.name}
      onRefresh={refreshAll}
      action={site && <ExportButton kinds={['stock', 'movements']} />}
    >
      {site ? (
        <SiteStock key={site.id} siteId={site.id} />
      ) : (
        <Empty icon="business-outline" title="No sites yet" detail="An admin adds sites in the Catalog." />
      )}
    </Screen>
  );
}
