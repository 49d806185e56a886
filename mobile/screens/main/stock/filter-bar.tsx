import { type ReactElement, useState } from 'react';
import { Choices } from '@/components/button';
import type { PickerOption } from '@/components/search-picker';
import { CatalogPicker } from '../dashboard/catalog-picker';
import { DayPicker } from './day-picker';
import { PersonPicker } from './person-picker';
import type { FilterName, StockFilter } from './stock-filter';

const FILTER_WORDS: Record<FilterName, string> = { item: 'Item', location: 'Bin', person: 'Person', day: 'Day' };

interface FilterBarProps {
  siteId: string;
  names: readonly FilterName[];
  filter: StockFilter;
  onChange(filter: StockFilter): void;
}

/** A chip opens its picker; once set, a tap clears it. */
export function FilterBar({ siteId, names, filter, onChange }: FilterBarProps): ReactElement {
  const [picking, setPicking] = useState<FilterName>();
  const onClose = (): void => setPicking(undefined);
  const onPick = (option: PickerOption): void => {
    if (picking) onChange({ ...filter, [picking]: option });
    onClose();
  };
  return (
    <>
      <Choices<FilterName>
        label="Filters"
        options={names.map((value) => ({
          value,
          label: filter[value] ? `${filter[value].title.slice(0, 28)} ×` : FILTER_WORDS[value],
        }))}
        chosen={names.filter((name) => filter[name])}
        onPress={(name) => (filter[name] ? onChange({ ...filter, [name]: undefined }) : setPicking(name))}
      />
      {(picking === 'item' || picking === 'location') && (
        <CatalogPicker kind={picking} siteId={siteId} onPick={onPick} onClose={onClose} />
      )}
      {picking === 'person' && <PersonPicker siteId={siteId} onPick={onPick} onClose={onClose} />}
      {picking === 'day' && <DayPicker onPick={onPick} onClose={onClose} />}
    </>
  );
}
