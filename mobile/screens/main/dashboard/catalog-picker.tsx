import { type ReactElement, type ReactNode, useState } from 'react';
import { type PickerOption, SearchPicker } from '@/components/search-picker';
import { useServerList } from '@/hooks/use-server';
import { CATALOG_LISTS, type CatalogKind, catalogOptions, resolveScan } from './catalog-options';

interface CatalogPickerProps {
  kind: CatalogKind;
  siteId: string;
  onPick(option: PickerOption): void;
  onClose(): void;
  children?: ReactNode;
}

export function CatalogPicker({ kind, siteId, ...picker }: CatalogPickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const list = useServerList(CATALOG_LISTS[kind], { query: { siteId, search } }, catalogOptions);
  return (
    <SearchPicker
      {...picker}
      title={kind === 'item' ? 'Choose an item' : 'Choose a bin'}
      list={list}
      onSearch={setSearch}
      resolve={(code) => resolveScan(kind, siteId, code)}
    />
  );
}
